import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { addDealPhoto, deleteDealPhoto } from '@flipwright/core/api/deal-records';
import { listDeals } from '@flipwright/core/api/deals';
import { getServerHealth } from '@flipwright/core/api/operations';
import { expect, test } from 'vitest';
import { inventedPhoto } from '../../deals/tests/fixtures';
import { MINUTE_MS } from '../../infra/clock';
import { readSettings } from '../../infra/settings';
import { assembleCast } from '../../testing/access-case';
import { TestClient } from '../../testing/client';
import { seedMarket } from '../../testing/market';
import { townRecords } from '../../testing/valuation';
import { startTestServer } from '../../testing/vitest';
import { saveInventedDeal } from '../../testing/worksheets';
import { ALL_ACCESS_CASES } from '../../tests/access-cases';
import { writeArchive } from '../archive';
import { writeBackup } from '../backup';
import { moveToPostgres } from '../move';
import { readInstall } from '../read-install';
import { restoreBackup } from '../restore';
import { environmentOf, flipwright } from './command';
import { blankInstall, contentsOf, onSqlite, pathIn, query, smallInstall } from './installs';

/** A server on which something has been saved through every feature, with a table of more than one batch. */
async function busyServer() {
  const server = await startTestServer();
  const cast = await assembleCast(server, 'owner');
  await seedMarket(server, townRecords({ homeCount: 1100 }));
  for (const { endpoint, setUp, upload } of ALL_ACCESS_CASES) {
    if (
      !['post', 'put'].includes(endpoint.method) ||
      /^\/(auth|me|invitation|second-factor-policy)\b/.test(endpoint.path)
    )
      continue;
    const caller = /staff|admin/i.test(endpoint.access) ? cast.admin : cast.owner;
    await caller.attempt(endpoint, await setUp(cast), await upload?.());
  }
  const awkward = 'Zoë 🏠 "{a,b}" \\ \n NULL';
  await server.addUser({ name: awkward });
  // A counter that is ahead of its table's rows.
  await query(server.services.settings, 'delete from audit_log where id = (select max(id) from audit_log)');
  return { ...cast, settings: server.services.settings };
}

test(
  'a restored backup, and a move to PostgreSQL, have every row, counter and file',
  { timeout: 180_000 },
  async () => {
    const { settings, owner, admin } = await busyServer();
    const original = await contentsOf(settings);
    expect(Object.values(original.rows).filter((rows) => rows.length > 0).length).toBeGreaterThan(30);
    expect(Object.keys(original.files).length).toBeGreaterThan(1);
    const path = pathIn(settings);
    expect((await admin.call(getServerHealth, {})).lastBackupAt).toBeNull();
    expect(await flipwright(settings, 'backup', path)).toMatchObject({ code: 0, stderr: '' });
    expect((await stat(path)).mode & 0o777).toBe(0o600);
    expect((await admin.call(getServerHealth, {})).lastBackupAt).not.toBeNull();

    let copy = await blankInstall();
    expect(await flipwright(copy, 'restore', path)).toMatchObject({ code: 0, stderr: '' });
    expect(await contentsOf(copy)).toEqual(original);

    if (settings.DATABASE_URL) {
      copy = await blankInstall();
      await restoreBackup(onSqlite(copy), path);
      const beforeMove = await contentsOf(onSqlite(copy));
      expect({ ...beforeMove, indexes: original.indexes }).toEqual(original);
      expect(await flipwright(copy, 'move-to-postgres')).toMatchObject({ code: 0, stderr: '' });
      expect(await contentsOf(copy)).toEqual(original);
      expect(await contentsOf(onSqlite(copy))).toEqual(beforeMove);
      await expect(moveToPostgres(copy)).rejects.toThrow('There is data here already');
    }

    const ownerThere = new TestClient((await startTestServer({ environment: environmentOf(copy) })).url, owner.token);
    expect(await ownerThere.call(listDeals, {})).toEqual(await owner.call(listDeals, {}));
    await saveInventedDeal(ownerThere);
  },
);

test('a backup is of one moment, while rows and files are added and deleted', async () => {
  const server = await startTestServer();
  const { settings, files } = server.services;
  const member = await server.addUser();
  const photo = { id: (await saveInventedDeal(member)).id, photoId: 'front' };
  await member.call(addDealPhoto, photo, await inventedPhoto());
  const before = await contentsOf(settings);

  await readInstall(settings, (pieces) =>
    writeArchive(
      pathIn(settings),
      (async function* () {
        for await (const piece of pieces) {
          yield piece;
          if (piece.kind !== 'header') continue;
          await member.call(deleteDealPhoto, photo);
          await member.call(addDealPhoto, { ...photo, photoId: 'back' }, await inventedPhoto());
          await saveInventedDeal(member);
          await server.runJobs();
        }
      })(),
    ),
  );
  const copy = await blankInstall();
  await restoreBackup(copy, pathIn(settings));
  expect(await contentsOf(copy)).toEqual(before);

  server.advanceClock(MINUTE_MS);
  await server.runJobs();
  expect(await files.keys()).toHaveLength(1);
  expect(await files.keys()).not.toEqual(Object.keys(before.files));
});

test('a backup replaces a file only when asked, and a failed one leaves nothing', async () => {
  const settings = await smallInstall('kept');
  const path = pathIn(settings);
  await writeFile(path, 'older');
  await expect(writeBackup(settings, path)).rejects.toThrow('--force');
  await expect(writeBackup(settings, `${path}/inside-a-file`)).rejects.toThrow('No backup was written');
  await expect(writeBackup(settings, pathIn(settings, 'x'.repeat(300)))).rejects.toThrow('No backup was written');
  expect(await readFile(path, 'utf8')).toBe('older');
  expect(await writeBackup(settings, path, { force: true })).toEqual({ rows: 1, files: 1 });
  expect((await readdir(settings.DATA_DIR)).filter((name) => name.includes('partial'))).toEqual([]);
});

test('there is no backup of a place with no data', async () => {
  const settings = await blankInstall();
  const { code, stderr } = await flipwright(settings, 'backup', pathIn(settings));
  expect([code, stderr]).toEqual([1, expect.stringContaining('There is no Flipwright data')]);
  expect(await readdir(settings.DATA_DIR)).toEqual([]);
  await expect(moveToPostgres(readSettings({ DATA_DIR: settings.DATA_DIR }))).rejects.toThrow('Set DATABASE_URL');
});
