import { and, eq } from 'drizzle-orm';
import { users } from '../accounts/schema';
import type { Reader } from '../infra/database/database';
import { AppError } from '../infra/errors';

export async function activeAdminIds(reader: Reader): Promise<string[]> {
  const admins = await reader
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'admin'), eq(users.isActive, true)));
  return admins.map(({ id }) => id);
}

/** Call it in the transaction that removes the user, so that two admins cannot remove each other at once. */
export async function refuseIfLastAdmin(tx: Reader, userId: string): Promise<void> {
  const adminIds = await activeAdminIds(tx);
  if (adminIds.length === 1 && adminIds[0] === userId)
    throw new AppError('conflict', 'This is the last administrator. Make someone else an administrator first.');
}
