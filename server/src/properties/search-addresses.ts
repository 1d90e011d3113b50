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
import { addressLabel, isSampleId } from '@flipwright/core/properties';
import { and, asc, gte, lt, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { prepared } from '../infra/database/prepared';
import type { Services } from '../infra/services';
import { readProperties } from './current-properties';
import { inVisibleDataset } from './datasets';
import { addressTerms, homeRecords } from './schema';

export const MAX_SUGGESTIONS = 8;
/** These bound the work of a search, however many homes there are. */
const LIMITS = { termsPerPrefix: 100, termsBeforeAName: 24, buildings: 12, rowsPerBuilding: 300, rowsPerStreet: 24 };

export interface FoundAddress extends AddressMatch {
  propertyId: string;
  isSample: boolean;
}

const startsWithPrefix = (column: SQLiteColumn): SQL | undefined =>
  and(gte(column, sql.placeholder('prefix')), lt(column, sql.placeholder('end')));
/** Keys hold nothing that sorts after a tilde. */
const prefixRange = (prefix: string): { prefix: string; end: string } => ({ prefix, end: `${prefix}~` });

const selectBuildings = prepared((db) =>
  db
    .selectDistinct({ term: addressTerms.term, keyPrefix: addressTerms.keyPrefix })
    .from(addressTerms)
    .where(and(startsWithPrefix(addressTerms.term), inVisibleDataset(addressTerms.datasetId)))
    .orderBy(asc(addressTerms.term), asc(addressTerms.keyPrefix))
    .limit(sql.placeholder('limit')),
);

const { propertyId, addressKey, city, state, zip } = homeRecords;
const selectHomes = prepared((db) =>
  db
    .selectDistinct({ propertyId, addressKey, city, state, zip })
    .from(homeRecords)
    .where(and(startsWithPrefix(addressKey), inVisibleDataset(homeRecords.datasetId)))
    .orderBy(asc(addressKey))
    .limit(sql.placeholder('limit')),
);

/** The buildings, or with no number the streets, under some terms that fit the query, best first. */
async function findBuildings({ db }: Services, userId: string | null, query: AddressQuery, prefixes: string[]): Promise<[string, StreetMatch][]> {
  const limit = query.words.length === 0 ? LIMITS.termsBeforeAName : LIMITS.termsPerPrefix;
  const buildings = new Map<string, StreetMatch>();
  for (const prefix of prefixes) {
    for (const { keyPrefix } of await selectBuildings(db.read, { ...prefixRange(prefix), userId, limit })) {
      const { street, number } = parseAddressKey(keyPrefix);
      const match = matchNumber(query.number, number) && matchStreet(query.words, street);
      if (match) buildings.set(keyPrefix, match);
    }
  }
  return [...buildings].sort(([, a], [, b]) => b.score - a.score).slice(0, LIMITS.buildings);
}

async function findHomes(services: Services, userId: string | null, query: AddressQuery, prefixes: string[]): Promise<FoundAddress[]> {
  const found: FoundAddress[] = [];
  for (const [keyPrefix, street] of await findBuildings(services, userId, query, prefixes)) {
    if (found.length >= MAX_SUGGESTIONS && !street.isFull) break;
    const isWholeStreet = query.number === '';
    const range = prefixRange(isWholeStreet ? keyPrefix : keyPrefix + query.unit);
    const limit = isWholeStreet && street.rest.length === 0 ? LIMITS.rowsPerStreet : LIMITS.rowsPerBuilding;
    for (const home of await selectHomes(services.db.read, { ...range, userId, limit })) {
      const match = matchHome(query, street, { ...home, ...parseAddressKey(home.addressKey ?? '') });
      if (match) found.push({ ...match, propertyId: home.propertyId, isSample: isSampleId(home.propertyId) });
    }
  }
  return found;
}

/** The homes that fit what was typed, each once, best first. */
export async function searchAddresses(services: Services, userId: string | null, typed: string): Promise<FoundAddress[]> {
  for (const query of readAddressQuery(typed)) {
    for (const prefixes of termPrefixRounds(query)) {
      const found = await findHomes(services, userId, query, prefixes);
      found.sort((a, b) => b.score - a.score || Number(a.isSample) - Number(b.isSample));
      const seen = new Set<string>();
      if (found.length > 0) return found.filter((home) => !seen.has(home.propertyId) && seen.add(home.propertyId));
    }
  }
  return [];
}

export async function suggestAddresses(services: Services, userId: string | null, typed: string): Promise<Suggestion[]> {
  const best = (await searchAddresses(services, userId, typed)).slice(0, MAX_SUGGESTIONS);
  if (best.length === 0) return [];
  const properties = await readProperties(services, userId, best.map((home) => home.propertyId));
  return properties.map((property) => {
    const { id, lat, lng, isSample } = property;
    return { id, label: addressLabel(property), lat, lng, isSample };
  });
}
