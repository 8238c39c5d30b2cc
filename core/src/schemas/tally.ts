import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { combinedRateSchema, namedKeySchema } from './machine';
import { gamesSchema, uuidSchema } from './primitives';

const countedStateSchema = namedKeySchema.extend({
  games: gamesSchema,
  /** What the machine's game counter read when the player sat down. It is not part of `games`. */
  startReading: gamesSchema.optional(),
});

/** A session's counts, with the names that they were counted under. */
export const tallySchema = z.object({
  states: z.array(countedStateSchema).max(LIMITS.keptStates),
  buttons: z.array(namedKeySchema).max(LIMITS.keptButtons),
  counts: z
    .array(
      z.object({
        stateKey: uuidSchema,
        buttonKey: uuidSchema,
        value: z.int().min(0).max(LIMITS.count),
      })
    )
    .max(LIMITS.keptButtons * LIMITS.states),
  combinedRates: z.array(combinedRateSchema).max(LIMITS.combinedRates).optional(),
});
export type Tally = z.infer<typeof tallySchema>;
