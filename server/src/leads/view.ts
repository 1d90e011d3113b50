import { setImmediate as letOthersRun } from 'node:timers/promises';
import {
  isInView,
  kindOfMatch,
  leadOf,
  type Area,
  type Lead,
  type LeadKind,
  type LeadView,
} from '@flipwright/core/leads';
import type { UserContext } from '../infra/http/route';
import { analyzeListing } from './analyze-listing';
import { readHistory } from './history';
import { areValued, scopesOf, type MemberScopes } from './scopes';
import { readSearch, type StoredSearch } from './searches';
import { keptSharedValues, readScopeValues, renovatedOf, type OpenValue } from './stored-values';

interface AreaListings {
  scopes: MemberScopes;
  listings: OpenValue[];
  /** False from a change of day or data until the job has caught up. */
  isValued: boolean;
}

export async function readArea(context: UserContext, area: Area): Promise<AreaListings> {
  const db = context.db.read;
  const scopes = await scopesOf(context, context.user.id);
  const isValued = await areValued(db, [scopes.shared, scopes.own]);
  const listings = await (await keptSharedValues(db)).listingsIn(area, await readScopeValues(db, scopes.own));
  return { scopes, listings, isValued };
}

interface View {
  search: StoredSearch;
  /** In no order. */
  leads: Lead[];
  counts: Record<LeadKind, number>;
  isValued: boolean;
  isScanning: boolean;
}

/** Null for a member with no buy box. */
export async function readView(context: UserContext, view: LeadView): Promise<View | null> {
  const search = await readSearch(context.db.read, context.user.id);
  if (!search) return null;
  const { scopes, listings, isValued } = await readArea(context, search.box);
  const history = await readHistory(context.db.read, context.user.id);
  const leads: Lead[] = [];
  const counts = { lead: 0, offer: 0 };
  for (const value of listings) {
    const kind = kindOfMatch(search, value.home);
    const { dismissedAt = null, foundAt = null, dealId = null } = history.get(value.propertyId) ?? {};
    if (kind === null || dismissedAt !== null) continue;
    counts[kind]++;
    if (kind !== view.kind) continue;
    const lead = leadOf(search, { home: value.home, renovated: renovatedOf(value, scopes), foundAt, dealId });
    if (lead && isInView(view, lead)) leads.push(lead);
  }
  const isScanning = !isValued || search.scannedStamp !== (scopes.own ?? scopes.shared).stamp;
  return { search, leads, counts, isValued, isScanning };
}

/** Until the job has caught up, what is about to be shown is analyzed afresh, so no card differs from the analyzer. */
export async function currentLeads(context: UserContext, { search, isValued }: View, leads: Lead[]): Promise<Lead[]> {
  if (isValued) return leads;
  const current: Lead[] = [];
  for (const { propertyId, kind, foundAt, dealId } of leads) {
    const listing = await analyzeListing(context, context.user.id, propertyId);
    const lead = listing && leadOf(search, { home: listing.home, renovated: 'pending', foundAt, dealId });
    if (lead?.kind === kind) current.push(lead);
    await letOthersRun();
  }
  return current;
}
