import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { tryLock } from '../../infra/database/locks';
import { readMigrations } from '../../infra/database/migrations';
import type { Settings } from '../../infra/settings';
import { restoreBackup } from '../restore';
import { openForUse } from '../upgrade';
import { flipwright } from './command';
import { blankInstall, contentsOf, pathIn, query, smallInstall } from './installs';

const PRESENT = readMigrations({ DATABASE_URL: process.env.DATABASE_URL });
const NEXT = [...PRESENT, ['alter table secrets add column note text', "update secrets set note = 'upgraded'"]];
const backupsOf = (settings: Settings) => readdir(pathIn(settings, 'backups'));

test('both databases have the same number of migrations', () => {
  expect(readMigrations({ DATABASE_URL: 'postgres://unused' })).toHaveLength(readMigrations({}).length);
});

test('of several that upgrade at once, one does, after a backup that both versions restore', async () => {
  const settings = await smallInstall('kept');
  const before = await contentsOf(settings);
  await mkdir(pathIn(settings, 'backups'));
  await writeFile(pathIn(settings, 'backups/before-upgrade-killed.tar.gz.partial'), '');
  for (const lock of await Promise.all([1, 2, 3].map(() => openForUse(settings, NEXT)))) await lock.release();
  const after = await contentsOf(settings);
  expect(after.rows.secrets).toEqual([expect.stringContaining('"note":"upgraded"')]);

  const names = await backupsOf(settings);
  expect(names).toEqual([expect.stringMatching(/^before-upgrade-/)]);
  const copy = await blankInstall();
  await restoreBackup(copy, pathIn(settings, `backups/${names[0]}`));
  expect(await contentsOf(copy)).toEqual(before);
  await restoreBackup(copy, pathIn(settings, `backups/${names[0]}`), { force: true, migrations: NEXT });
  expect(await contentsOf(copy)).toEqual(after);
});

test('nothing is upgraded if a step fails, the backup fails or the older version is running', async () => {
  const settings = await smallInstall('kept');
  const before = await contentsOf(settings);
  const older = await openForUse(settings);
  await expect(openForUse(settings, NEXT)).rejects.toThrow('an older version is using it');
  await older.release();
  await expect(openForUse(settings, [...NEXT, ['drop table no_such_table']])).rejects.toThrow('no_such_table');
  expect(await contentsOf(settings)).toEqual(before);

  const blocked = await smallInstall('kept');
  await writeFile(pathIn(blocked, 'backups'), '');
  await expect(openForUse(blocked, NEXT)).rejects.toThrow('No backup was written');
  expect(await contentsOf(blocked)).toEqual(before);
});

test('a database from a newer version is refused', async () => {
  const settings = await smallInstall('kept', NEXT);
  const before = await contentsOf(settings);
  const { code, stderr } = await flipwright(settings, 'serve');
  expect([code, stderr]).toEqual([1, expect.stringContaining('from a newer version of Flipwright')]);
  expect(await contentsOf(settings)).toEqual(before);
});

test('two commands that start at once on a new database both work', async () => {
  const settings = await blankInstall();
  const results = await Promise.all([1, 2].map(() => flipwright(settings, 'datasets')));
  expect(results).toMatchObject([{ code: 0 }, { code: 0 }]);
  await expect(backupsOf(settings)).rejects.toThrow('ENOENT');
  if (!settings.DATABASE_URL) expect((await stat(pathIn(settings, 'flipwright.db'))).mode & 0o777).toBe(0o600);
});

test.runIf(process.env.DATABASE_URL)('a server that loses its connection takes its lock again', async () => {
  const settings = await smallInstall('kept');
  const lock = await openForUse(settings);
  const holders = `from pg_locks where locktype = 'advisory'
    and database = (select oid from pg_database where datname = current_database())`;
  expect(await query(settings, `select pg_terminate_backend(pid, 20000) as ended ${holders}`)).toEqual([
    [{ ended: 1 }],
  ]);
  await expect.poll(() => query(settings, `select 1 ${holders}`), { timeout: 30_000 }).not.toEqual([[]]);
  expect(await tryLock(settings, 'use', 'alone')).toBeNull();
  await lock.release();
  await (await tryLock(settings, 'use', 'alone'))!.release();
});
