import { randomInt } from 'node:crypto';
import { plainCode } from '@flipwright/core/accounts';
import { and, eq, gt } from 'drizzle-orm';
import type { Reader, Transaction } from '../infra/database/database';
import { digestOf } from '../infra/secrets';
import type { Services } from '../infra/services';
import { accountCodes } from './schema';

// Without the look-alikes 0, O, 1 and I.
const ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** "7KQ2-M9XD-4HTB". Each group holds 20 random bits, so even three are beyond guessing. */
export function randomCode(groups: number): string {
  const group = (): string => Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return Array.from({ length: groups }, group).join('-');
}

export const hashOfCode = (code: string): string => digestOf(plainCode(code));

export type AccountCode = typeof accountCodes.$inferSelect;

export async function storeCode(tx: Transaction, code: string, about: Omit<AccountCode, 'hash'>): Promise<void> {
  await tx.insert(accountCodes).values({ ...about, hash: hashOfCode(code) });
}

export async function findCode(
  { clock }: Services,
  reader: Reader,
  purpose: AccountCode['purpose'],
  code: string,
): Promise<AccountCode | undefined> {
  const [row] = await reader
    .select()
    .from(accountCodes)
    .where(
      and(
        eq(accountCodes.hash, hashOfCode(code)),
        eq(accountCodes.purpose, purpose),
        gt(accountCodes.expiresAt, clock.now()),
      ),
    );
  return row;
}
