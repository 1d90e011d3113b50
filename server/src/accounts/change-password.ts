import type { User } from '@flipwright/core/accounts';
import type * as api from '@flipwright/core/api/account';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type { Transaction } from '../infra/database/database';
import type { SignedInContext } from '../infra/http/route';
import type { Services } from '../infra/services';
import { revokeCodes } from './confirm-email';
import { MISSES_AT_ACCOUNT, refuseIfSpent } from './guesses';
import { alertToChange } from './letters';
import { hashPassword } from './passwords';
import { endSessions } from './sessions';
import { updateUser } from './users';
import { withPassword } from './with-password';

/** Also ends all that the old password may have opened, but for one session. */
export async function replacePassword(
  services: Services,
  tx: Transaction,
  userId: string,
  passwordHash: string,
  keptSessionId: string,
): Promise<User> {
  const user = await updateUser(tx, userId, { passwordHash });
  await endSessions(tx, userId, keptSessionId);
  await revokeCodes(tx, user);
  await alertToChange(services, tx, userId, 'Your Flipwright password was changed');
  return user;
}

export async function changePassword(
  context: SignedInContext,
  { password, newPassword }: ParsedInputOf<typeof api.changePassword>,
): Promise<void> {
  await refuseIfSpent(context, context.db.read, [[MISSES_AT_ACCOUNT, context.sessionId]]);
  const passwordHash = await hashPassword(newPassword);
  await withPassword(context, password, (tx, user) =>
    replacePassword(context, tx, user.id, passwordHash, context.sessionId),
  );
}
