import { judgeExchange } from '@pachinko-ledger/core/rules/corner';
import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import type { GameType } from '@pachinko-ledger/core/schemas/primitives';
import type { Corner } from '@pachinko-ledger/core/schemas/store';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { requiredAmountField } from '@/forms/field-schemas';

export const assumedRatesSchema = (
  t: TFunction,
  gameType: GameType
): z.ZodType<Corner, { lend: string; exchange: string }> => {
  const perThousandYen = requiredAmountField(t, LIMITS.rateSide)
    .refine((units) => units > 0, t('common.fault.required'))
    .transform((units) => ({ units, yen: 1000 }));

  return z
    .object({ lend: perThousandYen, exchange: perThousandYen })
    .refine((rates) => judgeExchange(rates) !== 'slip', {
      message: t('file.cause.badRate'),
      path: ['exchange'],
    })
    .transform((rates) => ({ gameType, ...rates }));
};
