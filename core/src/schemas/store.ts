import { z } from 'zod';

import { LIMITS } from '../rules/limits';
import {
  daySchema,
  gameTypeSchema,
  placeIdSchema,
  placeRefSchema,
  rateSchema,
  stampSchema,
  textSchema,
  uuidSchema,
} from './primitives';

/** A corner is identified by its game type and lend price: see `cornerKey`. */
export const cornerSchema = z.object({
  gameType: gameTypeSchema,
  lend: rateSchema,
  exchange: rateSchema,
});
export type Corner = z.infer<typeof cornerSchema>;

/** A store that the player has used, starred or added. */
export const storeSchema = placeRefSchema.extend({
  prefecture: textSchema(0, LIMITS.placeNameLength),
  city: textSchema(0, LIMITS.placeNameLength),
  isPrivate: z.boolean(),
  isFavourite: z.boolean().optional(),
  corners: z.array(cornerSchema).min(1).max(LIMITS.corners),
  updatedAt: stampSchema,
});
export type Store = z.infer<typeof storeSchema>;

/** A manual change to a corner's stored medals or balls. */
export const storedEntrySchema = z.object({
  id: uuidSchema,
  storeId: placeIdSchema,
  cornerKey: z.string().regex(/^(slot|pachinko):[\d.]{1,12}$/),
  kind: z.enum(['opening', 'correction', 'cashOut']),
  /** Signed: what the entry adds to the balance. */
  units: z.int(),
  date: daySchema,
  createdAt: stampSchema,
});
export type StoredEntry = z.infer<typeof storedEntrySchema>;
