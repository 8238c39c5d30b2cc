import type { Db } from '../lib/database';

export const ping = async (db: Db): Promise<void> => {
  await db.execute('select 1');
};
