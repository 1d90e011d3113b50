import { currentProperty, groupBy, isSampleId, type Property } from '@flipwright/core/properties';
import { and, inArray } from 'drizzle-orm';
import type { Services } from '../infra/services';
import { preparedForKeys } from './batches';
import { inVisibleDataset, visibleDatasets } from './datasets';
import { homeRecords } from './schema';

const selectRows = preparedForKeys(16, (db, ids) =>
  db
    .select()
    .from(homeRecords)
    .where(and(inArray(homeRecords.propertyId, ids), inVisibleDataset(homeRecords.datasetId))),
);

/** The properties with these ids, as the member sees them. An id with no visible record is left out. */
export async function readProperties(
  services: Services,
  userId: string | null,
  ids: Iterable<string>,
): Promise<Property[]> {
  const datasets = new Map((await visibleDatasets(services, userId)).map((dataset) => [dataset.id, dataset]));
  const wanted = new Set(ids);
  const sightings = (await selectRows(services.db.read, wanted, { userId })).flatMap((row) => {
    const own = datasets.get(row.datasetId);
    // A placed row is as old as the row that it copies.
    const origin = own && (datasets.get(own.homesFromId ?? own.id) ?? own);
    return origin ? Object.assign(row, { file: origin.age, order: origin.id }) : [];
  });
  const homes = groupBy(
    sightings.sort((a, b) => a.order - b.order || a.id - b.id),
    (row) => row.propertyId,
  );
  return [...wanted].flatMap((id) => {
    const rows = homes.get(id);
    return rows ? currentProperty(id, rows, isSampleId(id)) : [];
  });
}
