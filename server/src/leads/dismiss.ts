import { and, eq, isNull } from 'drizzle-orm';
import { found } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { readProperty } from '../properties/read-property';
import { identityOf } from '../properties/renamed-homes';
import { leads } from './schema';

export async function dismissLead(context: UserContext, { propertyId }: { propertyId: string }): Promise<void> {
  const userId = context.user.id;
  const home = identityOf(found(await readProperty(context, userId, { id: propertyId }), 'property'));
  const dismissedAt = context.clock.now();
  await context.db.transaction(async (tx) => {
    await tx
      .insert(leads)
      .values({ userId, propertyId, dismissedAt, home })
      .onConflictDoUpdate({
        target: [leads.userId, leads.propertyId],
        set: { dismissedAt, home },
        setWhere: isNull(leads.dismissedAt),
      });
  });
}

export function undoDismissal({ db, user }: UserContext, { propertyId }: { propertyId: string }): Promise<void> {
  return db.transaction(async (tx) => {
    await tx
      .update(leads)
      .set({ dismissedAt: null })
      .where(and(eq(leads.userId, user.id), eq(leads.propertyId, propertyId)));
  });
}
