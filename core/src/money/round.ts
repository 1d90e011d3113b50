/** Whole dollars, halves away from zero. The nudge absorbs float error: 0.7 × 330,000 is 230,999.99…. */
export function roundDollars(amount: number): number {
  const rounded = Math.round(Math.abs(amount) + 1e-7);
  return amount < 0 && rounded !== 0 ? -rounded : rounded;
}

/** `percent` is written as people say it: 11 means 11%. */
export function percentOf(amount: number, percent: number): number {
  return roundDollars((amount * percent) / 100);
}

/** For a limit, which rounding up would exceed. */
export function floorDollars(amount: number): number {
  return Math.floor(amount + 1e-7);
}

export function sum(amounts: readonly number[]): number {
  return amounts.reduce((total, amount) => total + amount, 0);
}
