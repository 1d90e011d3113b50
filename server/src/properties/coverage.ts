import { COVERAGE } from '@flipwright/core/comps';
import { boundsAround, cellOf, cellsIn, isCellWithin, milesBetween, type Point } from '@flipwright/core/geo';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Services } from '../infra/services';
import { preparedForKeys } from './batches';
import type { VisibleDataset } from './datasets';
import { cellCounts, homeRecords } from './schema';

const countsByDataset = new WeakMap<VisibleDataset, Map<number, number>>();

/** How many usable sales the dataset has in each grid cell. */
export async function salesPerCell({ db }: Services, dataset: VisibleDataset): Promise<Map<number, number>> {
  let counts = countsByDataset.get(dataset);
  if (!counts) {
    const rows = await db.read.select().from(cellCounts).where(eq(cellCounts.datasetId, dataset.id));
    countsByDataset.set(dataset, (counts = new Map(rows.map(({ cell, saleCount }) => [cell, saleCount]))));
  }
  return counts;
}

const selectPoints = preparedForKeys(16, (db, cells) =>
  db
    .selectDistinct({ id: homeRecords.id, lat: sql<number>`${homeRecords.lat}`, lng: sql<number>`${homeRecords.lng}` })
    .from(homeRecords)
    .where(and(inArray(homeRecords.cell, cells), sql`${homeRecords.datasetId} + 0 = ${sql.placeholder('datasetId')}`)),
);

/** The dataset's usable sales near a point, counted up to the number that covers it. Only at its edge are sales read. */
export async function salesNear(services: Services, dataset: VisibleDataset, center: Point): Promise<number> {
  if (dataset.counts.usableSales === 0) return 0;
  const counts = await salesPerCell(services, dataset);
  // No point of a cell is as far from another as coverage reaches.
  if ((counts.get(cellOf(center)) ?? 0) >= COVERAGE.sales) return COVERAGE.sales;
  let count = 0;
  const edgeCells: number[] = [];
  for (const cell of cellsIn(boundsAround(center, COVERAGE.miles))) {
    const inCell = counts.get(cell);
    if (inCell === undefined) continue;
    if (isCellWithin(cell, center, COVERAGE.miles)) count += inCell;
    else edgeCells.push(cell);
  }
  if (count < COVERAGE.sales) {
    const points = await selectPoints(services.db.read, edgeCells, { datasetId: dataset.id });
    count += points.filter((point) => milesBetween(center, point) <= COVERAGE.miles).length;
  }
  return Math.min(count, COVERAGE.sales);
}
