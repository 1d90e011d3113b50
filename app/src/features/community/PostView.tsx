import type { Post } from '@flipwright/core/community';
import type { ReactNode } from 'react';
import { Column, Text } from '@/ui';
import { Byline } from './Byline';
import { SharedDealView } from './SharedDealView';

/** Draws both a post and its preview, so the two cannot differ. */
export function PostView({
  post,
}: {
  post: Pick<Post, 'title' | 'body' | 'deal' | 'author' | 'createdAt' | 'editedAt' | 'isSample'>;
}): ReactNode {
  return (
    <Column gap="md">
      <Column gap="xs">
        <Text variant="heading">{post.title}</Text>
        <Byline entry={post} />
      </Column>
      {post.body !== '' && <Text selectable>{post.body}</Text>}
      {post.deal && <SharedDealView deal={post.deal} />}
    </Column>
  );
}
