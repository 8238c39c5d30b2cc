import { PGlite } from '@electric-sql/pglite';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import pg from 'pg';

import type { Database } from '../../src/lib/database';
import { wrapPglite } from '../../src/lib/embedded-database';
import { openPostgresDatabase } from '../../src/lib/postgres-database';

const CACHE = new URL('../../../node_modules/.cache/', import.meta.url);

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;
/** The options of a test that needs real PostgreSQL. */
export const ON_POSTGRES = { skip: !TEST_DATABASE_URL && 'TEST_DATABASE_URL is not set' };

/** Loading an empty cluster takes a fifth of the time and half the memory of making one. */
const loadEmptyCluster = async () => {
  const manifest = await readFile(new URL('../../package.json', import.meta.url));
  const name = `pglite-${createHash('sha256').update(manifest).digest('hex').slice(0, 12)}.tar`;
  const snapshot = new URL(name, CACHE);
  if (existsSync(snapshot)) {
    return PGlite.create({ loadDataDir: new Blob([await readFile(snapshot)]) });
  }

  const pglite = await PGlite.create();
  const draft = new URL(randomUUID(), CACHE);
  await mkdir(CACHE, { recursive: true });
  await writeFile(draft, Buffer.from(await (await pglite.dumpDataDir('none')).arrayBuffer()));
  await rename(draft, snapshot);

  return pglite;
};

export const queryPostgres = async (url: string, text: string) => {
  const client = new pg.Client(url);
  await client.connect();

  return client.query(text).finally(() => client.end());
};

/** An empty database in the cluster at TEST_DATABASE_URL. */
export const createPostgresDatabase = async () => {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(TEST_DATABASE_URL!);
  url.pathname = name;
  await queryPostgres(TEST_DATABASE_URL!, `create database ${name}`);

  return {
    name,
    url: url.href,
    drop: () => queryPostgres(TEST_DATABASE_URL!, `drop database ${name} with (force)`),
  };
};

/** On PostgreSQL when TEST_DATABASE_URL is set, else on PGlite in memory. `dump` is loaded first. */
export const openTestDatabase = async (dump?: string): Promise<Database> => {
  if (!TEST_DATABASE_URL) {
    const pglite = await loadEmptyCluster();
    if (dump) await pglite.exec(dump);

    return wrapPglite(pglite);
  }

  const { url, drop } = await createPostgresDatabase();
  if (dump) await queryPostgres(url, dump);
  const database = await openPostgresDatabase(url, 10);

  return { ...database, close: () => database.close().finally(drop) };
};
