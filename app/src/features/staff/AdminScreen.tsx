import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { ADMIN_LINKS } from '@/features/accounts/menu';
import { Column, Screen, space, useIsWide, ViewTabs, type ScreenProps } from '@/ui';
import { StaffOnly } from './StaffOnly';

const PAGES = ADMIN_LINKS.map(({ path, tab }) => ({ value: path, label: tab }));

/** On a desktop, tabs lead from each admin screen to the others. */
export function AdminScreen({ pinned, ...screen }: ScreenProps): ReactNode {
  const path = usePathname();
  const isWide = useIsWide();
  const top = (isWide || pinned) && (
    <Column style={{ paddingBottom: space.sm }}>
      {isWide && <ViewTabs label="Administration" options={PAGES} value={path} onChange={(to) => router.replace(to)} />}
      {pinned}
    </Column>
  );
  return (
    <StaffOnly isForAdmins>
      <Screen backTo={isWide ? undefined : '/profile'} pinned={top} {...screen} />
    </StaffOnly>
  );
}
