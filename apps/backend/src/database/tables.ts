import type { AiResult, ProductId, StoreId } from '@tableside/core/backendApi';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

export const NON_NEGATIVE_BALANCE_CONSTRAINT = 'token_balance_is_not_negative';

export const profileTable = pgTable(
  'profiles',
  {
    id: uuid().primaryKey().defaultRandom(),
    email: text().notNull().unique(),
    /** The sum of the profile's ledger entries. */
    tokenBalance: integer().notNull().default(0),
    unlocked: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [check(NON_NEGATIVE_BALANCE_CONSTRAINT, sql`${table.tokenBalance} >= 0`)],
);

/** Outlives the profile, so that deleting an account does not renew its starter tokens. */
export const starterGrantTable = pgTable('starter_grants', { emailHash: text().primaryKey() });

export const signInCodeTable = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const authSessionTable = pgTable(
  'auth_sessions',
  {
    tokenHash: text().primaryKey(),
    profileId: uuid()
      .notNull()
      .references(() => profileTable.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [index().on(table.profileId)],
);

export const rateLimitTable = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  requestCount: integer().notNull(),
  expiresAt: timestamp({ withTimezone: true }).notNull(),
});

export const ledgerEntryTable = pgTable(
  'ledger_entries',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    profileId: uuid()
      .notNull()
      .references(() => profileTable.id, { onDelete: 'cascade' }),
    amount: integer().notNull(),
    reason: text({
      enum: ['starter', 'aiCharge', 'aiRefund', 'purchase', 'purchaseRefund'],
    }).notNull(),
    /** The id of the charge or purchase. */
    referenceId: uuid(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [index().on(table.profileId)],
);

/** A debited AI request. It is running while `result` is null, and a refund deletes it. */
export const aiChargeTable = pgTable(
  'ai_charges',
  {
    id: uuid().primaryKey().defaultRandom(),
    profileId: uuid()
      .notNull()
      .references(() => profileTable.id, { onDelete: 'cascade' }),
    idempotencyKey: text().notNull(),
    cost: integer().notNull(),
    result: json().$type<AiResult>(),
    /** When a running charge is refunded, or a completed one is deleted. */
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  (table) => [
    unique('ai_charges_request_unique').on(table.profileId, table.idempotencyKey),
    index().on(table.expiresAt),
  ],
);

export const purchaseTable = pgTable(
  'purchases',
  {
    id: uuid().primaryKey().defaultRandom(),
    store: text().$type<StoreId>().notNull(),
    transactionKey: text().notNull(),
    /** Null until the purchase is granted. A refund can arrive before its purchase. */
    productId: text().$type<ProductId>(),
    tokenCount: integer().notNull().default(0),
    /** Null for an unlock that was bought without an account. */
    profileId: uuid().references(() => profileTable.id, { onDelete: 'set null' }),
    needsAcknowledgement: boolean().notNull().default(false),
    refundedFraction: doublePrecision().notNull().default(0),
    /** The store's time of the most recent refund event. */
    refundEventAt: timestamp({ withTimezone: true }),
    /** Set while the purchase is refunded in full. */
    revokedAt: timestamp({ withTimezone: true }),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  (table) => [
    unique('purchases_transaction_unique').on(table.store, table.transactionKey),
    index().on(table.profileId),
  ],
);
