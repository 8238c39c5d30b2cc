import { sql } from 'drizzle-orm';

import { type Db, prepared } from '../lib/database';

// The limit on members keeps a payload within PostgreSQL's 8,000 bytes.
const notifyQuery = prepared((db) =>
  db
    .select({
      sent: sql`pg_notify(${sql.placeholder('channel')}, json_build_object(
        'userIds', coalesce(
          "userIds",
          (select json_agg(user_id) from memberships where group_id = "groupId"),
          '[]'
        ),
        'event', event
      )::text)`,
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('notices')}::json)
        as notices("userIds" json, "groupId" uuid, event json)`
    )
);

/** Sent to every instance at the commit, or not at all. A `groupId` stands for its members. */
export const notify = async (tx: Db, channel: string, notices: object[]): Promise<void> => {
  await notifyQuery(tx).execute({ channel, notices: JSON.stringify(notices) });
};
