import { listLeads } from '@flipwright/core/api/leads';
import { getEstimate } from '@flipwright/core/api/valuation';
import { expect, test } from 'vitest';
import { runLeadsHere, saveTownBox } from '../../testing/leads';
import { daysAgo, listedHome, neighbors, seedMarket } from '../../testing/market';
import { startTestServer } from '../../testing/vitest';
import { queuedMail } from './helpers';

// Size adds little here, so the comps' price per sqft overvalues a large home.
const sales = neighbors(120, (index) => {
  const sqft = 1000 + ((index * 37) % 120) * 15;
  return { sqft, price: 220_000 + sqft * 50 + ((index * 13) % 7) * 2000, date: daysAgo(1 + ((index * 7) % 170)) };
});
const typical = listedHome({ address: '1 Typical St', price: 170_000, sqft: 1800 });
const overvalued = listedHome({ address: '2 Large St', price: 250_000, sqft: 2700 });

test('a lead listed before any model is fitted gets its check; a confirmed one sorts first and the other says so', async () => {
  const server = await startTestServer();
  await seedMarket(server, [...sales, typical, overvalued]);
  await runLeadsHere(server);
  const member = await server.addUser();
  await saveTownBox(member);
  const before = await member.call(listLeads, {});
  expect(before.isScanning).toBe(true);
  expect(before.leads.map((lead) => [lead.home.address, lead.secondOpinion.verdict])).toEqual([
    [overvalued.address, 'pending'],
    [typical.address, 'pending'],
  ]);

  await runLeadsHere(server);
  const { leads } = await member.call(listLeads, {});
  expect(leads.map((lead) => [lead.home.address, lead.secondOpinion.verdict])).toEqual([
    [typical.address, 'confirmed'],
    [overvalued.address, 'disagrees'],
  ]);
  for (const { home, secondOpinion } of leads) {
    const { estimate } = await member.call(getEstimate, { subject: home });
    expect(secondOpinion).toMatchObject({ value: estimate!.renovated.value });
  }
  expect(await member.call(listLeads, { confirmed: 'only' })).toMatchObject({ total: 1, counts: { lead: 2 } });
  expect((await queuedMail(server))[0]!.textBody).toMatch(
    /Typical St.*Confirmed.*Large St.*The two estimates disagree/s,
  );
});
