import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Button } from './Button';
import { OfflineBanner } from './OfflineBanner';
import { Sheet } from './Sheet';
import { confirmDiscard } from './use-leave-guard';

interface FormSheetProps {
  title: string;
  form: { dirty: boolean; isSubmitting: boolean; submit(): void };
  submitLabel: string;
  isDestructive?: boolean;
  cannotSubmit?: boolean;
  onClose(): void;
  children: ReactNode;
}

/** A form in a sheet, which asks before closing on what was typed. */
export function FormSheet({
  title,
  form,
  submitLabel,
  isDestructive,
  cannotSubmit,
  onClose,
  children,
}: FormSheetProps): ReactNode {
  const isOnline = useIsOnline();
  const close = async (): Promise<void> => {
    if (!form.dirty || (await confirmDiscard())) onClose();
  };
  const submit = (
    <Button
      kind={isDestructive ? 'danger' : 'primary'}
      label={submitLabel}
      busy={form.isSubmitting}
      disabled={!isOnline || cannotSubmit}
      onPress={form.submit}
    />
  );
  return (
    <Sheet title={title} onClose={() => void close()} footer={submit}>
      <OfflineBanner />
      {children}
    </Sheet>
  );
}
