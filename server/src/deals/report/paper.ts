import { dealLabel, usesSampleData } from '@flipwright/core/deals';
import { renderPdf } from '../../infra/pdf';
import type { Paper } from '../../infra/pdf/thread';
import { writeComps } from './comps';
import { writeCash, writeRehab, writeSummary } from './money';
import { writeRecord, type ReportedRecord } from './record';
import type { ReportedDeal } from './reported-deal';
import { writeStressTest } from './stress';

export const dealReport: Paper<[deal: ReportedDeal, byline: string, record: ReportedRecord | undefined]> = {
  name: 'deal-report',
  render(deal, byline, record) {
    const label = dealLabel(deal.worksheet);
    const options = {
      title: `Deal report - ${label}`,
      footer: `An estimate, not an appraisal. Made with Flipwright for ${label}`,
      isSample: usesSampleData(deal.worksheet),
    };
    return renderPdf(options, (pdf) => {
      pdf.note(`Deal report · ${byline}`);
      for (const write of [writeSummary, writeCash, writeRehab, writeComps, writeStressTest]) write(pdf, deal);
      if (record) writeRecord(pdf, deal, record);
    });
  },
};
