import { isNotNull, ne } from 'drizzle-orm';
import fc from 'fast-check';
import { expect } from 'vitest';
import { HOUR_MS } from '../infra/clock';
import { jobs, throttles } from '../infra/schema';
import type { Services } from '../infra/services';
import { datasets } from '../properties/schema';
import { startTestServer } from '../testing/vitest';
import type { Target } from './crash-targets';
import { inspect, prepareInstallation } from './installation';
import { expectEachOnce, untilJobsAreDone, type Outcome } from './outcomes';
import { startServerProcess } from './server-process';

/** Stands in for the 15 seconds that a dead server's leases last, which the test of two servers really waits. */
function skipWaits({ db, clock }: Services) {
  return db.transaction(async (tx) => {
    await tx.update(jobs).set({ leasedUntil: clock.now() }).where(isNotNull(jobs.leasedUntil));
    await tx.delete(throttles);
  });
}

/** An installation whose server is killed at seeded moments, and started again each time. */
export async function startCrashCourse(boxCount: number) {
  const installation = await prepareInstallation({ boxCount });
  const { environment, owner, admin } = installation;
  const shares = fc.sample(fc.nat(999), { numRuns: 100, unbiased: true }).map((share) => share / 1000);
  let server = await startServerProcess(environment);
  let crashCount = 0;

  /** Gives whether the kill cut the work short. */
  async function killOnce(target: Target) {
    const wasCutShort = await inspect(installation, async (services) => {
      const verdict = await target(services, server.as(owner), shares[crashCount++]!);
      // Frozen while the test lets go of the database, so that the next server has to recover it by itself.
      server.child.kill('SIGSTOP');
      return verdict;
    });
    await server.kill();
    expect(server.log.filter((line) => !/"level":[23]0/.test(line))).toEqual([]);
    server = await startServerProcess(environment);
    return inspect(installation, (services) => wasCutShort(services).finally(() => skipWaits(services)));
  }

  return {
    dealId: installation.dealId,
    asOwner: () => server.as(owner),
    asAdmin: () => server.as(admin),
    async kill(times: number, target: Target) {
      const wereCutShort: boolean[] = [];
      while (wereCutShort.length < times) wereCutShort.push(await killOnce(target));
      return wereCutShort;
    },
    /** Checks what is there, and then that the hourly sweeps leave no debris. Gives the swept data. */
    async finish(outcome: Omit<Outcome, 'crashCount'>) {
      await inspect(installation, async (services) => {
        await untilJobsAreDone(services);
        await expectEachOnce(installation, services, server.as(owner), { ...outcome, crashCount });
      });
      await server.kill();
      const later = await startTestServer({ environment: environment as Record<string, string> });
      later.advanceClock(2 * HOUR_MS);
      await later.runJobs();
      const { db, files } = later.services;
      expect(await files.keys()).toHaveLength(outcome.applicationIds.length);
      expect(await db.read.$count(datasets, ne(datasets.status, 'ready'))).toBe(0);
      return db.read;
    },
  };
}
