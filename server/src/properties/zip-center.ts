import { parseZip, type Point } from '@flipwright/core/geo';
import { sum } from '@flipwright/core/money';
import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../infra/database/prepared';
import type { Services } from '../infra/services';
import { inVisibleDataset, visibleDatasets } from './datasets';
import { zipCenters } from './schema';

const selectCenters = prepared((db) =>
  db
    .select()
    .from(zipCenters)
    .where(and(eq(zipCenters.zip, sql.placeholder('zip')), inVisibleDataset(zipCenters.datasetId))),
);

/** The middle of the homes on record in a ZIP code: the real ones, if there are any. */
export async function findZipCenter(
  services: Services,
  userId: string | null,
  typedZip: string,
): Promise<Point | null> {
  const all = await selectCenters(services.db.read, { zip: parseZip(typedZip), userId });
  const sample = (await visibleDatasets(services, userId)).find((dataset) => dataset.isSample);
  const real = all.filter((center) => center.datasetId !== sample?.id);
  const centers = real.length > 0 ? real : all;
  const homeCount = sum(centers.map((center) => center.homeCount));
  const mean = (axis: keyof Point): number => sum(centers.map((center) => center[axis] * center.homeCount)) / homeCount;
  return homeCount > 0 ? { lat: mean('lat'), lng: mean('lng') } : null;
}
