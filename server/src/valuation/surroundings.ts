import type { Bounds } from '@flipwright/core/geo';
import { Appraiser, FARTHEST_MILES, widen, type MarketModel, type PlacedHome } from '@flipwright/core/valuation/model';
import type { Services } from '../infra/services';
import { readSales } from '../properties/read-sales';
import type { Scope } from '../properties/scope';

const NEARER_MILES = [0.35, 0.7, 1.4];

export type MarketAppraiser = Appraiser<MarketModel>;

export async function loadAppraiser(
  services: Services,
  scope: Scope,
  model: MarketModel,
  area: Bounds,
  miles: number,
): Promise<MarketAppraiser> {
  const sales = await readSales(services, scope, { bounds: widen(area, miles), from: model.from, to: scope.asOf });
  return new Appraiser(model, sales, scope.asOf);
}

/** Loads ever farther around a home until it has the sales that it needs, so the cost is the neighborhood's. */
export async function nearestAppraiser(
  home: PlacedHome,
  load: (miles: number) => Promise<MarketAppraiser>,
): Promise<MarketAppraiser> {
  for (const miles of NEARER_MILES) {
    const appraiser = await load(miles);
    if (appraiser.reachMiles(home) <= miles) return appraiser;
  }
  return load(FARTHEST_MILES);
}
