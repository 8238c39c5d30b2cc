import { sampleSession } from '@pachinko-ledger/core/testing/samples';
import { type Play, playSchema } from '@pachinko-ledger/core/schemas/session';
import { randomUUID } from 'node:crypto';
import { after, before } from 'node:test';

import type { TestUser } from './api-client';
import {
  createClock,
  startTestServer,
  type TestServer,
  type TestServerOptions,
} from './test-server';

export const DAY = '2026-05-01';
export const MONTH = '2026-05';

/** One server for the file's tests. Its clock moves only when a test moves it. */
export const serveTests = (options: TestServerOptions = {}) => {
  const server = {} as TestServer;
  const clock = createClock(() => Date.UTC(2026, 4, 2));

  before(async () => void Object.assign(server, await startTestServer({ clock, ...options })));
  after(() => server.close());

  return server;
};

export const play = (fields: Partial<Play> = {}) =>
  playSchema.parse(sampleSession({ date: DAY, investYen: 10_000, outUnits: 600, ...fields }));

export const issueCode = async (issuer: TestUser, groupId: string): Promise<string> =>
  (await issuer.ok(`POST /groups/${groupId}/codes`)).code;

/** A standard group, which the members join in their order. */
export const createGroup = async (owner: TestUser, ...members: TestUser[]): Promise<string> => {
  const { id } = await owner.ok('POST /groups', { name: '朝一組', mode: 'standard' });
  const code = await issueCode(owner, id);
  for (const member of members) await member.ok('POST /groups/join', { code });

  return id;
};

/** A new owner and a new member in a new group. */
export const createPair = async (server: TestServer) => {
  const [owner, member] = [await server.signIn(), await server.signIn()];

  return { owner, member, groupId: await createGroup(owner, member) };
};

export const shareBody = (groupIds: string[], fields: object = {}) => ({
  groupIds,
  play: play(),
  createdAt: 1,
  updatedAt: 100,
  ...fields,
});

/** Shares a new session, and returns its id. */
export const share = async (author: TestUser, groupIds: string[], fields: object = {}) => {
  const id = randomUUID();
  await author.ok(`PUT /sessions/${id}/share`, shareBody(groupIds, fields));

  return id;
};

export const cellsOf = async (viewer: TestUser, groupId: string, month = MONTH) =>
  (await viewer.ok(`GET /groups/${groupId}/calendar?month=${month}`)).cells;

export const pullAll = async (user: TestUser, after = 0) => {
  const all = { sessions: [] as any[], stores: [] as any[], position: after };

  for (let hasMore = true; hasMore;) {
    const page = await user.ok(`GET /changes?after=${all.position}`);
    all.sessions.push(...page.sessions);
    all.stores.push(...page.stores);
    all.position = page.position;
    hasMore = page.hasMore;
  }
  return all;
};

export const storeBody = (fields: object = {}) => {
  const { gameType, lend, exchange } = play();

  return {
    name: '駅前ホール',
    prefecture: '東京都',
    city: '',
    corners: [{ gameType, lend, exchange }],
    updatedAt: 100,
    ...fields,
  };
};

export const memoBody = (fields: object = {}) => ({
  machineId: randomUUID(),
  states: ['通常', 'AT'],
  buttons: [{ name: 'R.B/2', stateIndexes: [0, 1] }],
  memoFields: [{ label: '$a', type: 'number' }],
  ...fields,
});

export const times = <T>(count: number, make: (n: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, n) => make(n)));

export const countOf = (outcomes: string[]) =>
  outcomes.reduce<Record<string, number>>(
    (counts, outcome) => ({ ...counts, [outcome]: (counts[outcome] ?? 0) + 1 }),
    {}
  );

/** Every row of every table, as text. */
export const dumpTables = async ({ storage }: TestServer) =>
  JSON.stringify(
    await storage.database.withConnection((db) =>
      db.execute("select schema_to_xml('public', true, false, '')::text")
    )
  );
