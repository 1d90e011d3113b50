import { listAllProducts, listProducts, saveProduct } from '@flipwright/core/api/loan-products';
import { STATE_CODES } from '@flipwright/core/geo';
import { MIN_CREDIT_LABELS, productInputSchema, type CreditBand, type LoanProduct } from '@flipwright/core/loans';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { newId } from '@/api/new-id';
import { refresh } from '@/api/queries';
import {
  Checkbox,
  Choice,
  Columns,
  Disclosure,
  MultiChoice,
  NumberField,
  optionsOf,
  Section,
  showToast,
  Text,
  TextField,
  useForm,
} from '@/ui';
import { FormSheet } from '@/ui/FormSheet';

type Figure =
  'ratePct' | 'points' | 'fixedFees' | 'termMonths' | 'maxLtcPct' | 'maxArvPct' | 'minLoan' | 'maxLoan' | 'minFlips';
type Values = Record<Figure, number | null> &
  Pick<LoanProduct, 'name' | 'states' | 'active'> & { minCreditBand: CreditBand };

const BLANK: Values = {
  name: '',
  ratePct: null,
  points: 0,
  fixedFees: 0,
  termMonths: 12,
  maxLtcPct: null,
  maxArvPct: null,
  minLoan: 0,
  maxLoan: null,
  minFlips: 0,
  minCreditBand: 'c',
  states: [],
  active: true,
};
const STATES = STATE_CODES.map((code) => ({ value: code, label: code })).sort((a, b) => a.value.localeCompare(b.value));

export function ProductSheet({ product, onClose }: { product?: LoanProduct; onClose(): void }): ReactNode {
  const [id] = useState(() => product?.id ?? newId());
  const form = useForm({
    schema: productInputSchema,
    initialValues: (product ?? BLANK) as Values,
    async onSubmit(input) {
      await call(saveProduct, { id, product: input, baseVersion: product?.version }).finally(() =>
        refresh(listAllProducts, listProducts),
      );
      onClose();
      showToast('Product saved.');
    },
  });

  return (
    <FormSheet
      title={product ? 'Edit product' : 'New product'}
      form={form}
      submitLabel="Save product"
      onClose={onClose}
    >
      <TextField label="Name" {...form.field('name')} />
      <Checkbox label="Offered to members" {...form.field('active')} />
      <Section title="Pricing">
        <Columns>
          <NumberField label="Rate" suffix="%" {...form.field('ratePct')} />
          <NumberField label="Points" blankMeans={0} {...form.field('points')} />
        </Columns>
        <Columns>
          <NumberField label="Fees" kind="money" blankMeans={0} {...form.field('fixedFees')} />
          <NumberField label="Term" kind="whole" suffix="months" {...form.field('termMonths')} />
        </Columns>
        {product && <Text variant="note">A change never alters submitted applications or terms already issued.</Text>}
      </Section>
      <Section title="Loan size">
        <Columns>
          <NumberField label="Max loan to cost" suffix="%" hint="Purchase plus rehab" {...form.field('maxLtcPct')} />
          <NumberField label="Max loan to ARV" suffix="%" {...form.field('maxArvPct')} />
        </Columns>
        <Columns>
          <NumberField label="Minimum loan" kind="money" blankMeans={0} {...form.field('minLoan')} />
          <NumberField label="Maximum loan" kind="money" placeholder="No limit" {...form.field('maxLoan')} />
        </Columns>
      </Section>
      <Section title="Who qualifies">
        <NumberField label="Minimum flips done" kind="whole" blankMeans={0} {...form.field('minFlips')} />
        <Choice label="Credit score" options={optionsOf(MIN_CREDIT_LABELS)} {...form.field('minCreditBand')} />
        <Disclosure title="States served" detail={form.values.states.join(', ') || 'Every state'}>
          <MultiChoice label="With none chosen, every state is served" options={STATES} {...form.field('states')} />
        </Disclosure>
      </Section>
    </FormSheet>
  );
}
