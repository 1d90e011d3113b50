import House from 'lucide-react-native/icons/house';
import type { ReactNode } from 'react';
import { EmptyState, Screen } from '@/ui';

export function AnalyzeScreen(): ReactNode {
  return (
    <Screen title="Analyze">
      <EmptyState icon={House} title="Analyze your first address." />
    </Screen>
  );
}
