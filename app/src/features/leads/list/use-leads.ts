import { listLeads, type LeadPage } from '@flipwright/core/api/leads';
import type { Lead, LeadKind, LeadView } from '@flipwright/core/leads';
import {
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryOptions,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { call } from '@/api/client';
import { apiQuery, queryClient, queryKeyOf } from '@/api/queries';

const PAGE_SIZE = 100;
const SCAN_POLL_MS = 1000;

export type Arrangement = Omit<LeadView, 'kind'>;
export const PLAIN: Arrangement = { sort: 'best' };

export function filterCount({ confirmed, priceCuts, homeType }: Arrangement): number {
  return [confirmed, priceCuts, homeType].filter(Boolean).length;
}

type Pages = InfiniteData<LeadPage>;
type LeadsQuery = UseInfiniteQueryResult<Pages>;
type Options = UseInfiniteQueryOptions<LeadPage, Error, Pages, readonly unknown[], string | undefined>;

/** The pages of a list that have been loaded. Those of a plain list stay on the device. */
export function useLeads(kind: LeadKind, arrangement: Arrangement): LeadsQuery {
  const view = { ...arrangement, kind };
  const offline = arrangement.sort === PLAIN.sort && filterCount(arrangement) === 0;
  const { queryKey, persister } = apiQuery(listLeads, view, { offline });
  const query = useInfiniteQuery({
    queryKey,
    persister: persister as Options['persister'],
    queryFn: ({ pageParam, signal }) => call(listLeads, { ...view, after: pageParam, limit: PAGE_SIZE }, { signal }),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.next,
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data?.pages[0]?.isScanning && !state.error ? SCAN_POLL_MS : false),
  } satisfies Options as Options);
  // A tab stays mounted while its owner changes their assumptions, imports a file or sleeps.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));
  return query;
}

/** Changes a lead in every list that is held, before the server has answered. Null takes it out. */
export async function changeHeldLead(propertyId: string, change: (lead: Lead) => Lead | null): Promise<void> {
  const queryKey = queryKeyOf(listLeads);
  await queryClient.cancelQueries({ queryKey });
  const changePage = (page: LeadPage): LeadPage => ({
    ...page,
    leads: page.leads.flatMap((lead) => (lead.propertyId === propertyId ? (change(lead) ?? []) : lead)),
  });
  queryClient.setQueriesData<Pages>({ queryKey }, (held) => held && { ...held, pages: held.pages.map(changePage) });
}
