import type { Membership } from '@flipwright/core/api/community';
import { formatNumber } from '@flipwright/core/money';
import { and, asc, eq } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { AppError, found } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { blocks, communityMembers } from './schema';

const MAX_BLOCKS = 1000;

export const namedMember = { id: communityMembers.userId, displayName: communityMembers.displayName };

export async function findMember(
  reader: Reader,
  id: string,
): Promise<typeof communityMembers.$inferSelect | undefined> {
  return (await reader.select().from(communityMembers).where(eq(communityMembers.userId, id)))[0];
}

/** Gives the display name of a member who may post. */
export async function requirePoster(reader: Reader, userId: string): Promise<string> {
  const member = await findMember(reader, userId);
  if (!member) throw new AppError('forbidden', 'Accept the posting terms first.');
  if (member.isSuspended) throw new AppError('forbidden', 'A moderator has stopped this account from posting.');
  return member.displayName;
}

export async function getMembership({ db, user }: UserContext): Promise<Membership> {
  const member = await findMember(db.read, user.id);
  const blocked = await db.read
    .select(namedMember)
    .from(blocks)
    .innerJoin(communityMembers, eq(communityMembers.userId, blocks.blockedId))
    .where(eq(blocks.userId, user.id))
    .orderBy(asc(communityMembers.displayName));
  return { displayName: member?.displayName ?? null, isSuspended: member?.isSuspended ?? false, blocked };
}

export async function saveMembership(
  context: UserContext,
  { displayName }: { displayName: string },
): Promise<Membership> {
  const { db, user, clock } = context;
  await db.transaction(async (tx) => {
    // A name shows on every post, so changing it is a way of posting.
    if (await findMember(tx, user.id)) await requirePoster(tx, user.id);
    await tx
      .insert(communityMembers)
      .values({ userId: user.id, displayName, termsAcceptedAt: clock.now() })
      .onConflictDoUpdate({ target: communityMembers.userId, set: { displayName } });
  });
  return getMembership(context);
}

export async function setBlocked(
  context: UserContext,
  { id, isBlocked }: { id: string; isBlocked: boolean },
): Promise<Membership> {
  const userId = context.user.id;
  if (id === userId) throw new AppError('invalid_input', 'You cannot block yourself.');
  await context.db.transaction(async (tx) => {
    await tx.delete(blocks).where(and(eq(blocks.userId, userId), eq(blocks.blockedId, id)));
    if (!isBlocked) return;
    found(await findMember(tx, id), 'member');
    if ((await tx.$count(blocks, eq(blocks.userId, userId))) >= MAX_BLOCKS)
      throw new AppError('conflict', `You can block at most ${formatNumber(MAX_BLOCKS)} members.`);
    await tx.insert(blocks).values({ userId, blockedId: id });
  });
  return getMembership(context);
}
