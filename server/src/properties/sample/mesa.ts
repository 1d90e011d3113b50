import type { CalendarDate } from '@flipwright/core/calendar';
import type { Place, Point } from '@flipwright/core/geo';
import type { HomeRecord } from '@flipwright/core/properties';
import { generateMarket, type MarketPlan } from './generate';

/** West to east, each with about the longitude where it ends. */
const ZIPS = {
  north: { 85201: -111.823, 85203: -111.788, 85213: -111.753, 85205: Infinity },
  south: { 85202: -111.857, 85210: -111.823, 85204: -111.753, 85206: Infinity },
};
const MAIN_STREET_LAT = 33.415;

function placeAt({ lat, lng }: Point): Place {
  const zips = Object.entries(lat < MAIN_STREET_LAT ? ZIPS.south : ZIPS.north).sort(([, a], [, b]) => a - b);
  return { city: 'Mesa', state: 'AZ', zip: zips.find(([, eastEdge]) => lng < eastEdge)?.[0] ?? null };
}

export const MESA: MarketPlan = {
  seed: 1042,
  homeCount: 25_000,
  homesPerSquareMile: 500,
  soldShare: 0.32,
  listedShare: 0.024,
  center: { lat: 33.412, lng: -111.795 },
  placeAt,
};

const ELM_COURT = { lat: 33.41, lng: -111.83 };

/** The address that the app and the manual suggest trying. */
const TWELVE_ELM: HomeRecord = {
  parcelId: 'p_1042',
  address: '12 Elm Ct',
  ...placeAt(ELM_COURT),
  ...ELM_COURT,
  ...{ beds: 3, baths: 2, sqft: 1480, lotSqft: 7200, yearBuilt: 1974, homeType: 'single_family' },
  source: 'mls',
  sale: { price: 318_000, date: '2024-03-11', isNonMarket: false },
  listing: null,
};

export function* sampleRecords(today: CalendarDate): Generator<HomeRecord> {
  yield TWELVE_ELM;
  yield* generateMarket(MESA, today);
}
