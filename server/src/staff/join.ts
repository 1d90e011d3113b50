import type { OutputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/staff';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { audit } from '../infra/audit';
import type { Reader } from '../infra/database/database';
import { AppError, found } from '../infra/errors';
import { announce } from '../infra/feature';
import type { UserContext } from '../infra/http/route';
import { digestOf } from '../infra/secrets';
import type { Services } from '../infra/services';
import { invitationColumns, invitations } from './schema';

async function openInvitation({ clock }: Services, reader: Reader, token: string): Promise<api.Invitation> {
  const [invitation] = await reader
    .select(invitationColumns)
    .from(invitations)
    .where(and(eq(invitations.tokenHash, digestOf(token)), gt(invitations.expiresAt, clock.now())));
  if (invitation) return invitation;
  throw new AppError('not_found', 'This link has been used, replaced or has expired. Ask for a new one.');
}

export async function previewInvitation(
  services: Services,
  { token }: { token: string },
): Promise<OutputOf<typeof api.previewInvitation>> {
  const { read } = services.db;
  const invitation = await openInvitation(services, read, token);
  const hasAccount = invitation.email !== null && (await read.$count(users, eq(users.email, invitation.email))) > 0;
  return { ...invitation, hasAccount };
}

export function acceptInvitation(
  context: UserContext,
  { token }: { token: string },
): Promise<OutputOf<typeof api.acceptInvitation>> {
  const userId = context.user.id;
  return context.db.transaction(async (tx) => {
    const invitation = await openInvitation(context, tx, token);
    const account = found((await tx.select().from(users).where(eq(users.id, userId)))[0], 'account');
    if (invitation.email !== null && invitation.email !== account.email)
      throw new AppError('forbidden', `This invitation is for ${invitation.email}. Sign in with that address.`);
    // An old invitation never takes an administrator's role away.
    const role = account.role === 'admin' ? 'admin' : invitation.role;
    await tx.delete(invitations).where(eq(invitations.id, invitation.id));
    if (role === 'admin') await tx.delete(invitations).where(isNull(invitations.email));
    await tx.update(users).set({ role }).where(eq(users.id, userId));
    const details = { from: account.role, to: role };
    await audit(context, tx, { actorId: userId, action: 'staff.joined', subjectId: userId, details });
    await announce(context, tx, 'staffChanged', { userId });
    return { role };
  });
}
