import type { AppleClient } from '../clients/apple-client';
import type { Mode } from '../lib/config';
import { type Database, type Db, inTransaction } from '../lib/database';
import { type Notice, NOTICE_CHANNEL } from '../realtime/notices';
import { notify } from '../repositories/notice-repository';

/** What storing and announcing need, which is all that an operator command has. */
export interface Storage {
  database: Database;
  now: () => Date;
}

export interface Deps extends Storage {
  mode: Mode;
  apple?: AppleClient;
  warn: (error: unknown, message: string) => void;
}

/** One connection and one moment. */
export interface Reading {
  db: Db;
  now: Date;
}

/** A transaction. What it announces is sent when it commits. */
export interface Writing extends Reading {
  announce: (...notices: Notice[]) => void;
}

export const read = <T>(storage: Storage, work: (reading: Reading) => Promise<T>): Promise<T> =>
  storage.database.withConnection((db) => work({ db, now: storage.now() }));

export const write = <T>(storage: Storage, work: (writing: Writing) => Promise<T>): Promise<T> =>
  inTransaction(storage.database, async (db) => {
    const notices: Notice[] = [];
    const result = await work({
      db,
      now: storage.now(),
      announce: (...more) => notices.push(...more),
    });
    if (notices.length > 0) await notify(db, NOTICE_CHANNEL, notices);

    return result;
  });
