import { expect, test } from 'vitest';
import { healthChecks, type HealthFacts } from '..';

const WELL: HealthFacts = {
  at: '2026-06-30T12:00:00.000Z',
  market: { datasetCount: 2, newestSale: '2026-04-01', listingsImportedAt: '2026-06-23T12:00:00.000Z' },
  leads: { lastFinishedAt: '2026-06-30T06:00:00.000Z', hasLastFailed: false },
  mail: { hasRelay: true, waitingCount: 3, failedCount: 0, waitingSince: '2026-06-30T11:50:00.000Z' },
  lastBackupAt: '2026-06-28T12:00:00.000Z',
  failingJobs: [],
  storage: { database: 'SQLite', filesPlace: 'the data folder', freeBytes: 2e9 },
};

test.each<[Partial<HealthFacts>, string[]]>([
  [{}, []],
  [{ market: { ...WELL.market, newestSale: '2026-03-31' } }, ['market attention']],
  [{ market: { ...WELL.market, listingsImportedAt: '2026-06-23T11:00:00.000Z' } }, ['market attention']],
  [{ market: { datasetCount: 0, newestSale: null, listingsImportedAt: null } }, ['market attention']],
  [{ leads: { ...WELL.leads, hasLastFailed: true } }, ['leads failing']],
  [{ leads: { ...WELL.leads, lastFinishedAt: '2026-06-29T22:00:00.000Z' } }, ['leads failing']],
  [{ mail: { ...WELL.mail, hasRelay: false } }, ['mail attention']],
  [{ mail: { ...WELL.mail, waitingSince: '2026-06-30T11:40:00.000Z' } }, ['mail attention']],
  [{ mail: { ...WELL.mail, failedCount: 1 } }, ['mail failing']],
  [{ lastBackupAt: null }, ['backup attention']],
  [{ lastBackupAt: '2026-06-28T11:00:00.000Z' }, ['backup attention']],
  [{ failingJobs: [{ name: 'delete-file', failures: 4 }] }, ['jobs failing']],
  [{ storage: { ...WELL.storage, freeBytes: 1e9 } }, ['storage attention']],
])('with %j the problems are %j', (changes, expected) => {
  const checks = healthChecks({ ...WELL, ...changes });
  expect(checks.flatMap(({ id, problem }) => (problem ? `${id} ${problem.severity}` : []))).toEqual(expected);
});

test("ages are measured on the server's clock", () => {
  expect(healthChecks(WELL).find(({ id }) => id === 'leads')?.readings[0]?.value).toBe('6 hours ago');
});
