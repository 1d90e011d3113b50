import pg from 'pg';
import { AppError } from '../errors';

/** A connection outside the pool. If it is lost, its next query fails. */
export async function connectPostgres(connectionString: string, types?: pg.CustomTypesConfig): Promise<pg.Client> {
  const client = new pg.Client({ connectionString, types, connectionTimeoutMillis: 10_000, keepAlive: true });
  client.on('error', () => undefined);
  await client.connect().catch((error: Error & { code?: string }) => {
    throw new AppError('busy', `Could not connect to the database at DATABASE_URL: ${error.message || error.code}`);
  });
  return client;
}
