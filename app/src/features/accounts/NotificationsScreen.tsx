import { NOTIFICATION_TOPICS, type NotificationTopic } from '@flipwright/core/accounts';
import { setNotification } from '@flipwright/core/api/account';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { rememberUser, useUser } from '@/api/session';
import { Checkbox, Section, Text } from '@/ui';
import { AccountScreen } from './AccountScreen';
import { ConfirmEmailNotice } from './ConfirmEmailNotice';

const TOPICS: Record<NotificationTopic, { label: string; hint: string }> = {
  leads: { label: 'New leads', hint: 'A digest, when your buy box has alerts on' },
  loanStatus: { label: 'Loan status', hint: 'Each time an application moves on' },
  messages: { label: 'Loan messages', hint: 'When a new message is waiting' },
  replies: { label: 'Community replies', hint: 'When someone answers your post' },
};

function Topic({ topic }: { topic: NotificationTopic }): ReactNode {
  const isSaved = !useUser().mutedTopics.includes(topic);
  const change = useApiMutation(setNotification, { onSuccess: rememberUser });
  const isOn = change.isPending ? change.variables.isOn : isSaved;
  return (
    <Checkbox
      {...TOPICS[topic]}
      value={isOn}
      disabled={!useIsOnline()}
      onChange={(next) => change.isPending || change.mutate({ topic, isOn: next })}
    />
  );
}

export function NotificationsScreen(): ReactNode {
  return (
    <AccountScreen title="Notifications">
      <ConfirmEmailNotice />
      <Section title="Email me about" gap="none">
        {NOTIFICATION_TOPICS.map((topic) => (
          <Topic key={topic} topic={topic} />
        ))}
      </Section>
      <Text variant="note">
        Changes are saved as you make them. Notices about the security of your account cannot be turned off.
      </Text>
    </AccountScreen>
  );
}
