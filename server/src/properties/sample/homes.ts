import { EARTH_RADIUS_MILES, type Place, type Point } from '@flipwright/core/geo';
import type { HomeRecord, HomeType } from '@flipwright/core/properties';
import type { Dice } from './dice';
import { streetName } from './street-names';

export const NEIGHBORHOOD_MILES = 0.5;
const STREETS_PER_NEIGHBORHOOD = 5;
const NUMBERS_PER_MILE = 800;
const UNITS_PER_BUILDING = 8;
const MILES_PER_DEGREE = (EARTH_RADIUS_MILES * Math.PI) / 180;
const MARKET_PRICE_PER_SQFT = 240;

const TYPICAL: Record<HomeType, { size: number; price: number; lot: number }> = {
  single_family: { size: 1, price: 1, lot: 4.6 },
  townhouse: { size: 0.78, price: 0.9, lot: 1.5 },
  condo: { size: 0.6, price: 0.8, lot: 0 },
  multi_family: { size: 1.35, price: 0.85, lot: 3.4 },
};

export interface InventedHome {
  record: HomeRecord;
  /** What it would fetch today in ordinary repair. */
  value: number;
}

interface Neighborhood {
  index: number;
  /** Of its south-west corner, from the market's center. */
  milesEast: number;
  milesNorth: number;
  homeCount: number;
  center: Point;
  placeAt(point: Point): Place;
}

function pointAt(center: Point, milesEast: number, milesNorth: number): Point {
  const lngPerMile = 1 / (MILES_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180));
  const rounded = (degrees: number): number => Math.round(degrees * 1e6) / 1e6;
  return {
    lat: rounded(center.lat + milesNorth / MILES_PER_DEGREE),
    lng: rounded(center.lng + milesEast * lngPerMile),
  };
}

function streetType(dice: Dice, isFirstStreet: boolean): HomeType {
  const roll = dice.between(0, 1);
  if (!isFirstStreet || roll < 0.15) return 'single_family';
  return roll < 0.52 ? 'condo' : roll < 0.85 ? 'townhouse' : 'multi_family';
}

/** Homes of one era and size. Prices, eras and sizes drift smoothly across town, with a little of each place's own. */
export function* homesOf(place: Neighborhood, dice: Dice): Generator<InventedHome> {
  const { milesEast: x, milesNorth: y } = place;
  const standing = 0.6 * Math.sin(x / 2.3) + 0.4 * Math.sin(y / 1.4 + 0.5 * Math.cos(x));
  const pricePerSqft = MARKET_PRICE_PER_SQFT * Math.exp(0.14 * standing) * dice.scatter(0.03);
  const era = 1982 + 20 * standing + dice.between(-9, 9);
  const typicalSqft = 1720 * Math.exp(0.2 * standing) * dice.scatter(0.08);
  const runsEast = dice.chance(0.6);
  const perStreet = Math.ceil(place.homeCount / STREETS_PER_NEIGHBORHOOD);

  for (let street = 0; street * perStreet < place.homeCount; street++) {
    const homeType = streetType(dice, street === 0);
    const typical = TYPICAL[homeType];
    const across =
      (runsEast ? y : x) + ((street + dice.between(0.3, 0.7)) / STREETS_PER_NEIGHBORHOOD) * NEIGHBORHOOD_MILES;
    const name = streetName(place.index * STREETS_PER_NEIGHBORHOOD + street);
    for (let lot = 0; lot < Math.min(perStreet, place.homeCount - street * perStreet); lot++) {
      const unit = homeType === 'condo' ? lot % UNITS_PER_BUILDING : 0;
      const along = (runsEast ? x : y) + ((lot - unit + 0.5) / perStreet) * NEIGHBORHOOD_MILES;
      const side = (lot - unit) % 2;
      const setBack = across + (side - 0.5) * 0.03;
      const point = runsEast ? pointAt(place.center, along, setBack) : pointAt(place.center, setBack, along);
      const number = 100 + 2 * Math.round((Math.abs(along) * NUMBERS_PER_MILE) / 2) + side;
      const direction = runsEast ? (along < 0 ? 'W' : 'E') : along < 0 ? 'S' : 'N';
      const sqft = Math.round(typicalSqft * typical.size * dice.scatter(0.17));
      const beds = Math.max(1, Math.min(6, Math.round(0.7 + (sqft / 650) * dice.scatter(0.12))));
      const record: HomeRecord = {
        parcelId: `${100_000 + place.index}${street}${String(lot).padStart(3, '0')}`,
        address: `${number} ${direction} ${name}${homeType === 'condo' ? ` #${101 + unit}` : ''}`,
        ...place.placeAt(point),
        ...point,
        beds,
        baths: Math.max(1, Math.min(beds + 0.5, Math.round((0.4 + (sqft / 980) * dice.scatter(0.12)) * 2) / 2)),
        sqft,
        lotSqft: Math.round(typicalSqft * typical.lot * dice.scatter(0.15)) || null,
        yearBuilt: Math.round(era + dice.between(-4, 4)),
        homeType,
        source: 'public_record',
        sale: null,
        listing: null,
      };
      // A larger home fetches less per square foot.
      const value = pricePerSqft * typical.price * sqft * (sqft / (1600 * typical.size)) ** -0.2 * dice.scatter(0.04);
      yield { record, value };
    }
  }
}
