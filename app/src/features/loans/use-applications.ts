import type { OutputOf } from '@flipwright/core/api/endpoint';
import { getApplication, listApplications } from '@flipwright/core/api/loans';
import { isOpen, type Application, type ApplicationSummary } from '@flipwright/core/loans';
import { sum } from '@flipwright/core/money';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { apiQuery, queryClient, queryKeyOf, refresh, remember } from '@/api/queries';

const LIST_POLL_MS = 20_000;
const KEPT_OFFLINE = 10;

export const isUnderWay = ({ status }: ApplicationSummary): boolean => status === 'draft' || isOpen(status);

/** Only someone who has submitted an application can get news of one. */
export function useApplications(): UseQueryResult<OutputOf<typeof listApplications>> {
  return useQuery({
    ...apiQuery(listApplications, {}, { offline: true }),
    refetchInterval: ({ state }) => !!state.data?.applications.some(({ submittedAt }) => submittedAt) && LIST_POLL_MS,
  });
}

/** So that those under way open offline too, even if they were never opened on this device. */
export function useKeepOffline(applications: ApplicationSummary[] | undefined): void {
  useEffect(() => {
    for (const { id, updatedAt } of applications?.filter(isUnderWay).slice(0, KEPT_OFFLINE) ?? []) {
      const query = apiQuery(getApplication, { id }, { offline: true });
      if (queryClient.getQueryData<Application>(query.queryKey)?.updatedAt !== updatedAt)
        void queryClient.prefetchQuery(query);
    }
  }, [applications]);
}

export function useUnreadMessageCount(): number {
  return sum(useApplications().data?.applications.map(({ unread }) => unread) ?? []);
}

/** Shows what a write answered, in place of any older answer that is still on its way. */
export async function showApplication(application: Application): Promise<void> {
  const input = { id: application.id };
  await queryClient.cancelQueries({ queryKey: queryKeyOf(getApplication, input) });
  await remember(getApplication, input, application, { offline: true });
  void refresh(listApplications);
}
