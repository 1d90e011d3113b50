import { router, type ErrorBoundaryProps } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useIsOnline } from '@/api/connection';
import { reloadPage } from '@/platform/startup';
import { reportError, restartApp } from '@/platform/crashes';
import { Button, EmptyState, space, useTheme } from '@/ui';

/** The browser could not fetch the screen's code. React remembers that failure, so only a reload helps. */
function NotFetched(): ReactNode {
  const isOnline = useIsOnline();
  return (
    <>
      <EmptyState
        icon={WifiOff}
        title={isOnline ? 'This did not load' : 'This needs a connection'}
        message={isOnline ? 'Reload to open it.' : 'You can open it when you are back online.'}
        action={{ label: 'Reload', disabled: !isOnline, onPress: reloadPage }}
      />
      {router.canGoBack() && <Button kind="quiet" label="Back" onPress={router.back} />}
    </>
  );
}

/** Stands in for one screen, so those beneath keep their input, or for the root layout, whose providers it cannot use. */
export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
  useEffect(() => reportError(error), [error]);
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: useTheme().colors.paper }}
      contentContainerStyle={{ flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.lg }}
    >
      {error.name === 'AsyncRequireError' ? (
        <NotFetched />
      ) : (
        <>
          <EmptyState
            icon={CircleAlert}
            title="Something went wrong"
            message="This screen could not be shown. Everything that you saved is safe."
            action={{ label: 'Try again', onPress: () => void retry() }}
          />
          <Button kind="quiet" label="Restart Flipwright" onPress={restartApp} />
        </>
      )}
    </ScrollView>
  );
}
