import type { Upload } from '@flipwright/core/imports';
import { and, desc, eq, ne } from 'drizzle-orm';
import type { Reader } from '../../infra/database/database';
import { found } from '../../infra/errors';
import { uploads } from '../schema';

export type UploadRow = typeof uploads.$inferSelect;

export function describeUpload(row: UploadRow): Upload {
  const { id, fileName, isShared, status, progress, choices, preview, error, wasAlreadyImported, createdAt } = row;
  return { id, fileName, isShared, status, progress, choices, preview, error, wasAlreadyImported, createdAt };
}

export async function readUpload(db: Reader, userId: string, id: string): Promise<UploadRow> {
  const [row] = await db
    .select()
    .from(uploads)
    .where(and(eq(uploads.id, id), eq(uploads.userId, userId)));
  return found(row, 'upload');
}

/** Newest first. */
export async function unfinishedUploads(db: Reader, userId: string): Promise<UploadRow[]> {
  return db
    .select()
    .from(uploads)
    .where(and(eq(uploads.userId, userId), ne(uploads.status, 'imported')))
    .orderBy(desc(uploads.createdAt));
}
