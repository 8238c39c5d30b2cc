import { idParamsSchema } from '@pachinko-ledger/core/schemas/api/common';
import {
  changesQuerySchema,
  changesSchema,
  shareReplySchema,
  shareRequestSchema,
  staleShareSchema,
  storeCopySchema,
  storeRequestSchema,
} from '@pachinko-ledger/core/schemas/api/shares';

import { pullChanges } from '../services/change-service';
import type { Deps } from '../services/deps';
import { deleteSession, shareSession } from '../services/share-service';
import { deleteStore, putStore } from '../services/store-service';
import { type Api, failures, NO_CONTENT, PLAY_BODY_LIMIT_BYTES } from './api';

const config = { pace: 'sync' } as const;

export const registerSyncRoutes = (api: Api, deps: Deps): void => {
  api.put(
    '/sessions/:id/share',
    {
      config,
      bodyLimit: PLAY_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Send one’s own session with its whole list of destinations',
        params: idParamsSchema,
        body: shareRequestSchema,
        response: {
          200: shareReplySchema,
          409: staleShareSchema.describe('stale_write'),
          ...failures('storage_full'),
        },
      },
    },
    ({ callerId, params, body }) => shareSession(deps, callerId, params.id, body)
  );

  api.delete(
    '/sessions/:id',
    {
      config,
      schema: {
        summary: 'Delete one’s own session from every group',
        params: idParamsSchema,
        response: { ...NO_CONTENT, ...failures('storage_full') },
      },
    },
    async ({ callerId, params }, reply) => {
      await deleteSession(deps, callerId, params.id);
      reply.code(204);
    }
  );

  api.put(
    '/me/stores/:id',
    {
      config,
      schema: {
        summary: 'Send a private store',
        params: idParamsSchema,
        body: storeRequestSchema,
        response: { 200: storeCopySchema, ...failures('storage_full') },
      },
    },
    ({ callerId, params, body }) => putStore(deps, callerId, params.id, body)
  );

  api.delete(
    '/me/stores/:id',
    {
      config,
      schema: {
        summary: 'Delete a private store',
        params: idParamsSchema,
        response: { ...NO_CONTENT, ...failures('storage_full') },
      },
    },
    async ({ callerId, params }, reply) => {
      await deleteStore(deps, callerId, params.id);
      reply.code(204);
    }
  );

  api.get(
    '/changes',
    {
      config,
      schema: {
        summary: 'One’s own sessions and stores that changed after a position',
        querystring: changesQuerySchema,
        response: { 200: changesSchema, ...failures() },
      },
    },
    ({ callerId, query }) => pullChanges(deps, callerId, query.after)
  );
};
