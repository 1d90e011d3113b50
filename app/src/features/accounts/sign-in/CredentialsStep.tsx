import { signIn } from '@flipwright/core/api/auth';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { ApiError, hasErrorCode } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { endSession } from '@/api/session';
import { useOptionalUser } from '@/api/session-state';
import { Button, Notice, useForm } from '@/ui';
import { EmailField, PasswordField } from '../fields';
import { enter, type Credentials, type FinishWithCode } from './enter';
import { Step } from './Step';

interface Props {
  typed: Credentials;
  onUnknownEmail(credentials: Credentials): void;
  onSecondFactor(credentials: Credentials, finish: FinishWithCode): void;
  onForgot(email: string): void;
}

export function CredentialsStep({ typed, onUnknownEmail, onSecondFactor, onForgot }: Props): ReactNode {
  const isReturning = useOptionalUser() !== null;
  const isOnline = useIsOnline();
  const passwordInput = useRef<TextInput>(null);
  const [failure, setFailure] = useState<ApiError | null>(null);
  const form = useForm({
    schema: signIn.input,
    initialValues: typed,
    async onSubmit(credentials) {
      setFailure(null);
      await enter(signIn, credentials).catch((error: unknown) => {
        if (!(error instanceof ApiError)) throw error;
        if (hasErrorCode(error, 'wrong_credentials'))
          throw new ApiError(error.code, error.message, { password: error.message });
        if (hasErrorCode(error, 'unknown_email')) onUnknownEmail(credentials);
        else if (hasErrorCode(error, 'second_factor_needed'))
          onSecondFactor(credentials, (secondFactorCode) => enter(signIn, { ...credentials, secondFactorCode }));
        else setFailure(error);
      });
    },
  });
  const isUnavailable = !isOnline || failure?.isPassing;

  return (
    <Step
      title={isReturning ? 'Sign in again' : 'Sign in or join'}
      intro={
        isReturning
          ? 'Your session has ended. You will be back where you were, with all that you typed.'
          : 'New here? Enter your email and choose a password.'
      }
    >
      {isUnavailable && (
        <Notice mood="loss" title="Sign-in unavailable" message="The server is not answering. Try again in a moment." />
      )}
      {failure && !isUnavailable && (
        <Notice
          mood="loss"
          message={
            failure.code === 'too_many_requests' ? `${failure.message} Or reset your password now.` : failure.message
          }
        />
      )}
      <EmailField
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordInput.current?.focus()}
        {...form.field('email')}
      />
      <PasswordField ref={passwordInput} returnKeyType="go" onSubmitEditing={form.submit} {...form.field('password')} />
      <Button kind="primary" label="Continue" busy={form.isSubmitting} onPress={form.submit} />
      <Button kind="quiet" label="Forgot your password?" onPress={() => onForgot(form.values.email)} />
      {isReturning && <Button kind="quiet" label="Sign out instead" onPress={() => void endSession()} />}
    </Step>
  );
}
