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
