import { setTimeout as sleep } from 'node:timers/promises';
import { indexTerms, parseAddressKey } from '@flipwright/core/addresses';
import { cellOf, hasPoint } from '@flipwright/core/geo';
import { whyUnusable } from '@flipwright/core/properties';
import { and, eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../infra/database/database';
import { prepared } from '../../infra/database/prepared';
import { AppError } from '../../infra/errors';
import type { Services } from '../../infra/services';
import { bulkInsert, chunksOf } from '../batches';
import { addressTerms, cellCounts, datasets, homeRecords, zipCenters, type NewHomeRow } from '../schema';
import { DiskSorter } from './spool';

export const ROWS_PER_BATCH = 500;
const NARROW_ROWS_PER_BATCH = 2000;
/** Other writers poll for the lock, so they get it only if an import lets go for long enough. */
const YIELD_EVERY_MS = 20;

const insertHomes = bulkInsert(homeRecords);
const insertTerms = bulkInsert(addressTerms);
const insertCellCounts = bulkInsert(cellCounts);
const insertZipCenters = bulkInsert(zipCenters);

const touchImport = prepared((tx: Transaction) =>
  tx
    .update(datasets)
    .set({ touchedAt: sql`${sql.placeholder('now')}` })
    .where(and(eq(datasets.id, sql.placeholder('id')), eq(datasets.status, 'importing')))
    .returning({ id: datasets.id }),
);

export const importStopped = (): AppError =>
  new AppError('conflict', 'The import was interrupted, and nothing was changed. Import the file again.');

/** Appends to a dataset that is not yet visible, and works out what the dataset's other tables need. */
export class DatasetWriter {
  usableSaleCount = 0;
  private readonly cells = new Map<number, number>();
  private readonly zips = new Map<string, { lat: number; lng: number; homeCount: number }>();
  private yieldedAt = performance.now();

  constructor(
    private readonly services: Services,
    readonly datasetId: number,
  ) {}

  async write(work: (tx: Transaction) => Promise<void>): Promise<void> {
    await this.services.db.transaction(async (tx) => {
      const touched = await touchImport(tx, { id: this.datasetId, now: this.services.clock.now() });
      if (touched.length === 0) throw importStopped();
      await work(tx);
    });
    if (performance.now() - this.yieldedAt < YIELD_EVERY_MS) return;
    await sleep(2);
    this.yieldedAt = performance.now();
  }

  /** Fills in each row's cell. */
  async addHomes(rows: NewHomeRow[]): Promise<void> {
    for (const row of rows) {
      if (!hasPoint(row)) continue;
      if (whyUnusable(row) === null) {
        row.cell = cellOf(row);
        this.cells.set(row.cell, (this.cells.get(row.cell) ?? 0) + 1);
        this.usableSaleCount++;
      }
      if (row.zip === null) continue;
      const center = this.zips.get(row.zip) ?? { lat: 0, lng: 0, homeCount: 0 };
      center.homeCount++;
      center.lat += (row.lat - center.lat) / center.homeCount;
      center.lng += (row.lng - center.lng) / center.homeCount;
      this.zips.set(row.zip, center);
    }
    await this.write((tx) => insertHomes(tx, rows));
  }

  async addTerms(terms: TermSorter): Promise<void> {
    for (const lines of chunksOf(terms.sorted(), NARROW_ROWS_PER_BATCH)) {
      const rows = lines.map((line) => {
        const [term = '', keyPrefix = ''] = line.split('\n');
        return { datasetId: this.datasetId, term, keyPrefix };
      });
      await this.write((tx) => insertTerms(tx, rows));
    }
  }

  async finish(): Promise<void> {
    const { datasetId } = this;
    for (const cells of chunksOf(this.cells, NARROW_ROWS_PER_BATCH))
      await this.write((tx) =>
        insertCellCounts(
          tx,
          cells.map(([cell, saleCount]) => ({ datasetId, cell, saleCount })),
        ),
      );
    for (const zips of chunksOf(this.zips, NARROW_ROWS_PER_BATCH))
      await this.write((tx) =>
        insertZipCenters(
          tx,
          zips.map(([zip, center]) => ({ datasetId, zip, ...center })),
        ),
      );
  }
}

/** Gathers the index terms of addresses, which come grouped by street. */
export class TermSorter extends DiskSorter {
  private last = { street: '', number: '' };

  addAddress(addressKey: string): void {
    const { street, number } = parseAddressKey(addressKey);
    if (street !== this.last.street) this.addUnder(indexTerms({ street, number: '' }), `${street}|`);
    if (street !== this.last.street || number !== this.last.number)
      this.addUnder(indexTerms({ street, number }), `${street}|${number}|`);
    this.last = { street, number };
  }

  private addUnder(terms: string[], keyPrefix: string): void {
    for (const term of terms) this.add(`${term}\n${keyPrefix}`);
  }
}
