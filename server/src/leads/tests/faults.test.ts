import { deleteAccount } from '@flipwright/core/api/account';
import * as api from '@flipwright/core/api/leads';
import { DAY_MS } from '@flipwright/core/calendar';
import { expect, test } from 'vitest';
import { runLeadsHere, saveTownBox, seedTown, TOWN_LISTINGS } from '../../testing/leads';
import { listedHome, neighbors, seedMarket } from '../../testing/market';
import { openTestServer, TEST_PASSWORD, type TestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { buyBoxes, leads, leadScopes, listingValues } from '../schema';
import { addressesOf, pausing, queuedMail, townWithMember } from './helpers';

const { bargain, justEnough } = TOWN_LISTINGS;

/** Stages a scene afresh for each write of a run, until the run ends before that write. */
async function atEveryWrite(
  scene: (server: TestServer, during: (act: () => unknown) => { services: TestServer['services'] }) => Promise<void>,
) {
  for (let moment = 1, isReached = true; isReached; moment++) {
    isReached = false;
    const server = await openTestServer();
    const during = (act: () => unknown) => pausing(server, (count) => count === moment && (isReached = true) && act());
    await scene(server, during).finally(server.close);
    if (!isReached) expect(moment).toBeGreaterThan(5);
  }
}

async function addMembers(server: TestServer, count: number) {
  const members = await Promise.all(Array.from({ length: count }, () => server.addUser()));
  for (const member of members) await saveTownBox(member);
  return members;
}

async function expectEachOnce(server: TestServer, memberCount: number) {
  const mail = await queuedMail(server);
  expect(mail.map(({ subject }) => subject)).toEqual(Array(memberCount).fill('2 new leads in your buy box'));
  expect(new Set(mail.map(({ recipient }) => recipient)).size).toBe(memberCount);
  expect(await server.services.db.read.$count(leads)).toBe(2 * memberCount);
}

test('a run that is killed at any write is finished by the next, with no lead or email doubled or lost', async () => {
  const server = await startTestServer();
  await seedTown(server);
  await addMembers(server, 45);
  let kills = 0;
  // Each try gets one write further than the last needed to make progress.
  for (let writes = 1; ; writes++, kills++) {
    const dying = pausing(server, (count) => (count > writes ? Promise.reject(new Error('killed')) : null));
    if (await runLeadsHere(dying).catch(() => null)) break;
  }
  expect(kills).toBeGreaterThan(3);
  await expectEachOnce(server, 45);
  const { runs } = await (await server.addUser({ role: 'admin' })).call(api.listLeadRuns, {});
  expect(runs.slice(0, 2).map((run) => run.status)).toEqual(['finished', 'interrupted']);
});

test('runs that overlap offer each lead once and send each digest once', async () => {
  const server = await startTestServer();
  await seedTown(server);
  await addMembers(server, 25);
  await Promise.all([runLeadsHere(server), runLeadsHere(server), runLeadsHere(server)]);
  await expectEachOnce(server, 25);
});

test('a home dismissed during a run stays dismissed, and is in no digest written after that', () =>
  atEveryWrite(async (server, during) => {
    const propertyId = await (await seedTown(server)).idOf(bargain);
    const [member] = await addMembers(server, 1);
    let mailBefore: number | undefined;
    await runLeadsHere(
      during(async () => {
        await member!.call(api.dismissLead, { propertyId });
        mailBefore = (await queuedMail(server)).length;
      }),
    );
    if (mailBefore === undefined) return;
    expect(await addressesOf(member!)).toEqual([justEnough.address]);
    const mail = await queuedMail(server);
    expect(mail.map(({ textBody }) => textBody.includes(bargain.address))).toEqual([mailBefore === 1]);
  }));

test('a member deleted during a run leaves nothing behind, and the others get their leads', () =>
  atEveryWrite(async (server, during) => {
    await seedTown(server);
    const [leaver, owner, stayer] = await addMembers(server, 3);
    await seedMarket(server, [...neighbors(3), listedHome({ address: '9 Secret Ln' })], { ownerId: owner!.user.id });
    let haveLeft = false;
    const run = await runLeadsHere(
      during(async () => {
        for (const member of [leaver!, owner!]) await member.call(deleteAccount, { password: TEST_PASSWORD });
        haveLeft = true;
      }),
    );
    expect(run?.status).toBe('finished');
    if (!haveLeft) return;
    const tables = [buyBoxes, leads, leadScopes, listingValues].map((table) =>
      server.services.db.read.select().from(table),
    );
    const kept = JSON.stringify([...(await Promise.all(tables)), await queuedMail(server)]);
    for (const trace of [leaver!.user.id, owner!.user.id, 'Secret']) expect(kept).not.toContain(trace);
    expect((await queuedMail(server)).map(({ recipient }) => recipient)).toEqual([stayer!.user.email]);
    expect(await addressesOf(stayer!)).toEqual([bargain.address, justEnough.address]);
  }));

test('a run that is overtaken by new data, a new day or a changed box records only what is then true', async () => {
  const { server, member } = await townWithMember({ run: false });
  const changes: Record<number, () => unknown> = {
    3: () => seedMarket(server, [listedHome({ address: bargain.address, status: 'off_market' })]),
    6: () => server.advanceClock(DAY_MS),
    11: () => saveTownBox(member, { minRoiPct: 5 }),
  };
  await runLeadsHere(pausing(server, (count) => changes[count]?.()));
  await runLeadsHere(server);
  expect(await addressesOf(member)).toEqual([justEnough.address, TOWN_LISTINGS.nearMiss.address]);
  expect((await queuedMail(server)).map(({ subject }) => subject)).toEqual(['2 new leads in your buy box']);
});
