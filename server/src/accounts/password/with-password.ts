import type { User } from '@flipwright/core/accounts';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../infra/database/database';
import { invalidField, type AppError } from '../../infra/errors';
import type { SignedInContext } from '../../infra/http/route';
import { spend } from '../../infra/throttle';
import { ATTEMPTS, judgeGuess, keepingMisses, MISSES_AT_ACCOUNT, refuseIfSpent, type Allowance } from '../guesses';
import { isPassword } from './hash';
import { sessions } from '../schema';
import { sessionEnded } from '../sessions';
import { findAccount } from '../users';

export type GuardedWork<T> = (tx: Transaction, user: User) => Promise<T | AppError>;

/** Runs `work` in a transaction if the password is right. Misses count against this session alone. */
export async function withPassword<T>(context: SignedInContext, password: string, work: GuardedWork<T>): Promise<T> {
  const { db, user, sessionId } = context;
  const allowances: Allowance[] = [[MISSES_AT_ACCOUNT, sessionId]];
  await refuseIfSpent(context, db.read, allowances);
  await db.transaction((tx) => spend(context, tx, ATTEMPTS, sessionId));
  const checked = await findAccount(db.read, 'id', user.id);
  const matches = checked !== undefined && (await isPassword(checked.passwordHash, password));
  return keepingMisses(context, async (tx) => {
    const account = await findAccount(tx, 'id', user.id);
    if (!account || (await tx.$count(sessions, eq(sessions.id, sessionId))) === 0) return sessionEnded();
    const isRight = await judgeGuess(context, tx, allowances, matches && account.passwordHash === checked.passwordHash);
    return isRight ? work(tx, account.user) : invalidField('password', 'That password is not right.');
  });
}
