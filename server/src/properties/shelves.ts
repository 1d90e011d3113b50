import type { CalendarDate } from '@flipwright/core/calendar';
import type { HomeType, StoredSale } from '@flipwright/core/properties';
import { memoized } from '@flipwright/core/text';
import { and, desc, eq, gte, isNotNull, max, min, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { cachePerDatabase, keptUntilWrite } from '../infra/database/cache';
import { alias } from '../infra/database/columns';
import type { Reader } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import type { Services } from '../infra/services';
import { saleColumns } from './read-sales';
import { datasets, homeRecords as sale } from './schema';
import type { SalesScope } from './scope';

/** It holds what the usual searches of a million sales need. */
export const MOST_SALES_HELD = 250_000;

export interface ShelvedSale extends StoredSale {
  /** When the home next sold, whatever its facts were then. */
  resoldOn: CalendarDate | null;
}

/** A scope's sales of one home type in one grid cell since a date, newest first. */
interface Shelf {
  from: CalendarDate;
  sales: readonly ShelvedSale[];
}

const given = sql.placeholder;
const later = alias(sale, 'later');
/** By the scope's own list, so that a shelf is true to its key whatever is imported meanwhile. */
const isInScope = (datasetId: SQLiteColumn): SQL => sql`${given('datasetIds')} like ('%,' || ${datasetId} || ',%')`;

function resoldOn(db: Reader): SQL<CalendarDate | null> {
  const isLater = and(
    eq(later.propertyId, sale.propertyId),
    sql`(${later.saleDate}, ${later.datasetId}, ${later.salePrice}) > (${sale.saleDate}, ${sale.datasetId}, ${sale.salePrice})`,
    isNotNull(later.cell),
    isInScope(later.datasetId),
  );
  const nextSaleDate = db
    .select({ date: min(later.saleDate) })
    .from(later)
    .where(isLater);
  const mayHaveResold = sql`${given('datasetCount')} > 1 or ${sale.hasSibling}`;
  return sql`case when ${mayHaveResold} then ${nextSaleDate} end`;
}

const selectShelf = prepared((db) =>
  db
    .select({ ...saleColumns, resoldOn: resoldOn(db) })
    .from(sale)
    .where(
      and(
        eq(sale.cell, given('cell')),
        eq(sale.homeType, given('homeType')),
        gte(sale.saleDate, given('from')),
        isInScope(sale.datasetId),
      ),
    )
    .orderBy(desc(sale.saleDate)),
);

const keptShelves = cachePerDatabase<Shelf>({
  maxSize: MOST_SALES_HELD,
  sizeCalculation: ({ sales }) => sales.length + 1,
});

/** The one change that ready rows see: a member's take other ids when a shared file arrives. */
const lastRelinked = keptUntilWrite(async (db, ownerId: string) => {
  const isTheirs = and(eq(datasets.ownerId, ownerId), eq(datasets.status, 'ready'));
  const [files] = await db
    .select({ touchedAt: max(datasets.touchedAt) })
    .from(datasets)
    .where(isTheirs);
  return files?.touchedAt;
});

const sharedText = memoized((text) => text);

/** What it gives may reach back before `from`. */
type ReadShelf = (cell: number, homeType: HomeType, from: CalendarDate) => Promise<readonly ShelvedSale[]>;

/** Shelves stay in memory. An import or a removal gives the scope another key, so none is ever out of date. */
export async function shelvesOf(services: Services, { key, ownerId, datasetIds }: SalesScope): Promise<ReadShelf> {
  const shelves = keptShelves(services);
  const edition = ownerId === null ? key : `${key} ${await lastRelinked(services.db, ownerId)}`;
  return async (cell, homeType, from) => {
    const name = `${cell} ${homeType} ${edition}`;
    const held = shelves.get(name);
    if (held && held.from <= from) return held.sales;
    const wanted = { cell, homeType, from, datasetIds: `,${datasetIds.join()},`, datasetCount: datasetIds.length };
    const sales = (await selectShelf(services.db.read, wanted)) as ShelvedSale[];
    // The driver gives each row its own copy of these, which is a fifth of a sale's size.
    for (const each of sales) Object.assign(each, { homeType, saleDate: sharedText(each.saleDate) });
    shelves.set(name, { from, sales });
    return sales;
  };
}
