import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useAction } from '@/ui/actions';
import { Button, showToast, useLeaveGuard } from '@/ui';
import { differs, useProgress, useWorksheet } from './store';
import { useSave } from './use-save';

const Buttons = memo(function Buttons({ hasChanges }: { hasChanges: boolean }): ReactNode {
  const { saved, search } = useProgress();
  const save = useSave();
  const saving = useAction(save, { onSuccess: (deal) => deal && showToast('Deal saved.') });
  const savedId = hasChanges ? undefined : saved?.id;
  const financing = useAction(async () => savedId ?? (await save())?.id, {
    onSuccess: (id) => id && router.push(`/eligibility?dealId=${id}`),
  });
  const disabled = !useIsOnline() || search?.hasFailed === false;
  useLeaveGuard(hasChanges);

  return (
    <>
      <Button
        label="Finance this deal"
        disabled={disabled || saving.isPending}
        busy={financing.isPending}
        onPress={financing.mutate}
      />
      <Button
        kind="primary"
        label={savedId ? 'Saved' : 'Save deal'}
        icon={savedId ? Check : undefined}
        disabled={disabled || !!savedId || financing.isPending}
        busy={saving.isPending}
        onPress={saving.mutate}
      />
    </>
  );
});

export function SaveButtons(): ReactNode {
  return <Buttons hasChanges={differs(useWorksheet(), useProgress().baseline)} />;
}
