import { z } from 'zod';

import { stampSchema, uuidSchema } from './primitives';

/** Where a session is shared. It is queued while `sentStamp` differs from its `updatedAt`. */
export const sharingSchema = z.object({
  accountId: uuidSchema,
  groupIds: z.array(uuidSchema),
  sentStamp: stampSchema.optional(),
});
export type Sharing = z.infer<typeof sharingSchema>;

/** A deleted session whose removal from its groups is still to be sent. */
export const removalSchema = z.object({ id: uuidSchema, accountId: uuidSchema });
export type Removal = z.infer<typeof removalSchema>;

/** How far an account's changes have been pulled; `id` is the account's. */
export const cursorSchema = z.object({ id: uuidSchema, position: z.int().min(0) });
export type Cursor = z.infer<typeof cursorSchema>;
