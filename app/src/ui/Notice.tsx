import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { MOODS, radius, space, useIsCramped, useTheme, type Mood } from './theme';

interface NoticeProps {
  title?: string;
  message?: string;
  /** A list under the message. */
  items?: readonly string[];
  mood?: Mood;
  actions?: Omit<ButtonProps, 'kind'>[];
}

export function Notice({ title, message, items = [], mood = 'neutral', actions = [] }: NoticeProps): ReactNode {
  const { tone, wash } = MOODS[mood];
  const isCramped = useIsCramped();
  const shape = mood === 'gain' ? CircleCheck : mood === 'loss' || mood === 'caution' ? CircleAlert : Info;
  return (
    <Row
      role={mood === 'loss' ? 'alert' : 'status'}
      align="flex-start"
      style={{ backgroundColor: useTheme().colors[wash], borderRadius: radius.control, padding: space.md }}
    >
      {!isCramped && <Icon shape={shape} tone={tone} size={19} />}
      <Column gap="xs" grow>
        {title ? (
          <Text variant="label" style={{ fontWeight: '600' }}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="label" style={{ fontWeight: '400' }}>
            {message}
          </Text>
        ) : null}
        {items.map((item, index) => (
          <Row key={index} align="flex-start">
            {items.length > 1 && (
              <Text aria-hidden variant="label" style={{ flexShrink: 0 }}>
                •
              </Text>
            )}
            <Text variant="label" style={{ fontWeight: '400' }}>
              {item}
            </Text>
          </Row>
        ))}
        {actions.length > 0 && (
          <Row wrap gap="none" style={{ marginLeft: -space.sm, marginTop: -space.xs, marginBottom: -space.md }}>
            {actions.map((action) => (
              <Button key={action.label} kind="quiet" {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}
