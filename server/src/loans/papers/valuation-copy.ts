import type { FileDownload } from '@flipwright/core/api/endpoint';
import { calendarDateOf, formatDate } from '@flipwright/core/calendar';
import { rankComps, type RankedComp } from '@flipwright/core/comps';
import { allComps, type Worksheet } from '@flipwright/core/deals';
import {
  recordCautions,
  VALUATION_RIGHT,
  type Application,
  type Lender,
  type LoanValuation,
} from '@flipwright/core/loans';
import { formatCount, formatMoney, formatNumber } from '@flipwright/core/money';
import { HOME_TYPE_LABELS } from '@flipwright/core/properties';
import { compFigures } from '../../deals/report/comps';
import { AppError } from '../../infra/errors';
import { renderPdf, type PdfWriter } from '../../infra/pdf';
import { footerOf, writeLetterhead } from './letterhead';

/** Of each group. Drawing more would keep others' PDFs waiting; "Download my data" has them all. */
const MAX_PRINTED_COMPS = 150;

interface Snapshot {
  valuation: LoanValuation;
  worksheet: Worksheet;
}

const moneyOrNone = (dollars: number | null): string => (dollars === null ? 'None' : formatMoney(dollars));

function writeComps(pdf: PdfWriter, title: string, comps: RankedComp[]): void {
  if (comps.length === 0) return;
  pdf.heading(`${title} (${formatNumber(comps.length)})`);
  const figures = ['Miles', 'Bed/bath', 'Sqft', 'Price', 'Per sqft'].map((name) => ({
    title: name,
    weight: name === 'Price' ? 1.4 : 1,
    align: 'right' as const,
  }));
  pdf.table(
    [{ title: 'Address', weight: 3.6 }, { title: 'Sold', weight: 1.6 }, ...figures],
    comps.slice(0, MAX_PRINTED_COMPS).map((comp) => ({
      cells: [
        `${comp.address || 'No address on record'}${comp.isTyped ? ' (entered by the applicant)' : ''}`,
        ...compFigures(comp),
      ],
    })),
  );
  if (comps.length > MAX_PRINTED_COMPS)
    pdf.note(`These are the ${MAX_PRINTED_COMPS} closest matches. "Download my data" in the app has them all.`);
}

function writeEvidence(pdf: PdfWriter, statedArv: number | null, { valuation, worksheet }: Snapshot): void {
  const { subject, arvComputed, arvOnRecord, includedCount } = valuation;
  const estimate = valuation.opinion?.estimate;
  pdf.figures([
    { label: "The applicant's ARV", value: moneyOrNone(statedArv) },
    { label: 'ARV from the comps', value: moneyOrNone(arvComputed) },
    ...(estimate ? [{ label: 'Independent estimate, renovated', value: formatMoney(estimate.renovated.value) }] : []),
  ]);
  pdf.paragraph(
    `${HOME_TYPE_LABELS[subject.homeType]}, ${formatCount(subject.beds, 'bed')}, ${subject.baths} bath, ${formatNumber(subject.sqft)} sqft. ` +
      `The ARV (after-repair value) from the comps is the median price per square foot of ${formatCount(includedCount, 'sale')} ` +
      `times the home's size, as of ${formatDate(valuation.asOf)}.`,
  );
  if (arvOnRecord !== arvComputed)
    pdf.rows([{ label: 'ARV from the shared records, with the default filters', value: moneyOrNone(arvOnRecord) }]);
  for (const caution of recordCautions(valuation)) pdf.paragraph(caution, { color: 'caution' });
  if (estimate) {
    pdf.heading(`Independent estimate, as of ${formatDate(estimate.asOf)}`);
    const ranges = [['As is', estimate.asIs] as const, ['Renovated', estimate.renovated] as const];
    pdf.table(
      [{}, ...['Low', 'Estimate', 'High'].map((title) => ({ title, align: 'right' as const }))],
      ranges.map(([label, { low, value, high }]) => ({ cells: [label, ...[low, value, high].map(formatMoney)] })),
    );
  }
  const ranked = rankComps(allComps(worksheet), worksheet.excludedCompIds);
  writeComps(
    pdf,
    'Comps used',
    ranked.filter((comp) => comp.included),
  );
  writeComps(
    pdf,
    'Comps that the applicant excluded',
    ranked.filter((comp) => !comp.included),
  );
}

export function renderValuationCopy(
  application: Application,
  lender: Lender | null,
  snapshot: Snapshot | undefined,
): Promise<FileDownload> {
  const { submittedAt, answers, reference } = application;
  if (!submittedAt) throw new AppError('conflict', 'There is a valuation once the application has been submitted.');
  const title = 'Copy of valuation';
  const options = { title: `${title} ${reference}`, footer: footerOf(application, lender) };
  return renderPdf({ ...options, isSample: snapshot?.valuation.isSample ?? application.isSample }, (pdf) => {
    writeLetterhead(pdf, application, { title, lender, date: calendarDateOf(new Date(submittedAt)) });
    pdf.paragraph(
      `${VALUATION_RIGHT} This one is not an appraisal. Any appraisal is among the application's documents.`,
    );
    if (snapshot) return writeEvidence(pdf, answers.arv, snapshot);
    pdf.figures([{ label: "The applicant's ARV", value: moneyOrNone(answers.arv) }]);
    pdf.paragraph('No deal was attached, so the only after-repair value (ARV) on file is the one that you stated.');
  });
}
