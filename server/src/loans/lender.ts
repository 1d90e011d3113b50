import { isDeepStrictEqual } from 'node:util';
import type { Lender } from '@flipwright/core/loans';
import { audit } from '../infra/audit';
import type { Reader } from '../infra/database/database';
import type { UserContext } from '../infra/http/route';
import { lenderDetails } from './schema';

/** Null until an admin has entered the details. */
export async function readLender(db: Reader): Promise<Lender | null> {
  return (await db.select().from(lenderDetails))[0]?.details ?? null;
}

export function saveLender(context: UserContext, details: Lender): Promise<Lender> {
  return context.db.transaction(async (tx) => {
    if (isDeepStrictEqual(await readLender(tx), details)) return details;
    await tx
      .insert(lenderDetails)
      .values({ id: 1, details })
      .onConflictDoUpdate({ target: lenderDetails.id, set: { details } });
    await audit(context, tx, { actorId: context.user.id, action: 'lender.changed', subjectId: null, details: {} });
    return details;
  });
}
