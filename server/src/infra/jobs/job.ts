import type { Services } from '../services';

/** Input and output cross threads and are stored, so both are plain JSON. */
export interface Task<Input, Output> {
  name: string;
  /** `signal` tells a job on the main thread that the server is stopping, or that another has taken the job over. */
  run(services: Services, input: Input, signal?: AbortSignal): Promise<Output>;
}

/** A task in the durable queue. A crash runs it again, and a stall twice at once, so both must be safe. */
export interface Job<Input> extends Task<Input, unknown> {
  /** Long work goes to a worker thread. */
  inWorker?: boolean;
  /** Also runs this often with a null input, on a schedule that survives restarts. */
  everyMs?: number;
  /** The wait before each retry. By default a job is retried for good, ever more slowly. Outages use up none. */
  retryDelaysMs?: readonly number[];
}

export type AnyTask = Task<never, unknown>;
export type AnyJob = Job<never>;
