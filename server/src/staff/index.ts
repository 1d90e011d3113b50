import * as api from '@flipwright/core/api/staff';
import type { Feature } from '../infra/feature';
import { publicRoute, route } from '../infra/http/route';
import { listAuditActions, listAuditEntries } from './audit-log';
import { addCreateAdminCommand } from './first-admin';
import { inviteStaff, revokeInvitation } from './invite';
import { acceptInvitation, previewInvitation } from './join';
import { listStaff, releaseAccount, setStaffActive, setStaffRole } from './people';
import { sweepJob } from './sweep';
import { discardMail, listUndeliveredMail, retryMail } from './undelivered-mail';

export const staffFeature: Feature = {
  routes: [
    route(api.listStaff, listStaff),
    route(api.setStaffRole, setStaffRole),
    route(api.setStaffActive, setStaffActive),
    route(api.inviteStaff, inviteStaff),
    route(api.revokeInvitation, revokeInvitation),
    publicRoute(api.previewInvitation, previewInvitation),
    route(api.acceptInvitation, acceptInvitation),
    route(api.listAuditEntries, listAuditEntries),
    route(api.listAuditActions, listAuditActions),
    route(api.listUndeliveredMail, listUndeliveredMail),
    route(api.retryMail, retryMail),
    route(api.discardMail, discardMail),
  ],
  jobs: [sweepJob],
  on: { accountDeleting: releaseAccount },
  addCommands: addCreateAdminCommand,
};
