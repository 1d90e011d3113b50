import Check from 'lucide-react-native/icons/check';
import { Children, createContext, use, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { makeStyles, radius, space, TOUCH_SIZE, useTextScale } from './theme';

const BODY_LINE = 22;

export interface Option<Value> {
  value: Value;
  label: string;
}

export function optionsOf<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}

export interface ChoiceProps<Value, Chosen> extends FieldProps {
  options: readonly Option<Value>[];
  value: Chosen | null;
  onChange(value: Chosen): void;
  disabled?: boolean;
}

interface ChipProps {
  role: 'radio' | 'checkbox';
  label: string;
  isOn: boolean;
  onPress(): void;
  disabled?: boolean;
}

const ChipsFitOneLine = createContext(true);

/** Chips share the width of one line. Once they wrap, each keeps its own width, so none is stretched alone. */
function ChipRow(props: ViewProps): ReactNode {
  const [fitsOneLine, setFitsOneLine] = useState(true);
  return (
    <ChipsFitOneLine value={fitsOneLine && Children.count(props.children) > 1}>
      <Row
        align="stretch"
        wrap
        onLayout={({ nativeEvent }) => setFitsOneLine(nativeEvent.layout.height < 2 * TOUCH_SIZE)}
        {...props}
      />
    </ChipsFitOneLine>
  );
}

function Chip({ label, isOn, ...props }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable
      aria-checked={isOn}
      aria-label={label}
      isFilled={isOn}
      style={[styles.chip, use(ChipsFitOneLine) && styles.growing, isOn && styles.chipOn]}
      {...props}
    >
      {isOn && props.role === 'checkbox' && <Icon shape={Check} tone="accent" size={16} />}
      <Text variant="label" align="center" tone={isOn ? 'accent' : 'ink'} style={isOn && styles.bold}>
        {label}
      </Text>
    </Tappable>
  );
}

/** One of a few options, all in view. */
export function Choice<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: ChoiceProps<Value, NoInfer<Value>>): ReactNode {
  return (
    <Field {...field}>
      <ChipRow role="radiogroup" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isOn={option.value === value}
            onPress={() => onChange(option.value)}
            disabled={disabled}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

export function MultiChoice<Value extends string | number>({
  options,
  value,
  onChange,
  disabled,
  ...field
}: ChoiceProps<Value, NoInfer<Value>[]>): ReactNode {
  const chosen = value ?? [];
  const toggle = (each: Value): void =>
    onChange(chosen.includes(each) ? chosen.filter((other) => other !== each) : [...chosen, each]);
  return (
    <Field {...field}>
      <ChipRow role="group" aria-label={field.label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            isOn={chosen.includes(option.value)}
            onPress={() => toggle(option.value)}
            disabled={disabled}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

/** Switches between views of one screen. */
export function ViewTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value, NoInfer<Value>>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" aria-label={label} gap="none" align="stretch" wrap style={styles.tabs}>
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Tappable
            key={option.value}
            role="tab"
            aria-selected={isOn}
            onPress={() => onChange(option.value)}
            style={[styles.tab, isOn && styles.tabOn]}
          >
            <Text
              variant="label"
              align="center"
              tone={isOn ? 'accent' : 'inkMuted'}
              maxFontSizeMultiplier={1.35}
              style={styles.bold}
            >
              {option.label}
            </Text>
          </Tappable>
        );
      })}
    </Row>
  );
}

/** The box alone, for a row that is a checkbox as a whole. */
export function CheckMark({ isOn }: { isOn: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.checkBox, isOn && styles.checkBoxOn]}>
      {isOn && <Icon shape={Check} tone="onAccent" size={16} />}
    </View>
  );
}

interface CheckboxProps extends FieldProps {
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Checkbox({ label, hidesLabel, hint, error, value, onChange, disabled }: CheckboxProps): ReactNode {
  const styles = useStyles();
  return (
    <Field label={label} hidesLabel error={error}>
      <Tappable
        role="checkbox"
        aria-checked={value}
        aria-label={label}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[styles.checkRow, hidesLabel && styles.checkAlone]}
      >
        <View style={[styles.firstLine, { height: BODY_LINE * useTextScale() }]}>
          <CheckMark isOn={value} />
        </View>
        {!hidesLabel && (
          <Column gap="none" style={{ flexShrink: 1 }}>
            <Text>{label}</Text>
            {hint ? <Text variant="note">{hint}</Text> : null}
          </Column>
        )}
      </Tappable>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minWidth: TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  growing: { flexGrow: 1, paddingHorizontal: space.sm },
  chipOn: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  bold: { fontWeight: '600' },
  tabs: { borderBottomWidth: 1, borderBottomColor: colors.rule },
  tab: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: TOUCH_SIZE,
    paddingHorizontal: space.xs,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  tabOn: { borderBottomColor: colors.accent },
  checkRow: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: (TOUCH_SIZE - BODY_LINE) / 2,
    borderRadius: radius.control,
  },
  firstLine: { justifyContent: 'center' },
  checkAlone: { width: TOUCH_SIZE, justifyContent: 'center' },
  checkBox: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  checkBoxOn: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
