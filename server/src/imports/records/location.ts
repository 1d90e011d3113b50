import { splitFullAddress } from '@flipwright/core/addresses';
import { parseZip } from '@flipwright/core/geo';
import { parseState } from '@flipwright/core/imports';
import type { HomeRecord } from '@flipwright/core/properties';
import { memoized } from '@flipwright/core/text';
import type { Row } from './row';

type Location = Pick<HomeRecord, 'parcelId' | 'address' | 'city' | 'state' | 'zip' | 'lat' | 'lng'>;
type Address = Pick<HomeRecord, 'address' | 'city' | 'state' | 'zip'>;

const STREET_PARTS = ['streetNumber', 'streetPrefix', 'streetName', 'streetSuffix', 'streetDirection'] as const;
export const UNIT_MARK = /#|\b(unit|apt|apartment|ste|suite)\b/i;
const WITHHELD = /^\(?(undisclosed|address (not|withheld)|not (available|disclosed)|no (address|situs)|confidential)/i;
/** As a spreadsheet shows an id that it took for an amount. */
const IN_THOUSANDS = /^[1-9]\d{0,2}([,. ])\d{3}(\1\d{3})+$/;
const PAIR = /(?:^|\()(-?\d{1,3}\.\d+)(?:, ?| )(-?\d{1,3}\.\d+)\)?$/;
const MAX_CITY_LENGTH = 100;
const stateOf = memoized(parseState);
const zipOf = memoized(parseZip);

/** Beside a city column, what follows a comma is the place only if it looks like one: it may be "Rear". */
function splitAddress(text: string, knownCity: string): Address {
  const whole = { address: text, city: null, state: null, zip: null };
  if (!text.includes(',')) return whole;
  const split = splitFullAddress(text);
  const isPlace = !knownCity || split.state || split.zip || split.city?.toLowerCase() === knownCity.toLowerCase();
  return isPlace && (split.city ?? '').length <= MAX_CITY_LENGTH ? split : whole;
}

function withUnit(street: string, unit: string): string {
  if (street === '' || unit === '' || unit === '0' || UNIT_MARK.test(street)) return street;
  const isAtEnd = street.toLowerCase().endsWith(` ${unit.toLowerCase()}`);
  const bare = isAtEnd ? street.slice(0, -unit.length).replace(/[ ,]+$/, '') : street;
  return `${bare} ${UNIT_MARK.test(unit) ? unit : `Unit ${unit}`}`;
}

function readAddress(row: Row): Address {
  const fromParts = (): string =>
    STREET_PARTS.map((part) => row.text(part))
      .filter(Boolean)
      .join(' ');
  const written = row.text('address') || (row.text('streetName') && fromParts());
  const [city, state, zip] = [row.text('city'), row.text('state'), row.text('zip')];
  if (written.length > 250) row.reject('address', 'is too long');
  if (city.length > MAX_CITY_LENGTH) row.reject('city', 'is too long');
  const split = splitAddress(row.skipReason || WITHHELD.test(written) ? '' : written, city);
  return {
    address: withUnit(split.address, row.text('unit').slice(0, 40)),
    city: city || split.city,
    state: (state ? (stateOf(state) ?? row.reject('state', 'is not a state')) : null) ?? split.state,
    zip: (/[^0]/.test(zip) ? (zipOf(zip) ?? row.reject('zip', 'is not a ZIP code')) : null) ?? split.zip,
  };
}

function readParcelId(row: Row): string | null {
  const id = row.text('parcelId');
  if (id.length > 100) return row.reject('parcelId', 'is too long');
  if (/^\d([.,]\d+)?e\+\d+$/i.test(id)) return row.reject('parcelId', 'lost its digits in a spreadsheet');
  if (IN_THOUSANDS.test(id)) return id.replace(/\D/g, '');
  return /[^-0. ]/.test(id) ? id.replace(/^(\d{5,})\.0$/, '$1') : null;
}

/** From "POINT (-87.9 43.1)" or "(43.1, -87.9)". In either order, the longitude is the one far to the west. */
export function pointIn(text: string): [lat: number, lng: number] | null {
  const [, first, second] = PAIR.exec(text) ?? [];
  const [lng, lat] = [Number(first), Number(second)].sort((a, b) => a - b) as [number, number];
  return lng >= -180 && lng < -60 && Math.abs(lat) <= 90 ? [lat, lng] : null;
}

function readPoint(row: Row): Pick<Location, 'lat' | 'lng'> {
  const together = row.text('point');
  const [lat, lng] = (together && pointIn(together)) || [row.number('lat', -90, 90), row.number('lng', -180, 180)];
  if (!lat || !lng) return { lat: null, lng: null };
  if (lat < -60) row.reject('lat', 'looks like a longitude: the two columns may be swapped');
  else if (lat > 17 && lng > 64 && lng < 125) row.reject('lng', 'is in Asia: it may have lost its minus sign');
  return { lat, lng };
}

export function readLocation(row: Row): Location {
  const { address, city, state, zip } = readAddress(row);
  const { lat, lng } = readPoint(row);
  const parcelId = readParcelId(row);
  if (address === '' && parcelId === null && lat === null) row.skip('no address, parcel id or point');
  const { place } = row.file;
  const fallback = place && (state ?? place.state) === place.state ? place : null;
  return {
    parcelId,
    address,
    city: city ?? fallback?.city ?? null,
    state: state ?? fallback?.state ?? null,
    zip,
    lat,
    lng,
  };
}
