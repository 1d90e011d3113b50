import { confirmUpload, getMarketData, getUpload, uploadFile } from '@flipwright/core/api/imports';
import { expect, test } from 'vitest';
import { importsFeature } from '../imports';
import { ONE_SALE } from '../imports/tests/fixtures';
import { infraFeature } from '../infra';
import { HOUR_MS, MINUTE_MS } from '../infra/clock';
import type { Job } from '../infra/jobs/job';
import { enqueue, LEASE_MS, takeLease } from '../infra/jobs/queue';
import { queueMail } from '../infra/mail/outbox';
import { jobs } from '../infra/schema';
import { propertiesFeature } from '../properties';
import type { TestServer } from '../testing/server';
import { startTestServer } from '../testing/vitest';
import { withoutWorkers } from './without-workers';

const lostConnection = () => new Error('Connection terminated unexpectedly');

/** Makes the chosen writes fail: before they begin, or once they have landed, as when only the answer is lost. */
function failWrites({ services: { db } }: TestServer, when: 'before' | 'after', isChosen: (count: number) => boolean) {
  const { transaction } = db;
  let count = 0;
  db.transaction = async (work) => {
    if (!isChosen(++count)) return transaction(work);
    if (when === 'after') await transaction(work);
    throw lostConnection();
  };
  return () => ((db.transaction = transaction), count);
}

test.for(['before', 'after'] as const)(
  'an import survives a connection lost %s any one of its writes',
  async (when) => {
    const server = await startTestServer({
      environment: { LOG_LEVEL: 'silent' },
      parts: { features: withoutWorkers([infraFeature, propertiesFeature, importsFeature]) },
    });
    async function workTheQueue() {
      for (let tries = 0; tries < 2; tries++, server.advanceClock(LEASE_MS))
        await server.runJobs({ allowFailures: true });
    }
    for (let moment = 1, writeCount = Infinity; moment <= writeCount; moment++) {
      const member = await server.addUser();
      const restore = failWrites(server, when, (count) => count === moment);
      const { status } = await member.attempt(uploadFile, { fileName: 'homes.csv' }, ONE_SALE);
      expect([200, 503]).toContain(status);
      if ((await member.call(getMarketData, {})).uploads.length === 0)
        await member.call(uploadFile, { fileName: 'homes.csv' }, ONE_SALE);
      const { id } = (await member.call(getMarketData, {})).uploads[0]!;
      await workTheQueue();
      if ((await member.attempt(confirmUpload, { id })).status === 503) await member.call(confirmUpload, { id });
      await workTheQueue();
      writeCount = restore();
      expect(await member.call(getUpload, { id }), `write ${moment}`).toMatchObject({ status: 'imported' });
      expect((await member.call(getMarketData, {})).datasets, `write ${moment}`).toMatchObject([
        { counts: { rows: 1 } },
      ]);
    }
    server.advanceClock(2 * HOUR_MS);
    await server.runJobs();
    expect(await server.services.files.keys()).toEqual([]);
  },
);

test('mail that was sent just as the database went away is not sent again', async () => {
  const server = await startTestServer();
  const { services } = server;
  const letter = { subject: 'Once', paragraphs: [] };
  await services.db.transaction((tx) => queueMail(services, tx, { userId: null, email: 'a@example.com' }, letter));
  let failures = 0;
  failWrites(server, 'before', () => server.sentMail.length > 0 && ++failures <= 2);
  await server.runJobs({ allowFailures: true });
  server.advanceClock(HOUR_MS);
  await server.runJobs();
  expect([server.sentMail.length, failures > 2]).toEqual([1, true]);
});

async function serverAsked(run: Job<null>['run']) {
  const job = { name: 'chore', run, retryDelaysMs: [] };
  const server = await startTestServer({ parts: { features: [{ routes: [], jobs: [job] }] } });
  await server.services.db.transaction((tx) => enqueue(server.services, tx, job, { key: 'only', input: null }));
  return server;
}

test('an outage uses up none of a job’s retries', async () => {
  let runs = 0;
  const server = await serverAsked(async () => (++runs <= 8 ? Promise.reject(lostConnection()) : null));
  for (let tries = 0; tries < 12; tries++, server.advanceClock(MINUTE_MS))
    await server.runJobs({ allowFailures: true });
  expect(runs).toBe(9);
});

test('a job that stalled past its lease is told to stop, and leaves the new holder’s lease alone', async () => {
  let successor: string | undefined;
  const server = await serverAsked(async (services, _input, signal) => {
    server.advanceClock(LEASE_MS);
    successor = (await takeLease(services, 'chore'))?.leaseId;
    await new Promise((resolve) => signal!.addEventListener('abort', resolve));
  });
  await server.runJobs();
  expect(successor).toBeDefined();
  expect(await server.services.db.read.select().from(jobs)).toMatchObject([{ leaseId: successor }]);
});
