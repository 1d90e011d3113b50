import { onTestFinished } from 'vitest';
import { createUser } from '../accounts/users';
import { startRelay } from '../infra/mail/tests/relay';
import type { Services } from '../infra/services';
import { readSettings } from '../infra/settings';
import { buyBoxes } from '../leads/schema';
import { openServices } from '../open-services';
import { assembleCast } from '../testing/access-case';
import { TOWN_BOX } from '../testing/leads';
import { neighbors, seedMarket, soldHome } from '../testing/market';
import { scratchStorage } from '../testing/scratch-storage';
import { openTestServer } from '../testing/server';
import { saveInventedDeal } from '../testing/worksheets';
import type { Environment } from './server-process';

export type Installation = Awaited<ReturnType<typeof prepareInstallation>>;

/** Few of them get mail, as a real SMTP exchange takes a tenth of a second. Gives the addresses of those who do. */
async function addSearchers(services: Services, count: number) {
  const { alertsOn: _, ...criteria } = TOWN_BOX;
  const alerted: string[] = [];
  await services.db.transaction(async (tx) => {
    for (let index = 0; index < count; index++) {
      const email = `searcher${index}@example.com`;
      const profile = { email, name: 'Searcher', state: 'OH', flipsCompleted: 0, emailConfirmed: true };
      const { id } = await createUser(services, tx, { ...profile, passwordHash: '' });
      const alertsOn = index % Math.ceil(count / 3) === 0;
      const updatedAt = services.clock.now();
      await tx.insert(buyBoxes).values({ userId: id, criteria, alertsOn, unsubscribeToken: id, updatedAt });
      if (alertsOn) alerted.push(email);
    }
  });
  return alerted;
}

/** Storage and a mail relay that outlive any one server, with people, a deal and a small town in them. */
export async function prepareInstallation({ boxCount = 0, overrides = {} as Environment } = {}) {
  const [storage, relay] = [await scratchStorage(), await startRelay()];
  onTestFinished(storage.remove);
  const environment = { ...storage.environment, SMTP_URL: relay.url, ...overrides };
  const builder = await openTestServer({ environment: environment as Record<string, string> });
  try {
    const { owner, expert, admin } = await assembleCast(builder, 'owner');
    // It stands in for the sample market, which a first start would spend seconds on.
    await seedMarket(builder, [soldHome({ lat: 33.4, lng: -111.8 })], { isSample: true });
    await seedMarket(builder, neighbors(8));
    const alerted = await addSearchers(builder.services, boxCount);
    const dealId = (await saveInventedDeal(owner)).id;
    return { environment, relay, owner, expert, admin, dealId, boxCount, alerted };
  } finally {
    await builder.close();
  }
}

/** Opens the same data from the test's own process. */
export async function inspect<T>({ environment }: Installation, look: (services: Services) => Promise<T>) {
  const services = await openServices(readSettings(environment));
  return look(services).finally(() => services.db.close());
}
