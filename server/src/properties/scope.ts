import type { CalendarDate } from '@flipwright/core/calendar';
import { COVERAGE, valuationDate, type CompSet } from '@flipwright/core/comps';
import { hasPoint, type MaybePoint } from '@flipwright/core/geo';
import { isSampleId } from '@flipwright/core/properties';
import type { Services } from '../infra/services';
import { salesNear } from './coverage';
import { visibleDatasets, type VisibleDataset } from './datasets';

/** A set of datasets that may be read together. */
export interface SalesScope {
  /** Equal for equal sets of sales, whoever asks, so it can key a cache or a fitted model. */
  key: string;
  /** The member whose own datasets are in it; null when it holds nothing private. */
  ownerId: string | null;
  datasetIds: number[];
  isSample: boolean;
}

/** What applies to one subject. */
export type Scope = SalesScope & Pick<CompSet, 'asOf' | 'isDated' | 'isCovered'>;

function scopeOver(datasets: readonly VisibleDataset[], isSample: boolean): SalesScope {
  const withSales = datasets.filter((dataset) => dataset.counts.usableSales > 0);
  const ownerId = withSales.find((dataset) => dataset.ownerId !== null)?.ownerId ?? null;
  const datasetIds = withSales.map(({ id }) => id);
  const kind = isSample ? 'sample' : ownerId ? 'member' : 'shared';
  return { key: `${kind}-${datasetIds.join()}`, ownerId, datasetIds, isSample };
}

/** The scopes with sales that a member's subjects can have, or with null, everyone's. */
export async function listScopes(services: Services, userId: string | null): Promise<SalesScope[]> {
  const visible = await visibleDatasets(services, userId);
  const real = visible.filter((dataset) => !dataset.isSample);
  const scopes = [
    scopeOver(
      visible.filter((dataset) => dataset.isSample),
      true,
    ),
    scopeOver(
      real.filter((dataset) => dataset.ownerId === null),
      false,
    ),
    scopeOver(real, false),
  ];
  return [...new Map(scopes.map((scope) => [scope.key, scope])).values()].filter(
    (scope) => scope.datasetIds.length > 0,
  );
}

/**
 * The shared datasets plus, where they cover the subject, the member's own. The sample market serves only its own
 * homes, and typed addresses that nothing real covers.
 */
export async function findScope(
  services: Services,
  userId: string | null,
  subject: MaybePoint & { propertyId?: string | null },
  asOf?: CalendarDate,
): Promise<Scope> {
  return scopeAmong(services, await visibleDatasets(services, userId), subject, asOf);
}

/** `findScope` for many subjects: the visible datasets are read once. */
export async function scopeAmong(
  services: Services,
  visible: readonly VisibleDataset[],
  subject: MaybePoint & { propertyId?: string | null },
  asOf?: CalendarDate,
): Promise<Scope> {
  const near: VisibleDataset[] = [];
  const covering: VisibleDataset[] = [];
  for (const dataset of visible) {
    const count = hasPoint(subject) ? await salesNear(services, dataset, subject) : 0;
    if (count > 0) near.push(dataset);
    if (count >= COVERAGE.sales) covering.push(dataset);
  }
  const isSample = subject.propertyId
    ? isSampleId(subject.propertyId)
    : covering.length > 0 && covering.every((dataset) => dataset.isSample);
  const isOfKind = (dataset: VisibleDataset): boolean => dataset.isSample === isSample;
  const covers = covering.filter(isOfKind);
  // Where nothing covers the subject, even one or two of the member's sales are better than none.
  const usesOwn = (covers.length > 0 ? covers : near).some((dataset) => dataset.ownerId !== null);
  const datasets = visible.filter((dataset) => isOfKind(dataset) && (usesOwn || dataset.ownerId === null));
  const endDates = covers.flatMap((dataset) => dataset.lastSaleDate ?? []);
  return {
    ...scopeOver(datasets, isSample),
    ...valuationDate(endDates, services.clock.today(), asOf),
    isCovered: covers.length > 0,
  };
}
