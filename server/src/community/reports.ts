import type * as api from '@flipwright/core/api/community';
import type { OutputOf, ParsedInputOf } from '@flipwright/core/api/endpoint';
import { DAY_MS } from '@flipwright/core/calendar';
import { and, asc, eq, inArray, min, ne } from 'drizzle-orm';
import { notify } from '../accounts/notify';
import { activeAdminIds } from '../accounts/users';
import type { UserContext } from '../infra/http/route';
import type { Services } from '../infra/services';
import { publicLink } from '../infra/settings';
import { spend, type RateLimit } from '../infra/throttle';
import { namedMember } from './membership';
import { readVisibleEntry } from './read';
import { communityMembers, entries, reports, type EntryRow } from './schema';

const REPORTS: RateLimit = { name: 'community-reports', max: 30, windowMs: DAY_MS };
const QUEUE_SIZE = 50;
const isOpen = eq(reports.isOpen, true);

const textOf = ({ title, body }: EntryRow): string => [title, body].filter(Boolean).join('\n');

export function reportEntry(
  context: UserContext,
  { id, reason, note }: ParsedInputOf<typeof api.reportEntry>,
): Promise<void> {
  const userId = context.user.id;
  return context.db.transaction(async (tx) => {
    const reportedText = textOf(await readVisibleEntry(tx, userId, id));
    await spend(context, tx, REPORTS, userId);
    const waiting = await tx.select({ id: reports.entryId }).from(reports).where(isOpen).limit(1);
    const report = { reason, note, reportedText, isOpen: true, createdAt: context.clock.now() };
    // A report that a moderator has closed opens again only for changed words.
    const filed = await tx
      .insert(reports)
      .values({ entryId: id, userId, ...report })
      .onConflictDoUpdate({
        target: [reports.entryId, reports.userId],
        set: report,
        setWhere: and(eq(reports.isOpen, false), ne(reports.reportedText, reportedText)),
      })
      .returning({ id: reports.entryId });
    if (filed.length === 0 || waiting.length > 0) return;
    for (const adminId of await activeAdminIds(tx))
      await notify(context, tx, adminId, null, {
        subject: 'A community post was reported',
        paragraphs: [
          'A report is waiting for a moderator. You will not be emailed again until the queue has been emptied.',
        ],
        action: { label: 'Open the queue', url: publicLink(context.settings, '/staff/moderation') },
      });
  });
}

export async function getModerationQueue({ db }: Services): Promise<OutputOf<typeof api.getModerationQueue>> {
  const oldest = db.read
    .select({ id: reports.entryId })
    .from(reports)
    .where(isOpen)
    .groupBy(reports.entryId)
    .orderBy(min(reports.createdAt))
    .limit(QUEUE_SIZE);
  const rows = await db.read
    .select({ report: reports, entry: entries, author: namedMember })
    .from(reports)
    .innerJoin(entries, eq(entries.id, reports.entryId))
    .innerJoin(communityMembers, eq(communityMembers.userId, entries.authorId))
    .where(and(isOpen, inArray(reports.entryId, oldest)))
    .orderBy(asc(reports.createdAt));
  const reported = new Map<string, api.ReportedEntry>();
  for (const { report, entry, author } of rows) {
    const { id, postId, arv, deal } = entry;
    const item = reported.get(id) ?? { id, postId, author, text: textOf(entry), arv, deal, reports: [] };
    const { reason, note, reportedText, createdAt } = report;
    item.reports.push({ reason, note, earlierText: reportedText === item.text ? null : reportedText, createdAt });
    reported.set(id, item);
  }
  const suspended = await db.read
    .select(namedMember)
    .from(communityMembers)
    .where(eq(communityMembers.isSuspended, true))
    .orderBy(asc(communityMembers.displayName));
  return { reported: [...reported.values()], suspended };
}
