import { getSecurity } from '@flipwright/core/api/account';
import { STATE_NAMES, type StateCode } from '@flipwright/core/geo';
import { formatCount } from '@flipwright/core/money';
import { router } from 'expo-router';
import AtSign from 'lucide-react-native/icons/at-sign';
import Bell from 'lucide-react-native/icons/bell';
import Contact from 'lucide-react-native/icons/contact';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorSmartphone from 'lucide-react-native/icons/monitor-smartphone';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { reloadUser, useUser } from '@/api/session';
import { Button, Column, ListRow, Screen, Section, Text } from '@/ui';
import { ConfirmEmailNotice } from './ConfirmEmailNotice';
import { DownloadDataRow } from './DownloadDataRow';
import { INVESTING_LINKS, STAFF_LINKS, type MenuLink } from './menu';
import { signOutHere } from './sign-out';
import { useSendsMail } from './use-sends-mail';

function Links({ title, links }: { title: string; links: MenuLink[] }): ReactNode {
  if (links.length === 0) return null;
  return (
    <Section title={title} gap="none">
      {links.map(({ path, ...row }) => (
        <ListRow key={path} {...row} onPress={() => router.push(path)} />
      ))}
    </Section>
  );
}

export function ProfileScreen(): ReactNode {
  const user = useUser();
  const sendsMail = useSendsMail();
  const security = useApiQuery(getSecurity, {});
  const twoStep = security.data && (security.data.secondFactorOn ? 'On' : 'Off');
  const accountLinks: MenuLink[] = [
    { title: 'Contact details', icon: Contact, path: '/account/details' },
    { title: 'Notifications', icon: Bell, path: '/account/notifications' },
    {
      title: 'Email',
      trailing: security.data?.pendingEmail ? 'Change pending' : undefined,
      icon: AtSign,
      path: '/account/email',
    },
    { title: 'Password', icon: KeyRound, path: '/account/password' },
    { title: 'Two-step sign-in', trailing: twoStep, icon: ShieldCheck, path: '/account/two-step' },
    { title: 'Signed-in devices', icon: MonitorSmartphone, path: '/account/devices' },
  ];

  return (
    <Screen title="Profile" onRefresh={() => Promise.all([reloadUser(), security.refetch()])}>
      <Column gap="xs">
        <Text variant="strong">{user.name}</Text>
        <Text tone="inkMuted">{user.email}</Text>
        <Text variant="note">{`${STATE_NAMES[user.state as StateCode] ?? user.state} · ${formatCount(user.flipsCompleted, 'flip')} done`}</Text>
      </Column>
      {sendsMail && <ConfirmEmailNotice />}
      <Links title="Staff" links={STAFF_LINKS[user.role]} />
      <Links title="Investing" links={INVESTING_LINKS} />
      <Links title="Account" links={accountLinks} />
      <Section title="Your data" gap="none">
        <DownloadDataRow />
        <ListRow title="Delete account" icon={Trash} tone="loss" onPress={() => router.push('/account/delete')} />
      </Section>
      <Button label="Sign out" icon={LogOut} onPress={() => void signOutHere()} />
    </Screen>
  );
}
