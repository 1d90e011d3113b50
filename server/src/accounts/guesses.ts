import { DAY_MS } from '@flipwright/core/calendar';
import { and, eq, gt, inArray } from 'drizzle-orm';
import { HOUR_MS, MINUTE_MS } from '../infra/clock';
import type { Reader, Transaction } from '../infra/database/database';
import { AppError } from '../infra/errors';
import type { PublicContext } from '../infra/http/route';
import { digestOf } from '../infra/secrets';
import type { Services } from '../infra/services';
import { networkOf, refusalOf, spend, type RateLimit } from '../infra/throttle';
import { familiarClients } from './schema';

/** Right or wrong. High, as an office shares one address: it only bounds the work that one caller can cause. */
export const ATTEMPTS: RateLimit = { name: 'auth-attempts', max: 3000, windowMs: 15 * MINUTE_MS };
export const MISSES_AT_ACCOUNT: RateLimit = { name: 'misses-at-account', max: 10, windowMs: 15 * MINUTE_MS };
export const MISSES_FROM_NETWORK: RateLimit = { name: 'misses-from-network', max: 200, windowMs: 15 * MINUTE_MS };
export const MISSES_BY_STRANGERS: RateLimit = { name: 'misses-by-strangers', max: 30, windowMs: HOUR_MS };

const FAMILIAR_MS = 180 * DAY_MS;

export type Allowance = [limit: RateLimit, who: string];

function clientHashes(
  { clientAddress }: PublicContext,
  userId: string,
  deviceKey?: string,
): [network: string, ...device: string[]] {
  const network = digestOf(`${userId} network ${networkOf(clientAddress)}`);
  return deviceKey ? [network, digestOf(`${userId} device ${deviceKey}`)] : [network];
}

export async function rememberClient(
  context: PublicContext,
  tx: Transaction,
  userId: string,
  deviceKey?: string,
): Promise<void> {
  const expiresAt = context.clock.after(FAMILIAR_MS);
  await tx
    .insert(familiarClients)
    .values(clientHashes(context, userId, deviceKey).map((hash) => ({ userId, hash, expiresAt })))
    .onConflictDoUpdate({ target: [familiarClients.userId, familiarClients.hash], set: { expiresAt } });
}

/**
 * Counts a try at an account's password, and gives the allowances that a miss would draw on. A device or a network
 * from which the member has signed in draws on none that a stranger elsewhere can use up.
 */
export async function beginAttempt(
  context: PublicContext,
  userId: string | undefined,
  deviceKey?: string,
): Promise<Allowance[]> {
  const { db, clock } = context;
  const network = networkOf(context.clientAddress);
  const hashes = clientHashes(context, userId ?? '', deviceKey);
  const [networkHash, deviceHash] = hashes;
  const familiar = await db.read
    .select()
    .from(familiarClients)
    .where(
      and(
        eq(familiarClients.userId, userId ?? ''),
        inArray(familiarClients.hash, hashes),
        gt(familiarClients.expiresAt, clock.now()),
      ),
    );
  const device = familiar.find(({ hash }) => hash === deviceHash)?.hash;
  await db.transaction((tx) => spend(context, tx, ATTEMPTS, device ?? network));
  if (device) return [[MISSES_AT_ACCOUNT, device]];
  const fromNetwork: Allowance[] = [
    [MISSES_AT_ACCOUNT, networkHash],
    [MISSES_FROM_NETWORK, network],
  ];
  return familiar.length > 0 ? fromNetwork : [...fromNetwork, [MISSES_BY_STRANGERS, userId ?? '']];
}

export async function refuseIfSpent(services: Services, reader: Reader, allowances: Allowance[]): Promise<void> {
  for (const [limit, who] of allowances) {
    const refusal = await refusalOf(services, reader, limit, who);
    if (refusal) throw refusal;
  }
}

/**
 * Whether a guess may be taken as right. Once an allowance is spent, right and wrong get the same 429, and as this
 * runs in a transaction, simultaneous guesses learn no more than the limit allows. Only misses are counted.
 */
export async function judgeGuess(
  services: Services,
  tx: Transaction,
  allowances: Allowance[],
  isRight: boolean,
): Promise<boolean> {
  await refuseIfSpent(services, tx, allowances);
  if (!isRight) for (const [limit, who] of allowances) await spend(services, tx, limit, who);
  return isRight;
}

/** A transaction whose refusal is returned, and thrown only after the commit, so that its count of a miss is kept. */
export async function keepingMisses<T>({ db }: Services, work: (tx: Transaction) => Promise<T | AppError>): Promise<T> {
  const outcome = await db.transaction(work);
  if (outcome instanceof AppError) throw outcome;
  return outcome;
}
