import { findComps, getProperty, searchSubjectSchema } from '@flipwright/core/api/properties';
import { calendarDateOf } from '@flipwright/core/calendar';
import { scoreComp, type CompSet } from '@flipwright/core/comps';
import { addressLabel, type Property, type Subject } from '@flipwright/core/properties';
import { call } from '@/api/client';
import type { AnalyzerStore, CompSearch } from './store';

export const DATA_UNAVAILABLE = 'Property data unavailable, try again';

export function fetchComps({ subject, filters }: CompSearch): Promise<CompSet> {
  return call(findComps, { subject: searchSubjectSchema.parse(subject), filters });
}

/** Stands in while the comps cannot be had, so that an ARV and comps can still be typed. */
export function noComps({ subject, filters }: CompSearch): CompSet {
  return {
    asOf: calendarDateOf(new Date()),
    isDated: false,
    isSample: subject.isSample,
    isCovered: false,
    appliedFilters: filters,
    comps: [],
  };
}

function takeComps({ worksheet, change }: AnalyzerStore, search: CompSearch, compSet: CompSet): void {
  const typedComps = worksheet.typedComps.map((comp) => ({
    ...comp,
    score: scoreComp(search.subject, comp, compSet.asOf),
  }));
  change({ ...search, compSet, typedComps });
}

/** The facts, filters and comps change together, so the figures never mix an old search with a new one. */
export async function searchAgain(store: AnalyzerStore, changes: Partial<CompSearch> = {}): Promise<void> {
  const { subject, filters } = store.progress.search?.request ?? store.worksheet;
  const request = { subject, filters, ...changes };
  store.update({ search: { request, hasFailed: false } });
  const compSet = await fetchComps(request).catch(() => null);
  if (store.progress.search?.request !== request) return;
  // New facts are kept even with no answer; the old home's comps are not.
  if (compSet || request.subject !== store.worksheet.subject) takeComps(store, request, compSet ?? noComps(request));
  store.update({ search: compSet ? null : { request, hasFailed: true } });
}

/** The records may have gained the home since it was typed in, or know it by a new id. */
async function recordOf(subject: Subject): Promise<Property | null> {
  const byId = subject.propertyId && (await call(getProperty, { id: subject.propertyId }).catch(() => null));
  if (byId) return byId;
  const byAddress = await call(getProperty, { address: addressLabel(subject) }).catch(() => null);
  return byAddress?.isSample === subject.isSample ? byAddress : null;
}

/** The facts stay, as the member may have corrected them. */
export async function refreshComps(store: AnalyzerStore): Promise<void> {
  const { subject } = store.worksheet;
  const record = await recordOf(subject);
  if (record)
    store.change({
      subject: {
        ...subject,
        // Without it, the home's own sale would be one of its comps.
        propertyId: record.id,
        listing: record.listing,
        lastSalePrice: record.lastSalePrice,
        lastSaleDate: record.lastSaleDate,
      },
    });
  await searchAgain(store);
}
