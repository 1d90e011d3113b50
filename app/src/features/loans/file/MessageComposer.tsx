import { listMessages, sendMessage } from '@flipwright/core/api/loans';
import { MAX_MESSAGE_LENGTH } from '@flipwright/core/loans';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { proxy, useSnapshot } from 'valtio';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/api/mutations';
import { newId } from '@/api/new-id';
import { useUser } from '@/api/session';
import { Button, Column, Row, TextField } from '@/ui';

/** By account and application, so leaving the screen loses nothing. The id lets the same text be retried safely. */
const unsent = proxy<Record<string, { body: string; messageId: string }>>({});

export function MessageComposer({ applicationId }: { applicationId: string }): ReactNode {
  const isOnline = useIsOnline();
  const key = `${useUser().id} ${applicationId}`;
  const draft = useSnapshot(unsent, { sync: true })[key];
  const send = useApiMutation(sendMessage, {
    refreshes: [listMessages],
    onSuccess(_message, { body }) {
      // Whatever was typed while the message travelled stays.
      const typed = unsent[key]?.body ?? '';
      if (typed.startsWith(body)) unsent[key] = { body: typed.slice(body.length).trimStart(), messageId: newId() };
    },
  });
  return (
    <Row align="flex-end" style={{ width: '100%' }}>
      <Column grow>
        <TextField
          label="Message"
          hidesLabel
          placeholder={isOnline ? 'Write a message' : 'Messaging needs a connection'}
          multiline
          maxLength={MAX_MESSAGE_LENGTH}
          disabled={!isOnline}
          value={draft?.body ?? ''}
          onChange={(body) => void (unsent[key] = { body, messageId: newId() })}
        />
      </Column>
      <Button
        label="Send"
        icon={SendHorizontal}
        busy={send.isPending}
        disabled={!isOnline || !draft?.body.trim()}
        onPress={() => draft && send.mutate({ id: applicationId, ...draft })}
      />
    </Row>
  );
}
