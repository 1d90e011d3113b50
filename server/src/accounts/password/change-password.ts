import type { User } from '@flipwright/core/accounts';
import type * as api from '@flipwright/core/api/account';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../infra/database/database';
import type { PublicContext, SignedInContext } from '../../infra/http/route';
import { revokeCodes } from '../email/confirm-email';
import { MISSES_AT_ACCOUNT, refuseIfSpent, rememberClient } from '../guesses';
import { alertToChange } from '../letters';
import { hashPassword } from './hash';
import { familiarClients } from '../schema';
import { endSessions } from '../sessions';
import { updateUser } from '../users';
import { withPassword } from './with-password';

/** Also ends all that the old password may have gained anyone, but for the caller's own session and device. */
export async function replacePassword(
  context: PublicContext,
  tx: Transaction,
  userId: string,
  passwordHash: string,
  caller: { sessionId: string; deviceKey?: string },
): Promise<User> {
  const user = await updateUser(tx, userId, { passwordHash });
  await endSessions(tx, userId, caller.sessionId);
  await revokeCodes(tx, user);
  await tx.delete(familiarClients).where(eq(familiarClients.userId, userId));
  await rememberClient(context, tx, userId, caller.deviceKey);
  await alertToChange(context, tx, userId, 'Your Flipwright password was changed');
  return user;
}

export async function changePassword(
  context: SignedInContext,
  { password, newPassword, deviceKey }: ParsedInputOf<typeof api.changePassword>,
): Promise<void> {
  const { db, sessionId } = context;
  await refuseIfSpent(context, db.read, [[MISSES_AT_ACCOUNT, sessionId]]);
  const passwordHash = await hashPassword(newPassword);
  await withPassword(context, password, (tx, user) =>
    replacePassword(context, tx, user.id, passwordHash, { sessionId, deviceKey }),
  );
}
