import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import { memoFieldSchema } from './machine';
import {
  clockTimeSchema,
  daySchema,
  gamesSchema,
  placeRefSchema,
  stampSchema,
  textSchema,
  unitsSchema,
  uuidSchema,
  yenSchema,
} from './primitives';
import { sharingSchema } from './sharing';
import { cornerSchema } from './store';
import { tallySchema } from './tally';

/** A memo field's value as text, with the label and type that it was entered under. */
export const memoValueSchema = memoFieldSchema.extend({ value: textSchema(1, LIMITS.noteLength) });
export type MemoValue = z.infer<typeof memoValueSchema>;

const playShape = {
  date: daySchema,
  store: placeRefSchema.optional(),
  machine: placeRefSchema.optional(),
  ...cornerSchema.shape,
  investYen: yenSchema,
  investStored: unitsSchema,
  carriedIn: unitsSchema,
  outUnits: unitsSchema,
  carriedOut: unitsSchema,
  deposit: unitsSchema,
  returnYen: yenSchema.optional(),
  startTime: clockTimeSchema.optional(),
  endTime: clockTimeSchema.optional(),
  games: gamesSchema.optional(),
  cabinet: textSchema(1, LIMITS.cabinetLength).optional(),
  tags: z.array(textSchema(1, LIMITS.tagLength)).max(LIMITS.tags),
  note: textSchema(1, LIMITS.noteLength).optional(),
  memo: z.array(memoValueSchema).max(LIMITS.keptMemoValues),
  tally: tallySchema.optional(),
};

const keepsWithinOut = (play: { deposit: number; carriedOut: number; outUnits: number }): boolean =>
  play.deposit + play.carriedOut <= play.outUnits;
const PAST_OUT = { message: 'past_out_units', path: ['deposit'] };

/** What a session records: all that a group sees and that an editor may change. */
export const playSchema = z.object(playShape).refine(keepsWithinOut, PAST_OUT);
export type Play = z.infer<typeof playSchema>;

/** A play as the player's own ledger keeps it. */
export const sessionSchema = z
  .object({
    id: uuidSchema,
    ...playShape,
    createdAt: stampSchema,
    updatedAt: stampSchema,
    /** The sessions linked by "Move to next machine". */
    previousId: uuidSchema.optional(),
    nextId: uuidSchema.optional(),
    /** Started from Count and not finished: outside totals, charts, exports and groups. */
    isInProgress: z.literal(true).optional(),
    /** While set, this tap log holds the counts and `tally` is only its starting point. */
    logId: uuidSchema.optional(),
    /** Imported or recovered, so it never moves a stored balance. */
    isOutsideStored: z.literal(true).optional(),
    jointPlayId: uuidSchema.optional(),
    sharing: sharingSchema.optional(),
  })
  .refine(keepsWithinOut, PAST_OUT);
export type Session = z.infer<typeof sessionSchema>;
