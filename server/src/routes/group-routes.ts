import { idParamsSchema as params } from '@pachinko-ledger/core/schemas/api/common';
import {
  createGroupRequestSchema,
  groupCalendarSchema,
  groupDetailSchema,
  groupListSchema,
  monthQuerySchema,
  updateGroupRequestSchema,
} from '@pachinko-ledger/core/schemas/api/groups';

import type { Deps } from '../services/deps';
import {
  changeGroup,
  createGroup,
  endGroup,
  getCalendar,
  getGroup,
  listGroups,
} from '../services/group-service';
import { type Api, failures, groupFailures, NO_CONTENT } from './api';

export const registerGroupRoutes = (api: Api, deps: Deps): void => {
  api.get(
    '/groups',
    {
      schema: { summary: 'The caller’s groups', response: { 200: groupListSchema, ...failures() } },
    },
    ({ callerId }) => listGroups(deps, callerId)
  );

  api.post(
    '/groups',
    {
      schema: {
        summary: 'Create a group',
        body: createGroupRequestSchema,
        response: { 201: groupDetailSchema, ...failures('group_limit_reached', 'id_taken') },
      },
    },
    ({ callerId, body }, reply) => {
      reply.code(201);
      return createGroup(deps, callerId, body);
    }
  );

  api.get(
    '/groups/:id',
    {
      schema: {
        summary: 'A group and its members',
        params,
        response: { 200: groupDetailSchema, ...failures('group_not_found') },
      },
    },
    (request) => getGroup(deps, request.callerId, request.params.id)
  );

  api.patch(
    '/groups/:id',
    {
      schema: {
        summary: 'Change the name or mode',
        params,
        body: updateGroupRequestSchema,
        response: { 200: groupDetailSchema, ...groupFailures() },
      },
    },
    (request) => changeGroup(deps, request.callerId, request.params.id, request.body)
  );

  api.delete(
    '/groups/:id',
    {
      schema: {
        summary: 'Delete a group',
        params,
        response: { ...NO_CONTENT, ...failures('group_not_found', 'forbidden') },
      },
    },
    async (request, reply) => {
      await endGroup(deps, request.callerId, request.params.id);
      reply.code(204);
    }
  );

  api.get(
    '/groups/:id/calendar',
    {
      schema: {
        summary: 'Each member’s daily totals in a month',
        params,
        querystring: monthQuerySchema,
        response: { 200: groupCalendarSchema, ...failures('group_not_found') },
      },
    },
    (request) => getCalendar(deps, request.callerId, request.params.id, request.query.month)
  );
};
