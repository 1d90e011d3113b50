import { removeOwnDataset, removeSharedDataset } from '@flipwright/core/api/imports';
import { formatDate } from '@flipwright/core/calendar';
import { ROW_COUNT_LABELS } from '@flipwright/core/imports';
import { formatNumber } from '@flipwright/core/money';
import type { Dataset } from '@flipwright/core/properties';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { queryClient } from '@/api/queries';
import { useUser } from '@/api/session';
import { Button, Column, confirm, LedgerRow, Notice, Sheet, showToast } from '@/ui';
import { dateRange, importedOn } from './dataset-text';

function RemoveButton({ dataset, onRemoved }: { dataset: Dataset; onRemoved(): void }): ReactNode {
  const isOnline = useIsOnline();
  const removal = useApiMutation(dataset.isPrivate ? removeOwnDataset : removeSharedDataset, {
    onSuccess() {
      onRemoved();
      showToast('Dataset removed.');
      void queryClient.invalidateQueries();
    },
  });
  async function remove(): Promise<void> {
    const whose = dataset.isPrivate ? 'your' : "everyone's";
    const message = `Its homes leave ${whose} comps and leads. Saved deals keep the comps that they have.`;
    if (await confirm({ title: 'Remove this dataset?', message, confirmLabel: 'Remove', isDestructive: true }))
      removal.mutate({ id: dataset.id });
  }
  return (
    <Button
      kind="danger"
      label="Remove dataset"
      busy={removal.isPending}
      disabled={!isOnline}
      onPress={() => void remove()}
    />
  );
}

export function DatasetSheet({ dataset, onClose }: { dataset: Dataset; onClose(): void }): ReactNode {
  const { name, counts, places, firstSaleDate, lastSaleDate, oldFileFrom, isPrivate, isSample } = dataset;
  const mayRemove = useUser().role === 'admin' ? !isSample : isPrivate;
  const figures = [
    [ROW_COUNT_LABELS.sales, counts.sales],
    [ROW_COUNT_LABELS.usableSales, counts.usableSales],
    [ROW_COUNT_LABELS.listings, counts.listings],
    [ROW_COUNT_LABELS.parcelPoints, counts.points],
  ] as const;
  return (
    <Sheet title={name} onClose={onClose} footer={mayRemove && <RemoveButton dataset={dataset} onRemoved={onClose} />}>
      {isSample && (
        <Notice mood="caution" message="Invented homes, for trying Flipwright. They never mix with real records." />
      )}
      {counts.sales > 0 && counts.usableSales === 0 && (
        <Notice
          mood="caution"
          message="None of these sales can be a comp yet. A comp needs a point, beds, baths, square feet and a home type."
        />
      )}
      <Column gap="none">
        {places.length > 0 && <LedgerRow label="Mostly in" value={places.join('\n')} />}
        {firstSaleDate && lastSaleDate && <LedgerRow label="Sold" value={dateRange(firstSaleDate, lastSaleDate)} />}
        {figures.map(
          ([label, count]) => count > 0 && <LedgerRow key={label} label={label} value={formatNumber(count)} />,
        )}
        {oldFileFrom && <LedgerRow label="The file dates from about" value={formatDate(oldFileFrom)} />}
        <LedgerRow label="Imported" value={formatDate(importedOn(dataset))} />
        <LedgerRow label="Seen by" value={isPrivate ? 'Only you' : 'Everyone'} />
      </Column>
    </Sheet>
  );
}
