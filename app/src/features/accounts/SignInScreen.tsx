import { signIn, signUp } from '@flipwright/core/api/auth';
import { useState, type ReactNode } from 'react';
import { ApiError, call, hasErrorCode } from '@/api/client';
import { beginSession } from '@/api/session';
import { useOptionalUser } from '@/api/session-state';
import { Button, Column, Notice, NumberField, Screen, Select, STATE_OPTIONS, Text, TextField, useForm } from '@/ui';

export function SignInScreen(): ReactNode {
  const expiredUser = useOptionalUser();
  const [isNew, setIsNew] = useState(false);
  const [isUnavailable, setIsUnavailable] = useState(false);
  const form = useForm({
    schema: isNew ? signUp.input : signIn.input,
    initialValues: {
      email: expiredUser?.email ?? '',
      password: '',
      name: '',
      state: null as string | null,
      flipsCompleted: 0 as number | null,
    },
    async onSubmit(input) {
      setIsUnavailable(false);
      try {
        await beginSession(await call(isNew ? signUp : signIn, input));
      } catch (error) {
        if (hasErrorCode(error, 'unknown_email')) setIsNew(true);
        else if (error instanceof ApiError && error.isPassing) setIsUnavailable(true);
        else throw error;
      }
    },
  });

  return (
    <Screen title="Flipwright" width="narrow">
      <Column gap="lg">
        <Text tone="inkMuted">
          {expiredUser
            ? 'Your session has ended. Sign in to carry on.'
            : 'Sign in, or enter a new email to create an account.'}
        </Text>
        {isUnavailable && (
          <Notice
            mood="loss"
            title="Sign-in unavailable"
            message="The server cannot be reached. Try again in a moment."
          />
        )}
        <TextField
          label="Email"
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          {...form.field('email')}
        />
        <TextField
          label="Password"
          secureTextEntry
          autoComplete={isNew ? 'new-password' : 'current-password'}
          onSubmitEditing={form.submit}
          {...form.field('password')}
        />
        {isNew && (
          <>
            <TextField label="Name" autoComplete="name" {...form.field('name')} />
            <Select label="State" options={STATE_OPTIONS} {...form.field('state')} />
            <NumberField label="Flips done" kind="whole" {...form.field('flipsCompleted')} />
          </>
        )}
        <Button
          kind="primary"
          label={isNew ? 'Create account' : 'Continue'}
          busy={form.isSubmitting}
          onPress={form.submit}
        />
      </Column>
    </Screen>
  );
}
