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

const BUSY_CODES =
  /^(SQLITE_(BUSY|LOCKED|PROTOCOL)|ECONN|ETIMEDOUT|EPIPE|E(HOST|NET)UNREACH|ENOTFOUND|EAI_AGAIN|08|25P03|40001|40P01|55P03|57014|57P0|53300)/;
// node-postgres gives these no code.
const LOST_CONNECTION =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;
// SQLite calls only ENOSPC full. A quota, a file size limit or a full disk under its index is a failed write.
const FULL_CODES = /^(SQLITE_(FULL|IOERR_(WRITE|SHMSIZE))|ENOSPC|EDQUOT|EFBIG|53100)/;

export function asAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;
  const [code, cause] = [systemCode(error), rootCause(error)];
  if (BUSY_CODES.test(code) || (cause instanceof Error && LOST_CONNECTION.test(cause.message)))
    return new AppError('busy', 'The server is busy. Try again.', { retryAfterSeconds: 1 });
  if (FULL_CODES.test(code))
    return new AppError('storage_full', 'The server is out of storage, so nothing was saved. Try again later.');
  return new AppError('internal', 'Something went wrong on the server. Try again.');
}

/** The storage is locked, full or out of reach. The work was not at fault, and a write may even have landed. */
export function isOutage(error: unknown): boolean {
  return ['busy', 'storage_full'].includes(asAppError(error).code);
}

/** For work that runs meanwhile. Its failure is thrown by whatever waits for it, and does not end the process before. */
export function awaitedLater<Result>(work: Promise<Result> | Result): Promise<Result> {
  const promise = Promise.resolve(work);
  promise.catch(() => undefined);
  return promise;
}
