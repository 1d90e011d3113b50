import { z } from 'zod';
import { formatNumber } from '../money';

export function textUpTo(max: number): z.ZodString {
  return z.string().max(max, `Use at most ${formatNumber(max)} characters.`);
}

export function requiredText(max: number, whenMissing: string): z.ZodString {
  return textUpTo(max).trim().min(1, whenMissing);
}
export { memoized } from './memoized';
