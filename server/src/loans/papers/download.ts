import type { FileDownload } from '@flipwright/core/api/endpoint';
import type { Application } from '@flipwright/core/loans';
import { eq } from 'drizzle-orm';
import { MINUTE_MS } from '../../infra/clock';
import type { UserContext } from '../../infra/http/route';
import { drawOffThread } from '../../infra/pdf/thread';
import { spend, type RateLimit } from '../../infra/throttle';
import { asParticipant } from '../access';
import { readLender } from '../lender';
import { readApplication } from '../read';
import { applicationSnapshots as snapshots } from '../schema';
import { LOAN_PAPERS } from '.';

const PAPER_LIMIT: RateLimit = { name: 'loan-paper', max: 30, windowMs: MINUTE_MS };

async function applicationToPrint(context: UserContext, id: string): Promise<Application> {
  const { db, user } = context;
  const { row, side } = await asParticipant(db.read, user, id);
  await db.transaction((tx) => spend(context, tx, PAPER_LIMIT, user.id));
  return readApplication(context, db.read, row, side);
}

export async function getLetter(context: UserContext, { id }: { id: string }): Promise<FileDownload> {
  return drawOffThread(LOAN_PAPERS.letter, await applicationToPrint(context, id), await readLender(context.db.read));
}

export async function getDeclineNotice(context: UserContext, { id }: { id: string }): Promise<FileDownload> {
  return drawOffThread(LOAN_PAPERS.declineNotice, await applicationToPrint(context, id));
}

export async function getValuationCopy(context: UserContext, { id }: { id: string }): Promise<FileDownload> {
  const application = await applicationToPrint(context, id);
  const [snapshot] = await context.db.read.select().from(snapshots).where(eq(snapshots.applicationId, id));
  return drawOffThread(LOAN_PAPERS.valuationCopy, application, await readLender(context.db.read), snapshot);
}
