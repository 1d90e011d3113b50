import { addDays, type CalendarDate } from '../calendar';
import type { ApplicationStatus } from './status';

/** 12 CFR 1002.9 counts from a complete application. Counting from its submission is never too late. */
export const DECISION_DAYS = 30;
export const DECISION_WARNING_DAYS = 7;

export const UNDECIDED_STATUSES = ['submitted', 'in_review'] as const;

/** The deadline once a status is reached. Assigning keeps it, and a return to review starts a new one. */
export function decisionDeadline(
  status: ApplicationStatus,
  running: CalendarDate | null,
  today: CalendarDate,
): CalendarDate | null {
  return UNDECIDED_STATUSES.some((each) => each === status) ? (running ?? addDays(today, DECISION_DAYS)) : null;
}

/** Staff are warned of every deadline up to this day. */
export function warnedThrough(today: CalendarDate): CalendarDate {
  return addDays(today, DECISION_WARNING_DAYS);
}
