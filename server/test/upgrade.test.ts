// A database that the first release wrote must open, and answer alike, in every later one.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';

import { readConfig } from '../src/lib/config';
import { createApiClient } from './support/api-client';
import { startAppleStandIn } from './support/apple-stand-in';
import { cellsOf, DAY, pullAll, shareBody } from './support/scenes';
import { openTestDatabase } from './support/test-database';
import { createClock, startTestServer } from './support/test-server';

const idOf = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`;
const [GROUP, JOINT_PLAY, SHARED, DELETED] = [1, 2, 10, 12].map(idOf);
const SEALED_APPLE_TOKEN = '4b32b25c-8aff-43f7-b4b1-34970e09b1aa';

const clock = createClock(() => Date.UTC(2026, 4, 2));
const apple = await startAppleStandIn(clock.now);
const settings = { ...apple.settings, APPLE_TOKEN_SECRET: 'x'.repeat(32) };
const database = await openTestDatabase(
  await readFile(new URL('fixtures/database-v1.sql', import.meta.url), 'utf8')
);
const server = await startTestServer({
  clock,
  database,
  appleOrigin: apple.origin,
  config: { apple: readConfig('development', settings).apple },
});
after(() => server.close().finally(database.close).finally(apple.close));

const [aki, ben, dai] = ['aki', 'ben', 'dai'].map((token) => createApiClient(server.url, token));
const fieldOf = (field: string, rows: any[]) => rows.map((row) => row[field]);

test('accounts, plans, roles and invite codes carry over', async () => {
  const group = await aki.ok(`GET /groups/${GROUP}`);

  assert.deepEqual([group.name, group.mode, group.permissioned], ['朝一組', 'standard', true]);
  assert.deepEqual(fieldOf('displayName', group.members), ['あき', 'ben', 'cho']);
  assert.deepEqual(fieldOf('role', group.members), ['owner', 'member', 'admin']);
  assert.equal((await server.signIn('ben')).id, group.members[1].id);

  const invite = { code: 'ABCD2345' };
  assert.equal(await dai.outcome('POST /groups/join', invite), 'code_expired');
  assert.equal((await (await server.signIn()).ok('POST /groups/join', invite)).memberCount, 4);
});

test('records, the feed, joint plays, stores and memos carry over', async () => {
  const { sessions } = await aki.ok(`GET /groups/${GROUP}/sessions?date=${DAY}`);
  const { play, lastEditor } = sessions[1];

  assert.deepEqual(fieldOf('balanceYen', sessions), [2000, -501]);
  assert.deepEqual(fieldOf('balanceYen', await cellsOf(aki, GROUP)).sort(), [-501, 2000]);
  assert.deepEqual(
    [play.tally.buttons[0].name, play.tally.counts[0].value, play.memo[0].value, play.note],
    ['R.B/2', 3, '5', 'メモ']
  );
  assert.equal(lastEditor.displayName, 'あき');

  const [entry] = (await ben.ok('GET /feed')).entries;
  assert.deepEqual(
    [entry.sessionId, entry.before.investYen, entry.after.investYen],
    [SHARED, 10_000, 9001]
  );

  const { participants } = await ben.ok(`GET /joint-plays/${JOINT_PLAY}`);
  assert.deepEqual(fieldOf('splitYen', participants), [750, 749]);

  const pulled = await pullAll(ben);
  assert.deepEqual(fieldOf('state', pulled.sessions), ['shared', 'unshared', 'deleted']);
  assert.deepEqual(fieldOf('state', pulled.stores), ['kept', 'deleted']);

  const [memo] = (await ben.ok('GET /templates?machine=m-1')).templates;
  assert.deepEqual([memo.buttons[0].name, memo.downloads, memo.isReported], ['R.B/2', 1, true]);
});

test('a phone’s cursor and deletions still hold, and writes go on', async () => {
  const body = shareBody([GROUP], { updatedAt: 300 });
  assert.equal(await ben.outcome(`PUT /sessions/${DELETED}/share`, body), 'stale_write');

  await ben.ok(`PUT /sessions/${SHARED}/share`, body);
  assert.deepEqual(fieldOf('id', (await pullAll(ben, 8)).sessions), [SHARED]);
});

test('the stored Apple token can still be revoked', async () => {
  apple.state.liveRefreshTokens.add(SEALED_APPLE_TOKEN);

  assert.equal((await aki.ok('DELETE /me')).appleRevocation, 'done');
  assert.equal(apple.state.liveRefreshTokens.size, 0);
});
