import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/loan-staff';
import { isOpen, MAX_CONDITIONS, MAX_NOTES } from '@flipwright/core/loans';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../../infra/database/database';
import { AppError } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import { asStaff } from '../access';
import { NOTICES, tell } from '../mail';
import { readLoanFile } from '../read';
import { updateApplication } from '../record';
import { applicationConditions as conditions, applicationNotes as notes, type ApplicationRow } from '../schema';

/** After a decision the checklist is part of the record. */
async function openFile(tx: Transaction, { user }: UserContext, id: string): Promise<ApplicationRow> {
  const row = await asStaff(tx, user, id);
  if (!isOpen(row.status)) throw new AppError('conflict', 'Conditions can change only while an application is open.');
  return row;
}

export function saveCondition(
  context: UserContext,
  { id, conditionId, ...condition }: ParsedInputOf<typeof api.saveCondition>,
): Promise<api.LoanFile> {
  return context.db.transaction(async (tx) => {
    const row = await openFile(tx, context, id);
    const existing = await tx.select().from(conditions).where(eq(conditions.applicationId, id));
    const isNew = !existing.some((other) => other.id === conditionId);
    if (isNew && existing.length >= MAX_CONDITIONS)
      throw new AppError('too_large', `An application can have ${MAX_CONDITIONS} conditions.`);
    await tx
      .insert(conditions)
      .values({ ...condition, applicationId: id, id: conditionId, createdAt: context.clock.now() })
      .onConflictDoUpdate({ target: [conditions.applicationId, conditions.id], set: condition });
    // One email for a checklist, not one for each of its lines.
    if (isNew && condition.state === 'open' && !existing.some(({ state }) => state === 'open'))
      await tell(context, tx, row, 'borrower', NOTICES.newCondition);
    return readLoanFile(context, tx, await updateApplication(context, tx, row, {}));
  });
}

export function deleteCondition(
  context: UserContext,
  { id, conditionId }: ParsedInputOf<typeof api.deleteCondition>,
): Promise<api.LoanFile> {
  return context.db.transaction(async (tx) => {
    const row = await openFile(tx, context, id);
    await tx.delete(conditions).where(and(eq(conditions.applicationId, id), eq(conditions.id, conditionId)));
    return readLoanFile(context, tx, row);
  });
}

export function addNote(
  context: UserContext,
  { id, noteId, body }: ParsedInputOf<typeof api.addNote>,
): Promise<api.LoanFile> {
  const { user, clock } = context;
  return context.db.transaction(async (tx) => {
    const row = await asStaff(tx, user, id);
    await tx
      .insert(notes)
      .values({ applicationId: id, id: noteId, authorId: user.id, body, writtenAt: clock.now() })
      .onConflictDoNothing();
    if ((await tx.$count(notes, eq(notes.applicationId, id))) > MAX_NOTES)
      throw new AppError('too_large', `An application can have ${MAX_NOTES} notes.`);
    return readLoanFile(context, tx, row);
  });
}
