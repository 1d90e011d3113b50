import { cellOf, hasPoint } from '@flipwright/core/geo';
import type { ValuedListing } from '@flipwright/core/leads';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../infra/database/database';
import { prepared } from '../../infra/database/prepared';
import { chunksOf } from '../../properties/batches';
import { leadScopes, listingValues } from '../schema';
import { areValued, type LeadScope } from '../scopes';
import { readScopeValues, type SharedValues } from '../stored-values';
import { busiestZips } from '../zips';
import { openAppraiser } from './appraiser';
import { writeBatch, writeValues, type Run } from './context';
import { inDistricts } from './district';
import { homesOfScope } from './listings';
import { logProgress } from './log';

const ROWS_PER_BATCH = 250;
const given = sql.placeholder;

const upsertValue = prepared((tx: Transaction) =>
  tx
    .insert(listingValues)
    .values({
      scopeKey: given('key'),
      propertyId: given('id'),
      zip: given('zip'),
      cell: given('cell'),
      home: sql`${given('json')}`,
    })
    .onConflictDoUpdate({
      target: [listingValues.scopeKey, listingValues.propertyId],
      set: { zip: sql`excluded.zip`, cell: sql`excluded.cell`, home: sql`excluded.home` },
    }),
);

const jsonOf = (home: ValuedListing | null): string | null => home && JSON.stringify(home);

/** Brings a scope's stored valuations up to its stamp, writing only those that changed. */
export async function valueScope(run: Run, scope: LeadScope, shared: SharedValues): Promise<void> {
  if (await areValued(run.db.read, [scope])) return;
  const { key, ownerId, stamp } = scope;
  await writeBatch(run, scope, (tx) =>
    tx
      .insert(leadScopes)
      .values({ key, ownerId, zips: [] })
      .onConflictDoUpdate({
        target: leadScopes.key,
        set: { stamp: null },
        setWhere: sql`${leadScopes.stamp} <> ${stamp}`,
      }),
  );
  const unseen = new Map(
    (await readScopeValues(run.db.read, scope)).map(({ propertyId, home }) => [propertyId, jsonOf(home)]),
  );
  const homes: ValuedListing[] = [];
  const appraise = await openAppraiser(run, ownerId);

  for (const district of inDistricts(await homesOfScope(run, ownerId, shared))) {
    for (const properties of chunksOf(district, ROWS_PER_BATCH)) {
      const changed: Record<string, unknown>[] = [];
      const valuedBefore = homes.length;
      for (const property of properties) {
        const home = await appraise(property);
        const [id, json] = [property.id, jsonOf(home)];
        if (home) homes.push(home);
        if (unseen.get(id) !== json)
          changed.push({ key, id, json, zip: home?.zip ?? null, cell: home && hasPoint(home) ? cellOf(home) : null });
        unseen.delete(id);
      }
      await writeValues(run, scope, async (tx) => {
        for (const row of changed) await upsertValue(tx, row);
        await logProgress(tx, run.runId, { listingsValued: homes.length - valuedBefore });
      });
    }
  }

  for (const ids of chunksOf(unseen.keys(), ROWS_PER_BATCH))
    await writeValues(run, scope, (tx) =>
      tx.delete(listingValues).where(and(eq(listingValues.scopeKey, key), inArray(listingValues.propertyId, ids))),
    );
  const zips = busiestZips(homes);
  await writeBatch(run, scope, (tx) => tx.update(leadScopes).set({ stamp, zips }).where(eq(leadScopes.key, key)));
}
