import { SOCKET_CLOSE } from '@pachinko-ledger/core/rules/socket';
import assert from 'node:assert/strict';
import { test, type TestContext } from 'node:test';

import { openPostgresDatabase } from '../src/lib/postgres-database';
import { createGroup, share, times } from './support/scenes';
import {
  createPostgresDatabase,
  ON_POSTGRES,
  queryPostgres,
  TEST_DATABASE_URL,
} from './support/test-database';
import { startTestServer, type TestServer } from './support/test-server';
import { openSignedInSocket } from './support/test-socket';

/** Two instances that start together on one empty database, with a member's socket on each. */
const startTwo = async (t: TestContext) => {
  const { name, url, drop } = await createPostgresDatabase();
  const [east, west] = (await times(2, async () =>
    startTestServer({
      database: await openPostgresDatabase(url, 4),
      config: { logLevel: 'silent' },
    })
  )) as [TestServer, TestServer];
  t.after(async () => {
    for (const server of [east, west]) await server.close().then(server.storage.database.close);
    await drop();
  });

  const [eastern, western] = [await east.signIn(), await west.signIn()];
  const groupId = await createGroup(eastern, western);
  const eastSocket = await openSignedInSocket(east.url, eastern.token);
  const westSocket = await openSignedInSocket(west.url, western.token);

  const assertDelivery = async () => {
    const fromEast = await share(eastern, [groupId]);
    const fromWest = await share(western, [groupId]);
    while ((await westSocket.next('session.changed')).sessionId !== fromEast);
    while ((await eastSocket.next('session.changed')).sessionId !== fromWest);
  };
  const administer = (text: string) => queryPostgres(TEST_DATABASE_URL!, text);
  const cut = (condition: string) =>
    administer(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}' and ${condition}`
    );
  const allowConnections = (isAllowed: boolean) =>
    administer(`alter database ${name} allow_connections ${isAllowed}`);

  return { west, western, eastSocket, westSocket, assertDelivery, cut, allowConnections };
};

test('two instances deliver each other’s events', ON_POSTGRES, async (t) => {
  await (await startTwo(t)).assertDelivery();
});

test(
  'after a dropped LISTEN connection, sockets are told to catch up and missed sign-outs take effect',
  ON_POSTGRES,
  async (t) => {
    const { west, eastSocket, westSocket, assertDelivery, cut, allowConnections } =
      await startTwo(t);
    const leaver = await west.signIn();
    const leaversSocket = await openSignedInSocket(west.url, leaver.token);

    await allowConnections(false);
    assert.equal((await cut("application_name = 'pachinko-ledger-listener'")).rowCount, 2);
    await leaver.ok('POST /auth/sign-out');
    await allowConnections(true);

    await eastSocket.next('ready');
    await westSocket.next('ready');
    assert.equal(await leaversSocket.closed, SOCKET_CLOSE.unauthorized);
    await assertDelivery();
  }
);

test(
  'while the database is away nobody is signed out, and service returns with it',
  ON_POSTGRES,
  async (t) => {
    const { west, western, eastSocket, westSocket, assertDelivery, cut, allowConnections } =
      await startTwo(t);

    await allowConnections(false);
    await cut('true');
    assert.equal(await west.signedOut.outcome('GET /health'), 'internal_error');
    assert.equal(await western.outcome('GET /me'), 'internal_error');
    await allowConnections(true);

    await eastSocket.next('ready');
    await westSocket.next('ready');
    await assertDelivery();
  }
);
