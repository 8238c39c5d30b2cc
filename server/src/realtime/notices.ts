import type { ServerEvent } from '@pachinko-ledger/core/schemas/api/socket';

export const NOTICE_CHANNEL = 'pachinko_ledger_events';

/** An event for sockets, or the order to check that their tokens still stand. */
export type NoticeEvent = ServerEvent | { type: 'tokens.revoked' };

/** What a transaction announces. */
export type Notice = { event: NoticeEvent } & ({ userIds: string[] } | { groupId: string });

/** What every instance receives. */
export interface Delivery {
  userIds: string[];
  event: NoticeEvent;
}

export const groupChanged = (groupId: string): Notice => ({
  groupId,
  event: { type: 'group.changed', groupId },
});

export const accountChanged = (...userIds: string[]): Notice => ({
  userIds,
  event: { type: 'account.changed' },
});

export const tokensRevoked = (userId: string): Notice => ({
  userIds: [userId],
  event: { type: 'tokens.revoked' },
});

/** For those who are no longer among the group's members. */
export const outOfGroup = (groupId: string, userIds: string[]): Notice[] => [
  { userIds, event: { type: 'group.changed', groupId } },
  accountChanged(...userIds),
];

export const sessionChanged = (
  { id: sessionId, ownId, authorId }: { id: string; ownId: string; authorId: string },
  groupIds: Iterable<string>
): Notice[] => {
  const event = { type: 'session.changed', sessionId } as const;

  return [
    { userIds: [authorId], event: { ...event, sessionId: ownId } },
    ...Array.from(groupIds, (groupId) => ({ groupId, event: { ...event, groupId } })),
  ];
};
