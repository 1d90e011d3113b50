/**
 * The highest whole number from `low` to `high` that passes a test which, once failed, fails for all above.
 * Searching the real formula, not its algebra, keeps the answer exact although each cost line is rounded.
 */
export function highestPassing(low: number, high: number, passes: (value: number) => boolean): number | null {
  if (high < low || !passes(low)) return null;
  let [passing, failing] = [low, high + 1];
  while (failing - passing > 1) {
    const middle = Math.floor((passing + failing) / 2);
    if (passes(middle)) passing = middle;
    else failing = middle;
  }
  return passing;
}
