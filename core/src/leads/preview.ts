import { z } from 'zod';
import { calculateFlip } from '../deals';
import type { ValuedListing } from './lead';
import { LIMITS, missedLimits } from './limits';
import { flipAtListPrice, hasComps, kindOfMatch, type Search } from './match';

export const previewSchema = z.object({
  /** Open listings in the area whose facts are known. */
  listingCount: z.int(),
  withoutComps: z.int(),
  leadCount: z.int(),
  offerCount: z.int(),
  isSample: z.boolean(),
  /** The limits that some listing misses, the most costly first. */
  limits: z.array(
    z.object({
      limit: z.enum(LIMITS),
      removes: z.int(),
      /** Listings that miss this limit and no other. */
      removesAlone: z.int(),
    }),
  ),
});
type Preview = z.infer<typeof previewSchema>;

export function previewSearch(search: Search, listingsInArea: readonly ValuedListing[]): Preview {
  const valued = listingsInArea.filter(hasComps);
  const kinds = valued.map((home) => kindOfMatch(search, home));
  const misses = valued.map((home) => missedLimits(search.box, home, calculateFlip(flipAtListPrice(search, home))));
  const limits = LIMITS.map((limit) => {
    const removed = misses.filter((missed) => missed.includes(limit));
    return { limit, removes: removed.length, removesAlone: removed.filter((missed) => missed.length === 1).length };
  });
  return {
    listingCount: listingsInArea.length,
    withoutComps: listingsInArea.length - valued.length,
    leadCount: kinds.filter((kind) => kind === 'lead').length,
    offerCount: kinds.filter((kind) => kind === 'offer').length,
    isSample: listingsInArea.some((home) => home.isSample),
    limits: limits.filter(({ removes }) => removes > 0).sort((a, b) => b.removes - a.removes),
  };
}
