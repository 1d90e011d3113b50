import { MEGABYTE } from '@flipwright/core/api/endpoint';
import { IMPORT_LIMITS } from '@flipwright/core/imports';
import { AppError } from '../../infra/errors';
import { openDelimited } from './delimited';
import { HEADER_SEARCH_ROWS } from './header';
import { checkRowCount, unreadable, type ImportFile, type Table } from './table';
import { startOfText } from './text';

const LINE_FEED = 10;
const START_LENGTH = 64 * 1024;

async function isArchive(file: ImportFile): Promise<boolean> {
  for await (const chunk of file.bytes()) return Buffer.from(chunk.subarray(0, 4)).toString('hex') === '504b0304';
  return false;
}

/** Counting line ends takes a hundredth of the time that reading the rows would. */
async function checkLineCount(file: ImportFile): Promise<void> {
  if (file.size <= IMPORT_LIMITS.rows) return;
  let lines = 0;
  for await (const chunk of file.bytes()) {
    for (let at = chunk.indexOf(LINE_FEED); at >= 0; at = chunk.indexOf(LINE_FEED, at + 1)) lines++;
    checkRowCount(lines - HEADER_SEARCH_ROWS);
  }
}

/** Judges a file by its bytes, never by its name. */
export async function openTable(file: ImportFile): Promise<Table> {
  if (file.size > IMPORT_LIMITS.fileBytes)
    throw new AppError('too_large', `This file is over ${IMPORT_LIMITS.fileBytes / MEGABYTE} MB. Split it in parts.`);
  if (await isArchive(file)) return (await import('./workbook')).openWorkbook(file);
  const start = await startOfText(file, START_LENGTH);
  if (start.trim() === '') throw unreadable('This file is empty.');
  if (/^\s*<[!?a-z]/i.test(start)) throw unreadable('This is a web page or XML, not a table. Download the CSV again.');
  if (/^\s*(\{|\[\s*[{[\]"\d])/.test(start)) return (await import('./json')).openJson(file);
  await checkLineCount(file);
  return openDelimited(file, start);
}
