import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type { findResales } from '@flipwright/core/api/valuation';
import { findQuickResales, type QuickResale } from '@flipwright/core/valuation';
import { and, inArray, isNotNull } from 'drizzle-orm';
import type { UserContext } from '../infra/http/route';
import { preparedForKeys } from '../properties/batches';
import { saleColumns, salesInScope } from '../properties/read-sales';
import { homeRecords } from '../properties/schema';
import { findScope } from '../properties/scope';

const selectSalesOfHomes = preparedForKeys(50, (db, ids) =>
  db
    .select(saleColumns)
    .from(homeRecords)
    .where(and(inArray(homeRecords.propertyId, ids), isNotNull(homeRecords.cell))),
);

export async function listResales(
  context: UserContext,
  { subject, propertyIds }: ParsedInputOf<typeof findResales>,
): Promise<{ resales: QuickResale[] }> {
  const scope = await findScope(context, context.user.id, subject);
  const sales = salesInScope(await selectSalesOfHomes(context.db.read, new Set(propertyIds)), scope);
  const resales = findQuickResales(sales).map(({ bought, sold }) => ({
    propertyId: sold.propertyId,
    boughtOn: bought.saleDate,
    boughtFor: bought.salePrice,
    soldOn: sold.saleDate,
    soldFor: sold.salePrice,
  }));
  return { resales };
}
