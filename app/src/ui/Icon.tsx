import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useTextScale, useTheme, type Tone } from './theme';

export type IconShape = LucideIcon;

const MAX_SCALE = 1.25;

export const Icon = memo(function Icon({
  shape: Shape,
  tone = 'ink',
  size = 20,
}: {
  shape: IconShape;
  tone?: Tone;
  size?: number;
}): ReactNode {
  return (
    <View aria-hidden>
      <Shape color={useTheme().colors[tone]} size={size * Math.min(useTextScale(), MAX_SCALE)} strokeWidth={1.75} />
    </View>
  );
});
