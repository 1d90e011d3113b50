import { execFile } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import * as api from '@flipwright/core/api/leads';
import { saveLender } from '@flipwright/core/api/loan-products';
import { DAY_MS } from '@flipwright/core/calendar';
import { STARTING_BUY_BOX } from '@flipwright/core/leads';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../infra/clock';
import { schedule } from '../../infra/jobs/queue';
import { ensureSampleMarket } from '../../properties/sample/ensure';
import { runLeadsHere, saveTownBox } from '../../testing/leads';
import { INVENTED_LENDER } from '../../testing/loans';
import { listedHome, seedMarket, TOWN } from '../../testing/market';
import { startTestServer } from '../../testing/vitest';
import { leadJob } from '../run/job';
import { addressesOf, expectAnalyzerToAgree, queuedMail, townWithMember } from './helpers';

test('a digest lists the news as HTML and text, links into the app, and unsubscribes in one click', async () => {
  const { server, member } = await townWithMember({ run: false });
  await (await server.addUser({ role: 'admin' })).call(saveLender, INVENTED_LENDER);
  await seedMarket(server, [listedHome({ address: '5 <b>Bold</b> St' })]);
  await server.runJobs();

  expect(server.sentMail).toMatchObject([{ to: member.user.email, subject: '3 new leads in your buy box' }]);
  const { text, html, headers } = server.sentMail[0]!;
  expect(text).toContain('Listed at $150,000, ARV $300,000, profit $76,500, ROI 40.2%');
  expect(text).toContain(INVENTED_LENDER.address);
  expect(text).toMatch(/\/analyzer\?propertyId=\S+&purchase=150000&rehab=37500/);
  expect(text).toContain(`${server.url}/unsubscribe?token=`);
  expect(text).not.toContain('Near Miss');
  expect(html).toContain('5 &lt;b&gt;Bold&lt;/b&gt; St');

  const oneClick = (headers as Record<string, { value: string }>)['List-Unsubscribe']!.value.slice(1, -1);
  const body = new URLSearchParams({ 'List-Unsubscribe': 'One-Click' });
  expect((await fetch(oneClick)).status).toBe(404);
  expect((await fetch(`${oneClick}x`, { method: 'POST', body })).status).toBe(404);
  expect((await member.call(api.getBuyBox, {})).buyBox?.alertsOn).toBe(true);
  expect((await fetch(oneClick, { method: 'POST', body })).status).toBe(204);
  await seedMarket(server, [listedHome()]);
  expect(await runLeadsHere(server)).toMatchObject({ leadsFound: 1, digestsQueued: 0 });
});

test('no digest goes out with nothing new, with alerts off, or to an unconfirmed address', async () => {
  const { server, member } = await townWithMember();
  expect(await runLeadsHere(server)).toMatchObject({ listingsValued: 0, boxesScanned: 0, digestsQueued: 0 });
  await saveTownBox(await server.addUser(), { alertsOn: false });
  await saveTownBox(await server.addUser({ emailConfirmed: false }));
  await saveTownBox(member, { priceMax: 500_000 });
  server.advanceClock(DAY_MS);
  expect(await runLeadsHere(server)).toMatchObject({
    listingsValued: 4,
    boxesScanned: 3,
    leadsFound: 4,
    digestsQueued: 0,
  });
  expect(await queuedMail(server)).toHaveLength(1);
});

test('the job runs every 6 hours across restarts, and when the day turns, and admins see each run', async () => {
  const server = await startTestServer({ now: '2026-07-15T14:00:00' });
  const admin = await server.addUser({ role: 'admin' });
  const triggersAfter = async (hours: number) => {
    server.advanceClock(hours * HOUR_MS);
    await schedule(server.services, [leadJob]);
    await server.runJobs();
    return (await admin.call(api.listLeadRuns, {})).runs.map((run) => run.trigger);
  };
  expect(await triggersAfter(0)).toEqual(['schedule']);
  expect(await triggersAfter(5.9)).toEqual(['schedule']);
  expect(await triggersAfter(0.2)).toEqual(['schedule', 'schedule']);
  expect(await triggersAfter(4)).toEqual(['day', 'schedule', 'schedule']);
  const { nextRunAt } = await admin.call(api.listLeadRuns, {});
  expect(new Date(nextRunAt!).getHours()).toBe(2);
});

test('the command line imports the inbox first', async () => {
  const { server, member } = await townWithMember();
  const { DATA_DIR, DATABASE_URL } = server.services.settings;
  await mkdir(join(DATA_DIR, 'inbox'), { recursive: true });
  const header = 'ADDRESS,CITY,STATE,ZIP,PROPERTY TYPE,BEDS,BATHS,SQUARE FEET,LATITUDE,LONGITUDE,STATUS,LIST PRICE';
  const row = `8 Inbox Way,${TOWN.city},${TOWN.state},${TOWN.zip},Single Family,3,2,1500,${TOWN.lat},${TOWN.lng},Active,140000`;
  const file = join(DATA_DIR, 'inbox', 'for-sale.csv');
  await writeFile(file, `${header}\n${row}\n`);
  const cli = join(import.meta.dirname, '../../../dist/cli.js');
  const { stdout } = await promisify(execFile)(process.execPath, [cli, 'leads', '--json'], {
    env: { DATA_DIR, DATABASE_URL },
  });
  expect(JSON.parse(stdout)).toMatchObject({ trigger: 'command', status: 'finished', leadsFound: 1 });
  expect(await addressesOf(member)).toContain('8 Inbox Way');
});

test('on a new install, a Mesa buy box has leads as soon as it is saved', async () => {
  const server = await startTestServer();
  await ensureSampleMarket(server.services);
  await runLeadsHere(server);
  const member = await server.addUser();
  await member.call(api.saveBuyBox, { ...STARTING_BUY_BOX, zips: ['85201'], minRoiPct: 15 });
  const { leads } = await member.call(api.listLeads, {});
  expect(leads.length).toBeGreaterThan(0);
  for (const lead of leads) await expectAnalyzerToAgree(member, lead);
});
