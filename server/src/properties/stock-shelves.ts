import { addMonths, type CalendarDate } from '@flipwright/core/calendar';
import { defaultFilters, WIDENED_MONTHS } from '@flipwright/core/comps';
import { HOME_TYPES } from '@flipwright/core/properties';
import { betweenRequests } from '../infra/between-requests';
import { cachePerDatabase } from '../infra/database/cache';
import type { Services } from '../infra/services';
import { cellsOfScope } from './read-sales';
import type { SalesScope } from './scope';
import { MOST_SALES_HELD, shelvesOf } from './shelves';

const SEARCHES_BEFORE_STOCKING = 20;

const searchCounts = cachePerDatabase<{ count: number }>({ max: 10 });

async function stockShelves(services: Services, scope: SalesScope, asOf: CalendarDate): Promise<void> {
  // Searches for the rarer types are often widened.
  const shelves = HOME_TYPES.map((homeType) => {
    const months = homeType === 'single_family' ? defaultFilters(homeType).maxMonths : WIDENED_MONTHS;
    return { homeType, from: addMonths(asOf, -months) };
  });
  const readShelf = await shelvesOf(services, scope);
  let size = 0;
  for await (const cell of betweenRequests((await cellsOfScope(services, scope)).keys())) {
    for (const { homeType, from } of shelves) size += 1 + (await readShelf(cell, homeType, from)).length;
    if (size >= MOST_SALES_HELD) return;
  }
}

/** Once shared sales are in steady use, the rest are read between requests, so that no neighborhood is slower. */
export function noteSearch(services: Services, scope: SalesScope, asOf: CalendarDate): void {
  if (scope.ownerId !== null) return;
  const counts = searchCounts(services);
  const searches = counts.get(scope.key) ?? { count: 0 };
  if (searches.count++ === 0) counts.set(scope.key, searches);
  if (searches.count !== SEARCHES_BEFORE_STOCKING) return;
  // A search reads whatever this did not.
  stockShelves(services, scope, asOf).catch((err: unknown) => services.log.debug({ err }, 'sales were not read ahead'));
}
