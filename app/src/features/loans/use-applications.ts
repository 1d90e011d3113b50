import type { OutputOf } from '@flipwright/core/api/endpoint';
import { getApplication, listApplications } from '@flipwright/core/api/loans';
import { isOpen, type Application, type ApplicationSummary } from '@flipwright/core/loans';
import { sum } from '@flipwright/core/money';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useOfflineCopies } from '@/api/offline-copies';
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

export function useKeepOffline(applications: ApplicationSummary[] | undefined): void {
  const underWay = useMemo(() => applications?.filter(isUnderWay).slice(0, KEPT_OFFLINE), [applications]);
  useOfflineCopies(getApplication, underWay);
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
