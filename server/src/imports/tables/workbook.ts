import { buffer } from 'node:stream/consumers';
import readWorkbook from 'read-excel-file/node';
import { AppError } from '../../infra/errors';
import { columnNames, findHeader, isDataRow } from './header';
import { unreadable, type ImportFile, type Table, type TableRow } from './table';
import { checkPackedSize, checkUnpackedSize } from './workbook-size';

const BATCH_ROWS = 1000;

function cellText(cell: unknown): string {
  if (cell instanceof Date) return Number.isNaN(cell.getTime()) ? 'not a date' : cell.toISOString().slice(0, 10);
  return String(cell ?? '').replaceAll('\0', '');
}

async function readSheets(file: ImportFile): Promise<{ name: string; rows: string[][] }[]> {
  checkPackedSize(file.size);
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
