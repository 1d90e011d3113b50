import { setTimeout as sleep } from 'node:timers/promises';
import { confirmUpload, getUpload, uploadFile } from '@flipwright/core/api/imports';
import { desc, eq } from 'drizzle-orm';
import { expect } from 'vitest';
import type { Services } from '../infra/services';
import { leadRuns } from '../leads/schema';
import { datasets, homeRecords } from '../properties/schema';
import type { TestClient } from '../testing/client';
import { advanceTo, type Chore, type Step } from './chores';
import { latestRun, listBargains } from './outcomes';
import { until } from './server-process';

/** Tells, once the next server is up and before it resumes anything, whether the kill cut the work short. */
export type WasCutShort = (services: Services) => Promise<boolean>;

/** Starts some work, and resolves when `share` of it is done, which is the moment to kill. */
export type Target = (services: Services, client: TestClient, share: number) => Promise<WasCutShort>;

export function requestTarget(chore: Chore, kind: Step['kind']): Target {
  let lengthMs: number | undefined;
  async function timeNext(client: TestClient) {
    await advanceTo(chore, kind, client);
    const startedAt = performance.now();
    const answered = chore.advance(client);
    return { answered, elapsedMs: () => performance.now() - startedAt };
  }
  return async (_services, client, share) => {
    // One is acknowledged just before the kill. It also warms the code, or most kills would land before any write.
    const first = await timeNext(client);
    expect(await first.answered).toBe(true);
    lengthMs ??= first.elapsedMs() / 2;
    const { answered, elapsedMs } = await timeNext(client);
    // A request's length depends on the machine, so the aim moves later until it overshoots.
    const wasFaster = await Promise.race([answered, sleep(share * lengthMs, false)]);
    lengthMs = wasFaster ? 0.8 * elapsedMs() : 1.1 * lengthMs;
    return async () => !(await answered);
  };
}

export const ROWS_PER_FILE = 2000;

function fileOfHomes(street: string) {
  const rows = Array.from(
    { length: ROWS_PER_FILE },
    (_, index) => `${street}-${index},"${index + 1} ${street} Ct, Tarnwick AZ",3,2,1480,single_family,,,33.41,-111.83`,
  );
  return ['id,address,beds,baths,sqft,homeType,salePrice,saleDate,lat,lng', ...rows].join('\n');
}

export function untilUploadIs(client: TestClient, id: string, wanted: string) {
  return until(
    `an upload is ${wanted}`,
    async () => {
      const { status, error } = await client.call(getUpload, { id });
      expect(error).toBeNull();
      return status === wanted;
    },
    20,
  );
}

export async function startImport(client: TestClient, street: string) {
  const { id } = await client.call(uploadFile, { fileName: `${street}.csv` }, fileOfHomes(street));
  await untilUploadIs(client, id, 'previewed');
  await client.call(confirmUpload, { id });
  return id;
}

/** Each try at an import writes a dataset of its own. */
export function importTarget(name: string): Target {
  let lastId = 0;
  const latest = async ({ db }: Services) =>
    (await db.read.select().from(datasets).where(eq(datasets.name, name)).orderBy(desc(datasets.id)).limit(1))[0];
  return async (services, _client, share) => {
    await until('an import is writing', async () => {
      const dataset = await latest(services);
      if (!dataset || dataset.id === lastId) return dataset?.status === 'ready';
      const written = await services.db.read.$count(homeRecords, eq(homeRecords.datasetId, dataset.id));
      return written >= Math.floor(share * 5) * (ROWS_PER_FILE / 4) && (lastId = dataset.id);
    });
    return async (later) => (await latest(later))?.status === 'importing';
  };
}

/** Lists one more bargain, and follows the run that offers it to every buy box. */
export function leadRunTarget(boxCount: number): Target {
  return async (services, _client, share) => {
    const earlier = (await latestRun(services))?.id ?? 0;
    await listBargains(services, 1);
    const { id } = await until('a lead run is under way', async () => {
      const run = await latestRun(services);
      // The first fifth of the moments fall before any box is scanned.
      return run && run.id > earlier && (run.boxesScanned >= (share - 0.2) * boxCount || run.endedAt) ? run : null;
    });
    return async ({ db }) => !(await db.read.select().from(leadRuns).where(eq(leadRuns.id, id)))[0]?.endedAt;
  };
}
