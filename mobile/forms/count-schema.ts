import { LIMITS } from '@pachinko-ledger/core/rules/limits';
import type { TFunction } from 'i18next';
import { z } from 'zod';

import { amountField } from '@/forms/field-schemas';

export interface Games {
  games: number;
  startReading: number;
}

export const countSchema = (t: TFunction): z.ZodType<{ count: number }, { count: string }> =>
  z.object({ count: amountField(t, LIMITS.count, 0) });

/** Two readings of the machine's game counter. With only the first, no game has been played. */
export const gamesSchema = (
  t: TFunction
): z.ZodType<Games, { reading: string; startReading: string }> =>
  z
    .object({
      reading: amountField(t, LIMITS.games, undefined),
      startReading: amountField(t, LIMITS.games, 0),
    })
    .refine(({ reading, startReading }) => reading === undefined || reading >= startReading, {
      message: t('counter.games.belowStart'),
      path: ['reading'],
    })
    .transform(({ reading, startReading }) => ({
      startReading,
      games: (reading ?? startReading) - startReading,
    }));
