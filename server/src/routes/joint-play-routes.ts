import { idParamsSchema } from '@pachinko-ledger/core/schemas/api/common';
import { monthQuerySchema } from '@pachinko-ledger/core/schemas/api/groups';
import {
  dateQuerySchema,
  jointPlayListSchema,
  jointPlayRequestSchema,
  jointPlaySchema,
} from '@pachinko-ledger/core/schemas/api/joint-plays';

import type { Deps } from '../services/deps';
import {
  endJointPlay,
  getJointPlay,
  listGroupJointPlays,
  listOwnJointPlays,
  putJointPlay,
} from '../services/joint-play-service';
import { type Api, failures, groupFailures, NO_CONTENT } from './api';

export const registerJointPlayRoutes = (api: Api, deps: Deps): void => {
  api.put(
    '/joint-plays/:id',
    {
      config: { pace: 'sync' },
      schema: {
        summary: 'Start or change a joint play',
        params: idParamsSchema,
        body: jointPlayRequestSchema,
        response: { 200: jointPlaySchema, ...groupFailures('member_not_found', 'id_taken') },
      },
    },
    ({ callerId, params, body }) => putJointPlay(deps, callerId, params.id, body)
  );

  api.get(
    '/joint-plays/:id',
    {
      schema: {
        summary: 'A joint play with its split',
        params: idParamsSchema,
        response: { 200: jointPlaySchema, ...failures('joint_play_not_found') },
      },
    },
    ({ callerId, params }) => getJointPlay(deps, callerId, params.id)
  );

  api.delete(
    '/joint-plays/:id',
    {
      schema: {
        summary: 'Dissolve a joint play',
        params: idParamsSchema,
        response: { ...NO_CONTENT, ...failures('joint_play_not_found', 'forbidden') },
      },
    },
    async ({ callerId, params }, reply) => {
      await endJointPlay(deps, callerId, params.id);
      reply.code(204);
    }
  );

  api.get(
    '/joint-plays',
    {
      schema: {
        summary: 'A day’s joint plays that name the caller',
        querystring: dateQuerySchema,
        response: { 200: jointPlayListSchema, ...failures() },
      },
    },
    ({ callerId, query }) => listOwnJointPlays(deps, callerId, query.date)
  );

  api.get(
    '/groups/:id/joint-plays',
    {
      schema: {
        summary: 'A group’s joint plays in a month',
        params: idParamsSchema,
        querystring: monthQuerySchema,
        response: { 200: jointPlayListSchema, ...failures('group_not_found') },
      },
    },
    ({ callerId, params, query }) => listGroupJointPlays(deps, callerId, params.id, query.month)
  );
};
