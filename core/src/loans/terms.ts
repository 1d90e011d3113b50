import { z } from 'zod';
import { addDays, calendarDateSchema, timestampSchema, type CalendarDate } from '../calendar';
import { pointsSchema, rateSchema, type Financing } from '../deals';
import { costSchema, priceSchema } from '../money';
import { textUpTo } from '../text';
import { termMonthsSchema } from './product';

export const TERMS_VALID_DAYS = 90;
export const MAX_TERMS_VERSIONS = 50;

/** What an expert enters. */
export const termsInputSchema = z.object({
  productId: z.string().max(64).nullable().default(null),
  loanAmount: priceSchema,
  ratePct: rateSchema,
  points: pointsSchema,
  fees: costSchema,
  termMonths: termMonthsSchema,
  /** Shown to the borrower, but not on the letter. */
  note: textUpTo(1000).trim().default(''),
});
export type TermsInput = z.infer<typeof termsInputSchema>;

/** Never edited: a change is a new version. */
export const termsSchema = termsInputSchema.extend({
  id: z.string(),
  version: z.int(),
  productName: z.string().nullable(),
  /** They rest on a sample home or a sample product. */
  isSample: z.boolean(),
  issuedAt: timestampSchema,
  validThrough: calendarDateSchema,
  isExpired: z.boolean(),
});
export type Terms = z.infer<typeof termsSchema>;

export function termsValidThrough(issuedOn: CalendarDate): CalendarDate {
  return addDays(issuedOn, TERMS_VALID_DAYS);
}

export function financingOfTerms({ loanAmount, ratePct, points, fees }: TermsInput): Financing {
  return { loanAmount, ratePct, points, fees, interestOnly: true };
}
