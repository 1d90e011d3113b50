import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { fieldErrors } from '../../api/errors';
import { calculateFlip, DEFAULT_ASSUMPTIONS } from '../../deals';
import {
  buyBoxSchema,
  cursorAfter,
  cursorSchema,
  describeSecondOpinion,
  flipAtListPrice,
  isInArea,
  largestSqft,
  leadOf,
  previewSearch,
  SORT_LABELS,
  sortLeads,
  STARTING_BUY_BOX,
  type BuyBox,
  type LeadSort,
  type ListingWithArv,
  type Renovated,
} from '..';

const BOX: BuyBox = { ...STARTING_BUY_BOX, zips: ['85201'], minRoiPct: 15, minProfit: 0 };
const searchFor = (changes: Partial<BuyBox> = {}) => ({
  box: { ...BOX, ...changes },
  assumptions: DEFAULT_ASSUMPTIONS,
});

function listed(price: number, changes: Partial<ListingWithArv> = {}): ListingWithArv {
  return {
    propertyId: `p${price}`,
    ...{ address: '1 Elm Ct', city: 'Mesa', state: 'AZ', zip: '85201', lat: 33.4, lng: -111.8, isSample: false },
    ...{ beds: 3, baths: 2, sqft: 1600, lotSqft: null, yearBuilt: null, homeType: 'single_family' },
    listing: { price, earlierPrice: null, listedOn: null, lastSeenOn: '2026-06-01' },
    ...{ arv: 320_000, compCount: 8, datedAsOf: null },
    ...changes,
  };
}

const cardFor = (home: ListingWithArv, changes: Partial<BuyBox> = {}, renovated: Renovated = 'pending') =>
  leadOf(searchFor(changes), { home, renovated, foundAt: null, dealId: null });

describe('the buy box', () => {
  const problems = (changes: object) => fieldErrors(buyBoxSchema.safeParse({ ...BOX, ...changes }).error!);

  test('needs a whole area and a price range that is one', () => {
    expect(Object.keys(problems({ zips: [] }))).toEqual(['zips']);
    expect(Object.keys(problems({ radiusMi: 2 }))).toEqual(['centerLat']);
    expect(Object.keys(problems({ centerLat: 33, centerLng: -111 }))).toEqual(['radiusMi']);
    expect(Object.keys(problems({ priceMin: 700_000 }))).toEqual(['priceMax']);
  });

  test('keeps each ZIP code once, as five digits', () => {
    expect(buyBoxSchema.parse({ ...BOX, zips: ['1730', '01730-1234', '85201'] }).zips).toEqual(['01730', '85201']);
  });

  test('covers its ZIP codes and its radius together', () => {
    const area = { ...BOX, centerLat: 40, centerLng: -100, radiusMi: 1 };
    expect(isInArea(area, { zip: '85201', lat: null, lng: null })).toBe(true);
    expect(isInArea(area, { zip: null, lat: 40.014, lng: -100 })).toBe(true);
    expect(isInArea(area, { zip: '85202', lat: 40.015, lng: -100 })).toBe(false);
  });

  test('a $40,000 rehab cap at $25 is a cap of 1,600 sqft', () => {
    expect(largestSqft({ maxRehab: 40_000, rehabPerSqft: 25 })).toBe(1600);
    expect(largestSqft({ maxRehab: 40_000, rehabPerSqft: 0 })).toBeNull();
    expect(cardFor(listed(150_000), { maxRehab: 40_000 })).not.toBeNull();
    expect(cardFor(listed(150_000, { sqft: 1601 }), { maxRehab: 40_000 })).toBeNull();
  });
});

describe('matching', () => {
  test('a lead is analyzed at list price, all cash, over 6 months', () => {
    // 320,000 − 200,000 − 40,000 − 4,000 − 12,000 − 25,600, on 244,000.
    expect(cardFor(listed(200_000))).toMatchObject({ kind: 'lead', estRehab: 40_000, estProfit: 38_400 });
    expect(cardFor(listed(200_000))!.estRoiPct).toBeCloseTo(15.74, 2);
    expect(cardFor(listed(200_000), { minProfit: 38_400 })!.kind).toBe('lead');
    expect(cardFor(listed(200_000), { minProfit: 38_401 })!.kind).toBe('offer');
  });

  test('an offer is the highest price that meets the minimums, and within 10% of the list price', () => {
    const minimums = fc.record({ minRoiPct: fc.nat(30), minProfit: fc.nat(60_000) });
    fc.assert(
      fc.property(fc.integer({ min: 150_000, max: 280_000 }), minimums, (price, changes) => {
        const meetsAt = (purchasePrice: number) => {
          const result = calculateFlip({ ...flipAtListPrice(searchFor(), listed(price)), purchasePrice });
          return result.profit >= changes.minProfit && result.roiPct! >= changes.minRoiPct;
        };
        const card = cardFor(listed(price), changes);
        const lowest = Math.ceil((price * 9) / 10);
        expect(card?.kind).toBe(meetsAt(price) ? 'lead' : meetsAt(lowest) ? 'offer' : undefined);
        if (card?.kind !== 'offer') return;
        expect([meetsAt(card.purchasePrice), meetsAt(card.purchasePrice + 1)]).toEqual([true, false]);
        expect(card.purchasePrice).toBeGreaterThanOrEqual(lowest);
      }),
    );
  });

  test('the badge follows the margin and the number of comps', () => {
    const homes = [listed(180_000), listed(180_000, { compCount: 4 }), listed(194_000), listed(200_000)];
    expect(homes.map((home) => cardFor(home)!.match)).toEqual(['strong', 'good', 'good', 'narrow']);
    expect(cardFor(listed(150_000, { compCount: 2 }))!.match).toBe('few_comps');
    expect([106_666, 106_667].map((price) => cardFor(listed(price))!.match)).toEqual(['odd_price', 'strong']);
  });

  test('a lead is confirmed only when it meets the minimums at the renovated value too', () => {
    expect(cardFor(listed(200_000), {}, 319_000)!.secondOpinion.verdict).toBe('confirmed');
    expect(cardFor(listed(200_000), {}, 310_000)!.secondOpinion.verdict).toBe('disagrees');
    expect(describeSecondOpinion(cardFor(listed(200_000), {}, 250_000)!)).toBe(
      'The two estimates disagree: renovated value $250,000, for a $26,000 loss.',
    );
  });

  test('the preview counts what each limit removes', () => {
    const homes = [listed(180_000), listed(210_000), listed(300_000), listed(100_000, { sqft: 1700 })];
    expect(
      previewSearch(searchFor({ maxRehab: 40_000, priceMax: 250_000 }), [...homes, { ...listed(1), arv: null }]),
    ).toEqual({
      ...{ listingCount: 5, withoutComps: 1, leadCount: 1, offerCount: 1, isSample: false },
      limits: [
        { limit: 'roi', removes: 2, removesAlone: 1 },
        { limit: 'price', removes: 1, removesAlone: 0 },
        { limit: 'rehab', removes: 1, removesAlone: 1 },
        { limit: 'profit', removes: 1, removesAlone: 0 },
      ],
    });
  });
});

describe('the order', () => {
  test('confirmed leads come first, however large the margin of the others', () => {
    const cards = [
      cardFor(listed(100_000), {}, 150_000)!,
      cardFor(listed(120_000))!,
      cardFor(listed(200_000), {}, 330_000)!,
    ];
    expect(sortLeads(cards, 'best').map((card) => card.listPrice)).toEqual([200_000, 120_000, 100_000]);
  });

  test('a cursor resumes just after its lead, also once that lead is gone', () => {
    const prices = fc.array(fc.constantFrom(150_000, 150_001, 201_459, 210_000), { minLength: 1 });
    const sorts = fc.constantFrom(...(Object.keys(SORT_LABELS) as LeadSort[]));
    fc.assert(
      fc.property(prices, sorts, fc.nat(), (all, sort, pick) => {
        const sorted = sortLeads(
          all.map((price, index) => cardFor(listed(price, { propertyId: `home ${index}` }))!),
          sort,
        );
        const at = pick % sorted.length;
        const cursor = cursorSchema.parse(cursorAfter(sort, sorted[at]!));
        const others = sorted.filter((_lead, index) => index !== at);
        expect(sortLeads(others, sort, cursor)).toEqual(sorted.slice(at + 1));
      }),
    );
  });
});
