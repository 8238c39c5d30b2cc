import {
  acknowledgeStore,
  acknowledgeStoreRemoval,
} from '@pachinko-ledger/core/rules/share-changes';
import { acknowledgeShare, agreesWith } from '@pachinko-ledger/core/rules/share-merge';
import {
  failShares,
  isQueued,
  shareQueue,
  shareRequestOf,
  type SharedSession,
} from '@pachinko-ledger/core/rules/share-queue';

import type { SyncContext } from '@/sync/sync-context';

import { deleteShare, deleteStore, putJointPlay, putShare, putStore } from '@/api/shares';

import { ApiFailure, isRefusal } from '@/lib/api-failure';

/** The reply, or the server's refusal. Any other failure is worth a retry, and is thrown. */
const answerTo = <Reply>(call: Promise<Reply>): Promise<Reply | ApiFailure> =>
  call.catch((error: unknown) => {
    if (isRefusal(error)) return error;
    throw error;
  });

/** Resolves to the reason if it was refused. */
const startJointPlay = async (
  { request }: SyncContext,
  { sharing: { jointStart }, jointPlayId, date }: SharedSession
): Promise<string | undefined> => {
  if (!jointStart || !jointPlayId) return undefined;
  const answer = await answerTo(putJointPlay(request, jointPlayId, { ...jointStart, date }));

  return answer instanceof ApiFailure ? answer.code : undefined;
};

const sendSession = async (context: SyncContext, id: string): Promise<void> => {
  const { accountId, request, ledger, onNotice } = context;
  // Read again, since it may have been unticked or deleted while those before it were sent.
  const session = ledger.read().sessions.get(id);
  if (!isQueued(session, accountId)) return;

  const jointRefusal = await startJointPlay(context, session);
  const answer = await answerTo(putShare(request, id, shareRequestOf(session)));

  if (answer instanceof ApiFailure) {
    await ledger.commit((present) => failShares(present, [session], answer.code));
    return onNotice({ kind: 'refused', code: answer.code });
  }
  const { copy, refusals, isStale } = answer;
  const refusal = refusals[0]?.code ?? jointRefusal;
  let isTaken = false;

  await ledger.commit((present) => {
    const change = acknowledgeShare(present, session, answer, jointRefusal);

    isTaken = change.put !== undefined;
    return change;
  });
  if (!isTaken) return;
  if (copy.state === 'deleted') {
    if (copy.deletion !== session.sharing.afterDeletion) onNotice({ kind: 'withdrawn' });
  } else if (isStale && !agreesWith(session, copy)) onNotice({ kind: 'conflict' });
  else if (refusal) onNotice({ kind: 'refused', code: refusal });
};

const sendSessionRemoval = async (context: SyncContext, id: string): Promise<void> => {
  const { request, ledger, deletions } = context;
  if (!ledger.read().removals.has(id)) return;

  await deletions.add([id]);
  // A refusal leaves the session in its groups, so it is tried again like any other failure.
  await deleteShare(request, id);
  await ledger.commit(() => ({ remove: { removals: [id] } }));
};

const sendStore = async (context: SyncContext, id: string): Promise<void> => {
  const { accountId, request, ledger, onNotice } = context;
  const store = ledger.read().stores.get(id);
  if (!store) return;

  const answer = await answerTo(putStore(request, store));
  const copy = answer instanceof ApiFailure ? undefined : answer;

  await ledger.commit((present) => acknowledgeStore(present, accountId, store, copy));
  if (answer instanceof ApiFailure) onNotice({ kind: 'refused', code: answer.code });
};

const sendStoreRemoval = async (context: SyncContext, id: string): Promise<void> => {
  const { accountId, request, ledger, deletions } = context;
  if (ledger.read().stores.has(id)) return;

  await deletions.add([id]);
  await answerTo(deleteStore(request, id));
  await ledger.commit((present) => acknowledgeStoreRemoval(present, accountId, id));
};

/** One step for each queued record, removals first. A step that throws leaves its record queued. */
export const sendSteps = (context: SyncContext): (() => Promise<void>)[] => {
  const queue = shareQueue(context.ledger.read(), context.accountId);

  return [
    ...queue.removedSessionIds.map((id) => () => sendSessionRemoval(context, id)),
    ...queue.sessions.map((session) => () => sendSession(context, session.id)),
    ...queue.removedStoreIds.map((id) => () => sendStoreRemoval(context, id)),
    ...queue.stores.map((store) => () => sendStore(context, store.id)),
  ];
};
