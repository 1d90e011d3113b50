import { formatDate } from '@flipwright/core/calendar';
import type { ApplicationSummary } from '@flipwright/core/loans';
import { formatMoney } from '@flipwright/core/money';
import type { LegendListRef } from '@legendapp/list/react-native';
import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useRef, type ReactNode } from 'react';
import { useUser } from '@/api/session';
import { Badge, Column, EmptyState, makeStyles, Row, space, Tappable, Text } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { StatusBadge } from '../file/StatusBadge';
import { homeLabel } from '../wording';
import { QueueFilters } from './QueueFilters';
import { ageOf, closingCountdown } from './timing';
import { DEFAULT_FILTER, type Queue } from './use-queue';

function QueueRow({
  application,
  isOpened,
  onPress,
}: {
  application: ApplicationSummary;
  isOpened: boolean;
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const isAdmin = useUser().role === 'admin';
  const { borrowerName, loanAmount, status, unread, closingDate, expertName, isSample } = application;
  const countdown = closingCountdown(application);
  return (
    <Tappable
      onPress={onPress}
      aria-current={isOpened}
      isFilled={isOpened}
      style={[styles.row, isOpened && styles.opened]}
    >
      <Row justify="space-between">
        <Text variant="strong" numberOfLines={1}>
          {borrowerName}
        </Text>
        {loanAmount !== null && <Text style={styles.amount}>{formatMoney(loanAmount)}</Text>}
      </Row>
      <Text variant="label" numberOfLines={1}>
        {homeLabel(application)}
      </Text>
      <Text variant="note">
        {ageOf(application)}
        {closingDate && ' · '}
        {closingDate && (
          <Text
            variant="note"
            tone={countdown?.tone}
          >{`Closing ${countdown?.tone ? countdown.text : formatDate(closingDate)}`}</Text>
        )}
      </Text>
      <Row gap="xs" wrap style={styles.badges}>
        <StatusBadge status={status} />
        {unread > 0 && <Badge label={`${unread} unread`} mood="caution" />}
        {isSample && <Badge label="Sample" mood="caution" />}
        {isAdmin && <Text variant="note">{expertName ?? 'Unassigned'}</Text>}
      </Row>
    </Tappable>
  );
}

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
  return (
    <Column style={{ paddingHorizontal: space.lg }}>
      {isFiltered ? (
        <EmptyState icon={Inbox} title="Nothing matches" action={{ ...action, kind: 'secondary' }} />
      ) : (
        <EmptyState icon={Inbox} title="The queue is clear" message="New applications appear here by themselves." />
      )}
    </Column>
  );
}

export function QueueList({
  queue,
  openId,
  onOpen,
}: {
  queue: Queue;
  openId?: string;
  onOpen(id: string): void;
}): ReactNode {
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
            onPress={() => onOpen(application.id)}
          />
        )}
        empty={<EmptyQueue queue={queue} />}
      />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    gap: 2,
    paddingVertical: space.md,
    paddingLeft: space.lg - 3,
    paddingRight: space.lg,
    borderLeftWidth: 3,
    borderLeftColor: 'transparent',
    borderBottomWidth: 1,
    borderBottomColor: colors.rule,
  },
  opened: { backgroundColor: colors.surface, borderLeftColor: colors.accent },
  amount: { flexShrink: 0 },
  badges: { marginTop: 2 },
}));
