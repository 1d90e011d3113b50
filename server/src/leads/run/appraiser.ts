import { defaultFilters, selectComps } from '@flipwright/core/comps';
import { hasPoint } from '@flipwright/core/geo';
import { listedSubjectOf, valueListing, type ValuedListing } from '@flipwright/core/leads';
import type { Property } from '@flipwright/core/properties';
import type { Services } from '../../infra/services';
import { visibleDatasets } from '../../properties/datasets';
import { scopeAmong } from '../../properties/scope';
import { saleFinder } from '../../properties/search-comps';

/** Values listings as one owner sees them. It gives null for a home that cannot be a lead. */
export async function openAppraiser(
  services: Services,
  ownerId: string | null,
): Promise<(property: Property) => Promise<ValuedListing | null>> {
  const today = services.clock.today();
  const visible = await visibleDatasets(services, ownerId);
  const real = visible.filter((dataset) => !dataset.isSample);

  return async (property) => {
    const subject = listedSubjectOf(property, today);
    if (!subject) return null;
    if (subject.isSample && (await scopeAmong(services, real, { ...subject, propertyId: null })).isCovered) return null;
    const scope = await scopeAmong(services, visible, subject);
    if (!hasPoint(subject)) return valueListing(subject, { ...scope, comps: [] });
    const { comps } = await selectComps(
      subject,
      defaultFilters(subject.homeType),
      scope.asOf,
      saleFinder(services, scope, subject),
    );
    return valueListing(subject, { comps, asOf: scope.asOf, isDated: scope.isDated });
  };
}
