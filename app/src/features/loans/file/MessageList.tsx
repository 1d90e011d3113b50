import { formatTimestamp } from '@flipwright/core/calendar';
import type { Application, Message, Side } from '@flipwright/core/loans';
import { memo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button, Column, makeStyles, QueryView, radius, space, Text } from '@/ui';
import { useMessages } from './use-messages';

const SHOWN_AT_FIRST = 50;

const Entry = memo(function Entry({ message, isOurs }: { message: Message; isOurs: boolean }): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="xs" align={isOurs ? 'flex-end' : 'flex-start'}>
      <View style={[styles.slip, isOurs && styles.ours]}>
        <Text selectable>{message.body}</Text>
      </View>
      <Text
        variant="note"
        align={isOurs ? 'right' : 'left'}
      >{`${message.senderName} · ${formatTimestamp(message.sentAt)}`}</Text>
    </Column>
  );
});

interface ThreadProps {
  application: Pick<Application, 'id' | 'closedAt'>;
  /** Whose screen this is. */
  side: Side;
}

/** New messages arrive by themselves, and count as read for as long as this is rendered. */
export function MessageList({ application, side }: ThreadProps): ReactNode {
  const [shownCount, setShownCount] = useState(SHOWN_AT_FIRST);
  return (
    <QueryView query={useMessages(application.id, side)}>
      {({ messages }) => (
        <Column role="log" aria-label="Messages" gap="lg">
          {messages.length === 0 && (
            <Text tone="inkMuted">
              No messages yet.{side === 'borrower' && ' Ask your lending expert anything about this loan.'}
            </Text>
          )}
          {messages.length > shownCount && (
            <Button kind="quiet" label="Show earlier messages" onPress={() => setShownCount(shownCount * 2)} />
          )}
          {messages.slice(-shownCount).map((message) => (
            <Entry key={message.id} message={message} isOurs={message.side === side} />
          ))}
        </Column>
      )}
    </QueryView>
  );
}

const useStyles = makeStyles((colors) => ({
  slip: {
    maxWidth: '88%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.rule,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  ours: { borderColor: colors.accentWash, backgroundColor: colors.accentWash },
}));
