import type { Device } from '@flipwright/core/accounts';
import { listDevices, signOutDevice, signOutOtherDevices } from '@flipwright/core/api/account';
import { calendarDateOf, formatDate, formatTimestamp } from '@flipwright/core/calendar';
import Monitor from 'lucide-react-native/icons/monitor';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import { Badge, Button, Column, ListRow, QueryView, Text } from '@/ui';
import { AccountScreen } from './AccountScreen';

function DeviceRow({ device: { id, name, isCurrent, signedInAt, lastSeenAt } }: { device: Device }): ReactNode {
  const isOnline = useIsOnline();
  const signOut = useApiMutation(signOutDevice, { refreshes: [listDevices] });
  const lastUse = isCurrent ? '' : `\nLast used ${formatDate(calendarDateOf(new Date(lastSeenAt)))}`;
  const action = (
    <Button
      kind="quiet"
      label="Sign out"
      spokenLabel={`Sign out ${name}`}
      busy={signOut.isPending}
      disabled={!isOnline}
      onPress={() => signOut.mutate({ id })}
    />
  );
  return (
    <ListRow
      title={name}
      detail={`Since ${formatTimestamp(signedInAt)}${lastUse}`}
      icon={/iOS|Android/.test(name) ? Smartphone : Monitor}
      trailing={isCurrent && <Badge label="This device" mood="accent" />}
      action={!isCurrent && action}
    />
  );
}

export function DevicesScreen(): ReactNode {
  const isOnline = useIsOnline();
  const query = useApiQuery(listDevices, {}, { staleTime: 0 });
  const signOutOthers = useApiMutation(signOutOtherDevices, { refreshes: [listDevices] });
  return (
    <AccountScreen title="Signed-in devices" onRefresh={query.refetch}>
      <QueryView query={query}>
        {({ devices }) => (
          <>
            <Column gap="none">
              {devices.map((device) => (
                <DeviceRow key={device.id} device={device} />
              ))}
            </Column>
            {devices.length > 1 && (
              <Button
                label="Sign out all other devices"
                busy={signOutOthers.isPending}
                disabled={!isOnline}
                onPress={() => signOutOthers.mutate({})}
              />
            )}
            <Text variant="note">
              {devices.length > 1
                ? 'If you do not know one of these, change your password.'
                : 'You are signed in nowhere else.'}
            </Text>
          </>
        )}
      </QueryView>
    </AccountScreen>
  );
}
