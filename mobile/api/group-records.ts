import {
  daySessionsSchema,
  feedSchema,
  groupSessionSchema,
  type DaySessions,
  type EditRequest,
  type Feed,
  type GroupSession,
} from '@pachinko-ledger/core/schemas/api/group-sessions';
import { groupCalendarSchema, type GroupCalendar } from '@pachinko-ledger/core/schemas/api/groups';
import {
  jointPlayListSchema,
  jointPlaySchema,
  type JointPlay,
  type JointPlayList,
} from '@pachinko-ledger/core/schemas/api/joint-plays';

import { NO_CONTENT, request } from '@/api/client';

// A session's id can come from a link, so it is escaped.
const recordUrl = (groupId: string, sessionId: string): string =>
  `/groups/${groupId}/sessions/${encodeURIComponent(sessionId)}`;

export const fetchCalendar = (groupId: string, month: string): Promise<GroupCalendar> =>
  request(groupCalendarSchema, { url: `/groups/${groupId}/calendar`, params: { month } });

export const fetchDay = (groupId: string, date: string, offset: number): Promise<DaySessions> =>
  request(daySessionsSchema, { url: `/groups/${groupId}/sessions`, params: { date, offset } });

export const fetchRecord = (groupId: string, sessionId: string): Promise<GroupSession> =>
  request(groupSessionSchema, { url: recordUrl(groupId, sessionId) });

export const putRecord = (
  groupId: string,
  sessionId: string,
  data: EditRequest
): Promise<GroupSession> =>
  request(groupSessionSchema, { method: 'PUT', url: recordUrl(groupId, sessionId), data });

export const fetchFeed = (before: number | undefined): Promise<Feed> =>
  request(feedSchema, { url: '/feed', params: { before } });

export const fetchGroupJointPlays = (groupId: string, month: string): Promise<JointPlayList> =>
  request(jointPlayListSchema, { url: `/groups/${groupId}/joint-plays`, params: { month } });

export const fetchOwnJointPlays = (date: string): Promise<JointPlayList> =>
  request(jointPlayListSchema, { url: '/joint-plays', params: { date } });

export const fetchJointPlay = (id: string): Promise<JointPlay> =>
  request(jointPlaySchema, { url: `/joint-plays/${id}` });

export const deleteJointPlay = (id: string): Promise<unknown> =>
  request(NO_CONTENT, { method: 'DELETE', url: `/joint-plays/${id}` });
