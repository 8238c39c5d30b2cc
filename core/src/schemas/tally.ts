import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { namedKeySchema } from './machine';
import { gamesSchema, uuidSchema } from './primitives';

/** A session's counts, with the names that they were counted under. */
export const tallySchema = z.object({
  states: z.array(namedKeySchema.extend({ games: gamesSchema })).max(LIMITS.keptStates),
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
});
export type Tally = z.infer<typeof tallySchema>;
