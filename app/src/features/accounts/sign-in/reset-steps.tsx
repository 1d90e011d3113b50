import { RESET_CODE_MINUTES } from '@flipwright/core/accounts';
import { requestPasswordReset, resetPassword } from '@flipwright/core/api/auth';
import type { ReactNode } from 'react';
import { call, hasErrorCode } from '@/api/client';
import { Button, useForm } from '@/ui';
import { CodeField, EmailField, PasswordField } from '../fields';
import { SubmitButton } from '../SubmitButton';
import { useSendsMail } from '../use-sends-mail';
import { enter, type FinishWithCode } from './enter';
import { Step } from './Step';

interface StepProps {
  email: string;
  onBack(): void;
}

export function RequestCodeStep({ email, onBack, onNext }: StepProps & { onNext(email: string): void }): ReactNode {
  const sendsMail = useSendsMail() !== false;
  const form = useForm({
    schema: requestPasswordReset.input,
    initialValues: { email },
    async onSubmit(input) {
      if (sendsMail) await call(requestPasswordReset, input);
      onNext(input.email);
    },
  });
  const intro = sendsMail
    ? 'We will email you a code for choosing a new one.'
    : 'This server does not send email. Ask the person who runs it for a reset code.';
  return (
    <Step title="Reset your password" intro={intro} onBack={onBack}>
      <EmailField onSubmitEditing={form.submit} {...form.field('email')} />
      <SubmitButton label={sendsMail ? 'Email me a code' : 'I have a code'} form={form} />
      {sendsMail && <Button kind="quiet" label="I have a code" onPress={() => onNext(form.values.email)} />}
    </Step>
  );
}

export function NewPasswordStep({
  email,
  onBack,
  onSecondFactor,
}: StepProps & { onSecondFactor(finish: FinishWithCode): void }): ReactNode {
  const form = useForm({
    schema: resetPassword.input,
    initialValues: { email, code: '', password: '' },
    onSubmit: (reset) =>
      enter(resetPassword, reset).catch((error: unknown) => {
        if (!hasErrorCode(error, 'second_factor_needed')) throw error;
        onSecondFactor((secondFactorCode) => enter(resetPassword, { ...reset, secondFactorCode }));
      }),
  });
  const hint = useSendsMail() ? 'If that email has an account, the code is on its way there.' : undefined;
  return (
    <Step
      title="Choose a new password"
      intro={`A code works once, for ${RESET_CODE_MINUTES} minutes. Every other device will be signed out.`}
      onBack={onBack}
    >
      <EmailField {...form.field('email')} />
      <CodeField label="Reset code" placeholder="XXXX-XXXX-XXXX" hint={hint} autoFocus {...form.field('code')} />
      <PasswordField isNew label="New password" onSubmitEditing={form.submit} {...form.field('password')} />
      <SubmitButton label="Save and sign in" form={form} />
    </Step>
  );
}
