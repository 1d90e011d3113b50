import type { UsableSale } from '@flipwright/core/properties';
import { inventTown, type TownOptions } from '@flipwright/core/valuation/testing';
import type { Services } from '../infra/services';
import { fitModelsJob } from '../valuation/fit-job';
import { daysAgo, home, seedMarket, soldHome } from './market';

export const recordOf = ({ propertyId: _id, salePrice, saleDate, ...facts }: UsableSale) =>
  soldHome({ ...facts, price: salePrice, date: saleDate });

export const townRecords = (options: TownOptions = {}) =>
  inventTown({ homeCount: 300, lastDay: daysAgo(1), ...options }).map(recordOf);

/** Runs the job in this thread, which is quicker than starting a worker. */
export async function fitModelsHere({ services }: { services: Services }, ownerId: string | null = null) {
  await fitModelsJob.run(services, { ownerId });
}

/** A town with enough sales for an estimate, and a home in it worth about $300,000, whose id is given. */
export async function seedValuedTown(server: { services: Services }, options?: TownOptions) {
  const subject = home({ address: '7 Cider Mill Rd' });
  const { idOf } = await seedMarket(server, [subject, ...townRecords(options)]);
  return idOf(subject);
}
