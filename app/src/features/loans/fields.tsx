import { CREDIT_BAND_LABELS, type Answers } from '@flipwright/core/loans';
import type { ReactNode } from 'react';
import { Choice, Columns, NumberField, optionsOf, type FieldBinding } from '@/ui';
import { ANSWER_LABELS } from './file/AnswerRows';

// The groups that the questionnaire and the application share.

interface FieldsProps<Name extends keyof Answers> {
  field<Each extends Name>(name: Each): FieldBinding<Answers[Each]>;
}

const CREDIT_OPTIONS = optionsOf(CREDIT_BAND_LABELS);

export function ExperienceFields({ field }: FieldsProps<'flipsCompleted' | 'creditBand'>): ReactNode {
  return (
    <>
      <Choice
        label={ANSWER_LABELS.creditBand}
        hint="Your own estimate. This is not a credit check."
        options={CREDIT_OPTIONS}
        {...field('creditBand')}
      />
      <NumberField label={ANSWER_LABELS.flipsCompleted} kind="whole" {...field('flipsCompleted')} />
    </>
  );
}

export function ProjectFields({ field }: FieldsProps<'purchasePrice' | 'rehabTotal' | 'arv'>): ReactNode {
  return (
    <Columns>
      <NumberField label={ANSWER_LABELS.purchasePrice} kind="money" {...field('purchasePrice')} />
      <NumberField label={ANSWER_LABELS.rehabTotal} kind="money" {...field('rehabTotal')} />
      <NumberField label={ANSWER_LABELS.arv} kind="money" hint="The value after repairs" {...field('arv')} />
    </Columns>
  );
}

export function LoanFields({ field }: FieldsProps<'loanAmount' | 'holdMonths'>): ReactNode {
  return (
    <Columns>
      <NumberField label={ANSWER_LABELS.loanAmount} kind="money" placeholder="Maximum" {...field('loanAmount')} />
      <NumberField label={ANSWER_LABELS.holdMonths} kind="whole" suffix="months" {...field('holdMonths')} />
    </Columns>
  );
}
