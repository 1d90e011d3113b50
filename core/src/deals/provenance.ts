import { daysBetween, formatDate, type CalendarDate } from '../calendar';
import { wideningNotice, type CompSet } from '../comps';
import { addressLabel, HOME_TYPE_LABELS, sizeLine, type Subject } from '../properties';
import type { Worksheet } from './worksheet';

export function dealLabel({ subject }: Worksheet): string {
  return addressLabel(subject) || 'Home with no address';
}

export function usesSampleData({ subject, compSet }: Worksheet): boolean {
  return subject.isSample || compSet.isSample;
}

/** Where the search for comps differed from what was asked. */
export function searchNotices({ subject, compSet, filters }: Worksheet): string[] {
  return [
    subject.isApproximate && 'The home is placed at the center of its ZIP code, so distances are approximate.',
    compSet.comps.length > 0 && wideningNotice(filters, compSet.appliedFilters),
  ].filter((notice) => typeof notice === 'string');
}

const FRESH_COMPS_DAYS = 30;

/** A saved deal keeps its comps while the market moves on. Those from dated records say so already. */
export function hasOldComps({ asOf, isDated, comps }: CompSet, today: CalendarDate): boolean {
  return !isDated && comps.length > 0 && daysBetween(asOf, today) > FRESH_COMPS_DAYS;
}

/** What a reader must know about the data before trusting the figures. */
export function dataNotices(worksheet: Worksheet): string[] {
  const { isDated, asOf } = worksheet.compSet;
  return [
    usesSampleData(worksheet) && 'Sample data: these homes and sales are invented.',
    isDated && `Values are as of ${formatDate(asOf)}, when the sales on record end.`,
    ...searchNotices(worksheet),
  ].filter((notice) => typeof notice === 'string');
}

/** "Single family · 3 bd · 2 ba · 1,480 sqft · built 1978" */
export function factsLine(subject: Subject): string {
  const { homeType, yearBuilt } = subject;
  return [HOME_TYPE_LABELS[homeType], sizeLine(subject), yearBuilt && `built ${yearBuilt}`].filter(Boolean).join(' · ');
}
