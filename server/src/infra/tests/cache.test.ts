import { expect, test } from 'vitest';
import { users } from '../../accounts/schema';
import { openServices } from '../../open-services';
import { startTestServer } from '../../testing/vitest';
import { keptUntilWrite } from '../database/cache';

test('a kept read sees every write, from this connection or another', async () => {
  const server = await startTestServer();
  const { db, settings } = server.services;
  await server.addUser();
  const other = await openServices(settings);
  const name = keptUntilWrite(async (reader, _key: null) => (await reader.select().from(users))[0]?.name);
  for (const [at, writer] of [db, other.db, other.db, db].entries()) {
    await name(db, null);
    await writer.transaction(async (tx) => tx.update(users).set({ name: `Name ${at}` }));
    expect(await name(db, null)).toBe(`Name ${at}`);
  }
  await other.db.close();
});
