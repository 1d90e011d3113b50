import * as api from '@flipwright/core/api/valuation';
import { accessCase } from '../../testing/access-case';
import { TOWN } from '../../testing/market';

const subject = { propertyId: null, lat: TOWN.lat, lng: TOWN.lng };
const facts = { beds: 3, baths: 2, sqft: 1500, lotSqft: null, yearBuilt: null, homeType: 'single_family' } as const;

export const accessCases = [
  accessCase(api.getEstimate, () => ({ subject: { ...subject, ...facts }, plan: { beds: 4, baths: 3, sqft: 1800 } })),
  accessCase(api.findResales, () => ({ subject, propertyIds: ['a-comp'] })),
];
