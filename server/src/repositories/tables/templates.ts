import type { TemplateContent } from '@pachinko-ledger/core/schemas/api/templates';
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { moment, references } from './columns';

export const templates = pgTable(
  'templates',
  {
    id: uuid('id').primaryKey().defaultRandom(),
    publisherId: references('publisher_id', () => users.id),
    machineId: text('machine_id').notNull(),
    /** Null while unpublished. The row stays, so that its reports do. */
    content: jsonb('content').$type<TemplateContent>(),
    downloads: integer('downloads').notNull().default(0),
    isHidden: boolean('is_hidden').notNull().default(false),
    publishedAt: moment('published_at'),
  },
  (table) => [
    unique().on(table.publisherId, table.machineId),
    index('templates_machine_idx').on(table.machineId),
  ]
);

/** What an account has done with a memo, which counts once. */
export const templateMarks = pgTable(
  'template_marks',
  {
    templateId: references('template_id', () => templates.id),
    kind: text('kind').$type<'download' | 'report'>().notNull(),
    userId: references('user_id', () => users.id),
  },
  (table) => [
    primaryKey({ columns: [table.templateId, table.kind, table.userId] }),
    index('template_marks_user_idx').on(table.userId),
  ]
);
