export function dot(a: ArrayLike<number>, b: ArrayLike<number>): number {
  let total = 0;
  for (let index = 0; index < a.length; index++) total += a[index]! * b[index]!;
  return total;
}

/** Sorts once, and gives the value at any share of the list. Unknown (NaN) values are left out, and an empty list gives 0. */
export function quantilesOf(values: readonly number[]): (share: number) => number {
  const sorted = new Float64Array(values.filter((value) => !Number.isNaN(value))).sort();
  return (share) => sorted[Math.min(sorted.length - 1, Math.floor(share * sorted.length))] ?? 0;
}

export const quantiles = (values: readonly number[], shares: readonly number[]): number[] =>
  shares.map(quantilesOf(values));
export const quantile = (values: readonly number[], share: number): number => quantilesOf(values)(share);

/** At most `count` items, spread evenly through the list. */
export function evenSample<Item>(items: readonly Item[], count: number): Item[] {
  const share = count / items.length;
  return items.filter((_, index) => Math.floor((index + 1) * share) > Math.floor(index * share));
}

const TAIL_DEGREES = 2;
const LOW_SALE_DOUBT = 2;

/**
 * How much a sale counts, given its miss in standard deviations: Student's t weight. A low price is doubted more
 * than a high one, since wrecks and family deals only ever sell low.
 */
export function trustIn(miss: number): number {
  return (TAIL_DEGREES + 0.5) / (TAIL_DEGREES + miss * miss * (miss < 0 ? LOW_SALE_DOUBT : 1));
}
