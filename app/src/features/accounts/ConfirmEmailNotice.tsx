import { resendConfirmation } from '@flipwright/core/api/account';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { useUser } from '@/api/session';
import { Notice, showToast, type ButtonProps } from '@/ui';
import { useSendsMail } from './use-sends-mail';

export function useResendAction(email: string): ButtonProps {
  const resend = useApiMutation(resendConfirmation, {
    onSuccess: () => showToast(`A new link is on its way to ${email}.`),
  });
  return {
    label: 'Send the link again',
    busy: resend.isPending,
    disabled: !useIsOnline(),
    onPress: () => resend.mutate({}),
  };
}

/** Says why no alert can arrive yet, and is nothing when they can. */
export function ConfirmEmailNotice(): ReactNode {
  const { email, emailConfirmed } = useUser();
  const sendsMail = useSendsMail();
  const resend = useResendAction(email);
  if (sendsMail === false)
    return <Notice message="This server does not send email, so you will see news in the app only." />;
  if (emailConfirmed || !sendsMail) return null;
  return (
    <Notice
      mood="caution"
      title="Confirm your email to get alerts"
      message={`Open the link that we sent to ${email}. Until then, no alerts are sent.`}
      actions={[resend]}
    />
  );
}
