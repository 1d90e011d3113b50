import { calendarDateOf, daysBetween } from '@flipwright/core/calendar';
import { isOpen, type ApplicationSummary } from '@flipwright/core/loans';
import { formatCount } from '@flipwright/core/money';
import type { Tone } from '@/ui';

const CLOSING_SOON_DAYS = 7;

export function ageOf({ submittedAt }: ApplicationSummary): string {
  const days = submittedAt ? daysBetween(calendarDateOf(new Date(submittedAt)), calendarDateOf(new Date())) : 0;
  return days > 0 ? `${formatCount(days, 'day')} old` : 'New today';
}

/** Null once there is nothing left to hurry for. */
export function closingCountdown({ closingDate, status }: ApplicationSummary): { text: string; tone?: Tone } | null {
  if (!closingDate || !isOpen(status)) return null;
  const days = daysBetween(calendarDateOf(new Date()), closingDate);
  if (days < 0) return { text: `${formatCount(-days, 'day')} ago`, tone: 'loss' };
  return {
    text: days === 0 ? 'today' : `in ${formatCount(days, 'day')}`,
    tone: days <= CLOSING_SOON_DAYS ? 'caution' : undefined,
  };
}
