import type { LeadPage } from '@flipwright/core/api/leads';
import type { BuyBox, Lead } from '@flipwright/core/leads';
import { LegendList } from '@legendapp/list/react-native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Button, Loading, space, usePullToRefresh } from '@/ui';
import { LeadCard } from './LeadCard';
import type { LeadsQuery } from './use-leads';

const CARD_HEIGHT = 290;

interface LeadListProps {
  query: LeadsQuery;
  leads: Lead[];
  box: BuyBox;
  today: LeadPage['today'];
  empty: ReactElement;
}

export function LeadList({ query, leads, box, today, empty }: LeadListProps): ReactNode {
  const loadMore = (): void => void (query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage());
  const more = query.isFetchNextPageError ? <Button kind="quiet" label="Load more" onPress={loadMore} /> : <Loading />;
  return (
    <LegendList
      data={leads}
      extraData={useMemo(() => [box, today], [box, today])}
      keyExtractor={(lead) => lead.propertyId}
      renderItem={({ item }) => <LeadCard lead={item} box={box} today={today} />}
      recycleItems={false}
      estimatedItemSize={CARD_HEIGHT}
      onEndReached={loadMore}
      onEndReachedThreshold={3}
      ListEmptyComponent={empty}
      ListFooterComponent={query.hasNextPage ? more : null}
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingHorizontal: space.lg, paddingBottom: space.xl }}
      {...usePullToRefresh(query.refetch)}
    />
  );
}
