import {
  discardMail,
  FAILED_MAIL_DAYS,
  listUndeliveredMail,
  retryMail,
  type UndeliveredMail,
} from '@flipwright/core/api/staff';
import { formatTimestamp } from '@flipwright/core/calendar';
import { formatCount, formatNumber } from '@flipwright/core/money';
import MailCheck from 'lucide-react-native/icons/mail-check';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import {
  Badge,
  Button,
  Column,
  Columns,
  confirm,
  Disclosure,
  EmptyState,
  Figure,
  Notice,
  QueryView,
  Row,
  Section,
  showToast,
  Text,
} from '@/ui';
import { AdminScreen } from './AdminScreen';

const POLL_MS = 5000;

function RetryButton({ id, label }: { id?: string; label: string }): ReactNode {
  const isOnline = useIsOnline();
  const retry = useApiMutation(retryMail, {
    refreshes: [listUndeliveredMail],
    onSuccess: ({ count }) => showToast(`${formatCount(count, 'email')} queued again.`),
  });
  return (
    <Button
      kind={id ? 'secondary' : 'quiet'}
      label={label}
      busy={retry.isPending}
      disabled={!isOnline}
      onPress={() => retry.mutate({ id })}
    />
  );
}

function MailRow({ mail }: { mail: UndeliveredMail }): ReactNode {
  const isOnline = useIsOnline();
  const discard = useApiMutation(discardMail, { refreshes: [listUndeliveredMail] });
  async function askToDiscard(): Promise<void> {
    const message = `${mail.recipient} will not get it.`;
    if (await confirm({ title: 'Discard this email?', message, confirmLabel: 'Discard', isDestructive: true }))
      discard.mutate({ id: mail.id });
  }
  return (
    <Disclosure
      title={mail.subject}
      detail={`${mail.recipient} · ${formatTimestamp(mail.createdAt)}`}
      trailing={mail.failedAt ? <Badge label="Failed" mood="loss" /> : <Badge label="Retrying" mood="caution" />}
    >
      <Text variant="label" selectable>{`After ${formatCount(mail.attempts, 'try', 'tries')}: ${mail.lastError}`}</Text>
      <Row wrap>
        <RetryButton id={mail.id} label="Retry now" />
        <Button kind="quiet" label="Discard" disabled={!isOnline} onPress={() => void askToDiscard()} />
      </Row>
    </Disclosure>
  );
}

export function MailScreen(): ReactNode {
  const undelivered = useApiQuery(listUndeliveredMail, {}, { refetchInterval: POLL_MS });
  return (
    <AdminScreen title="Mail delivery" onRefresh={undelivered.refetch}>
      <QueryView query={undelivered}>
        {({ hasRelay, waitingCount, failedCount, mail }) => (
          <>
            {!hasRelay && (
              <Notice
                mood="caution"
                title="This server sends no email"
                message="Everything else works. To send confirmations, resets and notices, set SMTP_URL and restart the server."
              />
            )}
            <Columns>
              <Figure label="Waiting to be sent" value={formatNumber(waitingCount)} />
              <Figure label="Failed" value={formatNumber(failedCount)} tone={failedCount > 0 ? 'loss' : undefined} />
            </Columns>
            {mail.length > 0 ? (
              <Column>
                <Section
                  title="Not delivered"
                  gap="none"
                  action={failedCount > 0 && <RetryButton label="Retry all failed" />}
                >
                  {mail.map((each) => (
                    <MailRow key={each.id} mail={each} />
                  ))}
                </Section>
                <Text variant="note">{`Failed email is deleted after ${FAILED_MAIL_DAYS} days.`}</Text>
              </Column>
            ) : (
              hasRelay && (
                <EmptyState
                  icon={MailCheck}
                  title="No delivery problems"
                  message="Email that the relay refuses shows here, where you can retry it."
                />
              )
            )}
          </>
        )}
      </QueryView>
    </AdminScreen>
  );
}
