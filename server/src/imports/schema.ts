import {
  UPLOAD_STATUSES,
  type ColumnMapping,
  type ImportChoices,
  type Preview,
  type UploadStatus,
} from '@flipwright/core/imports';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { boolean, check, index, integer, json, real, table, text } from '../infra/database/columns';

export const uploads = table(
  'uploads',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    isShared: boolean().notNull(),
    fileName: text().notNull(),
    size: integer().notNull(),
    /** The file's parts in the file store, in order. Empty once it is imported. */
    partKeys: json().$type<string[]>().notNull(),
    choices: json().$type<ImportChoices>().notNull(),
    status: text().$type<UploadStatus>().notNull(),
    /** Rises with each request for work and each start of it, so that a superseded run can write nothing. */
    run: integer().notNull().default(0),
    /** Starts of the current work. A file that keeps killing the server is given up. */
    starts: integer().notNull().default(0),
    progress: real().notNull().default(0),
    preview: json().$type<Preview>(),
    error: text(),
    wasAlreadyImported: boolean().notNull().default(false),
    createdAt: text().notNull(),
  },
  (row) => [
    index('uploads_by_user').on(row.userId),
    check('uploads_status', sql`${row.status} in ${sql.raw(`('${UPLOAD_STATUSES.join("', '")}')`)}`),
  ],
);

export const rememberedMappings = table(
  'remembered_mappings',
  {
    /** A hash of the owner and the file's column names. */
    key: text().primaryKey(),
    /** Null for a mapping made by an admin or on the command line. */
    ownerId: text().references(() => users.id, { onDelete: 'cascade' }),
    mapping: json().$type<ColumnMapping>().notNull(),
  },
  (row) => [index('remembered_mappings_by_owner').on(row.ownerId)],
);
