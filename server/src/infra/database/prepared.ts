import { Column, is } from 'drizzle-orm';
import type { Reader } from './database';
import { DIALECT } from './dialect';

type Values = Record<string, unknown>;
type Run<Result> = (values?: Values) => Promise<Result> | Result;

interface Builder<Result> {
  prepare(name?: string): { execute(values?: Values): Promise<Result> };
}

/** What drizzle's builder of a select also has, on SQLite. */
interface SqliteSelect {
  _?: { selectedFields?: Record<string, unknown> };
  prepare(): { values(values?: Values): unknown[][] };
}

/** Drizzle works out each cell's column anew, which costs as much as the query. Plain columns need none of that. */
function plainColumnReader(select: SqliteSelect): Run<Values[]> | undefined {
  const fields = select._?.selectedFields ?? {};
  const [names, columns] = [Object.keys(fields), Object.values(fields)];
  if (names.length === 0 || !columns.every((field) => is(field, Column))) return undefined;
  const statement = select.prepare();
  const blank: Values = Object.fromEntries(names.map((name) => [name, null]));
  return (values) =>
    statement.values(values).map((cells) => {
      const row = { ...blank };
      for (let at = 0; at < cells.length; at++)
        if (cells[at] !== null) row[names[at] as string] = columns[at]?.mapFromDriverValue(cells[at]);
      return row;
    });
}

function compile<Result>(builder: Builder<Result>, name: string): Run<Result> {
  const read = DIALECT === 'sqlite' && plainColumnReader(builder as unknown as SqliteSelect);
  if (read) return read as Run<Result>;
  const statement = builder.prepare(name);
  return (values) => statement.execute(values);
}

let statementCount = 0;

/** For hot paths: drizzle takes longer to build a query than SQLite takes to run it. Use `sql.placeholder`. */
export function prepared<Connection extends Reader, Result>(
  build: (connection: Connection) => Builder<Result>,
): (connection: Connection, values?: Values) => Promise<Result> {
  const name = `statement_${statementCount++}`;
  const statements = new WeakMap<Connection, Run<Result>>();
  return async (connection, values) => {
    let run = statements.get(connection);
    if (!run) statements.set(connection, (run = compile(build(connection), name)));
    return run(values);
  };
}
