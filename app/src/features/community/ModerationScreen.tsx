import {
  getModerationQueue,
  getThread,
  liftSuspension,
  listPosts,
  moderateEntry,
  type ReportedEntry,
} from '@flipwright/core/api/community';
import { REPORT_REASON_LABELS } from '@flipwright/core/community';
import { formatMoney } from '@flipwright/core/money';
import { router } from 'expo-router';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/api/connection';
import { useApiMutation } from '@/ui/actions';
import { useApiQuery } from '@/api/queries';
import { AdminScreen } from '@/features/staff/AdminScreen';
import { Button, confirm, EmptyState, ListRow, Notice, QueryView, Row, Section, Text } from '@/ui';
import { factsOf, placeOf, postedOn } from './wording';

function Reported({ entry: { id, postId, author, text, arv, deal, reports } }: { entry: ReportedEntry }): ReactNode {
  const decide = useApiMutation(moderateEntry, { refreshes: [getModerationQueue, listPosts, getThread] });
  const disabled = !useIsOnline() || decide.isPending;
  const kind = postId ? 'reply' : 'post';

  async function askToRemove(decision: 'remove' | 'suspend'): Promise<void> {
    const message = `It is deleted for good, and ${author.displayName} is told.${decision === 'suspend' ? ' They cannot post until you lift the suspension.' : ''}`;
    if (await confirm({ title: `Remove this ${kind}?`, message, confirmLabel: 'Remove', isDestructive: true }))
      decide.mutate({ id, decision });
  }

  return (
    <Section
      title={`A ${kind} by ${author.displayName}`}
      action={<Button kind="quiet" label="Open" onPress={() => router.push(`/community/${postId ?? id}`)} />}
    >
      <Text selectable>{[text, arv && `My ARV would be ${formatMoney(arv)}`].filter(Boolean).join('\n')}</Text>
      {deal && <Text variant="note">{`${placeOf(deal)} · ${factsOf(deal)}`}</Text>}
      {reports.map(({ reason, note, earlierText, createdAt }, index) => (
        <Notice
          key={index}
          mood="caution"
          title={`${REPORT_REASON_LABELS[reason]}, reported ${postedOn(createdAt)}`}
          message={[note, earlierText !== null && `It then said: “${earlierText}”`].filter(Boolean).join('\n')}
        />
      ))}
      <Row wrap>
        <Button label="Keep" disabled={disabled} onPress={() => decide.mutate({ id, decision: 'keep' })} />
        <Button kind="danger" label="Remove" disabled={disabled} onPress={() => void askToRemove('remove')} />
        <Button
          kind="danger"
          label="Remove and suspend"
          disabled={disabled}
          onPress={() => void askToRemove('suspend')}
        />
      </Row>
    </Section>
  );
}

export function ModerationScreen(): ReactNode {
  const isOnline = useIsOnline();
  const queue = useApiQuery(getModerationQueue, {}, { staleTime: 0 });
  const lift = useApiMutation(liftSuspension, { refreshes: [getModerationQueue] });
  return (
    <AdminScreen title="Moderation" onRefresh={queue.refetch}>
      <QueryView query={queue}>
        {({ reported, suspended }) => (
          <>
            {reported.length === 0 && (
              <EmptyState
                icon={ShieldCheck}
                title="Nothing is reported"
                message="Posts and replies that members report wait here for you."
              />
            )}
            {reported.map((entry) => (
              <Reported key={entry.id} entry={entry} />
            ))}
            {suspended.length > 0 && (
              <Section title="Suspended" gap="none">
                {suspended.map(({ id, displayName }) => (
                  <ListRow
                    key={id}
                    title={displayName}
                    action={
                      <Button
                        kind="quiet"
                        label="Lift"
                        spokenLabel={`Let ${displayName} post again`}
                        disabled={!isOnline}
                        onPress={() => lift.mutate({ id })}
                      />
                    }
                  />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryView>
    </AdminScreen>
  );
}
