import { calendarDateOf } from '@flipwright/core/calendar';
import { oldFileDate, type Dataset, type FileAge } from '@flipwright/core/properties';
import { and, asc, eq, isNull, or, sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { cachePerDatabase, keptUntilWrite } from '../infra/database/cache';
import type { Reader } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import type { Services } from '../infra/services';
import { datasets } from './schema';

export type DatasetRow = typeof datasets.$inferSelect;
export type VisibleDataset = DatasetRow & { age: FileAge };

/** Shared, or that member's own. */
export const isOpenTo = (userId: string | null | Placeholder): SQL | undefined =>
  userId === null ? isNull(datasets.ownerId) : or(isNull(datasets.ownerId), eq(datasets.ownerId, userId));

export const isOwnedBy = (ownerId: string | null): SQL =>
  ownerId === null ? isNull(datasets.ownerId) : eq(datasets.ownerId, ownerId);

const isVisible = and(sql`${datasets.status} = 'ready'`, isOpenTo(sql.placeholder('userId')));

/** For prepared queries that are given a `userId`. The `+ 0` keeps the planner from searching by dataset. */
export function inVisibleDataset(datasetId: SQLiteColumn): SQL {
  // A list of the visible ids would be built anew on every run, which costs more than a short query.
  return sql`(select ${isVisible} from ${datasets} where ${datasets.id} = ${datasetId} + 0)`;
}

const selectVisibleIds = prepared((db) =>
  db.select({ id: datasets.id }).from(datasets).where(isVisible).orderBy(asc(datasets.id)),
);
const selectDataset = prepared((db) =>
  db
    .select()
    .from(datasets)
    .where(eq(datasets.id, sql.placeholder('id'))),
);

export async function visibleDatasetIds(db: Reader, userId: string | null): Promise<number[]> {
  return (await selectVisibleIds(db, { userId })).map(({ id }) => id);
}
const keptVisibleIds = keptUntilWrite(visibleDatasetIds);

export async function membersWithDatasets(db: Reader): Promise<string[]> {
  const owners = await db.selectDistinct({ id: datasets.ownerId }).from(datasets).where(eq(datasets.status, 'ready'));
  return owners.flatMap(({ id }) => id ?? []);
}

/** What is read here of a ready dataset never changes, so each is read once. */
const knownDatasets = cachePerDatabase<VisibleDataset>({ max: 5000 });

function withAge(row: DatasetRow): VisibleDataset {
  const importedOn = calendarDateOf(new Date(row.importedAt));
  return { ...row, age: { importedOn, madeFrom: row.madeFrom, madeUntil: row.madeUntil ?? importedOn } };
}

/** In the order of their import, placements included. */
export async function visibleDatasets({ db }: Services, userId: string | null): Promise<VisibleDataset[]> {
  const known = knownDatasets({ db });
  const visible: VisibleDataset[] = [];
  for (const id of await keptVisibleIds(db, userId)) {
    const key = String(id);
    if (!known.has(key)) for (const row of await selectDataset(db.read, { id })) known.set(key, withAge(row));
    const dataset = known.get(key);
    if (dataset) visible.push(dataset);
  }
  return visible;
}

export function describeDataset(row: DatasetRow, visible: readonly DatasetRow[]): Dataset {
  const { id, name, isSample, importedAt, firstSaleDate, lastSaleDate, places, counts } = row;
  const placed = visible.filter((other) => other.homesFromId === id).map((other) => other.counts.usableSales);
  const usableSales = Math.min(
    counts.sales,
    placed.reduce((total, count) => total + count, counts.usableSales),
  );
  const isPrivate = row.ownerId !== null;
  return {
    id,
    name,
    isPrivate,
    isSample,
    importedAt,
    oldFileFrom: oldFileDate(withAge(row).age),
    firstSaleDate,
    lastSaleDate,
    places,
    counts: { ...counts, usableSales },
  };
}

/** The shared datasets and the member's own, newest first. */
export async function listDatasets(services: Services, userId: string | null): Promise<Dataset[]> {
  const visible = await visibleDatasets(services, userId);
  return visible.flatMap((row) => (row.homesFromId === null ? describeDataset(row, visible) : [])).reverse();
}
