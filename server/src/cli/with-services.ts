import type { Services } from '../infra/services';
import { readSettings } from '../infra/settings';
import { openServices } from '../open-services';

/** Opens and migrates the data that the environment names, for the length of one command. */
export async function withServices<T>(
  work: (services: Services) => Promise<T>,
  settings = readSettings(process.env),
): Promise<T> {
  const services = await openServices(settings);
  try {
    await services.db.migrate();
    return await work(services);
  } finally {
    await services.db.close();
  }
}
