import type { Deal, DealSummary } from '@flipwright/core/api/deals';
import { and, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import { found } from '../infra/errors';
import { withPresentIds } from './present-ids';
import { deals, dealWorksheets } from './schema';

const { userId: ownerId, ...summaryColumns } = getTableColumns(deals);
const isMine = eq(ownerId, sql.placeholder('userId'));
const isMineById = and(isMine, eq(deals.id, sql.placeholder('id')));

const selectSummaries = prepared((db: Reader) =>
  db.select(summaryColumns).from(deals).where(isMine).orderBy(desc(deals.updatedAt), deals.id),
);
const selectSummary = prepared((db: Reader) => db.select(summaryColumns).from(deals).where(isMineById));
const selectDeal = prepared((db: Reader) =>
  db
    .select({ ...summaryColumns, worksheet: dealWorksheets.worksheet })
    .from(deals)
    .innerJoin(dealWorksheets, eq(dealWorksheets.dealId, deals.id))
    .where(isMineById),
);

export function listDeals(db: Reader, userId: string): Promise<DealSummary[]> {
  return selectSummaries(db, { userId });
}

export async function findDeal(db: Reader, userId: string, id: string): Promise<Deal | undefined> {
  return (await selectDeal(db, { userId, id }))[0];
}

/** 404 unless the deal is this member's. */
export async function readDeal(db: Reader, userId: string, id: string): Promise<Deal> {
  return found(await findDeal(db, userId, id), 'deal');
}

/** The deal for its owner to work on. */
export async function openDeal(db: Reader, userId: string, id: string): Promise<Deal> {
  const deal = await readDeal(db, userId, id);
  const worksheet = await withPresentIds(db, userId, deal.worksheet);
  return { ...deal, propertyId: worksheet.subject.propertyId, worksheet };
}

/** 404 unless the deal is this member's. */
export async function readDealSummary(db: Reader, userId: string, id: string): Promise<DealSummary> {
  return found((await selectSummary(db, { userId, id }))[0], 'deal');
}
