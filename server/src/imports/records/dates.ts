import { dateOfDayNumber, DAY_MS, type CalendarDate } from '@flipwright/core/calendar';
import type { DateOrder } from '@flipwright/core/imports';
import { isExists } from 'date-fns/isExists';

// prettier-ignore
const MONTHS = ['january', 'february', 'march', 'april', 'may', 'june', 'july', 'august', 'september', 'october', 'november', 'december'];
const TIME_OF_DAY = /(?:t|,? (?:at )?)\d{1,2}:\d{2}.*$|t\d{6}z?$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? /;
const THREE_PARTS = /^([a-z]+|\d+)[-/., ]+([a-z]+|\d+)[-/., ]+(\d+)\.?$/;
const SPREADSHEET_DAYS_BEFORE_1970 = 25_569;

/** One date, or the date that each possible order of its numbers would give. */
export type DateReading = CalendarDate | Partial<Record<DateOrder, CalendarDate>> | null;

/** What databases write for "no date". */
export const NO_DATE =
  /^(0+$|0+[-/]0+[-/]0+|(1900-01-01|1899-12-3[01]|0001-01-01|0?1\/0?[01]\/1900|12\/3[01]\/1899)(?!\d))/;

function dateOf(year: string, month: string | number, day: string, today: CalendarDate): CalendarDate | undefined {
  if (!/^(\d\d){1,2}$/.test(year) || day.length > 2) return undefined;
  const century = year.length === 4 ? '' : Number(year) <= Number(today.slice(2, 4)) + 1 ? '20' : '19';
  const fullYear = Number(century + year);
  if (fullYear < 1800 || !isExists(fullYear, Number(month) - 1, Number(day))) return undefined;
  return `${fullYear}-${String(Number(month)).padStart(2, '0')}-${day.padStart(2, '0')}`;
}

function monthNamed(name: string): number {
  return name.length < 3 ? 0 : MONTHS.findIndex((month) => month.startsWith(name)) + 1;
}

/** 20210331, a spreadsheet's day count, or the seconds or milliseconds since 1970 that map servers write. */
function readDigits(digits: string, today: CalendarDate): CalendarDate | undefined {
  if (/^\d{8}(\.0+)?$/.test(digits)) return dateOf(digits.slice(0, 4), digits.slice(4, 6), digits.slice(6, 8), today);
  if (/^[2-5]\d{4}(\.\d+)?$/.test(digits)) return dateOfDayNumber(parseInt(digits) - SPREADSHEET_DAYS_BEFORE_1970);
  if (/^1\d{9}$/.test(digits)) return dateOfDayNumber(Math.floor((Number(digits) * 1000) / DAY_MS));
  return /^1?\d{12}$/.test(digits) ? dateOfDayNumber(Math.floor(Number(digits) / DAY_MS)) : undefined;
}

function readNumbers(first: string, second: string, third: string, today: CalendarDate): DateReading {
  const yearFirst = dateOf(first, second, third, today);
  if (first.length === 4) return yearFirst ?? null;
  const readings = Object.entries({
    mdy: dateOf(third, first, second, today),
    dmy: dateOf(third, second, first, today),
    ymd: yearFirst?.startsWith('20') && yearFirst <= today ? yearFirst : undefined,
  }).filter(([, date]) => date);
  return readings.length > 0 ? Object.fromEntries(readings) : null;
}

/** A time of day is dropped as written: a sale's date never moves with a time zone. */
export function readDate(text: string, today: CalendarDate): DateReading {
  const date = text
    .toLowerCase()
    .replace(TIME_OF_DAY, '')
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b( of)?/, '')
    .replace(/^(\d{1,2})([a-z]{3})(\d+)$/, '$1-$2-$3');
  const [, first, second, third] = THREE_PARTS.exec(date) ?? [];
  if (!first || !second || !third) return readDigits(date, today) ?? null;
  if (/^[a-z]/.test(first)) return dateOf(third, monthNamed(first), second, today) ?? null;
  if (!/^[a-z]/.test(second)) return readNumbers(first, second, third, today);
  const [year, day] = first.length === 4 ? [first, third] : [third, first];
  return dateOf(year, monthNamed(second), day, today) ?? null;
}
