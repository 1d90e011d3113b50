import { useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { BLOCK_ON_WEB } from '@/platform/block';
import { textSize } from '@/platform/text-size';
import { Button, type ButtonProps } from './Button';
import { Field, useControlStyles, type FieldProps } from './Field';
import { Icon, type IconShape } from './Icon';
import { Text } from './Text';
import { makeStyles, space, TOUCH_SIZE, useIsCramped, useTheme } from './theme';

export interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'onChange' | 'onChangeText' | 'onBlur' | 'style'> {
  value: string;
  onChange(text: string): void;
  onBlur?(): void;
  icon?: IconShape;
  prefix?: string;
  /** A unit, or a small button. */
  suffix?: ReactNode;
  /** Offered while the field is blank, and fills it in one tap. */
  suggestion?: Pick<ButtonProps, 'label' | 'onPress'>;
  /** With `multiline`: one line high until more is typed. */
  startsShort?: boolean;
  disabled?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  onChange,
  onBlur,
  onFocus,
  icon,
  prefix,
  suffix,
  suggestion,
  startsShort,
  disabled,
  ...input
}: TextFieldProps): ReactNode {
  const control = useControlStyles();
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isCramped = useIsCramped();
  const offer = suggestion && input.value === '' && (
    <View style={!isCramped && styles.suggestion}>
      <Button kind="quiet" {...suggestion} />
    </View>
  );
  return (
    <Field {...{ label, hidesLabel, hint, error }}>
      <View
        style={[control.box, isFocused && control.focused, !!error && control.invalid, disabled && control.disabled]}
      >
        {icon && <Icon shape={icon} tone="inkMuted" />}
        {prefix ? (
          <Text aria-hidden tone="inkMuted" style={styles.affix}>
            {prefix}
          </Text>
        ) : null}
        <View style={styles.slot}>
          <TextInput
            aria-label={label}
            aria-invalid={!!error}
            aria-disabled={disabled}
            editable={!disabled}
            placeholderTextColor={colors.inkMuted}
            onChangeText={onChange}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={() => {
              setIsFocused(false);
              onBlur?.();
            }}
            style={[styles.input, input.multiline ? [styles.multiline, !startsShort && styles.tall] : styles.oneLine]}
            {...input}
          />
        </View>
        {typeof suffix === 'string' ? (
          <Text tone="inkMuted" align="right" style={!isCramped && styles.affix}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
        {!isCramped && offer}
      </View>
      {isCramped && offer}
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  slot: { flex: 1, minWidth: 36, ...BLOCK_ON_WEB },
  // Of a set size and outside any flex box, so that a browser lays out only the field at a keystroke.
  oneLine: { ...Platform.select<object>({ web: { contain: 'size layout', height: '1.4em' } }) },
  input: {
    ...BLOCK_ON_WEB,
    width: '100%',
    minHeight: TOUCH_SIZE,
    padding: 0,
    fontSize: textSize(16),
    fontVariant: ['tabular-nums'],
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  // A phone's field grows with its text by itself.
  multiline: {
    maxHeight: 200,
    paddingVertical: space.md,
    textAlignVertical: 'top',
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
  tall: { minHeight: 96 },
  suggestion: { marginRight: -space.md },
  affix: { flexShrink: 0 },
}));
