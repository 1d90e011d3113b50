import { getMembership, listPosts } from '@flipwright/core/api/community';
import type { Post } from '@flipwright/core/community';
import { STATE_NAMES, stateSchema } from '@flipwright/core/geo';
import { formatCount, formatMoneyShort } from '@flipwright/core/money';
import { router } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Settings from 'lucide-react-native/icons/settings';
import { useState, type ReactNode } from 'react';
import { usePagedQuery } from '@/api/paged-query';
import { useApiQuery } from '@/api/queries';
import { useUser } from '@/api/session';
import {
  Button,
  Column,
  EmptyState,
  IconButton,
  makeStyles,
  Row,
  SampleBadge,
  Screen,
  Select,
  space,
  STATE_OPTIONS,
  Tappable,
  Text,
} from '@/ui';
import { PagedList } from '@/ui/PagedList';
import { Byline } from './Byline';
import { SettingsSheet } from './SettingsSheet';
import { placeOf } from './wording';

const FEEDS = [{ value: 'all', label: 'Every state' }, { value: 'mine', label: 'Your posts' }, ...STATE_OPTIONS];

function PostRow({ post }: { post: Post }): ReactNode {
  const { id, title, body, state, deal, commentCount, helpfulCount } = post;
  const footnotes = [
    (deal && placeOf(deal)) || state,
    formatCount(commentCount, 'reply', 'replies'),
    helpfulCount > 0 && `${helpfulCount} helpful`,
  ];
  return (
    <Tappable onPress={() => router.push(`/community/${id}`)} style={useStyles().row}>
      <Byline entry={post} />
      <Text variant="strong">{title}</Text>
      {body !== '' && (
        <Text tone="inkMuted" numberOfLines={2}>
          {body}
        </Text>
      )}
      {deal && (
        <Row wrap>
          <Text variant="label">{`${deal.isExact ? 'Buy' : 'Roughly: buy'} ${formatMoneyShort(deal.purchase)} · rehab ${formatMoneyShort(deal.rehab)} · ARV ${formatMoneyShort(deal.arv)}${deal.datedAsOf ? ` as of ${deal.datedAsOf.slice(0, 4)}` : ''}`}</Text>
          {deal.isSample && !post.isSample && <SampleBadge />}
        </Row>
      )}
      <Text variant="note">{footnotes.filter(Boolean).join(' · ')}</Text>
    </Tappable>
  );
}

export function FeedScreen(): ReactNode {
  const user = useUser();
  const [feed, setFeed] = useState(user.state);
  const [showsSettings, setShowsSettings] = useState(false);
  const membership = useApiQuery(getMembership, {}).data;
  const state = stateSchema.safeParse(feed).data;
  const query = usePagedQuery(listPosts, { state, authorId: feed === 'mine' ? user.id : undefined }, ({ next }) =>
    next ? { before: next } : null,
  );

  const controls = (
    <Row align="flex-start" wrap style={{ paddingBottom: space.xs }}>
      <Column grow style={{ minWidth: 140 }}>
        <Select label="Posts from" hidesLabel options={FEEDS} value={feed} onChange={setFeed} />
      </Column>
      <Button kind="primary" label="New post" onPress={() => router.push('/community/new')} />
    </Row>
  );
  const empty = (
    <EmptyState
      icon={MessagesSquare}
      title={state ? `Be the first in ${STATE_NAMES[state]}` : 'No posts yet'}
      message="Ask a question, or post a saved deal for a second pair of eyes. Its address stays hidden unless you choose to show it."
      action={
        feed === 'all' ? undefined : { kind: 'secondary', label: 'See every state', onPress: () => setFeed('all') }
      }
    />
  );
  return (
    <Screen
      title="Community"
      backTo="/"
      scrolls={false}
      pinned={controls}
      actions={
        <IconButton
          label="Community settings"
          icon={Settings}
          disabled={!membership}
          onPress={() => setShowsSettings(true)}
        />
      }
    >
      <PagedList
        query={query}
        items={query.data?.flatMap(({ posts }) => posts) ?? []}
        renderItem={(post) => <PostRow post={post} />}
        empty={empty}
      />
      {showsSettings && membership && <SettingsSheet membership={membership} onClose={() => setShowsSettings(false)} />}
    </Screen>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { gap: space.xs, paddingVertical: space.lg, borderBottomWidth: 1, borderBottomColor: colors.rule },
}));
