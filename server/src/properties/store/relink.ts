import { groupBy, isSameAddress, isSameParcel, type HomeIdentity } from '@flipwright/core/properties';
import { and, eq, getTableColumns, inArray, isNotNull, isNull, ne, notExists, sql } from 'drizzle-orm';
import { alias } from '../../infra/database/columns';
import type { Reader } from '../../infra/database/database';
import type { Services } from '../../infra/services';
import { chunksOf } from '../batches';
import type { DatasetRow } from '../datasets';
import { datasets, homeRecords as own } from '../schema';

const HOMES_PER_WRITE = 100;
const [shared, known] = [alias(own, 'shared'), alias(own, 'known')];

interface Pair {
  own: HomeIdentity & { propertyId: string };
  shared: HomeIdentity & { propertyId: string };
}

/** A member's rows beside the shared rows that have one of their keys but another id. */
async function findPairs(db: Reader, ownIds: number[], sharedId: number): Promise<Pair[]> {
  const everyones = db.select({ id: datasets.id }).from(datasets).where(isNull(datasets.ownerId));
  const isKnownToAll = and(eq(known.propertyId, own.propertyId), inArray(sql`${known.datasetId} + 0`, everyones));
  const pairsBy = async (key: 'parcelKey' | 'addressKey'): Promise<Pair[]> =>
    db
      .select({ own: getTableColumns(own), shared: getTableColumns(shared) })
      .from(own)
      .crossJoin(shared)
      .where(
        and(
          inArray(own.datasetId, ownIds),
          eq(shared[key], own[key]),
          sql`${shared.datasetId} + 0 = ${sharedId}`,
          ne(shared.propertyId, own.propertyId),
          notExists(db.select({ id: known.id }).from(known).where(isKnownToAll)),
        ),
      );
  return [...(await pairsBy('parcelKey')), ...(await pairsBy('addressKey'))];
}

/** By parcel, else by an address that names one home. Different parcel ids never merge. */
function sharedIdOf(pairs: Pair[]): string | undefined {
  const sameParcel = pairs.find((pair) => isSameParcel(pair.own, pair.shared, false));
  if (sameParcel) return sameParcel.shared.propertyId;
  const atAddress = pairs.filter((pair) => isSameAddress(pair.own, pair.shared));
  const [id, otherId] = new Set(atAddress.map((pair) => pair.shared.propertyId));
  const areTwoParcels = atAddress.some((pair) => pair.own.parcelKey !== null && pair.shared.parcelKey !== null);
  return otherId || areTwoParcels ? undefined : id;
}

/**
 * A shared file is never matched against members' files, so it can give one of their homes a second id. Before it
 * becomes visible, their rows take the id that they would have been given had it come first.
 */
export async function relinkMembersHomes({ db, clock }: Services, dataset: DatasetRow): Promise<void> {
  if (dataset.ownerId !== null || dataset.isSample) return;
  const isMembers = and(isNotNull(datasets.ownerId), eq(datasets.status, 'ready'));
  const files = await db.read.select({ id: datasets.id, ownerId: datasets.ownerId }).from(datasets).where(isMembers);
  for (const ofMember of groupBy(files, (file) => file.ownerId).values()) {
    const ownIds = ofMember.map(({ id }) => id);
    const homes = groupBy(await findPairs(db.read, ownIds, dataset.id), (pair) => pair.own.propertyId);
    const moves = [...homes].map(([from, pairs]) => ({ from, to: sharedIdOf(pairs) })).filter(({ to }) => to);
    for (const batch of chunksOf(moves, HOMES_PER_WRITE))
      await db.transaction(async (tx) => {
        await tx.update(datasets).set({ touchedAt: clock.now() }).where(inArray(datasets.id, ownIds));
        for (const { from, to } of batch)
          await tx
            .update(own)
            .set({ propertyId: to, isLinked: true, hasSibling: true })
            .where(and(eq(own.propertyId, from), inArray(sql`${own.datasetId} + 0`, ownIds)));
      });
  }
}
