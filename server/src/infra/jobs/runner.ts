import { setMaxListeners } from 'node:events';
import { isOutage } from '../errors';
import type { Services } from '../services';
import type { AnyJob } from './job';
import { outlastOutage } from './outlast-outage';
import {
  endLease,
  LEASE_MS,
  readyJobNames,
  renewLease,
  schedule,
  takeLease,
  type Lease,
  type RunOutcome,
} from './queue';
import { runInWorker } from './worker-thread';

const POLL_MS = 200;
const REST_AFTER_FAILURE_MS = 2000;

/** Works the queue. Different jobs run side by side; runs of one job take turns. */
export class JobRunner {
  private readonly jobs: Map<string, AnyJob>;
  private readonly running = new Map<string, Promise<void>>();
  private readonly stopping = new AbortController();
  private isPolling = false;
  private restUntil = 0;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly services: Services,
    private readonly onFailure = (err: unknown, job: string): void => services.log.error({ err, job }, 'a job failed'),
  ) {
    this.jobs = new Map(services.features.flatMap((feature) => feature.jobs ?? []).map((job) => [job.name, job]));
    setMaxListeners(this.jobs.size, this.stopping.signal);
  }

  async start(): Promise<void> {
    await schedule(
      this.services,
      [...this.jobs.values()].filter((job) => job.everyMs),
    );
    this.timer = setInterval(() => this.poll(), POLL_MS);
  }

  /** Runs what is due, and what that asks for, until nothing is left. */
  async drain(): Promise<void> {
    for (await this.launchReady(); this.running.size > 0; await this.launchReady())
      await Promise.all(this.running.values());
  }

  /** Work in a worker thread is cut short, and runs again after the next start. */
  async stop(): Promise<void> {
    clearInterval(this.timer);
    this.stopping.abort();
    await Promise.all(this.running.values());
  }

  private poll(): void {
    if (this.isPolling || performance.now() < this.restUntil) return;
    this.isPolling = true;
    this.launchReady()
      .catch((err: unknown) => this.rest(err, 'queue'))
      .finally(() => (this.isPolling = false));
  }

  /** The queue itself is out of reach, and trying at every poll would flood the log. */
  private rest(err: unknown, job: string): void {
    this.restUntil = performance.now() + REST_AFTER_FAILURE_MS;
    this.onFailure(err, job);
  }

  private async launchReady(): Promise<void> {
    for (const name of await readyJobNames(this.services)) {
      const job = this.jobs.get(name);
      if (!job || this.running.has(name) || this.stopping.signal.aborted) continue;
      const run = this.runReady(job).catch((err: unknown) => this.rest(err, name));
      this.running.set(
        name,
        run.finally(() => this.running.delete(name)),
      );
    }
  }

  private async runReady(job: AnyJob): Promise<void> {
    while (!this.stopping.signal.aborted) {
      const lease = await takeLease(this.services, job.name);
      if (!lease) return;
      const outcome = await this.runLeased(job, lease);
      await outlastOutage(() => endLease(this.services, job, lease, outcome), this.stopping.signal);
    }
  }

  private async runLeased(job: AnyJob, lease: Lease): Promise<RunOutcome> {
    const { services } = this;
    const run = new AbortController();
    const abort = (): void => run.abort();
    const renew = (): void =>
      void renewLease(services, lease).then(
        (isHeld) => isHeld || abort(),
        (err: unknown) => this.onFailure(err, job.name),
      );
    const renewal = setInterval(renew, LEASE_MS / 3);
    this.stopping.signal.addEventListener('abort', abort);
    services.log.debug({ job: job.name }, 'a job started');
    const input = lease.input as never;
    try {
      this.stopping.signal.throwIfAborted();
      await (job.inWorker ? runInWorker(services, job, input, run.signal) : job.run(services, input, run.signal));
      return 'done';
    } catch (err) {
      if (run.signal.aborted || this.stopping.signal.aborted) return 'interrupted';
      this.onFailure(err, job.name);
      return isOutage(err) ? 'interrupted' : 'failed';
    } finally {
      clearInterval(renewal);
      this.stopping.signal.removeEventListener('abort', abort);
      services.log.debug({ job: job.name }, 'a job ended');
    }
  }
}
