import type { ListedProperty, Property } from '@flipwright/core/properties';
import { and, asc, eq, gt, isNotNull, sql } from 'drizzle-orm';
import { prepared } from '../infra/database/prepared';
import type { Services } from '../infra/services';
import { readProperties } from './current-properties';
import { visibleDatasets } from './datasets';
import { homeRecords } from './schema';

const ROWS_PER_PAGE = 500;

const selectListingRows = prepared((db) =>
  db
    .select({ id: homeRecords.id, propertyId: homeRecords.propertyId })
    .from(homeRecords)
    .where(
      and(
        eq(homeRecords.datasetId, sql.placeholder('datasetId')),
        isNotNull(homeRecords.listingStatus),
        gt(homeRecords.id, sql.placeholder('after')),
      ),
    )
    .orderBy(asc(homeRecords.id))
    .limit(ROWS_PER_PAGE),
);

/**
 * Pages of the homes that an owner's files have ever listed, each once, as that owner sees them now. Those with no
 * `listing` have since sold or left the market. With a null owner: the shared files and the sample market.
 */
export async function* everListed(services: Services, ownerId: string | null): AsyncGenerator<Property[]> {
  const seen = new Set<string>();
  for (const dataset of await visibleDatasets(services, ownerId)) {
    if (dataset.ownerId !== ownerId) continue;
    for (let after: number | undefined = 0; after !== undefined;) {
      const rows: { id: number; propertyId: string }[] = await selectListingRows(services.db.read, {
        datasetId: dataset.id,
        after,
      });
      after = rows.at(ROWS_PER_PAGE - 1)?.id;
      const ids = rows.map((row) => row.propertyId).filter((id) => !seen.has(id) && seen.add(id));
      if (ids.length > 0) yield await readProperties(services, ownerId, ids);
    }
  }
}

/** Those of `everListed` that are for sale now, however long ago they were last seen. */
export async function* openListings(services: Services, ownerId: string | null): AsyncGenerator<ListedProperty[]> {
  for await (const page of everListed(services, ownerId))
    yield page.filter((property): property is ListedProperty => property.listing !== null);
}
