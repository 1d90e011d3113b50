import { randomUUID } from 'node:crypto';
import type { User } from '@flipwright/core/accounts';
import { and, eq, inArray } from 'drizzle-orm';
import type { Reader, Transaction } from '../infra/database/database';
import { AppError, found } from '../infra/errors';
import type { Services } from '../infra/services';
import { users } from './schema';

/** The columns that make a `User`. */
export const userColumns = {
  id: users.id,
  email: users.email,
  emailConfirmed: users.emailConfirmed,
  name: users.name,
  phone: users.phone,
  role: users.role,
  state: users.state,
  flipsCompleted: users.flipsCompleted,
  mutedTopics: users.mutedTopics,
  createdAt: users.createdAt,
};

export type NewUser = Omit<typeof users.$inferInsert, 'id' | 'mutedTopics' | 'createdAt'>;

export async function createUser({ clock }: Services, tx: Transaction, account: NewUser): Promise<User> {
  const [user] = await tx
    .insert(users)
    .values({ ...account, id: randomUUID(), mutedTopics: [], createdAt: clock.now() })
    .onConflictDoNothing()
    .returning(userColumns);
  if (!user) throw new AppError('conflict', 'That email already has an account. Sign in instead.');
  return user;
}

export interface Account {
  user: User;
  passwordHash: string;
  isActive: boolean;
}

export async function findAccount(reader: Reader, by: 'id' | 'email', value: string): Promise<Account | undefined> {
  const [account] = await reader
    .select({ user: userColumns, passwordHash: users.passwordHash, isActive: users.isActive })
    .from(users)
    .where(eq(users[by], value));
  return account;
}

export async function updateUser(
  tx: Transaction,
  id: string,
  changes: Partial<typeof users.$inferInsert>,
): Promise<User> {
  const [user] = await tx.update(users).set(changes).where(eq(users.id, id)).returning(userColumns);
  return found(user, 'account');
}

export const isOnStaff = inArray(users.role, ['expert', 'admin']);
export const isActiveStaff = and(isOnStaff, eq(users.isActive, true));

export async function activeAdminIds(reader: Reader): Promise<string[]> {
  const admins = await reader
    .select({ id: users.id })
    .from(users)
    .where(and(eq(users.role, 'admin'), eq(users.isActive, true)));
  return admins.map(({ id }) => id);
}
