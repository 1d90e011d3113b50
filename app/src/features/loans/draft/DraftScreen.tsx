import { KIND_LABELS } from '@flipwright/core/loans';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { IconButton, Screen, Text, type ScreenProps } from '@/ui';
import type { Draft } from './use-draft';

const SAVE_LABELS = { saved: 'Draft saved', saving: 'Saving…', failed: 'Not saved yet' };

type DraftScreenProps = Pick<ScreenProps, 'pinned' | 'footer' | 'children'> & { draft: Draft };

export function DraftScreen({ draft, ...screen }: DraftScreenProps): ReactNode {
  const { application, saveState } = draft;
  const actions = (
    <>
      <Text variant="note" tone={saveState === 'failed' ? 'caution' : undefined}>
        {SAVE_LABELS[saveState]}
      </Text>
      <IconButton label="Delete draft" icon={Trash} disabled={!useIsOnline()} onPress={() => void draft.remove()} />
    </>
  );
  return <Screen title={KIND_LABELS[application.kind]} backTo="/loans" actions={actions} {...screen} />;
}
