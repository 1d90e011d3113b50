import { getDeal, listDeals } from '@flipwright/core/api/deals';
import { useOfflineCopies } from '@/api/offline-copies';
import { useApiQuery } from '@/api/queries';

export function useKeepDealsOffline(): void {
  useOfflineCopies(getDeal, useApiQuery(listDeals, {}, { offline: true }).data?.deals);
}
