import { Worker } from 'node:worker_threads';
import { WORKER_BUNDLE } from '../../paths';
import type { Services } from '../services';
import type { Settings } from '../settings';
import type { Task } from './job';
import { outputOf, type WorkResult } from './work-result';

export interface WorkOrder {
  taskName: string;
  input: unknown;
  settings: Settings;
  clockOffsetMs: number;
}

/** The task must be among a feature's `jobs` or `tasks`. It gets services, and a database connection, of its own. */
export function runInWorker<Input, Output>(
  { settings, clock }: Services,
  task: Task<Input, Output>,
  input: Input,
  signal?: AbortSignal,
): Promise<Output> {
  const workerData: WorkOrder = { taskName: task.name, input, settings, clockOffsetMs: clock.offsetMs };
  return new Promise<WorkResult<Output>>((resolve, reject) => {
    signal?.throwIfAborted();
    const worker = new Worker(WORKER_BUNDLE, { workerData, execArgv: [] });
    const terminate = (): void => void worker.terminate();
    signal?.addEventListener('abort', terminate);
    worker.once('message', resolve);
    worker.once('error', reject);
    worker.once('exit', () => {
      signal?.removeEventListener('abort', terminate);
      reject(new Error(`${task.name} was stopped before it finished`));
    });
  }).then(outputOf);
}
