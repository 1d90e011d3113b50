import { eq } from 'drizzle-orm';
import type { UserContext } from '../infra/http/route';
import { discardPhotos } from './photos';
import { readDealSummary } from './read';
import { deals } from './schema';

export function deleteDeal(context: UserContext, { id }: { id: string }): Promise<void> {
  return context.db.transaction(async (tx) => {
    await readDealSummary(tx, context.user.id, id);
    await discardPhotos(context, tx, eq(deals.id, id));
    await tx.delete(deals).where(eq(deals.id, id));
  });
}
