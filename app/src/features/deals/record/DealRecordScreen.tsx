import { reportDealRecord } from '@flipwright/core/api/deal-exports';
import { getDealRecord, type DealRecord } from '@flipwright/core/api/deal-records';
import { getDeal, type Deal } from '@flipwright/core/api/deals';
import { analyzeWorksheet } from '@flipwright/core/deals';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useMemo, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useDownload } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import {
  Button,
  Columns,
  ListRow,
  NumberField,
  QueryView,
  Screen,
  Section,
  Text,
  TextField,
  useLeaveGuard,
} from '@/ui';
import { dealPath } from '../saved-deals';
import { DealPhotos } from './DealPhotos';
import { Outcome } from './Outcome';
import { useRecordForm } from './use-record-form';

const TITLE = 'Notes and results';

function RecordForm({ deal, record }: { deal: Deal; record: DealRecord }): ReactNode {
  const { id, worksheet } = deal;
  const isOnline = useIsOnline();
  const form = useRecordForm(id, record);
  const report = useDownload(reportDealRecord);
  const { flip } = useMemo(() => analyzeWorksheet(worksheet), [worksheet]);
  useLeaveGuard(form.dirty);
  const footer = (
    <Button
      kind="primary"
      label="Save"
      busy={form.isSubmitting}
      disabled={!isOnline || !form.dirty}
      onPress={form.submit}
    />
  );
  const reportHint = !flip
    ? 'The deal needs a purchase price and an ARV first'
    : form.dirty
      ? 'Save first'
      : 'The deal report, with these notes, photos and results';

  return (
    <Screen
      title={TITLE}
      subtitle={deal.isSample ? `${deal.label} · Sample data` : deal.label}
      backTo={dealPath(id)}
      footer={footer}
    >
      <Section title="Notes">
        <TextField
          label="Notes"
          hidesLabel
          multiline
          numberOfLines={6}
          placeholder="The seller, the roof, the contractor's bid…"
          {...form.field('notes')}
        />
      </Section>
      <DealPhotos id={id} photos={record.photos} />
      <Section title="How it turned out">
        <Columns>
          <NumberField label="Actual sale price" kind="money" {...form.field<number | null>('actuals.salePrice')} />
          <NumberField label="Actual rehab" kind="money" {...form.field<number | null>('actuals.rehab')} />
          <NumberField label="Months held" kind="whole" {...form.field<number | null>('actuals.months')} />
        </Columns>
        {flip && <Outcome flip={flip} actuals={form.values.actuals} />}
        <Text variant="note">
          {flip
            ? "With all three figures, the actual profit is worked out at this deal's purchase price, percentages and loan terms."
            : 'Give the deal a purchase price and an ARV to see these beside its forecast.'}
        </Text>
      </Section>
      <Section title="Share" gap="none">
        <ListRow
          title="Full report as PDF"
          detail={reportHint}
          endIcon={Download}
          disabled={!isOnline || !flip || form.dirty || report.isPending}
          onPress={() => report.mutate({ id })}
        />
      </Section>
    </Screen>
  );
}

export function DealRecordScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const deal = useApiQuery(getDeal, { id }, { offline: true });
  const record = useApiQuery(getDealRecord, { id }, { offline: true });
  if (deal.data && record.data) return <RecordForm key={id} deal={deal.data} record={record.data} />;
  const both = {
    data: undefined,
    error: deal.error ?? record.error,
    refetch: () => [deal.refetch(), record.refetch()],
  };
  return (
    <Screen title={TITLE} backTo="/">
      <QueryView query={both}>{() => null}</QueryView>
    </Screen>
  );
}
