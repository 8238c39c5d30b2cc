import { and, eq, getTableColumns, gt, lte, or, sql } from 'drizzle-orm';

import { type Db, prepared } from '../lib/database';
import { users } from './tables/accounts';
import { sessions } from './tables/records';

export type SessionRow = typeof sessions.$inferSelect;

export interface StoredSession extends SessionRow {
  /** Sorted. */
  groupIds: string[];
  lastEditorName: string | null;
}

const COLUMNS = getTableColumns(sessions);

const STORED_FIELDS = {
  ...COLUMNS,
  groupIds: sql<
    string[]
  >`array(select group_id::text from shares where session_id = ${sessions.id} order by group_id)`,
  lastEditorName: users.displayName,
};

const findQuery = prepared((db) =>
  db
    .select(STORED_FIELDS)
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.lastEditorId))
    .where(eq(sessions.id, sql.placeholder('id')))
);

export const findSession = async (db: Db, id: string): Promise<StoredSession | undefined> =>
  (await findQuery(db).execute({ id }))[0];

const namesakesQuery = prepared((db) =>
  db
    .select(STORED_FIELDS)
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.lastEditorId))
    .where(
      or(
        eq(sessions.id, sql.placeholder('ownId')),
        and(
          eq(sessions.authorId, sql.placeholder('authorId')),
          eq(sessions.ownId, sql.placeholder('ownId'))
        )
      )
    )
);

/** The author's session, and whether groups already know any session by that id. */
export const findOwnSession = async (
  db: Db,
  authorId: string,
  ownId: string
): Promise<{ stored: StoredSession | undefined; isIdTaken: boolean }> => {
  const rows = await namesakesQuery(db).execute({ authorId, ownId });

  return {
    stored: rows.find((row) => row.authorId === authorId && row.ownId === ownId),
    isIdTaken: rows.some((row) => row.id === ownId),
  };
};

export interface PositionRange {
  after: number;
  upTo: number;
  limit: number;
}

export const findChangedSessions = (
  db: Db,
  authorId: string,
  { after, upTo, limit }: PositionRange
): Promise<StoredSession[]> =>
  db
    .select(STORED_FIELDS)
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.lastEditorId))
    .where(
      and(
        eq(sessions.authorId, authorId),
        gt(sessions.position, after),
        lte(sessions.position, upTo)
      )
    )
    .orderBy(sessions.position)
    .limit(limit);

const PARAMETERS = Object.fromEntries(
  Object.keys(COLUMNS).map((field) => [field, sql`${sql.placeholder(field)}`])
) as Record<keyof SessionRow, ReturnType<typeof sql>>;

const insertQuery = prepared((db) => db.insert(sessions).values(PARAMETERS));
const updateQuery = prepared((db) =>
  db
    .update(sessions)
    .set(PARAMETERS)
    .where(eq(sessions.id, sql.placeholder('id')))
);

const toParameters = (row: SessionRow): Record<string, unknown> => ({
  ...row,
  play: row.play && JSON.stringify(row.play),
  cappedStamps: JSON.stringify(row.cappedStamps),
});

export const insertSession = async (tx: Db, row: SessionRow): Promise<void> => {
  await insertQuery(tx).execute(toParameters(row));
};

export const updateSession = async (tx: Db, row: SessionRow): Promise<void> => {
  await updateQuery(tx).execute(toParameters(row));
};
