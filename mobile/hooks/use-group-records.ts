import { dayFromNumber, dayNumber, isCalendarDay } from '@pachinko-ledger/core/rules/calendar';
import type {
  EditRequest,
  FeedEntry,
  GroupSession,
} from '@pachinko-ledger/core/schemas/api/group-sessions';
import type { GroupCalendar } from '@pachinko-ledger/core/schemas/api/groups';
import type { JointPlay } from '@pachinko-ledger/core/schemas/api/joint-plays';
import {
  skipToken,
  useInfiniteQuery,
  useQuery,
  type Query,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';

import { queryClient } from '@/hooks/query-client';

import {
  deleteJointPlay,
  fetchCalendar,
  fetchDay,
  fetchFeed,
  fetchGroupJointPlays,
  fetchJointPlay,
  fetchOwnJointPlays,
  fetchRecord,
  putRecord,
} from '@/api/group-records';

import { coalesce } from '@/lib/coalesce';

// A friend's backlog arrives as a burst of events, which must not become a burst of calls.
const REFETCH_PAUSE_MS = 300;

const RECENT_DAYS = [0, 1, 2];

const staleTopics = new Set<string>();

const refetchStale = coalesce(async () => {
  const topics = new Set(staleTopics);
  const predicate = ({ queryKey: [resource, topic] }: Query): boolean =>
    resource === 'shared' &&
    (topics.has('all') || topics.has(topic as string) || topic === 'joint-plays');

  staleTopics.clear();
  // A first fetch that is still under way may have been answered before the change.
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
  await new Promise((resolve) => setTimeout(resolve, REFETCH_PAUSE_MS));
});

/** `topic` is a group's id, `feed` or `all`. */
export const fetchAgain = (topic: string): void => {
  staleTopics.add(topic);
  void refetchStale();
};

export const useGroupCalendar = (groupId: string, month: string): UseQueryResult<GroupCalendar> =>
  useQuery({
    queryKey: ['shared', groupId, 'calendar', month],
    queryFn: () => fetchCalendar(groupId, month),
  });

export const useDayRecords = (
  groupId: string,
  date: string
): UseInfiniteQueryResult<GroupSession[]> =>
  useInfiniteQuery({
    queryKey: ['shared', groupId, 'day', date],
    queryFn: ({ pageParam }) => fetchDay(groupId, date, pageParam),
    initialPageParam: 0,
    getNextPageParam: ({ nextOffset }) => nextOffset,
    select: ({ pages }) => pages.flatMap(({ sessions }) => sessions),
  });

export const useGroupRecord = (
  groupId: string | undefined,
  sessionId: string
): UseQueryResult<GroupSession> =>
  useQuery({
    queryKey: ['shared', groupId, 'record', sessionId],
    queryFn: groupId ? () => fetchRecord(groupId, sessionId) : skipToken,
    // A form must never open on a copy left from an earlier visit.
    gcTime: 0,
  });

export const saveGroupRecord = (
  groupId: string,
  sessionId: string,
  edit: EditRequest
): Promise<GroupSession> => putRecord(groupId, sessionId, edit).finally(() => fetchAgain(groupId));

export const useFeed = (): UseInfiniteQueryResult<FeedEntry[]> =>
  useInfiniteQuery({
    queryKey: ['shared', 'feed'],
    queryFn: ({ pageParam }) => fetchFeed(pageParam),
    initialPageParam: undefined as number | undefined,
    getNextPageParam: ({ nextBefore }) => nextBefore,
    select: ({ pages }) => pages.flatMap(({ entries }) => entries),
  });

export const useGroupJointPlays = (groupId: string, month: string): UseQueryResult<JointPlay[]> =>
  useQuery({
    queryKey: ['shared', groupId, 'joint-plays', month],
    queryFn: async () => (await fetchGroupJointPlays(groupId, month)).jointPlays,
  });

/** Those that name the player, on `date` or just before, as an outing is often logged later. */
export const useRecentJointPlays = (date: string): UseQueryResult<JointPlay[]> =>
  useQuery({
    queryKey: ['shared', 'joint-plays', 'on', date],
    queryFn: async () => {
      const days = RECENT_DAYS.map((back) => dayFromNumber(dayNumber(date) - back));
      const lists = await Promise.all(days.filter(isCalendarDay).map(fetchOwnJointPlays));

      return lists.flatMap(({ jointPlays }) => jointPlays);
    },
  });

export const useJointPlay = (id: string | undefined): UseQueryResult<JointPlay> =>
  useQuery({
    queryKey: ['shared', 'joint-plays', 'one', id],
    queryFn: id ? () => fetchJointPlay(id) : skipToken,
  });

export const removeJointPlay = async ({ id, groupId }: JointPlay): Promise<void> => {
  await deleteJointPlay(id);
  fetchAgain(groupId);
};
