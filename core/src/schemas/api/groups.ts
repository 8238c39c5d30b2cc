// Under /groups/:id, anyone who is not a member gets group_not_found. A member whom `groupRights`
// does not allow gets forbidden, group_read_only or plan_required.
import { z } from 'zod';

import { SERVER_LIMITS } from '../../rules/server-limits';
import { daySchema, monthSchema, textSchema } from '../primitives';
import { idSchema, momentSchema, trimmedNameSchema, userSchema } from './common';

export const groupNameSchema = trimmedNameSchema(SERVER_LIMITS.groupNameLength);

export const groupModeSchema = z.enum(['standard', 'joint']);
export type GroupMode = z.infer<typeof groupModeSchema>;

export const roleSchema = z.enum(['owner', 'admin', 'member']);
export type Role = z.infer<typeof roleSchema>;

/** A group as one member sees it. `mode` and `role` are as stored: `groupRights` says how they act. */
export const groupSchema = z.object({
  id: idSchema,
  name: groupNameSchema,
  ownerId: idSchema,
  mode: groupModeSchema,
  /** The owner holds `permGroup` or `all`. */
  permissioned: z.boolean(),
  memberCount: z.int(),
  role: roleSchema,
  /** The caller is over their group limit, and this is not one of their earliest. */
  isReadOnly: z.boolean(),
});
export type Group = z.infer<typeof groupSchema>;

/** GET /groups: earliest joined first. */
export const groupListSchema = z.object({ groups: z.array(groupSchema) });
export type GroupList = z.infer<typeof groupListSchema>;

export const memberSchema = userSchema.extend({ role: roleSchema, joinedAt: momentSchema });
export type Member = z.infer<typeof memberSchema>;

/** GET /groups/:id: members are earliest joined first. */
export const groupDetailSchema = groupSchema.extend({ members: z.array(memberSchema) });
export type GroupDetail = z.infer<typeof groupDetailSchema>;

/** POST /groups → 201 `groupDetailSchema`. Fails with group_limit_reached. */
export const createGroupRequestSchema = z.object({
  /** With an id of the phone's making, a resend makes no second group. */
  id: idSchema.optional(),
  name: groupNameSchema,
  mode: groupModeSchema,
});
export type CreateGroupRequest = z.infer<typeof createGroupRequestSchema>;

/** PATCH /groups/:id → `groupDetailSchema`. */
export const updateGroupRequestSchema = createGroupRequestSchema.omit({ id: true }).partial();
export type UpdateGroupRequest = z.infer<typeof updateGroupRequestSchema>;

// DELETE /groups/:id → 204.
// POST /groups/:id/leave → 204. An owner's group passes to the earliest admin, else the earliest
// member, and the last member's is deleted.

/** DELETE /groups/:id/members/:userId → `groupDetailSchema`. */
export const memberParamsSchema = z.object({ id: idSchema, userId: idSchema });

/** PUT /groups/:id/members/:userId/role → `groupDetailSchema`. */
export const roleRequestSchema = z.object({ role: roleSchema.exclude(['owner']) });
export type RoleRequest = z.infer<typeof roleRequestSchema>;

/** POST /groups/:id/transfer → `groupDetailSchema`. The former owner becomes a member. */
export const transferRequestSchema = z.object({ userId: idSchema });
export type TransferRequest = z.infer<typeof transferRequestSchema>;

/** POST /groups/:id/codes, 201. Count down from `issuedAt`, as the phone's clock may be wrong. */
export const inviteSchema = z.object({
  code: z.string(),
  groupId: idSchema,
  issuedAt: momentSchema,
  expiresAt: momentSchema,
});
export type Invite = z.infer<typeof inviteSchema>;

/**
 * POST /groups/join → `groupDetailSchema`, also for one who is already a member. Fails with
 * code_not_found, code_expired, too_many_wrong_codes, group_limit_reached or group_full.
 */
export const joinRequestSchema = z.object({ code: textSchema(1, 64) });
export type JoinRequest = z.infer<typeof joinRequestSchema>;

export const monthQuerySchema = z.object({ month: monthSchema });

/** GET /groups/:id/calendar?month=YYYY-MM: a cell for each member and day with a record, by date. */
export const groupCalendarSchema = z.object({
  month: monthSchema,
  cells: z.array(
    z.object({ date: daySchema, userId: idSchema, sessionCount: z.int(), balanceYen: z.number() })
  ),
});
export type GroupCalendar = z.infer<typeof groupCalendarSchema>;
