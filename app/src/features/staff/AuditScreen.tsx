import { listAllProducts } from '@flipwright/core/api/loan-products';
import { listAuditActions, listAuditEntries, type AuditEntry } from '@flipwright/core/api/staff';
import { formatTimestamp } from '@flipwright/core/calendar';
import { router, useLocalSearchParams } from 'expo-router';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useMemo, useState, type ReactNode } from 'react';
import { usePagedQuery } from '@/api/paged-query';
import { useApiQuery } from '@/api/queries';
import { EmptyState, ListRow, Notice, Select } from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { AdminScreen } from './AdminScreen';
import { actionLabel, describeDetails } from './audit-wording';

const ABOUT_AN_APPLICATION = /^(application\.(?!purged)|document\.)/;

function AuditRow({ entry, names }: { entry: AuditEntry; names: Record<string, string> }): ReactNode {
  const { action, actorId, subjectId, at } = entry;
  const actor = actorId === null ? 'The server' : (names[actorId] ?? 'A deleted account');
  const open =
    subjectId && ABOUT_AN_APPLICATION.test(action) ? () => router.push(`/staff/queue?id=${subjectId}`) : undefined;
  return (
    <ListRow
      title={[actionLabel(action), subjectId && names[subjectId]].filter(Boolean).join(': ')}
      detail={[describeDetails(entry, names), `${actor} · ${formatTimestamp(at)}`].filter(Boolean).join('\n')}
      onPress={open}
    />
  );
}

export function AuditScreen(): ReactNode {
  const { subjectId } = useLocalSearchParams<{ subjectId?: string }>();
  const [action, setAction] = useState('');
  const actions = useApiQuery(listAuditActions, {}).data?.actions ?? [];
  const products = useApiQuery(listAllProducts, {}).data?.products;
  const log = usePagedQuery(listAuditEntries, { action, subjectId }, ({ next }) => (next ? { before: next } : null), {
    staleTime: 0,
  });
  const names = useMemo(
    () =>
      Object.fromEntries([
        ...(products ?? []).map(({ id, name }) => [id, name] as const),
        ...(log.data ?? []).flatMap((page) => Object.entries(page.names)),
      ]),
    [products, log.data],
  );

  const filters = (
    <>
      <Select
        label="Kind of entry"
        hidesLabel
        options={[
          { value: '', label: 'Every kind of entry' },
          ...actions.map((value) => ({ value, label: actionLabel(value) })),
        ]}
        value={action}
        onChange={setAction}
      />
      {subjectId && (
        <Notice
          message="These entries are about one application."
          actions={[{ label: 'Show all', onPress: () => router.setParams({ subjectId: undefined }) }]}
        />
      )}
    </>
  );
  return (
    <AdminScreen
      {...(subjectId && { backTo: `/staff/queue?id=${subjectId}` })}
      title="Audit log"
      scrolls={false}
      pinned={filters}
    >
      <PagedList
        query={log}
        items={log.data?.flatMap(({ entries }) => entries) ?? []}
        extraData={names}
        renderItem={(entry) => <AuditRow entry={entry} names={names} />}
        empty={
          <EmptyState
            icon={ScrollText}
            title="Nothing is recorded yet"
            message="Changes of status, pricing and roles, and views of documents, are recorded here."
          />
        }
      />
    </AdminScreen>
  );
}
