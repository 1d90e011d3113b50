import { exportDeals } from '@flipwright/core/api/deal-exports';
import { getDeal, listDeals, type DealSummary } from '@flipwright/core/api/deals';
import { BAD_CASE_LABEL } from '@flipwright/core/deals';
import { useQueries } from '@tanstack/react-query';
import { router } from 'expo-router';
import Columns3 from 'lucide-react-native/icons/columns-3';
import Download from 'lucide-react-native/icons/download';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useDownload } from '@/ui/actions';
import { apiQuery, useApiQuery } from '@/api/queries';
import { Button, Column, EmptyState, ListRow, QueryView, Screen, Section, Text, useIsCramped, WideTable } from '@/ui';
import { CompareHeader, CompareTable } from './CompareTable';
import { DealPicker } from './DealPicker';

const CHOSEN_AT_FIRST = 3;
const DEAL_WIDTH = 96;

function Comparison({ ids }: { ids: string[] }): ReactNode {
  const queries = useQueries({ queries: ids.map((id) => apiQuery(getDeal, { id }, { offline: true })) });
  const loaded = queries.flatMap(({ data }) => data ?? []);
  const all = {
    data: loaded.length === ids.length ? loaded : undefined,
    error: queries.find(({ data, error }) => error && !data)?.error ?? null,
    refetch: () => queries.map((query) => query.refetch()),
  };
  return <QueryView query={all}>{(deals) => <CompareTable deals={deals} />}</QueryView>;
}

function Exports({ ids, dealCount }: { ids: string[]; dealCount: number }): ReactNode {
  const download = useDownload(exportDeals);
  const row = { endIcon: Download, disabled: !useIsOnline() || download.isPending };
  return (
    <Section title="Export" gap="none">
      {ids.length > 0 && ids.length < dealCount && (
        <ListRow {...row} title="These deals as CSV" onPress={() => download.mutate({ ids })} />
      )}
      <ListRow
        {...row}
        title="All your deals as CSV"
        detail="With their costs, notes and actual figures"
        onPress={() => download.mutate({})}
      />
    </Section>
  );
}

function chosenAmong(deals: DealSummary[], pickedIds: string[] | null): DealSummary[] {
  if (pickedIds) return pickedIds.flatMap((id) => deals.find((deal) => deal.id === id) ?? []);
  return deals.filter(({ status }) => status !== 'archived').slice(0, CHOSEN_AT_FIRST);
}

export function CompareScreen(): ReactNode {
  const query = useApiQuery(listDeals, {}, { offline: true });
  const [pickedIds, setPickedIds] = useState<string[] | null>(null);
  const [isPicking, setIsPicking] = useState(false);
  const deals = query.data?.deals ?? [];
  const chosen = chosenAmong(deals, pickedIds);
  const ids = chosen.map(({ id }) => id);
  const pick = { label: 'Choose', spokenLabel: 'Choose deals', onPress: () => setIsPicking(true) };
  const analyze = { label: 'Analyze an address', onPress: () => router.navigate('/') };
  const isCramped = useIsCramped();
  const isComparing = chosen.length > 1;

  return (
    <Screen
      title="Compare"
      backTo="/"
      width="wide"
      actions={deals.length > 1 && <Button kind="quiet" icon={ListChecks} {...pick} />}
      pinned={isComparing && !isCramped && <CompareHeader deals={chosen} />}
    >
      <QueryView query={query}>
        {() => (
          <>
            {isComparing ? (
              <Column gap="lg">
                <WideTable width={ids.length * DEAL_WIDTH}>
                  <Column gap="lg">
                    {isCramped && <CompareHeader deals={chosen} />}
                    <Comparison ids={ids} />
                  </Column>
                </WideTable>
                <Text variant="note">The best figure in a row is shaded. The bad case: {BAD_CASE_LABEL}.</Text>
              </Column>
            ) : deals.length > 1 ? (
              <EmptyState
                icon={Columns3}
                title="Choose two or more deals"
                message="They will stand side by side here."
              />
            ) : (
              <EmptyState
                icon={Columns3}
                title="Save two deals to compare them"
                message="Profit, cash and risk will stand side by side here."
                action={analyze}
              />
            )}
            {deals.length > 0 && <Exports ids={ids} dealCount={deals.length} />}
          </>
        )}
      </QueryView>
      {isPicking && (
        <DealPicker deals={deals} chosenIds={ids} onChange={setPickedIds} onClose={() => setIsPicking(false)} />
      )}
    </Screen>
  );
}
