import {
  analyzeWorksheet,
  cashLines,
  cashNeeded,
  closingLines,
  frontedNotice,
  type Flip,
  type FlipResult,
} from '@flipwright/core/deals';
import { formatMoney, formatPercent } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Columns, Figure, LedgerRow, Notice, Section, Sheet } from '@/ui';
import { DataNote, Ledger, MissingInput } from './parts';
import type { ToolSheetProps } from './worksheet-props';

function Cash({ flip, result }: { flip: Flip; result: FlipResult }): ReactNode {
  const cash = cashNeeded(flip, result);
  const fronted = frontedNotice(cash);
  return (
    <>
      <Columns minWidth={104}>
        <Figure label="At closing" value={formatMoney(cash.atClosing)} />
        <Figure label="Each month" value={formatMoney(cash.monthly)} testID="cash-monthly" />
        <Figure label="In all" value={formatMoney(cash.total)} tone="accent" testID="cash-total" />
      </Columns>
      {cash.atClosing < 0 && (
        <Notice
          mood="caution"
          message="This loan is larger than the purchase, closing and rehab together. Few lenders would make it."
        />
      )}
      <Section title="Until the sale" gap="none">
        <Ledger lines={cashLines(flip, cash)} totalLabel="All cash needed" total={cash.total} />
      </Section>
      {fronted && <Notice message={fronted} />}
      <Section title="What it returns" gap="none">
        <LedgerRow
          label="Return on all cash"
          note={`Profit on all ${formatMoney(Math.max(0, cash.total))}`}
          value={formatPercent(cash.returnPct)}
          testID="cash-return"
        />
        <LedgerRow
          label="ROI"
          note={`Profit on ${formatMoney(Math.max(0, result.cashInvested))}, which leaves out holding and financing`}
          value={formatPercent(result.roiPct)}
        />
      </Section>
      <Section title="On closing day" gap="none">
        <Ledger lines={closingLines(flip, result, cash)} totalLabel="Cash to close" total={cash.atClosing} />
      </Section>
    </>
  );
}

export function CashSheet({ worksheet, onClose }: ToolSheetProps): ReactNode {
  const { flip, result } = analyzeWorksheet(worksheet);
  return (
    <Sheet title="Cash needed" onClose={onClose}>
      <DataNote worksheet={worksheet} />
      {flip && result ? <Cash flip={flip} result={result} /> : <MissingInput worksheet={worksheet} />}
    </Sheet>
  );
}
