import type { ErrorCode } from '@flipwright/core/api/errors';

interface ErrorDetails {
  fields?: Record<string, string>;
  retryAfterSeconds?: number;
}

/** A failure whose message is fit to show to the user. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
  }
}

export function invalidField(field: string, message: string): AppError {
  return new AppError('invalid_input', message, { fields: { [field]: message } });
}

export function found<T>(record: T | null | undefined, what: string): T {
  if (record === null || record === undefined) throw new AppError('not_found', `That ${what} was not found.`);
  return record;
}

/** drizzle wraps the driver's error in one whose message quotes the query's values, which may be secrets. */
export function rootCause(error: unknown): unknown {
  return error instanceof Error && error.cause instanceof Error ? rootCause(error.cause) : error;
}

/** The code of a system or database error, such as ENOSPC. */
export function systemCode(error: unknown): string {
  const cause = rootCause(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

const BUSY_CODES = /^(SQLITE_(BUSY|LOCKED)|ECONNRE|ETIMEDOUT|40001|40P01|55P03|57014|57P0|53300)/;
const FULL_CODES = /^(SQLITE_FULL|ENOSPC|EDQUOT|53100)/;

export function asAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const code = systemCode(error);
  if (BUSY_CODES.test(code)) return new AppError('busy', 'The server is busy. Try again.', { retryAfterSeconds: 1 });
  if (FULL_CODES.test(code))
    return new AppError('storage_full', 'The server is out of storage, so nothing was saved. Try again later.');
  return new AppError('internal', 'Something went wrong on the server. Try again.');
}
