import type { ReactNode } from 'react';
import { Column, Row } from './layout';
import { Text } from './Text';
import { makeStyles, TOUCH_SIZE, type Space } from './theme';

interface SectionProps {
  title: string;
  /** Quiet buttons beside the heading. */
  action?: ReactNode;
  /** `none` for ruled rows, which bring their own padding. */
  gap?: Space;
  children?: ReactNode;
}

export function Section({ title, action, gap = 'md', children }: SectionProps): ReactNode {
  return (
    <Column gap={gap}>
      <Row justify="space-between" gap="none" wrap style={useStyles().heading}>
        <Text variant="heading">{title}</Text>
        {action && <Row gap="none">{action}</Row>}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  heading: { minHeight: TOUCH_SIZE + 1, alignContent: 'center', borderBottomWidth: 1, borderBottomColor: colors.ink },
}));
