import { CONFIRMATION_LINK_DAYS, type User } from '@flipwright/core/accounts';
import { DAY_MS } from '@flipwright/core/calendar';
import { and, eq, gt, ne, or, type SQL } from 'drizzle-orm';
import { HOUR_MS } from '../../infra/clock';
import type { Reader, Transaction } from '../../infra/database/database';
import { AppError } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import { queueMail } from '../../infra/mail/outbox';
import type { Services } from '../../infra/services';
import { spend, type RateLimit } from '../../infra/throttle';
import { findCode, randomCode, storeCode } from '../codes';
import { confirmationLetter } from '../letters';
import { accountCodes } from '../schema';
import { findAccount, updateUser } from '../users';

export const CONFIRMATIONS_TO_INBOX: RateLimit = { name: 'confirmations-to-inbox', max: 5, windowMs: HOUR_MS };
const CONFIRMATIONS_BY_USER: RateLimit = { name: 'confirmations-by-user', max: 10, windowMs: HOUR_MS };

export async function sendConfirmation(
  services: Services,
  tx: Transaction,
  userId: string,
  email: string,
): Promise<void> {
  if (!services.mailer) return;
  await spend(services, tx, CONFIRMATIONS_TO_INBOX, email);
  await spend(services, tx, CONFIRMATIONS_BY_USER, userId);
  const token = randomCode(7);
  const expiresAt = services.clock.after(CONFIRMATION_LINK_DAYS * DAY_MS);
  await storeCode(tx, token, { userId, purpose: 'confirmation', sentTo: email, expiresAt });
  await queueMail(services, tx, { userId, email }, confirmationLetter(services, token));
}

/** The links that would move the account to another address. */
export const isEmailChangeOf = (user: User): SQL | undefined =>
  and(eq(accountCodes.userId, user.id), eq(accountCodes.purpose, 'confirmation'), ne(accountCodes.sentTo, user.email));

/** Ends every code that could take the account over: reset codes, and links to any address but its own. */
export async function revokeCodes(tx: Transaction, user: User): Promise<void> {
  await tx
    .delete(accountCodes)
    .where(or(isEmailChangeOf(user), and(eq(accountCodes.userId, user.id), eq(accountCodes.purpose, 'reset'))));
}

export async function pendingEmailOf({ clock }: Services, reader: Reader, user: User): Promise<string | null> {
  const [pending] = await reader
    .select()
    .from(accountCodes)
    .where(and(isEmailChangeOf(user), gt(accountCodes.expiresAt, clock.now())));
  return pending?.sentTo ?? null;
}

export async function resendConfirmation(context: UserContext): Promise<void> {
  if (!context.mailer) throw new AppError('conflict', 'This server does not send email.');
  await context.db.transaction(async (tx) => {
    const user = (await findAccount(tx, 'id', context.user.id))?.user;
    const email = user && ((await pendingEmailOf(context, tx, user)) ?? (user.emailConfirmed ? null : user.email));
    if (email) await sendConfirmation(context, tx, user.id, email);
  });
}

/** A link that was used stays good for its address, so opening it twice is no error. */
export async function confirmEmail(services: Services, { token }: { token: string }): Promise<{ email: string }> {
  const deadLink = new AppError('not_found', 'This link has expired or was replaced. Ask for a new one in Profile.');
  // A made-up token never takes the write lock.
  if (!(await findCode(services, services.db.read, 'confirmation', token))) throw deadLink;
  return services.db.transaction(async (tx) => {
    const code = await findCode(services, tx, 'confirmation', token);
    if (!code?.sentTo) throw deadLink;
    const email = code.sentTo;
    const holder = await findAccount(tx, 'email', email);
    if (holder && holder.user.id !== code.userId)
      throw new AppError('conflict', 'Another account now uses that email.');
    const user = await updateUser(tx, code.userId, { email, emailConfirmed: true });
    if (!holder) await revokeCodes(tx, user);
    return { email };
  });
}
