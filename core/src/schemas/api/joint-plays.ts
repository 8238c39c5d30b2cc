// A session joins a joint play through the `jointPlayId` of its share, before or after the joint
// play itself is sent. A participant who leaves the group leaves its joint plays too.
import { z } from 'zod';

import { SERVER_LIMITS } from '../../rules/server-limits';
import { daySchema } from '../primitives';
import { idSchema, isDistinct, userSchema } from './common';

/** In order: the first takes the remainder. */
export const participantIdsSchema = z
  .array(idSchema)
  .min(SERVER_LIMITS.fewestParticipants)
  .max(SERVER_LIMITS.participants)
  .refine(isDistinct, 'repeated');

/**
 * PUT /joint-plays/:id → `jointPlaySchema`. The phone makes the id. The caller must be one of the
 * participants, and only the starter may send it again, to change its date or participants. Fails
 * with group_not_found, group_read_only, member_not_found, forbidden or id_taken.
 */
export const jointPlayRequestSchema = z.object({
  groupId: idSchema,
  date: daySchema,
  participantIds: participantIdsSchema,
});
export type JointPlayRequest = z.infer<typeof jointPlayRequestSchema>;

// DELETE /joint-plays/:id → 204, by its starter. The sessions stay.

/** GET /joint-plays/:id, for any member of its group. Fails with joint_play_not_found. */
export const jointPlaySchema = z.object({
  id: idSchema,
  groupId: idSchema,
  date: daySchema,
  starterId: idSchema.optional(),
  totalYen: z.number(),
  participants: z.array(
    userSchema.extend({
      sessionIds: z.array(idSchema),
      ownYen: z.number(),
      splitYen: z.number(),
      /** The split less their own result. */
      differenceYen: z.number(),
    })
  ),
});
export type JointPlay = z.infer<typeof jointPlaySchema>;

export const dateQuerySchema = z.object({ date: daySchema });

/**
 * GET /groups/:id/joint-plays?month=YYYY-MM: the group's, by date.
 * GET /joint-plays?date=YYYY-MM-DD: those in any group that name the caller, for the editor.
 */
export const jointPlayListSchema = z.object({ jointPlays: z.array(jointPlaySchema) });
export type JointPlayList = z.infer<typeof jointPlayListSchema>;
