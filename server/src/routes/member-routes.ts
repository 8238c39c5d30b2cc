import { idParamsSchema } from '@pachinko-ledger/core/schemas/api/common';
import {
  groupDetailSchema,
  inviteSchema,
  joinRequestSchema,
  memberParamsSchema,
  roleRequestSchema,
  transferRequestSchema,
} from '@pachinko-ledger/core/schemas/api/groups';

import type { Deps } from '../services/deps';
import { issueInvite, joinGroup } from '../services/invite-service';
import { assignRole, leaveGroup, removeMember, transferGroup } from '../services/member-service';
import { type Api, failures, groupFailures, NO_CONTENT } from './api';

export const registerMemberRoutes = (api: Api, deps: Deps): void => {
  api.post(
    '/groups/:id/codes',
    {
      schema: {
        summary: 'Issue an invite code',
        params: idParamsSchema,
        response: { 201: inviteSchema, ...groupFailures() },
      },
    },
    ({ callerId, params }, reply) => {
      reply.code(201);
      return issueInvite(deps, callerId, params.id);
    }
  );

  api.post(
    '/groups/join',
    {
      schema: {
        summary: 'Join by code',
        body: joinRequestSchema,
        response: {
          200: groupDetailSchema,
          ...failures(
            'code_not_found',
            'code_expired',
            'too_many_wrong_codes',
            'group_limit_reached',
            'group_full'
          ),
        },
      },
    },
    ({ callerId, body }) => joinGroup(deps, callerId, body.code)
  );

  api.post(
    '/groups/:id/leave',
    {
      schema: {
        summary: 'Leave a group',
        params: idParamsSchema,
        response: { ...NO_CONTENT, ...failures('group_not_found') },
      },
    },
    async ({ callerId, params }, reply) => {
      await leaveGroup(deps, callerId, params.id);
      reply.code(204);
    }
  );

  api.delete(
    '/groups/:id/members/:userId',
    {
      schema: {
        summary: 'Remove a member',
        params: memberParamsSchema,
        response: { 200: groupDetailSchema, ...groupFailures('member_not_found') },
      },
    },
    ({ callerId, params }) =>
      removeMember(deps, callerId, { groupId: params.id, userId: params.userId })
  );

  api.put(
    '/groups/:id/members/:userId/role',
    {
      schema: {
        summary: 'Make or unmake an admin',
        params: memberParamsSchema,
        body: roleRequestSchema,
        response: { 200: groupDetailSchema, ...groupFailures('member_not_found', 'plan_required') },
      },
    },
    ({ callerId, params, body }) =>
      assignRole(deps, callerId, { groupId: params.id, userId: params.userId }, body)
  );

  api.post(
    '/groups/:id/transfer',
    {
      schema: {
        summary: 'Hand the group to a member',
        params: idParamsSchema,
        body: transferRequestSchema,
        response: {
          200: groupDetailSchema,
          ...failures('group_not_found', 'forbidden', 'member_not_found'),
        },
      },
    },
    ({ callerId, params, body }) =>
      transferGroup(deps, callerId, { groupId: params.id, userId: body.userId })
  );
};
