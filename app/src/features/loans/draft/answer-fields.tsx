import { getDeal } from '@flipwright/core/api/deals';
import {
  answersSchema,
  BORROWER_TYPE_LABELS,
  borrowsAsEntity,
  CONSENT_TEXT,
  EXIT_LABELS,
  homeOfDeal,
  VALUATION_RIGHT,
} from '@flipwright/core/loans';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import {
  Checkbox,
  Choice,
  Column,
  DateField,
  NumberField,
  optionsOf,
  Select,
  STATE_OPTIONS,
  Text,
  TextField,
  type TextFieldProps,
} from '@/ui';
import { ExperienceFields, LoanFields, ProjectFields } from '../fields';
import { ANSWER_LABELS } from '../file/AnswerRows';
import { ProductChoice } from './ProductChoice';
import type { Draft } from './use-draft';

interface DraftProps {
  draft: Draft;
}

type TextAnswerProps = DraftProps &
  Partial<TextFieldProps> & { name: 'name' | 'phone' | 'entityName' | 'address' | 'plan' };

function TextAnswer({ draft, name, ...field }: TextAnswerProps): ReactNode {
  const maxLength = answersSchema.shape[name].maxLength ?? undefined;
  return <TextField label={ANSWER_LABELS[name]} maxLength={maxLength} {...draft.field(name)} {...field} />;
}

export function ContactFields({ draft }: DraftProps): ReactNode {
  return (
    <>
      <TextAnswer draft={draft} name="name" autoComplete="name" autoCapitalize="words" />
      <TextAnswer draft={draft} name="phone" autoComplete="tel" inputMode="tel" />
      <NumberField
        label={ANSWER_LABELS.cashAvailable}
        kind="money"
        hint="For closing, the first work and reserves"
        {...draft.field('cashAvailable')}
      />
    </>
  );
}

export function ApplicantFields({ draft }: DraftProps): ReactNode {
  return (
    <>
      <ContactFields draft={draft} />
      <ExperienceFields field={draft.field} />
    </>
  );
}

export function EntityFields({ draft }: DraftProps): ReactNode {
  return (
    <>
      <Choice
        label={ANSWER_LABELS.borrowerType}
        options={optionsOf(BORROWER_TYPE_LABELS)}
        {...draft.field('borrowerType')}
      />
      {borrowsAsEntity(draft.form.values) && (
        <>
          <TextAnswer draft={draft} name="entityName" autoCapitalize="words" />
          <Select label={ANSWER_LABELS.entityState} options={STATE_OPTIONS} {...draft.field('entityState')} />
        </>
      )}
    </>
  );
}

/** A deal's comps are of its own home, so the address that came with one stays. */
export function HomeFields({ draft }: DraftProps): ReactNode {
  const { dealId, kind } = draft.application;
  const deal = useApiQuery(getDeal, { id: dealId ?? '' }, { offline: true, enabled: dealId !== null }).data;
  const settled = deal ? homeOfDeal(deal.worksheet) : {};
  const optional = kind === 'pre_approval' ? 'Leave it blank if you have no home in mind yet' : undefined;
  return (
    <>
      <TextAnswer
        draft={draft}
        name="address"
        autoComplete="off"
        disabled={!!settled.address}
        hint={settled.address ? 'The home in your deal' : optional}
      />
      {!settled.state && <Select label={ANSWER_LABELS.state} options={STATE_OPTIONS} {...draft.field('state')} />}
    </>
  );
}

export function PropertyFields({ draft }: DraftProps): ReactNode {
  return (
    <>
      <HomeFields draft={draft} />
      <DateField
        label={ANSWER_LABELS.closingDate}
        hint="Your best guess, if it is not fixed"
        maxLength={10}
        {...draft.field('closingDate')}
      />
      <Checkbox label="I have a signed purchase contract" {...draft.field('underContract')} />
      <ProjectFields field={draft.field} />
    </>
  );
}

export function StrategyFields({ draft }: DraftProps): ReactNode {
  return (
    <>
      <Choice label={ANSWER_LABELS.exit} options={optionsOf(EXIT_LABELS)} {...draft.field('exit')} />
      <LoanFields field={draft.field} />
      <TextAnswer
        draft={draft}
        name="plan"
        label="The work (optional)"
        placeholder="New kitchen, two baths, roof and paint"
        multiline
      />
      <ProductChoice draft={draft} />
    </>
  );
}

export function ConsentFields({ draft }: DraftProps): ReactNode {
  const shared = draft.application.dealId
    ? "Submitting shares your answers, documents and this deal with the lender's staff, including its comps and any that you typed or imported."
    : "Submitting shares your answers and documents with the lender's staff.";
  return (
    <Column>
      <Checkbox label={CONSENT_TEXT} {...draft.field('consent')} />
      <Text variant="note">{`${shared} The lender keeps them even if you delete your account. There is no obligation, and you can withdraw until the loan is funded.`}</Text>
      <Text variant="note">{VALUATION_RIGHT}</Text>
    </Column>
  );
}
