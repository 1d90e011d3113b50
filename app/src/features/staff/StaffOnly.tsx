import { isStaff } from '@flipwright/core/accounts';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { useUser } from '@/api/session';
import { EmptyState, Screen } from '@/ui';

/** A courtesy to someone who follows a link. The server is what refuses them. */
export function StaffOnly({ isForAdmins, children }: { isForAdmins?: boolean; children: ReactNode }): ReactNode {
  const { role } = useUser();
  if (isForAdmins ? role === 'admin' : isStaff(role)) return children;
  return (
    <Screen title="Staff" backTo="/">
      <EmptyState
        icon={Lock}
        title={isForAdmins ? 'This is for administrators' : 'This is for staff'}
        message="If you should have access, ask an administrator."
        action={{ label: 'Go to Analyze', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
