import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readConfig } from '../src/lib/config';

const PRODUCTION = { DATABASE_URL: 'postgres://db/ledger', APPLE_BUNDLE_ID: 'app.pachinkoledger' };

test('development mode needs no setting, and listens on loopback whatever HOST says', () => {
  const { host, port, trustProxy, apple } = readConfig('development', {
    HOST: '0.0.0.0',
    TRUST_PROXY: 'loopback',
    PORT: '',
  });

  assert.deepEqual([host, port, trustProxy, apple], ['127.0.0.1', 8080, undefined, undefined]);
  assert.equal(readConfig('production', { ...PRODUCTION, HOST: '0.0.0.0' }).host, '0.0.0.0');
});

test('a missing or bad setting is named, and its value is not shown', () => {
  for (const [change, named] of [
    [{ DATABASE_URL: '' }, 'DATABASE_URL'],
    [{ DATABASE_URL: 'mysql://user:hunter2@db' }, 'DATABASE_URL'],
    [{ APPLE_BUNDLE_ID: undefined }, 'APPLE_BUNDLE_ID'],
    [{ PORT: 'eighty' }, 'PORT'],
    [{ APPLE_TEAM_ID: 'TEAM123456' }, 'APPLE_KEY_ID'],
    [{ APPLE_PRIVATE_KEY: 'hunter2' }, 'APPLE_PRIVATE_KEY'],
    [{ APPLE_TOKEN_SECRET: 'hunter2' }, 'APPLE_TOKEN_SECRET'],
  ] as const) {
    assert.throws(
      () => readConfig('production', { ...PRODUCTION, ...change }),
      ({ message }: Error) => message.includes(named) && !message.includes('hunter2')
    );
  }
});
