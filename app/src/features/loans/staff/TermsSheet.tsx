import { listAllProducts } from '@flipwright/core/api/loan-products';
import { changeStatus, issueTerms, type LoanFile } from '@flipwright/core/api/loan-staff';
import {
  checkProduct,
  loanRatios,
  scenarioOf,
  termsInputSchema,
  TERMS_VALID_DAYS,
  type LoanProduct,
  type TermsInput,
} from '@flipwright/core/loans';
import { formatPercent } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { call } from '@/api/client';
import { useApiQuery } from '@/api/queries';
import { useRequestId } from '@/api/use-request-id';
import { Choice, Columns, Notice, NumberField, optionsOf, Select, showToast, Text, TextField, useForm } from '@/ui';
import { FormSheet } from '@/ui/FormSheet';
import { showFile, type FileSheetProps } from './file-changes';

const OUTCOMES = {
  pre_approved: 'Pre-approve',
  conditionally_approved: 'Approve with conditions',
  unchanged: 'Keep in review',
};
type Outcome = keyof typeof OUTCOMES;
const schema = termsInputSchema.extend({
  outcome: z.enum(Object.keys(OUTCOMES) as Outcome[], 'Choose what happens next.'),
});

type Figures = Record<Exclude<keyof TermsInput, 'productId' | 'note'>, number | null>;
type Values = Figures & Pick<TermsInput, 'productId' | 'note'> & { outcome: Outcome | null };

function pricingOf({
  id,
  ratePct,
  points,
  fixedFees,
  termMonths,
}: LoanProduct): Omit<TermsInput, 'loanAmount' | 'note'> {
  return { productId: id, ratePct, points, fees: fixedFees, termMonths };
}

/** The latest terms, or else the pricing that the borrower saw on the day of submitting. */
function startingValues({ terms: [latest], pricing, loanAmount, status }: LoanFile): Values {
  const blank = { productId: null, ratePct: null, points: 0, fees: 0, termMonths: null, loanAmount, note: '' };
  const outcome = status === 'in_review' ? null : 'unchanged';
  return { ...blank, ...(latest ?? (pricing && pricingOf(pricing.product))), outcome };
}

export function TermsSheet({ file, onClose }: FileSheetProps): ReactNode {
  const { id, answers } = file;
  const products = useApiQuery(listAllProducts, {}).data?.products ?? [];
  const request = useRequestId();
  const form = useForm({
    schema,
    initialValues: startingValues(file),
    async onSubmit({ outcome, ...terms }) {
      const issued = await call(issueTerms, { id, termsId: request.idFor(terms), ...terms });
      const isDone = outcome === 'unchanged' || outcome === issued.status;
      await showFile(isDone ? issued : await call(changeStatus, { id, status: outcome, from: 'in_review' }));
      onClose();
      showToast('Terms issued.');
    },
  });

  const { productId, loanAmount } = form.values;
  const product = products.find((each) => each.id === productId);
  const scenario = scenarioOf({ ...answers, loanAmount });
  const ratios = scenario?.loanAmount ? loanRatios(scenario.loanAmount, scenario) : null;
  const shortfalls = product && scenario ? checkProduct(product, scenario).shortfalls : [];
  const options = products
    .filter((each) => each.active || each === product)
    .map((each) => ({ value: each.id, label: each.name }));

  function chooseProduct(chosenId: string): void {
    const chosen = products.find((each) => each.id === chosenId);
    const amount = loanAmount ?? (chosen && scenario ? checkProduct(chosen, scenario).loanAmount : null);
    void form.setValues({ ...form.values, productId: null, loanAmount: amount, ...(chosen && pricingOf(chosen)) });
  }

  return (
    <FormSheet title={`Terms for ${file.borrowerName}`} form={form} submitLabel="Issue terms" onClose={onClose}>
      {form.initialValues.outcome === null && (
        <Choice label="Decision" options={optionsOf(OUTCOMES)} {...form.field('outcome')} />
      )}
      <Select
        label="Product"
        options={[...options, { value: '', label: 'Custom terms' }]}
        value={productId ?? ''}
        onChange={chooseProduct}
      />
      <NumberField
        label="Loan amount"
        kind="money"
        hint={
          ratios
            ? `${formatPercent(ratios.loanToCostPct)} of cost · ${formatPercent(ratios.loanToArvPct)} of the borrower’s ARV`
            : undefined
        }
        {...form.field('loanAmount')}
      />
      {shortfalls.length > 0 && (
        <Notice mood="caution" title="Outside this product’s rules" items={shortfalls.map(({ reason }) => reason)} />
      )}
      <Columns minWidth={120}>
        <NumberField label="Rate" suffix="%" {...form.field('ratePct')} />
        <NumberField label="Points" blankMeans={0} {...form.field('points')} />
        <NumberField label="Fees" kind="money" blankMeans={0} {...form.field('fees')} />
        <NumberField label="Term" kind="whole" suffix="months" {...form.field('termMonths')} />
      </Columns>
      <TextField
        label="Note to the borrower (optional)"
        hint="It is not printed on the letter."
        {...form.field('note')}
      />
      <Text variant="note">{`Terms are valid for ${TERMS_VALID_DAYS} days. They are never edited: a change is a new version.`}</Text>
    </FormSheet>
  );
}
