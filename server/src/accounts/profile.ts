import { NOTIFICATION_TOPICS, type Security, type User } from '@flipwright/core/accounts';
import type * as api from '@flipwright/core/api/account';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import { found } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { pendingEmailOf } from './email/confirm-email';
import { activeSecondFactor } from './second-factor/check';
import { needsSecondFactor } from './second-factor/policy';
import { findAccount, updateUser } from './users';

export function updateProfile(
  { db, user }: UserContext,
  details: ParsedInputOf<typeof api.updateProfile>,
): Promise<User> {
  return db.transaction((tx) => updateUser(tx, user.id, details));
}

export function setNotification(
  { db, user }: UserContext,
  { topic, isOn }: ParsedInputOf<typeof api.setNotification>,
): Promise<User> {
  return db.transaction(async (tx) => {
    const { mutedTopics } = found(await findAccount(tx, 'id', user.id), 'account').user;
    return updateUser(tx, user.id, {
      mutedTopics: NOTIFICATION_TOPICS.filter((each) => (each === topic ? !isOn : mutedTopics.includes(each))),
    });
  });
}

export async function getSecurity(context: UserContext): Promise<Security> {
  const { db, user } = context;
  const secondFactor = await activeSecondFactor(db.read, user.id);
  return {
    pendingEmail: await pendingEmailOf(context, db.read, user),
    secondFactorOn: secondFactor !== undefined,
    secondFactorRequired: await needsSecondFactor(db.read, user),
    recoveryCodesLeft: secondFactor?.recoveryHashes.length ?? 0,
  };
}
