import { getClientSettings, getHealth } from '@flipwright/core/api/health';
import { eq } from 'drizzle-orm';
import type { Feature } from './feature';
import { deleteFileJob } from './files/stored-files';
import { publicRoute } from './http/route';
import { deliverMailJob } from './mail/outbox';
import { outbox } from './schema';

export const infraFeature: Feature = {
  routes: [
    publicRoute(getHealth, async () => ({ status: 'ok' as const })),
    publicRoute(getClientSettings, async ({ settings, mailer }) => ({
      mapTileUrl: settings.MAP_TILE_URL === 'none' ? null : settings.MAP_TILE_URL,
      mapCredit: settings.MAP_CREDIT,
      sendsMail: mailer !== null,
    })),
  ],
  jobs: [deliverMailJob, deleteFileJob],
  on: {
    accountDeleting: async (_services, tx, { userId }) =>
      void (await tx.delete(outbox).where(eq(outbox.userId, userId))),
  },
};
