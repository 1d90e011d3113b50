import { listLeadRuns, startLeadRun } from '@flipwright/core/api/leads';
import { formatTimestamp } from '@flipwright/core/calendar';
import { describeRunCounts, RUN_TRIGGER_LABELS, type LeadRun } from '@flipwright/core/leads';
import { formatNumber } from '@flipwright/core/money';
import Radar from 'lucide-react-native/icons/radar';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import { useUser } from '@/api/session';
import { Badge, Button, EmptyState, LedgerRow, ListRow, Notice, QueryView, Section, showToast } from '@/ui';
import { AdminScreen } from '../staff/AdminScreen';

const POLL_MS = 3000;
const STATUSES = {
  running: { label: 'Running', mood: 'accent' },
  finished: { label: 'Finished', mood: 'neutral' },
  failed: { label: 'Failed', mood: 'loss' },
  interrupted: { label: 'Interrupted', mood: 'caution' },
} as const;

function LastRun({ run }: { run: LeadRun }): ReactNode {
  const seconds = run.endedAt && (Date.parse(run.endedAt) - Date.parse(run.startedAt)) / 1000;
  return (
    <Section title="Last run" gap="none" action={<Badge {...STATUSES[run.status]} />}>
      <LedgerRow label="Started" note={RUN_TRIGGER_LABELS[run.trigger]} value={formatTimestamp(run.startedAt)} />
      {typeof seconds === 'number' && <LedgerRow label="Took" value={`${seconds.toFixed(1)} s`} />}
      <LedgerRow label="Listings valued" value={formatNumber(run.listingsValued)} />
      <LedgerRow label="Buy boxes scanned" value={formatNumber(run.boxesScanned)} />
      <LedgerRow label="New leads" value={formatNumber(run.leadsFound)} />
      <LedgerRow label="Digests queued" value={formatNumber(run.digestsQueued)} />
    </Section>
  );
}

function Runs({ runs: [last, ...earlier] }: { runs: LeadRun[] }): ReactNode {
  if (!last) return <EmptyState icon={Radar} title="No runs yet" message="The job runs every 6 hours." />;
  return (
    <>
      {last.status === 'failed' && (
        <Notice mood="loss" message="The last run failed. The server's log has the cause." />
      )}
      <LastRun run={last} />
      {earlier.length > 0 && (
        <Section title="Earlier runs" gap="none">
          {earlier.map((run) => (
            <ListRow
              key={run.id}
              title={formatTimestamp(run.startedAt)}
              detail={`${RUN_TRIGGER_LABELS[run.trigger]}. ${describeRunCounts(run)}`}
              trailing={run.status !== 'finished' && <Badge {...STATUSES[run.status]} />}
            />
          ))}
        </Section>
      )}
    </>
  );
}

export function LeadRunsScreen(): ReactNode {
  const isOnline = useIsOnline();
  const query = useApiQuery(listLeadRuns, {}, { refetchInterval: POLL_MS, enabled: useUser().role === 'admin' });
  const start = useApiMutation(startLeadRun, {
    refreshes: [listLeadRuns],
    onSuccess: () => showToast('A run is starting.'),
  });
  const nextRunAt = query.data?.nextRunAt;
  return (
    <AdminScreen
      title="Lead runs"
      subtitle={nextRunAt ? `Next on schedule: ${formatTimestamp(nextRunAt)}` : undefined}
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button
            kind="primary"
            label="Run now"
            busy={start.isPending}
            disabled={!isOnline}
            onPress={() => start.mutate({})}
          />
        )
      }
    >
      <QueryView query={query}>{({ runs }) => <Runs runs={runs} />}</QueryView>
    </AdminScreen>
  );
}
