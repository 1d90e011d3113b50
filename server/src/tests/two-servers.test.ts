import { expect, test } from 'vitest';
import { DIALECT } from '../infra/database/dialect';
import { leadJob } from '../leads/run/job';
import { advanceTo, applying, Chore } from './chores';
import { inspect, prepareInstallation } from './installation';
import { expectEachOnce, latestRun, listBargains, untilJobsAreDone } from './outcomes';
import { startServerProcess, until, type ServerProcess } from './server-process';

const [BOX_COUNT, BARGAIN_COUNT, SUBMIT_COUNT] = [500, 5, 12];

const countInLog = ({ log }: ServerProcess, event: 'started' | 'ended') =>
  log.filter((line) => line.includes(`a job ${event}`) && line.includes(leadJob.name)).length;

test.runIf(DIALECT === 'postgresql').for([
  ['is killed', 'SIGKILL'],
  ['stalls past its leases and then goes on', 'SIGSTOP'],
] as const)(
  'when one of two servers %s during a lead run and submits, the other finishes and all is there once',
  { timeout: 300_000 },
  async ([, signal]) => {
    const installation = await prepareInstallation({ boxCount: BOX_COUNT });
    const { environment, owner, dealId } = installation;
    const servers = await Promise.all([startServerProcess(environment), startServerProcess(environment)]);
    const applicationIds: string[] = [];
    const chores = Array.from({ length: SUBMIT_COUNT }, () => new Chore(applying(dealId, applicationIds)));
    for (const [index, chore] of chores.entries()) await advanceTo(chore, 'submit', servers[index % 2]!.as(owner));

    await inspect(installation, async (services) => {
      await untilJobsAreDone(services);
      const [earlier, startsBefore] = [(await latestRun(services))!.id, countInLog(servers[0], 'started')];
      await listBargains(services, BARGAIN_COUNT);
      await until('the run is offering leads', async () => {
        const run = (await latestRun(services))!;
        return run.id > earlier && run.leadsFound > 0;
      });
      const [victim, survivor] = countInLog(servers[0], 'started') > startsBefore ? servers : [servers[1], servers[0]];
      // Retried on the other server, as a load balancer would, while the first may still be holding them.
      const firstTries = chores.map((chore) => chore.next.send(victim.as(owner)));
      await Promise.any(firstTries);
      victim.child.kill(signal);
      const stoppedRun = (await latestRun(services))!;
      expect(stoppedRun.status).toBe('running');
      expect(stoppedRun.leadsFound).toBeLessThan(BOX_COUNT * BARGAIN_COUNT);

      for (const chore of chores) {
        const isAcknowledged = () =>
          chore.advance(survivor.as(owner)).catch((error: Error) => void expect(error.message).toContain('503'));
        await until('a submit is acknowledged', isAcknowledged);
      }
      await untilJobsAreDone(services);
      victim.child.kill('SIGCONT');
      const answers = await Promise.allSettled(firstTries);
      if (signal === 'SIGKILL') expect(answers.map(({ status }) => status)).toContain('rejected');
      else await until('the stalled run ends', () => countInLog(victim, 'ended') === countInLog(victim, 'started'));
      await untilJobsAreDone(services);
      const outcome = { bargainCount: BARGAIN_COUNT, applicationIds, crashCount: 1 };
      await expectEachOnce(installation, services, (signal === 'SIGKILL' ? survivor : victim).as(owner), outcome);
    });
  },
);
