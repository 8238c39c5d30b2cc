import {
  groupDetailSchema,
  groupListSchema,
  inviteSchema,
  type CreateGroupRequest,
  type GroupDetail,
  type GroupList,
  type Invite,
  type RoleRequest,
  type UpdateGroupRequest,
} from '@pachinko-ledger/core/schemas/api/groups';

import { NO_CONTENT, request } from '@/api/client';

export const fetchGroups = (): Promise<GroupList> => request(groupListSchema, { url: '/groups' });

export const fetchGroup = (id: string): Promise<GroupDetail> =>
  request(groupDetailSchema, { url: `/groups/${id}` });

export const postGroup = (data: CreateGroupRequest): Promise<GroupDetail> =>
  request(groupDetailSchema, { method: 'POST', url: '/groups', data });

export const postJoin = (code: string): Promise<GroupDetail> =>
  request(groupDetailSchema, { method: 'POST', url: '/groups/join', data: { code } });

export const patchGroup = (id: string, data: UpdateGroupRequest): Promise<GroupDetail> =>
  request(groupDetailSchema, { method: 'PATCH', url: `/groups/${id}`, data });

export const deleteGroup = (id: string): Promise<unknown> =>
  request(NO_CONTENT, { method: 'DELETE', url: `/groups/${id}` });

export const postLeave = (id: string): Promise<unknown> =>
  request(NO_CONTENT, { method: 'POST', url: `/groups/${id}/leave` });

export const postInvite = (id: string): Promise<Invite> =>
  request(inviteSchema, { method: 'POST', url: `/groups/${id}/codes` });

export const putRole = (id: string, userId: string, data: RoleRequest): Promise<GroupDetail> =>
  request(groupDetailSchema, { method: 'PUT', url: `/groups/${id}/members/${userId}/role`, data });

export const deleteMember = (id: string, userId: string): Promise<GroupDetail> =>
  request(groupDetailSchema, { method: 'DELETE', url: `/groups/${id}/members/${userId}` });

export const postTransfer = (id: string, userId: string): Promise<GroupDetail> =>
  request(groupDetailSchema, { method: 'POST', url: `/groups/${id}/transfer`, data: { userId } });
