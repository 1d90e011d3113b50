import type { OutputOf, ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/staff';
import { and, asc, desc, eq, gt, inArray, lt } from 'drizzle-orm';
import { users } from '../accounts/schema';
import { auditLog } from '../infra/schema';
import type { Services } from '../infra/services';
import { applications } from '../loans/schema';

const PAGE_SIZE = 50;

export async function listAuditEntries(
  { db }: Services,
  { before, action, subjectId }: ParsedInputOf<typeof api.listAuditEntries>,
): Promise<OutputOf<typeof api.listAuditEntries>> {
  const rows = await db.read
    .select()
    .from(auditLog)
    .where(
      and(
        before ? lt(auditLog.id, before) : undefined,
        action ? eq(auditLog.action, action) : undefined,
        subjectId ? eq(auditLog.subjectId, subjectId) : undefined,
      ),
    )
    .orderBy(desc(auditLog.id))
    .limit(PAGE_SIZE + 1);
  const entries = rows.slice(0, PAGE_SIZE);
  const values = entries
    .flatMap((entry) => [entry.actorId, entry.subjectId, ...Object.values(entry.details)])
    .filter((value) => typeof value === 'string');
  const mentioned = [...new Set(values)];
  const people = await db.read
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(inArray(users.id, mentioned));
  const files = await db.read
    .select({ id: applications.id, name: applications.reference })
    .from(applications)
    .where(inArray(applications.id, mentioned));
  return {
    entries,
    names: Object.fromEntries([...files, ...people].map(({ id, name }) => [id, name])),
    next: rows.length > PAGE_SIZE ? (entries.at(-1)?.id ?? null) : null,
  };
}

/** Hops along the index, as SELECT DISTINCT would read the whole log. */
export async function listAuditActions({ db }: Services): Promise<OutputOf<typeof api.listAuditActions>> {
  const actions: string[] = [];
  for (;;) {
    const [next] = await db.read
      .select({ action: auditLog.action })
      .from(auditLog)
      .where(gt(auditLog.action, actions.at(-1) ?? ''))
      .orderBy(asc(auditLog.action))
      .limit(1);
    if (!next) return { actions };
    actions.push(next.action);
  }
}
