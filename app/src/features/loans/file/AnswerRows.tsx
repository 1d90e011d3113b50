import { calendarDateSchema, formatDate } from '@flipwright/core/calendar';
import { STATE_NAMES } from '@flipwright/core/geo';
import {
  APPLICATION_STEPS,
  BORROWER_TYPE_LABELS,
  borrowsAsEntity,
  CREDIT_BAND_LABELS,
  EXIT_LABELS,
  type AnswerName,
  type Answers,
  type StepName,
} from '@flipwright/core/loans';
import { formatCount, formatMoney } from '@flipwright/core/money';
import type { ReactNode } from 'react';
import { Column, LedgerRow, Rule, space, Text } from '@/ui';

export const ANSWER_LABELS: Record<Exclude<AnswerName, 'consent'>, string> = {
  name: 'Full name',
  phone: 'Phone',
  flipsCompleted: 'Flips done',
  creditBand: 'Credit score',
  cashAvailable: 'Cash available',
  borrowerType: 'Borrowing as',
  entityName: 'Legal name',
  entityState: 'State of formation',
  address: 'Address',
  state: 'State',
  purchasePrice: 'Purchase price',
  rehabTotal: 'Rehab',
  arv: 'ARV',
  underContract: 'Under contract',
  closingDate: 'Closing date',
  exit: 'Plan',
  holdMonths: 'Hold',
  loanAmount: 'Loan amount',
  productId: 'Product',
  plan: 'The work',
};

const money = (dollars: number | null): string | null =>
  dollars === null || Number.isNaN(dollars) ? null : formatMoney(dollars);

function shownAnswers(answers: Answers, productName: string | undefined): Partial<Record<AnswerName, string | null>> {
  const { creditBand, borrowerType, entityState, state, exit, holdMonths } = answers;
  const closingDate = calendarDateSchema.safeParse(answers.closingDate).data;
  return {
    name: answers.name,
    phone: answers.phone,
    flipsCompleted: answers.flipsCompleted?.toString(),
    creditBand: creditBand && CREDIT_BAND_LABELS[creditBand],
    cashAvailable: money(answers.cashAvailable),
    borrowerType: borrowerType && BORROWER_TYPE_LABELS[borrowerType],
    ...(borrowsAsEntity(answers) && {
      entityName: answers.entityName,
      entityState: entityState && STATE_NAMES[entityState],
    }),
    address: answers.address,
    state: state && STATE_NAMES[state],
    purchasePrice: money(answers.purchasePrice),
    rehabTotal: money(answers.rehabTotal),
    arv: money(answers.arv),
    underContract: answers.underContract ? 'Yes' : 'No',
    closingDate: closingDate && formatDate(closingDate),
    exit: exit && EXIT_LABELS[exit],
    holdMonths: holdMonths ? formatCount(holdMonths, 'month') : null,
    loanAmount: money(answers.loanAmount) ?? 'The maximum',
    productId: productName ?? "The expert's choice",
  };
}

interface AnswerRowsProps {
  answers: Answers;
  productName?: string;
  /** By default, every step. */
  step?: StepName;
}

/** The answers that were given, as ruled rows. */
export function AnswerRows({ answers, productName, step }: AnswerRowsProps): ReactNode {
  const shown = shownAnswers(answers, productName);
  const names = APPLICATION_STEPS.flatMap(({ name, fields }): readonly AnswerName[] =>
    step && step !== name ? [] : fields,
  );
  return (
    <Column gap="none">
      {names.map((name) => {
        const value = shown[name];
        return name !== 'consent' && value ? <LedgerRow key={name} label={ANSWER_LABELS[name]} value={value} /> : null;
      })}
      {names.includes('plan') && answers.plan.trim() !== '' && (
        <Column gap="sm" style={{ paddingTop: space.sm }}>
          <Text tone="inkMuted" selectable>
            {answers.plan}
          </Text>
          <Rule />
        </Column>
      )}
    </Column>
  );
}
