import type { ListedZip } from '@flipwright/core/api/leads';
import { hasPoint } from '@flipwright/core/geo';
import type { ValuedListing } from '@flipwright/core/leads';
import { groupBy } from '@flipwright/core/properties';
import { inArray } from 'drizzle-orm';
import type { UserContext } from '../infra/http/route';
import { leadScopes } from './schema';
import { SHARED_KEY } from './scopes';

const SUGGESTION_COUNT = 8;

/** The busiest ZIP codes of each state, busiest first. */
export function busiestZips(homes: readonly ValuedListing[]): ListedZip[] {
  const zips = [...groupBy(homes, (home) => home.zip)].flatMap(([zip, inZip]): ListedZip[] => {
    const real = inZip.filter((home) => !home.isSample);
    const listed = real.length > 0 ? real : inZip;
    const shown = listed.find(hasPoint) ?? listed[0];
    if (zip === null || !shown) return [];
    const center = hasPoint(shown) ? { lat: shown.lat, lng: shown.lng } : null;
    return [
      { zip, city: shown.city, state: shown.state, center, listingCount: listed.length, isSample: shown.isSample },
    ];
  });
  const byCount = (a: ListedZip, b: ListedZip): number => b.listingCount - a.listingCount;
  const byState = groupBy(zips.sort(byCount), (zip) => zip.state);
  return [...byState.values()].flatMap((inState) => inState.slice(0, SUGGESTION_COUNT)).sort(byCount);
}

export async function suggestZips({ db, user }: UserContext): Promise<{ zips: ListedZip[] }> {
  const scopes = await db.read
    .select()
    .from(leadScopes)
    .where(inArray(leadScopes.key, [SHARED_KEY, user.id]));
  const ranked = scopes.flatMap(({ ownerId, zips }) =>
    zips.map((zip) => ({ zip, rank: zip.isSample ? 3 : ownerId !== null ? 0 : zip.state === user.state ? 1 : 2 })),
  );
  const byZip = groupBy(
    ranked.sort((a, b) => a.rank - b.rank),
    ({ zip }) => zip.zip,
  );
  return { zips: [...byZip.values()].flatMap(([first]) => first?.zip ?? []).slice(0, SUGGESTION_COUNT) };
}
