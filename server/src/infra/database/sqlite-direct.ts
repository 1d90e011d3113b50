import SqliteConnection from 'better-sqlite3';
import type { DirectConnection, Row, TableShape } from './direct-connection';
import { quoted, quotedList } from './identifiers';

const BATCH_ROWS = 1000;

export function directSqlite(file: string): DirectConnection & { tables(): Promise<TableShape[]> } {
  const db = new SqliteConnection(file);
  const run = async (statement: string): Promise<void> => void db.exec(statement);
  const select = <Result>(query: string, ...values: string[]): Result[] =>
    db
      .prepare(query)
      .raw()
      .all(...values) as Result[];
  const names = (query: string, ...values: string[]): string[] => select<string[]>(query, ...values).flat();

  return {
    run,
    beginReading: () => run('BEGIN; SELECT count(*) FROM sqlite_master'),
    // With foreign keys on, a migration that rebuilds a table would delete the rows that point at it.
    beginWriting: () =>
      run(`PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA secure_delete = ON;
        PRAGMA foreign_keys = OFF; BEGIN IMMEDIATE`),
    async commit() {
      const [table] = names('select "table" from pragma_foreign_key_check limit 1');
      if (table) throw new SqliteConnection.SqliteError(`rows of ${table} point at missing rows`, 'SQLITE_CONSTRAINT');
      await run('COMMIT');
    },
    version: async () => db.pragma('user_version', { simple: true }) as number,
    setVersion: (version) => run(`PRAGMA user_version = ${version}`),
    filesPlace: async () => undefined,
    setFilesPlace: async () => undefined,
    tables: async () =>
      names("select name from sqlite_master where type = 'table' and name not glob 'sqlite_*' order by name").map(
        (name) => ({ name, columns: names('select name from pragma_table_info(?)', name) }),
      ),
    dropTable: (name) => run(`drop table ${quoted(name)}`),
    async *rows({ name, columns }) {
      const query = db.prepare<[], Row>(`select ${quotedList(columns)} from ${quoted(name)}`).raw();
      const batch: Row[] = [];
      for (const row of query.iterate()) if (batch.push(row) === BATCH_ROWS) yield batch.splice(0);
      if (batch.length > 0) yield batch;
    },
    async insert({ name, columns }, rows) {
      const slots = columns.map(() => '?').join();
      const insert = db.prepare(`insert into ${quoted(name)} (${quotedList(columns)}) values (${slots})`);
      for (const row of rows) insert.run(row);
    },
    counters: async () => Object.fromEntries(select<[string, number]>('select name, seq from sqlite_sequence')),
    async setCounter(table, last) {
      db.prepare('delete from sqlite_sequence where name = ?').run(table);
      db.prepare('insert into sqlite_sequence (name, seq) values (?, ?)').run(table, BigInt(last));
    },
    async dropIndexes() {
      const indexes = select<[string, string]>(
        "select name, sql from sqlite_master where type = 'index' and sql is not null",
      );
      for (const [name] of indexes) await run(`drop index ${quoted(name)}`);
      return indexes.map(([, definition]) => definition);
    },
    close: async () => void db.close(),
  };
}
