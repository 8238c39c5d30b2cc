/* eslint-disable @typescript-eslint/explicit-function-return-type -- rows are typed from these */
import { type AnyPgColumn, bigint, timestamp, uuid } from 'drizzle-orm/pg-core';

export const moment = (name: string) => timestamp(name, { withTimezone: true }).notNull();

export const wholeNumber = (name: string) => bigint(name, { mode: 'number' });

/** The row is deleted with its target. */
export const references = (name: string, target: () => AnyPgColumn) =>
  uuid(name).notNull().references(target, { onDelete: 'cascade' });

/** The row outlives its target. */
export const mentions = (name: string, target: () => AnyPgColumn) =>
  uuid(name).references(target, { onDelete: 'set null' });
