import { getLoanFile, getQueue, queueFilterSchema, type QueueFilter } from '@flipwright/core/api/loan-staff';
import type { OutputOf } from '@flipwright/core/api/endpoint';
import type { ApplicationSummary } from '@flipwright/core/loans';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { usePagedQuery } from '@/api/paged-query';
import { apiQuery, queryClient } from '@/api/queries';
import { useDebounced } from '@/ui';
import { useLiveInterval } from '../polling';

const POLL_MS = 10_000;
const READ_AHEAD = 10;
const SEARCH_DELAY_MS = 150;
export const DEFAULT_FILTER = queueFilterSchema.parse({});

export interface Queue {
  query: UseInfiniteQueryResult<OutputOf<typeof getQueue>[]>;
  applications: ApplicationSummary[];
  filter: QueueFilter;
  changeFilter(changes: Partial<QueueFilter>): void;
  /** Where the open application is, or last was, in the list. */
  place: number;
  previousId?: string;
  nextId?: string;
}

export function useQueue(startingFilter: unknown, openId: string | undefined): Queue {
  const [filter, setFilter] = useState(() => queueFilterSchema.safeParse(startingFilter).data ?? DEFAULT_FILTER);
  const query = usePagedQuery(
    getQueue,
    { ...filter, q: useDebounced(filter.q, SEARCH_DELAY_MS) },
    ({ nextCursor }) => (nextCursor ? { cursor: nextCursor } : null),
    { keepPrevious: true, refetchInterval: useLiveInterval() && POLL_MS },
  );
  const applications = useMemo(() => query.data?.flatMap((page) => page.applications) ?? [], [query.data]);

  // A decision can take the open application off the list. The next one is then the one that took its place.
  const [place, setPlace] = useState(0);
  const index = applications.findIndex(({ id }) => id === openId);
  if (index >= 0 && index !== place) setPlace(index);
  const next = index >= 0 ? applications[index + 1] : (applications[place] ?? applications.at(-1));
  const nextId = next?.id;

  useEffect(() => void (nextId && queryClient.prefetchQuery(apiQuery(getLoanFile, { id: nextId }))), [nextId]);
  const { fetchNextPage } = query;
  const needsPage = query.hasNextPage && place + READ_AHEAD >= applications.length;
  useEffect(() => void (needsPage && fetchNextPage()), [needsPage, fetchNextPage]);

  function changeFilter(changes: Partial<QueueFilter>): void {
    setFilter({ ...filter, ...changes });
    setPlace(0);
  }
  return { query, applications, filter, changeFilter, place, nextId, previousId: applications[place - 1]?.id };
}
