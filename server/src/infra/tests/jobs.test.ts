import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/vitest';
import { HOUR_MS, MINUTE_MS } from '../clock';
import type { Job } from '../jobs/job';
import { enqueue, LEASE_MS, schedule, takeLease } from '../jobs/queue';
import { secrets } from '../schema';

async function serverWith(choices: Partial<Job<string>>, onRun: (input: string) => unknown = () => undefined) {
  const runs: string[] = [];
  const job: Job<string> = {
    name: 'chore',
    run: async (_services, input) => runs.push(input) && onRun(input),
    ...choices,
  };
  const server = await startTestServer({ parts: { features: [{ routes: [], jobs: [job] }] } });
  const { services } = server;
  const ask = (input: string) => services.db.transaction((tx) => enqueue(services, tx, job, { key: 'same', input }));
  return { ...server, job, runs, ask };
}

test('waiting requests become one run, and a request during a run is not lost', async () => {
  const server = await serverWith({}, (input) => input === 'second' && server.ask('third'));
  await server.ask('first');
  await server.ask('second');
  await server.runJobs();
  expect(server.runs).toEqual(['second', 'third']);
});

test('a job whose server died runs again once its lease is over', async () => {
  const server = await serverWith({});
  await server.ask('only');
  await takeLease(server.services, 'chore');
  await server.runJobs();
  expect(server.runs).toEqual([]);
  server.advanceClock(LEASE_MS);
  await server.runJobs();
  expect(server.runs).toEqual(['only']);
});

test('a restart neither hastens nor delays a recurring job', async () => {
  const server = await serverWith({ everyMs: 6 * HOUR_MS });
  const runCounts = [];
  for (const wait of [0, 6 * HOUR_MS - MINUTE_MS, MINUTE_MS]) {
    server.advanceClock(wait);
    await schedule(server.services, [server.job]);
    await server.runJobs();
    runCounts.push(server.runs.length);
  }
  expect(runCounts).toEqual([1, 1, 2]);
});

test('simultaneous transactions lose no update, and a failed one leaves nothing', async () => {
  const { db } = (await startTestServer()).services;
  const isCounter = eq(secrets.name, 'counter');
  await db.transaction(async (tx) => void (await tx.insert(secrets).values({ name: 'counter', value: '0' })));
  const increments = Array.from({ length: 30 }, (_, index) =>
    db.transaction(async (tx) => {
      const [row] = await tx.select().from(secrets).where(isCounter);
      await tx
        .update(secrets)
        .set({ value: String(Number(row!.value) + 1) })
        .where(isCounter);
      if (index % 3 === 0) throw new Error('changed its mind');
    }),
  );
  await Promise.allSettled(increments);
  expect(await db.read.select().from(secrets).where(isCounter)).toEqual([{ name: 'counter', value: '20' }]);
});
