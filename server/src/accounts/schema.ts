import type { NotificationTopic, Role } from '@flipwright/core/accounts';
import { sql } from 'drizzle-orm';
import { boolean, check, index, integer, json, table, text } from '../infra/database/columns';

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
    createdAt: text().notNull(),
    expiresAt: text().notNull(),
  },
  (row) => [index('sessions_by_user').on(row.userId)],
);
