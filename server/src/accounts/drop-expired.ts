import { lte } from 'drizzle-orm';
import { HOUR_MS } from '../infra/clock';
import type { Job } from '../infra/jobs/job';
import { dropLapsedCounts } from '../infra/throttle';
import { accountCodes, familiarClients, sessions } from './schema';
import { SESSION_IDLE_MS } from './sessions';

export const dropExpiredJob: Job<null> = {
  name: 'drop-expired-credentials',
  everyMs: HOUR_MS,
  run: (services) =>
    services.db.transaction(async (tx) => {
      const { clock } = services;
      await tx.delete(sessions).where(lte(sessions.lastSeenAt, clock.after(-SESSION_IDLE_MS)));
      await tx.delete(accountCodes).where(lte(accountCodes.expiresAt, clock.now()));
      await tx.delete(familiarClients).where(lte(familiarClients.expiresAt, clock.now()));
      await dropLapsedCounts(services, tx);
    }),
};
