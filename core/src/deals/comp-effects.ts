import type { Comp } from '../comps';
import { percentOf, roundDollars } from '../money';

type PricedComp = Pick<Comp, 'propertyId' | 'pricePerSqft'>;

function medianOf(count: number, valueAt: (rank: number) => number): number | null {
  return count === 0 ? null : (valueAt((count - 1) >> 1) + valueAt(count >> 1)) / 2;
}

/**
 * For each comp, by id, the comps' ARV if that one alone were toggled: null where no comp would be left.
 * One sort serves all, as a value more or less moves the median by at most one rank.
 */
export function arvsIfToggled(
  comps: readonly PricedComp[],
  excludedIds: readonly string[],
  subjectSqft: number,
): Map<string, number | null> {
  const excluded = new Set(excludedIds);
  const included = comps.filter((comp) => !excluded.has(comp.propertyId));
  const sorted = Float64Array.from(included.map((comp) => comp.pricePerSqft)).sort();
  const at = (rank: number): number => sorted[rank] ?? (rank < 0 ? -Infinity : Infinity);
  const arvs = new Map<string, number | null>();
  for (const { propertyId, pricePerSqft } of comps) {
    const median = excluded.has(propertyId)
      ? medianOf(sorted.length + 1, (rank) => Math.min(at(rank), Math.max(at(rank - 1), pricePerSqft)))
      : medianOf(sorted.length - 1, (rank) => (at(rank) < pricePerSqft ? at(rank) : at(rank + 1)));
    arvs.set(propertyId, median === null ? null : roundDollars(median * subjectSqft));
  }
  return arvs;
}

/** Of all the costs only selling follows the ARV, so the change does not depend on the price, rehab or loan. */
export function profitChange(fromArv: number, toArv: number, sellingPct: number): number {
  return toArv - percentOf(toArv, sellingPct) - (fromArv - percentOf(fromArv, sellingPct));
}
