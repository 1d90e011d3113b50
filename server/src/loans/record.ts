import { decisionDeadline, type ApplicationStatus, type TimelineEvent } from '@flipwright/core/loans';
import { eq } from 'drizzle-orm';
import { audit } from '../infra/audit';
import type { Transaction } from '../infra/database/database';
import type { Services } from '../infra/services';
import { applicationEvents, applications, type ApplicationRow } from './schema';

/** Comes before adding a row beneath the application: on PostgreSQL a racing twin then retries, and meets no duplicate key. */
export async function updateApplication(
  { clock }: Services,
  tx: Transaction,
  row: ApplicationRow,
  changes: Partial<ApplicationRow>,
): Promise<ApplicationRow> {
  const update = { ...changes, updatedAt: clock.now() };
  await tx.update(applications).set(update).where(eq(applications.id, row.id));
  return { ...row, ...update };
}

export async function addEvent(
  { clock }: Services,
  tx: Transaction,
  { id, status }: ApplicationRow,
  kind: TimelineEvent['kind'],
  personId: string | null,
): Promise<void> {
  await tx.insert(applicationEvents).values({ applicationId: id, kind, status, personId, at: clock.now() });
}

interface Move extends Partial<ApplicationRow> {
  status: ApplicationStatus;
  /** Null for the server. */
  actorId: string | null;
  /** Whom the timeline names, when that is not the actor. */
  personId?: string;
}

/** The one way that a status changes, so each change is in the timeline and the audit log. */
export async function recordMove(
  services: Services,
  tx: Transaction,
  row: ApplicationRow,
  { actorId, personId, ...changes }: Move,
): Promise<ApplicationRow> {
  const decideBy = decisionDeadline(changes.status, row.decideBy, services.clock.today());
  const moved = await updateApplication(services, tx, row, { ...changes, decideBy });
  await addEvent(services, tx, moved, 'status', personId ?? actorId);
  const details = { from: row.status, to: moved.status };
  await audit(services, tx, { actorId, action: 'application.status', subjectId: row.id, details });
  return moved;
}
