import { formatDate } from '@flipwright/core/calendar';
import {
  cashLines,
  cashNeeded,
  costLines,
  dataNotices,
  dealLabel,
  factsLine,
  frontedNotice,
  itemizedRehab,
  lineLabel,
  measureLabel,
} from '@flipwright/core/deals';
import { formatMoney, formatNumber, formatPercent, formatSignedMoney } from '@flipwright/core/money';
import { knownListedOn, type Subject } from '@flipwright/core/properties';
import type { PdfWriter } from '../../infra/pdf';
import { profitCell, type ReportedDeal } from './reported-deal';

function historyLine({ lotSqft, lastSalePrice, lastSaleDate, listing }: Subject): string {
  const sale = [lastSaleDate && `on ${formatDate(lastSaleDate)}`, lastSalePrice && `for ${formatMoney(lastSalePrice)}`];
  return [
    lotSqft && `Lot of ${formatNumber(lotSqft)} sqft`,
    sale.some(Boolean) && `Last sold ${sale.filter(Boolean).join(' ')}`,
    listing && `Listed at ${formatMoney(listing.price)} on ${formatDate(knownListedOn(listing))}`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function writeSummary(pdf: PdfWriter, { worksheet, flip, result }: ReportedDeal): void {
  const { subject, compSet, arvOverride } = worksheet;
  pdf.title(`${dealLabel(worksheet)} ${subject.zip ?? ''}`);
  pdf.paragraph([factsLine(subject), historyLine(subject)].filter(Boolean).join('\n'));
  for (const notice of dataNotices(worksheet)) pdf.paragraph(notice, { color: 'caution' });
  const cash = cashNeeded(flip, result);
  pdf
    .space(4)
    .figures([
      { label: 'Profit', value: formatSignedMoney(result.profit), color: profitCell(result.profit).color },
      { label: 'ROI', value: formatPercent(result.roiPct) },
      { label: 'After-repair value', value: formatMoney(result.arv) },
      { label: 'All cash needed', value: formatMoney(cash.total) },
      ...(flip.financing.loanAmount > 0 ? [{ label: 'Return on all cash', value: formatPercent(cash.returnPct) }] : []),
    ]);
  const source = arvOverride === null ? `from comps, as of ${formatDate(compSet.asOf)}` : "the preparer's own figure";
  pdf
    .heading('From sale price to profit')
    .rows([
      { label: `After-repair value, or ARV (${source})`, value: formatMoney(result.arv) },
      ...costLines(flip, result).map((line) => ({ label: lineLabel(line), value: formatMoney(-line.amount) })),
      { label: 'Profit before tax', value: profitCell(result.profit), isTotal: true },
    ]);
}

export function writeCash(pdf: PdfWriter, { flip, result }: ReportedDeal): void {
  const cash = cashNeeded(flip, result);
  pdf
    .heading('Cash needed', 140)
    .rows([
      ...cashLines(flip, cash).map((line) => ({ label: lineLabel(line), value: formatMoney(line.amount) })),
      { label: 'All cash needed', value: formatMoney(cash.total), isTotal: true },
    ]);
  pdf.note(
    `The deal costs ${formatMoney(cash.monthly)} a month to carry, and returns ${formatPercent(cash.returnPct)} on all cash needed. ` +
      `The ROI counts only the ${formatMoney(Math.max(0, result.cashInvested))} invested in purchase, rehab and buy closing. ` +
      (frontedNotice(cash) ?? ''),
  );
}

export function writeRehab(pdf: PdfWriter, { worksheet: { rehab, subject }, result }: ReportedDeal): void {
  const perSqft = `${formatMoney(result.rehab / subject.sqft)} per sqft`;
  if (rehab.mode === 'total') {
    pdf.heading('Rehab', 30).paragraph(`${formatMoney(result.rehab)} (${perSqft}), estimated as one total.`);
    return;
  }
  const { contingency } = itemizedRehab(rehab);
  pdf.heading('Rehab').table(
    [
      { title: 'Work', weight: 3 },
      { title: 'Quantity', weight: 1.6, align: 'right' },
      { title: 'Cost', align: 'right' },
    ],
    [
      ...rehab.items.map(({ label, measure, cost }) => ({
        cells: [label || 'Other work', (measure && measureLabel(measure)) ?? '', formatMoney(cost)],
      })),
      ...(contingency > 0 ? [{ cells: ['Contingency', `${rehab.contingencyPct}%`, formatMoney(contingency)] }] : []),
      { cells: ['Rehab', perSqft, formatMoney(result.rehab)], isTotal: true },
    ],
  );
}
