import { listDeals } from '@flipwright/core/api/deals';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiQuery } from '@/api/queries';
import { Column, goBack, IconButton, ListRow, Sheet } from '@/ui';
import { DealActions } from '../DealActions';
import { refreshComps } from './search-comps';
import { useAnalyzer, useProgress } from './store';

export function AnalyzerMenu(): ReactNode {
  const store = useAnalyzer();
  const { saved } = useProgress();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const deal = useApiQuery(listDeals, {}, { offline: true }).data?.deals.find(({ id }) => id === saved?.id);
  const close = (): void => setIsOpen(false);
  const refresh = (): void => {
    close();
    void refreshComps(store);
  };
  const leave = (): void => {
    store.update({ baseline: { ...store.worksheet } });
    // Once the guard against losing edits has stood down.
    setTimeout(() => goBack('/'), 50);
  };
  if (!deal && !isOpen) return null;

  return (
    <>
      <IconButton label="More" icon={Ellipsis} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title="This deal" onClose={close}>
          <Column gap="none">
            <ListRow
              title="Refresh comps"
              detail="A saved deal keeps its comps until you refresh them."
              icon={RefreshCw}
              endIcon={null}
              disabled={!isOnline}
              onPress={refresh}
            />
            {deal && <DealActions deal={deal} onDone={close} onDeleted={leave} />}
          </Column>
        </Sheet>
      )}
    </>
  );
}
