import { roundDollars } from '../money';
import { compareComps, type Comp } from './comp';

const BEST_COMP_COUNT = 3;

export function median(values: readonly number[]): number | null {
  const sorted = Float64Array.from(values).sort();
  const [lower, upper] = [sorted[(sorted.length - 1) >> 1], sorted[sorted.length >> 1]];
  return lower === undefined || upper === undefined ? null : (lower + upper) / 2;
}

export function medianPricePerSqft(comps: readonly Pick<Comp, 'pricePerSqft'>[]): number | null {
  return median(comps.map((comp) => comp.pricePerSqft));
}

/** Null with no comps: there is then no ARV, which is not an ARV of $0. */
export function arvFromComps(included: readonly Pick<Comp, 'pricePerSqft'>[], subjectSqft: number): number | null {
  const pricePerSqft = medianPricePerSqft(included);
  return pricePerSqft === null ? null : roundDollars(pricePerSqft * subjectSqft);
}

export function includedComps(comps: readonly Comp[], excludedIds: readonly string[]): Comp[] {
  const excluded = new Set(excludedIds);
  return comps.filter((comp) => !excluded.has(comp.propertyId));
}

export interface RankedComp extends Comp {
  included: boolean;
  isBest: boolean;
}

/** All comps from best to worst, with the top included ones marked Best. */
export function rankComps(comps: readonly Comp[], excludedIds: readonly string[]): RankedComp[] {
  const excluded = new Set(excludedIds);
  let includedSoFar = 0;
  return [...comps].sort(compareComps).map((comp) => {
    const included = !excluded.has(comp.propertyId);
    return { ...comp, included, isBest: included && ++includedSoFar <= BEST_COMP_COUNT };
  });
}
