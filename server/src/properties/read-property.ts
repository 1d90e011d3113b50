import type { Property } from '@flipwright/core/properties';
import type { Services } from '../infra/services';
import { readProperties } from './current-properties';
import { searchAddresses } from './search-addresses';

export { readProperties };

async function idAtAddress(services: Services, userId: string | null, address: string): Promise<string | undefined> {
  const named = (await searchAddresses(services, userId, address)).filter((match) => match.isFull);
  const real = named.filter((match) => !match.isSample);
  const [best, second] = real.length > 0 ? real : named;
  return best && (!second || second.score < best.score) ? best.home.propertyId : undefined;
}

/** By its id, or by an address that names exactly one. Null when there is no such record. */
export async function readProperty(
  services: Services,
  userId: string | null,
  { id, address }: { id?: string; address?: string },
): Promise<Property | null> {
  const wanted = id ?? (await idAtAddress(services, userId, address ?? ''));
  const [property] = wanted ? await readProperties(services, userId, [wanted]) : [];
  return property ?? null;
}
