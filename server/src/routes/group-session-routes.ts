import { idParamsSchema } from '@pachinko-ledger/core/schemas/api/common';
import {
  daySessionsQuerySchema,
  daySessionsSchema,
  editRequestSchema,
  feedQuerySchema,
  feedSchema,
  groupSessionParamsSchema,
  groupSessionSchema,
  staleEditSchema,
} from '@pachinko-ledger/core/schemas/api/group-sessions';

import type { Deps } from '../services/deps';
import { getFeed } from '../services/feed-service';
import {
  editGroupSession,
  getGroupSession,
  listDaySessions,
} from '../services/group-session-service';
import { type Api, failures, groupFailures, PLAY_BODY_LIMIT_BYTES } from './api';

export const registerGroupSessionRoutes = (api: Api, deps: Deps): void => {
  api.get(
    '/groups/:id/sessions',
    {
      schema: {
        summary: 'A day’s records',
        params: idParamsSchema,
        querystring: daySessionsQuerySchema,
        response: { 200: daySessionsSchema, ...failures('group_not_found') },
      },
    },
    ({ callerId, params, query }) => listDaySessions(deps, callerId, params.id, query)
  );

  api.get(
    '/groups/:id/sessions/:sessionId',
    {
      schema: {
        summary: 'One record',
        params: groupSessionParamsSchema,
        response: { 200: groupSessionSchema, ...failures('group_not_found', 'session_not_found') },
      },
    },
    ({ callerId, params }) => getGroupSession(deps, callerId, params)
  );

  api.put(
    '/groups/:id/sessions/:sessionId',
    {
      bodyLimit: PLAY_BODY_LIMIT_BYTES,
      schema: {
        summary: 'Edit a record through this group',
        params: groupSessionParamsSchema,
        body: editRequestSchema,
        response: {
          200: groupSessionSchema,
          409: staleEditSchema.describe('stale_write'),
          ...groupFailures('session_not_found'),
        },
      },
    },
    ({ callerId, params, body }) => editGroupSession(deps, callerId, params, body)
  );

  api.get(
    '/feed',
    {
      schema: {
        summary: 'Others’ edits of the caller’s sessions',
        querystring: feedQuerySchema,
        response: { 200: feedSchema, ...failures() },
      },
    },
    ({ callerId, query }) => getFeed(deps, callerId, query.before)
  );
};
