import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import { leads } from './schema';

export type HistoryEntry = Omit<typeof leads.$inferSelect, 'userId'>;

const { propertyId, foundAt, dismissedAt, dealId } = leads;

const selectHistory = prepared((db: Reader) =>
  db
    .select({ propertyId, foundAt, dismissedAt, dealId })
    .from(leads)
    .where(eq(leads.userId, sql.placeholder('userId'))),
);

/** Each property that the member has been offered, has dismissed or has saved. */
export async function readHistory(db: Reader, userId: string): Promise<Map<string, HistoryEntry>> {
  return new Map((await selectHistory(db, { userId })).map((entry) => [entry.propertyId, entry]));
}

export function isEntry(userId: string, id: string): SQL | undefined {
  return and(eq(leads.userId, userId), eq(propertyId, id));
}
