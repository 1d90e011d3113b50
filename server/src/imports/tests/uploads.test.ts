import { deleteAccount } from '@flipwright/core/api/account';
import * as api from '@flipwright/core/api/imports';
import { geocode } from '@flipwright/core/api/properties';
import { IMPORT_LIMITS } from '@flipwright/core/imports';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../infra/clock';
import { jobs } from '../../infra/schema';
import type { TestUser } from '../../testing/client';
import { TEST_PASSWORD, type TestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { uploads } from '../schema';
import { importUploadJob, previewUploadJob } from '../uploads/work';
import { fixture, ONE_SALE, upload } from './fixtures';

const found = async (user: TestUser, q: string) => (await user.call(geocode, { q })).results.map(({ label }) => label);
const datasetsOf = async (user: TestUser) => (await user.call(api.getMarketData, {})).datasets;

// These run the jobs on this thread, which spares each the start of a worker.
async function previewed(server: TestServer, user: TestUser, content?: string) {
  const { id } = await upload(user, content);
  await previewUploadJob.run(server.services, id);
  return user.call(api.getUpload, { id });
}

async function imported(server: TestServer, user: TestUser, id: string) {
  await user.call(api.confirmUpload, { id });
  await importUploadJob.run(server.services, id);
  return user.call(api.getUpload, { id });
}

async function start(role: 'member' | 'admin' = 'member') {
  const server = await startTestServer();
  return { server, user: await server.addUser({ role }), other: await server.addUser() };
}

test("a member's file is previewed, confirmed and imported by the job queue, for that member alone", async () => {
  const { server, user, other } = await start();
  const { id } = await upload(user, fixture('redfin-sold.csv'), 'sold.csv');
  expect((await user.attempt(api.confirmUpload, { id })).status).toBe(409);
  await server.runJobs();
  expect((await user.call(api.getUpload, { id })).preview).toMatchObject({
    obstacle: null,
    mapping: { saleDate: 'SOLD DATE', sqft: 'SQUARE FEET' },
    examples: [{ label: '14 Quillfeather Ln, Tarnwick MA', event: 'Sold Mar 17, 2026', price: 512_000 }, {}, {}],
    report: {
      rows: 7,
      sales: 4,
      usableSales: 3,
      undated: 1,
      skippedRows: 2,
      firstSaleDate: '2026-02-09',
      places: [{ name: 'Tarnwick, MA', count: 5 }],
    },
  });
  expect(await datasetsOf(user)).toEqual([]);

  await Promise.all([user.call(api.confirmUpload, { id }), user.call(api.confirmUpload, { id })]);
  await server.runJobs();
  expect(await user.call(api.getUpload, { id })).toMatchObject({ status: 'imported', wasAlreadyImported: false });
  expect(await user.call(api.getMarketData, {})).toMatchObject({
    datasets: [{ name: 'sold.csv', isPrivate: true }],
    uploads: [],
  });
  expect(await found(user, '14 quillf')).toHaveLength(1);
  expect([await datasetsOf(other), await found(other, '14 quillf'), await server.services.files.keys()]).toEqual([
    [],
    [],
    [],
  ]);
});

test("an admin's file serves everyone until it is removed, and a second import of it changes nothing", async () => {
  const { server, user, other } = await start('admin');
  await imported(server, user, (await previewed(server, user)).id);
  expect(await imported(server, user, (await previewed(server, user)).id)).toMatchObject({
    status: 'imported',
    wasAlreadyImported: true,
  });
  const [dataset, ...more] = await datasetsOf(other);
  expect([dataset?.isPrivate, more, await found(other, '12 quill')]).toEqual([false, [], ['12 Quill Ct, Tarnwick AZ']]);

  expect((await other.attempt(api.removeOwnDataset, { id: dataset?.id })).status).toBe(404);
  await user.call(api.removeSharedDataset, { id: dataset?.id });
  expect(await found(other, '12 quill')).toEqual([]);
});

test('the preview asks for what the file leaves open, and the mapping is remembered for its owner', async () => {
  const { server, user, other } = await start();
  const file = 'Where,Paid,When\n5 Quill Ct,300000,3/4/2024\n';
  const { id, preview } = await previewed(server, user, file);
  expect(preview?.obstacle?.choice).toBe('mapping');
  expect((await user.attempt(api.confirmUpload, { id })).status).toBe(409);

  const mapping = { address: 'Where', salePrice: 'Paid', saleDate: 'When' };
  const obstacles = [];
  for (const more of [{}, { dateOrder: 'mdy' }, { dateOrder: 'mdy', place: 'Tarnwick, AZ' }] as const) {
    await user.call(api.chooseForUpload, { id, choices: { mapping, ...more } });
    await previewUploadJob.run(server.services, id);
    obstacles.push((await user.call(api.getUpload, { id })).preview?.obstacle?.choice);
  }
  expect(obstacles).toEqual(['dateOrder', 'place', undefined]);
  await imported(server, user, id);
  expect(await datasetsOf(user)).toMatchObject([{ lastSaleDate: '2024-03-04', places: ['Tarnwick AZ'] }]);

  const next = 'WHEN,WHERE,PAID\n3/14/2024,7 Quill Ct,310000\n';
  expect((await previewed(server, user, next)).preview?.mapping).toEqual({
    address: 'WHERE',
    salePrice: 'PAID',
    saleDate: 'WHEN',
  });
  expect((await previewed(server, other, next)).preview?.mapping).toEqual({});
});

test('the preview says what is missing, and that listings look old', async () => {
  const { server, user } = await start();
  const reportOf = async (name: string) => (await previewed(server, user, fixture(name))).preview?.report;
  expect((await reportOf('mls-grid.csv'))?.missingColumns).toEqual(['sale date', 'latitude', 'longitude']);
  expect((await reportOf('redfin-for-sale.csv'))?.warnings).toEqual([
    expect.stringContaining('dates from about Mar 7, 2026'),
  ]);
});

test('an unreadable file fails with the cause', async () => {
  const { server, user } = await start();
  expect(await previewed(server, user, '')).toMatchObject({ status: 'failed', error: 'This file is empty.' });
});

test('a file of several parts is read whole', async () => {
  const { server, user } = await start();
  const rows = Array.from({ length: 500 }, (_, index) => `${index} Peña Ct,85201,${'é'.repeat(5000)}\n`);
  const { preview } = await previewed(server, user, `address,zip,notes\n${rows.join('')}`);
  expect([preview?.report?.otherHomes, (await server.services.files.keys()).length]).toEqual([500, 2]);
});

test('an import that is discarded while it runs leaves nothing', async () => {
  const { server, user } = await start();
  const { id } = await previewed(server, user);
  await user.call(api.confirmUpload, { id });
  const { files } = server.services;
  const get = async (key: string) => (await user.attempt(api.discardUpload, { id }), files.get(key));
  await importUploadJob.run({ ...server.services, files: { ...files, get } }, id);
  expect([await datasetsOf(user), await found(user, '12 quill')]).toEqual([[], []]);
});

test('an import that was cut short is taken up again, but not for ever', async () => {
  const { server, user } = await start();
  const afterStarts = async (starts: number, content: string) => {
    const { id } = await previewed(server, user, content);
    await user.call(api.confirmUpload, { id });
    await server.services.db.transaction(async (tx) => tx.update(uploads).set({ starts, progress: 0.6 }));
    await importUploadJob.run(server.services, id);
    return (await user.call(api.getUpload, { id })).status;
  };
  expect([await afterStarts(1, ONE_SALE), await afterStarts(5, fixture('reso.json'))]).toEqual(['imported', 'failed']);
  expect(await datasetsOf(user)).toHaveLength(1);
});

test('unconfirmed uploads go when there are too many, after a day, and with the account', async () => {
  const { server, user, other } = await start();
  const storedFiles = async () => (await server.runJobs(), (await server.services.files.keys()).length);
  for (let count = 0; count <= IMPORT_LIMITS.unfinishedUploads; count++) await previewed(server, user);
  await previewed(server, other);
  await server.services.db.transaction(async (tx) => tx.delete(jobs).where(eq(jobs.name, previewUploadJob.name)));
  expect(await storedFiles()).toBe(IMPORT_LIMITS.unfinishedUploads + 1);
  await user.call(deleteAccount, { password: TEST_PASSWORD });
  expect(await storedFiles()).toBe(1);
  server.advanceClock(25 * HOUR_MS);
  expect(await storedFiles()).toBe(0);
});
