import { SOCKET_PATH } from '@pachinko-ledger/core/rules/socket';

import { refreshAccount } from '@/hooks/refresh-account';
import { askForSignIn, currentCredentials } from '@/hooks/signed-in-account';
import { fetchAgain } from '@/hooks/use-group-records';

import type { LiveEvent } from '@/sync/live-socket';
import { startSync, type Sync } from '@/sync/start-sync';
import type { SyncNotice } from '@/sync/sync-context';

import { useAccountState } from '@/state/account-state';
import { deletions } from '@/state/deletions';
import { commitLedger, useLedgerState } from '@/state/ledger-state';

import { createRequester, SERVER_URL, setTokenSource } from '@/api/client';

import type { Credentials } from '@/device/credentials';
import { exclusively, onReturn } from '@/device/sync-platform';

import { describeFailureCode } from '@/i18n/api-failure';
import { i18n } from '@/i18n/i18n';

import { showToast } from '@/lib/toast';

// What is remembered stays on show, and the next reconnection tries again.
const refreshQuietly = (): void => void refreshAccount().catch(() => undefined);

const handleNotice = (notice: SyncNotice): void => {
  if (notice.kind !== 'refused') return showToast(i18n.t(`group.notice.${notice.kind}`));

  showToast(
    i18n.t('group.notice.refused', { reason: describeFailureCode(i18n.t, notice.code) }),
    'error'
  );
  refreshQuietly();
};

const handleEvent = (event: LiveEvent): void => {
  if (event.type === 'feed.edited') {
    showToast(i18n.t('group.notice.edited'));
    fetchAgain('feed');
  } else if (event.type === 'session.changed') {
    fetchAgain(event.groupId ?? 'feed');
  } else {
    refreshQuietly();
    fetchAgain(event.type === 'group.changed' ? event.groupId : 'all');
  }
};

const syncAs = ({ accountId, token }: Credentials, serverUrl: string): Sync =>
  startSync({
    accountId,
    token,
    request: createRequester(serverUrl, token),
    openSocket: () =>
      new WebSocket(serverUrl.replace(/^http/, 'ws').replace(/\/$/, '') + SOCKET_PATH),
    ledger: {
      read: () => useLedgerState.getState().ledger,
      commit: commitLedger,
      subscribe: useLedgerState.subscribe,
    },
    deletions,
    exclusively,
    schedule: (delayMs, task) => {
      const timer = setTimeout(task, delayMs);

      return () => clearTimeout(timer);
    },
    random: Math.random,
    onNotice: handleNotice,
    onEvent: handleEvent,
    onUnauthorized: () => askForSignIn(token),
  });

/** Runs sync for whoever is signed in, and nothing at all while signed out. */
export const startSharing = (): void => {
  let running: { token: string; sync: Sync } | undefined;

  const followAccount = (): Promise<void> =>
    currentCredentials().then(
      (credentials) => {
        if (!credentials) askForSignIn();
        if (credentials?.token === running?.token) return;

        running?.sync.stop();
        running = undefined;
        if (!credentials || !SERVER_URL) return;
        running = { token: credentials.token, sync: syncAs(credentials, SERVER_URL) };
        refreshQuietly();
      },
      // The keychain is closed until the first unlock, and foreground tries again.
      () => undefined
    );

  setTokenSource({
    read: async () => (await currentCredentials())?.token,
    onRefused: askForSignIn,
  });
  useAccountState.subscribe(() => void followAccount());
  onReturn(() => {
    if (!running) return void followAccount();
    void running.sync.wake();
    refreshQuietly();
  });
  void followAccount();
};
