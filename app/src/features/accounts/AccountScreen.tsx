import type { ReactNode } from 'react';
import { Screen, type ScreenProps } from '@/ui';

export function AccountScreen(props: ScreenProps): ReactNode {
  return <Screen backTo="/profile" width="narrow" {...props} />;
}
