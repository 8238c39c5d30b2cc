import { z } from 'zod';

import { PREFECTURES } from '../rules/prefectures';
import { findForecast } from '../rules/record-only';
import { gameTypeSchema, monthSchema, placeIdSchema, placeNameSchema } from './primitives';

const listedText = placeNameSchema.refine((text) => text === text.trim(), 'Spaces at an end');

const identityShape = {
  id: placeIdSchema.max(16).optional(),
  name: listedText,
  /** Marks a rename: the row takes over the id of the entry that had this name. */
  formerName: listedText.optional(),
};

/** A row of the machine list. Unknown fields are refused, so that no figure can ride along. */
export const listedMachineSchema = z
  .strictObject({
    ...identityShape,
    gameType: gameTypeSchema,
    maker: listedText.optional(),
    releasedOn: monthSchema.optional(),
    reading: listedText.optional(),
    aliases: z.array(listedText).optional(),
    source: listedText.optional(),
  })
  .refine(
    ({ name, reading = '', aliases = [] }) =>
      [name, reading, ...aliases].every((text) => !findForecast(text, name)),
    'A name, reading or alias gives odds, a setting or advice'
  );
export type ListedMachine = z.infer<typeof listedMachineSchema>;

export const listedStoreSchema = z.strictObject({
  ...identityShape,
  prefecture: z.enum(PREFECTURES),
  city: listedText,
});
export type ListedStore = z.infer<typeof listedStoreSchema>;

/** Other ways in which players write a word of a name. */
export const spellingsSchema = z.record(listedText, z.array(listedText).min(1));
export type Spellings = z.infer<typeof spellingsSchema>;
