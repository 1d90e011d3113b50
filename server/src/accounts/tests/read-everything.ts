import { sql } from 'drizzle-orm';
import { DIALECT } from '../../infra/database/dialect';
import type { TestServer } from '../../testing/server';

const CATALOGS = {
  sqlite: sql`(select m.name as table_name, c.name as column_name from sqlite_master m, pragma_table_info(m.name) c where m.type = 'table') as catalog`,
  postgresql: sql`(select table_name, column_name from information_schema.columns where table_schema = 'public') as catalog`,
};

/** Every row of every table, as text. The tables come from the database itself, so none is missed. */
export async function readEveryTable({ services: { db } }: TestServer) {
  const columns = await db.read
    .select({ table: sql<string>`table_name`, column: sql<string>`column_name` })
    .from(CATALOGS[DIALECT]);
  const rowsByTable: Record<string, string[]> = {};
  for (const name of new Set(columns.map(({ table }) => table))) {
    const fields = columns
      .filter(({ table }) => table === name)
      .map(({ column }) => [column, sql`cast(${sql.identifier(column)} as text)`] as const);
    const rows = await db.read.select(Object.fromEntries(fields)).from(sql`${sql.identifier(name)}`);
    rowsByTable[name] = rows.map((row) => JSON.stringify(row));
  }
  return rowsByTable;
}
