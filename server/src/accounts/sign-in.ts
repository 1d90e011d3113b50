import type * as api from '@flipwright/core/api/auth';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type { Transaction } from '../infra/database/database';
import { AppError } from '../infra/errors';
import type { PublicContext } from '../infra/http/route';
import { beginAttempt, judgeGuess, keepingMisses, refuseIfSpent, rememberClient } from './guesses';
import { isPassword } from './password/hash';
import { checkSecondFactor } from './second-factor/check';
import { openSession, withToken, type OpenedSession } from './sessions';
import { findAccount, type Account } from './users';

interface Claim {
  deviceKey?: string;
  secondFactorCode?: string;
}

/** The one way into an account that exists, once its password or reset code has been found right. */
export async function admit(
  context: PublicContext,
  tx: Transaction,
  { user, isActive }: Account,
  claim: Claim,
): Promise<OpenedSession | AppError> {
  if (!isActive) return new AppError('forbidden', 'This account has been deactivated. Ask an administrator.');
  const secondFactor = await checkSecondFactor(context, tx, user.id, claim.secondFactorCode);
  if (secondFactor instanceof AppError) return secondFactor;
  await rememberClient(context, tx, user.id, claim.deviceKey);
  return openSession(context, tx, user, secondFactor === 'passed');
}

export async function signIn(
  context: PublicContext,
  { email, password, ...claim }: ParsedInputOf<typeof api.signIn>,
): Promise<api.Session> {
  const checked = await findAccount(context.db.read, 'email', email);
  const allowances = await beginAttempt(context, checked?.user.id, claim.deviceKey);
  if (!checked) throw new AppError('unknown_email', 'No account has that email.');
  await refuseIfSpent(context, context.db.read, allowances);
  const matches = await isPassword(checked.passwordHash, password);
  const session = await keepingMisses(context, async (tx) => {
    // The password may have been changed while it was being hashed.
    const account = await findAccount(tx, 'email', email);
    const isRight = await judgeGuess(
      context,
      tx,
      allowances,
      matches && account?.passwordHash === checked.passwordHash,
    );
    return account && isRight
      ? admit(context, tx, account, claim)
      : new AppError('wrong_credentials', 'That password is not right.');
  });
  return withToken(context, session);
}
