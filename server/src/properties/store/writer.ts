import { cellOf, hasPoint, type Point } from '@flipwright/core/geo';
import { whyUnusable, type HomeKeys } from '@flipwright/core/properties';
import type { Services } from '../../infra/services';
import { chunksOf } from '../batches';
import type { NewHomeRow } from '../schema';
import { openAppender } from './appenders';
import { PendingTerms } from './pending-terms';
import { WriteQueue } from './write-queue';

export const ROWS_PER_BATCH = 500;
const NARROW_ROWS_PER_BATCH = 2000;

/** Appends to a dataset that is not yet visible, and works out what the dataset's other tables need. */
export class DatasetWriter {
  usableSaleCount = 0;
  private readonly cells = new Map<number, number>();
  private readonly zips = new Map<string, Point & { homeCount: number }>();
  private readonly terms = new PendingTerms();

  constructor(
    private readonly queue: WriteQueue,
    readonly datasetId: number,
  ) {}

  /** Fills in each row's cell. */
  addHomes(rows: NewHomeRow[], continuedIds: readonly string[] = []): Promise<void> {
    const { next } = this.queue;
    next.continuedIds.push(...continuedIds);
    for (const row of rows) {
      next.keys.add(row.parcelKey).add(row.addressKey);
      if (hasPoint(row)) this.place(row);
    }
    return this.queue.add('homeRecords', rows);
  }

  addPoints(points: readonly (Point & HomeKeys)[]): Promise<void> {
    const { datasetId } = this;
    const rows = points.map(({ parcelKey, lat, lng }) => ({ datasetId, parcelKey: parcelKey ?? '', lat, lng }));
    return this.queue.add('parcelPoints', rows);
  }

  /** Makes the addresses findable by typing. */
  async addAddresses(homes: readonly HomeKeys[]): Promise<void> {
    for (const { addressKey } of homes) if (addressKey !== null) this.terms.add(addressKey);
    if (this.terms.isFull) await this.writeTerms();
  }

  /** Once this settles, every added row that shares a key with one of these can be read from the database. */
  async storeRowsLike(homes: readonly HomeKeys[]): Promise<void> {
    const { queue } = this;
    if (homes.some((home) => queue.isWaiting(home.parcelKey) || queue.isWaiting(home.addressKey))) await queue.flush();
  }

  async finish(): Promise<void> {
    const { datasetId, queue } = this;
    await this.writeTerms();
    const cells = [...this.cells].map(([cell, saleCount]) => ({ datasetId, cell, saleCount }));
    for (const rows of chunksOf(cells, NARROW_ROWS_PER_BATCH)) await queue.add('cellCounts', rows);
    const zips = [...this.zips].map(([zip, center]) => ({ datasetId, zip, ...center }));
    for (const rows of chunksOf(zips, NARROW_ROWS_PER_BATCH)) await queue.add('zipCenters', rows);
    await queue.flush();
  }

  private place(row: NewHomeRow & Point): void {
    if (whyUnusable(row) === null) {
      row.cell = cellOf(row);
      this.cells.set(row.cell, (this.cells.get(row.cell) ?? 0) + 1);
      this.usableSaleCount++;
    }
    if (row.zip === null) return;
    const center = this.zips.get(row.zip) ?? { lat: 0, lng: 0, homeCount: 0 };
    center.homeCount++;
    center.lat += (row.lat - center.lat) / center.homeCount;
    center.lng += (row.lng - center.lng) / center.homeCount;
    this.zips.set(row.zip, center);
  }

  private async writeTerms(): Promise<void> {
    for (const rows of chunksOf(this.terms.take(this.datasetId), NARROW_ROWS_PER_BATCH))
      await this.queue.add('addressTerms', rows);
  }
}

/** Gives the number of usable sales, once all that `fill` added is stored. */
export async function writeDataset(
  services: Services,
  datasetId: number,
  rowCount: number,
  fill: (writer: DatasetWriter) => Promise<void>,
): Promise<number> {
  const queue = new WriteQueue(await openAppender(services, rowCount), services.clock, datasetId);
  try {
    const writer = new DatasetWriter(queue, datasetId);
    await fill(writer);
    await writer.finish();
    return writer.usableSaleCount;
  } finally {
    await queue.close();
  }
}
