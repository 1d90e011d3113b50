import { InvalidArgumentError } from 'commander';
import type { z } from 'zod';

/** Reads an option's text, and refuses it with the schema's own message. */
export function flag<T>(schema: z.ZodType<T>, read: (typed: string) => unknown): (typed: string) => T {
  return (typed) => {
    const parsed = schema.safeParse(read(typed));
    if (!parsed.success) throw new InvalidArgumentError(parsed.error.issues[0]?.message ?? '');
    return parsed.data;
  };
}

/** Text from an imported file can hold control characters, which a terminal would obey. */
export function printable(text: string): string {
  return text.replace(/\p{Cc}/gu, ' ');
}
