import { calendarDateOf, daysBetween, type CalendarDate } from '@flipwright/core/calendar';
import { DECISION_WARNING_DAYS, isOpen, type ApplicationSummary } from '@flipwright/core/loans';
import { formatCount } from '@flipwright/core/money';

const CLOSING_SOON_DAYS = 7;

interface Countdown {
  text: string;
  /** Set once the day is near or past. */
  tone?: 'caution' | 'loss';
}

function countdownTo(day: CalendarDate, warningDays: number): Countdown {
  const days = daysBetween(calendarDateOf(new Date()), day);
  if (days < 0) return { text: `${formatCount(-days, 'day')} ago`, tone: 'loss' };
  return {
    text: days === 0 ? 'today' : `in ${formatCount(days, 'day')}`,
    tone: days <= warningDays ? 'caution' : undefined,
  };
}

export function ageOf({ submittedAt }: ApplicationSummary): string {
  const days = submittedAt ? daysBetween(calendarDateOf(new Date(submittedAt)), calendarDateOf(new Date())) : 0;
  return days > 0 ? `${formatCount(days, 'day')} old` : 'New today';
}

/** Null once there is nothing left to hurry for. */
export function closingCountdown({ closingDate, status }: ApplicationSummary): Countdown | null {
  return closingDate && isOpen(status) ? countdownTo(closingDate, CLOSING_SOON_DAYS) : null;
}

export function decisionCountdown({ decideBy }: ApplicationSummary): Countdown | null {
  if (!decideBy) return null;
  const { text, tone } = countdownTo(decideBy, DECISION_WARNING_DAYS);
  return { text: `Decision ${tone === 'loss' ? 'was ' : ''}due ${text}`, tone };
}
