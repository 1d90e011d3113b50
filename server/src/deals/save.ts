import { isDeepStrictEqual } from 'node:util';
import type { Deal, DealStatus, DealSummary } from '@flipwright/core/api/deals';
import type { Worksheet } from '@flipwright/core/deals';
import { eq } from 'drizzle-orm';
import { AppError } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { createDeal } from './create';
import { findDeal, readDeal, readDealSummary } from './read';
import { deals, dealWorksheets } from './schema';
import { totalsOf, verifiedWorksheet } from './verify';

interface Save {
  id: string;
  worksheet: Worksheet;
  baseVersion: number;
}

/** A deal that was deleted elsewhere is made again, so that the edits are not lost. */
export async function saveDeal(context: UserContext, { id, baseVersion, ...sent }: Save): Promise<Deal> {
  const { db, user, clock } = context;
  const worksheet = verifiedWorksheet(sent.worksheet);
  return db.transaction(async (tx) => {
    const stored = await findDeal(tx, user.id, id);
    if (!stored) return createDeal(context, tx, { id, userId: user.id, worksheet });
    if (isDeepStrictEqual(stored.worksheet, worksheet)) return stored;
    if (stored.version !== baseVersion)
      throw new AppError('conflict', 'This deal was changed somewhere else after you opened it.');
    const changes = { ...totalsOf(worksheet), version: stored.version + 1, updatedAt: clock.now() };
    await tx.update(deals).set(changes).where(eq(deals.id, id));
    await tx.update(dealWorksheets).set({ worksheet }).where(eq(dealWorksheets.dealId, id));
    return { ...stored, ...changes, worksheet };
  });
}

/** The version stays, so archiving a deal never conflicts with an edit of it. */
export function setDealStatus(
  { db, user }: UserContext,
  { id, status }: { id: string; status: DealStatus },
): Promise<DealSummary> {
  return db.transaction(async (tx) => {
    const summary = await readDealSummary(tx, user.id, id);
    await tx.update(deals).set({ status }).where(eq(deals.id, id));
    return { ...summary, status };
  });
}

export function duplicateDeal(context: UserContext, { id, copyId }: { id: string; copyId: string }): Promise<Deal> {
  const userId = context.user.id;
  return context.db.transaction(async (tx) => {
    const { worksheet } = await readDeal(tx, userId, id);
    return (await findDeal(tx, userId, copyId)) ?? createDeal(context, tx, { id: copyId, userId, worksheet });
  });
}
