import { TERMS_VALID_DAYS, type AnswerName, type Application } from '@flipwright/core/loans';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Button, Column, Disclosure, Section, showToast, Text } from '@/ui';
import { ExperienceFields, LoanFields, ProjectFields } from '../fields';
import { ConsentFields, ContactFields, HomeFields } from './answer-fields';
import { DraftScreen } from './DraftScreen';
import { LoanAtAGlance } from './LoanAtAGlance';
import { ProductChoice } from './ProductChoice';
import { useDraft } from './use-draft';

const ALWAYS_SHOWN: string[] = ['name', 'phone', 'cashAvailable', 'address', 'state', 'consent'] satisfies AnswerName[];

export function PreApprovalForm({ application }: { application: Application }): ReactNode {
  const draft = useDraft(application);
  const { form, field, errors } = draft;
  // Each time that a folded answer stands in the way, the fold is drawn anew, open.
  const [unfoldings, setUnfoldings] = useState(0);
  const submit = (): void => {
    const wrong = Object.keys(errors);
    if (wrong.length > 0) showToast('Check the marked answers.');
    if (wrong.some((name) => !ALWAYS_SHOWN.includes(name))) setUnfoldings(unfoldings + 1);
    form.submit();
  };
  const footer = (
    <Button
      kind="primary"
      label="Request pre-approval"
      busy={form.isSubmitting}
      disabled={!useIsOnline()}
      onPress={submit}
    />
  );
  return (
    <DraftScreen draft={draft} footer={footer}>
      <Column>
        <Text tone="inkMuted">
          {`An expert reviews this. If approved, you get terms that hold for ${TERMS_VALID_DAYS} days, and a letter to send with offers.`}
        </Text>
        <LoanAtAGlance draft={draft} />
        <Disclosure key={unfoldings} startsOpen={unfoldings > 0} title="Change the figures or the loan">
          <ExperienceFields field={field} />
          <ProjectFields field={field} />
          <LoanFields field={field} />
          <ProductChoice draft={draft} />
        </Disclosure>
      </Column>
      <Section title="You and the home" gap="lg">
        <ContactFields draft={draft} />
        <HomeFields draft={draft} />
      </Section>
      <ConsentFields draft={draft} />
    </DraftScreen>
  );
}
