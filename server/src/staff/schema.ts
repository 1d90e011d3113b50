import type { StaffRole } from '@flipwright/core/api/staff';
import { sql } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { check, table, text } from '../infra/database/columns';

export const invitations = table(
  'invitations',
  {
    id: text().primaryKey(),
    tokenHash: text().notNull().unique(),
    /** Null on the first administrator's link. */
    email: text().unique(),
    role: text().$type<StaffRole>().notNull(),
    /** Null for a link that the server printed. */
    invitedBy: text().references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: text().notNull(),
  },
  () => [check('invitations_role', sql`role in ('expert', 'admin')`)],
);

export const invitationColumns = {
  id: invitations.id,
  email: invitations.email,
  role: invitations.role,
  expiresAt: invitations.expiresAt,
};
