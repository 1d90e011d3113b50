import { useRef, useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { NumberField, type NumberFieldProps } from './NumberField';

interface LiveNumberFieldProps<Value> extends Omit<NumberFieldProps, 'value' | 'onChange' | 'onBlur' | 'error'> {
  schema: z.ZodType<Value>;
  value: Value;
  onChange(value: Value): void;
}

/**
 * For a figure that takes effect as it is typed. What the schema refuses stays in the field with its message, and the
 * figure goes back to what it was before the edit: the "25" on the way to "25o000" must not be left in effect.
 */
export function LiveNumberField<Value extends number | null>({
  schema,
  value,
  onChange,
  ...field
}: LiveNumberFieldProps<Value>): ReactNode {
  const edit = useRef<{ from: Value; to: Value } | null>(null);
  const [refused, setRefused] = useState<{ typed: number | null; over: Value; message?: string } | null>(null);
  const shown = refused?.over === value ? refused : null;
  const change = (typed: number | null): void => {
    const from = edit.current?.to === value ? edit.current.from : value;
    const parsed = schema.safeParse(typed);
    const to = parsed.success ? parsed.data : from;
    edit.current = { from, to };
    setRefused(parsed.success ? null : { typed, over: from, message: parsed.error.issues[0]?.message });
    if (to !== value) onChange(to);
  };
  return (
    <NumberField
      value={shown ? shown.typed : value}
      onChange={change}
      onBlur={() => (edit.current = null)}
      error={shown?.message}
      {...field}
    />
  );
}
