// The author's side of sharing. A session has two parts, each won by the later stamp: what it
// records, which others may edit, and its destinations with its joint play, which only the author
// sets. So an untick holds even when the same request loses to someone's newer edit.
import { z } from 'zod';

import { SERVER_LIMITS } from '../../rules/server-limits';
import { stampSchema } from '../primitives';
import { playSchema } from '../session';
import { storeSchema } from '../store';
import { idSchema, isDistinct, queryNumberSchema, userSchema } from './common';
import { apiErrorSchema, errorCodeSchema } from './errors';

/**
 * PUT /sessions/:id/share → `shareReplySchema`, or 409 `staleShareSchema`. Also fails with
 * storage_full. The id is the caller's own: another account's session of that id is another session.
 *
 * Stamp each change, a change of destinations too, later than the copy that it changes. The server
 * caps the stamp at its own time, so keep the `updatedAt` that comes back. Resend with the same
 * stamp: a request that already took effect changes nothing, and refused groups are tried again.
 */
export const shareRequestSchema = z
  .object({
    /** The whole list. Empty unshares everywhere, and the server forgets what was recorded. */
    groupIds: z.array(idSchema).max(SERVER_LIMITS.destinations).refine(isDistinct, 'repeated'),
    /** The author chose no destinations this time: the stored ones stay, so no untick is undone. */
    keepsGroups: z.boolean().optional(),
    /** Left out when `groupIds` is empty. */
    play: playSchema.optional(),
    /** Counts in that joint play once its group is a destination and the author a participant. */
    jointPlayId: idSchema.optional(),
    /** Shares a deleted session again. It must be the `deletion` of the server's present copy. */
    afterDeletion: z.int().min(0).optional(),
    createdAt: stampSchema,
    updatedAt: stampSchema,
  })
  .refine(({ groupIds, play }) => play !== undefined || groupIds.length === 0, {
    message: 'required',
    path: ['play'],
  });
export type ShareRequest = z.infer<typeof shareRequestSchema>;

// DELETE /sessions/:id → 204, also when repeated or never shared. It beats any edit made without
// knowing of it.

export const sharedCopySchema = z.object({
  state: z.literal('shared'),
  id: idSchema,
  play: playSchema,
  groupIds: z.array(idSchema),
  jointPlayId: idSchema.optional(),
  createdAt: stampSchema,
  updatedAt: stampSchema,
  /** Present when someone else made the last edit. */
  lastEditor: userSchema.optional(),
});
export type SharedCopy = z.infer<typeof sharedCopySchema>;

/** What the server holds of one of the caller's sessions. */
export const ownCopySchema = z.discriminatedUnion('state', [
  sharedCopySchema,
  /** In no group any more, by an untick, leaving or a group's end. The phone keeps its session. */
  z.object({ state: z.literal('unshared'), id: idSchema, updatedAt: stampSchema }),
  /** The author deleted it. `deletion` tells this deletion from any earlier or later one. */
  z.object({ state: z.literal('deleted'), id: idSchema, deletion: z.int() }),
]);
export type OwnCopy = z.infer<typeof ownCopySchema>;

/** A destination that was not added. The rest of the request still took effect. */
export const shareRefusalSchema = z.object({
  groupId: idSchema,
  code: errorCodeSchema.extract(['group_not_found', 'group_read_only']),
});
export type ShareRefusal = z.infer<typeof shareRefusalSchema>;

export const shareReplySchema = z.object({
  copy: ownCopySchema,
  refusals: z.array(shareRefusalSchema),
});
export type ShareReply = z.infer<typeof shareReplySchema>;

/** stale_write: `copy` won, and is what the server holds after this request. */
export const staleShareSchema = apiErrorSchema.extend(shareReplySchema.shape);
export type StaleShare = z.infer<typeof staleShareSchema>;

/**
 * PUT /me/stores/:id → `storeCopySchema`: whichever copy won, by the same stamps as a session.
 * DELETE /me/stores/:id → 204, and is final.
 */
export const storeRequestSchema = storeSchema.omit({ id: true, isPrivate: true });
export type StoreRequest = z.infer<typeof storeRequestSchema>;

export const storeCopySchema = z.discriminatedUnion('state', [
  z.object({ state: z.literal('kept'), id: idSchema, store: storeSchema }),
  z.object({ state: z.literal('deleted'), id: idSchema }),
]);
export type StoreCopy = z.infer<typeof storeCopySchema>;

export const changesQuerySchema = z.object({ after: queryNumberSchema.default(0) });

/**
 * GET /changes?after=POSITION: the caller's sessions and private stores that changed since, their
 * own writes included. A new phone starts at 0. Save `position` together with the page, and ask
 * again while `hasMore`. A copy replaces the phone's whatever its stamp, unless that has an unsent
 * edit. Run pulls and sends one at a time, so that an old page never lands after a newer reply.
 */
export const changesSchema = z.object({
  sessions: z.array(ownCopySchema),
  stores: z.array(storeCopySchema),
  position: z.int(),
  hasMore: z.boolean(),
});
export type Changes = z.infer<typeof changesSchema>;
