import { frontedNotice, type Worksheet } from '@flipwright/core/deals';
import { productCautions, type Funding } from '@flipwright/core/funding';
import type { LoanProduct } from '@flipwright/core/loans';
import { costSchema } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { useUser } from '@/api/session';
import { Columns, Notice, Select, Text } from '@/ui';
import { LiveNumberField } from '@/ui/LiveNumberField';
import type { OfferChoices } from './offer-choices';

const cashSchema = costSchema.nullable();

interface FundingFieldsProps {
  products: LoanProduct[];
  product: LoanProduct | undefined;
  cashOnHand: number | null;
  onChange(patch: Partial<OfferChoices>): void;
}

export function FundingFields({ products, product, cashOnHand, onChange }: FundingFieldsProps): ReactNode {
  if (!product)
    return <Notice message="No loan products are on offer yet. Enter a loan in the analyzer, and open Cash needed." />;
  const options = products.map(({ id, name }) => ({ value: id, label: name }));
  const terms = `${product.isSample ? 'Sample terms: ' : ''}${product.ratePct}%, ${product.points} points`;
  return (
    <Columns minWidth={200}>
      <LiveNumberField
        label="Cash on hand"
        hint="All that you can put in until the sale"
        kind="money"
        schema={cashSchema}
        value={cashOnHand}
        onChange={(value) => onChange({ cashOnHand: value })}
      />
      <Select
        label="Loan product"
        hint={terms}
        options={options}
        value={product.id}
        onChange={(productId) => onChange({ productId })}
      />
    </Columns>
  );
}

export function FundingNotes({
  funding,
  product,
  worksheet,
}: {
  funding: Funding;
  product: LoanProduct;
  worksheet: Worksheet;
}): ReactNode {
  const { flipsCompleted } = useUser();
  const cautions = productCautions(product, {
    flipsCompleted,
    state: worksheet.subject.state,
    holdMonths: worksheet.holdMonths,
  });
  const fronted = funding.offer && frontedNotice(funding.offer.cash);
  return (
    <>
      <Notice mood={funding.offer ? 'accent' : 'caution'} message={funding.explanation} />
      {cautions.length > 0 && <Notice mood="caution" title="Check that this loan fits" message={cautions.join(' ')} />}
      {fronted ? <Text variant="note">{fronted}</Text> : null}
    </>
  );
}
