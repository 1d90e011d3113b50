import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, addMonths, calendarDateSchema, dateOfDayNumber, daysBetween, formatDate } from '..';

afterEach(() => vi.unstubAllEnvs());

test.for(['UTC', 'America/Los_Angeles', 'Pacific/Kiritimati'])('dates do not move in %s', (zone) => {
  vi.stubEnv('TZ', zone);
  expect(addMonths('2022-12-30', -6)).toBe('2022-06-30');
  expect(addMonths('2023-08-31', -6)).toBe('2023-02-28');
  expect(addMonths('2024-08-31', -6)).toBe('2024-02-29');
  expect(daysBetween('2024-03-09', '2024-03-11')).toBe(2);
  expect(formatDate('2022-01-01')).toBe('Jan 1, 2022');
});

test('adding days and counting them agree', () => {
  fc.assert(
    fc.property(fc.nat(30_000).map(dateOfDayNumber), fc.integer({ min: -5000, max: 5000 }), (date, days) => {
      expect(daysBetween(date, calendarDateSchema.parse(addDays(date, days)))).toBe(days);
    }),
  );
});

test('a day that does not exist is refused', () => {
  expect(calendarDateSchema.safeParse('2023-02-29').success).toBe(false);
});
