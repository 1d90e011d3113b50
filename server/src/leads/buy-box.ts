import { randomBytes } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import type { BuyBox } from '@flipwright/core/leads';
import { eq, sql } from 'drizzle-orm';
import { HOUR_MS } from '../infra/clock';
import type { Transaction } from '../infra/database/database';
import { AppError } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import type { Services } from '../infra/services';
import { spend, type RateLimit } from '../infra/throttle';
import { askForRun } from './run/job';
import { buyBoxes } from './schema';

const SAVE_LIMIT: RateLimit = { name: 'save-buy-box', max: 120, windowMs: HOUR_MS };

/** Does nothing for a member with no box. */
export async function scanAgain(services: Services, tx: Transaction, userId: string): Promise<void> {
  const changed = await tx
    .update(buyBoxes)
    .set({ scannedStamp: null, revision: sql`${buyBoxes.revision} + 1` })
    .where(eq(buyBoxes.userId, userId))
    .returning({ userId: buyBoxes.userId });
  if (changed.length > 0) await askForRun(services, tx, 'buyBox');
}

export async function saveBuyBox(context: UserContext, box: BuyBox): Promise<BuyBox> {
  const userId = context.user.id;
  const { alertsOn, ...criteria } = box;
  const saved = { criteria, alertsOn, updatedAt: context.clock.now() };
  await context.db.transaction(async (tx) => {
    await spend(context, tx, SAVE_LIMIT, userId);
    const [before] = await tx.select().from(buyBoxes).where(eq(buyBoxes.userId, userId));
    await tx
      .insert(buyBoxes)
      .values({ ...saved, userId, unsubscribeToken: randomBytes(24).toString('base64url') })
      .onConflictDoUpdate({ target: buyBoxes.userId, set: saved });
    if (!isDeepStrictEqual(before?.criteria, criteria)) await scanAgain(context, tx, userId);
  });
  return box;
}

export function unsubscribe({ db }: Services, { token }: { token: string }): Promise<void> {
  return db.transaction(async (tx) => {
    const changed = await tx
      .update(buyBoxes)
      .set({ alertsOn: false })
      .where(eq(buyBoxes.unsubscribeToken, token))
      .returning({ userId: buyBoxes.userId });
    if (changed.length === 0)
      throw new AppError(
        'not_found',
        'That link is incomplete, or its account is gone. Sign in to change your alerts.',
      );
  });
}
