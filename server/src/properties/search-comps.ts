import type { SearchSubject } from '@flipwright/core/api/properties';
import type { CalendarDate } from '@flipwright/core/calendar';
import {
  defaultFilters,
  hasLikeRooms,
  MAX_COMPS,
  selectComps,
  type CompFilters,
  type CompSet,
  type SaleFinder,
} from '@flipwright/core/comps';
import { boundsAround, cellsNear, hasPoint } from '@flipwright/core/geo';
import type { Services } from '../infra/services';
import { salesInScope } from './read-sales';
import { findScope, type SalesScope } from './scope';
import { shelvesOf, type ShelvedSale } from './shelves';
import { noteSearch } from './stock-shelves';

/** Finds each home's latest sale around a subject, among those with a like number of rooms. */
export function saleFinder(services: Services, scope: SalesScope, subject: SearchSubject): SaleFinder {
  return async ({ center, filters, from, to }) => {
    const { south, north, west, east } = boundsAround(center, filters.maxMiles);
    const readShelf = await shelvesOf(services, scope);
    const found: ShelvedSale[] = [];
    for (const cell of cellsNear(center, filters.maxMiles))
      for (const homeType of new Set(filters.homeTypes))
        for (const sale of await readShelf(cell, homeType, from)) {
          if (sale.saleDate < from) break;
          if (sale.lat < south || sale.lat > north || sale.lng < west || sale.lng > east) continue;
          const isLatest = sale.saleDate <= to && (sale.resoldOn === null || sale.resoldOn > to);
          if (isLatest && hasLikeRooms(subject, sale, filters)) found.push(sale);
        }
    // In one dataset, no two of the homes' latest sales can be the same sale.
    return scope.datasetIds.length > 1 ? salesInScope(found, scope, subject.propertyId) : found;
  };
}

export async function searchComps(
  services: Services,
  userId: string | null,
  subject: SearchSubject,
  filters: CompFilters = defaultFilters(subject.homeType),
  asOfAsked?: CalendarDate,
): Promise<CompSet> {
  const scope = await findScope(services, userId, subject, asOfAsked);
  const { asOf, isDated, isSample, isCovered } = scope;
  noteSearch(services, scope, asOf);
  const { appliedFilters, comps } = hasPoint(subject)
    ? await selectComps(subject, filters, asOf, saleFinder(services, scope, subject))
    : { appliedFilters: filters, comps: [] };
  return { asOf, isDated, isSample, isCovered, appliedFilters, comps: comps.slice(0, MAX_COMPS) };
}
