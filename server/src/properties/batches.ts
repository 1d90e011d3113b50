import { getTableColumns, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Reader, Transaction } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';

const ROWS_PER_INSERT = 25;

export function* chunksOf<Item>(items: Iterable<Item>, size: number): Generator<Item[]> {
  let chunk: Item[] = [];
  for (const item of items) {
    if (chunk.push(item) < size) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length > 0) yield chunk;
}

export type KeyedQuery<Row> = (
  db: Reader,
  keys: Iterable<string | number>,
  values?: Record<string, unknown>,
) => Promise<Row[]>;

/** A prepared query over any number of keys. A statement has a fixed number of slots, so spare ones hold null. */
export function preparedForKeys<Row>(
  slotCount: number,
  build: (
    db: Reader,
    keys: Placeholder[],
  ) => { prepare(name?: string): { execute(values?: Record<string, unknown>): Promise<Row[]> } },
): KeyedQuery<Row> {
  const names = Array.from({ length: slotCount }, (_, slot) => `key${slot}`);
  const select = prepared((db) =>
    build(
      db,
      names.map((name) => sql.placeholder(name)),
    ),
  );
  return async (db, keys, values) => {
    const pages: Row[][] = [];
    for (const chunk of chunksOf(keys, slotCount)) {
      const filled = { ...values };
      names.forEach((name, slot) => (filled[name] = chunk[slot] ?? null));
      pages.push(await select(db, filled));
    }
    return pages.length === 1 ? (pages[0] ?? []) : pages.flat();
  };
}

/** Inserts rows through prepared statements: building one for each batch takes drizzle longer than running it. */
export function bulkInsert<Table extends SQLiteTable>(
  table: Table,
): (tx: Transaction, rows: readonly Omit<Table['$inferSelect'], 'id'>[]) => Promise<void> {
  const columns = Object.keys(getTableColumns(table)).filter((name) => name !== 'id');
  const slotsOf = (row: number): Record<string, SQL> =>
    Object.fromEntries(columns.map((name, at) => [name, sql`${sql.placeholder(String(row * columns.length + at))}`]));
  const statementFor = (rowCount: number): ((tx: Transaction, values: Record<string, unknown>) => Promise<unknown>) =>
    prepared((tx: Transaction) =>
      tx.insert(table as SQLiteTable).values(Array.from({ length: rowCount }, (_, row) => slotsOf(row))),
    );
  const statements = Array.from({ length: ROWS_PER_INSERT + 1 }, (_, rowCount) => statementFor(rowCount));
  return async (tx, rows) => {
    for (const chunk of chunksOf(rows as readonly Record<string, unknown>[], ROWS_PER_INSERT)) {
      const values: unknown[] = [];
      for (const row of chunk)
        for (const name of columns) {
          const value = row[name];
          values.push(typeof value === 'boolean' ? Number(value) : value);
        }
      await statements[chunk.length]?.(tx, values as unknown as Record<string, unknown>);
    }
  };
}
