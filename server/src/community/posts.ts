import type * as api from '@flipwright/core/api/community';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import { DAY_MS } from '@flipwright/core/calendar';
import { shareDeal } from '@flipwright/core/community';
import { eq, isNull } from 'drizzle-orm';
import { readDeal } from '../deals/read';
import { HOUR_MS } from '../infra/clock';
import { AppError } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { spend, type RateLimit } from '../infra/throttle';
import { isRepeat, refuseHiddenAddress } from './guards';
import { requirePoster } from './membership';
import { getThread, readOwnEntry } from './read';
import { entries, type EntryRow } from './schema';

const POSTS: RateLimit = { name: 'community-posts', max: 10, windowMs: DAY_MS };
export const EDITS: RateLimit = { name: 'community-edits', max: 60, windowMs: HOUR_MS };

type NewPost = ParsedInputOf<typeof api.createPost>;

async function snapshot(
  { db, user }: UserContext,
  chosen: NewPost['deal'],
): Promise<Pick<EntryRow, 'deal' | 'hiddenAddress'>> {
  if (!chosen) return { deal: null, hiddenAddress: null };
  const { worksheet, version } = await readDeal(db.read, user.id, chosen.id);
  if (version !== chosen.version)
    throw new AppError('conflict', 'The deal has changed. Check the preview and post again.');
  const deal = shareDeal(worksheet, chosen.isExact);
  if (!deal) throw new AppError('conflict', 'Give the deal a purchase price and an ARV before you post it.');
  return { deal, hiddenAddress: chosen.isExact ? null : worksheet.subject.address };
}

export async function createPost(context: UserContext, { id, deal, state, ...words }: NewPost): Promise<api.Thread> {
  const authorId = context.user.id;
  const shared = await snapshot(context, deal);
  refuseHiddenAddress(shared.hiddenAddress, words);
  await context.db.transaction(async (tx) => {
    if (await isRepeat(tx, authorId, id, null)) return;
    await requirePoster(tx, authorId);
    await spend(context, tx, POSTS, authorId);
    await tx.insert(entries).values({ id, authorId, state, ...words, ...shared, createdAt: context.clock.now() });
  });
  return getThread(context, { id });
}

export async function editPost(
  context: UserContext,
  { id, state, ...words }: ParsedInputOf<typeof api.editPost>,
): Promise<api.Thread> {
  await context.db.transaction(async (tx) => {
    const post = await readOwnEntry(tx, context.user.id, id, isNull(entries.postId));
    await requirePoster(tx, post.authorId);
    await spend(context, tx, EDITS, post.authorId);
    refuseHiddenAddress(post.hiddenAddress, words);
    await tx
      .update(entries)
      .set({ state, ...words, editedAt: context.clock.now() })
      .where(eq(entries.id, id));
  });
  return getThread(context, { id });
}

export function deleteEntry({ db, user }: UserContext, { id }: { id: string }): Promise<void> {
  return db.transaction(async (tx) => {
    await readOwnEntry(tx, user.id, id);
    await tx.delete(entries).where(eq(entries.id, id));
  });
}
