import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';
import { makeStyles, radius, space, TOUCH_SIZE } from './theme';

export interface FieldProps {
  label: string;
  /** The label is still read out. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string;
}

/** A control between its label and its hint or error. */
export function Field({ label, hidesLabel, hint, error, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      {!hidesLabel && (
        <Text variant="label" tone="inkMuted">
          {label}
        </Text>
      )}
      {children}
      {error ? (
        <Text variant="note" tone="loss" role="alert">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="note">{hint}</Text>
      ) : null}
    </Column>
  );
}

export const useControlStyles = makeStyles((colors) => ({
  box: {
    minHeight: TOUCH_SIZE + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.loss, outlineColor: colors.loss },
  disabled: { backgroundColor: colors.wash, borderColor: colors.rule },
}));
