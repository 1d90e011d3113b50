import type { Worksheet } from '@flipwright/core/deals';
import { groupBy, type HomeIdentity } from '@flipwright/core/properties';
import type { Reader } from '../infra/database/database';
import { findRenamedHomes, identityOf } from '../properties/renamed-homes';

/**
 * A later file can give a home another id. Under the old ones, the next search would count the subject's own sale as a
 * comp and bring excluded comps back. No figure depends on an id, so the snapshot reads the same.
 */
export async function withPresentIds(db: Reader, userId: string, worksheet: Worksheet): Promise<Worksheet> {
  const { subject, compSet, excludedCompIds } = worksheet;
  const excluded = new Set(excludedCompIds);
  const homes = compSet.comps
    .filter(({ propertyId }) => excluded.has(propertyId))
    .map((comp): [string, HomeIdentity] => [
      comp.propertyId,
      identityOf({ ...comp, city: null, state: null, zip: null }),
    ]);
  if (subject.propertyId !== null) homes.push([subject.propertyId, identityOf(subject)]);
  const renamings = groupBy(await findRenamedHomes(db, userId, homes), ([, old]) => old);
  const taken = new Set(compSet.comps.map(({ propertyId }) => propertyId));
  const presentIds = new Map<string | null, string>();
  for (const [old, pairs] of renamings) {
    const [present, ...others] = new Set(pairs.map(([id]) => id));
    if (present === undefined || others.length > 0 || taken.has(present)) continue;
    presentIds.set(old, present);
    taken.add(present);
  }
  if (presentIds.size === 0) return worksheet;
  const renamed = <Home extends { propertyId: string | null }>(home: Home): Home => ({
    ...home,
    propertyId: presentIds.get(home.propertyId) ?? home.propertyId,
  });
  return {
    ...worksheet,
    subject: renamed(subject),
    compSet: { ...compSet, comps: compSet.comps.map(renamed) },
    excludedCompIds: excludedCompIds.map((id) => presentIds.get(id) ?? id),
  };
}
