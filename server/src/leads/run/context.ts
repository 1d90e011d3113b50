import { setTimeout as sleep } from 'node:timers/promises';
import type { Transaction } from '../../infra/database/database';
import type { Services } from '../../infra/services';
import { currentScope, type LeadScope } from '../scopes';
import { raiseRevision } from '../stored-values';

export interface Run extends Services {
  runId: number;
}

/** The day or the data changed under a run, which then starts over. */
export class Overtaken extends Error {}

/** One short batch. It lands only while the scope is current, so runs that overlap can only ever write the same. */
export async function writeBatch(
  run: Run,
  scope: LeadScope,
  write: (tx: Transaction) => Promise<unknown>,
): Promise<void> {
  await run.db.transaction(async (tx) => {
    if ((await currentScope(run, tx, scope.ownerId)).stamp !== scope.stamp) throw new Overtaken();
    await write(tx);
  });
  // A request that waits for SQLite's write lock looks once a millisecond.
  await sleep(1);
}

/** A batch that changes the scope's valuations. */
export function writeValues(run: Run, scope: LeadScope, write: (tx: Transaction) => Promise<unknown>): Promise<void> {
  return writeBatch(run, scope, async (tx) => {
    await write(tx);
    await raiseRevision(tx, scope);
  });
}
