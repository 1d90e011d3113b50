import { eq, type SQL } from 'drizzle-orm';
import { HOUR_MS } from '../../infra/clock';
import type { Transaction } from '../../infra/database/database';
import type { UserContext } from '../../infra/http/route';
import type { Job } from '../../infra/jobs/job';
import { cancel, enqueue } from '../../infra/jobs/queue';
import type { Services } from '../../infra/services';
import { uploads } from '../schema';
import { discardParts } from './parts';
import { readUpload } from './read';

const KEPT_MS = 24 * HOUR_MS;

export const expireUploadJob: Job<string> = {
  name: 'expire-upload',
  run: (services, id) => services.db.transaction((tx) => deleteUploads(services, tx, eq(uploads.id, id))),
};

/** An upload goes a day after the last thing that was asked of it. */
export function keepForADay(services: Services, tx: Transaction, id: string): Promise<void> {
  return enqueue(services, tx, expireUploadJob, { key: id, input: id, delayMs: KEPT_MS });
}

/** Work that is under way finds the row gone at its next write, and stops. */
export async function deleteUploads(services: Services, tx: Transaction, which: SQL): Promise<void> {
  for (const { id, partKeys } of await tx.delete(uploads).where(which).returning()) {
    await discardParts(services, tx, partKeys);
    await cancel(tx, expireUploadJob, id);
  }
}

export function discardUpload(context: UserContext, id: string): Promise<void> {
  return context.db.transaction(async (tx) => {
    await readUpload(tx, context.user.id, id);
    await deleteUploads(context, tx, eq(uploads.id, id));
  });
}
