import type SqliteConnection from 'better-sqlite3';
import { Column, is, Param, Placeholder, SQL, type DriverValueDecoder } from 'drizzle-orm';

export type Values = Record<string, unknown>;
type Decoder = DriverValueDecoder<unknown, unknown>;

/** What drizzle's prepared statement also has, on SQLite. */
export interface DrizzleStatement {
  stmt: SqliteConnection.Statement;
  query: { params: unknown[] };
  fields?: { path: string[]; field: unknown }[];
}

export type SqliteRunner = (statement: DrizzleStatement) => ((values?: Values) => unknown) | undefined;

function slotFiller(slot: unknown): (values: Values) => unknown {
  const placeholder = is(slot, Param) ? slot.value : slot;
  if (!is(placeholder, Placeholder)) return () => slot;
  // A `numberedSlot` is read from a list, where a number is a quicker key than its digits.
  const name: string | number = /^\d+$/.test(placeholder.name) ? Number(placeholder.name) : placeholder.name;
  const encoder = is(slot, Param) ? slot.encoder : undefined;
  return (values) => {
    const value = values[name];
    if (value === undefined && !(name in values)) throw new Error(`The query has no value for "${name}"`);
    return encoder ? encoder.mapToDriverValue(value) : value;
  };
}

function decoderOf(field: unknown): Decoder | undefined {
  if (is(field, Column)) return field;
  return is(field, SQL) ? (field as unknown as { decoder: Decoder }).decoder : undefined;
}

/**
 * Drizzle works out what each slot and cell is on every run, which costs as much as a short query. This does so once.
 * It leaves rows of nested objects to drizzle.
 */
export function directRunner({ stmt, query, fields }: DrizzleStatement): ReturnType<SqliteRunner> {
  const fillers = query.params.map(slotFiller);
  const filled = (values: Values = {}): unknown[] => fillers.map((fill) => fill(values));
  if (!stmt.reader) return (values) => stmt.run(...filled(values));
  const decoders = fields?.map(({ path, field }) => (path.length === 1 ? decoderOf(field) : undefined));
  if (!fields || !decoders?.every((decoder) => decoder !== undefined)) return undefined;
  const names = fields.flatMap(({ path }) => path);
  const blank: Values = Object.fromEntries(names.map((name) => [name, null]));
  const fill = (row: Values, at: number, cell: unknown): Values => {
    if (cell !== null) row[names[at] as string] = decoders[at]?.mapFromDriverValue(cell);
    return row;
  };
  if (names.length === 1) {
    stmt.pluck();
    return (values) => stmt.all(...filled(values)).map((cell) => fill({ ...blank }, 0, cell));
  }
  stmt.raw();
  return (values) =>
    (stmt.all(...filled(values)) as unknown[][]).map((cells) => {
      const row = { ...blank };
      for (let at = 0; at < cells.length; at++) fill(row, at, cells[at]);
      return row;
    });
}

/**
 * For an insert whose values are a list, one for each slot. If it fails, its transaction must fail too: that spares
 * SQLite from copying every page that it touches, in order to undo the one statement.
 */
export function insertRunner({ stmt }: DrizzleStatement): ReturnType<SqliteRunner> {
  const insert = stmt.database.prepare(stmt.source.replace(/^insert /, 'insert or fail '));
  return (values) => insert.run(...(values as unknown as unknown[]));
}
