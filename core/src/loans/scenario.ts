import { z } from 'zod';
import { flipsCompletedSchema } from '../accounts';
import { assumptionsSchema, DEFAULT_ASSUMPTIONS, holdMonthsSchema } from '../deals';
import { stateSchema } from '../geo';
import { costSchema, priceSchema } from '../money';
import { creditBandSchema } from './product';

/** The eligibility questionnaire. */
export const scenarioSchema = z.object({
  flipsCompleted: flipsCompletedSchema,
  creditBand: creditBandSchema,
  purchasePrice: priceSchema,
  rehabTotal: costSchema,
  arv: priceSchema,
  /** Null means each product's maximum. */
  loanAmount: priceSchema.nullable().default(null),
  /** Null means each product's term. */
  holdMonths: holdMonthsSchema.nullable().default(null),
  /** The home's state, if it is known. */
  state: stateSchema.nullable().default(null),
  buyClosingPct: assumptionsSchema.shape.buyClosingPct.default(DEFAULT_ASSUMPTIONS.buyClosingPct),
});
export type Scenario = z.infer<typeof scenarioSchema>;

export type ProjectFigures = Pick<Scenario, 'purchasePrice' | 'rehabTotal' | 'arv'>;

export const loanRatiosSchema = z.object({ loanToCostPct: z.number(), loanToArvPct: z.number() });
type LoanRatios = z.infer<typeof loanRatiosSchema>;

export function loanRatios(loanAmount: number, { purchasePrice, rehabTotal, arv }: ProjectFigures): LoanRatios {
  return { loanToCostPct: (loanAmount * 100) / (purchasePrice + rehabTotal), loanToArvPct: (loanAmount * 100) / arv };
}

/** Null until the answers hold every figure that eligibility needs. */
export function scenarioOf(answers: Partial<Record<keyof Scenario, unknown>>): Scenario | null {
  return scenarioSchema.safeParse(answers).data ?? null;
}
