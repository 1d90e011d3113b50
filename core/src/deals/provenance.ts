import { formatDate } from '../calendar';
import { wideningNotice } from '../comps';
import { formatNumber } from '../money';
import { addressLabel, HOME_TYPE_LABELS, type Subject } from '../properties';
import type { Worksheet } from './worksheet';

export const APPROXIMATE_NOTICE = 'The home is placed at the center of its ZIP code, so distances are approximate.';

export function dealLabel({ subject }: Worksheet): string {
  return addressLabel(subject) || 'Home with no address';
}

export function usesSampleData({ subject, compSet }: Worksheet): boolean {
  return subject.isSample || compSet.isSample;
}

/** What a reader must know about the data before trusting the figures. */
export function dataNotices(worksheet: Worksheet): string[] {
  const { subject, compSet, filters } = worksheet;
  return [
    usesSampleData(worksheet) && 'Sample data: these homes and sales are invented.',
    compSet.isDated && `Values are as of ${formatDate(compSet.asOf)}, when the sales on record end.`,
    subject.isApproximate && APPROXIMATE_NOTICE,
    compSet.comps.length > 0 && wideningNotice(filters, compSet.appliedFilters),
  ].filter((notice) => typeof notice === 'string');
}

/** "Single family · 3 bd · 2 ba · 1,480 sqft · built 1978" */
export function factsLine({ homeType, beds, baths, sqft, yearBuilt }: Subject): string {
  const facts = [HOME_TYPE_LABELS[homeType], `${beds} bd`, `${baths} ba`, `${formatNumber(sqft)} sqft`];
  return [...facts, ...(yearBuilt === null ? [] : [`built ${yearBuilt}`])].join(' · ');
}
