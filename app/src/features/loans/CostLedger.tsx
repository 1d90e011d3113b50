import type { LoanCosts } from '@flipwright/core/loans';
import { formatCount, formatMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Column, LedgerRow } from '@/ui';

/** The lines behind a loan's total cost and its cash to close. */
export function CostLedger({ costs, purchasePrice }: { costs: LoanCosts; purchasePrice: number }): ReactNode {
  const { interest, months, monthlyPayment, pointsCost, fees, estCost, loanAmount, holdback, buyClosing } = costs;
  return (
    <Column gap="lg">
      <Column gap="none">
        <LedgerRow
          label="Interest"
          note={`${formatMoney(monthlyPayment)} a month for ${formatCount(months, 'month')}`}
          value={formatMoney(interest)}
        />
        <LedgerRow label="Points" value={formatMoney(pointsCost)} />
        <LedgerRow label="Fees" value={formatMoney(fees)} />
        <LedgerRow isTotal label="Total cost" value={formatMoney(estCost)} />
      </Column>
      <Column gap="none">
        <LedgerRow label="Purchase and closing costs" value={formatMoney(purchasePrice + buyClosing)} />
        <LedgerRow label="Points and fees" value={formatMoney(pointsCost + fees)} />
        <LedgerRow label="Loan" value={formatMoney(-loanAmount)} />
        <LedgerRow
          label="Held back for rehab"
          note="You pay for the work, and are repaid in draws"
          value={formatMoney(holdback)}
        />
        <LedgerRow isTotal label="Cash to close" value={formatMoney(costs.cashToClose)} />
      </Column>
    </Column>
  );
}
