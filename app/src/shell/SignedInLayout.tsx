import { isStaff, type User } from '@flipwright/core/accounts';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Modal, View } from 'react-native';
import { useSnapshot } from 'valtio';
import { useIsOnline } from '@/api/connection';
import { SignedInUser } from '@/api/session';
import { session } from '@/api/session-state';
import { SignInScreen } from '@/features/accounts/SignInScreen';
import { TwoStepGate } from '@/features/accounts/two-step/TwoStepGate';
import { useKeepDealsOffline } from '@/features/deals/offline-copies';
import { ToastHost, useIsWide } from '@/ui';
import { InterruptionHost, Interruptions } from '@/ui/interruption';
import { NavigationRail } from './navigation';

function MemberScreens(): ReactNode {
  useKeepDealsOffline();
  const isWide = useIsWide();
  return (
    <View style={{ flex: 1, flexDirection: 'row' }}>
      {isWide && <NavigationRail />}
      <View style={{ flex: 1 }}>
        <Stack screenOptions={{ headerShown: false }} />
      </View>
    </View>
  );
}

/** Sign-in appears in place, so the link that was opened still holds afterwards. */
export function SignedInLayout(): ReactNode {
  const { status, user } = useSnapshot(session);
  const isOnline = useIsOnline();
  if (status === 'loading') return null;
  if (status === 'signedOut' || !user) return <SignInScreen />;

  const interruptions = (
    <>
      {status === 'signedIn' && isStaff(user.role) && <TwoStepGate />}
      {status === 'expired' && isOnline && (
        <Modal aria-label="Sign in again">
          <SignInScreen />
          <ToastHost />
        </Modal>
      )}
    </>
  );
  return (
    <SignedInUser value={user as User}>
      <Interruptions value={interruptions}>
        <InterruptionHost />
        <MemberScreens key={user.id} />
      </Interruptions>
    </SignedInUser>
  );
}
