import { eq } from 'drizzle-orm';
import { ExportedFile } from '../accounts/own-data/exported-file';
import type { Services } from '../infra/services';
import { readMessages } from './messages';
import { readApplication } from './read';
import { applicationDocuments as documents, applications, applicationSnapshots } from './schema';

/** All that the borrower can see in the app, which leaves out the staff's private notes. */
export async function exportApplications(services: Services, userId: string): Promise<Record<string, unknown>> {
  const db = services.db.read;
  const exported = [];
  for (const row of await db.select().from(applications).where(eq(applications.userId, userId))) {
    const [snapshot] = await db
      .select()
      .from(applicationSnapshots)
      .where(eq(applicationSnapshots.applicationId, row.id));
    const files = await db.select().from(documents).where(eq(documents.applicationId, row.id));
    exported.push({
      ...(await readApplication(services, db, row, 'borrower')),
      documents: files.map(({ kind, side, uploadedAt, fileKey, fileName }) => ({
        kind,
        side,
        uploadedAt,
        file: new ExportedFile(fileKey, fileName),
      })),
      messages: await readMessages(db, row),
      submittedDeal: snapshot?.worksheet ?? null,
      valuation: snapshot?.valuation ?? null,
    });
  }
  return { applications: exported };
}
