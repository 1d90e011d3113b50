import type { Endpoint, InputOf, OutputOf } from '@flipwright/core/api/endpoint';
import { experimental_createQueryPersister, PERSISTER_KEY_PREFIX } from '@tanstack/react-query-persist-client';
import {
  hashKey,
  keepPreviousData,
  QueryClient,
  useQuery,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { cacheStore } from '@/platform/cache-store';
import { call, hasErrorCode } from './client';
import { session } from './session-state';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      networkMode: 'always',
      staleTime: 10_000,
      retry: (failures, error) => failures < 1 && hasErrorCode(error, 'busy'),
    },
    mutations: { networkMode: 'always' },
  },
});

const offlineCopies = experimental_createQueryPersister({
  maxAge: Infinity,
  storage: {
    getItem: (key) => cacheStore.getItem(key),
    removeItem: (key) => cacheStore.removeItem(key),
    // An answer that arrives after its account has signed out is not kept.
    setItem: async (key, value) =>
      session.user && key.includes(session.user.id) ? cacheStore.setItem(key, value) : undefined,
  },
});

/** Every key starts with the account, so no answer can be shown to another. */
export function queryKeyOf<E extends Endpoint>(endpoint: E, input?: Partial<InputOf<E>>): QueryKey {
  return [session.user?.id ?? null, endpoint.method, endpoint.path, ...(input ? [input] : [])];
}

export interface QueryChoices {
  /** Keeps a copy on the device, which is shown at once and stays readable offline. */
  offline?: boolean;
  /** Shows the last answer while the one for a new input loads. */
  keepPrevious?: boolean;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number | false;
}

export function apiQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  { offline, keepPrevious, ...choices }: QueryChoices = {},
): UseQueryOptions<OutputOf<E>> {
  return {
    queryKey: queryKeyOf(endpoint, input),
    queryFn: ({ signal }) => call(endpoint, input, { signal }),
    ...(offline && { persister: offlineCopies.persisterFn as UseQueryOptions<OutputOf<E>>['persister'] }),
    ...(keepPrevious && { placeholderData: keepPreviousData as UseQueryOptions<OutputOf<E>>['placeholderData'] }),
    ...choices,
  };
}

export function useApiQuery<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  choices?: QueryChoices,
): UseQueryResult<OutputOf<E>> {
  return useQuery(apiQuery(endpoint, input, choices));
}

/** Loads these endpoints' answers again, for every input. */
export async function refresh(...endpoints: Endpoint[]): Promise<void> {
  await Promise.all(endpoints.map((endpoint) => queryClient.invalidateQueries({ queryKey: queryKeyOf(endpoint) })));
}

/** Puts an answer that is already known into the cache and, with `offline`, onto the device. */
export async function remember<E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  output: OutputOf<E>,
  { offline }: QueryChoices = {},
): Promise<void> {
  const queryKey = queryKeyOf(endpoint, input);
  queryClient.setQueryData<unknown>(queryKey, output);
  if (offline) await offlineCopies.persistQueryByKey(queryKey, queryClient);
}

/** Takes an answer off the device, as when its record has been deleted. */
export function forget<E extends Endpoint>(endpoint: E, input: InputOf<E>): Promise<void> {
  // The persister's own removal needs a store that lists its entries, and would read every one.
  return cacheStore.removeItem(`${PERSISTER_KEY_PREFIX}-${hashKey(queryKeyOf(endpoint, input))}`);
}
