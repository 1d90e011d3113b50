import * as pg from 'drizzle-orm/pg-core';
import * as sqlite from 'drizzle-orm/sqlite-core';
import { DIALECT } from './dialect';

const sqliteBuilders = {
  table: sqlite.sqliteTable,
  alias: sqlite.alias,
  text: () => sqlite.text(),
  integer: () => sqlite.integer(),
  real: () => sqlite.real(),
  boolean: () => sqlite.integer({ mode: 'boolean' }),
  json: () => sqlite.text({ mode: 'json' }),
  /** A primary key that counts up and is never reused. */
  serialKey: () => sqlite.integer().primaryKey({ autoIncrement: true }),
  index: sqlite.index,
  uniqueIndex: sqlite.uniqueIndex,
  primaryKey: sqlite.primaryKey,
  check: sqlite.check,
};

const postgresBuilders: Record<keyof typeof sqliteBuilders, unknown> = {
  table: pg.pgTable,
  alias: pg.alias,
  // Byte order, as in SQLite, so that sorts and prefix ranges agree.
  text: pg.customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' }),
  integer: () => pg.bigint({ mode: 'number' }),
  real: () => pg.doublePrecision(),
  boolean: () => pg.boolean(),
  json: pg.customType<{ data: unknown; driverData: string }>({
    dataType: () => 'text',
    toDriver: (value) => JSON.stringify(value),
    fromDriver: (value) => JSON.parse(value) as unknown,
  }),
  serialKey: () => pg.bigserial({ mode: 'number' }).primaryKey(),
  index: pg.index,
  uniqueIndex: pg.uniqueIndex,
  primaryKey: pg.primaryKey,
  check: pg.check,
};

/** Each table is declared once with these, and typed as SQLite's whichever database runs it. */
export const { table, alias, text, integer, real, boolean, json, serialKey, index, uniqueIndex, primaryKey, check } =
  DIALECT === 'sqlite' ? sqliteBuilders : (postgresBuilders as typeof sqliteBuilders);
