import { inviteStaff, type StaffRole } from '@flipwright/core/api/staff';
import type { TestClient } from '../../testing/client';

export const tokenOf = (link: string | null) => new URL(link!).searchParams.get('token')!;

export async function invite(admin: TestClient, email: string, role: StaffRole = 'expert') {
  const invitation = await admin.call(inviteStaff, { email, role });
  return { ...invitation, token: tokenOf(invitation.link) };
}
