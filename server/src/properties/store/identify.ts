import { groupBy, isSameAddress, isSameParcel, type HomeIdentity } from '@flipwright/core/properties';
import { and, inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Reader } from '../../infra/database/database';
import { preparedForKeys, type KeyedQuery } from '../batches';
import { isOpenTo } from '../datasets';
import { datasets, homeRecords } from '../schema';
import { ownId } from './own-id';
import type { KeyedRecord } from './packed-record';

interface KnownHome extends HomeIdentity {
  propertyId: string;
  datasetId: number;
}

export interface IdentifiedRecord {
  record: KeyedRecord;
  propertyId: string;
  isLinked: boolean;
  /** An earlier batch of the dataset has a row of this home. */
  isContinued: boolean;
}

/** The dataset being written. Its rows are matched to its own, the shared ones and its owner's, and no one else's. */
export interface Importer {
  id: number;
  ownerId: string | null;
  isSample: boolean;
}

function newId(record: KeyedRecord, isSample: boolean, isAmbiguous: boolean, neighbors: readonly KnownHome[]): string {
  for (let attempt = Number(isAmbiguous); ; attempt++) {
    const distinction = attempt === 0 ? '' : `${record.parcelKey ?? `${record.zip} ${record.sqft}`} ${attempt}`;
    const id = ownId(record, isSample, distinction);
    if (!neighbors.some((home) => home.propertyId === id)) return id;
  }
}

/** The one property at the record's address that it may be. Different parcel ids never merge. */
function matchByAddress(record: KeyedRecord, atAddress: readonly KnownHome[]): string | undefined {
  if (atAddress.length === 0) return undefined;
  const homes = [
    ...groupBy(
      atAddress.filter((home) => isSameAddress(home, record)),
      (home) => home.propertyId,
    ),
  ];
  const withoutParcel = homes.filter(([, rows]) => rows.every((row) => row.parcelKey === null));
  if (homes.length === 1) return (record.parcelKey === null ? homes : withoutParcel)[0]?.[0];
  // Rows whose address names several parcels are one property of their own.
  return record.parcelKey === null && withoutParcel.length === 1 ? withoutParcel[0]?.[0] : undefined;
}

const { propertyId, datasetId, parcelKey, addressKey, city, state, zip, lat, lng, homeType, sqft } = homeRecords;
const knownColumns = { propertyId, datasetId, parcelKey, addressKey, city, state, zip, lat, lng, homeType, sqft };
const isMatchable = sql`${datasetId} + 0 in (select ${datasets.id} from ${datasets} where ${datasets.id} = ${sql.placeholder('id')}
  or (${datasets.status} in ('ready', 'removed', 'retired') and not ${datasets.isSample} and ${sql.placeholder('isReal')} = 1
    and ${isOpenTo(sql.placeholder('ownerId'))}))`;
const selectBy = (key: SQLiteColumn): KeyedQuery<KnownHome> =>
  preparedForKeys(100, (db, keys) =>
    db
      .select(knownColumns)
      .from(homeRecords)
      .where(and(inArray(key, keys), isMatchable)),
  );
const [selectByParcel, selectByAddress] = [selectBy(parcelKey), selectBy(addressKey)];

const NO_HOMES: readonly KnownHome[] = [];

class HomesByKey {
  private readonly homes: Map<string | null, KnownHome[]>;

  constructor(
    private readonly key: 'parcelKey' | 'addressKey',
    homes: KnownHome[],
  ) {
    this.homes = groupBy(
      homes.sort((a, b) => a.datasetId - b.datasetId),
      (home) => home[key],
    );
  }

  like(record: HomeIdentity): readonly KnownHome[] {
    return this.homes.get(record[this.key]) ?? NO_HOMES;
  }

  add(home: KnownHome): void {
    const key = home[this.key];
    if (key === null) return;
    const held = this.homes.get(key);
    const isAlike = (other: KnownHome): boolean =>
      other.propertyId === home.propertyId && other.parcelKey === home.parcelKey && other.datasetId === home.datasetId;
    if (!held) this.homes.set(key, [home]);
    else if (!held.some(isAlike)) held.push(home);
  }
}

/** Gives each record of a batch its property's id: by parcel, else by address, else a new one. */
export async function identify(
  db: Reader,
  { id, ownerId, isSample }: Importer,
  batch: readonly KeyedRecord[],
): Promise<IdentifiedRecord[]> {
  const values = { id, ownerId, isReal: Number(!isSample) };
  const keysOf = (key: 'parcelKey' | 'addressKey'): Set<string> =>
    new Set(batch.map((record) => record[key]).filter((value) => value !== null));
  const atParcels = await selectByParcel(db, keysOf('parcelKey'), values);
  const atAddresses = await selectByAddress(db, keysOf('addressKey'), values);
  const [byParcel, byAddress] = [new HomesByKey('parcelKey', atParcels), new HomesByKey('addressKey', atAddresses)];
  const written = new Set(
    [...atParcels, ...atAddresses].filter((home) => home.datasetId === id).map((home) => home.propertyId),
  );
  const withParcel = batch.filter((record) => record.parcelKey !== null);
  const parcelsAt = groupBy(withParcel, (record) => record.addressKey);

  return [...withParcel, ...batch.filter((record) => record.parcelKey === null)].map((record) => {
    const [sameParcel, sameAddress] = [byParcel.like(record), byAddress.like(record)];
    const isAmbiguous =
      record.parcelKey !== null &&
      record.addressKey !== null &&
      !!parcelsAt
        .get(record.addressKey)
        ?.some((other) => other.parcelKey !== record.parcelKey && isSameAddress(other, record));
    const matchedId =
      sameParcel.find((home) => isSameParcel(home, record, home.datasetId === id))?.propertyId ??
      (isAmbiguous ? undefined : matchByAddress(record, sameAddress));
    const neighbors = sameParcel.concat(sameAddress);
    const propertyId = matchedId ?? newId(record, isSample, isAmbiguous, neighbors);
    const isLinked = (isAmbiguous || neighbors.length > 0) && propertyId !== ownId(record, isSample);
    const { parcelKey, addressKey, city, state, zip, lat, lng, homeType, sqft } = record;
    const home = { propertyId, datasetId: id, parcelKey, addressKey, city, state, zip, lat, lng, homeType, sqft };
    byParcel.add(home);
    byAddress.add(home);
    return { record, propertyId, isLinked, isContinued: matchedId !== undefined && written.has(propertyId) };
  });
}
