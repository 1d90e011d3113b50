import { formatDate, type CalendarDate } from '@flipwright/core/calendar';
import { DATE_ORDERS, type DateOrder } from '@flipwright/core/imports';
import { memoized } from '@flipwright/core/text';
import { invalidField } from '../../infra/errors';
import { quoted } from './cells';
import { readDate, type DateReading } from './dates';

/** Reads a file's dates in the one order that fits them all, and asks when there is no such order or several. */
export class FileDates {
  private orders: DateOrder[];
  private readonly reading: (text: string) => DateReading;
  private sawNumbers = false;

  constructor(
    today: CalendarDate,
    private readonly chosenOrder: DateOrder | undefined,
  ) {
    this.orders = chosenOrder ? [chosenOrder] : [...DATE_ORDERS];
    this.reading = memoized((text) => readDate(text, today));
  }

  /** True while the dates seen so far leave their order open. */
  get needsEvidence(): boolean {
    return this.sawNumbers && this.orders.length > 1;
  }

  learnFrom(text: string): void {
    const reading = this.reading(text);
    if (reading === null || typeof reading === 'string') return;
    this.sawNumbers = true;
    const fitting = this.orders.filter((order) => reading[order]);
    if (fitting.length > 0) this.orders = fitting;
  }

  read(text: string, line: number): CalendarDate | null {
    const reading = this.reading(text);
    if (reading === null || typeof reading === 'string') return reading;
    if (this.orders.length > 1) this.learnFrom(text);
    const [date, otherDate] = new Set(this.orders.flatMap((order) => reading[order] ?? []));
    if (date && !otherDate) return date;
    if (this.chosenOrder) return null;
    const problem =
      date && otherDate
        ? `could be ${formatDate(date)} or ${formatDate(otherDate)}`
        : 'has its day and month in another order than the dates before it';
    throw invalidField('dateOrder', `Line ${line}: ${quoted(text)} ${problem}. Choose the order of the dates.`);
  }
}
