// Public memos. Their objects are strict: a key, a count or any other field is refused.
import { z } from 'zod';

import { LIMITS } from '../../rules/limits';
import { memoFieldSchema } from '../machine';
import { placeIdSchema, setupNameSchema } from '../primitives';
import { idSchema, isDistinct, momentSchema, queryNumberSchema } from './common';

const contentShape = {
  /** The states' names. */
  states: z.array(setupNameSchema).min(1).max(LIMITS.states),
  buttons: z
    .array(
      z.strictObject({
        name: setupNameSchema,
        /** Positions in `states`. */
        stateIndexes: z.array(z.int().min(0)).max(LIMITS.states).refine(isDistinct, 'repeated'),
      })
    )
    .max(LIMITS.buttons),
  memoFields: z
    .array(z.strictObject({ label: setupNameSchema, type: memoFieldSchema.shape.type }))
    .max(LIMITS.memoFields),
};

export type TemplateContent = z.infer<z.ZodObject<typeof contentShape>>;

/**
 * POST /templates → 201 `templateSchema`. An account has one memo for each machine: publishing
 * again replaces its content, and keeps its downloads and reports. Fails with not_record_only
 * for a name that `forecastsIn` finds.
 */
export const publishRequestSchema = z
  .strictObject({ machineId: placeIdSchema, ...contentShape })
  .refine(
    ({ states, buttons }) =>
      buttons.every(({ stateIndexes }) => stateIndexes.every((index) => index < states.length)),
    { message: 'no_such_state', path: ['buttons'] }
  );
export type PublishRequest = z.infer<typeof publishRequestSchema>;

/** Never names its publisher. */
export const templateSchema = z.object({
  id: idSchema,
  machineId: placeIdSchema,
  ...contentShape,
  downloads: z.int(),
  publishedAt: momentSchema,
  isMine: z.boolean(),
  /** The caller has reported it. */
  isReported: z.boolean(),
  /** Hidden by reports, so only its publisher sees it. */
  isHidden: z.boolean(),
});
export type Template = z.infer<typeof templateSchema>;

export const templateQuerySchema = z.object({
  machine: placeIdSchema,
  offset: queryNumberSchema.default(0),
});

/**
 * GET /templates?machine=ID&offset= (public; a token is read when sent): the caller's own first,
 * then the most downloaded, 20 to a page.
 */
export const templateListSchema = z.object({
  templates: z.array(templateSchema),
  nextOffset: z.int().optional(),
});
export type TemplateList = z.infer<typeof templateListSchema>;

// POST /templates/:id/downloads (public) → `templateSchema`. Each signed-in account but the
// publisher counts once; a signed-out import is not counted.
// POST /templates/:id/reports → 204. An account counts once, and three hide the memo. Reporting
// one's own is forbidden.
// DELETE /templates/:id → 204: unpublishes one's own.
// All three fail with template_not_found.
