import { addComment, getMembership, getThread, type Thread } from '@flipwright/core/api/community';
import { arvSpread, commentFormSchema, type CommentForm, type Post } from '@flipwright/core/community';
import { formatCount, formatMoney } from '@flipwright/core/money';
import { router, useLocalSearchParams } from 'expo-router';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactNode } from 'react';
import { call, hasErrorCode } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { useApiQuery } from '@/api/queries';
import { useUser } from '@/api/session';
import { useRequestId } from '@/api/use-request-id';
import {
  Button,
  Column,
  EmptyState,
  Notice,
  QueryView,
  Row,
  Rule,
  Screen,
  Section,
  space,
  Text,
  useForm,
  useLeaveGuard,
} from '@/ui';
import { ArvSpreadView } from './ArvSpreadView';
import { Byline } from './Byline';
import { EntryActions } from './EntryActions';
import { CommentFields } from './fields';
import { usePosting } from './MembershipSheet';
import { PostView } from './PostView';
import { showThread } from './thread-changes';

function ReplyForm({ post }: { post: Post }): ReactNode {
  const isOnline = useIsOnline();
  const isMine = useUser().id === post.author.id;
  const isSuspended = useApiQuery(getMembership, {}).data?.isSuspended;
  const request = useRequestId();
  const form = useForm<CommentForm, typeof commentFormSchema>({
    schema: commentFormSchema,
    initialValues: { body: '', arv: null },
    async onSubmit(words) {
      await showThread(await call(addComment, { id: request.idFor(words), postId: post.id, ...words }));
      request.done();
      form.resetForm();
    },
  });
  const posting = usePosting(form);
  useLeaveGuard(form.dirty);
  if (isSuspended) return <Notice message="A moderator has stopped this account from posting." />;
  return (
    <Column>
      <CommentFields form={form} takesArv={post.deal !== null && !isMine} />
      <Row justify="flex-end">
        <Button kind="primary" label="Reply" busy={form.isSubmitting} disabled={!isOnline} onPress={posting.post} />
      </Row>
      {posting.termsSheet}
    </Column>
  );
}

function ThreadView({ post, comments }: Thread): ReactNode {
  const spread = arvSpread(comments);
  return (
    <>
      <Column gap="none">
        <PostView post={post} />
        <EntryActions post={post} />
      </Column>
      {post.deal && spread && <ArvSpreadView spread={spread} authorArv={post.deal.arv} />}
      <Section title={comments.length > 0 ? formatCount(comments.length, 'reply', 'replies') : 'No replies yet'}>
        {comments.map((comment) => (
          <Column key={comment.id} gap="none">
            <Column gap="xs">
              <Byline entry={comment} />
              {comment.arv !== null && <Text variant="strong">{`My ARV would be ${formatMoney(comment.arv)}`}</Text>}
              {comment.body !== '' && <Text selectable>{comment.body}</Text>}
            </Column>
            <EntryActions post={post} comment={comment} />
            <Rule />
          </Column>
        ))}
        <Column style={{ paddingTop: space.xs }}>
          <ReplyForm post={post} />
        </Column>
      </Section>
    </>
  );
}

export function ThreadScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const thread = useApiQuery(getThread, { id });
  return (
    <Screen title="Community" backTo="/community" onRefresh={thread.refetch}>
      {hasErrorCode(thread.error, 'not_found') ? (
        <EmptyState
          icon={MessageSquareOff}
          title="This post is gone"
          message="It has been deleted, or is hidden from you."
          action={{ label: 'See other posts', onPress: () => router.dismissTo('/community') }}
        />
      ) : (
        <QueryView query={thread}>{(data) => <ThreadView {...data} />}</QueryView>
      )}
    </Screen>
  );
}
