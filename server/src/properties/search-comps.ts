import type { SearchSubject } from '@flipwright/core/api/properties';
import type { CalendarDate } from '@flipwright/core/calendar';
import {
  defaultFilters,
  MAX_COMPS,
  selectComps,
  type CompFilters,
  type CompSet,
  type SaleFinder,
} from '@flipwright/core/comps';
import { boundsAround, cellsNear, hasPoint } from '@flipwright/core/geo';
import type { UsableSale } from '@flipwright/core/properties';
import { and, eq, inArray, isNotNull, lte, notExists, or, sql, type SQL } from 'drizzle-orm';

import { alias } from '../infra/database/columns';
import type { Reader } from '../infra/database/database';
import type { Services } from '../infra/services';
import { preparedForKeys } from './batches';
import { inVisibleDataset } from './datasets';
import { isBetween, saleColumns, salesInScope, type SaleRow } from './read-sales';
import { homeRecords as sale } from './schema';
import { findScope, type SalesScope } from './scope';

const given = sql.placeholder;
const later = alias(sale, 'later');

/** As shares of the radius. The ellipse that they make is cut a little wide; the exact distance is the rules' job. */
const northward = sql`((${sale.lat} - ${given('lat')}) / ${given('latSpan')})`;
const eastward = sql`((${sale.lng} - ${given('lng')}) / ${given('lngSpan')})`;

/** A home counts by its latest sale, even when that one has other facts and so does not match. */
function hasNoLaterSale(db: Reader): SQL {
  const isLater = and(
    eq(later.propertyId, sale.propertyId),
    sql`(${later.saleDate}, ${later.datasetId}, ${later.salePrice}) > (${sale.saleDate}, ${sale.datasetId}, ${sale.salePrice})`,
    lte(later.saleDate, given('to')),
    isNotNull(later.cell),
    inVisibleDataset(later.datasetId),
  );
  return notExists(db.select({ id: later.id }).from(later).where(isLater));
}

const selectLatestSales = preparedForKeys(16, (db, cells) =>
  db
    .select(saleColumns)
    .from(sale)
    .where(
      and(
        inArray(sale.cell, cells),
        eq(sale.homeType, given('homeType')),
        isBetween(sale.saleDate, 'from', 'to'),
        // The box first, as it turns most rows away at the least cost.
        isBetween(sale.lat, 'south', 'north'),
        isBetween(sale.lng, 'west', 'east'),
        isBetween(sale.beds, 'fewestBeds', 'mostBeds'),
        isBetween(sale.baths, 'fewestBaths', 'mostBaths'),
        sql`${northward} * ${northward} + ${eastward} * ${eastward} <= 1.02`,
        inVisibleDataset(sale.datasetId),
        or(sql`(${given('datasetCount')} = 1 and not ${sale.hasSibling})`, hasNoLaterSale(db)),
      ),
    ),
);

/** Finds a scope's sales in the database. Given the subject, it reads only those with a like number of rooms. */
export function saleFinder({ db }: Services, scope: SalesScope, subject?: SearchSubject): SaleFinder {
  return async ({ center, filters, from, to }) => {
    const bounds = boundsAround(center, filters.maxMiles);
    const { beds = 0, baths = 0 } = subject ?? {};
    const [bedsDelta, bathsDelta] = subject ? [filters.bedsDelta, filters.bathsDelta + 1e-6] : [1000, 1000];
    const { south, north, west, east } = bounds;
    const cells = cellsNear(center, filters.maxMiles);
    let rows: SaleRow[] = [];
    for (const homeType of new Set(filters.homeTypes)) {
      // prettier-ignore
      const ofType = await selectLatestSales(db.read, cells, {
        homeType, from, to, south, north, west, east,
        lat: center.lat, lng: center.lng, latSpan: north - center.lat, lngSpan: east - center.lng,
        fewestBeds: beds - bedsDelta, mostBeds: beds + bedsDelta,
        fewestBaths: baths - bathsDelta, mostBaths: baths + bathsDelta,
        userId: scope.ownerId, datasetCount: scope.datasetIds.length,
      });
      rows = rows.concat(ofType);
    }
    // In one dataset, no two of the homes' latest sales can be the same sale.
    if (scope.datasetIds.length > 1) return salesInScope(rows, scope, subject?.propertyId);
    return rows.filter((row) => row.datasetId === scope.datasetIds[0]) as UsableSale[];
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
  const { appliedFilters, comps } = hasPoint(subject)
    ? await selectComps(subject, filters, asOf, saleFinder(services, scope, subject))
    : { appliedFilters: filters, comps: [] };
  return { asOf, isDated, isSample, isCovered, appliedFilters, comps: comps.slice(0, MAX_COMPS) };
}
