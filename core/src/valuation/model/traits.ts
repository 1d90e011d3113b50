import { dayNumber } from '../../calendar';
import { EARTH_RADIUS_MILES, type Point } from '../../geo';
import type { HomeFacts, HomeType, UsableSale } from '../../properties';
import { findQuickResales } from '../resales';

export const DAYS_PER_YEAR = 365.25;
const MILES_PER_DEGREE = (EARTH_RADIUS_MILES * Math.PI) / 180;
/** Records write 0 or 1 where they have no lot size. */
const SMALLEST_LOT_SQFT = 100;

export type PlacedHome = HomeFacts & Point & { propertyId: string | null };

/** A home on one day, as the model sees it. What is unknown is NaN. */
export interface Traits {
  propertyId: string | null;
  /** Miles from the market's origin. */
  east: number;
  north: number;
  /** How dear the neighborhood is: the log of its prices over the market's. Set by the regression. */
  level: number;
  day: number;
  logSqft: number;
  logLot: number;
  yearBuilt: number;
  age: number;
  beds: number;
  baths: number;
  homeType: HomeType;
  /** 1 for the second sale of a quick resale, else 0. */
  renovated: number;
  /** 1 for the first. */
  boughtToFlip: number;
  /** The rest is a sale's. Homes and sales share one shape, which keeps the inner loops fast. */
  sale: UsableSale | null;
  logPrice: number;
  /** What the regression leaves unexplained. NaN until it is needed. */
  residual: number;
}

export interface Observation extends Traits {
  sale: UsableSale;
}

export function traitsOf(home: PlacedHome, day: number, origin: Point): Traits {
  const yearBuilt = home.yearBuilt ?? NaN;
  return {
    propertyId: home.propertyId,
    east: (home.lng - origin.lng) * MILES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180),
    north: (home.lat - origin.lat) * MILES_PER_DEGREE,
    level: 0,
    day,
    logSqft: Math.log(home.sqft),
    logLot: home.lotSqft !== null && home.lotSqft >= SMALLEST_LOT_SQFT ? Math.log(home.lotSqft) : NaN,
    yearBuilt,
    age: Math.max(0, 1970 + day / DAYS_PER_YEAR - yearBuilt),
    beds: home.beds,
    baths: home.baths,
    homeType: home.homeType,
    renovated: 0,
    boughtToFlip: 0,
    sale: null,
    logPrice: NaN,
    residual: NaN,
  };
}

/** Oldest first, in an order that does not depend on how the sales were listed. */
export function compareSales(a: Traits, b: Traits): number {
  return a.day - b.day || a.east - b.east || a.north - b.north || a.logSqft - b.logSqft || a.logPrice - b.logPrice;
}

/** In the order given. */
export function observeEach(sales: readonly UsableSale[], origin: Point): Observation[] {
  const resales = findQuickResales(sales);
  const bought = new Set(resales.map((resale) => resale.bought));
  const sold = new Set(resales.map((resale) => resale.sold));
  return sales.map((sale) =>
    Object.assign(traitsOf(sale, dayNumber(sale.saleDate), origin), {
      renovated: Number(sold.has(sale)),
      boughtToFlip: Number(bought.has(sale)),
      sale,
      logPrice: Math.log(sale.salePrice),
    }),
  );
}

/** Oldest first. */
export function observe(sales: readonly UsableSale[], origin: Point): Observation[] {
  return observeEach(sales, origin).sort(compareSales);
}
