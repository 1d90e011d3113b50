const PLAIN = /^-?\d+(\.\d+)?$/;
const POINT_DECIMAL = /^(?:[1-9]\d{0,2}(?:,\d{3})+|\d*)(?:\.\d*)?(?:e[-+]?\d+)?$/i;
const COMMA_DECIMAL = /^(?:[1-9]\d{0,2}(?:\.\d{3})+|\d*)(?:,\d+)?$/;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
const SUFFIXED = /^(\d+(?:\.\d+)?) ?([km])$/i;

function bareDigits(text: string): string {
  return text.replace(/^(us ?\$|usd|[$¤]) ?| ?(usd|\$)$/gi, '').replace(/(?<=\d)[ '’](?=\d{3}(?!\d))/g, '');
}

/** True for "2,5" and "1.250.000", which only a file with decimal commas holds. */
export function showsDecimalComma(text: string): boolean {
  const digits = bareDigits(text.replace(/^[-−]/, ''));
  return COMMA_DECIMAL.test(digits) && !POINT_DECIMAL.test(digits);
}

function readUnsigned(digits: string, isLarge: boolean, hasDecimalCommas: boolean): number | 'ambiguous' | null {
  if (!/\d/.test(digits)) return null;
  if (EITHER_WAY.test(digits)) {
    if (!isLarge) return Number(digits.replace(',', '.'));
    return digits.includes(',') || hasDecimalCommas ? Number(digits.replace(/[.,]/, '')) : 'ambiguous';
  }
  if (POINT_DECIMAL.test(digits)) return Number(digits.replaceAll(',', ''));
  if (COMMA_DECIMAL.test(digits))
    return isLarge && !hasDecimalCommas ? 'ambiguous' : Number(digits.replaceAll('.', '').replace(',', '.'));
  const [, amount, suffix] = (isLarge && SUFFIXED.exec(digits)) || [];
  return suffix ? Number(amount) * (suffix.toLowerCase() === 'k' ? 1000 : 1_000_000) : null;
}

/**
 * Null for what is not a number. `isLarge` says that the column holds prices or areas, where "1,250" is in the
 * thousands; among baths or degrees it is a fraction.
 */
export function readNumber(text: string, isLarge: boolean, hasDecimalCommas: boolean): number | 'ambiguous' | null {
  if (PLAIN.test(text) && !(isLarge && EITHER_WAY.test(text))) return Number(text);
  const unsigned = text.replace(/^[-−+]|^\((.*)\)$/, '$1');
  const value = readUnsigned(bareDigits(unsigned), isLarge, hasDecimalCommas);
  if (typeof value !== 'number') return value;
  if (!Number.isFinite(value)) return null;
  return /^[-−(]/.test(text) ? -value : value;
}
