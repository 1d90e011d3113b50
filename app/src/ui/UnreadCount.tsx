import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { useTheme } from './theme';

/** Whatever holds it says the count to a screen reader. */
export function UnreadCount({ count }: { count: number }): ReactNode {
  const backgroundColor = useTheme().colors.accent;
  return (
    <View aria-hidden style={{ minWidth: 18, paddingHorizontal: 5, borderRadius: 9, backgroundColor }}>
      <Text variant="note" tone="onAccent" align="center" maxFontSizeMultiplier={1.2} style={{ fontWeight: '600' }}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}
