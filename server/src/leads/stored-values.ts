import { boundsAround, cellsIn } from '@flipwright/core/geo';
import { circleOf, isInArea, type Area, type Renovated, type ValuedListing } from '@flipwright/core/leads';
import { groupBy } from '@flipwright/core/properties';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Reader, Transaction } from '../infra/database/database';
import { prepared } from '../infra/database/prepared';
import { preparedForKeys } from '../properties/batches';
import { leadScopes, listingValues } from './schema';
import { SHARED_KEY, type LeadScope, type MemberScopes } from './scopes';

export type StoredValue = typeof listingValues.$inferSelect;
export type OpenValue = StoredValue & { home: ValuedListing };

function scopeOfValue({ scopeKey }: StoredValue, { shared, own }: MemberScopes): LeadScope {
  return own && scopeKey === own.key ? own : shared;
}

export function renovatedOf(value: StoredValue, scopes: MemberScopes): Renovated {
  return value.checkedStamp === scopeOfValue(value, scopes).stamp ? (value.renovated ?? 'unavailable') : 'pending';
}

const selectScope = prepared((db: Reader) =>
  db
    .select()
    .from(listingValues)
    .where(eq(listingValues.scopeKey, sql.placeholder('key'))),
);

export async function readScopeValues(db: Reader, scope: LeadScope | null): Promise<StoredValue[]> {
  return scope ? selectScope(db, { key: scope.key }) : [];
}

/** By ZIP code or by cell. */
type Neighborhoods = Map<string | number | null, StoredValue[]>;
type Lookup = (keys: readonly (string | number)[]) => Promise<StoredValue[]>;

function sharedValuesBy(
  column: 'zip' | 'cell',
  slotCount: number,
): (db: Reader, held: Map<string, StoredValue>, known: Neighborhoods) => Lookup {
  const select = preparedForKeys(slotCount, (db, keys) =>
    db
      .select()
      .from(listingValues)
      .where(and(eq(listingValues.scopeKey, SHARED_KEY), inArray(listingValues[column], keys))),
  );
  return (db, held, known) => async (keys) => {
    const missing = keys.filter((key) => !known.has(key));
    const rows = (await select(db, missing)).map((row) => held.get(row.propertyId) ?? row);
    for (const row of rows) held.set(row.propertyId, row);
    const read = groupBy<StoredValue, string | number | null>(rows, (value) => value[column]);
    for (const key of missing) known.set(key, read.get(key) ?? []);
    const values: StoredValue[] = [];
    for (const key of keys) for (const value of known.get(key) ?? []) values.push(value);
    return values;
  };
}

const [byZip, byCell] = [sharedValuesBy('zip', 8), sharedValuesBy('cell', 64)];

/** Reads the shared valuations by neighborhood, and each neighborhood only once. */
export class SharedValues {
  readonly inCells: Lookup;
  private readonly inZips: Lookup;
  /** One object for a listing, however it was found, so that it gets one second opinion. */
  private readonly held = new Map<string, StoredValue>();
  private readonly known: Neighborhoods = new Map();

  constructor(db: Reader) {
    this.inCells = byCell(db, this.held, this.known);
    this.inZips = byZip(db, this.held, this.known);
  }

  get size(): number {
    return this.held.size + this.known.size;
  }

  /** The open listings in an area as one member sees them: their own valuation of a home replaces the shared one. */
  async listingsIn(area: Area, own: readonly StoredValue[]): Promise<OpenValue[]> {
    const circle = circleOf(area);
    const around = circle ? await this.inCells(cellsIn(boundsAround(circle.center, circle.miles))) : [];
    const shared = (await this.inZips(area.zips)).concat(
      around.filter(({ zip }) => zip === null || !area.zips.includes(zip)),
    );
    const replaced = new Set(own.map(({ propertyId }) => propertyId));
    const seen = own.length > 0 ? shared.filter(({ propertyId }) => !replaced.has(propertyId)).concat(own) : shared;
    const inArea = seen.filter((value): value is OpenValue => value.home !== null && isInArea(area, value.home));
    const real = inArea.filter(({ home }) => !home.isSample);
    return real.length > 0 ? real : inArea;
  }
}

/** Listings and neighborhoods, which take under 1 KB each. */
const MOST_VALUES_KEPT = 75_000;
const kept = new WeakMap<Reader, { revision: number | undefined; values: SharedValues }>();

const selectRevision = prepared((db: Reader) =>
  db.select({ revision: leadScopes.revision }).from(leadScopes).where(eq(leadScopes.key, SHARED_KEY)),
);

/** Kept from one request to the next until the job writes, as reading an area costs ten times more than matching it. */
export async function keptSharedValues(db: Reader): Promise<SharedValues> {
  const revision = (await selectRevision(db))[0]?.revision;
  let entry = kept.get(db);
  if (!entry || entry.revision !== revision || entry.values.size > MOST_VALUES_KEPT)
    kept.set(db, (entry = { revision, values: new SharedValues(db) }));
  return entry.values;
}

export async function raiseRevision(tx: Transaction, { key }: LeadScope): Promise<void> {
  await tx
    .update(leadScopes)
    .set({ revision: sql`${leadScopes.revision} + 1` })
    .where(eq(leadScopes.key, key));
}
