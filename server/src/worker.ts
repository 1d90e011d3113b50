import { parentPort, workerData } from 'node:worker_threads';
import { Clock } from './infra/clock';
import { resultOf, type WorkResult } from './infra/jobs/work-result';
import type { WorkOrder } from './infra/jobs/worker-thread';
import { openServices } from './open-services';

async function work({ taskName, input, settings, clockOffsetMs }: WorkOrder): Promise<WorkResult<unknown>> {
  const services = await openServices(settings, { clock: new Clock(clockOffsetMs) });
  try {
    const task = services.features
      .flatMap(({ jobs = [], tasks = [] }) => [...jobs, ...tasks])
      .find(({ name }) => name === taskName);
    if (!task) throw new Error(`No feature lists the task ${taskName}`);
    return await resultOf(() => task.run(services, input as never));
  } finally {
    await services.db.close();
  }
}

parentPort?.postMessage(await work(workerData as WorkOrder));
