import { getBuyBox, listLeads, saveBuyBox, suggestZips } from '@flipwright/core/api/leads';
import { buyBoxSchema, STARTING_BUY_BOX, type BuyBox } from '@flipwright/core/leads';
import { useEffect, useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { refresh, remember, useApiQuery } from '@/api/queries';
import { Button, goBack, QueryView, Screen, Section, showToast, Text, useForm, useLeaveGuard } from '@/ui';
import { AlertFields } from './AlertFields';
import { LimitFields } from './LimitFields';
import { LimitCosts, MissingData, PreviewCount, usePreview } from './preview';
import { RadiusFields } from './RadiusFields';
import { ZipFields } from './ZipFields';

const PAGE = { title: 'Buy box', backTo: '/leads' } as const;

function Editor({ saved }: { saved: BuyBox }): ReactNode {
  const isOnline = useIsOnline();
  const [isDone, setIsDone] = useState(false);
  const [initialValues] = useState(saved);
  const form = useForm({
    schema: buyBoxSchema,
    initialValues,
    async onSubmit(box) {
      await remember(getBuyBox, {}, { buyBox: await call(saveBuyBox, box) });
      await refresh(listLeads);
      showToast('Buy box saved.');
      setIsDone(true);
    },
  });
  useLeaveGuard(form.dirty && !isDone);
  // Only once the guard is down.
  useEffect(() => void (isDone && goBack(PAGE.backTo)), [isDone]);
  const preview = usePreview(form.values);
  const suggestions = useApiQuery(suggestZips, {}).data?.zips ?? [];
  const nearby = suggestions.find(({ zip }) => form.values.zips.includes(zip)) ?? suggestions[0];

  const footer = (
    <>
      {form.submitCount > 0 && !form.isValid && (
        <Text variant="note" tone="loss">
          Check the marked fields.
        </Text>
      )}
      <Button kind="primary" label="Save buy box" busy={form.isSubmitting} disabled={!isOnline} onPress={form.submit} />
    </>
  );
  return (
    <Screen {...PAGE} pinned={<PreviewCount preview={preview} />} footer={footer}>
      <Section title="Area">
        <ZipFields form={form} suggestions={suggestions} />
        <RadiusFields form={form} nearby={nearby?.center ?? null} />
        <MissingData preview={preview} />
      </Section>
      <LimitFields form={form} />
      <AlertFields form={form} />
      <LimitCosts preview={preview} />
    </Screen>
  );
}

export function BuyBoxScreen(): ReactNode {
  const query = useApiQuery(getBuyBox, {}, { staleTime: 0 });
  // Never a held copy, which would switch alerts back on after an unsubscribe.
  if (query.data && query.isFetchedAfterMount) return <Editor saved={query.data.buyBox ?? STARTING_BUY_BOX} />;
  return (
    <Screen {...PAGE}>
      <QueryView query={{ data: undefined, error: query.error, refetch: query.refetch }}>{() => null}</QueryView>
    </Screen>
  );
}
