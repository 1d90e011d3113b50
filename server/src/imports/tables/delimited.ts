import { MEGABYTE } from '@flipwright/core/api/endpoint';
import { IMPORT_LIMITS } from '@flipwright/core/imports';
import type { Options } from 'csv-parse';
import { parse as parseWhole } from 'csv-parse/sync';
import { columnNames, findHeader, HEADER_SEARCH_ROWS, isDataRow } from './header';
import { csvRows, UnsplittableText } from './csv-rows';
import { csvRowsInThread } from './csv-thread';
import { unreadable, type ImportFile, type Table, type TableRow } from './table';
import { textOf } from './text';

const DELIMITERS = [',', '\t', ';', '|'];
const ROWS_FOR_HABITS = 200;
export const BYTES_WORTH_A_THREAD = 4 * MEGABYTE;
const PARSING: Options = {
  relax_column_count: true,
  relax_quotes: true,
  ltrim: true,
  record_delimiter: ['\r\n', '\n', '\r'],
  max_record_size: IMPORT_LIMITS.rowBytes,
};

// Trimming would take tabs for padding.
const parsing = (delimiter: string): Options => ({ ...PARSING, delimiter, ltrim: delimiter !== '\t' });

function linesSpanned(cells: string[]): number {
  let lines = 1;
  for (const cell of cells) if (cell.includes('\n')) lines += cell.split('\n').length - 1;
  return lines;
}

function widthFlaw(cells: string[], width: number, allowsShortRows: boolean): string | undefined {
  if (cells.length === width) return undefined;
  const fits = cells.length > width ? cells.slice(width).every((cell) => cell.trim() === '') : allowsShortRows;
  if (fits && cells.length > 1) return undefined;
  const lines = linesSpanned(cells);
  if (lines > 1) return `a quotation mark is not closed, which joins ${lines} lines into one row`;
  return `the row has ${cells.length} ${cells.length === 1 ? 'cell' : 'cells'}, but the header has ${width}`;
}

/** Some programs leave off empty cells at the end of a row. In any other file, a short row has lost a cell. */
function dropsEmptyEnds(rows: string[][], width: number): boolean {
  const dataRows = rows.filter((cells) => cells.length > 1);
  const shortRows = dataRows.slice(0, -1).filter((cells) => cells.length < width);
  return shortRows.length > 1 && dataRows.every((cells) => cells.at(-1) !== '');
}

export function openDelimited(file: ImportFile, start: string): Table {
  const [best] = DELIMITERS.flatMap((delimiter) => {
    const rows = parseWhole(start, { ...parsing(delimiter), to: ROWS_FOR_HABITS, skip_records_with_error: true });
    const header = findHeader(rows);
    return header ? [{ delimiter, rows, header }] : [];
  }).sort((a, b) => b.header.score - a.header.score);
  if (!best)
    throw unreadable(
      `No row of column names was found in the first ${HEADER_SEARCH_ROWS} lines. Import a CSV, TSV, XLSX or JSON file.`,
    );
  const { delimiter, rows, header } = best;
  const headerLine = rows.slice(0, header.index).reduce((line, cells) => line + linesSpanned(cells), 1);
  const width = header.cells.length;
  const allowsShortRows = dropsEmptyEnds(rows.slice(header.index + 1), width);

  const splitRows = file.size < BYTES_WORTH_A_THREAD ? csvRows : csvRowsInThread;

  async function* batches(onProgress?: (share: number) => void): AsyncGenerator<TableRow[]> {
    let nextLine = 1;
    const numbered = (cells: string[]): TableRow => {
      const line = nextLine;
      nextLine += linesSpanned(cells);
      return { line, cells, flaw: widthFlaw(cells, width, allowsShortRows) };
    };
    try {
      for await (const batch of splitRows(textOf(file, onProgress), parsing(delimiter)))
        yield batch.map(numbered).filter((row) => isDataRow(row, header.cells, headerLine));
    } catch (error) {
      if (!(error instanceof UnsplittableText)) throw error;
      throw unreadable(
        `From line ${nextLine} on, the file cannot be split into rows: a quotation mark is not closed, or a row is over 1 MB.`,
      );
    }
  }
  return { columns: columnNames(header.cells), warnings: [], batches };
}
