import { costLines, type Flip, type FlipResult } from '@flipwright/core/deals';
import { formatMoney, formatPercent } from '@flipwright/core/money';
import { memo, type ReactNode } from 'react';
import { Column, LedgerRow, Section, toneOfAmount } from '@/ui';
import { CostBar } from './CostBar';
import { useAnalysis } from './use-analysis';
import { useFollowingWorksheet } from './use-following-worksheet';

// A keystroke changes only some of the lines.
const Line = memo(LedgerRow);

function Ledger({ flip, result }: { flip: Flip; result: FlipResult }): ReactNode {
  const { arv, totalCosts, profit, cashInvested, roiPct } = result;
  const invested = `Purchase, rehab and buy closing${flip.financing.loanAmount > 0 ? ', less the loan' : ''}`;
  return (
    <Column gap="none">
      {costLines(flip, result).map(({ label, basis, amount }) => (
        <Line key={label} label={label} note={basis} value={formatMoney(amount)} />
      ))}
      <Line isTotal label="Total costs" value={formatMoney(totalCosts)} testID="total-costs" />
      <Line
        label={profit < 0 ? 'Loss' : 'Profit'}
        note={`ARV of ${formatMoney(arv)} less total costs`}
        value={formatMoney(profit)}
        tone={toneOfAmount(profit)}
      />
      <Line label="Cash invested" note={invested} value={formatMoney(cashInvested)} />
      <Line label="ROI" note="Profit ÷ cash invested" value={formatPercent(roiPct)} />
    </Column>
  );
}

export function Costs(): ReactNode {
  const { flip, result } = useAnalysis(useFollowingWorksheet());
  if (!flip || !result) return null;
  return (
    <Section title="Where the money goes">
      <CostBar result={result} />
      <Ledger flip={flip} result={result} />
    </Section>
  );
}
