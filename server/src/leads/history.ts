import type { HomeIdentity } from '@flipwright/core/properties';
import { eq, sql } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import { findRenamedHomes } from '../properties/renamed-homes';
import { leads } from './schema';

type HistoryEntry = Omit<typeof leads.$inferSelect, 'userId' | 'home'>;

const { propertyId, foundAt, dismissedAt, home, dealId } = leads;

const selectHistory = prepared((db: Reader) =>
  db
    .select({ propertyId, foundAt, dismissedAt, home, dealId })
    .from(leads)
    .where(eq(leads.userId, sql.placeholder('userId'))),
);

/** Each property that the member has been offered, has dismissed or has saved, also under any id that it has taken since. */
export async function readHistory(db: Reader, userId: string): Promise<Map<string, HistoryEntry>> {
  const history = new Map<string, HistoryEntry>();
  const remembered: [string, HomeIdentity][] = [];
  for (const entry of await selectHistory(db, { userId })) {
    const { propertyId, foundAt, dismissedAt, dealId } = entry;
    history.set(propertyId, { propertyId, foundAt, dismissedAt, dealId });
    if (entry.home) remembered.push([propertyId, entry.home]);
  }
  for (const [present, old] of await findRenamedHomes(db, userId, remembered)) {
    const [before, since] = [history.get(old), history.get(present)];
    history.set(present, {
      propertyId: present,
      foundAt: before?.foundAt ?? since?.foundAt ?? null,
      dismissedAt: before?.dismissedAt ?? since?.dismissedAt ?? null,
      dealId: since?.dealId ?? before?.dealId ?? null,
    });
  }
  return history;
}
