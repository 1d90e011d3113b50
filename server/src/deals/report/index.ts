import type { FileDownload } from '@flipwright/core/api/endpoint';
import { formatDate } from '@flipwright/core/calendar';
import { analyzeWorksheet, type Worksheet } from '@flipwright/core/deals';
import { MINUTE_MS } from '../../infra/clock';
import { AppError } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import { drawOffThread } from '../../infra/pdf/thread';
import { spend, type RateLimit } from '../../infra/throttle';
import { photosOf, smallPhoto } from '../photos';
import { readDeal } from '../read';
import { readRecord } from '../record';
import { verifiedWorksheet } from '../verify';
import { dealReport } from './paper';
import type { ReportedRecord } from './record';

const REPORTS: RateLimit = { name: 'deal-report', max: 30, windowMs: 10 * MINUTE_MS };

async function renderReport(
  context: UserContext,
  worksheet: Worksheet,
  loadRecord?: () => Promise<ReportedRecord>,
): Promise<FileDownload> {
  const { db, user, clock } = context;
  const { flip, result, arvComputed } = analyzeWorksheet(worksheet);
  if (!flip || !result) throw new AppError('invalid_input', 'A report needs a purchase price and an ARV.');
  await db.transaction((tx) => spend(context, tx, REPORTS, user.id));
  const byline = `prepared by ${user.name} on ${formatDate(clock.today())}`;
  return drawOffThread(dealReport, { worksheet, flip, result, arvComputed }, byline, await loadRecord?.());
}

export function reportWorksheet(context: UserContext, { worksheet }: { worksheet: Worksheet }): Promise<FileDownload> {
  return renderReport(context, verifiedWorksheet(worksheet));
}

export async function reportDealRecord(context: UserContext, { id }: { id: string }): Promise<FileDownload> {
  const { db, user } = context;
  const { worksheet } = await readDeal(db.read, user.id, id);
  return renderReport(context, worksheet, async () => {
    const photos: Buffer[] = [];
    for (const photo of await photosOf(db.read, id)) photos.push(await smallPhoto(context, photo));
    return { ...(await readRecord(db.read, user.id, id)), photos };
  });
}
