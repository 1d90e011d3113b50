import { turnOffSecondFactor } from '@flipwright/core/api/account';
import { useState, type ReactNode } from 'react';
import { Button, useForm } from '@/ui';
import { AuthenticatorField, CodeField } from '../fields';
import { SubmitButton } from '../SubmitButton';
import type { FinishWithCode } from './enter';
import { Step } from './Step';

const schema = turnOffSecondFactor.input.pick({ secondFactorCode: true });

export function SecondFactorStep({ finish, onBack }: { finish: FinishWithCode; onBack(): void }): ReactNode {
  const [isRecovering, setIsRecovering] = useState(false);
  const form = useForm({
    schema,
    initialValues: { secondFactorCode: '' },
    onSubmit: ({ secondFactorCode }) => finish(secondFactorCode),
  });
  const field = { autoFocus: true, onSubmitEditing: form.submit, ...form.field('secondFactorCode') };
  const switchKind = (): void => {
    form.resetForm();
    setIsRecovering(!isRecovering);
  };
  return (
    <Step
      title="One more step"
      intro={
        isRecovering
          ? 'Enter one of the recovery codes that you saved.'
          : 'Enter the code that your authenticator app shows for Flipwright.'
      }
      onBack={onBack}
    >
      {isRecovering ? <CodeField label="Recovery code" {...field} /> : <AuthenticatorField {...field} />}
      <SubmitButton label="Sign in" form={form} />
      <Button
        kind="quiet"
        label={isRecovering ? 'Use the authenticator app' : 'Use a recovery code'}
        onPress={switchKind}
      />
    </Step>
  );
}
