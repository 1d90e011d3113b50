import { addMonths as addLocalMonths } from 'date-fns/addMonths';
import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';
import { memoized } from '../text';

/** YYYY-MM-DD. It has no time zone, and compares correctly as text. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso.date('Enter a date as YYYY-MM-DD.');

/** An instant, as ISO 8601 text in UTC. */
export type Timestamp = string;
export const timestampSchema = z.iso.datetime();

export const DAY_MS = 86_400_000;
const MONTH_NAMES = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];

/** Days since 1970-01-01. Every sale's date passes through here, and a market has only a few thousand. */
export const dayNumber: (date: CalendarDate) => number = memoized((date) => Date.parse(date) / DAY_MS);

export function dateOfDayNumber(day: number): CalendarDate {
  return new Date(day * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return dayNumber(to) - dayNumber(from);
}

export function addDays(date: CalendarDate, days: number): CalendarDate {
  return dateOfDayNumber(dayNumber(date) + days);
}

/** The day on which an instant falls where the program runs. */
export function calendarDateOf(instant: Date): CalendarDate {
  // Every search asks several times, and a formatter reads its pattern anew each time.
  const padded = (part: number, width: number): string => String(part).padStart(width, '0');
  return `${padded(instant.getFullYear(), 4)}-${padded(instant.getMonth() + 1, 2)}-${padded(instant.getDate(), 2)}`;
}

/** Calendar months: six months before August 31 is the last day of February. */
export function addMonths(date: CalendarDate, months: number): CalendarDate {
  return calendarDateOf(addLocalMonths(new Date(`${date}T12:00:00`), months));
}

/** "Dec 30, 2022" */
export function formatDate(date: CalendarDate): string {
  return `${MONTH_NAMES[Number(date.slice(5, 7)) - 1]} ${Number(date.slice(8, 10))}, ${date.slice(0, 4)}`;
}

/** "Dec 30, 2022, 4:05 PM", in the reader's time zone. */
export function formatTimestamp(timestamp: Timestamp): string {
  const instant = new Date(timestamp);
  return `${formatDate(calendarDateOf(instant))}, ${lightFormat(instant, 'h:mm a')}`;
}
