import {
  groupBy,
  homeKeys,
  isSameAddress,
  isSampleId,
  type HomeIdentity,
  type HomeKeys,
} from '@flipwright/core/properties';
import { and, inArray } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { preparedForKeys } from './batches';
import { inVisibleDataset } from './datasets';
import { homeRecords } from './schema';

const selectAtAddresses = preparedForKeys(16, (db, keys) =>
  db
    .select()
    .from(homeRecords)
    .where(and(inArray(homeRecords.addressKey, keys), inVisibleDataset(homeRecords.datasetId))),
);

/** What `findRenamedHomes` knows a home by. */
export function identityOf(home: Omit<HomeIdentity, keyof HomeKeys> & { address: string }): HomeIdentity {
  const { address, city, state, zip, lat, lng, homeType, sqft } = home;
  return { ...homeKeys({ parcelId: null, address }), city, state, zip, lat, lng, homeType, sqft };
}

/** For homes remembered under ids that the member's records no longer hold: each present id, with the old one. */
export async function findRenamedHomes(
  db: Reader,
  userId: string,
  remembered: readonly [id: string, home: HomeIdentity][],
): Promise<[present: string, old: string][]> {
  const keys = new Set(remembered.flatMap(([, home]) => home.addressKey ?? []));
  const atAddress = groupBy(await selectAtAddresses(db, keys, { userId }), (row) => row.addressKey);
  return remembered.flatMap(([id, home]) => {
    const rows = atAddress.get(home.addressKey) ?? [];
    if (rows.some((row) => row.propertyId === id)) return [];
    return rows
      .filter((row) => isSampleId(row.propertyId) === isSampleId(id) && isSameAddress(home, row))
      .map((row): [string, string] => [row.propertyId, id]);
  });
}
