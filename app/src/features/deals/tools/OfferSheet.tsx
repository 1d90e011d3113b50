import { listProducts } from '@flipwright/core/api/loan-products';
import {
  analyzeWorksheet,
  maxOffer,
  seventyPercentOffer,
  targetSchema,
  thinMarginNotice,
  type Flip,
  type UnpricedFlip,
} from '@flipwright/core/deals';
import { fundOffer } from '@flipwright/core/funding';
import { formatMoney, NO_FIGURE } from '@flipwright/core/money';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { Button, Choice, Columns, Figure, Notice, optionsOf, QueryView, Sheet, Text, ViewTabs } from '@/ui';
import { LiveNumberField } from '@/ui/LiveNumberField';
import { FundingFields, FundingNotes } from './Funding';
import { HighArvNotice } from './HighArvNotice';
import { targetOf, useOfferChoices, type OfferChoices } from './offer-choices';
import { OfferOutcome } from './OfferOutcome';
import { DataNote, MissingInput } from './parts';
import type { ToolSheetProps } from './worksheet-props';

const TITLE = 'Maximum offer';
const VIEWS = optionsOf({ target: 'For my target', cash: 'With my cash' });
const GOALS = optionsOf({ roiPct: 'ROI', profit: 'Profit' });

const priceText = (price: number | null | undefined): string => (price ? formatMoney(price) : NO_FIGURE);

function TargetFields({
  choices,
  onChange,
}: {
  choices: OfferChoices;
  onChange(patch: Partial<OfferChoices>): void;
}): ReactNode {
  const { goal } = choices;
  const look =
    goal === 'roiPct' ? { label: 'Target ROI', suffix: '%' } : ({ label: 'Target profit', kind: 'money' } as const);
  return (
    <Columns>
      <Choice label="Aim for" options={GOALS} value={goal} onChange={(next) => onChange({ goal: next })} />
      <LiveNumberField
        key={goal}
        {...look}
        blankMeans={0}
        schema={targetSchema.shape[goal]}
        value={choices[goal]}
        onChange={(value) => onChange({ [goal]: value })}
      />
    </Columns>
  );
}

function Offer({ base, worksheet, onChange, onClose }: ToolSheetProps & { base: UnpricedFlip }): ReactNode {
  const [view, setView] = useState<'target' | 'cash'>('target');
  const [choices, choose] = useOfferChoices();
  const isFunding = view === 'cash';
  const productsQuery = useApiQuery(listProducts, {}, { enabled: isFunding, offline: true });
  const products = productsQuery.data?.products ?? [];
  const product = products.find(({ id }) => id === choices.productId) ?? products[0];
  const target = targetOf(choices);
  const funding =
    isFunding && product && choices.cashOnHand !== null ? fundOffer(base, product, choices.cashOnHand, target) : null;
  const price = isFunding ? null : maxOffer(base, target);
  const offer: Flip | undefined = price === null ? funding?.offer?.flip : { ...base, purchasePrice: price };
  const thinMargin = offer && thinMarginNotice(offer);
  const applyOffer = ({ purchasePrice, financing }: Flip): void => {
    onChange({ purchasePrice, ...(isFunding && { financing }) });
    onClose();
  };

  return (
    <Sheet
      title={TITLE}
      onClose={onClose}
      pinned={
        <Columns>
          <Figure label="Offer at most" value={priceText(offer?.purchasePrice)} tone="accent" testID="max-offer" />
          <Figure label="By the 70% rule" value={priceText(seventyPercentOffer(base))} testID="rule-offer" />
        </Columns>
      }
      footer={
        <Button
          kind="primary"
          label={isFunding ? 'Use this price and loan' : 'Use this price'}
          disabled={!offer}
          onPress={() => offer && applyOffer(offer)}
        />
      }
    >
      <ViewTabs label="Kind of offer" options={VIEWS} value={view} onChange={setView} />
      <HighArvNotice worksheet={worksheet} onChange={onChange} />
      <TargetFields choices={choices} onChange={choose} />
      {isFunding && (
        <QueryView query={productsQuery}>
          {() => (
            <FundingFields products={products} product={product} cashOnHand={choices.cashOnHand} onChange={choose} />
          )}
        </QueryView>
      )}
      {thinMargin && <Notice mood="caution" message={thinMargin} />}
      {funding && product && <FundingNotes funding={funding} product={product} worksheet={worksheet} />}
      {!isFunding && !offer && (
        <Notice mood="caution" message="No price meets this target. Lower the target or the rehab." />
      )}
      {base.rehabTotal === 0 && (
        <Notice mood="caution" message="No rehab is entered yet, so these offers leave no room for any." />
      )}
      {offer && <OfferOutcome offer={offer} listPrice={worksheet.subject.listing?.price} />}
      <Text variant="note">
        {!isFunding && base.financing.loanAmount > 0 && `The loan stays at ${formatMoney(base.financing.loanAmount)}. `}
        The 70% rule is 70% of the {formatMoney(base.arv)} ARV, less {formatMoney(base.rehabTotal)} of rehab.
      </Text>
      <DataNote worksheet={worksheet} />
    </Sheet>
  );
}

export function OfferSheet(props: ToolSheetProps): ReactNode {
  const { worksheet, onClose } = props;
  const { arv, rehabTotal } = analyzeWorksheet(worksheet);
  const { holdMonths, financing, assumptions } = worksheet;
  if (arv !== null) return <Offer {...props} base={{ arv, rehabTotal, holdMonths, financing, assumptions }} />;
  return (
    <Sheet title={TITLE} onClose={onClose}>
      <MissingInput worksheet={worksheet} />
    </Sheet>
  );
}
