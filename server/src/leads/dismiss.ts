import { homeKeys } from '@flipwright/core/properties';
import { isNull } from 'drizzle-orm';
import { found } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { readProperty } from '../properties/read-property';
import { isEntry } from './history';
import { leads } from './schema';

export async function dismissLead(context: UserContext, { propertyId }: { propertyId: string }): Promise<void> {
  const userId = context.user.id;
  const home = found(await readProperty(context, userId, { id: propertyId }), 'property');
  const { address, city, state, zip, lat, lng, homeType, sqft } = home;
  const dismissedHome = { ...homeKeys({ parcelId: null, address }), city, state, zip, lat, lng, homeType, sqft };
  const dismissedAt = context.clock.now();
  await context.db.transaction(async (tx) => {
    await tx
      .insert(leads)
      .values({ userId, propertyId, dismissedAt, dismissedHome })
      .onConflictDoUpdate({
        target: [leads.userId, leads.propertyId],
        set: { dismissedAt, dismissedHome },
        setWhere: isNull(leads.dismissedAt),
      });
  });
}

export function undoDismissal({ db, user }: UserContext, { propertyId }: { propertyId: string }): Promise<void> {
  return db.transaction(async (tx) => {
    await tx.update(leads).set({ dismissedAt: null, dismissedHome: null }).where(isEntry(user.id, propertyId));
  });
}
