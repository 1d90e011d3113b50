import { DEFAULT_ASSUMPTIONS } from '@flipwright/core/deals';
import type { Search } from '@flipwright/core/leads';
import { eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { memberAssumptions } from '../deals/schema';
import type { Reader } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import { buyBoxes } from './schema';

export interface StoredSearch extends Search {
  userId: string;
  revision: number;
  scannedStamp: string | null;
}

const { userId, revision, scannedStamp, criteria, alertsOn } = buyBoxes;
const { buyClosingPct, holdingPct, sellingPct } = memberAssumptions;

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- drizzle's builder type is not nameable
const selectSearches = (db: Reader, where: SQL | undefined) =>
  db
    .select({ userId, revision, scannedStamp, criteria, alertsOn, own: { buyClosingPct, holdingPct, sellingPct } })
    .from(buyBoxes)
    .leftJoin(memberAssumptions, eq(memberAssumptions.userId, userId))
    .where(where);

function searchOf({
  criteria,
  alertsOn,
  own,
  ...row
}: Awaited<ReturnType<typeof selectSearches>>[number]): StoredSearch {
  return { ...row, box: { ...criteria, alertsOn }, assumptions: own ?? DEFAULT_ASSUMPTIONS };
}

const selectSearch = prepared((db: Reader) => selectSearches(db, eq(userId, sql.placeholder('userId'))));

/** A member's buy box with their assumptions, or null when they have no box. */
export async function readSearch(db: Reader, memberId: string): Promise<StoredSearch | null> {
  return (await selectSearch(db, { userId: memberId })).map(searchOf)[0] ?? null;
}

export async function searchesNotScannedAt(db: Reader, stamp: string): Promise<StoredSearch[]> {
  return (await selectSearches(db, or(isNull(scannedStamp), ne(scannedStamp, stamp)))).map(searchOf);
}
