import type { FileDownload } from '@flipwright/core/api/endpoint';
import { formatDate } from '@flipwright/core/calendar';
import { analyzeWorksheet, dealLabel, usesSampleData, type Worksheet } from '@flipwright/core/deals';
import { MINUTE_MS } from '../../infra/clock';
import { AppError } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import { renderPdf } from '../../infra/pdf';
import { spend, type RateLimit } from '../../infra/throttle';
import { photosOf, smallPhoto } from '../photos';
import { readDeal } from '../read';
import { readRecord } from '../record';
import { verifiedWorksheet } from '../verify';
import { writeComps } from './comps';
import { writeCash, writeRehab, writeSummary } from './money';
import { writeRecord, type ReportedRecord } from './record';
import { writeStressTest } from './stress';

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
  const record = await loadRecord?.();
  const deal = { worksheet, flip, result, arvComputed };
  const options = {
    title: `Deal report - ${dealLabel(worksheet)}`,
    footer: `An estimate, not an appraisal. Made with Flipwright for ${dealLabel(worksheet)}`,
    isSample: usesSampleData(worksheet),
  };
  return renderPdf(options, (pdf) => {
    pdf.note(`Deal report · prepared by ${user.name} on ${formatDate(clock.today())}`);
    for (const write of [writeSummary, writeCash, writeRehab, writeComps, writeStressTest]) write(pdf, deal);
    if (record) writeRecord(pdf, deal, record);
  });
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
