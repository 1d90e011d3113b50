import type { TableShape } from '../infra/database/direct-connection';
import { applyMigrations, readMigrations } from '../infra/database/migrations';
import { directSqlite } from '../infra/database/sqlite-direct';

/** What the migrations make, up to a version. A table that someone else added is neither copied nor dropped. */
export async function ownTables(version: number): Promise<TableShape[]> {
  const scratch = directSqlite(':memory:');
  await applyMigrations(scratch, readMigrations({}).slice(0, version));
  return scratch.tables().finally(() => scratch.close());
}
