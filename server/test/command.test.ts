import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test, type TestContext } from 'node:test';

import { createApiClient, signInByName } from './support/api-client';
import { cellsOf, createGroup, pullAll, share, times } from './support/scenes';
import { spawnCommand } from './support/server-process';
import { createPostgresDatabase, ON_POSTGRES, TEST_DATABASE_URL } from './support/test-database';

const folder = mkdtempSync(join(tmpdir(), 'pachinko-ledger-data-'));
const postgres = TEST_DATABASE_URL ? await createPostgresDatabase() : undefined;
const settings = { DATA_DIR: join(folder, 'not', 'made'), DATABASE_URL: postgres?.url ?? '' };
after(async () => {
  rmSync(folder, { recursive: true });
  await postgres?.drop();
});

const run = (line: string, more = {}) =>
  spawnCommand(line.split(' '), { ...settings, ...more }).ended;
const serve = async (t: TestContext, words: string[] = [], more = {}) => {
  const server = spawnCommand(words, { ...settings, ...more });
  t.after(() => server.stop('SIGKILL'));

  return { ...server, url: await server.readUrl() };
};

test('a command that cannot run says why and fails', async () => {
  for (const [line, reason] of [
    ['frobnicate', /^Usage: [^]*plans grant/],
    ['serve', /^DATABASE_URL is required in production/],
    ['plans list', /^No database in /],
  ] as const) {
    const { code, output } = await run(line, { DATABASE_URL: '' });
    assert.equal(code, 1);
    assert.match(output, reason);
  }
});

test('kill -9 during writes loses nothing that was acknowledged, and tears nothing', async (t) => {
  const first = await serve(t);
  const writer = await signInByName(first.url, 'writer');
  const groupId = await createGroup(writer);
  const acknowledged: string[] = [];

  await times(6, async () => {
    for (;;) {
      const id = await share(writer, [groupId]).catch(() => undefined);
      if (!id) return;
      if (acknowledged.push(id) === 60) void first.stop('SIGKILL');
    }
  });
  assert.ok(acknowledged.length >= 60);
  await first.ended;

  const second = await serve(t);
  const reader = { ...writer, ...createApiClient(second.url, writer.token) };
  const { sessions, position } = await pullAll(reader);
  assert.deepEqual(
    acknowledged.filter((id) => !sessions.some((copy) => copy.id === id)),
    []
  );
  assert.deepEqual(
    [position, (await cellsOf(reader, groupId))[0].sessionCount],
    [sessions.length, sessions.length]
  );
  assert.equal((await second.stop()).code, 0);
});

test(
  'the embedded database admits one process at a time',
  { skip: postgres && 'on PostgreSQL' },
  async (t) => {
    const server = await serve(t);
    const { id } = await signInByName(server.url, 'たろう');

    for (const { code, output } of await Promise.all([
      run(`plans grant ${id} all`),
      spawnCommand([], settings).ended,
    ])) {
      assert.equal(code, 1);
      assert.match(output, /Stop the server first/);
    }
    assert.equal((await server.stop('SIGINT')).code, 0);
    assert.deepEqual(await run(`plans grant ${id} all 7`), {
      code: 0,
      output: 'all is active for 7 days.\n',
    });
  }
);

test(
  '`serve` is production whatever the environment says, and operators work beside it',
  ON_POSTGRES,
  async (t) => {
    const server = await serve(t, ['serve'], {
      APPLE_BUNDLE_ID: 'app.pachinkoledger',
      NODE_ENV: 'development',
    });

    assert.equal(
      await createApiClient(server.url).outcome('POST /auth/dev', { displayName: 'a' }),
      'not_found'
    );
    assert.deepEqual(await run('plans list'), { code: 0, output: '' });
    assert.equal((await server.stop()).code, 0);
  }
);
