import type { LeadRun, RunTrigger } from '@flipwright/core/leads';
import type { Services } from '../../infra/services';
import { membersWithDatasets } from '../../properties/datasets';
import { currentScope } from '../scopes';
import { searchesNotScannedAt } from '../searches';
import { SharedValues } from '../stored-values';
import { Overtaken, type Run } from './context';
import { logEnd, logStart } from './log';
import { scanBoxes } from './scan-boxes';
import { openChecker } from './second-opinions';
import { valueScope } from './value-scope';

/** Does whatever is out of date and nothing else, so a run that was killed is resumed by running again. */
async function catchUp(run: Run): Promise<void> {
  const db = run.db.read;
  const shared = await currentScope(run, db, null);
  const work = { values: new SharedValues(db), check: openChecker(run, shared) };
  await valueScope(run, shared, work.values);
  const owners = new Set(await membersWithDatasets(db));
  const searches = await searchesNotScannedAt(db, shared.stamp);
  await scanBoxes(
    run,
    { shared, own: null },
    searches.filter(({ userId }) => !owners.has(userId)),
    work,
  );
  const searchOf = new Map(searches.map((search) => [search.userId, search]));
  for (const ownerId of owners) {
    const own = await currentScope(run, db, ownerId);
    // A member's rows lie over the shared ones, so both must be of one moment.
    if (own.stamp === shared.stamp || (await currentScope(run, db, null)).stamp !== shared.stamp) throw new Overtaken();
    await valueScope(run, own, work.values);
    const search = searchOf.get(ownerId);
    if (search && search.scannedStamp !== own.stamp) await scanBoxes(run, { shared, own }, [search], work);
  }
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
