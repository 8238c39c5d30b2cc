import { type Column, type SQL, sql } from 'drizzle-orm';

/** In a prepared query: the column is one of the uuids in the named parameter. */
export const isAmong = (column: Column, parameter: string): SQL =>
  sql`${column} = any(${sql.placeholder(parameter)}::uuid[])`;

export const isInMonth = (column: Column, month: string): SQL =>
  sql`${column} >= ${`${month}-01`}::date and ${column} < (${`${month}-01`}::date + interval '1 month')::date`;
