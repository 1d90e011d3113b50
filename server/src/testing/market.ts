import { addDays, calendarDateOf, type CalendarDate } from '@flipwright/core/calendar';
import { EARTH_RADIUS_MILES, type Point } from '@flipwright/core/geo';
import type { HomeRecord } from '@flipwright/core/properties';
import type { Services } from '../infra/services';
import { findPropertyId } from '../properties/find-property-id';
import { storeDataset, type NewDataset } from '../properties/store-dataset';

/** An invented town, far from the sample market. */
export const TOWN = { city: 'Larkfield', state: 'OH', zip: '43999', lat: 40.2, lng: -82.9 };

export const daysAgo = (days: number): CalendarDate => addDays(calendarDateOf(new Date()), -days);

export function milesNorth(miles: number, from: Point = TOWN): Point {
  return { lat: from.lat + (miles / EARTH_RADIUS_MILES) * (180 / Math.PI), lng: from.lng };
}

let homeCount = 0;

/** A house of 3 beds, 2 baths and 1,500 sqft at the town's center, with an address of its own and no parcel id. */
export function home(overrides: Partial<HomeRecord> = {}): HomeRecord {
  return {
    parcelId: null,
    address: `${1000 + homeCount++} Quarry Rd`,
    ...TOWN,
    ...{ beds: 3, baths: 2, sqft: 1500, lotSqft: 6000, yearBuilt: 1985, homeType: 'single_family' },
    source: 'public_record',
    sale: null,
    listing: null,
    ...overrides,
  };
}

type SaleOverrides = Partial<HomeRecord> & Partial<NonNullable<HomeRecord['sale']>>;
type ListingOverrides = Partial<HomeRecord> & Partial<NonNullable<HomeRecord['listing']>>;

/** Sold 30 days ago for $300,000, which is $200 per sqft. */
export function soldHome({ price = 300_000, date = daysAgo(30), isNonMarket = false, ...facts }: SaleOverrides = {}) {
  return home({ ...facts, sale: { price, date, isNonMarket } });
}

/** For sale at $150,000. */
export function listedHome({
  price = 150_000,
  status = 'open',
  listedOn = null,
  originalPrice = null,
  ...facts
}: ListingOverrides = {}) {
  return home({ source: 'mls', ...facts, listing: { price, status, listedOn, originalPrice } });
}

/** Sold homes within half a mile of the town's center, each a comp of `home()`. */
export function neighbors(count: number, overrides: SaleOverrides | ((index: number) => SaleOverrides) = {}) {
  return Array.from({ length: count }, (_, index) =>
    soldHome({
      ...milesNorth((0.5 * (index + 1)) / count),
      ...(typeof overrides === 'function' ? overrides(index) : overrides),
    }),
  );
}

/** Stores the records as one dataset, shared unless it has an owner. */
export async function seedMarket(
  { services }: { services: Services },
  records: Iterable<HomeRecord>,
  options: Partial<NewDataset> = {},
) {
  const { ownerId = null } = options;
  const stored = await storeDataset(services, { name: 'Test market', ...options, ownerId }, [records]);
  return {
    ...stored,
    async idOf(record: HomeRecord) {
      const id = await findPropertyId(services, ownerId, record);
      if (id === null) throw new Error(`${record.address} is not in the market`);
      return id;
    },
  };
}
