import type { ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { reportError, restartApp } from '@/platform/crashes';
import { Button, EmptyState, space, useTheme } from '@/ui';

/** Stands in for one screen, so those beneath keep their input, or for the root layout, whose providers it cannot use. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportError(error), [error]);
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: useTheme().colors.paper }}
      contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg }}
    >
      <EmptyState
        icon={CircleAlert}
        title="Something went wrong"
        message="This screen could not be shown. Everything that you saved is safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
      <Button kind="quiet" label="Restart Flipwright" onPress={restartApp} />
    </ScrollView>
  );
}
