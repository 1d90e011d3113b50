import { once } from 'node:events';
import { AppError, systemCode } from '../infra/errors';
import { JobRunner } from '../infra/jobs/runner';
import type { Services } from '../infra/services';
import { publicLink } from '../infra/settings';
import { listen } from '../listen';

/** Resolves after a clean shutdown. */
export async function serve(services: Services): Promise<void> {
  const listener = await listen(services).catch((error: unknown) => {
    if (systemCode(error) !== 'EADDRINUSE') throw error;
    throw new AppError('conflict', `Port ${services.settings.PORT} is in use. Set PORT to another.`);
  });
  const jobs = new JobRunner(services);
  try {
    for (const feature of services.features) await feature.prepare?.(services);
    await jobs.start();
    console.log(`Flipwright is ready at ${publicLink(services.settings, '')}`);
    await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
  } finally {
    await Promise.all([listener.close(), jobs.stop()]);
  }
}
