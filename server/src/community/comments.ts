import type * as api from '@flipwright/core/api/community';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import { MAX_COMMENTS, type CommentForm } from '@flipwright/core/community';
import { and, eq, isNull, ne } from 'drizzle-orm';
import { notify } from '../accounts/notify';
import { HOUR_MS } from '../infra/clock';
import type { Transaction } from '../infra/database/database';
import { AppError, found, invalidField } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { publicLink } from '../infra/settings';
import { spend, type RateLimit } from '../infra/throttle';
import { isRepeat, refuseHiddenAddress } from './guards';
import { requirePoster } from './membership';
import { EDITS } from './posts';
import { getThread, isVisibleTo, readOwnEntry, readVisibleEntry } from './read';
import { entries, type EntryRow } from './schema';

const COMMENTS: RateLimit = { name: 'community-comments', max: 30, windowMs: HOUR_MS };
const NOTIFIED_AT_MOST = 20;

async function postToReplyTo(
  tx: Transaction,
  userId: string,
  postId: string,
  { body, arv }: CommentForm,
): Promise<EntryRow> {
  const post = await readVisibleEntry(tx, userId, postId, isNull(entries.postId));
  const isAuthor = post.authorId === userId;
  if (arv !== null && (!post.deal || isAuthor)) throw invalidField('arv', 'An ARV goes only on someone else’s deal.');
  // Checking anyone else's words would let them guess the address.
  if (isAuthor) refuseHiddenAddress(post.hiddenAddress, { body });
  return post;
}

/** A reply goes to the post's author. The author's own goes to those who have commented. */
async function whomToTell(tx: Transaction, replierId: string, post: EntryRow): Promise<string[]> {
  if (replierId !== post.authorId) return [post.authorId];
  const commenters = await tx
    .selectDistinct({ id: entries.authorId })
    .from(entries)
    .where(and(eq(entries.postId, post.id), ne(entries.authorId, replierId), isVisibleTo(replierId, entries.authorId)))
    .limit(NOTIFIED_AT_MOST);
  return commenters.map(({ id }) => id);
}

export async function addComment(
  context: UserContext,
  { id, postId, ...comment }: ParsedInputOf<typeof api.addComment>,
): Promise<api.Thread> {
  const authorId = context.user.id;
  await context.db.transaction(async (tx) => {
    if (await isRepeat(tx, authorId, id, postId)) return;
    const displayName = await requirePoster(tx, authorId);
    const post = await postToReplyTo(tx, authorId, postId, comment);
    if ((await tx.$count(entries, eq(entries.postId, postId))) >= MAX_COMMENTS)
      throw new AppError('conflict', `This post has reached ${MAX_COMMENTS} replies, and takes no more.`);
    await spend(context, tx, COMMENTS, authorId);
    await tx.insert(entries).values({ id, postId, authorId, ...comment, createdAt: context.clock.now() });
    for (const userId of await whomToTell(tx, authorId, post))
      await notify(context, tx, userId, 'replies', {
        subject: 'A new reply in the Flipwright community',
        paragraphs: [`${displayName} replied to “${post.title}”.`],
        action: { label: 'Read the reply', url: publicLink(context.settings, `/community/${postId}`) },
        footer: 'You can turn these emails off in your profile.',
      });
  });
  return getThread(context, { id: postId });
}

export async function editComment(
  context: UserContext,
  { id, ...comment }: ParsedInputOf<typeof api.editComment>,
): Promise<api.Thread> {
  const authorId = context.user.id;
  const post = await context.db.transaction(async (tx) => {
    const postId = found((await readOwnEntry(tx, authorId, id)).postId, 'comment');
    await requirePoster(tx, authorId);
    await spend(context, tx, EDITS, authorId);
    await tx
      .update(entries)
      .set({ ...comment, editedAt: context.clock.now() })
      .where(eq(entries.id, id));
    return postToReplyTo(tx, authorId, postId, comment);
  });
  return getThread(context, post);
}
