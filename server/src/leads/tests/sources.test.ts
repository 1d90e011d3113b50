import { getDeal, saveDeal } from '@flipwright/core/api/deals';
import * as api from '@flipwright/core/api/leads';
import { findComps, geocode, getProperty } from '@flipwright/core/api/properties';
import { compArvOf } from '@flipwright/core/deals';
import { subjectOf } from '@flipwright/core/properties';
import { expect, test } from 'vitest';
import { removeDataset } from '../../properties/remove-dataset';
import { runLeadsHere, saveTownBox, seedTown, TOWN_LISTINGS } from '../../testing/leads';
import { daysAgo, listedHome, neighbors, seedMarket, soldHome } from '../../testing/market';
import { startTestServer } from '../../testing/vitest';
import { queuedMail } from './helpers';

const { bargain, justEnough } = TOWN_LISTINGS;
const COUNTY = { city: 'Larkfield Township' };

async function startWithMember() {
  const server = await startTestServer();
  const member = await server.addUser();
  await saveTownBox(member);
  async function leadAddresses() {
    await runLeadsHere(server);
    return (await member.call(api.listLeads, {})).leads.map(({ home }) => home.address);
  }
  return { server, member, leadAddresses };
}

test("a member's home is one with that of a later shared file that names its city differently", async () => {
  const { server, member, leadAddresses } = await startWithMember();
  await seedMarket(server, [bargain], { ownerId: member.user.id });
  const earlierSale = soldHome({
    ...COUNTY,
    address: '1 BARGAIN STREET',
    parcelId: '77-1',
    price: 90_000,
    date: daysAgo(90),
  });
  await seedMarket(server, [...neighbors(3), earlierSale]);

  const { results } = await member.call(geocode, { q: '1 Bargain St' });
  expect(results).toHaveLength(1);
  const property = await member.call(getProperty, { id: results[0]!.id });
  expect(property).toMatchObject({ lastSalePrice: 90_000, listing: { price: 150_000 } });
  const { comps } = await member.call(findComps, { subject: subjectOf(property)! });
  expect(comps.map((comp) => comp.salePrice)).toEqual([300_000, 300_000, 300_000]);
  expect(await leadAddresses()).toHaveLength(1);
  expect((await (await server.addUser()).call(getProperty, { id: property.id })).listing).toBeNull();
});

test('two parcels at one address stay two homes', async () => {
  const { server, member } = await startWithMember();
  await seedMarket(server, [{ ...bargain, parcelId: '77-1' }], { ownerId: member.user.id });
  await seedMarket(server, [{ ...bargain, ...COUNTY, parcelId: '77-2' }]);
  expect((await member.call(geocode, { q: '1 Bargain St' })).results).toHaveLength(2);
});

test("a home dismissed from the member's own file stays dismissed when a shared file lists it", async () => {
  const { server, member, leadAddresses } = await startWithMember();
  const own = await seedTown(server, { ownerId: member.user.id });
  await member.call(api.dismissLead, { propertyId: await own.idOf(bargain) });
  await seedMarket(server, [listedHome({ ...COUNTY, address: '1 BARGAIN STREET', price: 120_000 })]);
  expect(await leadAddresses()).toEqual([justEnough.address]);
});

test('homes that take the ids of a later shared file stay saved, offered and excluded', async () => {
  const { server, member, leadAddresses } = await startWithMember();
  const comps = neighbors(4, (index) => ({ price: 300_000 + index * 10_000 }));
  const own = await seedMarket(server, [...comps, bargain, justEnough], { ownerId: member.user.id });
  await leadAddresses();
  const oldId = await own.idOf(bargain);
  const { dealId: id } = await member.call(api.saveLead, { propertyId: oldId });
  const { worksheet, version: baseVersion } = await member.call(getDeal, { id });
  const excludedCompIds = [await own.idOf(comps[3]!)];
  await member.call(saveDeal, { id, baseVersion, worksheet: { ...worksheet, excludedCompIds } });

  const ownSale = soldHome({ address: bargain.address, price: 90_000, date: daysAgo(90) });
  const shared = [...comps, ownSale, justEnough].map((record) => ({ ...record, ...COUNTY }));
  await seedMarket(server, shared);
  expect((await leadAddresses()).sort()).toEqual([bargain.address, justEnough.address]);
  expect(await queuedMail(server)).toHaveLength(1);
  const saved = (await member.call(api.listLeads, {})).leads.find((lead) => lead.dealId === id)!;
  expect(saved.propertyId).not.toBe(oldId);
  expect(await member.call(api.saveLead, { propertyId: saved.propertyId })).toEqual({ dealId: id });

  const reopened = (await member.call(getDeal, { id })).worksheet;
  const compSet = await member.call(findComps, { subject: reopened.subject });
  expect(compSet.comps).toHaveLength(4);
  expect([compArvOf(reopened), compArvOf({ ...reopened, compSet })]).toEqual([310_000, 310_000]);
});

test('a dismissal outlives its file, whatever the next calls the city, and reaches no other town', async () => {
  const { server, member, leadAddresses } = await startWithMember();
  const first = await seedTown(server);
  for (const listing of [bargain, justEnough])
    await member.call(api.dismissLead, { propertyId: await first.idOf(listing) });
  await server.services.db.transaction((tx) =>
    removeDataset(server.services, tx, { id: first.dataset.id, ownerId: null }),
  );
  await server.runJobs();
  const elsewhere = { city: 'Farville', zip: '43998', lat: 41.2 };
  await saveTownBox(member, { zips: [bargain.zip!, elsewhere.zip] });
  await seedMarket(server, [
    ...neighbors(8),
    ...neighbors(8, elsewhere),
    { ...bargain, ...COUNTY },
    { ...justEnough, ...elsewhere },
  ]);
  expect(await leadAddresses()).toEqual([justEnough.address]);
});
