import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

/** `share` runs from 0 to 1. */
export function ProgressBar({ label, share }: { label: string; share: number }): ReactNode {
  const { colors } = useTheme();
  const percent = Math.round(100 * Math.min(1, Math.max(0, share)));
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 6, backgroundColor: colors.rule }}
    >
      <View style={{ height: 6, width: `${percent}%`, backgroundColor: colors.accent }} />
    </View>
  );
}
