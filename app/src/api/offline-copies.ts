import type { Timestamp } from '@flipwright/core/calendar';
import type { getDeal } from '@flipwright/core/api/deals';
import type { getApplication } from '@flipwright/core/api/loans';
import { useEffect } from 'react';
import { apiQuery, queryClient } from './queries';

type RecordEndpoint = typeof getDeal | typeof getApplication;

interface Listed {
  id: string;
  updatedAt: Timestamp;
}

async function copyToDevice(endpoint: RecordEndpoint, { id, updatedAt }: Listed): Promise<void> {
  const load = (staleTime: number): Promise<Listed> =>
    queryClient.fetchQuery(apiQuery(endpoint, { id }, { offline: true, staleTime }));
  // The first load after a start only reads the device, however old its copy is.
  if ((await load(Infinity)).updatedAt < updatedAt) await load(0);
}

/** Keeps each listed record readable offline, also one that was changed elsewhere or never opened on this device. */
export function useOfflineCopies(endpoint: RecordEndpoint, listed: readonly Listed[] | undefined): void {
  useEffect(() => {
    let isCurrent = true;
    void (async () => {
      for (const record of listed ?? []) if (isCurrent) await copyToDevice(endpoint, record).catch(() => undefined);
    })();
    return () => void (isCurrent = false);
  }, [endpoint, listed]);
}
