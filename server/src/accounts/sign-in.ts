import type * as api from '@flipwright/core/api/auth';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import { eq } from 'drizzle-orm';
import { MINUTE_MS } from '../infra/clock';
import { AppError } from '../infra/errors';
import type { PublicContext } from '../infra/http/route';
import { forgive, spend, type RateLimit } from '../infra/throttle';
import { hashPassword, isPassword } from './passwords';
import { users } from './schema';
import { startSession } from './sessions';
import { createUser, userColumns } from './users';

const TRIES_FROM_ADDRESS: RateLimit = { name: 'auth-address', max: 300, windowMs: 15 * MINUTE_MS };
const TRIES_AT_ACCOUNT: RateLimit = { name: 'sign-in-account', max: 10, windowMs: 15 * MINUTE_MS };

export async function signUp(
  context: PublicContext,
  { password, ...profile }: ParsedInputOf<typeof api.signUp>,
): Promise<api.Session> {
  await context.db.transaction((tx) => spend(context, tx, TRIES_FROM_ADDRESS, context.clientAddress));
  const passwordHash = await hashPassword(password);
  return startSession(
    context,
    await context.db.transaction((tx) => createUser(context, tx, { ...profile, passwordHash })),
  );
}

export async function signIn(
  context: PublicContext,
  { email, password }: ParsedInputOf<typeof api.signIn>,
): Promise<api.Session> {
  // Counted per address and account together, so a stranger's guesses do not lock the member out.
  const guesser = `${context.clientAddress} ${email}`;
  await context.db.transaction(async (tx) => {
    await spend(context, tx, TRIES_FROM_ADDRESS, context.clientAddress);
    await spend(context, tx, TRIES_AT_ACCOUNT, guesser);
  });
  const [account] = await context.db.read
    .select({ user: userColumns, passwordHash: users.passwordHash, isActive: users.isActive })
    .from(users)
    .where(eq(users.email, email));
  if (!account) throw new AppError('unknown_email', 'No account has that email.');
  if (!(await isPassword(account.passwordHash, password)))
    throw new AppError('wrong_credentials', 'That password is not right.');
  if (!account.isActive) throw new AppError('forbidden', 'This account has been deactivated. Ask an administrator.');
  await context.db.transaction((tx) => forgive(tx, TRIES_AT_ACCOUNT, guesser));
  return startSession(context, account.user);
}
