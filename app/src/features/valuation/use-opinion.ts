import { getEstimate } from '@flipwright/core/api/valuation';
import { arvInUse, type Worksheet } from '@flipwright/core/deals';
import { placeInRange, type Opinion, type ValuedHome, type ValueRange } from '@flipwright/core/valuation';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { apiQuery } from '@/api/queries';
import { useDebounced } from '@/ui';
import { useCompArv } from './use-comp-arv';

const POLL_MS = 2000;
const FRESH_MS = 60_000;
const TYPING_PAUSE_MS = 350;

/** Only what an estimate is made from, so that no other change to the subject asks again. */
export function valuedHomeOf(subject: ValuedHome): ValuedHome {
  const { propertyId, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType } = subject;
  return { propertyId, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType };
}

/** Asks again for as long as the market is being fitted or tested. Until it is current, it holds the last answer. */
export function useOpinion({ subject, plan }: Worksheet): { query: UseQueryResult<Opinion>; isCurrent: boolean } {
  const settledPlan = useDebounced(plan, TYPING_PAUSE_MS);
  const input = { subject: valuedHomeOf(subject), plan: settledPlan ?? undefined };
  const query = useQuery({
    ...apiQuery(getEstimate, input, { offline: true, keepPrevious: true, staleTime: FRESH_MS }),
    refetchInterval: ({ state: { data } }) =>
      data?.reason === 'fitting' || data?.estimate?.isBeingTested ? POLL_MS : false,
  });
  return { query, isCurrent: plan === settledPlan && !query.isPlaceholderData };
}

/** The renovated value, if the ARV in use is above its whole range. */
export function useRangeBelowArv(worksheet: Worksheet): ValueRange | null {
  const { query, isCurrent } = useOpinion(worksheet);
  const arv = arvInUse(worksheet, useCompArv(worksheet));
  const renovated = isCurrent && query.data?.estimate?.renovated;
  return renovated && arv !== null && placeInRange(arv, renovated) === 'above' ? renovated : null;
}
