import * as api from '@flipwright/core/api/staff';
import { accessCase } from '../../testing/access-case';
import { invite } from './invite';

export const accessCases = [
  accessCase(api.listStaff, () => ({})),
  accessCase(api.setStaffRole, async ({ server }) => ({
    id: (await server.addUser({ role: 'admin' })).user.id,
    role: 'member' as const,
  })),
  accessCase(api.setStaffActive, async ({ server }) => ({
    id: (await server.addUser({ role: 'admin' })).user.id,
    isActive: false,
  })),
  accessCase(api.inviteStaff, () => ({ email: 'invited@example.com', role: 'expert' as const })),
  accessCase(api.revokeInvitation, async ({ admin }) => ({ id: (await invite(admin, 'invited@example.com')).id })),
  accessCase(api.previewInvitation, async ({ admin }) => ({
    token: (await invite(admin, 'invited@example.com')).token,
  })),
  accessCase(
    api.acceptInvitation,
    async ({ admin, otherMember }) => ({ token: (await invite(admin, otherMember.user.email)).token }),
    { alsoAllowed: [403] },
  ),
  accessCase(api.listAuditEntries, () => ({})),
  accessCase(api.listAuditActions, () => ({})),
  accessCase(api.listUndeliveredMail, () => ({})),
  accessCase(api.retryMail, () => ({})),
  accessCase(api.discardMail, () => ({ id: 'already-delivered' })),
];
