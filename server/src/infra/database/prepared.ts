import { sql, type Placeholder } from 'drizzle-orm';
import type { Reader } from './database';
import { DIALECT } from './dialect';
import { directRunner, type DrizzleStatement, type SqliteRunner, type Values } from './sqlite-statement';

type Run<Result> = (values?: Values) => Promise<Result> | Result;

interface Builder<Result> {
  prepare(name?: string): { execute(values?: Values): Promise<Result> };
}

function compile<Result>(builder: Builder<Result>, name: string, sqliteRunner: SqliteRunner): Run<Result> {
  const statement = builder.prepare(name);
  const run = DIALECT === 'sqlite' && sqliteRunner(statement as unknown as DrizzleStatement);
  return run ? (run as Run<Result>) : (values) => statement.execute(values);
}

/** It is filled from that place in a list, which is far quicker than by name when there are many. */
export const numberedSlot = (at: number): Placeholder => sql.placeholder(String(at));

let statementCount = 0;

/** For hot paths: drizzle takes longer to build a query than SQLite takes to run it. Use `sql.placeholder`. */
export function prepared<Connection extends Reader, Result>(
  build: (connection: Connection) => Builder<Result>,
  sqliteRunner: SqliteRunner = directRunner,
): (connection: Connection, values?: Values) => Promise<Result> {
  const name = `statement_${statementCount++}`;
  const statements = new WeakMap<Connection, Run<Result>>();
  return async (connection, values) => {
    let run = statements.get(connection);
    if (!run) statements.set(connection, (run = compile(build(connection), name, sqliteRunner)));
    return run(values);
  };
}
