import { randomUUID } from 'node:crypto';
import { MAX_DEALS, type Deal } from '@flipwright/core/api/deals';
import type { Worksheet } from '@flipwright/core/deals';
import { formatNumber } from '@flipwright/core/money';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../infra/database/database';
import { AppError, found } from '../infra/errors';
import type { Services } from '../infra/services';
import { deals, dealWorksheets } from './schema';
import { totalsOf } from './verify';

interface NewDeal {
  id?: string;
  userId: string;
  /** Stored as it is. One that a client sent goes through `verifiedWorksheet` first. */
  worksheet: Worksheet;
}

export async function createDeal({ clock }: Services, tx: Transaction, deal: NewDeal): Promise<Deal> {
  const { id = randomUUID(), userId, worksheet } = deal;
  if ((await tx.$count(deals, eq(deals.userId, userId))) >= MAX_DEALS)
    throw new AppError('too_large', `You can keep ${formatNumber(MAX_DEALS)} deals. Delete one to save another.`);
  const summary = { id, version: 1, status: 'saved' as const, ...totalsOf(worksheet), updatedAt: clock.now() };
  const [created] = await tx
    .insert(deals)
    .values({ ...summary, userId })
    .onConflictDoNothing()
    .returning({ id: deals.id });
  // The id is another member's.
  found(created, 'deal');
  await tx.insert(dealWorksheets).values({ dealId: id, worksheet });
  return { ...summary, worksheet };
}
