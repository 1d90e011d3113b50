import { addressKey, parseAddressKey, parseStreetAddress, plainWords } from '../addresses';
import { hasPoint, milesBetween, type MaybePoint, type Place } from '../geo';
import type { KnownFacts } from './facts';
import type { HomeRecord } from './record';

const SAME_PLACE_MILES = 0.5;
/** Shorter ids are block and lot numbers, where 1-23 is not 12-3. */
const FIXED_WIDTH_DIGITS = 9;

export interface HomeKeys {
  parcelKey: string | null;
  addressKey: string | null;
}

/** What tells one home from another. */
export type HomeIdentity = HomeKeys & Place & MaybePoint & Pick<KnownFacts, 'homeType' | 'sqft'>;

/** Ignores letter case, the leading zeros that spreadsheets drop, and the punctuation of a long parcel number. */
export function parcelKey(parcelId: string | null): string | null {
  const id = parcelId?.trim().toLowerCase() ?? '';
  const digits = id.replace(/[\s./-]/g, '');
  const isLongNumber = digits.length >= FIXED_WIDTH_DIGITS && /^\d+$/.test(digits);
  return (isLongNumber ? digits : id).replace(/^0+(?=.)/, '') || null;
}

export function homeKeys(record: Pick<HomeRecord, 'parcelId' | 'address'>): HomeKeys {
  return { parcelKey: parcelKey(record.parcelId), addressKey: addressKey(parseStreetAddress(record.address)) };
}

export const cityKey = (city: string): string => plainWords(city).join('');

/** Tells homes apart within one file that is not stored. Null when the row has neither an id nor an address. */
export function homeKey(record: Pick<HomeRecord, 'parcelId' | 'address' | keyof Place>): string | null {
  const parcel = parcelKey(record.parcelId);
  if (parcel) return `parcel ${parcel}`;
  const address = homeKeys(record).addressKey;
  return address && `address ${address} ${record.city ? cityKey(record.city) : (record.zip ?? '')}`;
}

const isPlaceless = (home: HomeIdentity): boolean => !home.city && !home.zip && !hasPoint(home);

/** Judged by the most exact thing that both know: points, then ZIP codes, then cities. */
function isSamePlace(a: HomeIdentity, b: HomeIdentity): boolean {
  if (a.state && b.state && a.state !== b.state) return false;
  if (a.zip && a.zip === b.zip) return true;
  if (hasPoint(a) && hasPoint(b)) return milesBetween(a, b) <= SAME_PLACE_MILES;
  if (a.zip && b.zip) return false;
  if (a.city && b.city) return cityKey(a.city) === cityKey(b.city);
  return isPlaceless(a) && isPlaceless(b);
}

/** Two files that each number their rows from 1 share ids, but neither streets nor house numbers. */
function haveUnrelatedAddresses(a: HomeIdentity, b: HomeIdentity): boolean {
  if (!a.addressKey || !b.addressKey || a.addressKey === b.addressKey) return false;
  const [one, other] = [parseAddressKey(a.addressKey), parseAddressKey(b.addressKey)];
  return one.street !== other.street && parseInt(one.number) !== parseInt(other.number);
}

/** Within one file an id is trusted further: a row may have lost its place, or have a point that is off. */
export function isSameParcel(a: HomeIdentity, b: HomeIdentity, inOneFile: boolean): boolean {
  if (a.parcelKey === null || a.parcelKey !== b.parcelKey) return false;
  if (!inOneFile) return isSamePlace(a, b) && !haveUnrelatedAddresses(a, b);
  return (
    isSamePlace(a, b) || isPlaceless(a) || isPlaceless(b) || (!!a.city && a.city === b.city && a.state === b.state)
  );
}

export function isSameAddress(a: HomeIdentity, b: HomeIdentity): boolean {
  if (a.addressKey === null || a.addressKey !== b.addressKey || !isSamePlace(a, b)) return false;
  // Listings often withhold a condo's unit; then only its size tells it from its neighbors.
  const areUnnumberedCondos = a.addressKey.endsWith('|') && a.homeType === 'condo' && b.homeType === 'condo';
  return !areUnnumberedCondos || a.sqft === null || b.sqft === null || a.sqft === b.sqft;
}
