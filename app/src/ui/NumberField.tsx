import { formatNumber, parseMoney, parseNumber } from '@flipwright/core/money';
import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** Null when blank, and NaN while the text is not a number, which no schema accepts. */
  value: number | null;
  onChange(value: number | null): void;
  kind?: 'money' | 'decimal' | 'whole';
  /** For a value that cannot be null: what a blank field means. That value is shown as the placeholder. */
  blankMeans?: number;
}

/** The text stays as typed until the field is left, so the caret never jumps. */
export function NumberField({
  value,
  onChange,
  onBlur,
  kind = 'decimal',
  blankMeans,
  error,
  ...field
}: NumberFieldProps): ReactNode {
  const isMoney = kind === 'money';
  const [typed, setTyped] = useState<string | null>(null);
  const read = (text: string): number | null =>
    text.trim() === '' ? (blankMeans ?? null) : ((isMoney ? parseMoney : parseNumber)(text) ?? NaN);
  const isUnreadable = Number.isNaN(value);
  const formatted =
    value === null || value === blankMeans || isUnreadable ? '' : isMoney ? formatNumber(value) : String(value);
  // A value that was changed from outside replaces the typed text.
  const text = typed !== null && Object.is(read(typed), value) ? typed : formatted;
  const advice = isMoney
    ? 'Enter an amount like 250,000 or 250k.'
    : `Enter a number like ${kind === 'whole' ? '6' : '2.5'}.`;

  return (
    <TextField
      value={text}
      onChange={(next) => {
        setTyped(next);
        onChange(read(next));
      }}
      onBlur={() => {
        if (!isUnreadable) setTyped(null);
        onBlur?.();
      }}
      error={isUnreadable && text !== '' ? advice : error}
      prefix={isMoney ? '$' : undefined}
      placeholder={blankMeans === undefined ? undefined : String(blankMeans)}
      inputMode={kind === 'whole' ? 'numeric' : 'decimal'}
      autoComplete="off"
      {...field}
    />
  );
}
