import { isDeepStrictEqual } from 'node:util';
import type { DealRecord, RecordInput } from '@flipwright/core/api/deal-records';
import { NO_ACTUALS } from '@flipwright/core/deals';
import { eq } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { AppError } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { photosOf } from './photos';
import { readDealSummary } from './read';
import { dealRecords } from './schema';

/** 404 unless the deal is this member's. */
export async function readRecord(db: Reader, userId: string, id: string): Promise<DealRecord> {
  await readDealSummary(db, userId, id);
  const [row] = await db.select().from(dealRecords).where(eq(dealRecords.dealId, id));
  const photos = (await photosOf(db, id)).map(({ id, addedAt }) => ({ id, addedAt }));
  if (!row) return { version: 0, notes: '', actuals: NO_ACTUALS, photos };
  const actuals = { rehab: row.actualRehab, months: row.actualMonths, salePrice: row.actualSalePrice };
  return { version: row.version, notes: row.notes, actuals, photos };
}

export function saveRecord(
  { db, user }: UserContext,
  { id, notes, actuals, baseVersion }: RecordInput & { id: string; baseVersion: number },
): Promise<DealRecord> {
  return db.transaction(async (tx) => {
    const stored = await readRecord(tx, user.id, id);
    if (stored.notes === notes && isDeepStrictEqual(stored.actuals, actuals)) return stored;
    if (stored.version !== baseVersion)
      throw new AppError('conflict', 'These notes were changed somewhere else after you opened them.');
    const version = stored.version + 1;
    const { rehab: actualRehab, months: actualMonths, salePrice: actualSalePrice } = actuals;
    const set = { version, notes, actualRehab, actualMonths, actualSalePrice };
    await tx
      .insert(dealRecords)
      .values({ dealId: id, ...set })
      .onConflictDoUpdate({ target: dealRecords.dealId, set });
    return { ...stored, version, notes, actuals };
  });
}
