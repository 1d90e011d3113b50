import { listAssignees, QUEUE_COUNT_LIMIT, type QueueFilter } from '@flipwright/core/api/loan-staff';
import { OPEN_STATUSES, STATUS_LABELS, SUBMITTED_STATUSES } from '@flipwright/core/loans';
import { sum } from '@flipwright/core/money';
import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { useApiQuery } from '@/api/queries';
import { useUser } from '@/api/session';
import { useShortcuts } from '@/platform/shortcuts';
import { Checkbox, Choice, Column, IconButton, optionsOf, Row, Select, space, TextField, useIsCramped } from '@/ui';
import type { Queue } from './use-queue';

const SORTS = optionsOf<QueueFilter['sort']>({
  oldest: 'Oldest',
  newest: 'Newest',
  closing: 'Closing soonest',
});

const SHORTLISTS = optionsOf({ unread: 'Unread', due: 'Decision due' });

function counted(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} (${count < QUEUE_COUNT_LIMIT ? count : `${QUEUE_COUNT_LIMIT - 1}+`})`;
}

function ExpertFilter({ queue: { filter, changeFilter } }: { queue: Queue }): ReactNode {
  const assignees = useApiQuery(listAssignees, {}).data?.assignees ?? [];
  const options = [
    { value: '', label: 'Everyone’s applications' },
    { value: 'none', label: 'Unassigned' },
    ...assignees.map(({ id, name, openCount }) => ({ value: id, label: `${name} (${openCount} open)` })),
  ];
  return (
    <Select
      label="Assigned to"
      hidesLabel
      options={options}
      value={filter.expertId ?? ''}
      onChange={(id) => changeFilter({ expertId: id || undefined })}
    />
  );
}

export function QueueFilters({ queue, onSearch }: { queue: Queue; onSearch(): void }): ReactNode {
  const { filter, changeFilter } = queue;
  const isAdmin = useUser().role === 'admin';
  const [showsMore, setShowsMore] = useState(false);
  const isCramped = useIsCramped();
  const search = useRef<TextInput>(null);
  useShortcuts({ '/': () => search.current?.focus() });
  const counts = queue.query.data?.[0]?.counts;
  const statuses = [
    { value: 'open' as const, label: counted('Open', counts && sum(OPEN_STATUSES.map((status) => counts[status]))) },
    ...SUBMITTED_STATUSES.map((value) => ({ value, label: counted(STATUS_LABELS[value], counts?.[value]) })),
    { value: 'all' as const, label: 'Every status' },
  ];

  return (
    <Column gap="sm" style={{ paddingHorizontal: space.lg, paddingBottom: space.sm }}>
      <Row gap="xs">
        <Column grow>
          <TextField
            ref={search}
            label="Search applications"
            hidesLabel
            placeholder={isCramped ? 'Search' : 'Name, address or ref.'}
            icon={Search}
            maxLength={200}
            autoCorrect={false}
            returnKeyType="search"
            value={filter.q}
            onChange={(q) => changeFilter({ q })}
            onSubmitEditing={onSearch}
          />
        </Column>
        <IconButton
          label={showsMore ? 'Fewer filters' : 'Sort and filter'}
          icon={SlidersHorizontal}
          onPress={() => setShowsMore(!showsMore)}
        />
      </Row>
      {(showsMore || !isCramped || filter.status !== 'open' || filter.show !== 'all') && (
        <>
          <Select
            label="Status"
            hidesLabel
            options={statuses}
            value={filter.status}
            onChange={(status) => changeFilter({ status })}
          />
          <Row wrap style={{ columnGap: space.lg, rowGap: 0, marginVertical: -space.xs }}>
            {SHORTLISTS.map(({ value, label }) => (
              <Checkbox
                key={value}
                label={counted(label, counts?.[value])}
                value={filter.show === value}
                onChange={(isOn) => changeFilter({ show: isOn ? value : 'all' })}
              />
            ))}
          </Row>
        </>
      )}
      {showsMore && (
        <Choice
          label="Order"
          hidesLabel
          options={SORTS}
          value={filter.sort}
          onChange={(sort) => changeFilter({ sort })}
        />
      )}
      {isAdmin && (showsMore || filter.expertId !== undefined) && <ExpertFilter queue={queue} />}
    </Column>
  );
}
