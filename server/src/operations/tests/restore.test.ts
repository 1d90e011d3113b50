import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { sqliteFile } from '../../infra/database/sqlite-file';
import { openFileStore } from '../../infra/files/open-file-store';
import { writeArchive } from '../archive';
import { writeBackup } from '../backup';
import type { Piece } from '../pieces';
import { restoreBackup } from '../restore';
import { blankInstall, contentsOf, onSqlite, pathIn, query, smallInstall } from './installs';

async function backedUp(label: string) {
  const settings = await smallInstall(label);
  await writeBackup(settings, pathIn(settings));
  return { settings, path: pathIn(settings), contents: await contentsOf(settings) };
}

test('data is replaced only when asked, and can then be had back', async () => {
  const [theirs, settings] = [await backedUp('theirs'), await smallInstall('mine')];
  const mine = await contentsOf(settings);
  await expect(restoreBackup(settings, theirs.path)).rejects.toThrow('--force');
  expect(await contentsOf(settings)).toEqual(mine);

  await restoreBackup(settings, theirs.path, { force: true });
  expect(await contentsOf(settings)).toEqual(theirs.contents);
  const [wayBack] = await readdir(pathIn(settings, 'backups'));
  await restoreBackup(settings, pathIn(settings, `backups/${wayBack}`), { force: true });
  expect(await contentsOf(settings)).toEqual(mine);
});

test('a file that has lost its database is not overwritten unasked', async () => {
  const [{ path }, settings] = [await backedUp('deed'), await smallInstall('deed')];
  await query(settings, 'delete from secrets');
  await openFileStore(settings).put('deed', Buffer.from('another'));
  await expect(restoreBackup(settings, path)).rejects.toThrow('Another file is stored as deed');
});

test("someone else's table neither spoils a backup nor is lost to a restore", async () => {
  const settings = await smallInstall('kept');
  await query(settings, 'create table report (name text)', "insert into report values ('kept')");
  const contents = await contentsOf(settings);
  expect(await writeBackup(settings, pathIn(settings))).toEqual({ rows: 1, files: 1 });
  await restoreBackup(settings, pathIn(settings), { force: true });
  expect(await contentsOf(settings)).toEqual(contents);
});

test('a damaged backup is refused before anything is touched', async () => {
  const { settings, path, contents } = await backedUp('kept');
  const sound = await readFile(path);
  const tar = gunzipSync(sound);
  const damaged = [
    Buffer.alloc(0),
    Buffer.from('not a backup'),
    gzipSync(''),
    gzipSync('not a tar file'.repeat(100)),
    sound.subarray(0, sound.length / 2),
    sound.subarray(0, -1),
    sound.map((byte, at) => (at === sound.length >> 1 ? byte ^ 0xff : byte)),
    gzipSync(Buffer.from(tar.toString('latin1').replace('the file kept', 'the file lost'), 'latin1')),
    gzipSync(tar.subarray(0, tar.indexOf('sha256'))),
  ];
  for (const bytes of damaged) {
    await writeFile(path, bytes);
    await expect(restoreBackup(settings, path, { force: true })).rejects.toThrow('not a sound Flipwright backup');
  }
  expect(await contentsOf(settings)).toEqual(contents);
  expect(await readdir(settings.DATA_DIR)).not.toContain('backups');
});

test('a made-up backup with a right checksum changes nothing', async () => {
  const settings = await smallInstall('kept');
  const contents = await contentsOf(settings);
  const header: Piece = { kind: 'header', version: 1, takenAt: new Date().toISOString(), counters: {} };
  const rows = (name: string, columns: string[], ...rows: unknown[][]) =>
    ({ kind: 'rows', table: { name, columns }, rows }) as Piece;
  const cases: [Piece[], string | RegExp][] = [
    [[{ ...header, version: 9999 }], 'newer version'],
    [[rows('secrets', ['name', 'value'], ['a', 'b'])], 'not a sound'],
    [[header, header], 'not a sound'],
    [[header, { kind: 'file', key: '../outside', bytes: Buffer.from('x') }], 'not a sound'],
    [[header, rows('secrets', ['name', 'value'], ['a', { b: 1 }])], 'not a sound'],
    [[header, rows('secrets"; drop table users; --', ['name'], ['a'])], 'does not fit'],
    [[header, rows('secrets', ['name', 'value'], ['a', 'b'], ['a', 'c'])], 'does not fit'],
    [[header, rows('expert_turns', ['expert_id', 'turn'], ['nobody', 1])], /missing rows|foreign key/],
  ];
  for (const [at, [pieces, refusal]] of cases.entries()) {
    const path = pathIn(settings, `${at}.tar.gz`);
    await writeArchive(
      path,
      (async function* () {
        yield* pieces;
      })(),
    );
    await expect(restoreBackup(settings, path, { force: true })).rejects.toThrow(refusal);
  }
  expect(await contentsOf(settings)).toEqual(contents);
  expect(await readdir(settings.DATA_DIR)).not.toContain('outside');
});

test('a damaged SQLite file is set aside, not lost', async () => {
  const [{ path, contents }, settings] = [await backedUp('kept'), onSqlite(await blankInstall())];
  const wreck = 'no longer a database '.repeat(100);
  await writeFile(sqliteFile(settings.DATA_DIR), wreck);
  await expect(restoreBackup(settings, path)).rejects.toThrow('damaged');
  await restoreBackup(settings, path, { force: true });
  expect(await contentsOf(settings)).toMatchObject({ rows: contents.rows, files: contents.files });
  const [aside] = await readdir(pathIn(settings, 'backups'));
  expect(await readFile(sqliteFile(join(settings.DATA_DIR, 'backups', aside!)), 'utf8')).toBe(wreck);
});
