import { getDeal } from '@flipwright/core/api/deals';
import { describe, expect, onTestFinished, test } from 'vitest';
import { DIALECT } from '../infra/database/dialect';
import { connectPostgres } from '../infra/database/postgres-client';
import { advanceTo, applying, Chore, savingADeal } from './chores';
import { inspect, prepareInstallation } from './installation';
import { expectEachOnce, listBargains, untilJobsAreDone } from './outcomes';
import { startServerProcess, until } from './server-process';

const BUSY = '503 The server is busy. Try again.';

async function stage() {
  const installation = await prepareInstallation({ boxCount: 100 });
  const server = await startServerProcess(installation.environment);
  const database = await connectPostgres(installation.environment.DATABASE_URL!);
  onTestFinished(() => database.end());
  return { installation, server, database, client: server.as(installation.owner) };
}

describe.runIf(DIALECT === 'postgresql')('on PostgreSQL', { timeout: 300_000 }, () => {
  test('a locked table and a full disk are clear errors, and the server recovers by itself', async () => {
    const { installation, database, client } = await stage();
    const saving = new Chore(savingADeal());
    await database.query('begin; lock table deal_worksheets in exclusive mode');
    await Promise.all([
      expect(saving.advance(client)).rejects.toThrow(BUSY),
      client.call(getDeal, { id: installation.dealId }),
    ]);
    await database.query('rollback');

    // The test has no say over the database's disk, so a trigger raises the error that a full one does.
    await database.query(`
      create function refuse() returns trigger language plpgsql as $$ begin raise disk_full; end $$;
      create trigger full_disk before insert on deal_worksheets execute function refuse()`);
    await expect(saving.advance(client)).rejects.toThrow('507 The server is out of storage, so nothing was saved.');
    await database.query('drop function refuse cascade');
    expect([await saving.advance(client), await saving.advance(client)]).toEqual([true, true]);
  });

  test('connections that drop during requests and jobs give 503, and nothing is lost or doubled', async () => {
    const { installation, database, client } = await stage();
    const applicationIds: string[] = [];
    const borrowing = new Chore(applying(installation.dealId, applicationIds));
    const savers = Array.from({ length: 6 }, () => new Chore(savingADeal()));
    await inspect(installation, (services) => listBargains(services, 2));
    let refusals = 0;
    const work = async (chore: Chore) => {
      while (refusals < 150 && applicationIds.length < 30)
        await chore.advance(client).then(
          (wasAnswered) => expect(wasAnswered).toBe(true),
          (error: Error) => (expect(error.message).toContain(BUSY), refusals++),
        );
    };
    let isWorking = true;
    const dropAll = `select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`;
    await Promise.all([
      Promise.all([borrowing, ...savers].map(work)).finally(() => (isWorking = false)),
      until('enough was refused', async () => (await database.query(dropAll)) && !isWorking, 100),
    ]);
    // Many more than the pool holds, so a connection that was not given back would show.
    expect(refusals).toBeGreaterThan(50);

    await until('the server answers', async () => (await client.attempt(getDeal, { id: installation.dealId })).output);
    for (const chore of [...savers, ...savers, borrowing]) expect(await chore.advance(client)).toBe(true);
    await advanceTo(borrowing, 'draft', client);
    await inspect(installation, async (services) => {
      await untilJobsAreDone(services);
      await expectEachOnce(installation, services, client, { bargainCount: 2, applicationIds, crashCount: 0 });
    });
  });
});
