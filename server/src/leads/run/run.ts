import type { LeadRun, RunTrigger } from '@flipwright/core/leads';
import type { Services } from '../../infra/services';
import { membersWithDatasets } from '../../properties/datasets';
import { currentScope, type LeadScope } from '../scopes';
import { readSearch, searchesNotScannedAt } from '../searches';
import { SharedValues } from '../stored-values';
import { Overtaken, type Run } from './context';
import { logEnd, logStart } from './log';
import { scanBoxes } from './scan-boxes';
import { valueScope } from './value-scope';

async function catchUpOwner(run: Run, ownerId: string, shared: LeadScope, values: SharedValues): Promise<void> {
  const db = run.db.read;
  const own = await currentScope(run, db, ownerId);
  // A member's rows lie over the shared ones, so both must be of one moment.
  if (own.stamp === shared.stamp || (await currentScope(run, db, null)).stamp !== shared.stamp) throw new Overtaken();
  await valueScope(run, own, values);
  const search = await readSearch(db, ownerId);
  if (search && search.scannedStamp !== own.stamp) await scanBoxes(run, { shared, own }, [search], values);
}

/** Does whatever is out of date and nothing else, so a run that was killed is resumed by running again. */
async function catchUp(run: Run): Promise<void> {
  const db = run.db.read;
  const shared = await currentScope(run, db, null);
  const values = new SharedValues(db);
  await valueScope(run, shared, values);
  const owners = new Set(await membersWithDatasets(db));
  const searches = (await searchesNotScannedAt(db, shared.stamp)).filter(({ userId }) => !owners.has(userId));
  await scanBoxes(run, { shared, own: null }, searches, values);
  // A failure on one member's files must not keep the members after them from their leads.
  const failures: unknown[] = [];
  for (const ownerId of owners)
    await catchUpOwner(run, ownerId, shared, values).catch((error: unknown) => {
      if (error instanceof Overtaken) throw error;
      failures.push(error);
    });
  if (failures.length > 0) throw failures[0];
}

export async function runLeads(services: Services, trigger: RunTrigger): Promise<LeadRun | undefined> {
  const run = { ...services, runId: await logStart(services, trigger) };
  for (;;) {
    try {
      await catchUp(run);
      return await logEnd(services, run.runId, 'finished');
    } catch (error) {
      if (error instanceof Overtaken) continue;
      await logEnd(services, run.runId, 'failed');
      throw error;
    }
  }
}
