import type { Services } from '../infra/services';
import { readAssumptions } from './assumptions';
import { listDeals, readDeal } from './read';
import { readRecord } from './record';
import { listTemplates } from './templates';

export async function exportData({ db }: Services, userId: string): Promise<Record<string, unknown>> {
  const deals = [];
  for (const { id } of await listDeals(db.read, userId))
    deals.push({ ...(await readDeal(db.read, userId, id)), record: await readRecord(db.read, userId, id) });
  return {
    deals,
    assumptions: await readAssumptions(db.read, userId),
    rehabTemplates: await listTemplates(db.read, userId),
  };
}
