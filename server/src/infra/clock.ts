import { calendarDateOf, type CalendarDate, type Timestamp } from '@flipwright/core/calendar';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;

export class Clock {
  /** Zero outside tests. An offset, unlike a fake, can be handed to a worker thread. */
  constructor(public offsetMs = 0) {}

  epochMs(): number {
    return Date.now() + this.offsetMs;
  }

  date(): Date {
    return new Date(this.epochMs());
  }

  now(): Timestamp {
    return this.date().toISOString();
  }

  after(milliseconds: number): Timestamp {
    return new Date(this.epochMs() + milliseconds).toISOString();
  }

  today(): CalendarDate {
    return calendarDateOf(this.date());
  }
}
