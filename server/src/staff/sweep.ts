import { FAILED_MAIL_DAYS } from '@flipwright/core/api/staff';
import { DAY_MS } from '@flipwright/core/calendar';
import { lte } from 'drizzle-orm';
import type { Job } from '../infra/jobs/job';
import { outbox } from '../infra/schema';
import { invitations } from './schema';

/** Both hold people's addresses, so neither is kept past its use. */
export const sweepJob: Job<null> = {
  name: 'sweep-invitations-and-mail',
  everyMs: DAY_MS,
  run: ({ db, clock }) =>
    db.transaction(async (tx) => {
      await tx.delete(invitations).where(lte(invitations.expiresAt, clock.now()));
      await tx.delete(outbox).where(lte(outbox.failedAt, clock.after(-FAILED_MAIL_DAYS * DAY_MS)));
    }),
};
