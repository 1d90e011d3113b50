import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found" backTo="/">
      <EmptyState
        icon={Compass}
        title="There is no such page"
        message="The link may be old or cut short."
        action={{ label: 'Go to Analyze', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
