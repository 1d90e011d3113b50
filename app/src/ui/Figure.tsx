import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';
import { useIsCramped, useIsNarrow, type Tone } from './theme';

interface FigureProps {
  label: string;
  value: string;
  note?: string;
  tone?: Tone;
  isSmall?: boolean;
  align?: 'left' | 'right';
  /** Names the value for tests. */
  testID?: string;
}

/** A headline number under its label. */
export function Figure({ label, value, note, tone, isSmall, testID, ...props }: FigureProps): ReactNode {
  // Figures then wrap, and each starts a line.
  const align = useIsCramped() ? undefined : props.align;
  const isNarrow = useIsNarrow();
  return (
    <Column gap="none" style={{ flexShrink: 1 }}>
      <Text variant="note" align={align}>
        {label}
      </Text>
      <Text
        variant={isSmall ? 'strong' : isNarrow ? 'narrowFigure' : 'figure'}
        tone={tone}
        align={align}
        testID={testID}
      >
        {value}
      </Text>
      {note ? (
        <Text variant="note" align={align}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
