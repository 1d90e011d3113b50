import fc from 'fast-check';
import { expect, test } from 'vitest';
import { arvSpread, mentionsAddress, shareDeal, suggestDisplayName } from '..';
import { defaultFilters } from '../../comps';
import { DEFAULT_ASSUMPTIONS, newWorksheet, rehabAsTotal } from '../../deals';
import type { Subject } from '../../properties';

function worksheet(purchasePrice: number | null, rehab: number, arvOverride: number, sqft = 1480, yearBuilt = 1978) {
  const facts = { beds: 3, baths: 2, sqft, yearBuilt, homeType: 'single_family' };
  const subject = { address: '12 Elm Ct', city: 'Mesa', state: 'AZ', isSample: false, ...facts } as Subject;
  const appliedFilters = defaultFilters('single_family');
  const compSet = { asOf: '2022-12-30', isDated: true, isSample: false, isCovered: true, appliedFilters, comps: [] };
  const choices = { purchasePrice, rehab: rehabAsTotal(rehab), arvOverride, holdMonths: 4 };
  return { ...newWorksheet(subject, compSet, DEFAULT_ASSUMPTIONS), ...choices };
}

test('homes that round alike make the very same post, so no figure can be worked back', () => {
  const expected = shareDeal(worksheet(200_000, 40_000, 320_000, 1500, 1970), false);
  expect(expected).toMatchObject({ address: null, baths: null, yearBuilt: null, profit: 42_400, datedAsOf: '2022' });
  const around = (middle: number, reach: number) => fc.integer({ min: middle - reach, max: middle + reach - 1 });
  const homes = fc.tuple(
    around(200_000, 5000),
    around(40_000, 2500),
    around(320_000, 5000),
    around(1500, 250),
    around(1960, 60),
  );
  fc.assert(fc.property(homes, (home) => void expect(shareDeal(worksheet(...home), false)).toEqual(expected)));
});

test('homes for sale at a like price make the same post, whatever their type, beds and size', () => {
  const listed = (facts: Partial<Subject>, isExact = false) => {
    const sheet = worksheet(200_000, 40_000, 320_000);
    const listing = { price: 200_000 } as Subject['listing'];
    return shareDeal({ ...sheet, subject: { ...sheet.subject, listing, ...facts } }, isExact);
  };
  expect(listed({})).toMatchObject({ city: 'Mesa', profit: 42_400, beds: null, compCount: null });
  expect(listed({ homeType: 'condo', beds: 6, sqft: 4100 })).toEqual(listed({}));
  expect(listed({}, true)).toMatchObject({ homeType: 'single_family', beds: 3, sqft: 1480 });
});

test('the shown lines add up, and no price rounds to nothing', () => {
  const price = fc.integer({ min: 1, max: 50_000_000 });
  fc.assert(
    fc.property(price, price, price, fc.boolean(), (purchase, rehab, arv, isExact) => {
      const deal = shareDeal(worksheet(purchase, rehab, arv), isExact)!;
      expect(deal.arv - deal.purchase - deal.rehab - deal.otherCosts).toBe(deal.profit);
      expect(Math.min(deal.arv, deal.purchase, deal.rehab)).toBeGreaterThan(0);
    }),
  );
  expect(shareDeal(worksheet(null, 0, 320_000), false)).toBeNull();
});

test.for([
  ['Look at 3209 south 55th street!', '3209 S 55TH ST', true],
  ['3209 55th', '3209 S 55TH ST', true],
  ['listings.example/homes/2109-E-Kenwood-Blvd', '2109 E KENWOOD BL', true],
  ['208 1/2 Oak', '208 1/2 Oak St', true],
  ['at 40 South Street', '40 South St', true],
  ['3136 Main is the one', '3136-3138 N Main St', true],
  ['3138 Main is the one', '3136-3138 N Main St', true],
  ['at 410 First Ave', '410 1ST AV', true],
  ['at 77 Mount Vernon', '77 Mt Vernon Rd', true],
  ['at 12 Elm', '12B Elm Ct', true],
  ['at 9 Canon Dr', '9 Cañon Dr', true],
  ['It is on 55th, about 3209 sqft of lot', '3209 S 55TH ST', false],
  ['12 weeks of work', '12 Elm Ct', false],
  ['anything', '', false],
] as const)('%s mentions %s: %s', ([text, address, expected]) => {
  expect(mentionsAddress(text, address)).toBe(expected);
});

test('each member counts once in the spread, by their latest answer', () => {
  const answers = [
    ['a', 100],
    ['b', 310],
    ['a', 300],
    ['a', null],
    ['c', 350],
  ] as const;
  const spread = arvSpread(answers.map(([id, arv]) => ({ author: { id }, arv })));
  expect(spread).toEqual({ answers: [300, 310, 350], low: 300, median: 310, high: 350 });
  expect(arvSpread([])).toBeNull();
});

test('a suggested display name holds no surname or email', () => {
  expect(['Ana Maria Ruiz', 'Cher', 'pat@example.com'].map(suggestDisplayName)).toEqual(['Ana R.', 'Cher', 'pat']);
});
