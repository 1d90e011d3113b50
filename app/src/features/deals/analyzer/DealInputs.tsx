import { holdMonthsSchema } from '@flipwright/core/deals';
import { formatMoney, formatNumber, priceSchema } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Column, Columns } from '@/ui';
import { LiveNumberField } from '@/ui/LiveNumberField';
import { RehabEditor } from '../tools';
import { useCompArv } from '../use-analysis';
import { LoanTerms } from './LoanTerms';
import { roughStart } from './rough-start';
import { useAnalyzer, useWorksheet } from './store';

const optionalPriceSchema = priceSchema.nullable();

function PurchaseField(): ReactNode {
  const { change } = useAnalyzer();
  const worksheet = useWorksheet();
  const { purchasePrice, subject } = worksheet;
  const start = purchasePrice === null && roughStart(worksheet);
  const hint = subject.listing ? `Listed at ${formatMoney(subject.listing.price)}` : undefined;
  return (
    <LiveNumberField
      label="Purchase price"
      kind="money"
      hint={hint}
      suggestion={start ? { label: 'Try the 70% rule', onPress: () => change(start) } : undefined}
      schema={optionalPriceSchema}
      value={purchasePrice}
      onChange={(value) => change({ purchasePrice: value })}
    />
  );
}

function HoldField(): ReactNode {
  const { change } = useAnalyzer();
  return (
    <LiveNumberField
      label="Hold months"
      kind="whole"
      schema={holdMonthsSchema}
      value={useWorksheet().holdMonths}
      onChange={(holdMonths) => change({ holdMonths })}
    />
  );
}

function ArvField(): ReactNode {
  const { change } = useAnalyzer();
  const worksheet = useWorksheet();
  const { arvOverride } = worksheet;
  const compArv = useCompArv(worksheet);
  const hint =
    compArv === null ? undefined : arvOverride === null ? 'Blank uses the comps' : `Comps say ${formatMoney(compArv)}`;
  return (
    <LiveNumberField
      label="ARV override"
      kind="money"
      hint={hint}
      placeholder={compArv === null ? undefined : formatNumber(compArv)}
      schema={optionalPriceSchema}
      value={arvOverride}
      onChange={(value) => change({ arvOverride: value })}
    />
  );
}

function Rehab(): ReactNode {
  return <RehabEditor worksheet={useWorksheet()} onChange={useAnalyzer().change} />;
}

export function DealInputs(): ReactNode {
  return (
    <Column>
      <PurchaseField />
      <Rehab />
      <Columns>
        <ArvField />
        <HoldField />
      </Columns>
      <LoanTerms />
    </Column>
  );
}
