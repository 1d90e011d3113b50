import { cancelEmailChange, changeEmail, getSecurity } from '@flipwright/core/api/account';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { useApiMutation } from '@/ui/actions';
import { refresh, useApiQuery } from '@/api/queries';
import { rememberUser, useUser } from '@/api/session';
import { Badge, ListRow, Notice, Section, showToast, useForm } from '@/ui';
import { AccountScreen } from './AccountScreen';
import { ConfirmEmailNotice, useResendAction } from './ConfirmEmailNotice';
import { EmailField, FormFields, PasswordField } from './fields';
import { SubmitButton } from './SubmitButton';

function PendingChange({ email }: { email: string }): ReactNode {
  const cancel = useApiMutation(cancelEmailChange, { refreshes: [getSecurity] });
  const actions = [
    useResendAction(email),
    { label: 'Cancel the change', busy: cancel.isPending, onPress: () => cancel.mutate({}) },
  ];
  return (
    <Notice
      mood="accent"
      title="Check your new inbox"
      message={`${email} takes over when you open the link that we sent there.`}
      actions={actions}
    />
  );
}

export function EmailScreen(): ReactNode {
  const user = useUser();
  const pendingEmail = useApiQuery(getSecurity, {}).data?.pendingEmail;
  const form = useForm({
    schema: changeEmail.input,
    initialValues: { email: '', password: '' },
    async onSubmit(input) {
      const changed = await call(changeEmail, input);
      await Promise.all([rememberUser(changed), refresh(getSecurity)]);
      form.resetForm();
      if (changed.email === input.email) showToast(`You now sign in as ${input.email}.`);
    },
  });
  return (
    <AccountScreen title="Email">
      <ListRow
        title={user.email}
        detail="You sign in with this address"
        trailing={user.emailConfirmed && <Badge label="Confirmed" mood="gain" />}
      />
      {pendingEmail ? <PendingChange email={pendingEmail} /> : <ConfirmEmailNotice />}
      <Section title="Change it">
        <FormFields>
          <EmailField label="New email" autoComplete="email" {...form.field('email')} />
          <PasswordField onSubmitEditing={form.submit} {...form.field('password')} />
          <SubmitButton label="Change email" form={form} />
        </FormFields>
      </Section>
    </AccountScreen>
  );
}
