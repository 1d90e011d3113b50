import type { OutputOf, ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/staff';
import { and, asc, desc, eq, gt, inArray, or } from 'drizzle-orm';
import { sessions, users } from '../accounts/schema';
import { isOnStaff } from '../accounts/users';
import { audit } from '../infra/audit';
import type { Transaction } from '../infra/database/database';
import { found } from '../infra/errors';
import { announce } from '../infra/feature';
import type { UserContext } from '../infra/http/route';
import type { Services } from '../infra/services';
import { refuseIfLastAdmin } from './admins';
import { invitationColumns, invitations } from './schema';

const staffColumns = {
  id: users.id,
  name: users.name,
  email: users.email,
  emailConfirmed: users.emailConfirmed,
  role: users.role,
  isActive: users.isActive,
};

export async function listStaff({ db, clock }: Services): Promise<OutputOf<typeof api.listStaff>> {
  return {
    people: await db.read
      .select(staffColumns)
      .from(users)
      .where(isOnStaff)
      .orderBy(desc(users.isActive), asc(users.name)),
    invitations: await db.read
      .select(invitationColumns)
      .from(invitations)
      .where(gt(invitations.expiresAt, clock.now()))
      .orderBy(desc(invitations.expiresAt)),
  };
}

async function staffMember(tx: Transaction, id: string): Promise<api.StaffMember> {
  const [person] = await tx
    .select(staffColumns)
    .from(users)
    .where(and(eq(users.id, id), isOnStaff));
  return found(person, 'staff member');
}

async function changeStanding(
  services: Services,
  tx: Transaction,
  person: api.StaffMember,
  standing: Pick<api.StaffMember, 'role' | 'isActive'>,
): Promise<void> {
  await refuseIfLastAdmin(tx, person.id);
  await tx.update(users).set(standing).where(eq(users.id, person.id));
  // A link made by or for this person could be used to undo the change.
  await tx.delete(invitations).where(or(eq(invitations.invitedBy, person.id), eq(invitations.email, person.email)));
  await announce(services, tx, 'staffChanged', { userId: person.id });
}

export function setStaffRole(
  context: UserContext,
  { id, role }: ParsedInputOf<typeof api.setStaffRole>,
): Promise<void> {
  return context.db.transaction(async (tx) => {
    const person = await staffMember(tx, id);
    if (person.role === role) return;
    const details = { from: person.role, to: role };
    await audit(context, tx, { actorId: context.user.id, action: 'staff.role_changed', subjectId: id, details });
    // Only staff can be reactivated, so nobody leaves the staff locked out.
    await changeStanding(context, tx, person, { role, isActive: person.isActive || role === 'member' });
  });
}

export function setStaffActive(
  context: UserContext,
  { id, isActive }: ParsedInputOf<typeof api.setStaffActive>,
): Promise<void> {
  return context.db.transaction(async (tx) => {
    const person = await staffMember(tx, id);
    if (person.isActive === isActive) return;
    const action = isActive ? 'staff.reactivated' : 'staff.deactivated';
    await audit(context, tx, { actorId: context.user.id, action, subjectId: id, details: { role: person.role } });
    await changeStanding(context, tx, person, { role: person.role, isActive });
    await tx.delete(sessions).where(eq(sessions.userId, id));
  });
}

export async function releaseAccount(
  _services: Services,
  tx: Transaction,
  { userId }: { userId: string },
): Promise<void> {
  await refuseIfLastAdmin(tx, userId);
  const email = tx.select({ email: users.email }).from(users).where(eq(users.id, userId));
  await tx.delete(invitations).where(inArray(invitations.email, email));
}
