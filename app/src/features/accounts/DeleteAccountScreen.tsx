import { deleteAccount } from '@flipwright/core/api/account';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { call } from '@/api/client';
import { endSession } from '@/api/session';
import { session } from '@/api/session-state';
import { Button, confirm, EmptyState, Screen, Section, Text, useForm } from '@/ui';
import { AccountScreen } from './AccountScreen';
import { DownloadDataRow } from './DownloadDataRow';
import { FormFields, PasswordField } from './fields';
import { goHome } from './sign-out';
import { SubmitButton } from './SubmitButton';

function DeleteForm({ email, onDeleted }: { email: string; onDeleted(): void }): ReactNode {
  const form = useForm({
    schema: deleteAccount.input,
    initialValues: { password: '' },
    async onSubmit(input) {
      const question = {
        title: 'Delete your account?',
        message: `This cannot be undone for ${email}.`,
        confirmLabel: 'Delete for good',
        cancelLabel: 'Keep it',
        isDestructive: true,
      };
      if (!(await confirm(question))) return;
      await call(deleteAccount, input);
      onDeleted();
      await endSession();
    },
  });
  return (
    <FormFields>
      <DownloadDataRow />
      <PasswordField hint={`For ${email}`} onSubmitEditing={form.submit} {...form.field('password')} />
      <SubmitButton kind="danger" label="Delete my account" form={form} />
    </FormFields>
  );
}

/** Public, as the app stores ask for a web page that explains deletion to someone who no longer has the app. */
export function DeleteAccountScreen(): ReactNode {
  const { status, user } = useSnapshot(session);
  const [isDeleted, setIsDeleted] = useState(false);
  if (isDeleted)
    return (
      <Screen title="Flipwright" width="narrow">
        <EmptyState
          icon={CircleCheck}
          title="Your account is deleted"
          message="If you sign in again, you start with a new, empty one."
          action={{ label: 'Done', onPress: goHome }}
        />
      </Screen>
    );

  return (
    <AccountScreen title="Delete account">
      <Section title="What is deleted">
        <Text>
          Your profile, deals and their photos, buy box, leads, imported files, community posts and draft applications.
          They cannot be brought back.
        </Text>
      </Section>
      <Section title="What is kept, and why">
        <Text>
          Loan applications that you submitted are closed, and any still open are withdrawn. Lending rules require the
          lender to keep them, with their deal, messages and documents, usually for 25 months. They are never linked to
          a new account.
        </Text>
        <Text>The audit log keeps a record of what was done, without your personal details.</Text>
      </Section>
      {status === 'signedIn' && user && <DeleteForm email={user.email} onDeleted={() => setIsDeleted(true)} />}
      {(status === 'signedOut' || status === 'expired') && (
        <Button
          kind="primary"
          label="Sign in to delete your account"
          onPress={() => router.replace('/sign-in?next=/account/delete')}
        />
      )}
    </AccountScreen>
  );
}
