import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { warnBeforeClosing } from '@/platform/startup';
import { confirm } from './confirm';

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

/** Asks before a back gesture, the back button or a closed tab loses what was typed. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(
    hasUnsavedChanges,
    ({ data }) => void confirmDiscard().then((yes) => yes && navigation.dispatch(data.action)),
  );
  useEffect(() => (hasUnsavedChanges ? warnBeforeClosing() : undefined), [hasUnsavedChanges]);
}
