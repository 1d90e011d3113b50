import { daysBetween, type CalendarDate } from '../calendar';
import { arvFromComps, type CompSet } from '../comps';
import { subjectOf, type Listing, type Property, type Subject } from '../properties';
import type { ValuedListing } from './lead';

const LISTING_LIFE_DAYS = 30;

export type ListedSubject = Subject & { propertyId: string; listing: Listing };

/** Null unless the home is for sale, was seen for sale lately, and has the facts that an analysis needs. */
export function listedSubjectOf(property: Property, today: CalendarDate): ListedSubject | null {
  const { id, listing, isSample } = property;
  if (listing === null || (!isSample && daysBetween(listing.lastSeenOn, today) > LISTING_LIFE_DAYS)) return null;
  const subject = subjectOf(property);
  return subject && { ...subject, propertyId: id, listing };
}

export function valueListing(
  subject: ListedSubject,
  { comps, asOf, isDated }: Pick<CompSet, 'comps' | 'asOf' | 'isDated'>,
): ValuedListing {
  const { propertyId, address, city, state, zip, lat, lng, isSample, listing } = subject;
  const { beds, baths, sqft, lotSqft, yearBuilt, homeType } = subject;
  const [arv, compCount, datedAsOf] = [arvFromComps(comps, sqft), comps.length, isDated ? asOf : null];
  // prettier-ignore
  return {
    propertyId, address, city, state, zip, lat, lng, isSample, listing,
    beds, baths, sqft, lotSqft, yearBuilt, homeType, arv, compCount, datedAsOf,
  };
}
