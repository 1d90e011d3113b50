import type { Role } from '@flipwright/core/accounts';
import { router, usePathname } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import CircleUser from 'lucide-react-native/icons/circle-user';
import Inbox from 'lucide-react-native/icons/inbox';
import Landmark from 'lucide-react-native/icons/landmark';
import Radar from 'lucide-react-native/icons/radar';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useUser } from '@/api/session';
import { useUnreadMessageCount } from '@/features/loans/use-applications';
import { Icon, makeStyles, radius, space, Tappable, Text, useTextScale, type IconShape } from '@/ui';
import { UnreadCount } from '@/ui/UnreadCount';

interface Destination {
  label: string;
  path: string;
  icon: IconShape;
  /** The screens that belong to it. */
  owns: RegExp;
}

const RAIL_WIDTH = 184;
const TABS: Destination[] = [
  { label: 'Analyze', path: '/', icon: Calculator, owns: /^\/($|analyzer|compare|deal-record|community)/ },
  { label: 'Leads', path: '/leads', icon: Radar, owns: /^\/(leads|buy-box)/ },
  { label: 'Loans', path: '/loans', icon: Landmark, owns: /^\/(loans|eligibility|application)/ },
  { label: 'Profile', path: '/profile', icon: CircleUser, owns: /^\/(profile|account|assumptions|data)/ },
];
const STAFF_QUEUE: Destination = { label: 'Staff queue', path: '/staff/queue', icon: Inbox, owns: /^\/staff\/queue/ };
const ADMIN: Destination = { label: 'Admin', path: '/staff/products', icon: Settings, owns: /^\/staff\/(?!queue)/ };
const RAIL_EXTRAS: Record<Role, Destination[]> = { member: [], expert: [STAFF_QUEUE], admin: [STAFF_QUEUE, ADMIN] };

function open({ path }: Destination): void {
  if (!path.startsWith('/staff') && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

function Tab({ destination, isInRail }: { destination: Destination; isInRail?: boolean }): ReactNode {
  const styles = useStyles();
  const isCurrent = destination.owns.test(usePathname());
  const unreadMessages = useUnreadMessageCount();
  const unread = destination.path === '/loans' ? unreadMessages : 0;
  const tone = isCurrent ? 'accent' : 'inkMuted';
  const style = isInRail
    ? [styles.railTab, isCurrent && styles.railTabOn]
    : [styles.barTab, isCurrent && styles.barTabOn];
  return (
    <Tappable
      role="tab"
      aria-label={unread > 0 ? `${destination.label}, ${unread} unread` : destination.label}
      aria-selected={isCurrent}
      onPress={() => open(destination)}
      style={style}
    >
      <Icon shape={destination.icon} tone={tone} size={22} />
      <Text
        variant={isInRail ? 'body' : 'note'}
        tone={tone}
        maxFontSizeMultiplier={1.3}
        style={isCurrent && styles.bold}
      >
        {destination.label}
      </Text>
      {unread > 0 && (
        <View style={isInRail ? styles.railCount : styles.barCount}>
          <UnreadCount count={unread} />
        </View>
      )}
    </Tappable>
  );
}

export function TabBar(): ReactNode {
  return (
    <View role="navigation">
      <View role="tablist" style={[useStyles().bar, { paddingBottom: useSafeAreaInsets().bottom }]}>
        {TABS.map((tab) => (
          <Tab key={tab.path} destination={tab} />
        ))}
      </View>
    </View>
  );
}

export function NavigationRail(): ReactNode {
  const styles = useStyles();
  const destinations = [...TABS, ...RAIL_EXTRAS[useUser().role]];
  return (
    <View
      role="navigation"
      style={[styles.rail, { width: RAIL_WIDTH * useTextScale(), paddingTop: useSafeAreaInsets().top }]}
    >
      <Text variant="figure" style={styles.wordmark}>
        Flipwright
      </Text>
      <View role="tablist" aria-orientation="vertical" style={{ gap: space.xs }}>
        {destinations.map((destination) => (
          <Tab key={destination.path} destination={destination} isInRail />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderTopColor: colors.rule },
  barTab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    marginTop: -1,
    borderTopWidth: 2,
    borderTopColor: 'transparent',
  },
  barTabOn: { borderTopColor: colors.accent },
  rail: {
    paddingHorizontal: space.md,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderRightColor: colors.rule,
  },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  railCount: { marginLeft: 'auto' },
  barCount: { position: 'absolute', top: 2, left: '50%', marginLeft: 6 },
  railTabOn: { backgroundColor: colors.accentWash },
  wordmark: { flexShrink: 0, paddingHorizontal: space.md, paddingVertical: 20 },
  bold: { fontWeight: '600' },
}));
