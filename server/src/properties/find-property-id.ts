import { homeKeys, type HomeRecord } from '@flipwright/core/properties';
import type { Services } from '../infra/services';
import { readProperties } from './current-properties';
import { identify } from './store/identify';

/** The stored property that a row describes, matched as an import would match it. Null when there is none. */
export async function findPropertyId(
  services: Services,
  userId: string | null,
  record: HomeRecord,
): Promise<string | null> {
  const asker = { id: 0, ownerId: userId, isSample: false };
  const matches = await identify(services.db.read, asker, [{ ...record, ...homeKeys(record) }]);
  const [property] = await readProperties(
    services,
    userId,
    matches.map((match) => match.propertyId),
  );
  return property?.id ?? null;
}
