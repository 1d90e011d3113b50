import type { NotificationTopic, Role } from '@flipwright/core/accounts';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, json, primaryKey, table, text } from '../infra/database/columns';

export const users = table(
  'users',
  {
    id: text().primaryKey(),
    email: text().notNull().unique(),
    emailConfirmed: boolean().notNull().default(false),
    passwordHash: text().notNull(),
    name: text().notNull(),
    phone: text(),
    role: text().$type<Role>().notNull().default('member'),
    /** False for staff whom an admin has deactivated. */
    isActive: boolean().notNull().default(true),
    state: text().notNull(),
    flipsCompleted: integer().notNull(),
    mutedTopics: json().$type<NotificationTopic[]>().notNull(),
    createdAt: text().notNull(),
  },
  (row) => [check('users_role', sql`role in ('member', 'expert', 'admin')`), index('users_by_role').on(row.role)],
);

export const sessions = table(
  'sessions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    deviceName: text().notNull(),
    passedSecondFactor: boolean().notNull(),
    createdAt: text().notNull(),
    lastSeenAt: text().notNull(),
  },
  (row) => [index('sessions_by_user').on(row.userId)],
);

/** Devices and networks from which the user has signed in, as hashes. */
export const familiarClients = table(
  'familiar_clients',
  {
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    hash: text().notNull(),
    expiresAt: text().notNull(),
  },
  (row) => [primaryKey({ columns: [row.userId, row.hash] })],
);

export const accountCodes = table(
  'account_codes',
  {
    hash: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: text().$type<'confirmation' | 'reset'>().notNull(),
    /** Null for a code from the command line, which proves nothing about an inbox. */
    sentTo: text(),
    expiresAt: text().notNull(),
  },
  (row) => [index('account_codes_by_user').on(row.userId)],
);

export const secondFactors = table('second_factors', {
  userId: text()
    .primaryKey()
    .references(() => users.id, { onDelete: 'cascade' }),
  key: text().notNull(),
  /** False until the authenticator app has given one right code. */
  isOn: boolean().notNull(),
  /** The session that gave the password for this key, and so may turn it on. */
  begunInSession: text().notNull(),
  /** The 30-second step of the last code accepted, so that no code works twice. */
  lastStep: integer().notNull(),
  recoveryHashes: json().$type<string[]>().notNull(),
});

/** A policy is in force while its row exists. */
export const accountPolicies = table('account_policies', { name: text().$type<'staff-second-factor'>().primaryKey() });
