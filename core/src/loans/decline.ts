import { z } from 'zod';
import { timestampSchema } from '../calendar';
import { requiredText } from '../text';
import { lenderSchema } from './lender';

export const MAX_DECLINE_REASONS = 4;

/** Offered to staff, who may also write their own. */
export const COMMON_DECLINE_REASONS = [
  'Too few completed projects for the loan requested',
  'Late payments, collections or judgments in the credit history',
  'Not enough cash for the down payment, closing costs and reserves',
  'The loan is too large for the cost of the project',
  'The loan is too large for the after-repair value',
  'Recent sales do not support the after-repair value',
  'The rehab budget does not cover the work that the home needs',
  'The type or condition of the home is not acceptable as collateral',
  'We do not lend in the state where the home is',
  'The home would be lived in by the applicant',
  'We could not verify the information in the application',
  'The application is incomplete',
] as const;

// 12 CFR 1002.9(b)(2) names these as too vague to be a reason.
const VAGUE_REASON = /internal (standard|polic|guideline|criteri)|qualifying score/i;
const SPECIFIC = 'Give the specific reason. "Internal standards" is not one.';

export const declineReasonSchema = requiredText(300, SPECIFIC)
  .min(10, SPECIFIC)
  .refine((reason) => !VAGUE_REASON.test(reason), SPECIFIC);

export const declineReasonsSchema = z
  .array(declineReasonSchema)
  .min(1, 'Give at least one specific reason.')
  .max(MAX_DECLINE_REASONS, `Give the ${MAX_DECLINE_REASONS} main reasons at most.`);

/** Frozen when the decline is made, with the lender's details of that day. */
export const declineSchema = z.object({
  reasons: z.array(z.string()),
  lender: lenderSchema,
  declinedAt: timestampSchema,
});
export type Decline = z.infer<typeof declineSchema>;

/** The wording of 12 CFR 1002.9(b)(1). */
export function ecoaNotice({ regulatorName, regulatorAddress }: Decline['lender']): string {
  return (
    'The Federal Equal Credit Opportunity Act prohibits creditors from discriminating against credit applicants on ' +
    'the basis of race, color, religion, national origin, sex, marital status, age (provided the applicant has the ' +
    "capacity to enter into a binding contract); because all or part of the applicant's income derives from any " +
    'public assistance program; or because the applicant has in good faith exercised any right under the Consumer ' +
    'Credit Protection Act. The Federal agency that administers compliance with this law concerning this creditor ' +
    `is ${regulatorName}, ${regulatorAddress}.`
  );
}
