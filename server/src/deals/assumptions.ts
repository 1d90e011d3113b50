import { isDeepStrictEqual } from 'node:util';
import { DEFAULT_ASSUMPTIONS, type Assumptions } from '@flipwright/core/deals';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import { announce } from '../infra/feature';
import type { UserContext } from '../infra/http/route';
import { memberAssumptions } from './schema';

const { userId: ownerId, ...percentages } = getTableColumns(memberAssumptions);

const selectAssumptions = prepared((db: Reader) =>
  db
    .select(percentages)
    .from(memberAssumptions)
    .where(eq(ownerId, sql.placeholder('userId'))),
);

export async function readAssumptions(db: Reader, userId: string): Promise<Assumptions> {
  return (await selectAssumptions(db, { userId }))[0] ?? DEFAULT_ASSUMPTIONS;
}

export async function saveAssumptions(context: UserContext, assumptions: Assumptions): Promise<Assumptions> {
  const userId = context.user.id;
  await context.db.transaction(async (tx) => {
    if (isDeepStrictEqual(await readAssumptions(tx, userId), assumptions)) return;
    await tx
      .insert(memberAssumptions)
      .values({ userId, ...assumptions })
      .onConflictDoUpdate({ target: ownerId, set: assumptions });
    await announce(context, tx, 'assumptionsChanged', { userId });
  });
  return assumptions;
}
