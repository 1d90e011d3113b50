import { randomUUID } from 'node:crypto';
import { saveDeal } from '@flipwright/core/api/deals';
import { addDays } from '@flipwright/core/calendar';
import { compareComps, compFromSale, defaultFilters } from '@flipwright/core/comps';
import {
  DEFAULT_ASSUMPTIONS,
  newWorksheet,
  rehabAsTotal,
  type Financing,
  type Worksheet,
} from '@flipwright/core/deals';
import { milesBetween } from '@flipwright/core/geo';
import type { Subject } from '@flipwright/core/properties';
import type { TestClient } from './client';

const AS_OF = '2026-06-30';
const PLACE = { lat: 33.41, lng: -111.83 };
const FACTS = { beds: 3, baths: 2, sqft: 1600, lotSqft: 7200, yearBuilt: 1978, homeType: 'single_family' } as const;

export const INVENTED_SUBJECT: Subject = {
  ...PLACE,
  ...FACTS,
  propertyId: 'invented-subject',
  address: '48 Larkspur Way',
  city: 'Mesa',
  state: 'AZ',
  zip: '85201',
  lastSalePrice: 151_000,
  lastSaleDate: '2014-05-20',
  isSample: false,
  isApproximate: false,
  listing: null,
};

/** Takes the invented worksheet's profit to 28,660. */
export const INVENTED_LOAN: Financing = { loanAmount: 216_000, ratePct: 11, points: 2, fees: 1500, interestOnly: true };

/** Their prices lie evenly around $200 per square foot, so any number of them gives an ARV of 320,000. */
export function inventedCompSet(count = 5): Worksheet['compSet'] {
  const comps = Array.from({ length: count }, (_, index) => {
    const reach = 0.002 + (0.009 * index) / count;
    const sale = {
      ...FACTS,
      lat: PLACE.lat + reach * Math.sin(index * 2.4),
      lng: PLACE.lng + reach * Math.cos(index * 2.4),
      propertyId: `invented-comp-${index}`,
      address: `${100 + index * 4} Quillon St`,
      salePrice: 320_000 + (2 * index - count + 1) * Math.floor(40_000 / count),
      saleDate: addDays(AS_OF, -((index * 17) % 170)),
    };
    return compFromSale(INVENTED_SUBJECT, sale, milesBetween(PLACE, sale), AS_OF);
  }).sort(compareComps);
  const appliedFilters = defaultFilters(FACTS.homeType);
  return { asOf: AS_OF, isDated: false, isSample: false, isCovered: true, appliedFilters, comps };
}

/** Purchase 200,000, rehab 40,000, ARV 320,000 from five comps, 4 months and no loan: a profit of 42,400. */
export function inventedWorksheet(changes: Partial<Worksheet> = {}): Worksheet {
  return {
    ...newWorksheet(INVENTED_SUBJECT, inventedCompSet(), DEFAULT_ASSUMPTIONS),
    purchasePrice: 200_000,
    rehab: rehabAsTotal(40_000),
    holdMonths: 4,
    ...changes,
  };
}

export function saveInventedDeal(member: TestClient, changes: Partial<Worksheet> = {}) {
  return member.call(saveDeal, { id: randomUUID(), worksheet: inventedWorksheet(changes) });
}

/** For the phone's tests, which call a helper with the server first. */
export function remoteWorksheet(_server: unknown, changes: Partial<Worksheet> = {}) {
  return inventedWorksheet(changes);
}
