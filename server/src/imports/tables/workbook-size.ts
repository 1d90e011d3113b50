import { MEGABYTE } from '@flipwright/core/api/endpoint';
import { IMPORT_LIMITS } from '@flipwright/core/imports';
import { formatNumber } from '@flipwright/core/money';
import { Unzip, UnzipInflate } from 'fflate';
import { AppError } from '../../infra/errors';

/** Deflate packs a thousand to one at best, so a slice this long unpacks to 16 MB at most. */
const SLICE_BYTES = 16 * 1024;
const CELL_OR_ROW_ADDRESS = /\sr\s*=\s*["']([A-Z]*)(\d+)/g;

function refuseOver(size: number, limit: number, problem: string): void {
  if (size > limit) throw new AppError('too_large', `This workbook ${problem}. Save it as CSV and import that.`);
}

export function checkPackedSize(size: number): void {
  refuseOver(size, IMPORT_LIMITS.workbookBytes, `is over ${IMPORT_LIMITS.workbookBytes / MEGABYTE} MB`);
}

/** The reader fills in every gap, so two cells far apart would cost as much as a full sheet. */
function cellsSpanned(xml: string): number {
  let [lastRow, lastColumn] = [0, ''];
  for (const [, column = '', row] of xml.matchAll(CELL_OR_ROW_ADDRESS)) {
    lastRow = Math.max(lastRow, Number(row));
    if (column.length > lastColumn.length || (column.length === lastColumn.length && column > lastColumn))
      lastColumn = column;
  }
  return lastRow * [...(lastColumn || 'A')].reduce((index, letter) => index * 26 + letter.charCodeAt(0) - 64, 0);
}

/** Counts the bytes as they unpack, since the sizes that an archive declares can be false. */
export function checkUnpackedSize(bytes: Uint8Array): void {
  const { unpackedWorkbookBytes, sheetCells } = IMPORT_LIMITS;
  let [size, cells] = [0, 0];
  const archive = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isLast) => {
      if (error) throw error;
      size += chunk.length;
      chunks.push(chunk);
      if (isLast) cells += cellsSpanned(Buffer.concat(chunks.splice(0)).toString('latin1'));
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    archive.push(bytes.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= bytes.length);
    refuseOver(size, unpackedWorkbookBytes, `unpacks to over ${unpackedWorkbookBytes / MEGABYTE} MB`);
    refuseOver(cells, sheetCells, `spans over ${formatNumber(sheetCells)} cells`);
  }
}
