import { Column, is } from 'drizzle-orm';
import type { Reader } from './database';
import { DIALECT } from './dialect';

type Values = Record<string, unknown>;
type Run<Result> = (values?: Values) => Promise<Result> | Result;

interface Builder<Result> {
  prepare(name?: string): { execute(values?: Values): Promise<Result> };
}

/** What drizzle's statement also has, on SQLite. */
interface SqliteStatement {
  fields?: { path: string[]; field: unknown }[];
  values(values?: Values): unknown[][];
}

/** Drizzle works out each cell's column anew, which costs as much as the query. Plain columns need none of that. */
function plainColumnReader(statement: SqliteStatement): Run<Values[]> | undefined {
  const { fields = [] } = statement;
  const columns = fields.flatMap(({ path, field }) => (path.length === 1 && is(field, Column) ? [field] : []));
  if (columns.length === 0 || columns.length < fields.length) return undefined;
  const names = fields.flatMap(({ path }) => path);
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
  const statement = builder.prepare(name);
  const read = DIALECT === 'sqlite' && plainColumnReader(statement as unknown as SqliteStatement);
  return read ? (read as Run<Result>) : (values) => statement.execute(values);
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
