import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { Column, optionsOf, Screen, space, useIsWide, ViewTabs, type ScreenProps } from '@/ui';
import { StaffOnly } from './StaffOnly';

const PAGES = optionsOf<string>({
  '/staff/products': 'Products',
  '/staff/people': 'People',
  '/staff/lender': 'Lender',
  '/staff/audit': 'Audit log',
  '/staff/mail': 'Mail',
  '/staff/moderation': 'Moderation',
  '/staff/lead-runs': 'Lead runs',
  '/staff/health': 'Health',
});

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
