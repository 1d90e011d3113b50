import { createContext, use, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type IconShape } from './Icon';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, radius, space, TOUCH_SIZE, useTheme, type Tone } from './theme';

type Kind = 'primary' | 'secondary' | 'quiet' | 'danger';
const TONES: Record<Kind, Tone> = { primary: 'onAccent', secondary: 'accent', quiet: 'accent', danger: 'loss' };

export interface ButtonProps {
  label: string;
  onPress(): void;
  kind?: Kind;
  icon?: IconShape;
  busy?: boolean;
  disabled?: boolean;
  /** Takes the room that is left in a row. */
  grow?: boolean;
  /** What a screen reader says, where the label alone is unclear. */
  spokenLabel?: string;
}

/** Set by a footer, for those of its buttons that do not say `grow` themselves. */
export const ButtonsFill = createContext(false);

export function Button({
  label,
  onPress,
  kind = 'secondary',
  icon,
  busy,
  disabled,
  grow,
  spokenLabel,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONES[kind];
  const fills = grow ?? (kind !== 'quiet' && use(ButtonsFill));
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => busy || onPress()}
      isFilled={kind === 'primary'}
      style={[styles.button, styles[kind], fills && styles.grow]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[tone]} />
      ) : (
        icon && <Icon shape={icon} tone={tone} size={18} />
      )}
      <Text variant={kind === 'quiet' ? 'label' : 'strong'} tone={tone} align="center">
        {label}
      </Text>
    </Tappable>
  );
}

type IconButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled'> & { icon: IconShape; tone?: Tone };

export function IconButton({ label, icon, tone = 'accent', ...props }: IconButtonProps): ReactNode {
  return (
    <Tappable aria-label={label} style={useStyles().iconOnly} {...props}>
      <Icon shape={icon} tone={tone} size={22} />
    </Tappable>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.accent },
  danger: { borderWidth: 1, borderColor: colors.loss },
  quiet: { paddingHorizontal: space.sm },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: space.sm },
  iconOnly: { width: TOUCH_SIZE, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
}));
