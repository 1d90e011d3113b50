import { z } from 'zod';
import { formatNumber, numberBetween, wholeNumberBetween } from '../money';

export const HOME_TYPES = ['single_family', 'condo', 'townhouse', 'multi_family'] as const;
export const homeTypeSchema = z.enum(HOME_TYPES, 'Choose a home type.');
export type HomeType = z.infer<typeof homeTypeSchema>;

export const HOME_TYPE_LABELS: Record<HomeType, string> = {
  single_family: 'Single family',
  condo: 'Condo',
  townhouse: 'Townhouse',
  multi_family: 'Multi-family',
};

export const homeFactsSchema = z.object({
  beds: wholeNumberBetween(0, 99),
  baths: numberBetween(0, 99),
  sqft: wholeNumberBetween(1, 100_000),
  lotSqft: wholeNumberBetween(0, 2_000_000_000).nullable(),
  yearBuilt: z.int().min(1600, 'Enter a four-digit year.').max(2200, 'Enter a four-digit year.').nullable(),
  homeType: homeTypeSchema,
});
export type HomeFacts = z.infer<typeof homeFactsSchema>;

/** Facts as a record holds them: any may be missing. */
export const knownFactsSchema = homeFactsSchema.extend({
  beds: homeFactsSchema.shape.beds.nullable(),
  baths: homeFactsSchema.shape.baths.nullable(),
  sqft: homeFactsSchema.shape.sqft.nullable(),
  homeType: homeTypeSchema.nullable(),
});
export type KnownFacts = z.infer<typeof knownFactsSchema>;

/** "3 bd · 2 ba · 1,480 sqft", less what is not known. */
export function sizeLine({ beds, baths, sqft }: Record<'beds' | 'baths' | 'sqft', number | null>): string {
  const parts = [beds !== null && `${beds} bd`, baths !== null && `${baths} ba`, sqft && `${formatNumber(sqft)} sqft`];
  return parts.filter(Boolean).join(' · ');
}
