import { getDealRecord } from '@flipwright/core/api/deal-records';
import {
  deleteDeal,
  duplicateDeal,
  getDeal,
  listDeals,
  setDealStatus,
  type DealSummary,
} from '@flipwright/core/api/deals';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Copy from 'lucide-react-native/icons/copy';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { newId } from '@/api/new-id';
import { forget } from '@/api/queries';
import { confirm, ListRow, showToast } from '@/ui';

interface DealActionsProps {
  deal: Pick<DealSummary, 'id' | 'label' | 'status'>;
  onDone(): void;
  onDeleted?(): void;
}

/** What can be done with a saved deal, as the rows of a sheet. */
export function DealActions({ deal: { id, label, status }, onDone, onDeleted }: DealActionsProps): ReactNode {
  const [copyId] = useState(newId);
  const isArchived = status === 'archived';
  const finish = (message: string): void => {
    onDone();
    showToast(message);
  };
  const duplicate = useApiMutation(duplicateDeal, {
    refreshes: [listDeals],
    onSuccess: () => finish('A copy is in your saved deals.'),
  });
  const archive = useApiMutation(setDealStatus, {
    refreshes: [listDeals, getDeal],
    onSuccess: () => finish(isArchived ? 'Deal restored.' : 'Deal archived.'),
  });
  const remove = useApiMutation(deleteDeal, {
    refreshes: [listDeals],
    async onSuccess() {
      finish('Deal deleted.');
      onDeleted?.();
      await Promise.all([forget(getDeal, { id }), forget(getDealRecord, { id })]);
    },
  });
  const disabled = !useIsOnline() || duplicate.isPending || archive.isPending || remove.isPending;
  const open = (path: string): void => {
    onDone();
    router.push(path);
  };
  const askToDelete = async (): Promise<void> => {
    const message = `${label} goes for good, with its notes and photos.`;
    if (await confirm({ title: 'Delete this deal?', message, confirmLabel: 'Delete deal', isDestructive: true }))
      remove.mutate({ id });
  };

  return (
    <>
      <ListRow title="Notes and results" icon={NotebookPen} onPress={() => open(`/deal-record/${id}`)} />
      <ListRow
        title="Ask the community"
        icon={Users}
        disabled={disabled}
        onPress={() => open(`/community/new?dealId=${id}`)}
      />
      <ListRow
        title="Duplicate"
        icon={Copy}
        endIcon={null}
        disabled={disabled}
        onPress={() => duplicate.mutate({ id, copyId })}
      />
      <ListRow
        title={isArchived ? 'Restore' : 'Archive'}
        icon={isArchived ? ArchiveRestore : Archive}
        endIcon={null}
        disabled={disabled}
        onPress={() => archive.mutate({ id, status: isArchived ? 'saved' : 'archived' })}
      />
      <ListRow
        title="Delete"
        icon={Trash}
        tone="loss"
        endIcon={null}
        disabled={disabled}
        onPress={() => void askToDelete()}
      />
    </>
  );
}
