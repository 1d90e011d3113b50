import { isStaff, RECOVERY_CODE_COUNT } from '@flipwright/core/accounts';
import type * as api from '@flipwright/core/api/account';
import type { OutputOf, ParsedInputOf } from '@flipwright/core/api/endpoint';
import { eq } from 'drizzle-orm';
import { Secret, TOTP } from 'otpauth';
import { encode } from 'uqr';
import type { Transaction } from '../../infra/database/database';
import { AppError } from '../../infra/errors';
import type { SignedInContext } from '../../infra/http/route';
import type { Services } from '../../infra/services';
import { hashOfCode, randomCode } from '../codes';
import { keepingMisses } from '../guesses';
import { alertToChange } from '../letters';
import { secondFactors, sessions } from '../schema';
import { endSessions } from '../sessions';
import { withPassword, type GuardedWork } from '../password/with-password';
import { activeSecondFactor, redeemCode, updateSecondFactor } from './check';
import { needsSecondFactor } from './policy';

type BothFactors = ParsedInputOf<typeof api.turnOffSecondFactor>;
type RecoveryCodes = OutputOf<typeof api.renewRecoveryCodes>;

const QR_QUIET_ZONE = 4;

export async function beginSecondFactor(
  context: SignedInContext,
  { password }: { password: string },
): Promise<OutputOf<typeof api.beginSecondFactor>> {
  const secret = new Secret();
  await withPassword(context, password, async (tx, user) => {
    if (await activeSecondFactor(tx, user.id)) return new AppError('conflict', 'Two-step sign-in is already on.');
    // Otherwise a stranger could sign up with someone's address and keep them from ever claiming it by a reset.
    if (context.mailer && !user.emailConfirmed && !isStaff(user.role))
      return new AppError('conflict', 'Confirm your email before you turn on two-step sign-in.');
    const fresh = {
      key: secret.base32,
      isOn: false,
      begunInSession: context.sessionId,
      lastStep: 0,
      recoveryHashes: [],
    };
    await tx
      .insert(secondFactors)
      .values({ userId: user.id, ...fresh })
      .onConflictDoUpdate({ target: secondFactors.userId, set: fresh });
    return undefined;
  });
  const uri = new TOTP({ issuer: 'Flipwright', label: context.user.email, secret }).toString();
  const { data } = encode(uri, { ecc: 'M', border: QR_QUIET_ZONE });
  return { key: secret.base32, uri, qrRows: data.map((row) => row.map(Number).join('')) };
}

async function issueRecoveryCodes(tx: Transaction, userId: string): Promise<RecoveryCodes> {
  const recoveryCodes = Array.from({ length: RECOVERY_CODE_COUNT }, () => randomCode(4));
  await updateSecondFactor(tx, userId, { recoveryHashes: recoveryCodes.map(hashOfCode) });
  return { recoveryCodes };
}

export function turnOnSecondFactor(
  context: SignedInContext,
  { secondFactorCode }: ParsedInputOf<typeof api.turnOnSecondFactor>,
): Promise<RecoveryCodes> {
  const { user, sessionId } = context;
  return keepingMisses(context, async (tx) => {
    const [factor] = await tx.select().from(secondFactors).where(eq(secondFactors.userId, user.id));
    if (factor?.isOn) return new AppError('conflict', 'Two-step sign-in is already on.');
    const isSignedIn = (await tx.$count(sessions, eq(sessions.id, sessionId))) > 0;
    if (!isSignedIn || factor?.begunInSession !== sessionId)
      return new AppError('conflict', 'This setup has lapsed. Start it again.');
    const refusal = await redeemCode(context, tx, factor, secondFactorCode);
    if (refusal) return refusal;
    await updateSecondFactor(tx, user.id, { isOn: true });
    await tx.update(sessions).set({ passedSecondFactor: true }).where(eq(sessions.id, sessionId));
    await endSessions(tx, user.id, sessionId);
    await alertToChange(context, tx, user.id, 'Two-step sign-in was turned on for your Flipwright account');
    return issueRecoveryCodes(tx, user.id);
  });
}

function withBothFactors<T>(
  context: SignedInContext,
  { password, secondFactorCode }: BothFactors,
  work: GuardedWork<T>,
): Promise<T> {
  return withPassword(context, password, async (tx, user) => {
    const factor = await activeSecondFactor(tx, user.id);
    if (!factor) return new AppError('conflict', 'Two-step sign-in is off.');
    return (await redeemCode(context, tx, factor, secondFactorCode)) ?? work(tx, user);
  });
}

export async function removeSecondFactor(services: Services, tx: Transaction, userId: string): Promise<void> {
  await tx.delete(secondFactors).where(eq(secondFactors.userId, userId));
  await alertToChange(services, tx, userId, 'Two-step sign-in was turned off for your Flipwright account');
}

/** Staff who must have one can do nothing else until they set one up again. That is how they move to a new phone. */
export function turnOffSecondFactor(context: SignedInContext, factors: BothFactors): Promise<void> {
  return withBothFactors(context, factors, async (tx, user) => {
    if (await needsSecondFactor(tx, user)) await endSessions(tx, user.id, context.sessionId);
    await removeSecondFactor(context, tx, user.id);
  });
}

export function renewRecoveryCodes(context: SignedInContext, factors: BothFactors): Promise<RecoveryCodes> {
  return withBothFactors(context, factors, (tx, user) => issueRecoveryCodes(tx, user.id));
}
