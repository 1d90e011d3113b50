import type { FileDownload } from '@flipwright/core/api/endpoint';
import { stringify } from 'csv-stringify/sync';

export type CsvValue = string | number | boolean | null | undefined;

/** Each header, with how to get its cell from a row. */
export type CsvColumns<Row> = Record<string, (row: Row) => CsvValue>;

/** A spreadsheet runs text that starts like a formula. Numbers stay numbers, negative ones too. */
function safeCell(value: CsvValue): string | number {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (typeof value !== 'string') return value ?? '';
  return /^(\s*[-+=@＝＋－＠]|[\t\r])/.test(value) ? `'${value}` : value;
}

export function csvDownload<Row>(fileName: string, columns: CsvColumns<Row>, rows: readonly Row[]): FileDownload {
  const cells = rows.map((row) => Object.values(columns).map((cellOf) => safeCell(cellOf(row))));
  const text = stringify([Object.keys(columns), ...cells], {
    // Without the mark, Excel reads UTF-8 as Windows-1252.
    bom: true,
    record_delimiter: 'windows',
    // Where a spreadsheet splits on semicolons or tabs, what follows one would start a cell.
    quoted_match: /[;\t\r\n]/,
  });
  return { fileName, contentType: 'text/csv; charset=utf-8', bytes: Buffer.from(text) };
}
