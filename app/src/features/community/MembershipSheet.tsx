import { getMembership, getThread, listPosts, saveMembership } from '@flipwright/core/api/community';
import { POSTING_TERMS, suggestDisplayName } from '@flipwright/core/community';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { refresh, remember, useApiQuery } from '@/api/queries';
import { useUser } from '@/api/session';
import { Checkbox, Column, Row, Text, TextField, useForm } from '@/ui';
import { FormSheet } from '@/ui/FormSheet';

interface MembershipSheetProps {
  /** Null until the terms are accepted. */
  displayName: string | null;
  submitLabel: string;
  onSaved?(): void;
  onClose(): void;
  children?: ReactNode;
}

export function MembershipSheet({
  displayName,
  submitLabel,
  onSaved,
  onClose,
  children,
}: MembershipSheetProps): ReactNode {
  const { name } = useUser();
  const form = useForm({
    schema: saveMembership.input,
    initialValues: { displayName: displayName ?? suggestDisplayName(name), acceptsTerms: displayName !== null },
    async onSubmit(input) {
      await remember(getMembership, {}, await call(saveMembership, input));
      void refresh(listPosts, getThread);
      onClose();
      onSaved?.();
    },
  });
  return (
    <FormSheet title="You in the community" form={form} submitLabel={submitLabel} onClose={onClose}>
      <TextField
        label="Display name"
        hint="Members see this and your number of flips, and never your email."
        {...form.field('displayName')}
      />
      <Column gap="sm">
        <Text variant="strong">Posting terms</Text>
        {POSTING_TERMS.map((term, index) => (
          <Row key={term} align="flex-start">
            <Text tone="inkMuted" style={{ flexShrink: 0 }}>{`${index + 1}.`}</Text>
            <Text tone="inkMuted">{term}</Text>
          </Row>
        ))}
      </Column>
      {displayName === null && <Checkbox label="I accept the posting terms" {...form.field('acceptsTerms')} />}
      {children}
    </FormSheet>
  );
}

interface Posting {
  /** Posts, first asking for the terms if they have not been accepted. */
  post(): void;
  termsSheet: ReactNode;
}

export function usePosting(form: { isValid: boolean; dirty: boolean; submit(): void }): Posting {
  const needsTerms = useApiQuery(getMembership, {}).data?.displayName === null;
  const [isAsking, setIsAsking] = useState(false);
  return {
    post: () => (needsTerms && form.dirty && form.isValid ? setIsAsking(true) : form.submit()),
    termsSheet: isAsking && (
      <MembershipSheet
        displayName={null}
        submitLabel="Accept and post"
        onSaved={form.submit}
        onClose={() => setIsAsking(false)}
      />
    ),
  };
}
