// Every call sends `Authorization: Bearer <token>` unless its comment says "public".
// A record's `createdAt` and `updatedAt` are stamps in milliseconds, as on the phone; the moments
// that the server sets are ISO 8601 text.
import { z } from 'zod';

import { SERVER_LIMITS } from '../../rules/server-limits';
import { textSchema, uuidSchema } from '../primitives';

/** In lower case, as the database returns it. */
export const idSchema = uuidSchema.toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

export const momentSchema = z.iso.datetime();

export const trimmedNameSchema = (max: number): z.ZodString => textSchema(0, max).trim().min(1);
export const displayNameSchema = trimmedNameSchema(SERVER_LIMITS.displayNameLength);

export const userSchema = z.object({ id: idSchema, displayName: displayNameSchema });
export type User = z.infer<typeof userSchema>;

/** A whole number in a query string. */
export const queryNumberSchema = z.coerce.number().int().min(0);

export const isDistinct = (values: readonly unknown[]): boolean =>
  new Set(values).size === values.length;

/** GET /health (public): 200 while the database answers. */
export const healthSchema = z.object({ status: z.literal('ok') });
