import { z } from 'zod';

export const OPEN_STATUSES = ['submitted', 'in_review', 'pre_approved', 'conditionally_approved'] as const;
export const SUBMITTED_STATUSES = [...OPEN_STATUSES, 'funded', 'declined', 'withdrawn'] as const;
export const APPLICATION_STATUSES = ['draft', ...SUBMITTED_STATUSES] as const;
export const applicationStatusSchema = z.enum(APPLICATION_STATUSES, 'Choose a status.');
export type ApplicationStatus = z.infer<typeof applicationStatusSchema>;
export type SubmittedStatus = (typeof SUBMITTED_STATUSES)[number];

export const STATUS_LABELS: Record<ApplicationStatus, string> = {
  draft: 'Draft',
  submitted: 'Submitted',
  in_review: 'In review',
  pre_approved: 'Pre-approved',
  conditionally_approved: 'Conditionally approved',
  funded: 'Funded',
  declined: 'Declined',
  withdrawn: 'Withdrawn',
};

/** `submitted` has no move here: assigning someone is what starts the review. */
const STAFF_MOVES: Partial<Record<ApplicationStatus, readonly ApplicationStatus[]>> = {
  in_review: ['pre_approved', 'conditionally_approved', 'declined'],
  pre_approved: ['conditionally_approved', 'funded', 'declined', 'in_review'],
  conditionally_approved: ['funded', 'declined', 'in_review'],
};

export function staffMovesFrom(status: ApplicationStatus): readonly ApplicationStatus[] {
  return STAFF_MOVES[status] ?? [];
}

export function isOpen(status: ApplicationStatus): boolean {
  return OPEN_STATUSES.some((open) => open === status);
}

export function isApproved(status: ApplicationStatus): boolean {
  return status === 'pre_approved' || status === 'conditionally_approved';
}

export function canWithdraw(status: ApplicationStatus): boolean {
  return status !== 'funded' && status !== 'withdrawn' && status !== 'draft';
}

export function canIssueTerms(status: ApplicationStatus): boolean {
  return status === 'in_review' || isApproved(status);
}

/** Why staff cannot make a move, in words fit to show, or null when they can. `terms` are the latest. */
export function moveObstacle(
  from: ApplicationStatus,
  to: ApplicationStatus,
  terms: { isExpired: boolean } | undefined,
): string | null {
  if (!staffMovesFrom(from).includes(to))
    return `An application cannot move from “${STATUS_LABELS[from]}” to “${STATUS_LABELS[to]}”.`;
  if ((isApproved(to) || to === 'funded') && !terms) return 'Issue terms first.';
  if (to === 'funded' && terms?.isExpired) return 'The terms have expired. Issue new ones before funding.';
  return null;
}
