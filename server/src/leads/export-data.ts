import { addressLabel } from '@flipwright/core/properties';
import type { Services } from '../infra/services';
import { readProperties } from '../properties/read-property';
import { readHistory } from './history';
import { readSearch } from './searches';

export async function exportData(services: Services, userId: string): Promise<Record<string, unknown>> {
  const history = await readHistory(services.db.read, userId);
  const homes = await readProperties(services, userId, history.keys());
  const addresses = new Map(homes.map((home) => [home.id, addressLabel(home)]));
  return {
    buyBox: (await readSearch(services.db.read, userId))?.box ?? null,
    leads: [...history.values()].map((entry) => ({ ...entry, address: addresses.get(entry.propertyId) ?? null })),
  };
}
