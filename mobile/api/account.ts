import {
  accountDeletionSchema,
  authMethodsSchema,
  nonceSchema,
  signInSchema,
  type AccountDeletion,
  type AppleSignInRequest,
  type AuthMethods,
  type Nonce,
  type SignIn,
} from '@pachinko-ledger/core/schemas/api/account';
import { userSchema, type User } from '@pachinko-ledger/core/schemas/api/common';
import {
  entitlementListSchema,
  type EntitlementList,
} from '@pachinko-ledger/core/schemas/api/plans';

import { createRequester, NO_CONTENT, request, SERVER_URL } from '@/api/client';

const publicRequest = createRequester(SERVER_URL);

export const fetchAuthMethods = (): Promise<AuthMethods> =>
  publicRequest(authMethodsSchema, { url: '/auth/methods' });

export const fetchNonce = (): Promise<Nonce> =>
  publicRequest(nonceSchema, { method: 'POST', url: '/auth/nonce' });

export const postAppleSignIn = (data: AppleSignInRequest): Promise<SignIn> =>
  publicRequest(signInSchema, { method: 'POST', url: '/auth/apple', data });

export const postNameSignIn = (displayName: string): Promise<SignIn> =>
  publicRequest(signInSchema, { method: 'POST', url: '/auth/dev', data: { displayName } });

export const revokeToken = (token: string): Promise<unknown> =>
  createRequester(SERVER_URL, token)(NO_CONTENT, { method: 'POST', url: '/auth/sign-out' });

export const fetchUser = (): Promise<User> => request(userSchema, { url: '/me' });

export const patchUser = (displayName: string): Promise<User> =>
  request(userSchema, { method: 'PATCH', url: '/me', data: { displayName } });

export const deleteUser = (): Promise<AccountDeletion> =>
  request(accountDeletionSchema, { method: 'DELETE', url: '/me' });

export const fetchEntitlements = (): Promise<EntitlementList> =>
  request(entitlementListSchema, { url: '/entitlements' });
