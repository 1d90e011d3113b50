const wholeNumber = new Intl.NumberFormat('en-US', { maximumFractionDigits: 0 });
const MINUS = '−';
/** Stands where a figure cannot be worked out yet. */
export const NO_FIGURE = '—';

export function formatNumber(value: number): string {
  return wholeNumber.format(value);
}

export function formatMoney(dollars: number): string {
  return `${dollars <= -0.5 ? MINUS : ''}$${formatNumber(Math.abs(dollars))}`;
}

export function formatSignedMoney(dollars: number): string {
  return `${dollars >= 0.5 ? '+' : ''}${formatMoney(dollars)}`;
}

/** For map pins and axes: $248K, $1.25M. */
export function formatMoneyShort(dollars: number): string {
  const size = Math.abs(dollars);
  if (size < 999.5) return formatMoney(dollars);
  const digits = size < 999_500 ? `${Math.round(size / 1000)}K` : `${Number((size / 1_000_000).toFixed(2))}M`;
  return `${dollars < 0 ? MINUS : ''}$${digits}`;
}

/** A return on no invested cash is null, and reads "n/a". */
export function formatPercent(percent: number | null, decimals = 1): string {
  if (percent === null) return 'n/a';
  const digits = Math.abs(percent).toFixed(decimals);
  return `${percent < 0 && Number(digits) !== 0 ? MINUS : ''}${digits}%`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

/** "$12,600 loss" */
export function formatOutcome(profit: number): string {
  return `${formatMoney(Math.abs(profit))} ${profit < 0 ? 'loss' : 'profit'}`;
}
