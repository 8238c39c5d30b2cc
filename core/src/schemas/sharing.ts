import { z } from 'zod';

import { jointPlayRequestSchema } from './api/joint-plays';
import { stampSchema, uuidSchema } from './primitives';

/** Why a version of a session did not get through. */
export const shareFailureSchema = z.object({
  /** The server's error code, or `unreachable` once the timed retries are used up. */
  code: z.string().max(40),
  /** The `updatedAt` that failed, so any edit lifts the failure. */
  stamp: stampSchema,
  /** The destinations that were refused, when the others took the session. */
  groupIds: z.array(uuidSchema).optional(),
});
export type ShareFailure = z.infer<typeof shareFailureSchema>;

export const jointStartSchema = jointPlayRequestSchema.omit({ date: true });
export type JointStart = z.infer<typeof jointStartSchema>;

/** Where a session is shared. It is unsent while `sentStamp` differs from its `updatedAt`. */
export const sharingSchema = z.object({
  accountId: uuidSchema,
  groupIds: z.array(uuidSchema),
  sentStamp: stampSchema.optional(),
  /** The player chose `groupIds` here and the server lacks them. Otherwise they follow the server. */
  hasNewGroups: z.literal(true).optional(),
  failure: shareFailureSchema.optional(),
  /** The joint play that this session starts or changes, until the server has it. */
  jointStart: jointStartSchema.optional(),
  /** Deleted on the server and kept here. Naming that deletion lets a new tick share it again. */
  afterDeletion: z.int().min(0).optional(),
});
export type Sharing = z.infer<typeof sharingSchema>;

/** A deleted session whose removal from its groups is still to be sent. */
export const removalSchema = z.object({ id: uuidSchema, accountId: uuidSchema });
export type Removal = z.infer<typeof removalSchema>;

/** How far this ledger agrees with an account on the server; `id` is the account's. */
export const cursorSchema = z.object({
  id: uuidSchema,
  position: z.int().min(0),
  /** The `updatedAt` of each private store as it was last sent or pulled. */
  storeStamps: z.record(uuidSchema, stampSchema).optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;
