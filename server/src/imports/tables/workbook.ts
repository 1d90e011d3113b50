import { buffer } from 'node:stream/consumers';
import { MEGABYTE } from '@flipwright/core/api/endpoint';
import { IMPORT_LIMITS } from '@flipwright/core/imports';
import { Unzip, UnzipInflate } from 'fflate';
import readWorkbook from 'read-excel-file/node';
import { AppError } from '../../infra/errors';
import { columnNames, findHeader, isDataRow } from './header';
import { unreadable, type ImportFile, type Table, type TableRow } from './table';

const BATCH_ROWS = 1000;
/** Deflate packs a thousand to one at best, so a slice this long unpacks to 16 MB at most. */
const SLICE_BYTES = 16 * 1024;

function tooLarge(what: string, limit: number): AppError {
  return new AppError(
    'too_large',
    `This workbook ${what} over ${limit / MEGABYTE} MB. Save it as CSV and import that.`,
  );
}

/** Counts the bytes as they unpack, since the sizes that an archive declares can be false. */
function checkUnpackedSize(bytes: Uint8Array): void {
  let size = 0;
  const archive = new Unzip((entry) => {
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      size += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    archive.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    if (size > IMPORT_LIMITS.unpackedWorkbookBytes) throw tooLarge('unpacks to', IMPORT_LIMITS.unpackedWorkbookBytes);
  }
}

function cellText(cell: unknown): string {
  if (cell instanceof Date) return Number.isNaN(cell.getTime()) ? 'not a date' : cell.toISOString().slice(0, 10);
  return String(cell ?? '').replaceAll('\0', '');
}

async function readSheets(file: ImportFile): Promise<{ name: string; rows: string[][] }[]> {
  if (file.size > IMPORT_LIMITS.workbookBytes) throw tooLarge('is', IMPORT_LIMITS.workbookBytes);
  const bytes = await buffer(file.bytes());
  try {
    checkUnpackedSize(bytes);
    const sheets = await readWorkbook(bytes);
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data.map((cells) => cells.map(cellText)) }));
  } catch (error) {
    if (error instanceof AppError) throw error;
    throw unreadable('This is not an XLSX workbook, or it is damaged. Unzip it, or save it as "CSV UTF-8".');
  }
}

export async function openWorkbook(file: ImportFile): Promise<Table> {
  const [best, ...others] = (await readSheets(file))
    .flatMap((sheet) => {
      const header = findHeader(sheet.rows);
      return header ? [{ ...sheet, header }] : [];
    })
    .sort((a, b) => b.header.score - a.header.score);
  if (!best) throw unreadable('No sheet of this workbook has a row of column names.');
  const rows = best.rows
    .map((cells, index) => ({ line: index + 1, cells }))
    .filter((row) => isDataRow(row, best.header.cells, best.header.index + 1));

  async function* batches(onProgress?: (share: number) => void): AsyncGenerator<TableRow[]> {
    for (let start = 0; start < rows.length; start += BATCH_ROWS) {
      yield rows.slice(start, start + BATCH_ROWS);
      onProgress?.(Math.min(1, (start + BATCH_ROWS) / rows.length));
    }
  }
  const unread = others.map(({ name }) => `"${name}"`).join(', ');
  const warnings = unread ? [`Only the sheet "${best.name}" is read. To import ${unread}, save each as a file.`] : [];
  return { columns: columnNames(best.header.cells), warnings, batches };
}
