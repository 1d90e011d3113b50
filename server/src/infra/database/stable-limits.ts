import type SqliteConnection from 'better-sqlite3';

/**
 * SQLite plans with the value of a bare `limit ?`, so it compiles such a statement again on every run, which takes
 * several times longer than a short query. Drizzle binds every limit; an expression keeps the first plan.
 */
export function withStableLimits(connection: SqliteConnection.Database): SqliteConnection.Database {
  const prepare = connection.prepare.bind(connection);
  return Object.assign(connection, {
    prepare: (source: string) => prepare(source.replaceAll(' limit ?', ' limit ? + 0')),
  });
}
