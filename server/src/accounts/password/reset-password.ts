import { RESET_CODE_MINUTES } from '@flipwright/core/accounts';
import type * as api from '@flipwright/core/api/auth';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import { HOUR_MS, MINUTE_MS } from '../../infra/clock';
import type { Reader, Transaction } from '../../infra/database/database';
import { AppError, invalidField } from '../../infra/errors';
import type { PublicContext } from '../../infra/http/route';
import { queueMail } from '../../infra/mail/outbox';
import type { Services } from '../../infra/services';
import { forgive, networkOf, refusalOf, spend, type RateLimit } from '../../infra/throttle';
import { replacePassword } from './change-password';
import { findCode, randomCode, storeCode, type AccountCode } from '../codes';
import { beginAttempt, keepingMisses } from '../guesses';
import { resetLetter } from '../letters';
import { hashPassword } from './hash';
import { withToken } from '../sessions';
import { admit } from '../sign-in';
import { findAccount, updateUser, type Account } from '../users';

const RESET_CODE_MS = RESET_CODE_MINUTES * MINUTE_MS;
const REQUESTS_FROM_NETWORK: RateLimit = { name: 'reset-requests', max: 300, windowMs: HOUR_MS };
// Shorter than a code's life, and a new code ends no earlier one: when a stranger uses this up, the inbox has a good code.
export const RESET_MAILS: RateLimit = { name: 'reset-mails', max: 3, windowMs: RESET_CODE_MS / 2 };

export async function issueResetCode(
  { clock }: Services,
  tx: Transaction,
  userId: string,
  sentTo: string | null,
): Promise<string> {
  const code = randomCode(3);
  await storeCode(tx, code, { userId, purpose: 'reset', sentTo, expiresAt: clock.after(RESET_CODE_MS) });
  return code;
}

export async function requestPasswordReset(context: PublicContext, { email }: { email: string }): Promise<void> {
  if (!context.mailer)
    throw new AppError('conflict', 'This server does not send email. Ask the person who runs it for a reset code.');
  await context.db.transaction(async (tx) => {
    await spend(context, tx, REQUESTS_FROM_NETWORK, networkOf(context.clientAddress));
    const account = await findAccount(tx, 'email', email);
    if (!account?.isActive || (await refusalOf(context, tx, RESET_MAILS, account.user.id))) return;
    const userId = account.user.id;
    await spend(context, tx, RESET_MAILS, userId);
    await queueMail(context, tx, { userId, email }, resetLetter(await issueResetCode(context, tx, userId, email)));
  });
}

async function accountForCode(
  services: Services,
  reader: Reader,
  email: string,
  typed: string,
): Promise<Account & { code: AccountCode }> {
  const code = await findCode(services, reader, 'reset', typed);
  const account = code && (await findAccount(reader, 'id', code.userId));
  if (!code || account?.user.email !== email)
    throw invalidField('code', 'That code is not right, or it has expired or been used.');
  return { ...account, code };
}

export async function resetPassword(
  context: PublicContext,
  { email, code, password, ...claim }: ParsedInputOf<typeof api.resetPassword>,
): Promise<api.Session> {
  await beginAttempt(context, (await findAccount(context.db.read, 'email', email))?.user.id, claim.deviceKey);
  await accountForCode(context, context.db.read, email, code);
  const passwordHash = await hashPassword(password);
  const session = await keepingMisses(context, async (tx) => {
    const account = await accountForCode(context, tx, email, code);
    const admitted = await admit(context, tx, account, claim);
    if (admitted instanceof AppError) return admitted;
    const userId = account.user.id;
    if (account.code.sentTo) await updateUser(tx, userId, { emailConfirmed: true });
    await forgive(tx, RESET_MAILS, userId);
    return {
      id: admitted.id,
      user: await replacePassword(context, tx, userId, passwordHash, { ...claim, sessionId: admitted.id }),
    };
  });
  return withToken(context, session);
}
