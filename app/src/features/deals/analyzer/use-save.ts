import { getDeal, listDeals, saveDeal, type Deal } from '@flipwright/core/api/deals';
import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { call, hasErrorCode } from '@/api/client';
import { newId } from '@/api/new-id';
import { refresh, remember, useApiQuery } from '@/api/queries';
import { confirm } from '@/ui';
import { differs, useAnalyzer, useProgress, type AnalyzerStore } from './store';

const KEEP_BOTH = {
  title: 'This deal changed elsewhere',
  message: 'It was saved on another screen or device after you opened it. You can keep both versions.',
  confirmLabel: 'Save as a new deal',
};

/** Null when the member declines to keep both versions of a deal. */
async function save(store: AnalyzerStore, idIfNew: string): Promise<Deal | null> {
  const worksheet = { ...store.worksheet };
  const { id, version } = store.progress.saved ?? { id: idIfNew, version: 0 };
  const deal = await call(saveDeal, { id, baseVersion: version, worksheet }).catch(async (error: unknown) => {
    if (!store.progress.saved || !hasErrorCode(error, 'conflict')) throw error;
    return (await confirm(KEEP_BOTH)) ? call(saveDeal, { id: newId(), worksheet }) : null;
  });
  if (!deal) return null;
  store.update({ baseline: worksheet, saved: { id: deal.id, version: deal.version } });
  router.setParams({
    dealId: deal.id,
    propertyId: undefined,
    address: undefined,
    purchase: undefined,
    rehab: undefined,
    start: undefined,
  });
  await Promise.all([remember(getDeal, { id: deal.id }, deal, { offline: true }), refresh(listDeals)]);
  return deal;
}

/** A newer version, such as one with a loan product's terms, replaces a worksheet that has no unsaved edits. */
function useNewerVersion(store: AnalyzerStore): void {
  const { saved } = useProgress();
  const stored = useApiQuery(getDeal, { id: saved?.id ?? '' }, { enabled: saved !== null, offline: true }).data;
  useEffect(() => {
    const { worksheet, progress } = store;
    if (
      !stored ||
      stored.id !== progress.saved?.id ||
      stored.version <= progress.saved.version ||
      differs(worksheet, progress.baseline)
    )
      return;
    store.change(stored.worksheet);
    store.update({ baseline: stored.worksheet, saved: { id: stored.id, version: stored.version } });
  }, [store, stored]);
}

export function useSave(): () => Promise<Deal | null> {
  const store = useAnalyzer();
  const [idIfNew] = useState(newId);
  useNewerVersion(store);
  return () => save(store, idIfNew);
}
