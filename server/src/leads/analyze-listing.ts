import type { CompSet } from '@flipwright/core/comps';
import { listedSubjectOf, valueListing, type ListedSubject, type ValuedListing } from '@flipwright/core/leads';
import type { Services } from '../infra/services';
import { readProperty } from '../properties/read-property';
import { searchComps } from '../properties/search-comps';

interface AnalyzedListing {
  subject: ListedSubject;
  compSet: CompSet;
  home: ValuedListing;
}

/** One listing as the analyzer would show it to the member right now. Null when it is no longer for sale. */
export async function analyzeListing(services: Services, userId: string, id: string): Promise<AnalyzedListing | null> {
  const property = await readProperty(services, userId, { id });
  const subject = property && listedSubjectOf(property, services.clock.today());
  if (!subject) return null;
  const compSet = await searchComps(services, userId, subject);
  return { subject, compSet, home: valueListing(subject, compSet) };
}
