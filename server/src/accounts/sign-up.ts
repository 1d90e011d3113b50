import type * as api from '@flipwright/core/api/auth';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import { HOUR_MS } from '../infra/clock';
import type { PublicContext } from '../infra/http/route';
import { networkOf, refusalOf, spend, type RateLimit } from '../infra/throttle';
import { CONFIRMATIONS_TO_INBOX, sendConfirmation } from './email/confirm-email';
import { rememberClient } from './guesses';
import { hashPassword } from './password/hash';
import { openSession, withToken } from './sessions';
import { createUser } from './users';

export const SIGN_UPS: RateLimit = { name: 'sign-ups', max: 1500, windowMs: HOUR_MS };

export async function signUp(
  context: PublicContext,
  { password, deviceKey, ...profile }: ParsedInputOf<typeof api.signUp>,
): Promise<api.Session> {
  await context.db.transaction((tx) => spend(context, tx, SIGN_UPS, networkOf(context.clientAddress)));
  const passwordHash = await hashPassword(password);
  const session = await context.db.transaction(async (tx) => {
    const user = await createUser(context, tx, { ...profile, passwordHash });
    // Mail that others have caused must not stop the address's owner from joining.
    if (!(await refusalOf(context, tx, CONFIRMATIONS_TO_INBOX, user.email)))
      await sendConfirmation(context, tx, user.id, user.email);
    await rememberClient(context, tx, user.id, deviceKey);
    return openSession(context, tx, user);
  });
  return withToken(context, session);
}
