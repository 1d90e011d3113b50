import { z } from 'zod';
import { costSchema, numberBetween, percentOf, roundDollars } from '../money';

export const rateSchema = numberBetween(0, 30);
export const pointsSchema = numberBetween(0, 20);

export const financingSchema = z.object({
  loanAmount: costSchema,
  ratePct: rateSchema,
  points: pointsSchema,
  fees: costSchema,
  interestOnly: z.boolean(),
});
export type Financing = z.infer<typeof financingSchema>;

export const NO_FINANCING: Financing = { loanAmount: 0, ratePct: 0, points: 0, fees: 0, interestOnly: true };

const AMORTIZATION_MONTHS = 360;

/** Unrounded, as it is multiplied further. */
export function monthlyPayment({ loanAmount, ratePct, interestOnly }: Financing): number {
  const monthlyRate = ratePct / 1200;
  if (interestOnly) return loanAmount * monthlyRate;
  if (monthlyRate < 1e-9) return loanAmount / AMORTIZATION_MONTHS;
  return (loanAmount * monthlyRate) / (1 - (1 + monthlyRate) ** -AMORTIZATION_MONTHS);
}

function interestOver(financing: Financing, months: number): number {
  const { loanAmount, ratePct, interestOnly } = financing;
  if (interestOnly) return (loanAmount * ratePct * months) / 1200;
  const payment = monthlyPayment(financing);
  let [balance, interest] = [loanAmount, 0];
  for (let month = 0; month < months; month++) {
    const due = (balance * ratePct) / 1200;
    interest += due;
    balance -= payment - due;
  }
  return interest;
}

export interface FinancingCost {
  interest: number;
  points: number;
  fees: number;
  total: number;
}

export function financingCost(financing: Financing, months: number): FinancingCost {
  if (financing.loanAmount === 0) return { interest: 0, points: 0, fees: 0, total: 0 };
  const interest = roundDollars(interestOver(financing, months));
  const points = percentOf(financing.loanAmount, financing.points);
  return { interest, points, fees: financing.fees, total: interest + points + financing.fees };
}

/** The lender holds the rehab money back and repays it in draws, so it is not there at closing. */
export function holdbackOf(loanAmount: number, rehab: number): number {
  return Math.min(rehab, loanAmount);
}
