import { cursorOf, failShares, shareQueue } from '@pachinko-ledger/core/rules/share-queue';
import { shareFailureOf, UNREACHABLE } from '@pachinko-ledger/core/rules/share-status';

import { forgetDeletedAccounts } from '@/sync/deleted-accounts';
import { pullPage } from '@/sync/pull-changes';
import { sendSteps } from '@/sync/send-queue';
import type { Schedule, SyncContext } from '@/sync/sync-context';

import { failureCode, type FailureCode } from '@/lib/api-failure';
import { coalesce } from '@/lib/coalesce';

export const RETRY_DELAYS_MS = [5_000, 30_000, 300_000];
// Finding the queue reads every session, so it waits until the save has been drawn.
const WATCH_DELAY_MS = 50;
// After any other failure the next record may still get through.
const ENDS_PASS: (FailureCode | undefined)[] = ['unreachable', 'rate_limited', 'unauthorized'];

export interface RunnerOptions extends SyncContext {
  schedule: Schedule;
  /** Keeps two browser tabs from syncing one ledger at the same time. */
  exclusively: (pass: () => Promise<void>) => Promise<unknown>;
  onUnauthorized: () => void;
}

export interface QueueRunner {
  /** Pulls and then sends the queue. Resolves once no pass is running or owed, and never rejects. */
  run: () => Promise<void>;
  stop: () => void;
}

/** Runs one pass at a time, so that an old page never lands after a newer answer. */
export const startQueueRunner = (options: RunnerOptions): QueueRunner => {
  const { accountId, ledger, schedule } = options;
  let isStopped = false;
  let hasCheckedAccounts = false;
  let retries = 0;
  let cancelRetry: (() => void) | undefined;
  let cancelLook: (() => void) | undefined;
  let knownWork = new Set<string>();
  let knownPosition = 0;

  const restartRetries = (): void => {
    cancelRetry?.();
    cancelRetry = undefined;
    retries = 0;
  };

  /** True after a save, a Retry or a restore, each of which earns the timed retries afresh. */
  const noticeNewWork = (): boolean => {
    const queue = shareQueue(ledger.read(), accountId);
    const { position } = cursorOf(ledger.read(), accountId);
    const work = [
      ...queue.removedSessionIds,
      ...queue.removedStoreIds,
      ...[...queue.sessions.filter((session) => !shareFailureOf(session)), ...queue.stores].map(
        ({ id, updatedAt }) => `${id}@${updatedAt}`
      ),
    ];
    const isNew = position < knownPosition || work.some((key) => !knownWork.has(key));

    knownWork = new Set(work);
    knownPosition = position;
    if (isNew) restartRetries();
    return isNew;
  };

  // The pull comes first, so that an edit is not sent to a group that another phone has unticked.
  const pass = async (): Promise<void> => {
    const failures: unknown[] = [];
    const noteFailure = (error: unknown): void => {
      if (ENDS_PASS.includes(failureCode(error))) throw error;
      failures.push(error);
    };

    noticeNewWork();
    if (!hasCheckedAccounts) {
      await forgetDeletedAccounts(options).then(() => (hasCheckedAccounts = true), noteFailure);
    }
    while (!isStopped && (await pullPage(options).catch(noteFailure)));
    for (const send of sendSteps(options)) {
      if (!isStopped) await send().then(restartRetries, noteFailure);
    }
    if (failures.length > 0) throw failures[0];
  };

  const retryLater = async (): Promise<void> => {
    // A try on reconnecting or on foreground uses up no timed retry.
    if (cancelRetry) return;
    const delayMs = RETRY_DELAYS_MS[retries];

    if (delayMs !== undefined) {
      retries += 1;
      cancelRetry = schedule(delayMs, () => {
        cancelRetry = undefined;
        void run();
      });
      return;
    }
    await ledger
      .commit((present) => {
        const tried = shareQueue(present, accountId).sessions.filter(({ id, updatedAt }) =>
          knownWork.has(`${id}@${updatedAt}`)
        );

        return failShares(present, tried, UNREACHABLE);
      })
      // Unmarked, they still show as waiting and are still queued.
      .catch(() => undefined);
  };

  const run = coalesce(async () => {
    if (isStopped) return;
    try {
      await options.exclusively(pass);
      restartRetries();
    } catch (error) {
      if (isStopped) return;
      if (failureCode(error) === 'unauthorized') options.onUnauthorized();
      else await retryLater();
    }
  });

  const unsubscribe = ledger.subscribe(() => {
    cancelLook ??= schedule(WATCH_DELAY_MS, () => {
      cancelLook = undefined;
      if (noticeNewWork()) void run();
    });
  });

  return {
    run,
    stop: () => {
      isStopped = true;
      unsubscribe();
      cancelLook?.();
      cancelRetry?.();
    },
  };
};
