import type { Settings } from '../settings';
import { directSqlite } from './sqlite-direct';
import { privateSqliteFile } from './sqlite-file';

/** What names a database: DATABASE_URL if it is set, otherwise the data folder. */
export type DatabasePlace = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;

/** The same on both databases: booleans are 0 and 1, and JSON is text. */
export type Row = (string | number | null)[];

export interface TableShape {
  name: string;
  columns: string[];
}

/** One connection that knows no schema, so it serves a database of any version. Closing it undoes unfinished work. */
export interface DirectConnection {
  /** Everything that is read from here on is as of this moment. */
  beginReading(): Promise<void>;
  beginWriting(): Promise<void>;
  commit(): Promise<void>;
  run(statement: string): Promise<void>;
  /** How many migrations the database has had. */
  version(): Promise<number>;
  setVersion(version: number): Promise<void>;
  /** Where the database's files were last said to be kept, if they can be in more than one place. */
  filesPlace(): Promise<string | undefined>;
  /** The first to be set stands. */
  setFilesPlace(place: string): Promise<void>;
  dropTable(name: string): Promise<void>;
  rows(table: TableShape): AsyncIterable<Row[]>;
  insert(table: TableShape, rows: Row[]): Promise<void>;
  /** The last key that each table with a serial key has given out. */
  counters(): Promise<Record<string, number>>;
  setCounter(table: string, last: number): Promise<void>;
  /** Drops indexes and foreign keys, so rows load fast and in any order. Gives the statements that bring them back. */
  dropIndexes(): Promise<string[]>;
  close(): Promise<void>;
}

export async function withDirectConnection<T>(
  { DATA_DIR, DATABASE_URL }: DatabasePlace,
  work: (connection: DirectConnection) => Promise<T>,
): Promise<T> {
  const connection = DATABASE_URL
    ? await (await import('./postgres-direct')).directPostgres(DATABASE_URL)
    : directSqlite(privateSqliteFile(DATA_DIR));
  try {
    return await work(connection);
  } finally {
    await connection.close();
  }
}
