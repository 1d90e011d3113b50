import { z } from 'zod';
import { flipsCompletedSchema } from '../accounts';
import { pointsSchema, rateSchema } from '../deals';
import { STATE_CODES, stateSchema } from '../geo';
import { costSchema, numberBetween, priceSchema, wholeNumberBetween } from '../money';
import { requiredText } from '../text';

export const MAX_PRODUCTS = 100;

/** Best first. */
export const CREDIT_BANDS = ['a', 'b', 'c'] as const;
export const creditBandSchema = z.enum(CREDIT_BANDS, 'Choose your credit range.');
export type CreditBand = z.infer<typeof creditBandSchema>;

export const CREDIT_BAND_LABELS: Record<CreditBand, string> = { a: '720+', b: '680–719', c: 'Under 680' };
/** A band as a product's minimum. */
export const MIN_CREDIT_LABELS: Record<CreditBand, string> = { a: '720 or more', b: '680 or more', c: 'Any' };

export function meetsCreditBand(band: CreditBand, minimum: CreditBand): boolean {
  return CREDIT_BANDS.indexOf(band) <= CREDIT_BANDS.indexOf(minimum);
}

export const termMonthsSchema = wholeNumberBetween(1, 60);

const productFields = z.object({
  name: requiredText(80, 'Enter a name.'),
  maxLtcPct: numberBetween(1, 100),
  maxArvPct: numberBetween(1, 100),
  ratePct: rateSchema,
  points: pointsSchema,
  fixedFees: costSchema,
  minFlips: flipsCompletedSchema,
  minCreditBand: creditBandSchema,
  termMonths: termMonthsSchema,
  minLoan: costSchema.default(0),
  /** Null for no limit but the two ratios. */
  maxLoan: priceSchema.nullable().default(null),
  /** None means every state. */
  states: z.array(stateSchema).max(STATE_CODES.length).default([]),
  active: z.boolean().default(true),
});

/** What an admin enters. */
export const productInputSchema = productFields.refine(
  ({ minLoan, maxLoan }) => maxLoan === null || minLoan <= maxLoan,
  { path: ['maxLoan'], message: 'The maximum loan cannot be below the minimum.' },
);
export type ProductInput = z.infer<typeof productInputSchema>;

export const loanProductSchema = productFields.extend({
  id: z.string(),
  /** Rises with every change. */
  version: z.int(),
  /** Came with the install, and has not been edited since. */
  isSample: z.boolean(),
});
export type LoanProduct = z.infer<typeof loanProductSchema>;
