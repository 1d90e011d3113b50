import type { Table } from 'drizzle-orm';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

type Drizzle = BaseSQLiteDatabase<'async', unknown>;

/** Only what both databases share. Always `await` a builder: `.get()`, `.all()` and `.run()` are SQLite's alone. */
export type Reader = Pick<Drizzle, 'select' | 'selectDistinct' | '$with' | 'with' | '$count'>;
export type Transaction = Reader & Pick<Drizzle, 'insert' | 'update' | 'delete'>;

export interface Database {
  read: Reader;
  /**
   * The only way to write. `work` may be run again after a conflict, so it has no effects outside the database.
   * It holds the write lock: it must be short, and must not open another transaction.
   */
  transaction<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
  /** It changes with every write, by any process. Null where asking would cost as much as a query. */
  version(): number | null;
  /** Says that a table has grown a lot, for a database that plans its queries by what it knows of the rows. */
  noteGrowth(table: Table): Promise<void>;
  migrate(): Promise<void>;
  close(): Promise<void>;
}
