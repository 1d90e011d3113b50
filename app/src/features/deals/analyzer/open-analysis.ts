import { getAssumptions, type Deal } from '@flipwright/core/api/deals';
import { defaultFilters } from '@flipwright/core/comps';
import { DEFAULT_ASSUMPTIONS, newWorksheet, rehabAsTotal } from '@flipwright/core/deals';
import { costSchema, priceSchema } from '@flipwright/core/money';
import type { Subject } from '@flipwright/core/properties';
import { apiQuery, queryClient } from '@/api/queries';
import { roughStart } from './rough-start';
import { fetchComps, noComps } from './search-comps';
import { createAnalyzerStore, type AnalyzerStore } from './store';

/** The analyzer's link. It names a saved deal, a property, or an address as typed. */
export type AnalyzerLink = Partial<
  Record<'dealId' | 'propertyId' | 'address' | 'purchase' | 'rehab' | 'map' | 'start', string>
>;

export function openDeal({ id, version, worksheet }: Deal): AnalyzerStore {
  return createAnalyzerStore(worksheet, { saved: { id, version } });
}

/** Opens even when the comps cannot be had. */
export async function openSubject(subject: Subject, link: AnalyzerLink): Promise<AnalyzerStore> {
  const request = { subject, filters: defaultFilters(subject.homeType) };
  const [compSet, assumptions] = await Promise.all([
    fetchComps(request).catch(() => null),
    queryClient.fetchQuery(apiQuery(getAssumptions, {})).catch(() => null),
  ]);
  const worksheet = newWorksheet(subject, compSet ?? noComps(request), assumptions ?? DEFAULT_ASSUMPTIONS);
  worksheet.purchasePrice = priceSchema.safeParse(Number(link.purchase ?? worksheet.purchasePrice)).data ?? null;
  worksheet.rehab = rehabAsTotal(costSchema.safeParse(Number(link.rehab)).data ?? 0);
  if (link.start === 'rough') Object.assign(worksheet, roughStart(worksheet));
  return createAnalyzerStore(worksheet, { search: compSet ? null : { request, hasFailed: true } });
}
