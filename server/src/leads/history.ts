import type { HomeIdentity } from '@flipwright/core/properties';
import { and, eq, sql, type SQL } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import { findRenamedHomes } from '../properties/renamed-homes';
import { leads } from './schema';

export type HistoryEntry = Omit<typeof leads.$inferSelect, 'userId' | 'dismissedHome'>;

const { propertyId, foundAt, dismissedAt, dismissedHome, dealId } = leads;

const selectHistory = prepared((db: Reader) =>
  db
    .select({ propertyId, foundAt, dismissedAt, dismissedHome, dealId })
    .from(leads)
    .where(eq(leads.userId, sql.placeholder('userId'))),
);

/** Each property that the member has been offered, has dismissed or has saved. */
export async function readHistory(db: Reader, userId: string): Promise<Map<string, HistoryEntry>> {
  const history = new Map<string, HistoryEntry>();
  const dismissed: [string, HomeIdentity][] = [];
  for (const { dismissedHome, ...entry } of await selectHistory(db, { userId })) {
    history.set(entry.propertyId, entry);
    if (dismissedHome) dismissed.push([entry.propertyId, dismissedHome]);
  }
  if (dismissed.length === 0) return history;
  for (const [present, old] of await findRenamedHomes(db, userId, dismissed)) {
    const entry = history.get(old);
    if (entry) history.set(present, { ...entry, propertyId: present });
  }
  return history;
}

export function isEntry(userId: string, id: string): SQL | undefined {
  return and(eq(leads.userId, userId), eq(propertyId, id));
}
