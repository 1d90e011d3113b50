import { deleteDeal, getDeal, listDeals, saveAssumptions } from '@flipwright/core/api/deals';
import * as api from '@flipwright/core/api/leads';
import { DAY_MS } from '@flipwright/core/calendar';
import { parse } from 'csv-parse/sync';
import { describe, expect, test } from 'vitest';
import { removeDataset } from '../../properties/remove-dataset';
import { runLeadsHere, saveTownBox, seedTown, TOWN_BOX, TOWN_LISTINGS } from '../../testing/leads';
import { daysAgo, listedHome, milesNorth, neighbors, seedMarket, soldHome, TOWN } from '../../testing/market';
import { startTestServer } from '../../testing/vitest';
import { addressesOf, expectAnalyzerToAgree, queuedMail, townWithMember } from './helpers';

const { bargain, justEnough, nearMiss } = TOWN_LISTINGS;
const BOTH_LEADS = [bargain.address, justEnough.address];

test('a new member has no buy box and no leads', async () => {
  const member = await (await startTestServer()).addUser();
  expect(await member.call(api.getBuyBox, {})).toEqual({ buyBox: null });
  expect(await member.call(api.listLeads, {})).toMatchObject({ buyBox: null, leads: [], isScanning: false });
});

test('only listings with an ROI of 15% or more appear, and a dismissed one does not return', async () => {
  const { server, member, market } = await townWithMember();
  const { leads, counts, isScanning } = await member.call(api.listLeads, {});
  expect(leads).toMatchObject([
    { listPrice: 150_000, estRehab: 37_500, estArv: 300_000, estProfit: 76_500, match: 'strong', state: 'new' },
    { listPrice: 185_000, estProfit: 38_700, match: 'narrow', foundAt: expect.any(String) },
  ]);
  expect({ counts, isScanning }).toEqual({ counts: { lead: 2, offer: 1 }, isScanning: false });

  await member.call(api.dismissLead, { propertyId: await market.idOf(bargain) });
  server.advanceClock(DAY_MS);
  await saveTownBox(member, { minRoiPct: 14 });
  await runLeadsHere(server);
  expect(await addressesOf(member)).toEqual([justEnough.address]);
});

test('a near miss is worth an offer at its own price, and dismissal and its undo cover that list too', async () => {
  const { member } = await townWithMember();
  const { leads } = await member.call(api.listLeads, { kind: 'offer' });
  expect(leads).toMatchObject([{ listPrice: 195_000, purchasePrice: 188_869, foundAt: null }]);
  await expectAnalyzerToAgree(member, leads[0]!);

  await member.call(api.dismissLead, leads[0]!);
  expect(await addressesOf(member, { kind: 'offer' })).toEqual([]);
  await saveTownBox(member, { minRoiPct: 0 });
  expect(await addressesOf(member)).toEqual(BOTH_LEADS);
  await member.call(api.undoDismissal, leads[0]!);
  expect(await addressesOf(member)).toContain(nearMiss.address);
});

describe('a listing that changes', () => {
  test('becomes a lead, and news, when a price cut qualifies it', async () => {
    const { server, member } = await townWithMember();
    await seedMarket(server, [listedHome({ address: nearMiss.address, price: 180_000 })]);
    expect(await runLeadsHere(server)).toMatchObject({ leadsFound: 1, digestsQueued: 1 });
    const { leads, counts } = await member.call(api.listLeads, { priceCuts: 'only' });
    expect(leads.map(({ home }) => home.listing)).toMatchObject([{ price: 180_000, earlierPrice: 195_000 }]);
    expect(counts).toEqual({ lead: 3, offer: 0 });
  });

  test.for([
    ['sells', soldHome({ address: bargain.address, date: daysAgo(0) })],
    ['goes under contract', listedHome({ address: bargain.address, status: 'under_contract' })],
    ['rises in price', listedHome({ address: bargain.address, price: 280_000 })],
  ] as const)('leaves the list when it %s, even before the job has run', async ([, record]) => {
    const { server, member } = await townWithMember();
    await seedMarket(server, [record]);
    expect(await addressesOf(member)).toEqual([justEnough.address]);
    await runLeadsHere(server);
    expect(await member.call(api.listLeads, {})).toMatchObject({ total: 1, leads: [{ listPrice: 185_000 }] });
  });

  test('leaves the list when last seen over 30 days ago', async () => {
    const { server, member } = await townWithMember();
    server.advanceClock(20 * DAY_MS);
    await member.call(api.getBuyBox, {});
    server.advanceClock(10 * DAY_MS);
    await runLeadsHere(server);
    expect(await addressesOf(member)).toEqual(BOTH_LEADS);
    server.advanceClock(DAY_MS);
    await runLeadsHere(server);
    expect(await addressesOf(member)).toEqual([]);
  });

  test('stays dismissed when its file is removed and another source lists it again', async () => {
    const { server, member, market } = await townWithMember();
    await member.call(api.dismissLead, { propertyId: await market.idOf(bargain) });
    await server.services.db.transaction((tx) =>
      removeDataset(server.services, tx, { id: market.dataset.id, ownerId: null }),
    );
    await runLeadsHere(server);
    const relisted = listedHome({ address: '1 BARGAIN STREET', price: 120_000, listedOn: daysAgo(0) });
    await seedMarket(server, [...neighbors(8), relisted, justEnough]);
    expect(await runLeadsHere(server)).toMatchObject({ listingsValued: 2, leadsFound: 0 });
    expect(await addressesOf(member)).toEqual([justEnough.address]);
    expect(await queuedMail(server)).toHaveLength(1);
  });
});

test('the card and the analyzer agree on the day after a run, when a comp has aged out', async () => {
  const server = await startTestServer({ now: '2026-07-15T12:00:00' });
  const comps = [...neighbors(3, (index) => ({ date: '2026-06-01', price: 300_000 + index * 9000 }))];
  await seedMarket(server, [...comps, soldHome({ date: '2026-01-15', price: 400_000 }), bargain]);
  const member = await server.addUser();
  await saveTownBox(member);
  await runLeadsHere(server);
  expect((await member.call(api.listLeads, {})).leads[0]!.estArv).toBe(313_500);

  server.advanceClock(DAY_MS);
  for (const isScanning of [true, false]) {
    const page = await member.call(api.listLeads, {});
    expect(page).toMatchObject({ isScanning, leads: [{ estArv: 309_000 }] });
    await expectAnalyzerToAgree(member, page.leads[0]!);
    await runLeadsHere(server);
  }
});

test("leads follow the member's own assumptions, and nobody else's", async () => {
  const { server, member } = await townWithMember();
  const other = await server.addUser();
  await saveTownBox(other);
  await member.call(saveAssumptions, { buyClosingPct: 1, holdingPct: 0.5, sellingPct: 5 });
  expect(await runLeadsHere(server)).toMatchObject({ listingsValued: 0, boxesScanned: 2, leadsFound: 3 });
  const { leads } = await member.call(api.listLeads, {});
  expect(leads.map((lead) => lead.estProfit)).toEqual([91_500, 55_100, 44_700]);
  expect(await addressesOf(other)).toEqual(BOTH_LEADS);
});

test("saving a lead twice makes one deal, with the card's numbers", async () => {
  const { member } = await townWithMember();
  const [lead] = (await member.call(api.listLeads, {})).leads;
  const [first, second] = await Promise.all([member.call(api.saveLead, lead!), member.call(api.saveLead, lead!)]);
  expect(second).toEqual(first);
  expect((await member.call(listDeals, {})).deals).toHaveLength(1);
  const deal = await member.call(getDeal, { id: first.dealId });
  expect(deal).toMatchObject({ arv: lead!.estArv, profit: lead!.estProfit, roiPct: lead!.estRoiPct });
  expect((await member.call(api.listLeads, {})).leads[0]).toMatchObject({ state: 'saved', dealId: deal.id });

  await member.call(deleteDeal, deal);
  expect((await member.call(api.listLeads, {})).leads[0]).toMatchObject({ state: 'new', dealId: null });
});

describe("a member's own files", () => {
  test("shape their leads and never another's", async () => {
    const { server, member, market } = await townWithMember();
    const owner = await server.addUser();
    await saveTownBox(owner);
    const secret = listedHome({ address: '9 Secret Ln' });
    const ownRecords = [
      ...neighbors(20, { price: 330_000 }),
      secret,
      soldHome({ address: bargain.address, date: daysAgo(0) }),
    ];
    const own = await seedMarket(server, ownRecords, { ownerId: owner.user.id });
    await runLeadsHere(server);

    const { leads } = await owner.call(api.listLeads, {});
    expect(leads.map(({ home }) => home.address)).toEqual([secret.address, justEnough.address, nearMiss.address]);
    expect(leads.map((lead) => lead.estArv)).toEqual([330_000, 330_000, 330_000]);
    expect((await member.call(api.listLeads, {})).leads.map((lead) => lead.estArv)).toEqual([300_000, 300_000]);
    expect(await member.call(api.previewBuyBox, TOWN_BOX)).toMatchObject({ listingCount: 4 });
    for (const endpoint of [api.saveLead, api.dismissLead])
      expect((await member.attempt(endpoint, { propertyId: await own.idOf(secret) })).status).toBe(404);

    await server.services.db.transaction((tx) =>
      removeDataset(server.services, tx, { id: own.dataset.id, ownerId: owner.user.id }),
    );
    expect((await owner.call(api.listLeads, {})).leads[0]!.propertyId).toBe(await market.idOf(bargain));
  });

  test('complete a shared listing that lacked a fact', async () => {
    const server = await startTestServer();
    await seedMarket(server, [...neighbors(3), listedHome({ address: '5 Blank St', sqft: null })]);
    const owner = await server.addUser();
    await saveTownBox(owner);
    await seedMarket(server, [{ ...listedHome({ address: '5 Blank St' }), listing: null }], { ownerId: owner.user.id });
    await runLeadsHere(server);
    expect(await addressesOf(owner)).toEqual(['5 Blank St']);
  });
});

test('sample listings never expire, and give way wherever a member has real data', async () => {
  const server = await startTestServer();
  await seedTown(server, { isSample: true });
  server.advanceClock(40 * DAY_MS);
  const [plain, withSales, withListing] = [await server.addUser(), await server.addUser(), await server.addUser()];
  const farListing = { address: '7 Real Rd', ...milesNorth(20) };
  await seedMarket(server, neighbors(3), { ownerId: withSales.user.id });
  await seedMarket(server, [listedHome(farListing), soldHome(milesNorth(20))], { ownerId: withListing.user.id });
  for (const member of [plain, withSales, withListing]) await saveTownBox(member);
  await runLeadsHere(server);
  expect((await plain.call(api.listLeads, {})).leads.map(({ home }) => home.isSample)).toEqual([true, true]);
  expect(await addressesOf(withSales)).toEqual([]);
  expect(await addressesOf(withListing)).toEqual([farListing.address]);
});

test('the editor is told the count and the limit that removes the most, and which ZIP codes have listings', async () => {
  const { server, member } = await townWithMember();
  await seedMarket(server, [listedHome(milesNorth(10))]);
  await runLeadsHere(server);
  const preview = await member.call(api.previewBuyBox, { ...TOWN_BOX, maxRehab: 30_000 });
  expect(preview).toMatchObject({ listingCount: 5, withoutComps: 1, leadCount: 0 });
  expect(preview.limits[0]).toEqual({ limit: 'rehab', removes: 4, removesAlone: 2 });
  const circle = { zips: [], centerLat: TOWN.lat, centerLng: TOWN.lng, radiusMi: 9 };
  expect(await member.call(api.previewBuyBox, { ...TOWN_BOX, ...circle })).toMatchObject({
    listingCount: 4,
    leadCount: 2,
    offerCount: 1,
  });
  expect((await member.call(api.suggestZips, {})).zips).toMatchObject([{ zip: TOWN.zip, listingCount: 5 }]);
  expect((await member.attempt(api.saveBuyBox, { ...TOWN_BOX, zips: [] })).error?.fields).toHaveProperty('zips');
});

test('pages hold each lead once, whatever is dismissed between them, and the CSV holds them all', async () => {
  const { server, member } = await townWithMember();
  await seedMarket(
    server,
    [100_000, 110_000, 120_000].map((price) => listedHome({ price, address: `=${price} Sum St` })),
  );
  await runLeadsHere(server);
  const first = await member.call(api.listLeads, { sort: 'price', limit: 2 });
  await member.call(api.dismissLead, first.leads[1]!);
  const rest = await member.call(api.listLeads, { sort: 'price', limit: 3, after: first.next! });
  expect([...first.leads, ...rest.leads].map((lead) => lead.listPrice / 1000)).toEqual([100, 110, 120, 150, 185]);
  expect(rest.next).toBeNull();

  const { bytes } = await member.call(api.exportLeads, { sort: 'price' });
  const rows = parse<Record<string, string>>(Buffer.from(bytes), { columns: true, bom: true });
  expect(rows.map((row) => row.Address)).toEqual(["'=100000 Sum St", "'=120000 Sum St", ...BOTH_LEADS]);
  expect(rows[2]).toMatchObject({ ARV: '300000', Profit: '76500', 'ROI %': '40.2', Match: 'Strong match' });
});
