import { saveAssumptions } from '@flipwright/core/api/deals';
import { listLeads, saveBuyBox } from '@flipwright/core/api/leads';
import { findComps, getProperty } from '@flipwright/core/api/properties';
import { analyzeWorksheet, newWorksheet, rehabAsTotal, type Assumptions } from '@flipwright/core/deals';
import { milesBetween } from '@flipwright/core/geo';
import type { BuyBox } from '@flipwright/core/leads';
import { subjectOf } from '@flipwright/core/properties';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import type { TestUser } from '../../testing/client';
import { runLeadsHere } from '../../testing/leads';
import { daysAgo, listedHome, seedMarket, soldHome, TOWN } from '../../testing/market';
import { openTestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { analyzeListing } from '../analyze-listing';
import { readHistory } from '../history';
import { listingValues } from '../schema';
import { expectAnalyzerToAgree } from './helpers';

const between = (min: number, max: number) => fc.noBias(fc.integer({ min, max }));
const many = <T>(item: fc.Arbitrary<T>, count: number) => fc.array(item, { minLength: count, maxLength: count });
const near = (degrees: number) => between(-300, 300).map((offset) => degrees + offset / 10_000);
const ZIPS = ['43997', '43998', '43999'];
const homeType = fc.constantFrom('single_family', 'single_family', 'condo' as const);

const facts = {
  lat: near(TOWN.lat),
  lng: near(TOWN.lng),
  beds: between(2, 4),
  baths: between(2, 6).map((halves) => halves / 2),
  sqft: between(900, 2200),
  homeType,
};
// Parcels repeat, so homes resell, and a member's files speak of shared homes.
const place = between(1, 150).map((number) => ({
  parcelId: `${number}`,
  address: `${number} Mill Rd`,
  zip: ZIPS[number % 3]!,
}));
const sale = fc
  .record({ ...facts, place, price: between(220_000, 420_000), date: between(1, 420).map(daysAgo) })
  .map(({ place, ...rest }) => soldHome({ ...place, ...rest }));
const listing = fc
  .record({ ...facts, place, price: between(90_000, 280_000), listedOn: between(0, 40).map(daysAgo) })
  .map(({ place, ...rest }) => listedHome({ ...place, ...rest }));

const area = fc.oneof(
  fc.record({
    zips: fc.subarray(ZIPS, { minLength: 1 }),
    centerLat: fc.constant(null),
    centerLng: fc.constant(null),
    radiusMi: fc.constant(null),
  }),
  fc.record({
    zips: fc.subarray(ZIPS, { maxLength: 1 }),
    centerLat: facts.lat,
    centerLng: facts.lng,
    radiusMi: between(1, 4),
  }),
);
const limits = fc.record({
  priceMin: between(0, 110_000),
  priceMax: between(180_000, 300_000),
  bedsMin: between(0, 3),
  bathsMin: between(0, 2),
  homeTypes: fc.subarray(['single_family' as const, 'condo' as const]),
  minRoiPct: between(0, 30),
  minProfit: between(0, 40_000),
  maxRehab: between(30_000, 90_000),
  rehabPerSqft: between(40, 160).map((quarters) => quarters / 4),
  alertsOn: fc.boolean(),
});
const memberPlan = fc.record({
  box: fc.tuple(area, limits).map(([where, what]): BuyBox => ({ ...where, ...what })),
  assumptions: fc.record({ buyClosingPct: between(0, 4), holdingPct: between(0, 2), sellingPct: between(4, 9) }),
  ownRecords: fc.oneof(fc.constant([]), many(fc.oneof(sale, sale, listing), 12)),
});

/** The specification's rule, with none of the job's code: analyze the listing, then compare. */
async function listOf(member: TestUser, id: string, box: BuyBox, assumptions: Assumptions) {
  const subject = subjectOf(await member.call(getProperty, { id }))!;
  if (!subject.listing) return null;
  const { price } = subject.listing;
  const rehab = Math.round(subject.sqft * box.rehabPerSqft);
  const center = { lat: box.centerLat!, lng: box.centerLng! };
  const isInCircle =
    box.radiusMi !== null && milesBetween(center, { lat: subject.lat!, lng: subject.lng! }) <= box.radiusMi;
  const fits = [
    box.zips.includes(subject.zip!) || isInCircle,
    price >= box.priceMin && price <= box.priceMax,
    subject.beds >= box.bedsMin && subject.baths >= box.bathsMin,
    box.homeTypes.length === 0 || box.homeTypes.includes(subject.homeType),
    rehab <= box.maxRehab,
  ];
  if (fits.includes(false)) return null;
  const worksheet = newWorksheet(subject, await member.call(findComps, { subject }), assumptions);
  const worksAt = (purchasePrice: number) => {
    const { result } = analyzeWorksheet({ ...worksheet, purchasePrice, rehab: rehabAsTotal(rehab) });
    return result !== null && result.profit >= box.minProfit && result.roiPct! >= box.minRoiPct;
  };
  return worksAt(price) ? 'lead' : worksAt(Math.ceil((price * 9) / 10)) ? 'offer' : null;
}

test("the job's leads are those of analyzing each listing one by one, and Open Analyzer gives each card's numbers", async () => {
  const seen = { lead: 0, offer: 0 };
  const property = fc.asyncProperty(
    many(sale, 120),
    many(listing, 24),
    many(memberPlan, 4),
    async (sales, listings, plans) => {
      const server = await openTestServer();
      try {
        const market = await seedMarket(server, [...sales, ...listings]);
        const sharedIds = await Promise.all(listings.map(market.idOf));
        const members = [];
        for (const plan of plans) {
          const member = await server.addUser();
          await member.call(saveBuyBox, plan.box);
          await member.call(saveAssumptions, plan.assumptions);
          const own =
            plan.ownRecords.length > 0 && (await seedMarket(server, plan.ownRecords, { ownerId: member.user.id }));
          const ownIds = own ? await Promise.all([...plan.ownRecords].map(own.idOf)) : [];
          members.push({ ...plan, member, ids: new Set([...sharedIds, ...ownIds]) });
        }
        await runLeadsHere(server);

        for (const { member, box, assumptions, ids } of members) {
          const expected = { lead: [] as string[], offer: [] as string[] };
          for (const id of [...ids].sort()) {
            const kind = await listOf(member, id, box, assumptions);
            if (kind) expected[kind].push(id);
          }
          expect([...(await readHistory(server.services.db.read, member.user.id)).keys()].sort()).toEqual(
            expected.lead,
          );
          for (const kind of ['lead', 'offer'] as const) {
            const { leads, isScanning } = await member.call(listLeads, { kind });
            expect(isScanning).toBe(false);
            expect(leads.map((lead) => lead.propertyId).sort()).toEqual(expected[kind]);
            for (const lead of leads) await expectAnalyzerToAgree(member, lead);
            seen[kind] += leads.length;
          }
        }
      } finally {
        await server.close();
      }
    },
  );
  await fc.assert(property, { numRuns: 4, endOnFailure: true });
  expect(Math.min(seen.lead, seen.offer)).toBeGreaterThan(3);
}, 180_000);

test('among many listings and two files of sales, each is valued as if alone', async () => {
  const server = await startTestServer();
  const [sales, laterSales] = [fc.sample(sale, 250), fc.sample(sale, 40)];
  // On both sides of a district's edge, and some with a sale of their own.
  const listings = fc
    .sample(listing, 400)
    .map((record, at) => ({ ...record, parcelId: `${at + 120}`, address: `${at + 120} Mill Rd`, zip: ZIPS[at % 3]! }));
  await seedMarket(server, [...sales, ...listings]);
  await seedMarket(server, laterSales);
  await runLeadsHere(server);
  const { user } = await server.addUser();
  const stored = await server.services.db.read.select().from(listingValues);
  expect(stored.length).toBeGreaterThan(320);
  for (const { propertyId, home } of stored)
    expect(home).toEqual((await analyzeListing(server.services, user.id, propertyId))?.home);
});
