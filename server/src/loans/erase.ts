import { inArray } from 'drizzle-orm';
import type { Transaction } from '../infra/database/database';
import { discardFile } from '../infra/files/stored-files';
import type { Services } from '../infra/services';
import { applicationDocuments, applications } from './schema';

/** The rows beneath an application go by cascade; its files have to be sent after them. */
export async function eraseApplications(services: Services, tx: Transaction, ids: string[]): Promise<void> {
  const documents = await tx
    .select({ fileKey: applicationDocuments.fileKey })
    .from(applicationDocuments)
    .where(inArray(applicationDocuments.applicationId, ids));
  for (const { fileKey } of documents) await discardFile(services, tx, fileKey);
  await tx.delete(applications).where(inArray(applications.id, ids));
}
