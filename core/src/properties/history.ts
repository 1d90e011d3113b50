import { addDays, daysBetween, type CalendarDate } from '../calendar';
import { hasPoint } from '../geo';
import type { Listing, ListingStatus, Property } from './property';
import type { HomeRecord } from './record';

export const STALE_FILE_DAYS = 30;

/** When a file was imported, and between which days it was made, as far as the dates in it tell. */
export interface FileAge {
  importedOn: CalendarDate;
  madeFrom: CalendarDate | null;
  madeUntil: CalendarDate;
}

/** About when a file was made, if even the latest day that its dates allow is long before its import. */
export function oldFileDate({ importedOn, madeFrom, madeUntil }: FileAge): CalendarDate | undefined {
  return daysBetween(madeUntil, importedOn) > STALE_FILE_DAYS ? (madeFrom ?? madeUntil) : undefined;
}

/** A stored row about a home. */
interface Sighting extends Omit<HomeRecord, 'parcelId' | 'sale' | 'listing'> {
  salePrice: number | null;
  saleDate: CalendarDate | null;
  isNonMarket: boolean;
  listPrice: number | null;
  listingStatus: ListingStatus | null;
  listedOn: CalendarDate | null;
  originalPrice: number | null;
  file: FileAge;
}

/** Of two rows about a listing, the one imported later wins, unless it is plainly the older. */
function newerListing(held: Sighting, later: Sighting): Sighting {
  if (held.file === later.file) {
    if (held.listedOn !== later.listedOn) return (held.listedOn ?? '') > (later.listedOn ?? '') ? held : later;
    return held.listingStatus === 'open' ? later : held;
  }
  if (later.file.madeUntil < (held.file.madeFrom ?? '')) return held;
  const isEarlierListing = later.listedOn !== null && later.listedOn < (held.listedOn ?? '');
  return isEarlierListing && (later.file.madeFrom ?? '') < (held.file.madeFrom ?? '') ? held : later;
}

function openListing(latest: Sighting, sightings: readonly Sighting[]): Listing | null {
  const { listPrice: price, listedOn, file } = latest;
  if (latest.listingStatus !== 'open' || price === null) return null;
  const seenOn = file.madeFrom ?? file.importedOn;
  // A listing with no date may come from a stale file, so a recent sale that is reported afterwards ends it too.
  const since = (index: number): CalendarDate =>
    listedOn ??
    (index > sightings.indexOf(latest) && sightings[index]?.file !== file ? addDays(seenOn, -STALE_FILE_DAYS) : seenOn);
  const closesIt = (row: Sighting, index: number): boolean =>
    row.listingStatus !== 'open' && !row.isNonMarket && row.saleDate !== null && row.saleDate >= since(index);
  if (sightings.some(closesIt)) return null;
  const lastSaleDate = sightings.reduce((last, { saleDate }) => (saleDate && saleDate > last ? saleDate : last), '');
  const sinceLastSale = sightings.filter(
    (row) => row === latest || (row.listingStatus === 'open' && (row.listedOn ?? row.file.madeUntil) > lastSaleDate),
  );
  const highest = Math.max(...sinceLastSale.flatMap((row) => [row.listPrice ?? 0, row.originalPrice ?? 0]));
  const earlierPrice = highest > price ? highest : null;
  return { price, earlierPrice, listedOn, lastSeenOn: file.importedOn, oldFileFrom: oldFileDate(file) };
}

/** What is known of a home now. `sightings` are all its rows, in the order of their import. */
export function currentProperty(id: string, sightings: readonly Sighting[], isSample: boolean): Property {
  const listings = sightings.filter((row) => row.listingStatus !== null);
  const latest = listings.length > 0 ? listings.reduce(newerListing) : null;
  const listing = latest && openListing(latest, sightings);
  const dayOf = (row: Sighting): string => {
    if (row === latest && listing) return row.file.madeUntil;
    return [row.saleDate ?? '', row.listedOn ?? ''].reduce((a, b) => (a > b ? a : b));
  };
  const newestFirst = [...sightings].reverse().sort((a, b) => dayOf(b).localeCompare(dayOf(a)));
  const newest = <Key extends keyof Sighting>(key: Key): Sighting[Key] | null =>
    newestFirst.find((row) => row[key] !== null && row[key] !== '')?.[key] ?? null;
  const placed = newestFirst.find(hasPoint);
  const [lastSale] = newestFirst
    .filter((row) => row.saleDate !== null && !row.isNonMarket && (row.salePrice ?? 0) > 0)
    .sort((a, b) => (b.saleDate ?? '').localeCompare(a.saleDate ?? ''));
  return {
    id,
    address: newest('address') ?? '',
    city: newest('city'),
    state: newest('state'),
    zip: newest('zip'),
    lat: placed?.lat ?? null,
    lng: placed?.lng ?? null,
    beds: newest('beds'),
    baths: newest('baths'),
    sqft: newest('sqft'),
    lotSqft: newest('lotSqft'),
    yearBuilt: newest('yearBuilt'),
    homeType: newest('homeType'),
    lastSalePrice: lastSale?.salePrice ?? null,
    lastSaleDate: lastSale?.saleDate ?? null,
    source: newest('source') ?? 'public_record',
    isSample,
    listing,
  };
}
