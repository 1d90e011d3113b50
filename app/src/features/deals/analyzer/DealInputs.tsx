import { formatDate } from '@flipwright/core/calendar';
import { holdMonthsSchema } from '@flipwright/core/deals';
import { formatMoney, formatNumber, priceSchema } from '@flipwright/core/money';
import type { Listing } from '@flipwright/core/properties';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactNode } from 'react';
import { useCompArv } from '@/features/valuation/use-comp-arv';
import { Column, Columns } from '@/ui';
import { LiveNumberField } from '@/ui/LiveNumberField';
import { FieldFootnote } from '../tools/FieldFootnote';
import { HighArvNotice } from '../tools/HighArvNotice';
import { OfferSheet } from '../tools/OfferSheet';
import { RehabEditor } from '../tools/rehab/RehabEditor';
import { LoanTerms } from './LoanTerms';
import { roughStart } from './rough-start';
import { useAnalyzer, useWorksheet } from './store';

const optionalPriceSchema = priceSchema.nullable();

function PurchaseField(): ReactNode {
  const { change } = useAnalyzer();
  const worksheet = useWorksheet();
  const { purchasePrice } = worksheet;
  const start = purchasePrice === null && roughStart(worksheet);
  return (
    <LiveNumberField
      label="Purchase price"
      kind="money"
      suggestion={start ? { label: 'Try the 70% rule', onPress: () => change(start) } : undefined}
      schema={optionalPriceSchema}
      value={purchasePrice}
      onChange={(value) => change({ purchasePrice: value })}
    />
  );
}

function listingLine({ price, oldFileFrom }: Listing): string {
  return `Listed at ${formatMoney(price)}${oldFileFrom ? ` on ${formatDate(oldFileFrom)}` : ''}`;
}

function OfferLine(): ReactNode {
  const { change } = useAnalyzer();
  const worksheet = useWorksheet();
  const [isOpen, setIsOpen] = useState(false);
  const { listing } = worksheet.subject;
  return (
    <>
      <FieldFootnote
        note={listing && listingLine(listing)}
        action={{ icon: Target, label: 'What to offer', onPress: () => setIsOpen(true) }}
      />
      {isOpen && <OfferSheet worksheet={worksheet} onChange={change} onClose={() => setIsOpen(false)} />}
    </>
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

function ArvWarning(): ReactNode {
  return <HighArvNotice worksheet={useWorksheet()} onChange={useAnalyzer().change} />;
}

export function DealInputs(): ReactNode {
  return (
    <Column>
      <Column gap="none">
        <PurchaseField />
        <OfferLine />
        <Rehab />
        <Columns>
          <ArvField />
          <HoldField />
        </Columns>
      </Column>
      <ArvWarning />
      <LoanTerms />
    </Column>
  );
}
