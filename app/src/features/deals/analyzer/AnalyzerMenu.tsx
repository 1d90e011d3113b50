import { listDeals } from '@flipwright/core/api/deals';
import { getProperty } from '@flipwright/core/api/properties';
import { addressLabel, type Property, type Subject } from '@flipwright/core/properties';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { useApiQuery } from '@/api/queries';
import { Column, goBack, IconButton, ListRow, Sheet } from '@/ui';
import { DealActions } from '../DealActions';
import { searchAgain } from './search-comps';
import { useAnalyzer, useProgress, type AnalyzerStore } from './store';

/** The records may have gained the home since it was typed in, or know it by a new id. */
async function recordOf(subject: Subject): Promise<Property | null> {
  const byId = subject.propertyId && (await call(getProperty, { id: subject.propertyId }).catch(() => null));
  if (byId) return byId;
  const byAddress = await call(getProperty, { address: addressLabel(subject) }).catch(() => null);
  return byAddress?.isSample === subject.isSample ? byAddress : null;
}

/** The facts stay, as the member may have corrected them. */
async function bringUpToDate(store: AnalyzerStore): Promise<void> {
  const { subject } = store.worksheet;
  const record = await recordOf(subject);
  if (record)
    store.change({
      subject: {
        ...subject,
        // Without it, the home's own sale would be one of its comps.
        propertyId: record.id,
        listing: record.listing,
        lastSalePrice: record.lastSalePrice,
        lastSaleDate: record.lastSaleDate,
      },
    });
  await searchAgain(store);
}

export function AnalyzerMenu(): ReactNode {
  const store = useAnalyzer();
  const { saved } = useProgress();
  const isOnline = useIsOnline();
  const [isOpen, setIsOpen] = useState(false);
  const deal = useApiQuery(listDeals, {}, { offline: true }).data?.deals.find(({ id }) => id === saved?.id);
  const close = (): void => setIsOpen(false);
  const refreshComps = (): void => {
    close();
    void bringUpToDate(store);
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
              onPress={refreshComps}
            />
            {deal && <DealActions deal={deal} onDone={close} onDeleted={leave} />}
          </Column>
        </Sheet>
      )}
    </>
  );
}
