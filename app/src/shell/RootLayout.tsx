import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { subscribeKey } from 'valtio/utils';
import { connection, watchConnection } from '@/api/connection';
import { queryClient } from '@/api/queries';
import { reloadUser, restoreSession } from '@/api/session';
import { session } from '@/api/session-state';
import { startCrashReports } from '@/platform/crashes';
import { useStartup } from '@/platform/startup';
import { ConfirmHost, ToastHost, useTheme } from '@/ui';
import { ErrorBoundary } from './ErrorBoundary';

// Before the first render, so that a crash in it is reported too.
startCrashReports();

function keepDataFresh(): () => void {
  const stopWatching = watchConnection();
  const stopReloading = subscribeKey(
    connection,
    'isOnline',
    (isOnline) => isOnline && void queryClient.invalidateQueries(),
  );
  // The session may have ended because the account was deleted on another device.
  const stopChecking = subscribeKey(session, 'status', (status) => status === 'expired' && void reloadUser());
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') void reloadUser();
  });
  return () => {
    stopWatching();
    stopReloading();
    stopChecking();
    appState.remove();
  };
}

export function RootLayout(): ReactNode {
  const isReady = useStartup();
  const { colors, isDark } = useTheme();
  useEffect(() => void restoreSession(), []);
  useEffect(() => keepDataFresh(), []);
  const base = isDark ? DarkTheme : DefaultTheme;
  if (!isReady) return null;

  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: colors.paper } }}>
        <StatusBar style="auto" />
        <Stack screenOptions={{ headerShown: false }} unstable_screenErrorBoundary={ErrorBoundary} />
        <ConfirmHost />
        <ToastHost />
      </ThemeProvider>
    </QueryClientProvider>
  );
}
