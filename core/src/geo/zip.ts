import { z } from 'zod';

/** Five digits, from ZIP+4 or from a spreadsheet that dropped the leading zeros. */
export function parseZip(text: string): string | null {
  const [, short, long] = /^(?:(\d{3,5})(?:\.0|[- ]\d{4})?|(\d{4,5})\d{4})$/.exec(text.trim()) ?? [];
  return (short ?? long)?.padStart(5, '0') ?? null;
}

export const zipSchema = z
  .string()
  .overwrite((text) => parseZip(text) ?? text)
  .regex(/^\d{5}$/, 'Enter a five-digit ZIP code.');
