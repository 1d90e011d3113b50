import { getEstimate } from '@flipwright/core/api/valuation';
import type { Opinion, Plan, ValuedHome } from '@flipwright/core/valuation';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { apiQuery } from '@/api/queries';

const POLL_MS = 2000;
const FRESH_MS = 60_000;

/** Only what an estimate is made from, so that no other change to the subject asks again. */
export function valuedHomeOf(subject: ValuedHome): ValuedHome {
  const { propertyId, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType } = subject;
  return { propertyId, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType };
}

/** Asks again for as long as the market is being fitted or tested. */
export function useOpinion(subject: ValuedHome, plan: Plan | undefined): UseQueryResult<Opinion> {
  return useQuery({
    ...apiQuery(getEstimate, { subject: valuedHomeOf(subject), plan }, { keepPrevious: true, staleTime: FRESH_MS }),
    refetchInterval: ({ state: { data } }) =>
      data?.reason === 'fitting' || data?.estimate?.isBeingTested ? POLL_MS : false,
  });
}
