import type { Bounds, Point } from '@flipwright/core/geo';
import { Appraiser, FARTHEST_MILES, widen, type MarketModel, type PlacedHome } from '@flipwright/core/valuation/model';
import type { Services } from '../infra/services';
import { readSales } from '../properties/read-sales';
import type { Scope } from '../properties/scope';

const NEARER_MILES = [0.5, 1, 2];

export type MarketAppraiser = Appraiser<MarketModel>;

const spotOf = ({ lat, lng }: Point): Bounds => ({ south: lat, north: lat, west: lng, east: lng });

const holds = (outer: Bounds, inner: Bounds): boolean =>
  outer.south <= inner.south && outer.north >= inner.north && outer.west <= inner.west && outer.east >= inner.east;

export async function loadAppraiser(
  services: Services,
  scope: Scope,
  model: MarketModel,
  bounds: Bounds,
): Promise<MarketAppraiser> {
  const sales = await readSales(services, scope, { bounds, from: model.from, to: scope.asOf });
  return new Appraiser(model, sales, scope.asOf);
}

/** Whether an appraiser with the sales in `bounds` has all that the home needs. */
export function isEnough(appraiser: MarketAppraiser, bounds: Bounds, home: PlacedHome): boolean {
  return holds(bounds, widen(spotOf(home), appraiser.reachMiles(home)));
}

/** Loads ever farther around a home until it has the sales that it needs, so the cost is the neighborhood's. */
export async function nearestAppraiser(
  home: PlacedHome,
  load: (bounds: Bounds) => Promise<MarketAppraiser>,
): Promise<MarketAppraiser> {
  for (const miles of NEARER_MILES) {
    const bounds = widen(spotOf(home), miles);
    const appraiser = await load(bounds);
    if (isEnough(appraiser, bounds, home)) return appraiser;
  }
  return load(widen(spotOf(home), FARTHEST_MILES));
}
