import type { Reader } from './database';

interface Statement<Result> {
  execute(values?: Record<string, unknown>): Promise<Result>;
}

let statementCount = 0;

/** For hot paths: drizzle takes longer to build a query than SQLite takes to run it. Use `sql.placeholder`. */
export function prepared<Connection extends Reader, Result>(
  build: (connection: Connection) => { prepare(name?: string): Statement<Result> },
): (connection: Connection, values?: Record<string, unknown>) => Promise<Result> {
  const name = `statement_${statementCount++}`;
  const statements = new WeakMap<Connection, Statement<Result>>();
  return async (connection, values) => {
    let statement = statements.get(connection);
    if (!statement) statements.set(connection, (statement = build(connection).prepare(name)));
    return statement.execute(values);
  };
}
