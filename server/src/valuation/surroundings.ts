import type { Bounds, Point } from '@flipwright/core/geo';
import { Appraiser, FARTHEST_MILES, widen, type MarketModel, type PlacedHome } from '@flipwright/core/valuation/model';
import type { Services } from '../infra/services';
import { readSales } from '../properties/read-sales';
import type { Scope } from '../properties/scope';

const NEARER_MILES = [0.5, 1, 2];

export type MarketAppraiser = Appraiser<MarketModel>;

export const spotOf = ({ lat, lng }: Point): Bounds => ({ south: lat, north: lat, west: lng, east: lng });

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

/** Loads ever farther around an area until its home has the sales that it needs, so the cost is the neighborhood's. */
export async function nearestAppraiser(
  home: PlacedHome,
  area: Bounds,
  load: (bounds: Bounds) => Promise<MarketAppraiser>,
): Promise<MarketAppraiser> {
  for (const miles of NEARER_MILES) {
    const bounds = widen(area, miles);
    const appraiser = await load(bounds);
    if (holds(bounds, widen(spotOf(home), appraiser.reachMiles(home)))) return appraiser;
  }
  return load(widen(area, FARTHEST_MILES));
}
