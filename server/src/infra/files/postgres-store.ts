import pg from 'pg';
import { missingFile, type FileStore } from './file-store';

/** Keeps files in the database itself, where every server finds them. */
export function postgresStore(connectionString: string): FileStore {
  // Its own few connections, so that large files never hold up queries. They close by themselves.
  const pool = new pg.Pool({
    connectionString,
    max: 3,
    connectionTimeoutMillis: 10_000,
    idleTimeoutMillis: 2000,
    allowExitOnIdle: true,
  });
  pool.on('error', () => undefined);
  return {
    async put(key, bytes) {
      const upsert = 'insert into storage.files values ($1, $2) on conflict (key) do update set bytes = $2';
      await pool.query(upsert, [key, bytes]);
    },
    async get(key) {
      const [file] = (await pool.query<{ bytes: Buffer }>('select bytes from storage.files where key = $1', [key]))
        .rows;
      if (!file) throw missingFile(key);
      return file.bytes;
    },
    delete: async (key) => void (await pool.query('delete from storage.files where key = $1', [key])),
    keys: async () => (await pool.query<{ key: string }>('select key from storage.files')).rows.map(({ key }) => key),
  };
}
