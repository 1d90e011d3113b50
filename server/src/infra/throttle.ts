import { formatCount } from '@flipwright/core/money';
import { and, eq, gt, gte, lte, sql } from 'drizzle-orm';
import ipaddr from 'ipaddr.js';
import { SECOND_MS, type Clock } from './clock';
import type { Reader, Transaction } from './database/database';
import { AppError } from './errors';
import { throttles } from './schema';
import { digestOf } from './secrets';
import type { Services } from './services';

export interface RateLimit {
  name: string;
  max: number;
  windowMs: number;
}

const IPV6_PREFIX_BYTES = 7;

/** Who a limit by address counts. One subscriber commonly holds a whole IPv6 /56, so that is one caller. */
export function networkOf(clientAddress: string): string {
  // Some proxies write the port after the address.
  const address = clientAddress.replace(/^\[(.*)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');
  if (!ipaddr.isValid(address)) return 'unknown';
  return ipaddr.process(address).toByteArray().slice(0, IPV6_PREFIX_BYTES).join('.');
}

// Hashed, so that the table holds no emails or network addresses.
const keyOf = (limit: RateLimit, who: string): string => digestOf(`${limit.name}\n${who}`);

function tooManyTries(clock: Clock, resetsAt: string): AppError {
  const retryAfterSeconds = Math.max(1, Math.ceil((Date.parse(resetsAt) - clock.epochMs()) / SECOND_MS));
  const wait = formatCount(Math.ceil(retryAfterSeconds / 60), 'minute');
  return new AppError('too_many_requests', `Too many tries. Try again in ${wait}.`, { retryAfterSeconds });
}

/** Counts one use, or refuses with 429. The count is in the database, so it holds across requests and servers. */
export async function spend({ clock }: Services, tx: Transaction, limit: RateLimit, who: string): Promise<void> {
  const key = keyOf(limit, who);
  await tx.delete(throttles).where(and(eq(throttles.key, key), lte(throttles.resetsAt, clock.now())));
  const [used] = await tx
    .insert(throttles)
    .values({ key, count: 1, resetsAt: clock.after(limit.windowMs) })
    .onConflictDoUpdate({ target: throttles.key, set: { count: sql`${throttles.count} + 1` } })
    .returning();
  if (used && used.count > limit.max) throw tooManyTries(clock, used.resetsAt);
}

/** The refusal that one more use would get, if any. It counts nothing. */
export async function refusalOf(
  { clock }: Services,
  reader: Reader,
  limit: RateLimit,
  who: string,
): Promise<AppError | undefined> {
  const [spent] = await reader
    .select()
    .from(throttles)
    .where(
      and(eq(throttles.key, keyOf(limit, who)), gte(throttles.count, limit.max), gt(throttles.resetsAt, clock.now())),
    );
  return spent && tooManyTries(clock, spent.resetsAt);
}

export async function forgive(tx: Transaction, limit: RateLimit, who: string): Promise<void> {
  await tx.delete(throttles).where(eq(throttles.key, keyOf(limit, who)));
}

export async function dropLapsedCounts({ clock }: Services, tx: Transaction): Promise<void> {
  await tx.delete(throttles).where(lte(throttles.resetsAt, clock.now()));
}
