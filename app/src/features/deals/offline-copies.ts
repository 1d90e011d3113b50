import { getDeal, listDeals, type DealSummary } from '@flipwright/core/api/deals';
import { useEffect } from 'react';
import { call } from '@/api/client';
import { apiQuery, queryClient, remember, useApiQuery } from '@/api/queries';

async function copyToDevice({ id, updatedAt }: DealSummary): Promise<void> {
  const held = await queryClient.fetchQuery(apiQuery(getDeal, { id }, { offline: true, staleTime: Infinity }));
  if (held.updatedAt < updatedAt) await remember(getDeal, { id }, await call(getDeal, { id }), { offline: true });
}

/** Every deal is readable offline, also one that was saved on another device and never opened on this one. */
export function useKeepDealsOffline(): void {
  const deals = useApiQuery(listDeals, {}, { offline: true }).data?.deals;
  useEffect(() => {
    let isCurrent = true;
    void (async () => {
      for (const deal of deals ?? []) if (isCurrent) await copyToDevice(deal).catch(() => undefined);
    })();
    return () => void (isCurrent = false);
  }, [deals]);
}
