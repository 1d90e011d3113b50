import { addDays, calendarDateOf, type CalendarDate } from '@flipwright/core/calendar';
import { parsePlace, type ImportChoices, type ImportField } from '@flipwright/core/imports';
import { openTable } from '../tables/open-table';
import { checkRowCount, localFile, type Table, type TableRow } from '../tables/table';
import { cleanCell } from './cells';
import { FileDates } from './date-column';
import { mapColumns, mappingWarnings, type SampledColumn } from './mapping';
import { showsDecimalComma } from './numbers';
import { readRow, type ReadRow } from './read-row';
import type { ColumnIndexes, FileTraits } from './row';
import { headerKey } from './synonyms';

const SAMPLE_ROWS = 500;
const NUMBER_FIELDS: ImportField[] = ['baths', 'lotAcres', 'salePrice', 'listPrice', 'price'];

export interface RecordReader {
  columns: SampledColumn[];
  indexes: ColumnIndexes;
  warnings: string[];
  /** Every row, in order. Throws when the file's dates are ambiguous, or it is damaged or too long. */
  batches(onProgress?: (share: number) => void): AsyncIterable<ReadRow[]>;
}

async function sampleColumns(table: Table): Promise<SampledColumn[]> {
  const rows: TableRow[] = [];
  for await (const batch of table.batches()) {
    rows.push(...batch.filter(({ flaw }) => !flaw).slice(0, SAMPLE_ROWS - rows.length));
    if (rows.length === SAMPLE_ROWS) break;
  }
  return table.columns.map((name, index) => ({
    name,
    values: rows.map(({ cells }) => cleanCell(cells[index])).filter(Boolean),
  }));
}

/** It takes two cells, so that a slip of the keyboard does not decide for the file. */
function hasDecimalCommas(columns: SampledColumn[], indexes: ColumnIndexes): boolean {
  const cellsOf = (field: ImportField): string[] => columns[indexes[field] ?? -1]?.values ?? [];
  const degrees = [...cellsOf('lat'), ...cellsOf('lng')].filter((cell) => /^\S?\d+,\d+$/.test(cell));
  return degrees.length + NUMBER_FIELDS.flatMap(cellsOf).filter(showsDecimalComma).length > 1;
}

/** A sorted file may show its order only far down, so this reads on for as long as that takes. */
async function learnDateOrder(table: Table, columns: SampledColumn[], { dates, indexes }: FileTraits): Promise<void> {
  const dateIndexes = [indexes.saleDate, indexes.listDate].filter((index) => index !== undefined);
  for (const index of dateIndexes) columns[index]?.values.forEach((value) => dates.learnFrom(value));
  if (!dates.needsEvidence) return;
  for await (const batch of table.batches()) {
    for (const { cells, flaw } of batch)
      if (!flaw) for (const index of dateIndexes) dates.learnFrom(cleanCell(cells[index]));
    if (!dates.needsEvidence) return;
  }
}

export async function openRecords(table: Table, choices: ImportChoices, today: CalendarDate): Promise<RecordReader> {
  const columns = await sampleColumns(table);
  const indexes = mapColumns(columns, choices.mapping);
  const keys = table.columns.map(headerKey);
  const isFromListings = (indexes.listPrice ?? indexes.status) !== undefined || keys.some((key) => /^mls/.test(key));
  const file: FileTraits = {
    indexes,
    dates: new FileDates(today, choices.dateOrder),
    hasDecimalCommas: hasDecimalCommas(columns, indexes),
    source: isFromListings ? 'mls' : 'public_record',
    lastPossibleDate: addDays(today, 1),
    place: choices.place ? parsePlace(choices.place) : null,
    homeType: choices.homeType ?? null,
  };
  await learnDateOrder(table, columns, file);
  const idIndex = keys.includes('id') ? keys.indexOf('id') : (indexes.parcelId ?? -1);

  async function* batches(onProgress?: (share: number) => void): AsyncGenerator<ReadRow[]> {
    let count = 0;
    for await (const batch of table.batches(onProgress)) {
      checkRowCount((count += batch.length));
      yield batch.map((row) => readRow(file, row, idIndex));
    }
  }
  const warnings = [...table.warnings, ...mappingWarnings(columns, indexes, choices.mapping)];
  return { columns, indexes, warnings, batches };
}

/** Every row of a file on this machine, in order, as a record or with the reason why it is skipped. */
export async function* readRecords(
  path: string,
  choices: ImportChoices = {},
  today = calendarDateOf(new Date()),
): AsyncGenerator<ReadRow> {
  const reader = await openRecords(await openTable(await localFile(path)), choices, today);
  for await (const batch of reader.batches()) yield* batch;
}
