import type { LegendListRef } from '@legendapp/list/react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useRef, type ReactNode } from 'react';
import { EmptyState } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { QueueFilters } from './QueueFilters';
import { QueueRow } from './QueueRow';
import { SelectionBar, type Selection } from './SelectionBar';
import { DEFAULT_FILTER, type Queue } from './use-queue';

function EmptyQueue({ queue: { filter, changeFilter } }: { queue: Queue }): ReactNode {
  const isFiltered =
    filter.q !== '' ||
    filter.show !== 'all' ||
    filter.expertId !== undefined ||
    !['open', 'all'].includes(filter.status);
  const action =
    filter.q !== '' && filter.status !== 'all'
      ? { label: 'Search every status', onPress: () => changeFilter({ status: 'all' }) }
      : { label: 'Clear filters', onPress: () => changeFilter({ ...DEFAULT_FILTER, expertId: undefined }) };
  return isFiltered ? (
    <EmptyState icon={Inbox} title="Nothing matches" action={{ ...action, kind: 'secondary' }} />
  ) : (
    <EmptyState icon={Inbox} title="The queue is clear" message="New applications appear here by themselves." />
  );
}

interface QueueListProps {
  queue: Queue;
  selection: Selection;
  openId?: string;
  onOpen(id: string): void;
}

export function QueueList({ queue, selection, openId, onOpen }: QueueListProps): ReactNode {
  const { query, applications, place } = queue;
  const list = useRef<LegendListRef>(null);
  useEffect(() => void list.current?.scrollIndexIntoView({ index: place, animated: false }), [place]);
  return (
    <>
      <QueueFilters queue={queue} onSearch={() => applications[0] && onOpen(applications[0].id)} />
      <PagedList
        ref={list}
        isFlush
        query={query}
        items={applications}
        extraData={onOpen}
        renderItem={(application) => (
          <QueueRow
            application={application}
            isOpened={application.id === openId}
            isSelected={selection.ids?.includes(application.id)}
            onPress={() => (selection.ids ? selection.toggle : onOpen)(application.id)}
          />
        )}
        empty={<EmptyQueue queue={queue} />}
      />
      {selection.ids && <SelectionBar selection={selection} listed={applications} />}
    </>
  );
}
