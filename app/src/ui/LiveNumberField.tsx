import { useState, type ReactNode } from 'react';
import type { z } from 'zod';
import { NumberField, type NumberFieldProps } from './NumberField';

interface LiveNumberFieldProps<Value> extends Omit<NumberFieldProps, 'value' | 'onChange' | 'error'> {
  schema: z.ZodType<Value>;
  value: Value;
  onChange(value: Value): void;
}

/** For a figure that takes effect as it is typed. What the schema refuses stays in the field, with its message. */
export function LiveNumberField<Value extends number | null>({
  schema,
  value,
  onChange,
  ...field
}: LiveNumberFieldProps<Value>): ReactNode {
  const [refused, setRefused] = useState<{ typed: number | null; over: Value; message?: string } | null>(null);
  const shown = refused?.over === value ? refused : null;
  const change = (typed: number | null): void => {
    const parsed = schema.safeParse(typed);
    setRefused(parsed.success ? null : { typed, over: value, message: parsed.error.issues[0]?.message });
    if (parsed.success) onChange(parsed.data);
  };
  return <NumberField value={shown ? shown.typed : value} onChange={change} error={shown?.message} {...field} />;
}
