import type { User } from '@flipwright/core/accounts';
import type { OutputOf, ParsedInputOf } from '@flipwright/core/api/endpoint';
import { QUEUE_COUNT_LIMIT, QUEUE_PAGE_SIZE, type getQueue, type QueueFilter } from '@flipwright/core/api/loan-staff';
import {
  OPEN_STATUSES,
  SUBMITTED_STATUSES,
  UNDECIDED_STATUSES,
  warnedThrough,
  type SubmittedStatus,
} from '@flipwright/core/loans';
import { and, asc, desc, eq, inArray, isNull, lte, sql, type SQL } from 'drizzle-orm';
import { users } from '../../accounts/schema';
import type { Reader } from '../../infra/database/database';
import { prepared } from '../../infra/database/prepared';
import { invalidField } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import { applications } from '../schema';
import { planSearch } from './search';
import { summaryColumns, summaryOf } from '../summary';

type Queue = OutputOf<typeof getQueue>;

// Written out, not bound, so that the database can tell that its partial index applies.
const isUnread = sql`${applications.staffUnread} > 0`;
const isDue = lte(applications.decideBy, sql.placeholder('warnedThrough'));
const SHOWN = { all: undefined, unread: isUnread, due: isDue };
const [VIEWER, EXPERT] = [sql.placeholder('viewerId'), sql.placeholder('expertId')];
const isNotViewersOwn = sql`${applications.userId} is distinct from ${VIEWER}`;

const SCOPES = {
  everyone: isNotViewersOwn,
  nobody: and(isNull(applications.expertId), isNotViewersOwn),
  expert: and(eq(applications.expertId, EXPERT), isNotViewersOwn),
};

function scopeOf(user: User, expertId: string | undefined): keyof typeof SCOPES {
  if (user.role !== 'admin') return 'expert';
  return expertId === undefined ? 'everyone' : expertId === 'none' ? 'nobody' : 'expert';
}

function countsIn(scope: SQL | undefined): (db: Reader, values: Record<string, unknown>) => Promise<Queue['counts'][]> {
  const count = (condition: SQL): SQL<number> =>
    sql`(select count(*) from (select 1 from ${applications} where ${and(scope, condition)} limit ${QUEUE_COUNT_LIMIT}) as capped)`.mapWith(
      Number,
    );
  const byStatus = SUBMITTED_STATUSES.map((status) => [status, count(eq(applications.status, status))]);
  const columns = {
    ...(Object.fromEntries(byStatus) as Record<SubmittedStatus, SQL<number>>),
    unread: count(isUnread),
    due: count(isDue),
  };
  return prepared((db: Reader) => db.select(columns).from(sql`(select 1) as once`));
}

const COUNTS = {
  everyone: countsIn(SCOPES.everyone),
  nobody: countsIn(SCOPES.nobody),
  expert: countsIn(SCOPES.expert),
};

function statusesOf({ status, show }: QueueFilter): readonly SubmittedStatus[] {
  if (status !== 'all' && status !== 'open') return [status];
  return show === 'due' ? UNDECIDED_STATUSES : status === 'all' ? SUBMITTED_STATUSES : OPEN_STATUSES;
}

/** A place in the queue's order is the sort key and the id, which together compare as text. */
const SEPARATOR = ' ';

function afterCursor(key: SQL, cursor: string, isDescending: boolean): SQL {
  const [lastKey, lastId] = cursor.split(SEPARATOR);
  if (!lastKey || !lastId) throw invalidField('cursor', 'That is not a place in the queue.');
  return sql`(${key}, ${applications.id}) ${sql.raw(isDescending ? '<' : '>')} (${lastKey}, ${lastId})`;
}

export async function readQueue(
  { db, user, clock }: UserContext,
  filter: ParsedInputOf<typeof getQueue>,
): Promise<Queue> {
  const scope = scopeOf(user, filter.expertId);
  const expertId = user.role === 'admin' ? filter.expertId : user.id;
  const values = { viewerId: user.id, expertId, warnedThrough: warnedThrough(clock.today()) };
  const key = sql<string>`${filter.sort === 'closing' ? applications.closingDate : applications.submittedAt}`;
  const isDescending = filter.sort === 'newest';
  const order = [key, applications.id].map((column) => (isDescending ? desc(column) : asc(column)));
  const search = await planSearch(db.read, filter.q);
  const statuses = statusesOf(filter);
  const where = and(
    SCOPES[scope],
    search.condition,
    SHOWN[filter.show],
    filter.cursor === undefined ? undefined : afterCursor(key, filter.cursor, isDescending),
  );

  // An index is in order only within one status. The database merges them, reading each no farther than the page needs.
  const ofEachStatus = statuses.map(
    (status) =>
      sql`select ${key} as sort_key, id from ${applications} where ${and(eq(applications.status, status), where)}`,
  );
  const direction = sql.raw(isDescending ? 'desc' : 'asc');
  const page = sql`${sql.join(ofEachStatus, sql` union all `)} order by 1 ${direction}, 2 ${direction} limit ${QUEUE_PAGE_SIZE + 1}`;
  // The `||` hides the status indexes, which SQLite would otherwise prefer to a short list of ids.
  const candidates = search.isNarrow
    ? and(inArray(sql`${applications.status} || ''`, statuses), where)
    : sql`${applications.id} in (select id from (${page}) as page)`;
  const rows = await db.read
    .select({ ...summaryColumns, key })
    .from(applications)
    .leftJoin(users, eq(users.id, applications.expertId))
    .where(candidates)
    .orderBy(...order)
    .limit(QUEUE_PAGE_SIZE + 1)
    .prepare()
    .execute(values);

  const last = rows.length > QUEUE_PAGE_SIZE ? rows[QUEUE_PAGE_SIZE - 1] : undefined;
  const [counts] = await COUNTS[scope](db.read, values);
  return {
    applications: rows.slice(0, QUEUE_PAGE_SIZE).map((row) => summaryOf(row, 'staff')),
    nextCursor: last ? last.key + SEPARATOR + last.id : null,
    counts: counts as Queue['counts'],
  };
}
