import { Worker } from 'node:worker_threads';
import { WORKER_BUNDLE } from '../../paths';
import { AppError } from '../errors';
import type { Services } from '../services';
import type { Settings } from '../settings';
import type { Task } from './job';

export interface WorkOrder {
  taskName: string;
  input: unknown;
  settings: Settings;
  clockOffsetMs: number;
}

export type WorkResult = { output: unknown } | { refusal: Pick<AppError, 'code' | 'message' | 'details'> };

/** The task must be among a feature's `jobs` or `tasks`. It gets services, and a database connection, of its own. */
export function runInWorker<Input, Output>(
  { settings, clock }: Services,
  task: Task<Input, Output>,
  input: Input,
  signal?: AbortSignal,
): Promise<Output> {
  const workerData: WorkOrder = { taskName: task.name, input, settings, clockOffsetMs: clock.offsetMs };
  return new Promise((resolve, reject) => {
    signal?.throwIfAborted();
    const worker = new Worker(WORKER_BUNDLE, { workerData, execArgv: [] });
    const terminate = (): void => void worker.terminate();
    signal?.addEventListener('abort', terminate);
    worker.once('message', (result: WorkResult) => {
      if ('output' in result) resolve(result.output as Output);
      else reject(new AppError(result.refusal.code, result.refusal.message, result.refusal.details));
    });
    worker.once('error', reject);
    worker.once('exit', () => {
      signal?.removeEventListener('abort', terminate);
      reject(new Error(`${task.name} was stopped before it finished`));
    });
  });
}
