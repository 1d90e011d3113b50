import type { Settings } from '../settings';
import type { DirectConnection } from './direct-connection';
import { directSqlite } from './sqlite-direct';
import { privateSqliteFile } from './sqlite-file';

/** What names a database: DATABASE_URL if it is set, otherwise the data folder. */
export type DatabasePlace = Pick<Settings, 'DATA_DIR' | 'DATABASE_URL'>;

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
