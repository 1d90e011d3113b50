import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH_SIZE, useTheme } from './theme';

interface TappableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  /** For a control with a fill of its own, which fades when pressed. */
  isFilled?: boolean;
}

const TOGGLE_ROLES: unknown[] = ['checkbox', 'radio', 'switch', 'tab', 'option'];

/** Whatever can be tapped: large enough for a thumb, and visibly pressed. */
export function Tappable({ style, isFilled, disabled, role = 'button', onPress, ...props }: TappableProps): ReactNode {
  const { colors } = useTheme();
  // On the web only buttons answer the space bar by themselves.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onPress={() => onPress()}
      {...(TOGGLE_ROLES.includes(role) && { onKeyDown })}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        { minHeight: TOUCH_SIZE },
        style,
        (pressed || hovered) && (isFilled ? { opacity: pressed ? 0.75 : 0.92 } : { backgroundColor: colors.wash }),
        disabled && { opacity: 0.45 },
      ]}
      {...props}
    />
  );
}
