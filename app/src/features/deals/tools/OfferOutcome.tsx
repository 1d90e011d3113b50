import { BAD_CASE, BAD_CASE_LABEL, calculateFlip, cashNeeded, withSetback, type Flip } from '@flipwright/core/deals';
import { formatMoney, formatPercent, formatSignedMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { LedgerRow, Section, toneOfAmount } from '@/ui';

export function OfferOutcome({ offer, listPrice }: { offer: Flip; listPrice?: number }): ReactNode {
  const result = calculateFlip(offer);
  const cash = cashNeeded(offer, result);
  const badCaseProfit = calculateFlip(withSetback(offer, BAD_CASE)).profit;
  const { loanAmount } = offer.financing;
  return (
    <Section title="At that price" gap="none">
      {listPrice !== undefined && (
        <LedgerRow
          label={offer.purchasePrice > listPrice ? 'Above the list price by' : 'Below the list price by'}
          note={`Listed at ${formatMoney(listPrice)}`}
          value={formatMoney(Math.abs(offer.purchasePrice - listPrice))}
        />
      )}
      <LedgerRow label="Profit" value={formatSignedMoney(result.profit)} tone={toneOfAmount(result.profit)} />
      <LedgerRow label="ROI" value={formatPercent(result.roiPct)} />
      <LedgerRow
        label="Profit in a bad case"
        note={BAD_CASE_LABEL}
        value={formatSignedMoney(badCaseProfit)}
        tone={toneOfAmount(badCaseProfit)}
      />
      {loanAmount > 0 && <LedgerRow label="Loan" value={formatMoney(loanAmount)} />}
      <LedgerRow label="All cash needed" value={formatMoney(cash.total)} />
      {loanAmount > 0 && <LedgerRow label="Return on all cash" value={formatPercent(cash.returnPct)} />}
    </Section>
  );
}
