import { getSecurity } from '@flipwright/core/api/account';
import { confirmEmail } from '@flipwright/core/api/auth';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { ApiError, call, errorMessage } from '@/api/client';
import { refresh } from '@/api/queries';
import { reloadUser } from '@/api/session';
import { EmptyState, Screen } from '@/ui';

/** It waits for a tap, as mail scanners open links by themselves. */
export function ConfirmEmailScreen(): ReactNode {
  const { token } = useLocalSearchParams();
  const { data, error, isPending, mutate } = useMutation({
    mutationFn: () => call(confirmEmail, { token: String(token) }),
    onSuccess: () => Promise.all([reloadUser(), refresh(getSecurity)]),
  });
  const isDead = error instanceof ApiError && !error.isPassing;

  return (
    <Screen title="Flipwright" width="narrow">
      {data ? (
        <EmptyState
          icon={CircleCheck}
          title="Email confirmed"
          message={`Alerts will go to ${data.email}.`}
          action={{ label: 'Open Flipwright', onPress: () => router.replace('/') }}
        />
      ) : isDead ? (
        <EmptyState
          icon={Unlink}
          title="This link does not work"
          message={error.message}
          action={{ label: 'Open Profile', onPress: () => router.replace('/profile') }}
        />
      ) : (
        <EmptyState
          icon={Mail}
          title="Confirm your email"
          message={error ? errorMessage(error) : 'Go ahead only if you entered this address in Flipwright yourself.'}
          action={{ label: 'Confirm my email', busy: isPending, onPress: () => mutate() }}
        />
      )}
    </Screen>
  );
}
