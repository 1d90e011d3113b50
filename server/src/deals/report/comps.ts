import { formatDate } from '@flipwright/core/calendar';
import { medianPricePerSqft, rankComps, type RankedComp } from '@flipwright/core/comps';
import { allComps } from '@flipwright/core/deals';
import { formatCount, formatMoney, formatNumber } from '@flipwright/core/money';
import type { PdfWriter } from '../../infra/pdf';
import type { Column, TableRow } from '../../infra/pdf/table';
import { drawCompsMap, MAP_HEIGHT } from './comps-map';
import type { ReportedDeal } from './reported-deal';

const MAX_LISTED = 15;

const COLUMNS: Column[] = [
  { title: '#', weight: 0.45 },
  { title: 'Address', weight: 3 },
  { title: 'Sold', weight: 1.4 },
  { title: 'Miles', weight: 0.75, align: 'right' },
  { title: 'Bd/ba', weight: 0.85, align: 'right' },
  { title: 'Sqft', weight: 0.85, align: 'right' },
  { title: 'Price', weight: 1.35, align: 'right' },
  { title: 'Per sqft', weight: 0.9, align: 'right' },
];

/** Sold, miles, beds and baths, sqft, price, and price per sqft. */
export function compFigures(comp: RankedComp): string[] {
  return [
    formatDate(comp.saleDate),
    comp.distanceMi.toFixed(2),
    `${comp.beds}/${comp.baths}`,
    formatNumber(comp.sqft),
    formatMoney(comp.salePrice),
    formatMoney(comp.pricePerSqft),
  ];
}

function compRow(comp: RankedComp, number: string): TableRow {
  const marks = [comp.isBest && 'Best', comp.isTyped && 'typed in'].filter(Boolean).join(', ');
  const address = `${comp.address || 'No address on record'}${marks && ` (${marks})`}`;
  return { cells: [number, { text: address, isStrong: comp.isBest }, ...compFigures(comp)] };
}

function method({ worksheet, arvComputed }: ReportedDeal, included: RankedComp[]): string {
  const median = medianPricePerSqft(included);
  if (median === null || arvComputed === null) return "No comp supports the ARV: it is the preparer's own figure.";
  const { subject, compSet, arvOverride } = worksheet;
  const { maxMonths, maxMiles } = compSet.appliedFilters;
  const typedCount = included.filter((comp) => comp.isTyped).length;
  return [
    `The median of ${formatCount(included.length, 'comp')} is $${median.toFixed(2)} per sqft, which gives ${formatMoney(arvComputed)} for ${formatNumber(subject.sqft)} sqft.`,
    arvOverride !== null && `This report uses the preparer's own ARV of ${formatMoney(arvOverride)} in its place.`,
    typedCount < included.length &&
      `The search covered ${maxMiles} ${maxMiles === 1 ? 'mile' : 'miles'} and the ${formatCount(maxMonths, 'month')} to ${formatDate(compSet.asOf)}.`,
    typedCount > 0 && `The preparer typed in ${formatCount(typedCount, 'comp')}.`,
  ]
    .filter(Boolean)
    .join(' ');
}

/** What was excluded is shown too, as a reader should see what was left out of the value. */
export function writeComps(pdf: PdfWriter, deal: ReportedDeal): void {
  const { worksheet } = deal;
  const comps = rankComps(allComps(worksheet), worksheet.excludedCompIds);
  const included = comps.filter((comp) => comp.included);
  const excluded = comps.filter((comp) => !comp.included);
  const list = (group: RankedComp[], numberOf: (index: number) => string): void => {
    if (group.length === 0) return;
    pdf.table(
      COLUMNS,
      group.slice(0, MAX_LISTED).map((comp, index) => compRow(comp, numberOf(index))),
    );
    if (group.length > MAX_LISTED)
      pdf.note(`These are the ${MAX_LISTED} closest matches of ${formatNumber(group.length)}.`);
  };
  pdf.heading('Comparable sales', included.length > 0 ? MAP_HEIGHT + 80 : 30).paragraph(method(deal, included));
  drawCompsMap(pdf, worksheet.subject, included, MAX_LISTED);
  list(included, (index) => String(index + 1));
  if (excluded.length > 0) pdf.heading('Sales that the preparer excluded');
  list(excluded, () => '');
}
