import { DAY_MS } from '@flipwright/core/calendar';
import { warnedThrough } from '@flipwright/core/loans';
import { lte } from 'drizzle-orm';
import { activeAdminIds } from '../../accounts/users';
import type { Job } from '../../infra/jobs/job';
import { decisionsDueNotice, tellOfQueue } from '../mail';
import { applications } from '../schema';

/** One email a day to each expert whose deadlines are near. Admins hear of those that are unassigned or missed. */
export const remindOfDecisionsJob: Job<null> = {
  name: 'remind-of-decisions',
  everyMs: DAY_MS,
  run: (services) =>
    services.db.transaction(async (tx) => {
      const today = services.clock.today();
      const { userId, expertId, decideBy } = applications;
      const due = await tx
        .select({ userId, expertId, decideBy })
        .from(applications)
        .where(lte(decideBy, warnedThrough(today)))
        .orderBy(decideBy);
      const adminIds = await activeAdminIds(tx);
      for (const personId of new Set([...adminIds, ...due.flatMap((row) => row.expertId ?? [])])) {
        const oversees = (row: (typeof due)[number]): boolean =>
          adminIds.includes(personId) && row.userId !== personId && (!row.expertId || (row.decideBy ?? today) < today);
        const theirs = due.filter((row) => row.expertId === personId || oversees(row));
        const earliest = theirs[0]?.decideBy;
        if (earliest)
          await tellOfQueue(services, tx, personId, decisionsDueNotice(theirs.length, earliest), '?show=due');
      }
    }),
};
