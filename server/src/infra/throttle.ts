import { createHash } from 'node:crypto';
import { formatCount } from '@flipwright/core/money';
import { eq, lte, sql } from 'drizzle-orm';
import { SECOND_MS } from './clock';
import type { Transaction } from './database/database';
import { AppError } from './errors';
import { throttles } from './schema';
import type { Services } from './services';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

// Hashed, so that the table holds no emails or network addresses.
const keyOf = (limit: RateLimit, who: string): string =>
  createHash('sha256').update(`${limit.name}\n${who}`).digest('base64url');

/** Counts one use, or refuses with 429. The count is in the database, so it holds across requests and servers. */
export async function spend({ clock }: Services, tx: Transaction, limit: RateLimit, who: string): Promise<void> {
  await tx.delete(throttles).where(lte(throttles.resetsAt, clock.now()));
  const [used] = await tx
    .insert(throttles)
    .values({ key: keyOf(limit, who), count: 1, resetsAt: clock.after(limit.windowMs) })
    .onConflictDoUpdate({ target: throttles.key, set: { count: sql`${throttles.count} + 1` } })
    .returning();
  if (!used || used.count <= limit.max) return;
  const retryAfterSeconds = Math.max(1, Math.ceil((Date.parse(used.resetsAt) - clock.date().getTime()) / SECOND_MS));
  const wait = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
  throw new AppError('too_many_requests', `Too many tries. Try again in ${wait}.`, { retryAfterSeconds });
}

export async function forgive(tx: Transaction, limit: RateLimit, who: string): Promise<void> {
  await tx.delete(throttles).where(eq(throttles.key, keyOf(limit, who)));
}
