import Sqlite from 'better-sqlite3';
import { eq, sql } from 'drizzle-orm';
import { drizzle } from 'drizzle-orm/better-sqlite3';
import { expect, test } from 'vitest';
import { sessions, users } from '../../accounts/schema';
import { startTestServer } from '../../testing/vitest';
import type { Reader } from '../database/database';
import { prepared } from '../database/prepared';
import { withStableLimits } from '../database/stable-limits';

const SELECTS = {
  'a whole table, with its booleans, JSON and nulls': (db: Reader) => db.select().from(users).orderBy(users.id),
  'columns of two tables': (db: Reader) =>
    db
      .select({ role: users.role, passed: sessions.passedSecondFactor })
      .from(users)
      .leftJoin(sessions, sql`1 = 0`),
  'two whole tables': (db: Reader) =>
    db.select().from(users).innerJoin(sessions, eq(sessions.userId, users.id)).orderBy(users.id),
  'an expression, with a limit and an offset': (db: Reader) =>
    db
      .select({ name: sql<string>`upper(${users.name})` })
      .from(users)
      .orderBy(users.name)
      .limit(1)
      .offset(1),
};

test.each(Object.entries(SELECTS))('a prepared select of %s gives what the plain one does', async (_name, select) => {
  const server = await startTestServer();
  await server.addUser();
  await server.addUser({ emailConfirmed: false });
  const db = server.services.db.read;
  const expected = await select(db);
  expect(expected.length).toBeGreaterThan(0);
  expect(await prepared<Reader, unknown>(select)(db)).toEqual(expected);
});

test('no bare bound limit reaches SQLite', () => {
  const connection = withStableLimits(new Sqlite(':memory:'));
  const query = drizzle(connection)
    .select({ one: sql`1` })
    .from(sql`(select 1)`)
    .limit(5)
    .toSQL();
  expect(connection.prepare(query.sql).source).toMatch(/limit \? \+ 0$/);
  connection.close();
});
