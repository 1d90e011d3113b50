import { randomUUID } from 'node:crypto';
import { IMPORT_LIMITS, type ImportChoices, type Upload } from '@flipwright/core/imports';
import { eq } from 'drizzle-orm';
import { HOUR_MS } from '../../infra/clock';
import type { Transaction } from '../../infra/database/database';
import { AppError, found } from '../../infra/errors';
import type { SignedInContext, UserContext } from '../../infra/http/route';
import { enqueue } from '../../infra/jobs/queue';
import type { Services } from '../../infra/services';
import { spend, type RateLimit } from '../../infra/throttle';
import { listDatasets } from '../../properties/datasets';
import { uploads } from '../schema';
import { deleteUploads, keepForADay } from './discard';
import { storeParts } from './parts';
import { describeUpload, readUpload, unfinishedUploads, type UploadRow } from './read';
import { importUploadJob, previewUploadJob } from './work';

const UPLOADS: RateLimit = { name: 'upload', max: IMPORT_LIMITS.uploadsPerHour, windowMs: HOUR_MS };
const PREVIEWS: RateLimit = { name: 'upload-preview', max: 5 * IMPORT_LIMITS.uploadsPerHour, windowMs: HOUR_MS };

async function askForWork(
  services: Services,
  tx: Transaction,
  { id, run }: Pick<UploadRow, 'id' | 'run'>,
  changes: { status: 'reading' | 'importing'; choices?: ImportChoices },
): Promise<Upload> {
  const [row] = await tx
    .update(uploads)
    .set({ ...changes, run: run + 1, starts: 0, progress: 0, error: null })
    .where(eq(uploads.id, id))
    .returning();
  await enqueue(services, tx, changes.status === 'reading' ? previewUploadJob : importUploadJob, {
    key: id,
    input: id,
  });
  await keepForADay(services, tx, id);
  return describeUpload(found(row, 'upload'));
}

/** The oldest upload that nobody confirmed gives way to a new one. */
async function makeRoom(services: Services, tx: Transaction, userId: string): Promise<void> {
  const unfinished = await unfinishedUploads(tx, userId);
  if (unfinished.length < IMPORT_LIMITS.unfinishedUploads) return;
  const oldest = unfinished.filter(({ status }) => status !== 'importing').at(-1);
  if (!oldest)
    throw new AppError('conflict', `${unfinished.length} of your files are being imported. Wait for one to finish.`);
  await deleteUploads(services, tx, eq(uploads.id, oldest.id));
}

export async function receiveUpload(context: SignedInContext, fileName: string): Promise<Upload> {
  const { db, clock, user } = context;
  const id = randomUUID();
  await db.transaction((tx) => spend(context, tx, UPLOADS, user.id));
  return storeParts(context, context.body(), async (tx, parts) => {
    await makeRoom(context, tx, user.id);
    const owner = { userId: user.id, isShared: user.role === 'admin' };
    await tx
      .insert(uploads)
      .values({ id, ...owner, fileName, ...parts, choices: {}, status: 'reading', createdAt: clock.now() });
    return askForWork(context, tx, { id, run: 0 }, { status: 'reading' });
  });
}

const isConfirmed = ({ status }: UploadRow): boolean => status === 'importing' || status === 'imported';

export function chooseForUpload(context: UserContext, id: string, choices: ImportChoices): Promise<Upload> {
  return context.db.transaction(async (tx) => {
    const upload = await readUpload(tx, context.user.id, id);
    if (isConfirmed(upload))
      throw new AppError('conflict', 'This import has been confirmed, and can no longer be changed.');
    await spend(context, tx, PREVIEWS, context.user.id);
    return askForWork(context, tx, upload, { status: 'reading', choices });
  });
}

export async function confirmUpload(context: UserContext, id: string): Promise<Upload> {
  const { db, user } = context;
  const ownCount = (await listDatasets(context, user.id)).filter(({ isPrivate }) => isPrivate).length;
  return db.transaction(async (tx) => {
    const upload = await readUpload(tx, user.id, id);
    if (isConfirmed(upload)) return describeUpload(upload);
    if (upload.status !== 'previewed') throw new AppError('conflict', upload.error ?? 'This file is still being read.');
    if (upload.preview?.obstacle) throw new AppError('conflict', upload.preview.obstacle.message);
    if (upload.isShared && user.role !== 'admin')
      throw new AppError('forbidden', 'Only an admin can import for everyone.');
    if (!upload.isShared && ownCount >= IMPORT_LIMITS.datasets)
      throw new AppError('conflict', `You have ${ownCount} datasets, which is the limit. Remove one first.`);
    return askForWork(context, tx, upload, { status: 'importing' });
  });
}
