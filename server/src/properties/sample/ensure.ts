import { daysBetween } from '@flipwright/core/calendar';
import { HOUR_MS } from '../../infra/clock';
import type { Job } from '../../infra/jobs/job';
import { enqueue } from '../../infra/jobs/queue';
import type { Services } from '../../infra/services';
import { visibleDatasets } from '../datasets';
import { storeDataset } from '../store-dataset';
import { sampleRecords } from './mesa';

const REBUILD_AFTER_DAYS = 30;

async function sampleState(services: Services): Promise<'missing' | 'old' | 'fresh'> {
  const sample = (await visibleDatasets(services, null)).find((dataset) => dataset.isSample);
  if (!sample) return 'missing';
  return daysBetween(sample.age.importedOn, services.clock.today()) < REBUILD_AFTER_DAYS ? 'fresh' : 'old';
}

/** Builds the sample market if there is none or it is a month old. Otherwise it costs one small query. */
export async function ensureSampleMarket(services: Services): Promise<void> {
  if ((await sampleState(services)) === 'fresh') return;
  const records = sampleRecords(services.clock.today());
  await storeDataset(services, { name: 'Sample market', ownerId: null, isSample: true }, [records]);
}

export const buildSampleJob: Job<null> = { name: 'build-sample-market', inWorker: true, run: ensureSampleMarket };

/** For a server that stays up longer than a month. */
export const refreshSampleJob: Job<null> = {
  name: 'refresh-sample-market',
  everyMs: 24 * HOUR_MS,
  async run(services) {
    if ((await sampleState(services)) !== 'old') return;
    await services.db.transaction((tx) => enqueue(services, tx, buildSampleJob, { key: 'sample', input: null }));
  },
};
