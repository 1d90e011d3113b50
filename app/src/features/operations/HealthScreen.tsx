import { getServerHealth } from '@flipwright/core/api/operations';
import { formatTimestamp } from '@flipwright/core/calendar';
import { healthChecks, type HealthCheck, type HealthFacts } from '@flipwright/core/operations';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api/queries';
import { useUser } from '@/api/session';
import { Badge, Button, Column, LedgerRow, Notice, QueryView, Section, space } from '@/ui';
import { AdminScreen } from '../staff/AdminScreen';

const POLL_MS = 15_000;
const STANDINGS = {
  failing: { rank: 0, label: 'Failing', mood: 'loss' },
  attention: { rank: 1, label: 'Needs attention', mood: 'caution' },
  well: { rank: 2, label: 'OK', mood: 'neutral' },
} as const;
const REMEDIES: Partial<Record<HealthCheck['id'], { label: string; path: string }>> = {
  market: { label: 'Import data', path: '/data/import' },
  leads: { label: 'Open lead runs', path: '/staff/lead-runs' },
  mail: { label: 'Open mail delivery', path: '/staff/mail' },
};

const standingOf = ({ problem }: HealthCheck): (typeof STANDINGS)[keyof typeof STANDINGS] =>
  STANDINGS[problem?.severity ?? 'well'];

function Check({ check }: { check: HealthCheck }): ReactNode {
  const { label, mood } = standingOf(check);
  const remedy = REMEDIES[check.id];
  return (
    <Section title={check.title} gap="none" action={<Badge label={label} mood={mood} />}>
      {check.readings.map((reading) => (
        <LedgerRow key={reading.label} {...reading} />
      ))}
      {check.problem && (
        <Column style={{ paddingTop: space.md }}>
          <Notice
            mood={mood}
            message={check.problem.advice}
            actions={remedy && [{ label: remedy.label, onPress: () => router.push(remedy.path) }]}
          />
        </Column>
      )}
    </Section>
  );
}

function Checks({ facts }: { facts: HealthFacts }): ReactNode {
  const worstFirst = healthChecks(facts).sort((a, b) => standingOf(a).rank - standingOf(b).rank);
  return (
    <>
      {worstFirst.every(({ problem }) => !problem) && <Notice mood="gain" message="Nothing needs your attention." />}
      {worstFirst.map((check) => (
        <Check key={check.id} check={check} />
      ))}
    </>
  );
}

export function HealthScreen(): ReactNode {
  const query = useApiQuery(getServerHealth, {}, { refetchInterval: POLL_MS, enabled: useUser().role === 'admin' });
  return (
    <AdminScreen
      title="Server health"
      subtitle={query.data && `As of ${formatTimestamp(query.data.at)}`}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{(facts) => <Checks facts={facts} />}</QueryView>
      {query.data && <Button label="Check again" busy={query.isFetching} onPress={() => void query.refetch()} />}
    </AdminScreen>
  );
}
