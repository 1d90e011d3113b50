import type { Role } from '@flipwright/core/accounts';
import Activity from 'lucide-react-native/icons/activity';
import Building from 'lucide-react-native/icons/building';
import Database from 'lucide-react-native/icons/database';
import Flag from 'lucide-react-native/icons/flag';
import Inbox from 'lucide-react-native/icons/inbox';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Percent from 'lucide-react-native/icons/percent';
import Radar from 'lucide-react-native/icons/radar';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Users from 'lucide-react-native/icons/users';
import type { IconShape } from '@/ui';

export interface MenuLink {
  title: string;
  detail?: string;
  trailing?: string;
  icon: IconShape;
  path: string;
}

export const INVESTING_LINKS: MenuLink[] = [
  { title: 'Buy box', detail: 'Where and what you want to buy', icon: Radar, path: '/buy-box' },
  {
    title: 'My assumptions',
    detail: 'The costs and targets behind your deals',
    icon: SlidersHorizontal,
    path: '/assumptions',
  },
  { title: 'Market data', detail: 'The sales and listings behind your comps', icon: Database, path: '/data' },
  { title: 'Community', detail: 'Questions and deals from other investors', icon: MessagesSquare, path: '/community' },
];

const QUEUE: MenuLink = { title: 'Staff queue', icon: Inbox, path: '/staff/queue' };

/** `tab` is the short name, for the tabs on a desktop. */
export const ADMIN_LINKS: (MenuLink & { tab: string })[] = [
  { title: 'Loan products', tab: 'Products', icon: Percent, path: '/staff/products' },
  { title: 'People', tab: 'People', icon: Users, path: '/staff/people' },
  { title: 'Lender details', tab: 'Lender', icon: Building, path: '/staff/lender' },
  { title: 'Moderation', tab: 'Moderation', icon: Flag, path: '/staff/moderation' },
  { title: 'Audit log', tab: 'Audit log', icon: ScrollText, path: '/staff/audit' },
  { title: 'Mail delivery', tab: 'Mail', icon: MailWarning, path: '/staff/mail' },
  { title: 'Lead runs', tab: 'Lead runs', icon: Radar, path: '/staff/lead-runs' },
  { title: 'Server health', tab: 'Health', icon: Activity, path: '/staff/health' },
];

export const STAFF_LINKS: Record<Role, MenuLink[]> = { member: [], expert: [QUEUE], admin: [QUEUE, ...ADMIN_LINKS] };
