import { hash } from 'node:crypto';
import { inArray } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import type { Services } from '../infra/services';
import { preparedForKeys } from '../properties/batches';
import { visibleDatasetIds } from '../properties/datasets';
import { leadScopes } from './schema';

export const SHARED_KEY = 'shared';

/** The data that listings are valued on: what everyone sees, or what one member with files of their own sees. */
export interface LeadScope {
  key: string;
  ownerId: string | null;
  /** Stands for all that a valuation depends on: the day and the visible datasets, which never change. */
  stamp: string;
}

export async function currentScope({ clock }: Services, db: Reader, ownerId: string | null): Promise<LeadScope> {
  const stamp = hash('sha1', [clock.today(), ...(await visibleDatasetIds(db, ownerId))].join()).slice(0, 16);
  return { key: ownerId ?? SHARED_KEY, ownerId, stamp };
}

export interface MemberScopes {
  shared: LeadScope;
  /** Null for a member with no files. */
  own: LeadScope | null;
}

export async function scopesOf(services: Services, userId: string): Promise<MemberScopes> {
  const shared = await currentScope(services, services.db.read, null);
  const own = await currentScope(services, services.db.read, userId);
  return { shared, own: own.stamp === shared.stamp ? null : own };
}

const selectStamps = preparedForKeys(2, (db, keys) =>
  db.select({ key: leadScopes.key, stamp: leadScopes.stamp }).from(leadScopes).where(inArray(leadScopes.key, keys)),
);

/** Whether the stored valuations are those of today's data. */
export async function areValued(db: Reader, wanted: readonly (LeadScope | null)[]): Promise<boolean> {
  const scopes = wanted.filter((scope) => scope !== null);
  const stored = await selectStamps(
    db,
    scopes.map(({ key }) => key),
  );
  return scopes.every(({ key, stamp }) => stored.some((row) => row.key === key && row.stamp === stamp));
}
