import { COVERAGE } from '@flipwright/core/comps';
import { boundsAround, cellBounds, cellsIn } from '@flipwright/core/geo';
import type { Property } from '@flipwright/core/properties';
import { and, eq, inArray } from 'drizzle-orm';
import type { Services } from '../../infra/services';
import { chunksOf } from '../../properties/batches';
import { salesPerCell } from '../../properties/coverage';
import { visibleDatasets, type VisibleDataset } from '../../properties/datasets';
import { everListed, openListings } from '../../properties/open-listings';
import { readProperties } from '../../properties/read-property';
import { homeRecords } from '../../properties/schema';
import { listingValues } from '../schema';
import { SHARED_KEY } from '../scopes';
import type { SharedValues } from '../stored-values';

const HOMES_PER_PAGE = 500;
/** From a cell's corner, so a cell's diagonal is added to the farthest that a comp can be. */
const REACH_MILES = COVERAGE.miles + 1.6;

async function cellsInReach(services: Services, datasets: readonly VisibleDataset[]): Promise<number[]> {
  const cells = new Set<number>();
  for (const dataset of datasets)
    for (const cell of (await salesPerCell(services, dataset)).keys()) {
      const { south: lat, west: lng } = cellBounds(cell);
      for (const near of cellsIn(boundsAround({ lat, lng }, REACH_MILES))) cells.add(near);
    }
  return [...cells];
}

/** The shared listings that a member's files speak of, or have sales near. */
async function sharedIdsTouched(services: Services, ownerId: string, shared: SharedValues): Promise<Set<string>> {
  const own = (await visibleDatasets(services, ownerId)).filter((dataset) => dataset.ownerId !== null);
  const spokenOf = await services.db.read
    .selectDistinct({ propertyId: homeRecords.propertyId })
    .from(homeRecords)
    .innerJoin(
      listingValues,
      and(eq(listingValues.scopeKey, SHARED_KEY), eq(listingValues.propertyId, homeRecords.propertyId)),
    )
    .where(
      inArray(
        homeRecords.datasetId,
        own.map(({ id }) => id),
      ),
    );
  const near = await shared.inCells(await cellsInReach(services, own));
  return new Set([...spokenOf, ...near].map(({ propertyId }) => propertyId));
}

async function* pagesOfScope(
  services: Services,
  ownerId: string | null,
  shared: SharedValues,
): AsyncGenerator<Property[]> {
  if (ownerId === null) return yield* openListings(services, null);
  const touched = await sharedIdsTouched(services, ownerId, shared);
  for await (const page of everListed(services, ownerId)) yield page.filter(({ id }) => !touched.has(id));
  for (const ids of chunksOf(touched, HOMES_PER_PAGE)) yield await readProperties(services, ownerId, ids);
}

/** The homes that a scope keeps a row for, each once. */
export async function homesOfScope(
  services: Services,
  ownerId: string | null,
  shared: SharedValues,
): Promise<Property[]> {
  const homes: Property[] = [];
  for await (const page of pagesOfScope(services, ownerId, shared)) homes.push(...page);
  return homes;
}
