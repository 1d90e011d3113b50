import { formatDate } from '@flipwright/core/calendar';
import {
  ROW_COUNT_LABELS,
  rowCountsSchema,
  type ImportReport,
  type Preview,
  type ReasonGroup,
} from '@flipwright/core/imports';
import { formatNumber } from '@flipwright/core/money';
import { printable } from '../../infra/command-line';

const OPTION_FOR_CHOICE = {
  place: 'Add --place, such as --place "Milwaukee, WI".',
  dateOrder: 'Add --date-order mdy, dmy or ymd.',
  mapping: 'If a column was not recognized, name it with --map, such as --map address="Site Location".',
  homeType: 'Add --home-type.',
};

export function describeObstacle({ choice, message }: NonNullable<Preview['obstacle']>): string {
  return choice ? `${message} ${OPTION_FOR_CHOICE[choice]}` : message;
}

const counted = (count: number, text: string): string => `${formatNumber(count).padStart(11)}  ${text}`;

function reasonLines(title: string, groups: ReasonGroup[]): string[] {
  const lines = groups.map(({ count, reason, first }) =>
    counted(
      count,
      `${reason} (${count > 1 ? 'first on ' : ''}line ${first.line}${first.reason === reason ? '' : `: ${first.reason}`})`,
    ),
  );
  return lines.length > 0 ? [title, ...lines] : [];
}

function reportLines(report: ImportReport): string[] {
  const { firstSaleDate, lastSaleDate, places } = report;
  const names = rowCountsSchema.keyof().options.filter((name) => report[name] > 0);
  return [
    ...names.map((name) => counted(report[name], ROW_COUNT_LABELS[name].toLowerCase())),
    ...(firstSaleDate && lastSaleDate
      ? [`Sales from ${formatDate(firstSaleDate)} to ${formatDate(lastSaleDate)}`]
      : []),
    ...(places.length > 0 ? [`In ${places.map(({ name }) => name).join('; ')}`] : []),
    ...reasonLines('Skipped:', report.skipReasons),
    ...reasonLines('Kept, but not usable as comps:', report.unusableReasons),
    ...reasonLines('Left blank:', report.blankedCells),
    ...report.warnings.map((warning) => `Note: ${warning}`),
  ];
}

function columnLines({ columns, mapping }: Preview): string[] {
  const unused = columns.map(({ name }) => name).filter((name) => !Object.values(mapping).includes(name));
  const used = Object.entries(mapping).map(([field, column]) => `${field}="${column}"`);
  return [`Columns read: ${used.join(' ') || 'none'}`, `Columns not read: ${unused.join(', ') || 'none'}`];
}

export function describePreview(heading: string, preview: Preview, showsColumns: boolean): string {
  const lines = [...(preview.report ? reportLines(preview.report) : []), ...(showsColumns ? columnLines(preview) : [])];
  return [heading, ...lines.map((line) => `  ${line}`)].map(printable).join('\n');
}
