import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** One connection, lent to one piece of work at a time. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Listener {
  onMessage: (payload: string) => void;
  /** Listening was interrupted and works again: messages may have been missed. */
  onResume: () => void;
}

/** PostgreSQL, or its embedded build. */
export interface Database {
  /** The work must not ask for a second connection: the embedded database has only one. */
  withConnection: <T>(work: (db: Db) => Promise<T>) => Promise<T>;
  /** Resolves once listening, with the function that stops it. */
  listen: (channel: string, listener: Listener) => Promise<() => Promise<void>>;
  close: () => Promise<void>;
}

let preparedCount = 0;

/** A query on a busy path, built and planned once for each connection. */
export const prepared = <Query>(
  build: (db: Db) => { prepare: (name: string) => Query }
): ((db: Db) => Query) => {
  const name = `q${(preparedCount += 1)}`;
  const queries = new WeakMap<Db, Query>();

  return (db) => {
    const query = queries.get(db) ?? build(db).prepare(name);
    queries.set(db, query);

    return query;
  };
};

/** The SQLSTATE or system code of an error, or of the driver's error inside it. */
export const errorCodeOf = (error: unknown): string | undefined => {
  if (!(error instanceof Error)) return undefined;
  return 'code' in error ? String(error.code) : errorCodeOf(error.cause);
};

// A deadlock, or a row that another transaction added or deleted since it was looked for.
const RACE_CODES = ['40P01', '23505', '23503'];
const ATTEMPTS = 3;

/** The work may run again after a race, so it must have no effect outside the database. */
export const inTransaction = <T>(database: Database, work: (tx: Db) => Promise<T>): Promise<T> =>
  database.withConnection(async (tx) => {
    for (let attempt = 1; ; attempt += 1) {
      await tx.execute('begin');
      try {
        const result = await work(tx);
        await tx.execute('commit');

        return result;
      } catch (error) {
        await tx.execute('rollback');
        if (attempt === ATTEMPTS || !RACE_CODES.includes(errorCodeOf(error) ?? '')) throw error;
      }
    }
  });
