import { isOpen, OPEN_STATUSES } from '@flipwright/core/loans';
import { and, eq, inArray, max } from 'drizzle-orm';
import { users } from '../../accounts/schema';
import { isActiveStaff } from '../../accounts/users';
import { audit } from '../../infra/audit';
import type { Reader, Transaction } from '../../infra/database/database';
import type { Services } from '../../infra/services';
import { NOTICES, statusNotice, tell } from '../mail';
import { addEvent, recordMove, updateApplication } from '../record';
import { applications, expertTurns, type ApplicationRow } from '../schema';

export const hasOpenStatus = inArray(applications.status, OPEN_STATUSES);

export interface Workload {
  id: string;
  name: string;
  role: typeof users.$inferSelect.role;
  openCount: number;
  turn: number | null;
}

/** Every active expert and admin. */
export function readWorkloads(db: Reader): Promise<Workload[]> {
  const openCount = db.$count(applications, and(eq(applications.expertId, users.id), hasOpenStatus));
  return db
    .select({ id: users.id, name: users.name, role: users.role, openCount, turn: expertTurns.turn })
    .from(users)
    .leftJoin(expertTurns, eq(expertTurns.expertId, users.id))
    .where(isActiveStaff)
    .orderBy(users.name, users.id);
}

async function takeTurn(tx: Transaction, expertId: string): Promise<number> {
  const [last] = await tx.select({ turn: max(expertTurns.turn) }).from(expertTurns);
  const turn = Number(last?.turn ?? 0) + 1;
  await tx
    .insert(expertTurns)
    .values({ expertId, turn })
    .onConflictDoUpdate({ target: expertTurns.expertId, set: { turn } });
  return turn;
}

async function handOver(
  services: Services,
  tx: Transaction,
  row: ApplicationRow,
  expert: Workload | undefined,
  actorId: string | null,
): Promise<ApplicationRow> {
  const expertId = expert?.id ?? null;
  let assigned = await updateApplication(services, tx, row, { expertId });
  if (expertId !== row.expertId) {
    const details = { from: row.expertId, to: expertId };
    await audit(services, tx, { actorId, action: 'application.assigned', subjectId: row.id, details });
  }
  if (!expert) {
    await tell(services, tx, assigned, 'staff', NOTICES.unassigned);
    return assigned;
  }
  if (isOpen(row.status)) expert.openCount++;
  expert.turn = await takeTurn(tx, expert.id);
  if (row.status === 'submitted')
    assigned = await recordMove(services, tx, assigned, { status: 'in_review', actorId, personId: expert.id });
  else await addEvent(services, tx, assigned, 'assigned', expert.id);
  // What an admin assigns is told in one email for all of it.
  if (actorId === null) await tell(services, tx, assigned, 'staff', NOTICES.assigned);
  return assigned;
}

/** The expert with the fewest open applications, and of those the one assigned least recently. */
export function nextExpert(workloads: Workload[], { userId }: ApplicationRow): Workload | undefined {
  return workloads
    .filter(({ id, role }) => role === 'expert' && id !== userId)
    .sort((a, b) => a.openCount - b.openCount || (a.turn ?? 0) - (b.turn ?? 0))[0];
}

export async function assignNew(services: Services, tx: Transaction, row: ApplicationRow): Promise<ApplicationRow> {
  return handOver(services, tx, row, nextExpert(await readWorkloads(tx), row), null);
}

export async function reassign(
  ...[services, tx, row, expert, actorId]: Parameters<typeof handOver>
): Promise<ApplicationRow> {
  const assigned = await handOver(services, tx, row, expert, actorId);
  const notice = assigned.status === row.status ? NOTICES.newExpert : statusNotice(assigned);
  // Whoever withdrew or was declined has no application left to be looked after.
  const isLookedAfter = isOpen(row.status) || row.status === 'funded';
  if (expert && isLookedAfter) await tell(services, tx, assigned, 'borrower', notice);
  return assigned;
}
