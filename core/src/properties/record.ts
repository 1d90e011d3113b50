import type { CalendarDate } from '../calendar';
import { hasPoint } from '../geo';
import type { KnownFacts } from './facts';
import type { ListingStatus, Source } from './property';

/** What one row of a file says about a home, whatever the file's layout. What it does not say is null. */
export interface HomeRecord extends KnownFacts {
  /** The parcel's id, or the `id` of the native record shape. Unique only within its place. */
  parcelId: string | null;
  /** Street and unit, without the place; empty when the row has none. */
  address: string;
  city: string | null;
  state: string | null;
  zip: string | null;
  lat: number | null;
  lng: number | null;
  source: Source;
  sale: { price: number; date: CalendarDate; isNonMarket: boolean } | null;
  listing: { price: number; status: ListingStatus; listedOn: CalendarDate | null; originalPrice: number | null } | null;
}

/** A row that says only where a parcel is. */
export function isParcelPoint(record: HomeRecord): boolean {
  const { parcelId, sale, listing, sqft, beds } = record;
  return parcelId !== null && hasPoint(record) && !sale && !listing && sqft === null && beds === null;
}
