import { randomBytes, randomUUID } from 'node:crypto';
import type { OutputOf, ParsedInputOf } from '@flipwright/core/api/endpoint';
import { INVITATION_DAYS, type Invitation, type StaffRole } from '@flipwright/core/api/staff';
import type * as api from '@flipwright/core/api/staff';
import { DAY_MS } from '@flipwright/core/calendar';
import { eq, isNull } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { audit } from '../infra/audit';
import type { Transaction } from '../infra/database/database';
import { invalidField } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { queueMail } from '../infra/mail/outbox';
import { digestOf } from '../infra/secrets';
import type { Services } from '../infra/services';
import { publicLink } from '../infra/settings';
import { spend, type RateLimit } from '../infra/throttle';
import { invitations } from './schema';

const INVITATIONS_BY_ADMIN: RateLimit = { name: 'staff-invitations', max: 100, windowMs: DAY_MS };
const ROLE_PHRASES: Record<StaffRole, string> = { expert: 'a lending expert', admin: 'an administrator' };

async function refuseNeedlessInvitation(tx: Transaction, email: string, role: StaffRole): Promise<void> {
  const [account] = await tx.select().from(users).where(eq(users.email, email));
  if (!account) return;
  if (!account.isActive) throw invalidField('email', 'That account is deactivated. Reactivate it instead.');
  if (account.role === 'admin' || account.role === role)
    throw invalidField('email', `That person is already ${ROLE_PHRASES[account.role]}.`);
}

/** Replaces any earlier invitation for the address. Only the token's hash is kept. */
export async function createInvitation(
  services: Services,
  tx: Transaction,
  { email, role, invitedBy }: Pick<typeof invitations.$inferSelect, 'email' | 'role' | 'invitedBy'>,
): Promise<Invitation & { link: string }> {
  if (email) await refuseNeedlessInvitation(tx, email, role);
  const token = randomBytes(32).toString('base64url');
  const invitation = { id: randomUUID(), email, role, expiresAt: services.clock.after(INVITATION_DAYS * DAY_MS) };
  await tx.delete(invitations).where(email ? eq(invitations.email, email) : isNull(invitations.email));
  await tx.insert(invitations).values({ ...invitation, invitedBy, tokenHash: digestOf(token) });
  if (email)
    await audit(services, tx, {
      actorId: invitedBy,
      action: 'staff.invited',
      subjectId: invitation.id,
      details: { role },
    });
  return { ...invitation, link: publicLink(services.settings, `/join?token=${token}`) };
}

export function inviteStaff(
  context: UserContext,
  { email, role }: ParsedInputOf<typeof api.inviteStaff>,
): Promise<OutputOf<typeof api.inviteStaff>> {
  return context.db.transaction(async (tx) => {
    await spend(context, tx, INVITATIONS_BY_ADMIN, context.user.id);
    const invitation = await createInvitation(context, tx, { email, role, invitedBy: context.user.id });
    await queueMail(
      context,
      tx,
      { userId: null, email },
      {
        subject: 'You are invited to join the staff on Flipwright',
        paragraphs: [`${context.user.name} has invited you to join as ${ROLE_PHRASES[role]}.`],
        action: { label: 'Accept the invitation', url: invitation.link },
        footer: `The link works once, for ${INVITATION_DAYS} days. If you did not expect it, you can ignore it.`,
      },
    );
    return { ...invitation, isMailed: context.mailer !== null };
  });
}

export function revokeInvitation(context: UserContext, { id }: { id: string }): Promise<void> {
  return context.db.transaction(async (tx) => {
    const [revoked] = await tx.delete(invitations).where(eq(invitations.id, id)).returning();
    if (!revoked) return;
    const details = { role: revoked.role };
    await audit(context, tx, { actorId: context.user.id, action: 'staff.invitation_revoked', subjectId: id, details });
  });
}
