import type { Services } from '../services';
import type { AnyJob } from './job';
import { endLease, LEASE_MS, readyJobNames, renewLease, schedule, takeLease, type Lease } from './queue';
import { runInWorker } from './worker-thread';

const POLL_MS = 200;

/** Works the queue. Different jobs run side by side; runs of one job take turns. */
export class JobRunner {
  private readonly jobs: Map<string, AnyJob>;
  private readonly running = new Map<string, Promise<void>>();
  private readonly stopping = new AbortController();
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly services: Services,
    private readonly onFailure = (err: unknown, job: string): void => services.log.error({ err, job }, 'a job failed'),
  ) {
    this.jobs = new Map(services.features.flatMap((feature) => feature.jobs ?? []).map((job) => [job.name, job]));
  }

  async start(): Promise<void> {
    await schedule(
      this.services,
      [...this.jobs.values()].filter((job) => job.everyMs),
    );
    this.timer = setInterval(
      () => void this.launchReady().catch((err: unknown) => this.onFailure(err, 'queue')),
      POLL_MS,
    );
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

  private async launchReady(): Promise<void> {
    for (const name of await readyJobNames(this.services)) {
      const job = this.jobs.get(name);
      if (!job || this.running.has(name) || this.stopping.signal.aborted) continue;
      const run = this.runReady(job).catch((err: unknown) => this.onFailure(err, name));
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
      await endLease(this.services, job, lease, await this.runLeased(job, lease));
    }
  }

  private async runLeased(job: AnyJob, lease: Lease): Promise<boolean> {
    const renew = (): void =>
      void renewLease(this.services, lease).catch((err: unknown) => this.onFailure(err, job.name));
    const renewal = setInterval(renew, LEASE_MS / 3);
    const input = lease.input as never;
    try {
      await (job.inWorker
        ? runInWorker(this.services, job, input, this.stopping.signal)
        : job.run(this.services, input));
      return true;
    } catch (err) {
      if (!this.stopping.signal.aborted) this.onFailure(err, job.name);
      return false;
    } finally {
      clearInterval(renewal);
    }
  }
}
