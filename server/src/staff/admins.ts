import { activeAdminIds } from '../accounts/users';
import type { Reader } from '../infra/database/database';
import { AppError } from '../infra/errors';

/** Call it in the transaction that removes the user, so that two admins cannot remove each other at once. */
export async function refuseIfLastAdmin(tx: Reader, userId: string): Promise<void> {
  const adminIds = await activeAdminIds(tx);
  if (adminIds.length === 1 && adminIds[0] === userId)
    throw new AppError('conflict', 'This is the last administrator. Make someone else an administrator first.');
}
