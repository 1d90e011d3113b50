import { z } from 'zod';
import { emailSchema, roleSchema } from '../accounts';
import { timestampSchema } from '../calendar';
import { byId, defineEndpoint, idSchema, noInput, noOutput } from './endpoint';

export const INVITATION_DAYS = 7;
export const FAILED_MAIL_DAYS = 30;

export const staffRoleSchema = z.enum(['expert', 'admin'], 'Choose a role.');
export type StaffRole = z.infer<typeof staffRoleSchema>;

export const staffMemberSchema = z.object({
  id: idSchema,
  name: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  role: roleSchema,
  isActive: z.boolean(),
});
export type StaffMember = z.infer<typeof staffMemberSchema>;

export const invitationSchema = z.object({
  id: idSchema,
  /** Null on the first administrator's link, which works for any address. */
  email: z.string().nullable(),
  role: staffRoleSchema,
  expiresAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const listStaff = defineEndpoint({
  method: 'get',
  path: '/staff/people',
  summary: 'The staff, and the invitations that are still open',
  access: 'admin',
  input: noInput,
  output: z.object({ people: z.array(staffMemberSchema), invitations: z.array(invitationSchema) }),
});

export const setStaffRole = defineEndpoint({
  method: 'put',
  path: '/staff/people/{id}/role',
  summary: "Change a staff member's role. The last active admin gets 409",
  access: 'admin',
  input: byId.extend({ role: roleSchema }),
  output: noOutput,
});

export const setStaffActive = defineEndpoint({
  method: 'put',
  path: '/staff/people/{id}/active',
  summary: 'Deactivate a staff member, which ends their sessions, or reactivate them. The last active admin gets 409',
  access: 'admin',
  input: byId.extend({ isActive: z.boolean() }),
  output: noOutput,
});

export const inviteStaff = defineEndpoint({
  method: 'post',
  path: '/staff/invitations',
  summary: 'Make a single-use link for one address. It replaces any earlier one, and is shown only this once',
  access: 'admin',
  input: z.object({ email: emailSchema, role: staffRoleSchema }),
  output: invitationSchema.extend({ link: z.string(), isMailed: z.boolean() }),
});

export const revokeInvitation = defineEndpoint({
  method: 'delete',
  path: '/staff/invitations/{id}',
  summary: 'Stop an invitation from working',
  access: 'admin',
  input: byId,
  output: noOutput,
});

const byToken = z.object({ token: z.string().min(1).max(200) });

export const previewInvitation = defineEndpoint({
  method: 'post',
  path: '/invitation/preview',
  summary: 'What an invitation link offers, without using it up',
  access: 'public',
  input: byToken,
  output: invitationSchema.extend({ hasAccount: z.boolean() }),
});

export const acceptInvitation = defineEndpoint({
  method: 'post',
  path: '/invitation/accept',
  summary: 'Join the staff with the signed-in account, which must have the invited address',
  access: 'signedIn',
  input: byToken,
  output: z.object({ role: staffRoleSchema }),
});

export const auditEntrySchema = z.object({
  id: z.int(),
  at: timestampSchema,
  action: z.string(),
  /** Null for the server's own acts and the command line. */
  actorId: z.string().nullable(),
  subjectId: z.string().nullable(),
  details: z.record(z.string(), z.union([z.string(), z.number(), z.boolean(), z.null()])),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;

export const listAuditEntries = defineEndpoint({
  method: 'get',
  path: '/staff/audit',
  summary: 'A page of the audit log, newest first. Pass `next` as `before` for the following page',
  access: 'admin',
  input: z.object({
    before: z.coerce.number<number>().int().min(1).optional(),
    action: z.string().max(100).optional(),
    subjectId: z.string().max(200).optional(),
  }),
  output: z.object({
    entries: z.array(auditEntrySchema),
    /** By id: the names of the accounts on this page and the references of its applications, where they still exist. */
    names: z.record(z.string(), z.string()),
    next: z.int().nullable(),
  }),
});

export const listAuditActions = defineEndpoint({
  method: 'get',
  path: '/staff/audit/actions',
  summary: 'The kinds of entry that the audit log holds',
  access: 'admin',
  input: noInput,
  output: z.object({ actions: z.array(z.string()) }),
});

/** Never the body, which can hold a link that opens the recipient's account. */
export const undeliveredMailSchema = z.object({
  id: idSchema,
  recipient: z.string(),
  subject: z.string(),
  attempts: z.int(),
  lastError: z.string().nullable(),
  /** Null while retries remain. */
  failedAt: timestampSchema.nullable(),
  createdAt: timestampSchema,
});
export type UndeliveredMail = z.infer<typeof undeliveredMailSchema>;

export const listUndeliveredMail = defineEndpoint({
  method: 'get',
  path: '/staff/mail',
  summary: 'The newest 200 emails that the relay has refused or not answered',
  access: 'admin',
  input: noInput,
  output: z.object({
    hasRelay: z.boolean(),
    waitingCount: z.int(),
    failedCount: z.int(),
    mail: z.array(undeliveredMailSchema),
  }),
});

export const retryMail = defineEndpoint({
  method: 'post',
  path: '/staff/mail/retries',
  summary: 'Send one undelivered email again now, or with no id all that have failed',
  access: 'admin',
  input: byId.partial(),
  output: z.object({ count: z.int() }),
});

export const discardMail = defineEndpoint({
  method: 'delete',
  path: '/staff/mail/{id}',
  summary: 'Give up on an undelivered email',
  access: 'admin',
  input: byId,
  output: noOutput,
});
