import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { IMPORT_LIMITS } from '@flipwright/core/imports';
import { formatNumber } from '@flipwright/core/money';
import { AppError, systemCode } from '../../infra/errors';

export interface ImportFile {
  name: string;
  size: number;
  /** From the start, each time that it is called. */
  bytes(): AsyncIterable<Uint8Array>;
}

export interface TableRow {
  /** Where the row starts: a line of text, a row of a sheet, or a record's place in JSON, counted from 1. */
  line: number;
  cells: string[];
  /** Why the cells cannot be trusted to stand under their headers. */
  flaw?: string;
}

export interface Table {
  /** Distinct and never blank. */
  columns: string[];
  warnings: string[];
  /** From the first row under the header, each time that it is called. `onProgress` gets a share from 0 to 1. */
  batches(onProgress?: (share: number) => void): AsyncIterable<TableRow[]>;
}

export async function localFile(path: string): Promise<ImportFile> {
  const stats = await stat(path).catch((error: unknown) => {
    const problem = systemCode(error) === 'ENOENT' ? 'There is no file at' : 'No permission to read';
    throw new AppError('not_found', `${problem} ${path}.`);
  });
  if (!stats.isFile()) throw new AppError('invalid_input', `${path} is not a file.`);
  return { name: basename(path), size: stats.size, bytes: () => createReadStream(path) };
}

export function checkRowCount(count: number): void {
  if (count > IMPORT_LIMITS.rows)
    throw new AppError('too_large', `This file has over ${formatNumber(IMPORT_LIMITS.rows)} rows. Split it in parts.`);
}

export function unreadable(message: string): AppError {
  return new AppError('unsupported_file', message);
}
