import { daysBetween, formatDate, type CalendarDate } from '@flipwright/core/calendar';
import { NEEDED_FOR_COMPS, type ImportChoices, type ImportReport, type RowCounts } from '@flipwright/core/imports';
import { STALE_FILE_DAYS } from '@flipwright/core/properties';
import type { RecordReader } from './records/read-records';
import type { Tally } from './tally';

function missingColumns({ indexes }: RecordReader, counts: RowCounts, choices: ImportChoices): string[] {
  const kept = counts.rows - counts.skippedRows;
  const isListings = counts.listings + counts.underContract + counts.offMarket > kept / 2;
  if (kept > 0 && counts.parcelPoints === kept) return [];
  return NEEDED_FOR_COMPS.filter(
    ([name, fields]) =>
      fields.every((field) => indexes[field] === undefined) &&
      !(isListings && name.startsWith('sale')) &&
      !(name === 'home type' && choices.homeType),
  ).map(([name]) => name);
}

function missingColumnsWarning(missing: string[], hasParcels: boolean): string {
  const names = new Intl.ListFormat('en-US', { type: 'disjunction' }).format(missing);
  const lacksPoints = hasParcels && missing.includes('latitude');
  const advice = lacksPoints ? ' A file of parcel points, imported before or after, places the homes.' : '';
  return `This file cannot give comps by itself: it has no column for ${names}.${advice}`;
}

interface ReportParts {
  reader: RecordReader;
  tally: Tally;
  choices: ImportChoices;
  observedOn: CalendarDate | undefined;
  today: CalendarDate;
}

export function reportOf({ reader, tally, choices, observedOn, today }: ReportParts): ImportReport {
  const missing = missingColumns(reader, tally.counts, choices);
  const latestSign = observedOn ?? tally.lastListDate;
  const warnings = [...reader.warnings];
  if (missing.length > 0) warnings.unshift(missingColumnsWarning(missing, reader.indexes.parcelId !== undefined));
  if (tally.counts.listings > 0 && latestSign && daysBetween(latestSign, today) > STALE_FILE_DAYS)
    warnings.push(
      `This file looks old: it dates from about ${formatDate(latestSign)}. Its listings can become leads, though many may have sold.`,
    );
  return { ...tally.summary(), missingColumns: missing, warnings };
}
