import { isAuthenticatorCode } from '@flipwright/core/accounts';
import { and, eq } from 'drizzle-orm';
import { Secret, TOTP } from 'otpauth';
import { HOUR_MS } from '../../infra/clock';
import type { Reader, Transaction } from '../../infra/database/database';
import { AppError, invalidField } from '../../infra/errors';
import type { Services } from '../../infra/services';
import type { RateLimit } from '../../infra/throttle';
import { hashOfCode } from '../codes';
import { judgeGuess } from '../guesses';
import { secondFactors } from '../schema';

/** Only someone past the first factor can use it up, and even then a recovery code works. */
export const AUTHENTICATOR_MISSES: RateLimit = { name: 'authenticator-misses', max: 10, windowMs: HOUR_MS };

type SecondFactor = typeof secondFactors.$inferSelect;

export async function activeSecondFactor(reader: Reader, userId: string): Promise<SecondFactor | undefined> {
  const [factor] = await reader
    .select()
    .from(secondFactors)
    .where(and(eq(secondFactors.userId, userId), eq(secondFactors.isOn, true)));
  return factor;
}

export async function updateSecondFactor(
  tx: Transaction,
  userId: string,
  changes: Partial<SecondFactor>,
): Promise<void> {
  await tx.update(secondFactors).set(changes).where(eq(secondFactors.userId, userId));
}

async function useAuthenticatorCode(
  services: Services,
  tx: Transaction,
  factor: SecondFactor,
  token: string,
): Promise<boolean> {
  const timestamp = services.clock.epochMs();
  const drift = TOTP.validate({ token, secret: Secret.fromBase32(factor.key), timestamp, window: 1 });
  const step = drift === null ? 0 : TOTP.counter({ timestamp }) + drift;
  const isRight = await judgeGuess(services, tx, [[AUTHENTICATOR_MISSES, factor.userId]], step > factor.lastStep);
  if (isRight) await updateSecondFactor(tx, factor.userId, { lastStep: step });
  return isRight;
}

async function useRecoveryCode(tx: Transaction, factor: SecondFactor, code: string): Promise<boolean> {
  const used = hashOfCode(code);
  if (!factor.recoveryHashes.includes(used)) return false;
  await updateSecondFactor(tx, factor.userId, {
    recoveryHashes: factor.recoveryHashes.filter((hash) => hash !== used),
  });
  return true;
}

/** Uses the code up, or gives the refusal. */
export async function redeemCode(
  services: Services,
  tx: Transaction,
  factor: SecondFactor,
  code: string,
): Promise<AppError | undefined> {
  const isRight = isAuthenticatorCode(code)
    ? await useAuthenticatorCode(services, tx, factor, code)
    : await useRecoveryCode(tx, factor, code);
  return isRight
    ? undefined
    : invalidField('secondFactorCode', 'That code is not right, or it has been used. Try the next one.');
}

export async function checkSecondFactor(
  services: Services,
  tx: Transaction,
  userId: string,
  code: string | undefined,
): Promise<'passed' | 'none' | AppError> {
  const factor = await activeSecondFactor(tx, userId);
  if (!factor) return 'none';
  if (!code) return new AppError('second_factor_needed', 'Enter the code from your authenticator app.');
  return (await redeemCode(services, tx, factor, code)) ?? 'passed';
}
