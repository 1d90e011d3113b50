import { roundDollars } from './round';

const AMOUNT = /^([1-9]\d{0,2}(?:,\d{3})+|[1-9]\d{0,2}(?:\s\d{3})+|\d*)(?:\.(\d*))?\s*([km])?$/i;
const SUFFIX_EXPONENTS: Record<string, number> = { k: 3, m: 6 };

/** Reads a number as people type it ("1,480", "250 000", "1.2m"). Anything else is null, never a cut-off number. */
export function parseNumber(text: string): number | null {
  const [, whole = '', fraction = '', suffix = ''] = AMOUNT.exec(text.trim()) ?? [];
  if (whole === '' && fraction === '') return null;
  const value = Number(`0${whole.replace(/\D/g, '')}.${fraction}0e${SUFFIX_EXPONENTS[suffix.toLowerCase()] ?? 0}`);
  return Number.isFinite(value) ? value : null;
}

/** Reads whole dollars. "250.000" is refused: it is 250 to some people and 250,000 to others. */
export function parseMoney(text: string): number | null {
  const digits = text.trim().replace(/^\$\s*/, '');
  if (/^\d{1,3}\.\d{3}$/.test(digits)) return null;
  const amount = parseNumber(digits);
  return amount === null ? null : roundDollars(amount);
}
