import type { SearchSubject } from '@flipwright/core/api/properties';
import { TOWN } from '../../testing/market';
import type { TestServer } from '../../testing/server';
import { removeDataset } from '../remove-dataset';
import { searchComps } from '../search-comps';

export const SUBJECT: SearchSubject = {
  propertyId: null,
  lat: TOWN.lat,
  lng: TOWN.lng,
  beds: 3,
  baths: 2,
  sqft: 1500,
  homeType: 'single_family',
};

export async function compCount({ services }: TestServer, userId: string | null = null) {
  return (await searchComps(services, userId, SUBJECT)).comps.length;
}

export function remove({ services }: TestServer, { id }: { id: number }, ownerId: string | null = null) {
  return services.db.transaction((tx) => removeDataset(services, tx, { id, ownerId }));
}
