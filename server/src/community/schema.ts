import type { ReportReason, SharedDeal } from '@flipwright/core/community';
import { sql } from 'drizzle-orm';
import type { AnySQLiteColumn } from 'drizzle-orm/sqlite-core';
import { users } from '../accounts/schema';
import { boolean, check, index, integer, json, primaryKey, serialKey, table, text } from '../infra/database/columns';

const CASCADE = { onDelete: 'cascade' } as const;

/** A row is the record that the posting terms were accepted. */
export const communityMembers = table('community_members', {
  userId: text()
    .primaryKey()
    .references(() => users.id, CASCADE),
  displayName: text().notNull(),
  termsAcceptedAt: text().notNull(),
  isSuspended: boolean().notNull().default(false),
});

/** Posts and comments, which are marked, reported and removed in the same way. */
export const entries = table(
  'community_entries',
  {
    position: serialKey(),
    id: text().notNull().unique(),
    /** Null for a post. */
    postId: text().references((): AnySQLiteColumn => entries.id, CASCADE),
    authorId: text()
      .notNull()
      .references(() => communityMembers.userId, CASCADE),
    /** Both are empty for a comment. */
    state: text().notNull().default(''),
    title: text().notNull().default(''),
    body: text().notNull(),
    deal: json().$type<SharedDeal>(),
    /** Kept only to stop the author from typing it by mistake. Nobody else is sent it. */
    hiddenAddress: text(),
    arv: integer(),
    isSample: boolean().notNull().default(false),
    createdAt: text().notNull(),
    editedAt: text(),
  },
  (row) => [
    check('community_entries_kind', sql`(post_id is null) = (title <> '')`),
    index('community_entries_by_post').on(row.postId, row.position),
    index('community_entries_by_state').on(row.state, row.postId, row.position),
    index('community_entries_by_author').on(row.authorId, row.postId, row.position),
  ],
);
export type EntryRow = typeof entries.$inferSelect;

export const helpfulMarks = table(
  'community_helpful_marks',
  {
    entryId: text()
      .notNull()
      .references(() => entries.id, CASCADE),
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
  },
  (row) => [primaryKey({ columns: [row.entryId, row.userId] }), index('community_marks_by_user').on(row.userId)],
);

export const blocks = table(
  'community_blocks',
  {
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
    blockedId: text()
      .notNull()
      .references(() => communityMembers.userId, CASCADE),
  },
  (row) => [
    primaryKey({ columns: [row.userId, row.blockedId] }),
    index('community_blocks_by_blocked').on(row.blockedId),
  ],
);

export const reports = table(
  'community_reports',
  {
    entryId: text()
      .notNull()
      .references(() => entries.id, CASCADE),
    userId: text()
      .notNull()
      .references(() => users.id, CASCADE),
    reason: text().$type<ReportReason>().notNull(),
    note: text().notNull(),
    /** So that an edit cannot hide what was reported. */
    reportedText: text().notNull(),
    isOpen: boolean().notNull(),
    createdAt: text().notNull(),
  },
  (row) => [
    primaryKey({ columns: [row.entryId, row.userId] }),
    index('community_reports_by_user').on(row.userId),
    index('community_reports_open').on(row.isOpen, row.createdAt),
  ],
);
