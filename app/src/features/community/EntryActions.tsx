import {
  deleteEntry,
  getMembership,
  getThread,
  listPosts,
  markHelpful,
  moderateEntry,
  setBlocked,
} from '@flipwright/core/api/community';
import type { Comment, Post } from '@flipwright/core/community';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';
import { call } from '@/api/client';
import { useIsOnline } from '@/api/connection';
import { useAction, useApiMutation } from '@/ui/actions';
import { useUser } from '@/api/session';
import { Button, confirm, goBack, IconButton, Row, space, Text } from '@/ui';
import { EditCommentSheet, EditPostSheet, ReportSheet } from './entry-sheets';

interface EntryActionsProps {
  post: Post;
  /** Without one, the actions are the post's. */
  comment?: Comment;
}

export function EntryActions({ post, comment }: EntryActionsProps): ReactNode {
  const user = useUser();
  const disabled = !useIsOnline();
  const [showsMore, setShowsMore] = useState(false);
  const [sheet, setSheet] = useState<'edit' | 'report' | null>(null);
  const { id, author, helpfulCount, isHelpfulToMe } = comment ?? post;
  const kind = comment ? 'reply' : 'post';
  const isMine = author.id === user.id;
  const mark = useApiMutation(markHelpful, { refreshes: [getThread, listPosts] });
  const hide = useAction(({ request }: { request(): Promise<unknown>; hidesPost: boolean }) => request(), {
    refreshes: [getThread, listPosts, getMembership],
    onSuccess: (_output, { hidesPost }) => hidesPost && goBack('/community'),
  });

  async function askToRemove(): Promise<void> {
    const verb = isMine ? 'Delete' : 'Remove';
    const message = comment ? 'This cannot be undone.' : 'Its replies go too. This cannot be undone.';
    const request = (): Promise<void> =>
      isMine ? call(deleteEntry, { id }) : call(moderateEntry, { id, decision: 'remove' });
    if (await confirm({ title: `${verb} this ${kind}?`, message, confirmLabel: verb, isDestructive: true }))
      hide.mutate({ request, hidesPost: !comment });
  }

  async function askToBlock(): Promise<void> {
    const message = 'You will not see each other’s posts or replies. You can undo this in the community settings.';
    if (await confirm({ title: `Block ${author.displayName}?`, message, confirmLabel: 'Block', isDestructive: true }))
      hide.mutate({
        request: () => call(setBlocked, { id: author.id, isBlocked: true }),
        hidesPost: author.id === post.author.id,
      });
  }

  const more = Object.entries({
    Edit: isMine && (() => setSheet('edit')),
    Delete: isMine && askToRemove,
    Report: !isMine && (() => setSheet('report')),
    Block: !isMine && askToBlock,
    Remove: !isMine && user.role === 'admin' && askToRemove,
  });
  const onClose = (): void => setSheet(null);

  return (
    <Row gap="none" wrap style={{ marginHorizontal: -space.sm }}>
      {isMine ? (
        helpfulCount > 0 && (
          <Text variant="note" style={{ paddingHorizontal: space.sm }}>{`${helpfulCount} found this helpful`}</Text>
        )
      ) : (
        <Button
          kind="quiet"
          icon={isHelpfulToMe ? Check : ThumbsUp}
          label={`${isHelpfulToMe ? 'Marked helpful' : 'Helpful'}${helpfulCount > 0 ? ` (${helpfulCount})` : ''}`}
          disabled={disabled}
          onPress={() => mark.mutate({ id, isHelpful: !isHelpfulToMe })}
        />
      )}
      <Row gap="none" style={{ marginLeft: 'auto' }}>
        {showsMore &&
          more.map(
            ([label, act]) =>
              act && <Button key={label} kind="quiet" label={label} disabled={disabled} onPress={() => void act()} />,
          )}
        <IconButton
          label={`More for ${author.displayName}’s ${kind}`}
          icon={Ellipsis}
          tone="inkMuted"
          onPress={() => setShowsMore(!showsMore)}
        />
      </Row>
      {sheet === 'report' && <ReportSheet id={id} onClose={onClose} />}
      {sheet === 'edit' &&
        (comment ? (
          <EditCommentSheet
            comment={comment}
            takesArv={post.deal !== null && post.author.id !== user.id}
            onClose={onClose}
          />
        ) : (
          <EditPostSheet post={post} onClose={onClose} />
        ))}
    </Row>
  );
}
