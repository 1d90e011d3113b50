import { z } from 'zod';
import { numberBetween, wholeNumberBetween } from '../money';
import { homeTypeSchema, type HomeType } from '../properties';

export const compFiltersSchema = z
  .object({
    maxMonths: wholeNumberBetween(1, 36),
    maxMiles: numberBetween(0.05, 5),
    bedsDelta: wholeNumberBetween(0, 10),
    bathsDelta: numberBetween(0, 10),
    /** Of the subject's square feet, either way. Blank takes any size. */
    sqftDeltaPct: wholeNumberBetween(1, 100).nullish(),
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
    sqftDeltaPct: null,
    homeTypes: [homeType],
    ppsfMin: null,
    ppsfMax: null,
  };
}

/** The smallest and largest homes that the size filter takes. */
export function sqftRange(sqft: number, deltaPct: number): [number, number] {
  const reach = Math.floor((sqft * deltaPct) / 100);
  return [sqft - reach, sqft + reach];
}

export function fitsSize(subjectSqft: number, sqft: number, { sqftDeltaPct }: CompFilters): boolean {
  if (!sqftDeltaPct) return true;
  const [smallest, largest] = sqftRange(subjectSqft, sqftDeltaPct);
  return sqft >= smallest && sqft <= largest;
}

export const WIDENED_MONTHS = 12;
const WIDENED_MILES = 2;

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
