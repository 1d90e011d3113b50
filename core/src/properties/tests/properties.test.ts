import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addressLabel, distinctSales, homeKey, parcelKey, whyUnusable, type RecordedSale, type StoredSale } from '..';
import { addDays } from '../../calendar';

const sale = {
  ...{ beds: 0, baths: 1, sqft: 300, lotSqft: null, yearBuilt: 2020, homeType: 'condo' as const, lat: 40, lng: -83 },
  ...{ salePrice: 10_000, saleDate: '2020-01-01' },
};

test.each<[Partial<RecordedSale>, string | null]>([
  [{}, null],
  [{ yearBuilt: null }, null],
  [{ salePrice: 9999 }, 'price under $10,000'],
  [{ sqft: 299 }, 'under 300 square feet'],
  [{ saleDate: null }, 'no sale date'],
  [{ saleDate: '2019-12-31' }, 'sold before it was built'],
  [{ baths: null }, 'no baths'],
  [{ lat: null }, 'no latitude and longitude'],
  [{ isNonMarket: true }, 'marked as not a market sale'],
])('a sale with %o is unusable for: %s', (changes, reason) =>
  expect(whyUnusable({ ...sale, isNonMarket: false, ...changes })).toBe(reason),
);

test('a parcel id ignores case, leading zeros and the punctuation of a long number', () => {
  expect(parcelKey('0123456789')).toBe(parcelKey('123456789'));
  expect(parcelKey('012-3456-789')).toBe(parcelKey('123456789'));
  expect(parcelKey('AB_1')).toBe(parcelKey(' ab_1'));
  expect(parcelKey('1-23')).not.toBe(parcelKey('12-3'));
  expect([parcelKey(' '), parcelKey(null)]).toEqual([null, null]);
});

test('a row with neither an id nor an address has no key', () => {
  const place = { city: 'Mesa', state: 'AZ', zip: null };
  expect(homeKey({ ...place, parcelId: null, address: '' })).toBeNull();
  expect(homeKey({ ...place, parcelId: null, address: '1 Oak Street' })).toBe(
    homeKey({ ...place, parcelId: null, address: '1 OAK ST' }),
  );
  expect(addressLabel({ ...place, address: '' })).toBe('Mesa AZ');
});

const stored = (changes: Partial<StoredSale>): StoredSale => ({
  ...sale,
  propertyId: 'a',
  address: '5 Oak St',
  datasetId: 1,
  ...changes,
});

test.each<[string, Partial<StoredSale>, number]>([
  ['recorded weeks later by another source', { datasetId: 2, saleDate: '2020-02-10' }, 1],
  ['corrected by a later file', { datasetId: 2, salePrice: 11_000 }, 1],
  ['a resale', { datasetId: 2, saleDate: '2020-02-10', salePrice: 20_000 }, 2],
  ['under another name of its street', { datasetId: 2, propertyId: 'b', address: '5 Old Oak Rd' }, 1],
  ['in a file with no addresses', { datasetId: 2, propertyId: 'b', address: '' }, 1],
  ['next door at the same price', { datasetId: 2, propertyId: 'b', address: '7 Oak St' }, 2],
  ['another parcel of the same file', { propertyId: 'b' }, 2],
])('a second record of a sale: %s', (_name, changes, count) =>
  expect(distinctSales([stored({}), stored(changes)])).toHaveLength(count),
);

test("of two records of one sale, the subject's is kept", () => {
  const twins = [stored({}), stored({ datasetId: 2, propertyId: 'b' })];
  expect(['a', 'b'].map((id) => distinctSales(twins, id)[0]?.propertyId)).toEqual(['a', 'b']);
});

test('a second file of the same sales adds none', () => {
  const sales = fc
    .tuple(fc.nat(8), fc.nat(20))
    .map(([home, step]) =>
      stored({ propertyId: `h${home}`, address: `${home + 1} Oak St`, saleDate: addDays('2020-01-01', 50 * step) }),
    );
  fc.assert(
    fc.property(fc.array(sales), (once) => {
      const twice = [...once, ...once.map((one) => ({ ...one, datasetId: 2 }))];
      expect(distinctSales(twice)).toHaveLength(new Set(once.map((one) => one.propertyId + one.saleDate)).size);
    }),
  );
});
