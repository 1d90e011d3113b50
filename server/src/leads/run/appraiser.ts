import { addMonths } from '@flipwright/core/calendar';
import { defaultFilters, saleFinderOver, selectComps, WIDENED_MONTHS, type SaleFinder } from '@flipwright/core/comps';
import { hasPoint } from '@flipwright/core/geo';
import { listedSubjectOf, valueListing, type ValuedListing } from '@flipwright/core/leads';
import type { Property } from '@flipwright/core/properties';
import type { Services } from '../../infra/services';
import { visibleDatasets } from '../../properties/datasets';
import { readSales } from '../../properties/read-sales';
import { scopeAmong, type Scope } from '../../properties/scope';
import { saleFinder } from '../../properties/search-comps';

/** Values many listings as one owner sees them. It gives null for a home that cannot be a lead. */
export async function openAppraiser(
  services: Services,
  ownerId: string | null,
): Promise<(property: Property) => Promise<ValuedListing | null>> {
  const today = services.clock.today();
  const visible = await visibleDatasets(services, ownerId);
  const real = visible.filter((dataset) => !dataset.isSample);
  const finders = new Map<string, SaleFinder>();

  async function finderInMemory(scope: Scope): Promise<SaleFinder> {
    const key = `${scope.key} ${scope.asOf}`;
    const window = { from: addMonths(scope.asOf, -WIDENED_MONTHS), to: scope.asOf };
    const finder = finders.get(key) ?? saleFinderOver(await readSales(services, scope, window));
    finders.set(key, finder);
    return finder;
  }

  return async (property) => {
    const subject = listedSubjectOf(property, today);
    if (!subject) return null;
    if (subject.isSample && (await scopeAmong(services, real, { ...subject, propertyId: null })).isCovered) return null;
    const scope = await scopeAmong(services, visible, subject);
    if (!hasPoint(subject)) return valueListing(subject, { ...scope, comps: [] });
    // A member's files touch a few neighborhoods, which is too little to repay loading a year of every market's sales.
    const finder = ownerId === null ? await finderInMemory(scope) : saleFinder(services, scope, subject);
    const { comps } = await selectComps(subject, defaultFilters(subject.homeType), scope.asOf, finder);
    return valueListing(subject, { comps, asOf: scope.asOf, isDated: scope.isDated });
  };
}
