import { and, asc, eq, gt, inArray, isNotNull, isNull, sql } from 'drizzle-orm';
import type { Reader } from '../../infra/database/database';
import type { Services } from '../../infra/services';
import { preparedForKeys } from '../batches';
import { isOpenTo, type DatasetRow } from '../datasets';
import { datasets, homeRecords, parcelPoints, type NewHomeRow } from '../schema';
import { ROWS_PER_BATCH, writeDataset } from './writer';

/** A file of points names no place. One that shares fewer of its ids than this is of another county. */
const MIN_SHARED_PARCELS = 0.05;

const selectPoints = preparedForKeys(100, (db, keys) =>
  db
    .select()
    .from(parcelPoints)
    .where(and(eq(parcelPoints.datasetId, sql.placeholder('datasetId')), inArray(parcelPoints.parcelKey, keys))),
);

/** The rows of `homes` that lack a point and that `points` has one for. */
async function* placedRows(db: Reader, homes: DatasetRow, points: DatasetRow): AsyncGenerator<NewHomeRow[]> {
  for (let after = 0; ;) {
    const rows = await db
      .select()
      .from(homeRecords)
      .where(and(eq(homeRecords.datasetId, homes.id), gt(homeRecords.id, after), isNull(homeRecords.lat)))
      .orderBy(asc(homeRecords.id))
      .limit(ROWS_PER_BATCH);
    if (rows.length === 0) return;
    after = rows.at(-1)?.id ?? Infinity;
    const found = await selectPoints(db, new Set(rows.flatMap((row) => row.parcelKey ?? [])), { datasetId: points.id });
    const pointOf = new Map<string | null, (typeof found)[number]>(found.map((point) => [point.parcelKey, point]));
    yield rows.flatMap((row) => {
      const point = pointOf.get(row.parcelKey);
      return point ? { ...row, lat: point.lat, lng: point.lng } : [];
    });
  }
}

/** Writes a placement, not yet visible, unless the two files have too little in common. */
async function writePlacement(services: Services, homes: DatasetRow, points: DatasetRow): Promise<void> {
  const { db, clock } = services;
  let rows = 0;
  for await (const placed of placedRows(db.read, homes, points)) rows += placed.length;
  if (rows === 0 || rows < MIN_SHARED_PARCELS * Math.min(homes.unplacedCount, points.counts.points)) return;

  const { id: homesFromId, ...like } = homes;
  const placement = {
    ...like,
    homesFromId,
    pointsFromId: points.id,
    ownerId: homes.ownerId ?? points.ownerId,
    status: 'importing' as const,
    fingerprint: `placement ${homes.id} ${points.id}`,
    touchedAt: clock.now(),
    unplacedCount: 0,
  };
  const [created] = await db.transaction(async (tx) => {
    const isLive = and(inArray(datasets.id, [homes.id, points.id]), inArray(datasets.status, ['importing', 'ready']));
    const isEitherGone = (await tx.$count(datasets, isLive)) < new Set([homes.id, points.id]).size;
    return isEitherGone ? [] : tx.insert(datasets).values(placement).returning();
  });
  if (!created) return;
  const usableSales = await writeDataset(services, created.id, rows, async (writer) => {
    for await (const placed of placedRows(db.read, homes, points))
      await writer.addHomes(placed.map((row) => ({ ...row, datasetId: created.id })));
  });
  const counts = { rows, sales: 0, usableSales, listings: 0, points: 0 };
  await db.transaction(async (tx) => tx.update(datasets).set({ counts }).where(eq(datasets.id, created.id)));
}

const canPlace = (homes: DatasetRow, points: DatasetRow): boolean =>
  homes.unplacedCount > 0 && points.counts.points > 0;

/** The ready datasets whose rows this one's points might place, or whose points might place its rows. */
export async function placementPartners(db: Reader, dataset: DatasetRow): Promise<DatasetRow[]> {
  if (dataset.unplacedCount + dataset.counts.points === 0) return [];
  // A shared file serves every member's files; the placement then belongs to that member.
  const mayMeet = dataset.ownerId === null ? isNotNull(datasets.id) : isOpenTo(dataset.ownerId);
  const ready = await db
    .select()
    .from(datasets)
    .where(and(eq(datasets.status, 'ready'), mayMeet));
  return ready.filter((other) => canPlace(dataset, other) || canPlace(other, dataset));
}

export async function writePlacements(services: Services, dataset: DatasetRow, partner: DatasetRow): Promise<void> {
  if (canPlace(dataset, partner)) await writePlacement(services, dataset, partner);
  if (partner !== dataset && canPlace(partner, dataset)) await writePlacement(services, partner, dataset);
}
