import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { usePullToRefresh } from './Screen';
import { Loading, QueryView } from './states';
import { space } from './theme';

interface PagedListProps<Item> {
  query: UseInfiniteQueryResult<unknown>;
  items: Item[];
  renderItem(item: Item): ReactNode;
  empty: ReactElement;
  /** Whatever else the rows depend on. */
  extraData?: unknown;
  /** For rows that bring their own side padding. */
  isFlush?: boolean;
  ref?: Ref<LegendListRef>;
}

/** A long list that loads its next page as the end nears. It goes in a screen with `scrolls={false}`. */
export function PagedList<Item extends { id: string | number }>({
  query,
  items,
  renderItem,
  empty,
  extraData,
  isFlush,
  ref,
}: PagedListProps<Item>): ReactNode {
  const pull = usePullToRefresh(query.refetch);
  // On the web the list ignores paddingHorizontal.
  const side = isFlush ? 0 : space.lg;
  const paddingBottom = space.xl + useSafeAreaInsets().bottom;
  const loadMore = (): void => void (query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage());
  const footer = query.isFetchingNextPage ? (
    <Loading />
  ) : query.hasNextPage ? (
    <Button kind="quiet" label="Show more" onPress={loadMore} />
  ) : null;

  if (items.length === 0)
    return (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        tabIndex={0}
        contentContainerStyle={{ paddingHorizontal: space.lg }}
      >
        <QueryView query={query}>{() => empty}</QueryView>
      </ScrollView>
    );
  return (
    <LegendList
      ref={ref}
      data={items}
      extraData={extraData}
      keyExtractor={({ id }) => String(id)}
      renderItem={({ item }) => renderItem(item)}
      recycleItems={false}
      onEndReached={loadMore}
      ListFooterComponent={footer}
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
      contentContainerStyle={{ paddingLeft: side, paddingRight: side, paddingBottom }}
      {...pull}
    />
  );
}
