import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { space, useTheme } from './theme';

export function OfflineBanner(): ReactNode {
  const { colors } = useTheme();
  if (useIsOnline()) return null;
  return (
    <Row role="status" justify="center" style={{ backgroundColor: colors.cautionWash, padding: space.sm }}>
      <Icon shape={WifiOff} tone="caution" size={16} />
      <Text variant="label" tone="caution">
        {"You're offline."}
      </Text>
    </Row>
  );
}
