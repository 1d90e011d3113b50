import { holding } from '../infra/database/locks';
import type { Services } from '../infra/services';
import { readSettings } from '../infra/settings';
import { openServices } from '../open-services';
import { openForUse } from '../operations/upgrade';

/** Opens the data that the environment names, brought up to this version, for the length of one command. */
export async function withServices<T>(
  work: (services: Services) => Promise<T>,
  settings = readSettings(process.env),
): Promise<T> {
  return holding(await openForUse(settings), async () => {
    const services = await openServices(settings);
    try {
      return await work(services);
    } finally {
      await services.db.close();
    }
  });
}
