import { mkdir, readdir, readFile, utimes, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { expect, test } from 'vitest';
import { listDatasets } from '../../properties/datasets';
import { readProperty } from '../../properties/read-property';
import type { TestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { importInbox, inboxFolder } from '../inbox';
import { fixture } from './fixtures';

async function drop({ services }: TestServer, name: string, content: string, minutesAgo = 1) {
  const path = join(inboxFolder(services), name);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, content);
  const time = new Date(Date.now() - minutesAgo * 60_000);
  await utimes(path, time, time);
}

test('files in the inbox are imported once, oldest first, and a folder gives its files their place', async () => {
  const server = await startTestServer();
  const { services } = server;
  await drop(server, 'Tarnwick, MA/sales.csv', fixture('county-sales.csv'), 3);
  await drop(server, 'Tarnwick, MA/points.csv', fixture('county-points.csv'), 2);
  await drop(server, 'a-redfin.csv', fixture('redfin-sold.csv'));
  await drop(server, 'coming.csv.part', 'address,beds\n');
  await importInbox(services);
  await importInbox(services);

  expect((await listDatasets(services, null)).map(({ name }) => name)).toEqual([
    'a-redfin.csv',
    'points.csv',
    'sales.csv',
  ]);
  expect(await readProperty(services, null, { address: '33 Quillfeather Ln, Tarnwick MA' })).toMatchObject({
    lat: 42.49102,
  });
  expect((await readdir(inboxFolder(services))).sort()).toEqual(['Tarnwick, MA', 'coming.csv.part', 'imported']);
});

test('a refused file is set aside with the reason, and does not hold up the next', async () => {
  const server = await startTestServer();
  await drop(server, 'no-place.csv', fixture('county-sales.csv'), 3);
  await drop(server, 'page.csv', '<html>', 2);
  await drop(server, 'good.csv', fixture('redfin-sold.csv'));
  await importInbox(server.services);

  const refused = join(inboxFolder(server.services), 'refused');
  const notes = (await readdir(refused)).filter((name) => name.endsWith('.why.txt')).sort();
  expect(await Promise.all(notes.map((name) => readFile(join(refused, name), 'utf8')))).toEqual([
    expect.stringContaining('a folder of the inbox that is named for its place'),
    expect.stringContaining('a web page'),
  ]);
  expect(await listDatasets(server.services, null)).toMatchObject([{ name: 'good.csv' }]);
});
