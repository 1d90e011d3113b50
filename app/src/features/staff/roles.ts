import type { Role } from '@flipwright/core/accounts';

export const ROLE_LABELS: Record<Role, string> = { member: 'Member', expert: 'Lending expert', admin: 'Administrator' };

export const ROLE_SUMMARIES: Record<Role, string> = {
  member: 'Has no staff access.',
  expert: 'Reviews the applications assigned to them, issues terms and messages borrowers.',
  admin: 'Sees every submitted application, and manages products, staff and the community.',
};

export const STAFF_ROLE_OPTIONS = (['expert', 'admin'] as const).map((value) => ({ value, label: ROLE_LABELS[value] }));
