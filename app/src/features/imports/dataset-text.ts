import { calendarDateOf, daysBetween, formatDate, type CalendarDate } from '@flipwright/core/calendar';
import { CURRENT_DATA_DAYS } from '@flipwright/core/comps';
import { formatCount } from '@flipwright/core/money';
import type { Dataset } from '@flipwright/core/properties';

function daysSince(date: CalendarDate): number {
  return Math.max(0, daysBetween(date, calendarDateOf(new Date())));
}

/** "3 months ago" */
function ageText(date: CalendarDate): string {
  const days = daysSince(date);
  if (days === 0) return 'today';
  if (days < 61) return `${formatCount(days, 'day')} ago`;
  return days < 730 ? `${Math.floor(days / 30.4)} months ago` : `${Math.floor(days / 365)} years ago`;
}

export function dateRange(first: CalendarDate, last: CalendarDate): string {
  // A narrow screen then breaks the line between the dates, not inside one.
  return [...new Set([first, last])].map((date) => formatDate(date).replaceAll(' ', '\u00a0')).join(' – ');
}

export const importedOn = ({ importedAt }: Dataset): CalendarDate => calendarDateOf(new Date(importedAt));

/** Its sales are then mostly earlier ones of the listed homes, which say nothing of its age. */
const isMostlyListings = ({ counts }: Dataset): boolean => counts.listings > counts.rows / 2;

export function ageOf(dataset: Dataset): { age: string; isDated: boolean } {
  const { lastSaleDate, oldFileFrom } = dataset;
  if (lastSaleDate && !isMostlyListings(dataset))
    return { age: `Last sale ${ageText(lastSaleDate)}`, isDated: daysSince(lastSaleDate) > CURRENT_DATA_DAYS };
  if (oldFileFrom) return { age: `From about ${ageText(oldFileFrom)}`, isDated: true };
  return { age: `Imported ${ageText(importedOn(dataset))}`, isDated: false };
}

export function contentsOf(dataset: Dataset): string {
  const { rows, sales, listings, points } = dataset.counts;
  const parts = [
    sales > 0 && !isMostlyListings(dataset) && formatCount(sales, 'sale'),
    listings > 0 && formatCount(listings, 'listing'),
    points > 0 && formatCount(points, 'parcel point'),
  ];
  return parts.filter(Boolean).join(', ') || formatCount(rows, 'home');
}
