import { listProducts } from '@flipwright/core/api/loan-products';
import {
  APPLICATION_STEPS,
  firstUnfinishedStep,
  stillNeeded,
  type AnswerName,
  type Application,
  type StepName,
} from '@flipwright/core/loans';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiQuery } from '@/api/queries';
import { Button, Column, LedgerRow, Notice, Section, showToast, Text } from '@/ui';
import { AnswerRows } from '../file/AnswerRows';
import { DocumentList } from '../file/DocumentList';
import { NeedRows } from '../file/NeedRows';
import { useUploads } from '../file/uploads';
import { ApplicantFields, ConsentFields, EntityFields, PropertyFields, StrategyFields } from './answer-fields';
import { DraftScreen } from './DraftScreen';
import { LoanAtAGlance } from './LoanAtAGlance';
import { StepTrack } from './StepTrack';
import { useDraft, type Draft } from './use-draft';

const REVIEW = APPLICATION_STEPS.length - 1;

interface StepProps {
  draft: Draft;
  onOpen(index: number): void;
}

function DocumentsStep({ draft: { application, form } }: StepProps): ReactNode {
  const needs = stillNeeded({ ...application, answers: form.values });
  return (
    <>
      <Column gap="none">
        <Text tone="inkMuted">Add what you have. The rest can follow after you submit.</Text>
        <NeedRows applicationId={application.id} needs={needs} />
      </Column>
      <Section title="Added" gap="none">
        <DocumentList application={application} side="borrower" />
      </Section>
    </>
  );
}

function ReviewStep({ draft, onOpen }: StepProps): ReactNode {
  const { application, form } = draft;
  const { productId } = form.values;
  const products = useApiQuery(listProducts, {}, { offline: true }).data?.products;
  const productName =
    productId === null ? undefined : (products?.find(({ id }) => id === productId)?.name ?? 'Not on offer now');
  const hasUploads = useUploads(application.id).length > 0;
  return (
    <>
      <LoanAtAGlance draft={draft} />
      {APPLICATION_STEPS.slice(0, REVIEW).map(({ name, title }, index) => (
        <Section
          key={name}
          title={title}
          gap="none"
          action={<Button kind="quiet" label="Edit" spokenLabel={`Edit ${title}`} onPress={() => onOpen(index)} />}
        >
          <AnswerRows answers={form.values} step={name} productName={productName} />
          {name === 'documents' && <LedgerRow label="Added" value={String(application.documents.length)} />}
        </Section>
      ))}
      {hasUploads && <Notice mood="caution" message="Some documents have not arrived yet. You can still submit." />}
      <ConsentFields draft={draft} />
    </>
  );
}

const STEP_VIEWS: Record<StepName, (props: StepProps) => ReactNode> = {
  applicant: ApplicantFields,
  entity: EntityFields,
  property: PropertyFields,
  strategy: StrategyFields,
  documents: DocumentsStep,
  review: ReviewStep,
};

export function ApplicationSteps({ application }: { application: Application }): ReactNode {
  const isOnline = useIsOnline();
  const draft = useDraft(application);
  const { form, errors } = draft;
  const [current, setCurrent] = useState(() => firstUnfinishedStep(errors));

  /** Shows what a step lacks, and says whether it lacks nothing. */
  function passes(index: number): boolean {
    const fields: readonly AnswerName[] = APPLICATION_STEPS[index]?.fields ?? [];
    const wrong = fields.filter((name) => errors[name]);
    if (wrong.length === 0) return true;
    void form.setTouched({ ...form.touched, ...Object.fromEntries(wrong.map((name) => [name, true])) });
    setCurrent(index);
    showToast(index === REVIEW ? 'Tick the statement at the end to submit.' : 'Check the marked answers.');
    return false;
  }

  const submit = (): void => void (passes(firstUnfinishedStep(errors)) && form.submit());
  const footer = (
    <>
      {current > 0 && <Button label="Previous" onPress={() => setCurrent(current - 1)} />}
      {current < REVIEW ? (
        <Button kind="primary" label="Next" onPress={() => passes(current) && setCurrent(current + 1)} />
      ) : (
        <Button
          kind="primary"
          label="Submit application"
          busy={form.isSubmitting}
          disabled={!isOnline}
          onPress={submit}
        />
      )}
    </>
  );
  const Step = STEP_VIEWS[APPLICATION_STEPS[current]?.name ?? 'review'];
  return (
    // The key starts each step at its top.
    <DraftScreen key={current} draft={draft} footer={footer}>
      <Column gap="lg">
        <StepTrack current={current} onOpen={setCurrent} />
        <Step draft={draft} onOpen={setCurrent} />
      </Column>
    </DraftScreen>
  );
}
