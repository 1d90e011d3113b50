import type { OutputOf } from '@flipwright/core/api/endpoint';
import { getLoanFile, getQueue } from '@flipwright/core/api/loan-staff';
import { getApplication, listApplications, listMessages, markMessagesRead } from '@flipwright/core/api/loans';
import type { Side } from '@flipwright/core/loans';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { call } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { apiQuery, queryClient, refresh } from '@/api/queries';
import { useLiveInterval } from '../polling';

type Thread = OutputOf<typeof listMessages>;

/** Everything that shows an application or its unread count, on either side. */
export const APPLICATION_VIEWS = [getApplication, listApplications, getLoanFile, getQueue];

/** Keeps a thread up to date by asking only for what is new, and marks what is shown as read. */
export function useMessages(id: string, side: Side): UseQueryResult<Thread> {
  const refetchInterval = useLiveInterval();
  const options = apiQuery(listMessages, { id }, { offline: side === 'borrower', refetchInterval, staleTime: 0 });
  const query = useQuery({
    ...options,
    async queryFn({ signal }) {
      const held = queryClient.getQueryData<Thread>(options.queryKey)?.messages ?? [];
      const { messages } = await call(listMessages, { id, after: held.at(-1)?.number ?? 0 }, { signal });
      return { messages: [...held, ...messages] };
    },
  });

  const through = query.data?.messages.filter((message) => message.side !== side).at(-1)?.number;
  const isWatching = useIsOnline() && refetchInterval !== false;
  useEffect(() => {
    if (!through || !isWatching) return;
    // A failure leaves the messages unread, which the next look puts right.
    call(markMessagesRead, { id, through }).then(
      () => refresh(...APPLICATION_VIEWS),
      () => undefined,
    );
  }, [id, through, isWatching]);
  return query;
}
