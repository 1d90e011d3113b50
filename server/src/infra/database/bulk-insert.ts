import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Transaction } from './database';
import { numberedSlot, prepared } from './prepared';
import { insertRunner, type Values } from './sqlite-statement';

const ROWS_PER_STATEMENT = 25;

/** The first row names the columns. */
type Grid = [string[], ...unknown[][]];

/** Rows with the same keys in the same order, as text: that is small to hold, and quick to hand to a thread. */
export function packRows(rows: readonly object[]): string {
  return JSON.stringify([Object.keys(rows[0] ?? {}), ...rows.map((row) => Object.values(row))]);
}

/** Inserts packed rows through prepared statements: building one for each batch takes drizzle longer than running it. */
export function bulkInsert(table: SQLiteTable): (tx: Transaction, packedRows: string) => Promise<void> {
  const columns = Object.keys(getTableColumns(table)).filter((name) => name !== 'id');
  const slotsOf = (row: number): Record<string, SQL> =>
    Object.fromEntries(columns.map((name, at) => [name, sql`${numberedSlot(row * columns.length + at)}`]));
  const statements = Array.from({ length: ROWS_PER_STATEMENT + 1 }, (_, rowCount) =>
    prepared(
      (tx: Transaction) => tx.insert(table).values(Array.from({ length: rowCount }, (_, row) => slotsOf(row))),
      insertRunner,
    ),
  );
  return async (tx, packedRows) => {
    const [names, ...rows] = JSON.parse(packedRows) as Grid;
    const positions = columns.map((name) => names.indexOf(name));
    for (let first = 0; first < rows.length; first += ROWS_PER_STATEMENT) {
      const chunk = rows.slice(first, first + ROWS_PER_STATEMENT);
      const cells: unknown[] = [];
      for (const row of chunk)
        for (const at of positions) cells.push(typeof row[at] === 'boolean' ? Number(row[at]) : row[at]);
      await statements[chunk.length]?.(tx, cells as unknown as Values);
    }
  };
}
