import pg from 'pg';
import type { DirectConnection, Row } from './direct-connection';
import { quoted, quotedList } from './identifiers';
import { connectPostgres } from './postgres-client';

const BATCH_ROWS = 1000;
const { BOOL, INT4, INT8, FLOAT8 } = pg.types.builtins;

// Outside the product's own schema, so that neither is taken for one of its tables.
const HOUSEKEEPING = `create schema if not exists storage;
  create table if not exists storage.facts (name text primary key, value text not null);
  create table if not exists storage.files (key text primary key, bytes bytea not null)`;
const COLUMN_TYPES = `select column_name, data_type from information_schema.columns
  where table_schema = current_schema() and table_name = $1`;
const SEQUENCES = `select table_name, pg_get_serial_sequence(quote_ident(table_name), column_name) as sequence
  from information_schema.columns where table_schema = current_schema() and column_default like 'nextval(%'`;
const FOREIGN_KEYS = `select format('alter table %s drop constraint %I', conrelid::regclass, conname),
    format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid))
  from pg_constraint where contype = 'f' and connamespace = to_regnamespace(current_schema())`;
const INDEXES = `select format('drop index %I', indexname), indexdef from pg_indexes where schemaname = current_schema()
  and not exists (select from pg_constraint where conindid = quote_ident(indexname)::regclass and contype <> 'f')`;

function cellReader(type: number): (text: string) => string | number {
  if (type === BOOL) return (text) => Number(text === 't');
  return [INT4, INT8, FLOAT8].includes(type) ? Number : String;
}

/** SQLite's text can hold the character zero, which PostgreSQL's cannot. */
const storable = (cell: Row[number] | undefined): unknown =>
  typeof cell === 'string' ? cell.replaceAll('\0', '\uFFFD') : cell;

export async function directPostgres(url: string): Promise<DirectConnection> {
  const client = await connectPostgres(url, { getTypeParser: cellReader } as pg.CustomTypesConfig);
  const run = async (statement: string): Promise<void> => void (await client.query(statement));
  const select = async <Result extends Row>(text: string, ...values: unknown[]): Promise<Result[]> =>
    (await client.query<Result>({ text, values, rowMode: 'array' })).rows;
  const columnTypes = new Map<string, Map<string, string>>();

  async function fact(name: string): Promise<string | undefined> {
    const [table] = await select("select 1 from pg_tables where (schemaname, tablename) = ('storage', 'facts')");
    return table && (await select<[string]>('select value from storage.facts where name = $1', name))[0]?.[0];
  }

  async function setFact(name: string, value: string, ifSet: 'nothing' | 'update set value = $2'): Promise<void> {
    await select(`insert into storage.facts values ($1, $2) on conflict (name) do ${ifSet}`, name, value);
  }

  return {
    run,
    beginReading: () => run('begin isolation level repeatable read read only; select 1'),
    beginWriting: () => run(`begin; ${HOUSEKEEPING}`),
    commit: () => run('commit'),
    version: async () => Number((await fact('version')) ?? 0),
    setVersion: (version) => setFact('version', String(version), 'update set value = $2'),
    filesPlace: () => fact('files'),
    setFilesPlace: (place) => setFact('files', place, 'nothing'),
    dropTable: (name) => run(`drop table ${quoted(name)} cascade`),
    async *rows({ name, columns }) {
      await run(`declare table_rows no scroll cursor for select ${quotedList(columns)} from ${quoted(name)}`);
      const next = (): Promise<Row[]> => select(`fetch ${BATCH_ROWS} from table_rows`);
      try {
        for (let batch = await next(); batch.length > 0; batch = await next()) yield batch;
      } finally {
        await run('close table_rows');
      }
    },
    async insert({ name, columns }, rows) {
      const types = columnTypes.get(name) ?? new Map(await select<[string, string]>(COLUMN_TYPES, name));
      columnTypes.set(name, types);
      const arrays = columns.map((column, at) => `$${at + 1}::${types.get(column)}[]`);
      await select(
        `insert into ${quoted(name)} (${quotedList(columns)}) select * from unnest(${arrays.join()})`,
        ...columns.map((_, at) => rows.map((row) => storable(row[at]))),
      );
    },
    counters: async () =>
      Object.fromEntries(
        await select<[string, number]>(`select table_name, last_value from (${SEQUENCES}) serials
          join pg_sequences on sequence = format('%I.%I', schemaname, sequencename) where last_value is not null`),
      ),
    async setCounter(table, last) {
      if (last > 0)
        await select(`select setval(sequence, $2) from (${SEQUENCES}) s where table_name = $1`, table, last);
    },
    async dropIndexes() {
      const parts = [...(await select<[string, string]>(FOREIGN_KEYS)), ...(await select<[string, string]>(INDEXES))];
      for (const [drop] of parts) await run(drop);
      return [...parts.map(([, create]) => create).reverse(), 'analyze'];
    },
    close: () => client.end(),
  };
}
