import { signUp } from '@flipwright/core/api/auth';
import type { ReactNode } from 'react';
import { useForm } from '@/ui';
import { EmailField, PasswordField } from '../fields';
import { ProfileFields } from '../ProfileFields';
import { SubmitButton } from '../SubmitButton';
import { enter, type Credentials } from './enter';
import { Step } from './Step';

export function ProfileStep({ typed, onBack }: { typed: Credentials; onBack(): void }): ReactNode {
  const form = useForm({
    schema: signUp.input,
    initialValues: { ...typed, name: '', state: null as string | null, flipsCompleted: 0 as number | null },
    onSubmit: (account) => enter(signUp, account),
  });
  return (
    <Step
      title="Create your account"
      intro="No account has that email yet. Add a few details and you are in."
      onBack={onBack}
    >
      <ProfileFields name={form.field('name')} state={form.field('state')} flips={form.field('flipsCompleted')} />
      <EmailField {...form.field('email')} />
      <PasswordField isNew onSubmitEditing={form.submit} {...form.field('password')} />
      <SubmitButton label="Create account" form={form} />
    </Step>
  );
}
