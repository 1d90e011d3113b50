import SqliteConnection from 'better-sqlite3';
import { workerData } from 'piscina';
import { resultOf, type WorkResult } from './infra/jobs/work-result';

const connection = new SqliteConnection(workerData as string, { fileMustExist: true });

/** Copies what was committed from SQLite's log into the database, and waits for the disk so that the writer need not. */
export function checkpoint(): Promise<WorkResult<void>> {
  return resultOf(async () => void connection.exec('PRAGMA wal_checkpoint(PASSIVE)'));
}
