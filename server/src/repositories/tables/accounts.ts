import type { Entitlement, Product } from '@pachinko-ledger/core/schemas/api/plans';
import { index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';

import { moment, references, wholeNumber } from './columns';

export const users = pgTable('users', {
  id: uuid('id').primaryKey().defaultRandom(),
  appleSub: text('apple_sub').unique(),
  /** The name that signs in to this account in development mode. */
  devName: text('dev_name').unique(),
  displayName: text('display_name').notNull(),
  sealedAppleToken: text('sealed_apple_token'),
  /** Raised, under this row's lock, by every change to the user's sessions and stores. */
  position: wholeNumber('position').notNull().default(0),
  recordCount: integer('record_count').notNull().default(0),
  createdAt: moment('created_at'),
});

export const tokens = pgTable(
  'tokens',
  {
    hash: text('hash').primaryKey(),
    userId: references('user_id', () => users.id),
    createdAt: moment('created_at'),
  },
  (table) => [index('tokens_user_idx').on(table.userId)]
);

export const nonces = pgTable(
  'nonces',
  { value: text('value').primaryKey(), expiresAt: moment('expires_at') },
  (table) => [index('nonces_expiry_idx').on(table.expiresAt)]
);

export const entitlements = pgTable(
  'entitlements',
  {
    userId: references('user_id', () => users.id),
    product: text('product').$type<Product>().notNull(),
    status: text('status').$type<Entitlement['status']>().notNull(),
    expiresAt: moment('expires_at'),
  },
  (table) => [primaryKey({ columns: [table.userId, table.product] })]
);
