import { z } from 'zod';
import { numberBetween, wholeNumberBetween } from '../money';
import { homeTypeSchema, type HomeType } from '../properties';

export const compFiltersSchema = z
  .object({
    maxMonths: wholeNumberBetween(1, 36),
    maxMiles: numberBetween(0.05, 5),
    bedsDelta: wholeNumberBetween(0, 10),
    bathsDelta: numberBetween(0, 10),
    homeTypes: z.array(homeTypeSchema).min(1, 'Choose at least one home type.').max(4),
    ppsfMin: numberBetween(0, 100_000).nullable(),
    ppsfMax: numberBetween(0, 100_000).nullable(),
  })
  .refine(({ ppsfMin, ppsfMax }) => ppsfMin === null || ppsfMax === null || ppsfMin <= ppsfMax, {
    path: ['ppsfMax'],
    message: 'The highest price must not be below the lowest.',
  });
export type CompFilters = z.infer<typeof compFiltersSchema>;

export function defaultFilters(homeType: HomeType): CompFilters {
  return {
    maxMonths: 6,
    maxMiles: 1,
    bedsDelta: 1,
    bathsDelta: 1,
    homeTypes: [homeType],
    ppsfMin: null,
    ppsfMax: null,
  };
}

export const WIDENED_MONTHS = 12;
export const WIDENED_MILES = 2;

/** The filters to try, in order, until enough comps are found. */
export function wideningSteps(filters: CompFilters): CompFilters[] {
  const steps = [filters];
  const maxMonths = Math.max(filters.maxMonths, WIDENED_MONTHS);
  if (maxMonths > filters.maxMonths) steps.push({ ...filters, maxMonths });
  if (WIDENED_MILES > filters.maxMiles) steps.push({ ...filters, maxMonths, maxMiles: WIDENED_MILES });
  return steps;
}

export function wideningNotice(asked: CompFilters, applied: CompFilters): string | null {
  const widened = [
    applied.maxMonths > asked.maxMonths && `${applied.maxMonths} months`,
    applied.maxMiles > asked.maxMiles && `${applied.maxMiles} miles`,
  ].filter(Boolean);
  return widened.length > 0
    ? `Fewer than 3 comps matched, so the search was widened to ${widened.join(' and ')}.`
    : null;
}
