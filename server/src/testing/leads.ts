import { saveBuyBox } from '@flipwright/core/api/leads';
import { STARTING_BUY_BOX, type BuyBox } from '@flipwright/core/leads';
import { runLeads } from '../leads/run/run';
import type { Services } from '../infra/services';
import type { TestClient } from './client';
import { listedHome, neighbors, seedMarket, TOWN } from './market';

/** A minimum ROI of 15% in the invented town, and no other limit that matters. */
export const TOWN_BOX: BuyBox = { ...STARTING_BUY_BOX, zips: [TOWN.zip], minRoiPct: 15, minProfit: 0 };

export const saveTownBox = (member: TestClient, changes: Partial<BuyBox> = {}) =>
  member.call(saveBuyBox, { ...TOWN_BOX, ...changes });

/** The lead job on this thread, which spares a test the start of a worker. */
export const runLeadsHere = ({ services }: { services: Services }) => runLeads(services, 'command');

/** Every listing has an ARV of $300,000 and a rehab of $37,500. `TOWN_BOX` is met up to $188,869. */
export const TOWN_LISTINGS = {
  bargain: listedHome({ address: '1 Bargain St', price: 150_000 }),
  justEnough: listedHome({ address: '2 Enough St', price: 185_000 }),
  nearMiss: listedHome({ address: '3 Near Miss St', price: 195_000 }),
  fullPrice: listedHome({ address: '4 Full Price St', price: 290_000 }),
};

export function seedTown(server: { services: Services }, options?: Parameters<typeof seedMarket>[2]) {
  return seedMarket(server, [...neighbors(8), ...Object.values(TOWN_LISTINGS)], options);
}
