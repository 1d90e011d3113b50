import type { Feature } from '../infra/feature';

/** Every job runs on the test's own thread, as starting a worker for each of many would take most of the time. */
export const withoutWorkers = (features: readonly Feature[]) =>
  features.map((feature) => ({ ...feature, jobs: feature.jobs?.map((job) => ({ ...job, inWorker: false })) }));
