import { analyzeWorksheet, calculateFlip, type Worksheet } from '@flipwright/core/deals';
import { formatMoneyShort, formatSignedMoney } from '@flipwright/core/money';
import type { ValueRange } from '@flipwright/core/valuation';
import type { ReactNode } from 'react';
import { Column, Columns, Figure, Text, toneOfAmount } from '@/ui';

const ENDS = [
  ['low', 'Low end'],
  ['value', 'Estimate'],
  ['high', 'High end'],
] as const;

export function RangeProfits({ worksheet, renovated }: { worksheet: Worksheet; renovated: ValueRange }): ReactNode {
  const { flip } = analyzeWorksheet(worksheet, renovated.value);
  if (!flip) return <Text variant="note">Enter a purchase price to see the profit at each end of the range.</Text>;
  return (
    <Column gap="xs">
      <Text variant="label">Profit across the renovated range</Text>
      <Columns minWidth={84}>
        {ENDS.map(([end, label]) => {
          const { profit } = calculateFlip({ ...flip, arv: renovated[end] });
          return (
            <Figure
              key={end}
              isSmall
              label={label}
              value={formatSignedMoney(profit)}
              note={`at ${formatMoneyShort(renovated[end])}`}
              tone={toneOfAmount(profit)}
              testID={`profit-at-${end}`}
            />
          );
        })}
      </Columns>
    </Column>
  );
}
