import { z } from 'zod';

import { textSchema } from '../primitives';
import { displayNameSchema, userSchema } from './common';

/** GET /auth/methods (public): which ways to sign in this server offers. */
export const authMethodsSchema = z.object({ isAppleOn: z.boolean(), isNameOn: z.boolean() });
export type AuthMethods = z.infer<typeof authMethodsSchema>;

/** POST /auth/nonce (public), 201: pass it to Apple as it is. It signs in once, within 10 minutes. */
export const nonceSchema = z.object({ nonce: z.string() });
export type Nonce = z.infer<typeof nonceSchema>;

/** POST /auth/apple (public) → `signInSchema`. Fails with apple_token_refused or apple_unavailable. */
export const appleSignInRequestSchema = z.object({
  identityToken: textSchema(1, 8192),
  /** Lets the server revoke Apple's token when the account is deleted. */
  authorizationCode: textSchema(1, 1024).optional(),
  /** Names a new account, and is ignored for one that exists. */
  displayName: displayNameSchema.optional(),
});
export type AppleSignInRequest = z.infer<typeof appleSignInRequestSchema>;

/**
 * POST /auth/dev (public, development mode only) → `signInSchema`. One name is one user.
 * PATCH /me → `userSchema`.
 */
export const nameRequestSchema = z.object({ displayName: displayNameSchema });
export type NameRequest = z.infer<typeof nameRequestSchema>;

export const signInSchema = z.object({ token: z.string(), user: userSchema });
export type SignIn = z.infer<typeof signInSchema>;

// GET /me → `userSchema`.
// GET /accounts/:id → 204 while that account exists, else account_not_found.
// POST /auth/sign-out → 204: revokes the token that it is sent with, and closes its sockets.

/** DELETE /me. After `manual`, tell the user to stop using their Apple ID for the app in Settings. */
export const accountDeletionSchema = z.object({
  appleRevocation: z.enum(['done', 'manual', 'notApple']),
});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;
