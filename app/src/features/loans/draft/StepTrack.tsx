import { APPLICATION_STEPS } from '@flipwright/core/loans';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row, space, Tappable, Text, useIsWide, useTheme } from '@/ui';

export function StepTrack({ current, onOpen }: { current: number; onOpen(index: number): void }): ReactNode {
  const { colors } = useTheme();
  const isWide = useIsWide();
  return (
    <Column gap="none" style={{ marginTop: -space.md }}>
      <Row gap="xs">
        {APPLICATION_STEPS.map(({ name, title }, index) => (
          <Tappable
            key={name}
            aria-label={`Step ${index + 1}: ${title}`}
            aria-current={index === current && 'step'}
            onPress={() => onOpen(index)}
            style={{ flex: 1, justifyContent: 'center', gap: space.xs }}
          >
            <View style={{ height: 4, backgroundColor: index <= current ? colors.accent : colors.rule }} />
            {isWide && <Text variant="note">{title}</Text>}
          </Tappable>
        ))}
      </Row>
      <Row justify="space-between" align="baseline" wrap style={!isWide && { marginTop: -space.xs }}>
        <Text variant="figure" role="heading" aria-level={2}>
          {APPLICATION_STEPS[current]?.title}
        </Text>
        <Text variant="note">{`Step ${current + 1} of ${APPLICATION_STEPS.length}`}</Text>
      </Row>
    </Column>
  );
}
