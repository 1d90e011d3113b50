import { formatCount, formatMoney } from '../money';
import type { CashNeeded } from './cash';
import type { Flip, FlipResult } from './profit';

/** One line of a ledger, worded once for the screen, the report and the command line. */
export interface Line {
  label: string;
  /** How the amount was worked out. */
  basis?: string;
  amount: number;
}

const withAmounts = (lines: Line[]): Line[] => lines.filter(({ amount }) => amount !== 0);

/** They add up to the total costs. */
export function costLines({ assumptions, holdMonths, financing }: Flip, result: FlipResult): Line[] {
  const months = formatCount(holdMonths, 'month');
  return [
    { label: 'Purchase', amount: result.purchase },
    { label: 'Rehab', amount: result.rehab },
    { label: 'Buy closing', basis: `${assumptions.buyClosingPct}% of purchase`, amount: result.buyClosing },
    { label: 'Holding', basis: `${assumptions.holdingPct}% of purchase a month, ${months}`, amount: result.holding },
    { label: 'Selling', basis: `${assumptions.sellingPct}% of ARV`, amount: result.selling },
    ...withAmounts([
      {
        label: 'Loan interest',
        basis: `${financing.ratePct}% on ${formatMoney(financing.loanAmount)}, ${months}`,
        amount: result.financing.interest,
      },
      { label: 'Loan points', basis: `${financing.points}% of the loan`, amount: result.financing.points },
      { label: 'Loan fees', amount: result.financing.fees },
    ]),
  ];
}

/** They add up to the cash at closing. */
export function closingLines({ financing }: Flip, result: FlipResult, cash: CashNeeded): Line[] {
  return withAmounts([
    { label: 'Purchase', amount: result.purchase },
    { label: 'Buy closing', amount: result.buyClosing },
    { label: 'Loan points and fees', amount: result.financing.points + result.financing.fees },
    {
      label: 'Loan paid out at closing',
      basis: cash.fronted > 0 ? `${formatMoney(cash.fronted)} is held back for the rehab` : undefined,
      amount: cash.fronted - financing.loanAmount,
    },
  ]);
}

/** They add up to all the cash needed. */
export function cashLines({ holdMonths }: Flip, cash: CashNeeded): Line[] {
  const months = formatCount(holdMonths, 'month');
  return withAmounts([
    { label: 'At closing', amount: cash.atClosing },
    { label: cash.fronted > 0 ? 'Rehab beyond the loan' : 'Rehab', amount: cash.rehab },
    { label: 'Holding', basis: months, amount: cash.holding },
    { label: 'Loan interest', basis: months, amount: cash.interest },
    { label: 'Loan principal', basis: 'comes back at the sale', amount: cash.principal },
  ]);
}

export function frontedNotice({ fronted }: CashNeeded): string | null {
  if (fronted === 0) return null;
  return `The lender holds back ${formatMoney(fronted)} and repays it in draws. Each stage of the work is paid for before its draw, which takes cash beyond these figures.`;
}

export function lineLabel({ label, basis }: Line): string {
  return basis ? `${label} (${basis})` : label;
}
