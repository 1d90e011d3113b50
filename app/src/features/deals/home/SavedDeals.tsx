import { listDeals, type DealSummary } from '@flipwright/core/api/deals';
import { formatCount } from '@flipwright/core/money';
import { LegendList } from '@legendapp/list/react-native';
import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { openImport } from '@/features/imports/open-import';
import { Button, Column, EmptyState, QueryView, Section, Sheet, space, usePullToRefresh } from '@/ui';
import { DealActions } from '../DealActions';
import { SavedDealRow } from './SavedDealRow';

const SAMPLE_HOME = { pathname: '/analyzer', params: { address: '12 Elm Ct, Mesa AZ', start: 'rough' } };

function FirstSteps(): ReactNode {
  return (
    <Column align="center" gap="none" style={{ padding: space.lg }}>
      <EmptyState
        icon={House}
        title="Analyze your first address."
        message="See its comps, its after-repair value and what a flip would earn."
        action={{ label: 'Try a sample home', kind: 'secondary', onPress: () => router.push(SAMPLE_HOME) }}
      />
      <Button kind="quiet" label="Import sales from your own market" onPress={openImport} />
    </Column>
  );
}

function DealList({ deals, reload }: { deals: DealSummary[]; reload(): Promise<unknown> }): ReactNode {
  const [wantsArchive, setWantsArchive] = useState(false);
  const [menuDeal, setMenuDeal] = useState<DealSummary | null>(null);
  const pull = usePullToRefresh(reload);
  const archived = deals.filter(({ status }) => status === 'archived');
  const showsArchive = wantsArchive && archived.length > 0;
  const compare = (
    <Button
      kind="quiet"
      icon={Columns2}
      label={deals.length > 1 ? 'Compare' : 'Export'}
      onPress={() => router.push('/compare')}
    />
  );
  const archiveSwitch = (
    <Button
      kind="quiet"
      label={showsArchive ? 'Back to saved deals' : `Show ${formatCount(archived.length, 'archived deal')}`}
      onPress={() => setWantsArchive(!showsArchive)}
    />
  );
  return (
    <>
      <LegendList
        data={showsArchive ? archived : deals.filter(({ status }) => status !== 'archived')}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SavedDealRow deal={item} onMenu={setMenuDeal} />}
        estimatedItemSize={114}
        recycleItems={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{
          paddingLeft: space.lg,
          paddingRight: space.lg,
          paddingTop: space.lg,
          paddingBottom: space.lg,
        }}
        ListHeaderComponent={<Section title={showsArchive ? 'Archived deals' : 'Saved deals'} action={compare} />}
        ListFooterComponent={archived.length > 0 ? archiveSwitch : null}
        {...pull}
      />
      {menuDeal && (
        <Sheet title={menuDeal.label} onClose={() => setMenuDeal(null)}>
          <Column gap="none">
            <DealActions deal={menuDeal} onDone={() => setMenuDeal(null)} />
          </Column>
        </Sheet>
      )}
    </>
  );
}

export function SavedDeals(): ReactNode {
  const query = useApiQuery(listDeals, {}, { offline: true });
  return (
    <QueryView query={query}>
      {({ deals }) => (deals.length === 0 ? <FirstSteps /> : <DealList deals={deals} reload={query.refetch} />)}
    </QueryView>
  );
}
