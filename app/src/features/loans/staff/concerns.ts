import type { LoanFile } from '@flipwright/core/api/loan-staff';
import { formatMoney, formatPercent } from '@flipwright/core/money';

/** A borrower's ARV this far above another value is marked for a second look. */
export const NOTABLE_GAP_PCT = 5;

/** How far the borrower's ARV is above `value`. */
export function arvGapPct({ answers }: LoanFile, value: number): number {
  return (((answers.arv ?? value) - value) * 100) / value;
}

function valueConcerns(file: LoanFile): string[] {
  if (!file.valuation) return file.kind === 'full' ? ['No deal is attached, so no comps stand behind the ARV.'] : [];
  const { arvOnRecord, opinion } = file.valuation;
  const values = {
    'from the shared records': arvOnRecord,
    'estimated independently': opinion?.estimate?.renovated.value,
  };
  return Object.entries(values).flatMap(([basis, value]) =>
    value && arvGapPct(file, value) >= NOTABLE_GAP_PCT
      ? `The ARV is ${formatPercent(arvGapPct(file, value))} above the ${formatMoney(value)} ${basis}.`
      : [],
  );
}

function pricingConcerns({ pricing, answers: { cashAvailable } }: LoanFile): string[] {
  if (!pricing) return [];
  const { shortfalls, cashToClose } = pricing.eligibility;
  const concerns = shortfalls.map(({ reason }) => `${pricing.product.name}: ${reason}`);
  if (cashAvailable !== null && cashAvailable < cashToClose)
    concerns.push(`Cash to close is ${formatMoney(cashToClose)}, and ${formatMoney(cashAvailable)} is available.`);
  return concerns;
}

/** What to look at before deciding, on the figures as submitted. */
export function concernsOf(file: LoanFile): string[] {
  return [...pricingConcerns(file), ...valueConcerns(file)];
}
