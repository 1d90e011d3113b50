import type { User } from '@flipwright/core/accounts';
import type * as api from '@flipwright/core/api/account';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import { invalidField } from '../../infra/errors';
import type { SignedInContext, UserContext } from '../../infra/http/route';
import { isEmailChangeOf, revokeCodes, sendConfirmation } from './confirm-email';
import { alertToChange } from '../letters';
import { accountCodes } from '../schema';
import { findAccount, updateUser } from '../users';
import { withPassword } from '../password/with-password';

export function changeEmail(
  context: SignedInContext,
  { email, password }: ParsedInputOf<typeof api.changeEmail>,
): Promise<User> {
  return withPassword(context, password, async (tx, user) => {
    if (email === user.email) return invalidField('email', 'That is already your email.');
    if (await findAccount(tx, 'email', email)) return invalidField('email', 'Another account uses that email.');
    await alertToChange(context, tx, user.id, 'A change of your Flipwright email was requested');
    // An address that was never confirmed may be a slip that reaches a stranger, so it goes at once.
    const waitsForConfirmation = user.emailConfirmed && context.mailer;
    const changed = waitsForConfirmation ? user : await updateUser(tx, user.id, { email, emailConfirmed: false });
    await revokeCodes(tx, changed);
    await sendConfirmation(context, tx, user.id, email);
    return changed;
  });
}

export async function cancelEmailChange({ db, user }: UserContext): Promise<void> {
  await db.transaction(async (tx) => void (await tx.delete(accountCodes).where(isEmailChangeOf(user))));
}
