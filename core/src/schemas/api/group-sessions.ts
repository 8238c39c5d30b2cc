// Sessions as a group sees them. Nothing here shows the author's other groups.
import { z } from 'zod';

import { daySchema, placeNameSchema, stampSchema, unitsSchema, yenSchema } from '../primitives';
import { playSchema } from '../session';
import { idSchema, momentSchema, queryNumberSchema, userSchema } from './common';
import { apiErrorSchema } from './errors';
import { groupNameSchema } from './groups';

export const groupSessionParamsSchema = z.object({ id: idSchema, sessionId: idSchema });

/** GET /groups/:id/sessions/:sessionId. Fails with session_not_found. */
export const groupSessionSchema = z.object({
  id: idSchema,
  /** For the author only: its id in their ledger. That is `id`, unless another account had it first. */
  ownId: idSchema.optional(),
  author: userSchema,
  play: playSchema,
  balanceYen: z.int(),
  updatedAt: stampSchema,
  /** Present when the joint play is this group's. */
  jointPlayId: idSchema.optional(),
  /** Present when someone else made the last edit, through this group. */
  lastEditor: userSchema.optional(),
  canEdit: z.boolean(),
});
export type GroupSession = z.infer<typeof groupSessionSchema>;

export const daySessionsQuerySchema = z.object({
  date: daySchema,
  offset: queryNumberSchema.default(0),
});

/** GET /groups/:id/sessions?date=YYYY-MM-DD&offset=: oldest first, 200 to a page. */
export const daySessionsSchema = z.object({
  sessions: z.array(groupSessionSchema),
  nextOffset: z.int().optional(),
});
export type DaySessions = z.infer<typeof daySessionsSchema>;

/**
 * PUT /groups/:id/sessions/:sessionId → `groupSessionSchema`, or 409 `staleEditSchema`. Also fails
 * with session_not_found (deleted or unshared), forbidden or group_read_only. Stamp it later than
 * the copy that it changes; a resend changes nothing.
 */
export const editRequestSchema = z.object({ play: playSchema, updatedAt: stampSchema });
export type EditRequest = z.infer<typeof editRequestSchema>;

export const staleEditSchema = apiErrorSchema.extend({ copy: groupSessionSchema });
export type StaleEdit = z.infer<typeof staleEditSchema>;

export const feedAmountsSchema = z.object({
  investYen: yenSchema,
  investStored: unitsSchema,
  outUnits: unitsSchema,
  returnYen: yenSchema.optional(),
  balanceYen: z.int(),
});
export type FeedAmounts = z.infer<typeof feedAmountsSchema>;

export const feedEntrySchema = z.object({
  id: z.int(),
  /** Its id in the caller's ledger. */
  sessionId: idSchema,
  date: daySchema,
  machineName: placeNameSchema.optional(),
  groupName: groupNameSchema,
  /** Absent once the editor has deleted their account. */
  editor: userSchema.optional(),
  editedAt: momentSchema,
  before: feedAmountsSchema,
  after: feedAmountsSchema,
});
export type FeedEntry = z.infer<typeof feedEntrySchema>;

export const feedQuerySchema = z.object({ before: queryNumberSchema.optional() });

/** GET /feed?before=: others' edits of the caller's sessions, newest first, 50 to a page. */
export const feedSchema = z.object({
  entries: z.array(feedEntrySchema),
  nextBefore: z.int().optional(),
});
export type Feed = z.infer<typeof feedSchema>;
