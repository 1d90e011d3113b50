import { parentPort, workerData } from 'node:worker_threads';
import { Clock } from './infra/clock';
import { AppError, asAppError, isOutage, rootCause } from './infra/errors';
import type { WorkOrder, WorkResult } from './infra/jobs/worker-thread';
import { openServices } from './open-services';

async function work({ taskName, input, settings, clockOffsetMs }: WorkOrder): Promise<WorkResult> {
  const services = await openServices(settings, { clock: new Clock(clockOffsetMs) });
  try {
    const task = services.features
      .flatMap(({ jobs = [], tasks = [] }) => [...jobs, ...tasks])
      .find(({ name }) => name === taskName);
    if (!task) throw new Error(`No feature lists the task ${taskName}`);
    return { output: await task.run(services, input as never) };
  } catch (error) {
    if (!(error instanceof AppError) && !isOutage(error)) throw rootCause(error);
    const { code, message, details } = asAppError(error);
    return { refusal: { code, message, details } };
  } finally {
    await services.db.close();
  }
}

parentPort?.postMessage(await work(workerData as WorkOrder));
