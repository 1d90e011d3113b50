import { listMessages, sendMessage } from '@flipwright/core/api/loans';
import { MAX_MESSAGE_LENGTH } from '@flipwright/core/loans';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { useSnapshot } from 'valtio';
import { proxyMap } from 'valtio/utils';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { newId } from '@/api/new-id';
import { onSessionEnd } from '@/api/session';
import { Button, Column, Row, TextField } from '@/ui';

/** By application, so leaving the screen loses nothing. The id lets the same text be retried safely. */
const unsent = proxyMap<string, { body: string; messageId: string }>();
onSessionEnd(() => unsent.clear());

const isSendKey = ({ key, ctrlKey, metaKey }: Partial<KeyboardEvent>): boolean =>
  key === 'Enter' && !!(ctrlKey || metaKey);

export function MessageComposer({ applicationId }: { applicationId: string }): ReactNode {
  const isOnline = useIsOnline();
  const draft = useSnapshot(unsent, { sync: true }).get(applicationId);
  const write = (body: string): void => void unsent.set(applicationId, { body, messageId: newId() });
  const send = useApiMutation(sendMessage, {
    refreshes: [listMessages],
    onSuccess(_message, { body }) {
      // Whatever was typed while the message travelled stays.
      const typed = unsent.get(applicationId)?.body ?? '';
      if (typed.startsWith(body)) write(typed.slice(body.length).trimStart());
    },
  });
  const canSend = isOnline && !!draft?.body.trim();
  const submit = (): void => void (canSend && draft && !send.isPending && send.mutate({ id: applicationId, ...draft }));
  return (
    <Row align="flex-end" justify="flex-end" wrap style={{ width: '100%' }}>
      <Column grow style={{ minWidth: 140 }}>
        <TextField
          label="Message"
          hidesLabel
          placeholder={isOnline ? 'Write a message' : 'Needs a connection'}
          multiline
          startsShort
          maxLength={MAX_MESSAGE_LENGTH}
          disabled={!isOnline}
          value={draft?.body ?? ''}
          onChange={write}
          onKeyPress={({ nativeEvent }) => isSendKey(nativeEvent) && submit()}
        />
      </Column>
      <Button
        label="Send"
        grow={false}
        icon={SendHorizontal}
        busy={send.isPending}
        disabled={!canSend}
        onPress={submit}
      />
    </Row>
  );
}
