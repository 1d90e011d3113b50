import type { Endpoint, InputOf, OutputOf } from '@flipwright/core/api/endpoint';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { call } from './client';
import { queryKeyOf, type QueryChoices } from './queries';

/** `nextInput` gives what to add to the input for the page after this one, or null at the end. The data is the pages. */
export function usePagedQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  nextInput: (page: OutputOf<E>) => Partial<InputOf<E>> | null,
  { keepPrevious, ...choices }: Omit<QueryChoices, 'offline'> = {},
): UseInfiniteQueryResult<OutputOf<E>[]> {
  return useInfiniteQuery({
    queryKey: [...queryKeyOf(endpoint, input), 'pages'],
    queryFn: ({ pageParam, signal }) => call(endpoint, { ...input, ...(pageParam as object) }, { signal }),
    initialPageParam: {} as object,
    getNextPageParam: nextInput,
    select: pagesOf,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    ...choices,
  });
}

function pagesOf<Page>({ pages }: { pages: Page[] }): Page[] {
  return pages;
}
