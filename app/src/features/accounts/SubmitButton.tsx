import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { Button, type ButtonProps } from '@/ui';

type Props = Pick<ButtonProps, 'label' | 'kind'> & { form: { isSubmitting: boolean; submit(): void } };

export function SubmitButton({ form, ...button }: Props): ReactNode {
  return <Button kind="primary" busy={form.isSubmitting} disabled={!useIsOnline()} onPress={form.submit} {...button} />;
}
