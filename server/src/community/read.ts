import type * as api from '@flipwright/core/api/community';
import type { OutputOf, ParsedInputOf } from '@flipwright/core/api/endpoint';
import { commentSchema, MAX_COMMENTS, type Post } from '@flipwright/core/community';
import { and, asc, desc, eq, isNull, lt, sql, type Column, type SQL } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { alias } from '../infra/database/columns';
import type { Reader } from '../infra/database/database';
import { found } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { blocks, communityMembers, entries, helpfulMarks, type EntryRow } from './schema';

const PAGE_SIZE = 20;
const replies = alias(entries, 'replies');

/** A block works both ways. */
export function isVisibleTo(viewerId: string, authorId: Column): SQL {
  return sql`${authorId} not in (
    select ${blocks.blockedId} from ${blocks} where ${blocks.userId} = ${viewerId}
    union all select ${blocks.userId} from ${blocks} where ${blocks.blockedId} = ${viewerId})`;
}

type ShownEntry = Post & Pick<EntryRow, 'position' | 'arv'>;

function selectShown(
  reader: Reader,
  viewerId: string,
  where: SQL | undefined,
  order: SQL,
  limit: number,
): Promise<ShownEntry[]> {
  const marks = eq(helpfulMarks.entryId, entries.id);
  const { id, position, title, state, body, deal, arv, isSample, createdAt, editedAt } = entries;
  return reader
    .select({
      ...{ id, position, title, state, body, deal, arv, isSample, createdAt, editedAt },
      author: {
        id: users.id,
        displayName: communityMembers.displayName,
        flipsCompleted: users.flipsCompleted,
        isExpert: sql`${and(eq(users.role, 'expert'), eq(users.isActive, true))}`.mapWith(Boolean),
      },
      helpfulCount: sql`(select count(*) from ${helpfulMarks} where ${marks})`.mapWith(Number),
      isHelpfulToMe:
        sql`exists (select 1 from ${helpfulMarks} where ${marks} and ${helpfulMarks.userId} = ${viewerId})`.mapWith(
          Boolean,
        ),
      commentCount: sql`(select count(*) from ${entries} as ${replies}
        where ${replies.postId} = ${entries.id} and ${isVisibleTo(viewerId, replies.authorId)})`.mapWith(Number),
    })
    .from(entries)
    .innerJoin(communityMembers, eq(communityMembers.userId, entries.authorId))
    .innerJoin(users, eq(users.id, entries.authorId))
    .where(and(where, isVisibleTo(viewerId, entries.authorId)))
    .orderBy(order)
    .limit(limit);
}

async function selectPosts(
  { db, user }: UserContext,
  where: SQL | undefined,
  limit: number,
): Promise<{ position: number; post: Post }[]> {
  const rows = await selectShown(db.read, user.id, and(isNull(entries.postId), where), desc(entries.position), limit);
  return rows.map(({ position, arv: _arv, ...post }) => ({ position, post }));
}

export async function listPosts(
  context: UserContext,
  { state, authorId, before }: ParsedInputOf<typeof api.listPosts>,
): Promise<OutputOf<typeof api.listPosts>> {
  const where = and(
    state ? eq(entries.state, state) : undefined,
    authorId ? eq(entries.authorId, authorId) : undefined,
    before ? lt(entries.position, before) : undefined,
  );
  const rows = await selectPosts(context, where, PAGE_SIZE + 1);
  const page = rows.slice(0, PAGE_SIZE);
  return {
    posts: page.map(({ post }) => post),
    next: rows.length > PAGE_SIZE ? (page.at(-1)?.position ?? null) : null,
  };
}

export async function getThread(context: UserContext, { id }: { id: string }): Promise<api.Thread> {
  const { post } = found((await selectPosts(context, eq(entries.id, id), 1))[0], 'post');
  const rows = await selectShown(
    context.db.read,
    context.user.id,
    eq(entries.postId, id),
    asc(entries.position),
    MAX_COMMENTS,
  );
  return { post, comments: rows.map((row) => commentSchema.parse(row)) };
}

export async function findEntry(reader: Reader, id: string, ...conditions: SQL[]): Promise<EntryRow | undefined> {
  const [entry] = await reader
    .select()
    .from(entries)
    .where(and(eq(entries.id, id), ...conditions));
  return entry;
}

export async function readVisibleEntry(
  reader: Reader,
  viewerId: string,
  id: string,
  ...conditions: SQL[]
): Promise<EntryRow> {
  return found(await findEntry(reader, id, isVisibleTo(viewerId, entries.authorId), ...conditions), 'post');
}

export async function readOwnEntry(
  reader: Reader,
  userId: string,
  id: string,
  ...conditions: SQL[]
): Promise<EntryRow> {
  return found(await findEntry(reader, id, eq(entries.authorId, userId), ...conditions), 'post');
}
