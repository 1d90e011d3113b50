import { isDeepStrictEqual } from 'node:util';
import type { ParsedInputOf } from '@flipwright/core/api/endpoint';
import type * as api from '@flipwright/core/api/loan-products';
import { MAX_PRODUCTS, type LoanProduct, type ProductInput } from '@flipwright/core/loans';
import { eq } from 'drizzle-orm';
import { audit } from '../../infra/audit';
import type { Reader, Transaction } from '../../infra/database/database';
import { prepared } from '../../infra/database/prepared';
import { AppError } from '../../infra/errors';
import type { UserContext } from '../../infra/http/route';
import { loanProducts } from '../schema';

export const readAllProducts: (db: Reader) => Promise<LoanProduct[]> = prepared((db: Reader) =>
  db.select().from(loanProducts).orderBy(loanProducts.name, loanProducts.id),
);

export async function readActiveProducts(db: Reader): Promise<LoanProduct[]> {
  return (await readAllProducts(db)).filter((product) => product.active);
}

export async function findProduct(db: Reader, id: string): Promise<LoanProduct | undefined> {
  return (await db.select().from(loanProducts).where(eq(loanProducts.id, id)))[0];
}

const fieldsOf = (product: ProductInput): (keyof ProductInput)[] => Object.keys(product) as (keyof ProductInput)[];
const shown = (value: ProductInput[keyof ProductInput]): string => String(value ?? '') || 'none';

async function addProduct(
  context: UserContext,
  tx: Transaction,
  id: string,
  input: ProductInput,
): Promise<LoanProduct> {
  if ((await tx.$count(loanProducts)) >= MAX_PRODUCTS)
    throw new AppError('too_large', `There can be ${MAX_PRODUCTS} products. Edit an inactive one instead.`);
  const product = { ...input, id, version: 1, isSample: false };
  await tx.insert(loanProducts).values(product);
  const details = Object.fromEntries(fieldsOf(input).map((field) => [field, shown(input[field])]));
  await audit(context, tx, { actorId: context.user.id, action: 'product.added', subjectId: id, details });
  return product;
}

export function saveProduct(
  context: UserContext,
  { id, product: input, baseVersion }: ParsedInputOf<typeof api.saveProduct>,
): Promise<LoanProduct> {
  return context.db.transaction(async (tx) => {
    const before = await findProduct(tx, id);
    if (!before) return addProduct(context, tx, id, input);
    const changed = fieldsOf(input).filter((field) => !isDeepStrictEqual(before[field], input[field]));
    if (changed.length === 0) return before;
    if (before.version !== baseVersion)
      throw new AppError('conflict', 'Someone else has changed this product. Open it again to see their change.');
    // Switching a sample on or off does not make its prices the lender's own.
    const isSample = before.isSample && changed.every((field) => field === 'active');
    const product = { ...input, id, version: before.version + 1, isSample };
    await tx.update(loanProducts).set(product).where(eq(loanProducts.id, id));
    const details = Object.fromEntries(
      changed.map((field) => [field, `${shown(before[field])} → ${shown(input[field])}`]),
    );
    await audit(context, tx, { actorId: context.user.id, action: 'product.changed', subjectId: id, details });
    return product;
  });
}
