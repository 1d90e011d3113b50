import { z } from 'zod';
import { calendarDateSchema, type CalendarDate } from '../calendar';
import { pointSchema } from '../geo';
import { homeFactsSchema, type KnownFacts } from './facts';
import { propertyIdSchema } from './property';
import type { HomeRecord } from './record';

export const MIN_USABLE_PRICE = 10_000;
export const MIN_USABLE_SQFT = 300;

/** A sale that can serve as a comp, with the facts that the home had when it sold. */
export const usableSaleSchema = homeFactsSchema.extend({
  ...pointSchema.shape,
  propertyId: propertyIdSchema,
  address: z.string().max(300),
  salePrice: z.int().min(1),
  saleDate: calendarDateSchema,
});
export type UsableSale = z.infer<typeof usableSaleSchema>;

export interface RecordedSale extends KnownFacts {
  salePrice: number | null;
  saleDate: CalendarDate | null;
  lat: number | null;
  lng: number | null;
  isNonMarket: boolean;
}

/** Why a sale cannot be a comp, or null when it can. */
export function whyUnusable(sale: RecordedSale): string | null {
  if (sale.isNonMarket) return 'marked as not a market sale';
  if (sale.saleDate === null) return 'no sale date';
  if (sale.salePrice === null) return 'no sale price';
  if (sale.salePrice < MIN_USABLE_PRICE) return 'price under $10,000';
  if (sale.sqft === null) return 'no square feet';
  if (sale.sqft < MIN_USABLE_SQFT) return 'under 300 square feet';
  if (sale.beds === null) return 'no beds';
  if (sale.baths === null) return 'no baths';
  if (sale.homeType === null) return 'no home type';
  if (sale.lat === null || sale.lng === null) return 'no latitude and longitude';
  if (sale.yearBuilt !== null && Number(sale.saleDate.slice(0, 4)) < sale.yearBuilt) return 'sold before it was built';
  return null;
}

/** The record's sale as a comp, or null when it has none that is usable. */
export function usableSaleOf(record: HomeRecord, propertyId: string): UsableSale | null {
  if (!record.sale) return null;
  const { address, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType } = record;
  const { price: salePrice, date: saleDate, isNonMarket } = record.sale;
  const sale = { propertyId, address, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, salePrice, saleDate };
  const recorded = { lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, salePrice, saleDate, isNonMarket };
  return whyUnusable(recorded) === null ? (sale as UsableSale) : null;
}
