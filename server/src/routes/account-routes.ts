import {
  accountDeletionSchema,
  appleSignInRequestSchema,
  authMethodsSchema,
  nameRequestSchema,
  nonceSchema,
  signInSchema,
} from '@pachinko-ledger/core/schemas/api/account';
import { idParamsSchema, userSchema } from '@pachinko-ledger/core/schemas/api/common';

import {
  deleteAccount,
  getAccount,
  renameAccount,
  requireAccount,
} from '../services/account-service';
import {
  authMethods,
  issueNonce,
  signInByName,
  signInWithApple,
  signOut,
} from '../services/auth-service';
import type { Deps } from '../services/deps';
import { type Api, failures, NO_CONTENT, PUBLIC } from './api';
import { bearerToken } from './bearer-check';

export const registerAccountRoutes = (api: Api, deps: Deps): void => {
  api.get(
    '/auth/methods',
    {
      schema: {
        ...PUBLIC,
        summary: 'Ways to sign in',
        response: { 200: authMethodsSchema, ...failures() },
      },
    },
    () => authMethods(deps)
  );

  api.post(
    '/auth/nonce',
    {
      schema: {
        ...PUBLIC,
        summary: 'A single-use nonce to pass to Apple',
        response: { 201: nonceSchema, ...failures() },
      },
    },
    (_, reply) => {
      reply.code(201);
      return issueNonce(deps);
    }
  );

  api.post(
    '/auth/apple',
    {
      schema: {
        ...PUBLIC,
        summary: 'Sign in with Apple',
        body: appleSignInRequestSchema,
        response: { 200: signInSchema, ...failures('apple_token_refused', 'apple_unavailable') },
      },
    },
    ({ body }) => signInWithApple(deps, body)
  );

  if (authMethods(deps).isNameOn) {
    api.post(
      '/auth/dev',
      {
        schema: {
          ...PUBLIC,
          summary: 'Sign in by name, in development mode',
          body: nameRequestSchema,
          response: { 200: signInSchema, ...failures() },
        },
      },
      ({ body }) => signInByName(deps, body.displayName)
    );
  }

  api.post(
    '/auth/sign-out',
    { schema: { summary: 'Revoke this token', response: { ...NO_CONTENT, ...failures() } } },
    async (request, reply) => {
      await signOut(deps, request.callerId, bearerToken(request));
      reply.code(204);
    }
  );

  api.get(
    '/me',
    { schema: { summary: 'The signed-in account', response: { 200: userSchema, ...failures() } } },
    ({ callerId }) => getAccount(deps, callerId)
  );

  api.get(
    '/accounts/:id',
    {
      schema: {
        summary: 'Whether an account that a phone has used still exists',
        params: idParamsSchema,
        response: { ...NO_CONTENT, ...failures('account_not_found') },
      },
    },
    async ({ params }, reply) => {
      await requireAccount(deps, params.id);
      reply.code(204);
    }
  );

  api.patch(
    '/me',
    {
      schema: {
        summary: 'Change the display name',
        body: nameRequestSchema,
        response: { 200: userSchema, ...failures() },
      },
    },
    ({ callerId, body }) => renameAccount(deps, { id: callerId, ...body })
  );

  api.delete(
    '/me',
    {
      schema: {
        summary: 'Delete the account and all of its data',
        response: { 200: accountDeletionSchema, ...failures() },
      },
    },
    ({ callerId }) => deleteAccount(deps, callerId)
  );
};
