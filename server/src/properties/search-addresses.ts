import {
  matchHome,
  matchNumber,
  matchStreet,
  parseAddressKey,
  readAddressQuery,
  termPrefixRounds,
  type AddressMatch,
  type AddressQuery,
  type StreetMatch,
} from '@flipwright/core/addresses';
import type { Suggestion } from '@flipwright/core/api/properties';
import { hasPoint } from '@flipwright/core/geo';
import { addressLabel, isSampleId } from '@flipwright/core/properties';
import { and, asc, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { prepared } from '../infra/database/prepared';
import type { Services } from '../infra/services';
import { inVisibleDataset } from './datasets';
import { addressTerms, homeRecords, type HomeRow } from './schema';

const MAX_SUGGESTIONS = 8;
/** These bound the work of a search, however many homes there are. */
const LIMITS = { termsPerPrefix: 100, termsBeforeAName: 12, buildings: 12, rows: 16, rowsToPickFrom: 600 };

type HomeEntry = Pick<HomeRow, 'propertyId' | 'address' | 'city' | 'state' | 'lat' | 'lng' | 'sqft'>;

interface FoundAddress extends AddressMatch {
  home: HomeEntry;
  isSample: boolean;
}

const startsWithPrefix = (column: SQLiteColumn): SQL | undefined =>
  and(gte(column, sql.placeholder('prefix')), lt(column, sql.placeholder('end')));
/** Keys hold nothing that sorts after a tilde. */
const under = (prefix: string, userId: string | null, limit: number): Record<string, unknown> => ({
  prefix,
  end: `${prefix}~`,
  userId,
  limit,
});

const selectBuildings = prepared((db) =>
  db
    .select({ keyPrefix: addressTerms.keyPrefix })
    .from(addressTerms)
    .where(and(startsWithPrefix(addressTerms.term), inVisibleDataset(addressTerms.datasetId)))
    .groupBy(addressTerms.term, addressTerms.keyPrefix)
    .orderBy(asc(addressTerms.term), asc(addressTerms.keyPrefix))
    .limit(sql.placeholder('limit')),
);

const { propertyId, addressKey, address, city, state, zip, lat, lng, sqft } = homeRecords;
const selectHomes = prepared((db) =>
  db
    .selectDistinct({ propertyId, addressKey, address, city, state, zip, lat, lng, sqft })
    .from(homeRecords)
    .where(and(startsWithPrefix(addressKey), inVisibleDataset(homeRecords.datasetId)))
    .orderBy(asc(addressKey))
    .limit(sql.placeholder('limit')),
);

/** The buildings, or with no number the streets, under some terms that fit the query, best first. */
async function findBuildings(
  { db }: Services,
  userId: string | null,
  query: AddressQuery,
  prefixes: string[],
): Promise<[string, StreetMatch][]> {
  const limit = query.words.length === 0 ? LIMITS.termsBeforeAName : LIMITS.termsPerPrefix;
  const buildings = new Map<string, StreetMatch>();
  for (const prefix of prefixes) {
    for (const { keyPrefix } of await selectBuildings(db.read, under(prefix, userId, limit))) {
      const { street, number } = parseAddressKey(keyPrefix);
      const match = matchNumber(query.number, number) && matchStreet(query.words, street);
      if (match) buildings.set(keyPrefix, match);
    }
  }
  return [...buildings].sort((a, b) => b[1].score - a[1].score).slice(0, LIMITS.buildings);
}

async function findHomes(
  services: Services,
  userId: string | null,
  query: AddressQuery,
  prefixes: string[],
): Promise<FoundAddress[]> {
  const found: FoundAddress[] = [];
  let fewestLeftOver = Infinity;
  for (const [keyPrefix, street] of await findBuildings(services, userId, query, prefixes)) {
    if (found.length >= MAX_SUGGESTIONS && (!street.isFull || query.number === '')) break;
    if (street.rest.length > fewestLeftOver) continue;
    const isWholeStreet = query.number === '';
    const prefix = isWholeStreet ? keyPrefix : keyPrefix + query.unit;
    // A place or a unit after the street picks among its homes, so more of them are read.
    const hasMore = street.rest.length > 0;
    const limit = (isWholeStreet ? street.isFull && hasMore : street.isFull || hasMore)
      ? LIMITS.rowsToPickFrom
      : LIMITS.rows;
    for (const home of await selectHomes(services.db.read, under(prefix, userId, limit))) {
      const match = matchHome(query, street, parseAddressKey(home.addressKey ?? ''), home);
      if (!match) continue;
      fewestLeftOver = Math.min(fewestLeftOver, street.rest.length);
      found.push({ score: match.score, isFull: match.isFull, home, isSample: isSampleId(home.propertyId) });
    }
  }
  return found;
}

/** The homes that fit what was typed, each once, best first. */
export async function searchAddresses(
  services: Services,
  userId: string | null,
  typed: string,
): Promise<FoundAddress[]> {
  for (const query of readAddressQuery(typed)) {
    for (const prefixes of termPrefixRounds(query)) {
      const found = await findHomes(services, userId, query, prefixes);
      found.sort(
        (a, b) =>
          b.score - a.score ||
          Number(a.isSample) - Number(b.isSample) ||
          Number(hasPoint(b.home)) - Number(hasPoint(a.home)),
      );
      const seen = new Set<string>();
      if (found.length > 0) return found.filter(({ home }) => !seen.has(home.propertyId) && seen.add(home.propertyId));
    }
  }
  return [];
}

export async function suggestAddresses(
  services: Services,
  userId: string | null,
  typed: string,
): Promise<Suggestion[]> {
  const best = (await searchAddresses(services, userId, typed)).slice(0, MAX_SUGGESTIONS);
  const labels = best.map(({ home }) => addressLabel(home));
  return best.map(({ home, isSample }, at) => {
    const label = labels[at] ?? '';
    // Condos are often on record without their units.
    const isRepeated = best.some(
      (other, otherAt) => otherAt !== at && other.isSample === isSample && labels[otherAt] === label,
    );
    const size = isRepeated && home.sqft ? ` (${home.sqft.toLocaleString('en-US')} sqft)` : '';
    return { id: home.propertyId, label: label + size, lat: home.lat, lng: home.lng, isSample };
  });
}
