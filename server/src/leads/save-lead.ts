import { newWorksheet, rehabAsTotal, type Worksheet } from '@flipwright/core/deals';
import { leadOf } from '@flipwright/core/leads';
import { createDeal } from '../deals/create';
import type { Reader } from '../infra/database/database';
import { AppError } from '../infra/errors';
import type { UserContext } from '../infra/http/route';
import { identityOf } from '../properties/renamed-homes';
import { analyzeListing } from './analyze-listing';
import { readHistory } from './history';
import { leads } from './schema';
import { readSearch } from './searches';

async function worksheetOf(context: UserContext, propertyId: string): Promise<Worksheet> {
  const search = await readSearch(context.db.read, context.user.id);
  const listing = await analyzeListing(context, context.user.id, propertyId);
  const lead =
    search && listing && leadOf(search, { home: listing.home, renovated: 'pending', foundAt: null, dealId: null });
  if (!lead) throw new AppError('not_found', 'That home is no longer for sale, or no longer fits your buy box.');
  return {
    ...newWorksheet(listing.subject, listing.compSet, search.assumptions),
    purchasePrice: lead.purchasePrice,
    rehab: rehabAsTotal(lead.estRehab),
  };
}

async function savedDealId(db: Reader, userId: string, propertyId: string): Promise<string | null> {
  return (await readHistory(db, userId)).get(propertyId)?.dealId ?? null;
}

export async function saveLead(
  context: UserContext,
  { propertyId }: { propertyId: string },
): Promise<{ dealId: string }> {
  const userId = context.user.id;
  const earlier = await savedDealId(context.db.read, userId, propertyId);
  if (earlier) return { dealId: earlier };
  const worksheet = await worksheetOf(context, propertyId);
  const home = identityOf(worksheet.subject);
  return context.db.transaction(async (tx) => {
    const dealId =
      (await savedDealId(tx, userId, propertyId)) ?? (await createDeal(context, tx, { userId, worksheet })).id;
    await tx
      .insert(leads)
      .values({ userId, propertyId, dealId, home })
      .onConflictDoUpdate({ target: [leads.userId, leads.propertyId], set: { dealId, home } });
    return { dealId };
  });
}
