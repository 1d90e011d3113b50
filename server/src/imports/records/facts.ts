import type { HomeType, KnownFacts } from '@flipwright/core/properties';
import { homeTypeOf } from './home-types';
import { UNIT_MARK } from './location';
import type { Row } from './row';

const SQFT_PER_ACRE = 43_560;
const MAX_ACRES = 9999;
/** Counties write 0 or 1 for a lot that they have not measured. */
const SMALLEST_LOT = 100;
const SQFT_UNIT = / ?(sq\.? ?f(ee)?t\.?|sf|ft2|square feet)$/i;
const ACRE_UNIT = / ?ac(res?)?\.?$/i;

export function readHomeType(row: Row): HomeType | null {
  const homeType = homeTypeOf({
    type: row.text('homeType'),
    style: row.text('style'),
    units: row.number('units', 0, 9999),
    hasUnitNumber: row.text('unit') !== '' || UNIT_MARK.test(row.text('address')),
  });
  return homeType && typeof homeType === 'object' ? row.skip(homeType.skip) : (homeType ?? row.file.homeType);
}

function readBeds(row: Row): number | null {
  const beds = row.number(
    'beds',
    0,
    99,
    row
      .text('beds')
      .replace(/^studio$/i, '0')
      .replace(/ ?(beds?|bds?|br)$/i, ''),
  );
  return beds === null || Number.isInteger(beds) ? beds : row.reject('beds', 'is not a whole number');
}

function readBathTotal(row: Row): number | null {
  const text = row.text('baths').replace(/ ?(baths?|ba)$/i, '');
  // Listing services write two full baths and one half as 2.1, "2/1" or "2 (1)".
  const [, full, half] = /^(\d{1,2})(?:\.(?=[12]$)| ?[/|] ?| \()(\d)\)?$/.exec(text) ?? [];
  return full ? Number(full) + Number(half) / 2 : row.number('baths', 0, 99, text.replace(/ ?1\u20442$| 1\/2$/, '.5'));
}

function readBaths(row: Row): number | null {
  const full = row.number('fullBaths', 0, 50);
  const half = row.number('halfBaths', 0, 30) ?? 0;
  const threeQuarter = row.number('threeQuarterBaths', 0, 30) ?? 0;
  if (full !== null) return full + threeQuarter * 0.75 + half / 2;
  const rooms = row.number('bathRooms', 0, 99);
  return readBathTotal(row) ?? (rooms === null ? null : Math.max(0, rooms - half / 2 - threeQuarter / 4));
}

function readLot(row: Row): number | null {
  const inAcres = (field: 'lotSqft' | 'lotAcres'): number =>
    (row.number(field, 0, MAX_ACRES, row.text(field).replace(ACRE_UNIT, '')) ?? 0) * SQFT_PER_ACRE;
  const text = row.text('lotSqft');
  const stated = ACRE_UNIT.test(text)
    ? inAcres('lotSqft')
    : (row.number('lotSqft', 0, MAX_ACRES * SQFT_PER_ACRE, text.replace(SQFT_UNIT, '')) ?? 0);
  const lot = stated >= SMALLEST_LOT ? stated : inAcres('lotAcres');
  return lot >= SMALLEST_LOT ? Math.round(lot) : null;
}

function readYearBuilt(row: Row): number | null {
  const text = row.text('yearBuilt').replace(/^([12])[,. ](?=\d{3}$)/, '$1');
  const year = /^(0|9999)(\.0+)?$/.test(text) ? null : row.number('yearBuilt', 1600, 2200, text);
  return year && Math.round(year);
}

export function readFacts(row: Row): Omit<KnownFacts, 'homeType'> {
  return {
    beds: readBeds(row),
    baths: readBaths(row),
    sqft: Math.round(row.number('sqft', 0, 100_000, row.text('sqft').replace(SQFT_UNIT, '')) ?? 0) || null,
    lotSqft: readLot(row),
    yearBuilt: readYearBuilt(row),
  };
}
