import { analyzeWorksheet, dataNotices, type Line, type Worksheet } from '@flipwright/core/deals';
import { formatMoney, formatSignedMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Column, Figure, LedgerRow, Notice, Text, toneOfAmount } from '@/ui';

/** Says what the analyzer still lacks for a profit. */
export function MissingInput({ worksheet }: { worksheet: Worksheet }): ReactNode {
  const hasArv = analyzeWorksheet(worksheet).arv !== null;
  return (
    <Notice
      message={hasArv ? 'Enter a purchase price first.' : 'This needs an ARV. Include a comp, or enter your own ARV.'}
    />
  );
}

/** A sheet covers the analyzer's own "Sample data" and "as of" marks, so it repeats them. */
export function DataNote({ worksheet }: { worksheet: Worksheet }): ReactNode {
  const notices = dataNotices(worksheet);
  return (
    notices.length > 0 && (
      <Text variant="note" tone="caution">
        {notices.join(' ')}
      </Text>
    )
  );
}

export function Ledger({ lines, totalLabel, total }: { lines: Line[]; totalLabel: string; total: number }): ReactNode {
  return (
    <Column gap="none">
      {lines.map(({ label, basis, amount }) => (
        <LedgerRow key={label} label={label} note={basis} value={formatMoney(amount)} />
      ))}
      <LedgerRow isTotal label={totalLabel} value={formatMoney(total)} />
    </Column>
  );
}

export function ProfitFigure({ profit, testID }: { profit: number; testID?: string }): ReactNode {
  return <Figure label="Profit" value={formatSignedMoney(profit)} tone={toneOfAmount(profit)} testID={testID} />;
}
