import { formatCount, formatMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Column, Figure, Notice, Row, Text, useIsCramped } from '@/ui';
import { priceLine } from '../wording';
import { useDraftQuotes } from './ProductChoice';
import type { Draft } from './use-draft';

/** The chosen loan, with whatever the borrower should know before submitting. */
export function LoanAtAGlance({ draft }: { draft: Draft }): ReactNode {
  const { productId, cashAvailable } = draft.form.values;
  const quote = useDraftQuotes(draft).quotes.find(({ product }) => product.id === productId);
  const isCramped = useIsCramped();
  if (!quote) return null;
  const { product, eligibility } = quote;
  const cashShort = cashAvailable === null ? 0 : eligibility.cashToClose - cashAvailable;
  return (
    <Column>
      <Row justify="space-between" align="flex-end" wrap={isCramped}>
        <Figure label={product.name} value={formatMoney(eligibility.loanAmount)} />
        <Figure label="Cash to close" value={formatMoney(eligibility.cashToClose)} align="right" />
      </Row>
      <Text variant="note">{`${priceLine(product)}. About ${formatMoney(eligibility.estCost)} in all over ${formatCount(eligibility.months, 'month')}.`}</Text>
      {eligibility.reason && (
        <Notice
          mood="caution"
          message={`${eligibility.reason} You can still submit, and your expert will look for a fit.`}
        />
      )}
      {cashShort > 0 && (
        <Notice
          mood="caution"
          message={`Closing takes ${formatMoney(cashShort)} more than the cash that you have available.`}
        />
      )}
    </Column>
  );
}
