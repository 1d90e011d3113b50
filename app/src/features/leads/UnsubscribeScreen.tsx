import { unsubscribe } from '@flipwright/core/api/leads';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { call, errorMessage } from '@/api/client';
import { EmptyState, Notice, Screen } from '@/ui';

/** It waits for a tap, because mail scanners open the links in a message. */
export function UnsubscribeScreen(): ReactNode {
  const { token } = useLocalSearchParams<{ token?: string }>();
  const stop = useMutation({ mutationFn: () => call(unsubscribe, { token: token || 'missing' }) });
  const openBuyBox = {
    label: 'Open your buy box',
    kind: 'secondary',
    onPress: () => router.replace('/buy-box'),
  } as const;
  return (
    <Screen title="Flipwright" width="narrow">
      {stop.isSuccess ? (
        <EmptyState
          icon={BellOff}
          title="Lead emails are off"
          message="You can turn them back on in your buy box."
          action={openBuyBox}
        />
      ) : (
        <EmptyState
          icon={BellOff}
          title="Stop lead emails?"
          message="New leads will still appear in the app."
          action={{ label: 'Unsubscribe', busy: stop.isPending, onPress: () => stop.mutate() }}
        />
      )}
      {stop.error && (
        <Notice
          mood="loss"
          message={errorMessage(stop.error)}
          actions={[{ label: 'Open your buy box', onPress: openBuyBox.onPress }]}
        />
      )}
    </Screen>
  );
}
