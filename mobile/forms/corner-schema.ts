import { judgeExchange } from '@pachinko-ledger/core/rules/corner';
import { rateFromEntry, type RateEntry } from '@pachinko-ledger/core/rules/rate-entry';
import { gameTypeSchema, type GameType, type Rate } from '@pachinko-ledger/core/schemas/primitives';
import type { Corner } from '@pachinko-ledger/core/schemas/store';
import type { TFunction } from 'i18next';
import { z } from 'zod';

export interface CornerValues {
  gameType: GameType;
  lend: RateEntry;
  /** Null at par, where it follows the lend price. */
  exchange: RateEntry | null;
}

export const validRate = (entry: RateEntry): Rate | undefined => {
  const rate = rateFromEntry(entry);

  return typeof rate === 'string' ? undefined : rate;
};

export const cornerFormSchema = (t: TFunction): z.ZodType<Corner, CornerValues> => {
  const rateField = z.custom<RateEntry>().transform((entry, context) => {
    const rate = rateFromEntry(entry);
    if (typeof rate !== 'string') return rate;

    context.addIssue({ code: 'custom', message: t(`store.fault.${rate}`) });
    return z.NEVER;
  });

  return z
    .object({ gameType: gameTypeSchema, lend: rateField, exchange: rateField.nullable() })
    .transform(({ gameType, lend, exchange }) => ({ gameType, lend, exchange: exchange ?? lend }))
    .refine((corner) => judgeExchange(corner) !== 'slip', {
      path: ['exchange'],
      message: t('store.fault.slip'),
    });
};
