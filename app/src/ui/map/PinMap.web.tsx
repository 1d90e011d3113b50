import { lazy, Suspense, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '../theme';
import type { PinMapProps } from './types';

// If its code cannot be fetched, the screen goes on without a map.
const LeafletMap = lazy<(props: PinMapProps) => ReactNode>(() =>
  import('./LeafletMap').catch(() => ({ default: () => null })),
);

export const CAN_SHOW_MAP: boolean = true;

export function PinMap(props: PinMapProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ height: props.height, backgroundColor: colors.wash, borderWidth: 1, borderColor: colors.rule }}>
      <Suspense>
        <LeafletMap {...props} />
      </Suspense>
    </View>
  );
}
