import { ExportedFile } from '../accounts/own-data/exported-file';
import type { Services } from '../infra/services';
import { readAssumptions } from './assumptions';
import { photosOf } from './photos';
import { listDeals, readDeal } from './read';
import { readRecord } from './record';
import { listTemplates } from './templates';

export async function exportData({ db }: Services, userId: string): Promise<Record<string, unknown>> {
  const deals = [];
  for (const { id } of await listDeals(db.read, userId)) {
    const { notes, actuals } = await readRecord(db.read, userId, id);
    const photos = (await photosOf(db.read, id)).map(
      (photo) => new ExportedFile(photo.fileKey, `${id}-${photo.id}.jpg`),
    );
    deals.push({ ...(await readDeal(db.read, userId, id)), record: { notes, actuals, photos } });
  }
  return {
    deals,
    assumptions: await readAssumptions(db.read, userId),
    rehabTemplates: await listTemplates(db.read, userId),
  };
}
