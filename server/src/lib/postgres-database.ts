import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';

import type { Database, Db } from './database';
import { MIGRATIONS_DIR } from './paths';
import { listenToPostgres } from './postgres-listener';
import { UsageError } from './usage-error';

// A lost connection also fails the query that uses it, and the pool then replaces it.
const ignore = (): void => undefined;

/** The lock lets instances start together, and ends with the connection. */
const migrateUnderLock = async (settings: pg.ClientConfig): Promise<void> => {
  const client = new pg.Client(settings).on('error', ignore);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new UsageError(`Cannot reach DATABASE_URL: ${error.message || error.code}`);
  });

  try {
    await client.query("select pg_advisory_lock(hashtext('pachinko-ledger migrations'))");
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIR });
  } finally {
    await client.end();
  }
};

export const openPostgresDatabase = async (url: string, poolSize: number): Promise<Database> => {
  const settings = { connectionString: url, connectionTimeoutMillis: 10_000, keepAlive: true };
  await migrateUnderLock(settings);

  const pool = new pg.Pool({ ...settings, max: poolSize, idleTimeoutMillis: 300_000 });
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const connections = new WeakMap<pg.PoolClient, Db>();

  return {
    withConnection: async (work) => {
      const client = await pool.connect();
      const db = connections.get(client) ?? drizzle(client);
      connections.set(client, db);

      return work(db).finally(() => client.release());
    },
    listen: (channel, listener) => listenToPostgres(settings, channel, listener),
    close: () => pool.end(),
  };
};
