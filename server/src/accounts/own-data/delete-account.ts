import { isStaff } from '@flipwright/core/accounts';
import { eq } from 'drizzle-orm';
import { audit } from '../../infra/audit';
import { announce } from '../../infra/feature';
import type { SignedInContext } from '../../infra/http/route';
import { users } from '../schema';
import { withPassword } from '../password/with-password';

export function deleteAccount(context: SignedInContext, { password }: { password: string }): Promise<void> {
  return withPassword(context, password, async (tx, { id: userId, role }) => {
    await announce(context, tx, 'accountDeleting', { userId });
    await tx.delete(users).where(eq(users.id, userId));
    if (isStaff(role)) await announce(context, tx, 'staffChanged', { userId });
    await audit(context, tx, { actorId: userId, action: 'account.deleted', subjectId: userId, details: { role } });
  });
}
