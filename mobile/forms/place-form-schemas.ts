import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import { gameTypeSchema, type GameType } from '@pachinko-ledger/core/schemas/primitives';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { nameField, readText, typedField } from '@/forms/field-schemas';

export type StoreValues = { name: string; prefecture: string; city: string };
export type MachineValues = { name: string; gameType: GameType };

export const privateStoreSchema = (t: TFunction): z.ZodType<StoreValues, StoreValues> =>
  z.object({
    name: nameField(t, LIMITS.placeNameLength),
    prefecture: z.string(),
    city: typedField((text) => readText(t, text, LIMITS.placeNameLength)),
  });

export const privateMachineSchema = (t: TFunction): z.ZodType<MachineValues, MachineValues> =>
  z.object({ name: nameField(t, LIMITS.placeNameLength), gameType: gameTypeSchema });
