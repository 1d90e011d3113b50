import { getQueue, previewPurge, purgeApplications, retentionSchema } from '@flipwright/core/api/loan-staff';
import { DEFAULT_RETENTION_MONTHS } from '@flipwright/core/loans';
import { formatCount, formatNumber } from '@flipwright/core/money';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import { Button, Column, confirm, LedgerRow, NumberField, QueryView, Row, Section, showToast, Text } from '@/ui';

function DueRecords({ months }: { months: number }): ReactNode {
  const isOnline = useIsOnline();
  const preview = useApiQuery(previewPurge, { months }, { staleTime: 0 });
  const purge = useApiMutation(purgeApplications, {
    refreshes: [previewPurge, getQueue],
    onSuccess: ({ purged }) => showToast(`${formatCount(purged, 'application')} deleted.`),
  });
  async function askToPurge(due: number): Promise<void> {
    const title = `Delete ${formatCount(due, 'application')} for good?`;
    const message = 'Their answers, messages and documents go too. This cannot be undone.';
    if (await confirm({ title, message, confirmLabel: 'Delete', isDestructive: true })) purge.mutate({ months });
  }
  return (
    <QueryView query={preview}>
      {({ closed, due }) => (
        <>
          <Column gap="none">
            <LedgerRow label="Kept for deleted accounts" value={formatNumber(closed)} />
            <LedgerRow label={`Closed over ${months} months ago`} value={formatNumber(due)} />
          </Column>
          <Row justify="flex-end">
            <Button
              kind="danger"
              label="Delete those past retention"
              busy={purge.isPending}
              disabled={!isOnline || due === 0}
              onPress={() => void askToPurge(due)}
            />
          </Row>
        </>
      )}
    </QueryView>
  );
}

export function Retention(): ReactNode {
  const [months, setMonths] = useState<number | null>(DEFAULT_RETENTION_MONTHS);
  const { data, error } = retentionSchema.safeParse({ months });
  return (
    <Section title="Retention">
      <Text tone="inkMuted">
        When a member deletes their account, their submitted applications are kept until you delete them here.
      </Text>
      <NumberField
        label="Find those closed more than"
        kind="whole"
        suffix="months ago"
        value={months}
        onChange={setMonths}
        error={error?.issues[0]?.message}
      />
      {data && <DueRecords months={data.months} />}
    </Section>
  );
}
