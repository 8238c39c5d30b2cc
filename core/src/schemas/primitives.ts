import { z } from 'zod';

import { isCalendarDay } from '../rules/calendar';
import { LIMITS } from '../rules/limits';

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export const textSchema = (min: number, max: number): z.ZodString =>
  z
    .string()
    .min(min)
    .max(max)
    .refine((text) => !UNSTORABLE.test(text), 'unstorable_text');

export const uuidSchema = z.uuid();
/** A uuid for a private store or machine, a short stable id for a bundled one. */
export const placeIdSchema = z.string().regex(/^[A-Za-z0-9-]{1,40}$/);
export const placeNameSchema = textSchema(1, LIMITS.placeNameLength);
export const setupNameSchema = textSchema(1, LIMITS.setupNameLength);

export const yenSchema = z.int().min(0).max(LIMITS.yen);
export const unitsSchema = z.int().min(0).max(LIMITS.units);
export const gamesSchema = z.int().min(0).max(LIMITS.games);
/** Milliseconds since 1970. */
export const stampSchema = z.int().min(0).max(8.64e15);
/** A local calendar day, YYYY-MM-DD. */
export const daySchema = z.string().refine(isCalendarDay, 'no_such_day');
export const monthSchema = z
  .string()
  .refine((month) => isCalendarDay(`${month}-01`), 'no_such_day');
export const clockTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

export const gameTypeSchema = z.enum(['slot', 'pachinko']);
export type GameType = z.infer<typeof gameTypeSchema>;

const rateSideSchema = z.int().min(1).max(LIMITS.rateSide);
/** `units` medals or balls for `yen` yen. */
export const rateSchema = z.object({ units: rateSideSchema, yen: rateSideSchema });
export type Rate = z.infer<typeof rateSchema>;

/** A store or machine with a copy of its name, which outlives a change to the bundled lists. */
export const placeRefSchema = z.object({ id: placeIdSchema, name: placeNameSchema });
export type PlaceRef = z.infer<typeof placeRefSchema>;
