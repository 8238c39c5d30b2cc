import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import {
  combinedRateSchema,
  counterButtonSchema,
  memoFieldSchema,
  namedKeySchema,
  type CombinedRate,
  type CounterButton,
  type MemoField,
} from '@pachinko-ledger/core/schemas/machine';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { nameField } from '@/forms/field-schemas';

type FormSchema<Values> = z.ZodType<Values, Values>;
export type StateValues = { key: string; name: string; buttonKeys: string[] };
export type CardValues = { buttonKeys: string[] };

const setupName = (t: TFunction): FormSchema<string> => nameField(t, LIMITS.setupNameLength);

export const buttonFormSchema = (t: TFunction): FormSchema<CounterButton> =>
  counterButtonSchema.extend({
    name: setupName(t),
    stateKeys: counterButtonSchema.shape.stateKeys.min(1, t('machine.buttons.needsState')),
  });

export const stateFormSchema = (t: TFunction): FormSchema<StateValues> =>
  namedKeySchema.extend({ name: setupName(t), buttonKeys: z.array(z.string()) });

export const combinedRateFormSchema = (t: TFunction): FormSchema<CombinedRate> =>
  combinedRateSchema.extend({
    name: setupName(t),
    buttonKeys: combinedRateSchema.shape.buttonKeys.min(2, t('machine.combinedRates.needsButtons')),
  });

export const memoFieldFormSchema = (t: TFunction): FormSchema<MemoField> =>
  memoFieldSchema.extend({ label: setupName(t) });

export const cardFormSchema = (t: TFunction): FormSchema<CardValues> => {
  const limit = LIMITS.cardButtons;

  return z.object({
    buttonKeys: z.array(z.string()).max(limit, t('machine.card.tooMany', { limit })),
  });
};
