import { AppError, systemCode } from '../infra/errors';
import { JobRunner } from '../infra/jobs/runner';
import type { Services } from '../infra/services';
import { publicLink } from '../infra/settings';
import { listen } from '../listen';
import { firstAdminLink } from '../staff/first-admin';
import { limitHeapGrowth } from './heap-growth';

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM'] as const;

// The handlers stay, as a terminal and npm can both pass on one Ctrl-C, and the second must not cut the shutdown short.
function stopRequested(): Promise<unknown> {
  return new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));
}

async function offerFirstAdmin(services: Services): Promise<string | null> {
  const link = await firstAdminLink(services);
  return link && `There is no administrator yet. To become the first, open this link. It works once.\n  ${link}`;
}

/** `welcome` runs once the features are prepared, and gives a text to print. Resolves after a clean shutdown. */
export async function serve(services: Services, welcome = offerFirstAdmin): Promise<void> {
  limitHeapGrowth('server');
  const prepare = async (): Promise<void> => {
    for (const feature of services.features) await feature.prepare?.(services);
  };
  const listener = await listen(services, prepare).catch((error: unknown) => {
    if (systemCode(error) !== 'EADDRINUSE') throw error;
    throw new AppError('conflict', `Port ${services.settings.PORT} is in use. Set PORT to another.`);
  });
  const jobs = new JobRunner(services);
  try {
    await listener.prepared;
    const text = await welcome(services);
    await jobs.start();
    const stopped = stopRequested();
    console.log([text, `Flipwright is ready at ${publicLink(services.settings, '')}`].filter(Boolean).join('\n\n'));
    await stopped;
  } finally {
    await Promise.all([listener.close(), jobs.stop()]);
  }
}
