// The app's own sync and HTTP client, on a ledger in memory and a network that a test can break.
import { applyChange, EMPTY_LEDGER } from '@pachinko-ledger/core/rules/ledger';
import { deleteSession, editSession, saveSession } from '@pachinko-ledger/core/rules/session-save';
import { shareTo } from '@pachinko-ledger/core/rules/share-choice';
import { shareStatus } from '@pachinko-ledger/core/rules/share-status';
import { SOCKET_PATH } from '@pachinko-ledger/core/rules/socket';
import {
  recordSchemas,
  type Ledger,
  type LedgerChange,
} from '@pachinko-ledger/core/schemas/ledger';
import type { Session } from '@pachinko-ledger/core/schemas/session';
import { sampleSession } from '@pachinko-ledger/core/testing/samples';
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { createRequire } from 'node:module';
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';

import { startSync, type Sync } from '@/sync/start-sync';
import type { SyncNotice } from '@/sync/sync-context';

import { createRequester, type Call, type Requester } from '@/api/client';

import type { TestUser } from '../../../server/test/support/api-client';
import type { TestServer } from '../../../server/test/support/test-server';

// The app's files load as CommonJS here, and an import would give a second copy of the class.
export const { ApiFailure } = createRequire(import.meta.url)('@/lib/api-failure');

type Plan = (ledger: Ledger) => LedgerChange;

export const until = async (isDone: () => unknown, what = String(isDone)) => {
  for (let tries = 0; !(await isDone()); tries++) {
    assert.ok(tries < 6000, `never happened: ${what}`);
    await sleep(5);
  }
};

/** Timers that run only when the test moves time on. */
export const createTimers = () => {
  const pending = new Set<{ at: number; task: () => void }>();
  let now = 0;

  return {
    schedule: (delayMs: number, task: () => void) => {
      const timer = { at: now + delayMs, task };

      pending.add(timer);
      return () => void pending.delete(timer);
    },
    advance: (ms: number) => {
      now += ms;
      for (const timer of [...pending]) if (timer.at <= now && pending.delete(timer)) timer.task();
    },
  };
};

export class TestPhone {
  ledger = EMPTY_LEDGER;
  timers = createTimers();
  notices: SyncNotice[] = [];
  /** Every call that sync tried, sent or not. */
  calls: Call[] = [];
  isOnline = true;
  /** Without a socket, nothing happens but what the test asks for. */
  hasSocket = false;
  isDiskFull = false;
  isRefused = false;
  clockSkewMs = 0;
  /** Stands between sync and the server, to lose, delay, repeat or watch a call. */
  relay = (send: () => Promise<any>, _call: Call) => send();
  onSyncCommit = (_before: Ledger, _after: Ledger) => {};

  #sync?: Sync;
  #socket?: WebSocket;
  #passes = 0;
  #deletedIds: string[] = [];
  #listeners = new Set<() => void>();
  #lastTurn: Promise<unknown> = Promise.resolve();

  constructor(
    readonly server: TestServer,
    public user: TestUser
  ) {}

  now = () => this.server.clock.now() + this.clockSkewMs;

  commit = (plan: Plan) => {
    const turn = this.#lastTurn.then(async () => {
      const change = plan(this.ledger);

      await nextTurn();
      if (this.isDiskFull) throw new Error('disk full');
      const put = Object.entries(change.put ?? {}).map(([name, records]) => [
        name,
        records.map((record) => recordSchemas[name].parse(JSON.parse(JSON.stringify(record)))),
      ]);

      this.replaceLedger(applyChange(this.ledger, { ...change, put: Object.fromEntries(put) }));
    });

    this.#lastTurn = turn.catch(() => undefined);
    return turn;
  };

  replaceLedger(ledger: Ledger) {
    this.ledger = ledger;
    this.#listeners.forEach((listener) => listener());
  }

  /** Launches the app, signed in as `user`. */
  start(user = this.user) {
    const direct = createRequester(this.server.url, user.token);
    const request: Requester = async (schema, call) => {
      this.calls.push(call);
      if (!this.isOnline) throw new ApiFailure('unreachable');
      return this.relay(() => direct(schema, call), call);
    };

    this.stop();
    this.user = user;
    this.#sync = startSync({
      accountId: user.id,
      token: user.token,
      request,
      openSocket: () =>
        this.hasSocket && this.isOnline
          ? (this.#socket = new WebSocket(this.server.url.replace('http', 'ws') + SOCKET_PATH))
          : ({ close: () => {} } as WebSocket),
      ledger: {
        read: () => this.ledger,
        commit: (plan) =>
          this.commit((ledger) => {
            const change = plan(ledger);

            this.onSyncCommit(ledger, applyChange(ledger, change));
            return change;
          }),
        subscribe: (listener) => {
          this.#listeners.add(listener);
          return () => this.#listeners.delete(listener);
        },
      },
      deletions: {
        read: async () => this.#deletedIds,
        add: async (ids) => void this.#deletedIds.push(...ids),
      },
      exclusively: (pass) => {
        this.#passes++;
        return pass().finally(() => this.#passes--);
      },
      schedule: this.timers.schedule,
      random: () => 1,
      onNotice: (notice) => this.notices.push(notice),
      onEvent: () => {},
      onUnauthorized: () => (this.isRefused = true),
    });
    return this;
  }

  stop = () => this.#sync?.stop();

  /** As on foreground. */
  wake = () => this.#sync!.wake();

  loseSignal() {
    this.isOnline = false;
    this.#socket?.close();
  }

  /** Moves time on, and waits for whatever that starts. */
  async pass(ms = 0) {
    this.timers.advance(ms);
    do {
      await until(() => this.#passes === 0);
      await this.#lastTurn;
      await nextTurn();
    } while (this.#passes > 0);
  }

  async add(groupIds: string[] | undefined, fields: Partial<Session> = {}) {
    const id = randomUUID();
    const sharing = groupIds && shareTo(undefined, this.user.id, groupIds);

    await this.commit((ledger) =>
      saveSession(ledger, sampleSession({ id, sharing, ...fields }), this.now())
    );
    return id;
  }

  edit = (id: string, fields: Partial<Session>, groupIds?: string[]) =>
    this.commit((ledger) =>
      editSession(
        ledger,
        id,
        ({ sharing }) => ({
          sharing: groupIds ? shareTo(sharing, this.user.id, groupIds) : sharing,
          ...fields,
        }),
        this.now()
      )
    );

  remove = (id: string) => this.commit((ledger) => deleteSession(ledger, id));

  session = (id: string) => this.ledger.sessions.get(id);

  status = (id: string) => shareStatus(this.session(id)!);

  sends = () => this.calls.filter(({ method }) => method !== undefined);
}
