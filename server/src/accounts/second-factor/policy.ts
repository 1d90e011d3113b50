import { isStaff, type User } from '@flipwright/core/accounts';
import type * as api from '@flipwright/core/api/account';
import type { OutputOf, ParsedInputOf } from '@flipwright/core/api/endpoint';
import { and, eq, notInArray } from 'drizzle-orm';
import { audit } from '../../infra/audit';
import type { Reader } from '../../infra/database/database';
import { prepared } from '../../infra/database/prepared';
import { AppError } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import { accountPolicies, secondFactors, users } from '../schema';
import { isActiveStaff } from '../users';
import { activeSecondFactor } from './check';

const POLICY = 'staff-second-factor';
const isPolicy = eq(accountPolicies.name, POLICY);
const selectPolicy = prepared((db) => db.select().from(accountPolicies).where(isPolicy));
const isInForce = async (reader: Reader): Promise<boolean> => (await selectPolicy(reader)).length > 0;

export async function needsSecondFactor(reader: Reader, { role }: User): Promise<boolean> {
  return isStaff(role) && isInForce(reader);
}

export async function getSecondFactorPolicy({ db }: UserContext): Promise<OutputOf<typeof api.getSecondFactorPolicy>> {
  const enrolled = db.read.select({ id: secondFactors.userId }).from(secondFactors).where(eq(secondFactors.isOn, true));
  const isStaffWithout = and(isActiveStaff, notInArray(users.id, enrolled));
  return { requiredOfStaff: await isInForce(db.read), staffWithout: await db.read.$count(users, isStaffWithout) };
}

export function setSecondFactorPolicy(
  context: UserContext,
  { requiredOfStaff }: ParsedInputOf<typeof api.setSecondFactorPolicy>,
): Promise<void> {
  return context.db.transaction(async (tx) => {
    if (requiredOfStaff === (await isInForce(tx))) return;
    if (!(await activeSecondFactor(tx, context.user.id)))
      throw new AppError('conflict', 'Turn on two-step sign-in for your own account first.');
    if (requiredOfStaff) await tx.insert(accountPolicies).values({ name: POLICY });
    else await tx.delete(accountPolicies).where(isPolicy);
    await audit(context, tx, {
      actorId: context.user.id,
      action: 'account.second_factor_policy',
      subjectId: null,
      details: { requiredOfStaff },
    });
  });
}
