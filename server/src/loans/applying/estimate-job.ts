import { eq } from 'drizzle-orm';
import { SECOND_MS } from '../../infra/clock';
import type { Transaction } from '../../infra/database/database';
import type { Job } from '../../infra/jobs/job';
import { enqueue } from '../../infra/jobs/queue';
import type { Services } from '../../infra/services';
import { estimateHome } from '../../valuation/estimate';
import { applicationSnapshots as snapshots } from '../schema';

const WHILE_FITTING_MS = 10 * SECOND_MS;

/** Adds the independent estimate to a snapshot, once. It is a job because a model may still be fitting at submit. */
export const estimateApplicationJob: Job<string> = {
  name: 'estimate-application',
  async run(services, id) {
    const isThisOne = eq(snapshots.applicationId, id);
    const [{ valuation } = {}] = await services.db.read
      .select({ valuation: snapshots.valuation })
      .from(snapshots)
      .where(isThisOne);
    if (valuation?.opinion?.reason !== 'fitting') return;
    // Without the borrower's own files, which they could have made up.
    const opinion = await estimateHome(services, null, { subject: valuation.recordedHome ?? valuation.subject });
    await services.db.transaction(async (tx) => {
      if (opinion.reason === 'fitting') await requestEstimate(services, tx, id, WHILE_FITTING_MS);
      else
        await tx
          .update(snapshots)
          .set({ valuation: { ...valuation, opinion } })
          .where(isThisOne);
    });
  },
};

export function requestEstimate(services: Services, tx: Transaction, id: string, delayMs = 0): Promise<void> {
  return enqueue(services, tx, estimateApplicationJob, { key: id, input: id, delayMs });
}
