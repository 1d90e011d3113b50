import {
  analyzeWorksheet,
  BAD_CASE_LABEL,
  breakEvenMonthLabel,
  cushionLabel,
  stressTest,
  type Flip,
} from '@flipwright/core/deals';
import { formatCount, formatMoney, formatSignedMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Column, LedgerRow, Section, Sheet, toneOfAmount } from '@/ui';
import { DataNote, MissingInput } from './parts';
import { ProfitByMonth } from './ProfitByMonth';
import { StressGrid } from './StressGrid';
import type { ToolSheetProps } from './worksheet-props';

function Stress({ flip }: { flip: Flip }): ReactNode {
  const test = stressTest(flip);
  return (
    <>
      <Column gap="none">
        <LedgerRow
          label="Break-even sale price"
          note={cushionLabel(test)}
          value={formatMoney(test.breakEvenArv)}
          testID="break-even-arv"
        />
        <LedgerRow
          label="Longest hold without a loss"
          note={`You plan on ${formatCount(flip.holdMonths, 'month')}`}
          value={breakEvenMonthLabel(test.breakEvenMonth)}
        />
        <LedgerRow
          label="Profit in a bad case"
          note={BAD_CASE_LABEL}
          value={formatSignedMoney(test.badCaseProfit)}
          tone={toneOfAmount(test.badCaseProfit)}
          testID="bad-case"
        />
      </Column>
      <Section title="If it sells low or runs over">
        <StressGrid grid={test.grid} />
      </Section>
      <Section title="If it takes longer">
        <ProfitByMonth byMonth={test.byMonth} plannedMonth={flip.holdMonths} />
      </Section>
    </>
  );
}

export function StressSheet({ worksheet, onClose }: ToolSheetProps): ReactNode {
  const { flip } = analyzeWorksheet(worksheet);
  return (
    <Sheet title="Stress test" onClose={onClose}>
      <DataNote worksheet={worksheet} />
      {flip ? <Stress flip={flip} /> : <MissingInput worksheet={worksheet} />}
    </Sheet>
  );
}
