import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile } from 'node:fs/promises';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { getServerHealth } from '@flipwright/core/api/operations';
import { expect, onTestFinished, test } from 'vitest';
import { withServices } from '../../cli/with-services';
import { MINUTE_MS } from '../../infra/clock';
import { readIfPresent } from '../../infra/files/file-store';
import { openFileStore } from '../../infra/files/open-file-store';
import { deleteFileJob, discardFile } from '../../infra/files/stored-files';
import { queueMail } from '../../infra/mail/outbox';
import { readSettings, SETTING_NAMES } from '../../infra/settings';
import { NEWCOMER } from '../../testing/accounts';
import { runLeadsHere, seedTown } from '../../testing/leads';
import { daysAgo, seedMarket, soldHome } from '../../testing/market';
import { startTestServer } from '../../testing/vitest';
import { writeBackup } from '../backup';
import { settleFilesPlace } from '../files-place';
import { restoreBackup } from '../restore';
import { CLI, environmentOf } from './command';
import { contentsOf, pathIn, smallInstall } from './installs';

test('a running server bars a restore, and on SIGTERM finishes its request and leaves cleanly', async () => {
  const settings = await smallInstall('kept');
  // A tiny sample market spares the server from building the real one.
  await withServices((services) => seedMarket({ services }, [soldHome()], { isSample: true }), settings);
  const child = spawn(process.execPath, [CLI, 'serve'], {
    env: environmentOf(settings),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let url: string | undefined;
  for await (const line of createInterface(child.stdout)) if ((url = /ready at (\S+)/.exec(line)?.[1])) break;

  await writeBackup(settings, pathIn(settings));
  await expect(restoreBackup(settings, pathIn(settings), { force: true })).rejects.toThrow('Stop it first');

  const headers = { 'content-type': 'application/json', expect: '100-continue' };
  const signUp = request(`${url}/api/auth/sign-up`, { method: 'POST', headers });
  await once(signUp, 'continue');
  const exited = once(child, 'exit');
  child.kill('SIGTERM');
  const [response] = await once(signUp.end(JSON.stringify(NEWCOMER)), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exited).toEqual([0, null]);
  expect(await readdir(settings.DATA_DIR)).not.toContain('flipwright.db-wal');
  expect((await contentsOf(settings)).rows.users).toHaveLength(1);
});

test('a command ends cleanly when the reader of its output has left', async () => {
  const sales = fileURLToPath(new URL('../../imports/tests/fixtures/redfin-sold.csv', import.meta.url));
  const child = spawn(process.execPath, [CLI, 'value', '--sales', sales, '--subjects', sales]);
  child.stdout.destroy();
  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('health reports shared data, the lead run, the mail backlog and failing jobs', async () => {
  const refuse = () => Promise.reject(new Error('down'));
  const files = { put: refuse, get: refuse, delete: refuse, keys: refuse };
  const server = await startTestServer({ parts: { files, mailer: { send: refuse } } });
  const { services } = server;
  const admin = await server.addUser({ role: 'admin' });
  await services.db.transaction(async (tx) => {
    await discardFile(services, tx, 'stuck');
    await queueMail(services, tx, { userId: null, email: 'a@example.com' }, { subject: 'Hello', paragraphs: ['Hi'] });
  });
  for (let tries = 0; tries < 2; tries++) {
    await server.runJobs({ allowFailures: true });
    server.advanceClock(MINUTE_MS);
  }
  await seedTown(server);
  await seedMarket(server, [soldHome({ date: daysAgo(1) })], { ownerId: admin.user.id });
  await runLeadsHere(server);
  expect(await admin.call(getServerHealth, {})).toMatchObject({
    market: { datasetCount: 1, newestSale: daysAgo(30), listingsImportedAt: expect.any(String) },
    leads: { lastFinishedAt: expect.any(String), hasLastFailed: false },
    mail: { hasRelay: true, waitingCount: 1, failedCount: 0, waitingSince: expect.any(String) },
    failingJobs: [{ name: deleteFileJob.name, failures: 2 }],
  });
});

test('a file store gives back what was put, and on PostgreSQL to any server', async () => {
  const settings = await smallInstall('first');
  const elsewhere = settings.DATABASE_URL ? { DATA_DIR: pathIn(settings, 'other-machine') } : {};
  for (const place of [settings, { ...settings, S3_BUCKET: undefined }]) {
    const [here, there] = [openFileStore(place), openFileStore({ ...place, ...elsewhere })];
    const bytes = Buffer.from(Array.from({ length: 70_000 }, (_, at) => at));
    await here.put('deed', bytes);
    expect(bytes.equals(await there.get('deed'))).toBe(true);
    expect(await there.keys()).toContain('deed');
    await there.delete('deed');
    await there.delete('deed');
    expect(await readIfPresent(here, 'deed')).toBeNull();
  }
});

test.runIf(process.env.S3_BUCKET)('a server with other file settings than the rest does not start', async () => {
  const settings = await smallInstall('kept');
  await expect(settleFilesPlace({ ...settings, S3_SECRET_ACCESS_KEY: 'wrong' })).rejects.toThrow('Could not read');
  await expect(settleFilesPlace({ ...settings, S3_BUCKET: 'mistyped' })).rejects.toThrow('Could not read');
  await settleFilesPlace(settings);
  await settleFilesPlace(settings);
  const withoutBucket = { ...settings, S3_BUCKET: undefined };
  await expect(settleFilesPlace(withoutBucket)).rejects.toThrow('keeps its files in the bucket');
  await expect(writeBackup(withoutBucket, pathIn(settings))).rejects.toThrow('keeps its files in the bucket');
});

test('half a bucket is refused, and the manual has every setting', async () => {
  expect(() => readSettings({ S3_BUCKET: 'documents' })).toThrow(/S3_ENDPOINT.*S3_SECRET_ACCESS_KEY.*DATABASE_URL/);
  const manual = await readFile(new URL('../../../../docs/operating.md', import.meta.url), 'utf8');
  expect(SETTING_NAMES.filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});
