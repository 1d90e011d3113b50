import type { ReactNode } from 'react';
import { Column, ProgressBar, Row, Text } from '@/ui';

export function Working({ label, share }: { label: string; share: number }): ReactNode {
  return (
    <Column gap="sm">
      <Row justify="space-between">
        <Text variant="label" role="status" numberOfLines={1}>
          {label}
        </Text>
        <Text variant="label" tone="inkMuted" style={{ flexShrink: 0 }}>
          {Math.round(100 * share)}%
        </Text>
      </Row>
      <ProgressBar label={label} share={share} />
    </Column>
  );
}
