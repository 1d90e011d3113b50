import type { UploadStatus } from '@flipwright/core/imports';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../infra/database/database';
import { AppError, asAppError } from '../../infra/errors';
import type { Job } from '../../infra/jobs/job';
import type { Services } from '../../infra/services';
import { importFile } from '../import-file';
import { previewFile, type ImportRequest } from '../preview';
import { uploads } from '../schema';
import { discardParts, storedFile } from './parts';
import type { UploadRow } from './read';

const MAX_STARTS = 5;
const PROGRESS_EVERY_MS = 500;

/** One attempt at an upload's work. Its writes fail once the upload is deleted, changed or taken up again. */
class Attempt {
  private reportedAt = performance.now();

  constructor(
    readonly services: Services,
    readonly upload: UploadRow,
  ) {}

  get request(): ImportRequest {
    const { services, upload } = this;
    return {
      file: storedFile(services, upload.fileName, upload),
      ownerId: upload.isShared ? null : upload.userId,
      choices: upload.choices,
      onProgress: (progress) => this.report(progress),
    };
  }

  async change(tx: Transaction, changes: Partial<UploadRow>): Promise<boolean> {
    const isCurrent = and(eq(uploads.id, this.upload.id), eq(uploads.run, this.upload.run));
    return (await tx.update(uploads).set(changes).where(isCurrent).returning({ id: uploads.id })).length > 0;
  }

  async changeOrStop(tx: Transaction, changes: Partial<UploadRow>): Promise<void> {
    if (!(await this.change(tx, changes))) throw new AppError('conflict', 'The import was stopped.');
  }

  async save(changes: Partial<UploadRow>): Promise<void> {
    await this.services.db.transaction((tx) => this.change(tx, changes));
  }

  private async report(progress: number): Promise<void> {
    if (performance.now() - this.reportedAt < PROGRESS_EVERY_MS) return;
    this.reportedAt = performance.now();
    await this.services.db.transaction((tx) => this.changeOrStop(tx, { progress }));
  }
}

function uploadJob(name: string, status: UploadStatus, work: (attempt: Attempt) => Promise<void>): Job<string> {
  async function run(services: Services, id: string): Promise<void> {
    const [upload] = await services.db.transaction(async (tx) =>
      tx
        .update(uploads)
        .set({ run: sql`${uploads.run} + 1`, starts: sql`${uploads.starts} + 1`, progress: 0 })
        .where(and(eq(uploads.id, id), eq(uploads.status, status)))
        .returning(),
    );
    if (!upload) return;
    const attempt = new Attempt(services, upload);
    if (upload.starts > MAX_STARTS)
      return attempt.save({
        status: 'failed',
        error: 'The server could not get through this file. Try a smaller one.',
      });
    try {
      await work(attempt);
    } catch (err) {
      const { code, message } = asAppError(err);
      if (code === 'busy') throw err;
      if (code === 'internal') services.log.warn({ err, job: name }, 'an upload could not be read');
      await attempt.save({ status: 'failed', error: message });
    }
  }
  return { name, inWorker: true, run };
}

export const previewUploadJob = uploadJob('preview-upload', 'reading', async (attempt) => {
  const preview = await previewFile(attempt.services, attempt.request);
  await attempt.save({ status: 'previewed', progress: 1, preview });
});

export const importUploadJob = uploadJob('import-upload', 'importing', async (attempt) => {
  const { services, upload } = attempt;
  async function markImported(tx: Transaction, wasAlreadyImported = false): Promise<void> {
    await attempt.changeOrStop(tx, { status: 'imported', progress: 1, partKeys: [], wasAlreadyImported });
    await discardParts(services, tx, upload.partKeys);
  }
  const { preview, stored } = await importFile(services, attempt.request, {
    actorId: upload.userId,
    onReady: markImported,
  });
  if (!stored) await attempt.save({ status: 'previewed', preview });
  else if (stored.isUnchanged) await services.db.transaction((tx) => markImported(tx, true));
});
