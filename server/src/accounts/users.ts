import { randomUUID } from 'node:crypto';
import type { User } from '@flipwright/core/accounts';
import type { Transaction } from '../infra/database/database';
import { AppError } from '../infra/errors';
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
