import type { User } from '@flipwright/core/accounts';
import type { Side } from '@flipwright/core/loans';
import { eq, sql } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import { AppError, found } from '../infra/errors';
import { applications, type ApplicationRow } from './schema';

const selectById = prepared((db: Reader) =>
  db
    .select()
    .from(applications)
    .where(eq(applications.id, sql.placeholder('id'))),
);

export async function findApplication(db: Reader, id: string): Promise<ApplicationRow | undefined> {
  return (await selectById(db, { id }))[0];
}

/** Staff who borrow are the borrower on their own file, and nothing more. */
function sideOf(user: User, row: ApplicationRow): Side | null {
  if (row.userId === user.id) return 'borrower';
  if (row.status === 'draft') return null;
  return user.role === 'admin' || (user.role === 'expert' && row.expertId === user.id) ? 'staff' : null;
}

export interface Visit {
  row: ApplicationRow;
  side: Side;
}

export async function asParticipant(db: Reader, user: User, id: string): Promise<Visit> {
  const row = found(await findApplication(db, id), 'application');
  return { row, side: found(sideOf(user, row), 'application') };
}

export async function asOwner(db: Reader, user: User, id: string): Promise<ApplicationRow> {
  const row = await findApplication(db, id);
  return found(row?.userId === user.id ? row : null, 'application');
}

export async function asStaff(db: Reader, user: User, id: string): Promise<ApplicationRow> {
  const { row, side } = await asParticipant(db, user, id);
  if (side === 'borrower') throw new AppError('forbidden', 'Someone else must handle your own application.');
  return row;
}

export async function ownDraft(db: Reader, user: User, id: string): Promise<ApplicationRow> {
  const row = await asOwner(db, user, id);
  if (row.status !== 'draft')
    throw new AppError('conflict', 'This application has been submitted, so it can no longer be changed.');
  return row;
}

/** For what adds to a file. */
export function refuseIfClosed({ closedAt }: ApplicationRow): void {
  if (closedAt) throw new AppError('conflict', 'This application is closed, as the borrower deleted their account.');
}
