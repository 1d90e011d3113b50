import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { MOODS, radius, useTheme, type Mood } from './theme';

export function Badge({ label, mood = 'neutral' }: { label: string; mood?: Mood }): ReactNode {
  const { tone, wash } = MOODS[mood];
  return (
    <View
      style={{
        backgroundColor: useTheme().colors[wash],
        borderRadius: radius.control,
        paddingHorizontal: 6,
        paddingVertical: 1,
        maxWidth: '100%',
      }}
    >
      <Text variant="note" tone={tone} style={{ fontWeight: '600' }}>
        {label}
      </Text>
    </View>
  );
}

export function SampleBadge(): ReactNode {
  return <Badge label="Sample data" mood="caution" />;
}
