import { KIND_LABELS } from '@flipwright/core/loans';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { IconButton, Screen, type ScreenProps } from '@/ui';
import type { Draft } from './use-draft';

const SAVE_LABELS = { saved: 'Draft saved', saving: 'Saving…', failed: 'Not saved yet' };

type DraftScreenProps = Pick<ScreenProps, 'footer' | 'children'> & { draft: Draft };

export function DraftScreen({ draft, ...screen }: DraftScreenProps): ReactNode {
  const { application, saveState } = draft;
  const remove = (
    <IconButton label="Delete draft" icon={Trash} disabled={!useIsOnline()} onPress={() => void draft.remove()} />
  );
  const subtitle = `${SAVE_LABELS[saveState]}${application.isSample ? ' · Sample data' : ''}`;
  return (
    <Screen title={KIND_LABELS[application.kind]} subtitle={subtitle} backTo="/loans" actions={remove} {...screen} />
  );
}
