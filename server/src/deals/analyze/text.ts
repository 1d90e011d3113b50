import { formatDate } from '@flipwright/core/calendar';
import { BAD_CASE_LABEL, breakEvenMonthLabel, factsLine, lineLabel, targetLabel } from '@flipwright/core/deals';
import { formatCount, formatMoney, formatNumber, formatPercent, formatSignedMoney } from '@flipwright/core/money';
import { addressLabel } from '@flipwright/core/properties';
import { printable } from '../../infra/command-line';
import type { PrintedAnalysis } from './analysis';

const MAX_LISTED_COMPS = 10;

/** The first column is text and the rest are figures. */
function aligned(rows: string[][]): string[] {
  const widthOf = (column: number): number => Math.max(...rows.map((row) => row[column]?.length ?? 0));
  return rows.map((row) =>
    row
      .map((cell, column) => (column === 0 ? cell.padEnd(widthOf(0)) : cell.padStart(widthOf(column))))
      .join('  ')
      .trimEnd(),
  );
}

function compLines({ comps, filters, asOf }: PrintedAnalysis): string[] {
  const reach = `within ${filters.maxMiles} mi in the ${formatCount(filters.maxMonths, 'month')} to ${formatDate(asOf)}`;
  if (comps.length === 0) return [`No comps sold ${reach}.`];
  const rows = comps
    .slice(0, MAX_LISTED_COMPS)
    .map((comp) => [
      comp.address || 'No address on record',
      formatDate(comp.saleDate),
      comp.distanceMi.toFixed(2),
      formatNumber(comp.sqft),
      formatMoney(comp.salePrice),
      formatMoney(comp.pricePerSqft),
      comp.isBest ? 'Best' : '',
    ]);
  return [
    `${formatCount(comps.length, 'comp')} sold ${reach}`,
    ...aligned([['Address', 'Sold', 'Miles', 'Sqft', 'Price', 'Per sqft'], ...rows]),
    ...(comps.length > rows.length ? [`and ${formatNumber(comps.length - rows.length)} more, which --json lists`] : []),
  ];
}

function ledgerRows(analysis: PrintedAnalysis): string[][] {
  const { costs, profit, roiPct, cashNeeded, breakEvenArv, breakEvenMonth, badCaseProfit } = analysis;
  if (!costs || profit === null || cashNeeded === null || breakEvenArv === null || badCaseProfit === null) return [];
  return [
    ...costs.map((line) => [lineLabel(line), formatMoney(-line.amount)]),
    ['Profit', formatSignedMoney(profit)],
    ['ROI', formatPercent(roiPct)],
    ['All cash needed', formatMoney(cashNeeded)],
    [],
    ['Break-even ARV', formatMoney(breakEvenArv)],
    ['Longest hold without a loss', breakEvenMonthLabel(breakEvenMonth)],
    [`Bad case (${BAD_CASE_LABEL})`, formatSignedMoney(badCaseProfit)],
  ];
}

function moneyLines(analysis: PrintedAnalysis): string[] {
  const { arv, arvComputed, asOf, purchase, rehab, target } = analysis;
  if (arv === null) return ['There is no ARV without comps. Give your own with --arv.'];
  const offer = (price: number | null): string => (price === null ? 'none' : formatMoney(price));
  const source = arv === arvComputed ? `as of ${formatDate(asOf)}` : `your own; from comps: ${offer(arvComputed)}`;
  return [
    ...aligned([
      [`ARV (${source})`, formatMoney(arv)],
      ...ledgerRows(analysis),
      [],
      ...(target ? [[`Maximum offer for ${targetLabel(target)}`, offer(analysis.maxOffer)]] : []),
      ['Offer by the 70% rule', offer(analysis.seventyPercentOffer)],
    ]),
    ...(purchase === null ? ['', 'Add --purchase to see the profit.'] : []),
    ...(rehab === 0 ? ['', 'These figures count no rehab. Add it with --rehab.'] : []),
  ];
}

export function analysisText(analysis: PrintedAnalysis): string {
  const { subject, notices } = analysis;
  return [[addressLabel(subject), factsLine(subject), ...notices], compLines(analysis), moneyLines(analysis)]
    .map((lines) => lines.map(printable).join('\n'))
    .join('\n\n');
}
