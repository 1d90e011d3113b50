import { calendarDateSchema, formatDate } from '@flipwright/core/calendar';
import { useState, type ReactNode } from 'react';
import { TextField, type TextFieldProps } from './TextField';

interface DateFieldProps extends Omit<TextFieldProps, 'value' | 'onChange'> {
  /** A calendar date; null when blank; otherwise the text as typed, which no date schema accepts. */
  value: string | null;
  onChange(value: string | null): void;
}

const isDate = (text: string | null): text is string => calendarDateSchema.safeParse(text).success;

function read(text: string): string | null {
  const [, month, day, year] =
    /^(\d{1,2})[/.-](\d{1,2})[/.-](\d{4})$/.exec(text.trim()) ?? /^(\d\d)(\d\d)(\d{4})$/.exec(text.trim()) ?? [];
  return month && day ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}` : text.trim() || null;
}

/** Typed month first. The date that was understood is spelled out beneath. */
export function DateField({ value, onChange, hint, error, ...field }: DateFieldProps): ReactNode {
  const [typed, setTyped] = useState('');
  const formatted = isDate(value) ? `${value.slice(5, 7)}/${value.slice(8)}/${value.slice(0, 4)}` : (value ?? '');
  return (
    <TextField
      value={read(typed) === value ? typed : formatted}
      onChange={(text) => {
        setTyped(text);
        onChange(read(text));
      }}
      placeholder="MM/DD/YYYY"
      keyboardType="numbers-and-punctuation"
      hint={isDate(value) ? formatDate(value) : hint}
      error={error && !isDate(value) ? 'Enter a date as MM/DD/YYYY.' : error}
      {...field}
    />
  );
}
