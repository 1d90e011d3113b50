import type { HomeRecord } from '@flipwright/core/properties';
import { awaitedLater } from '../../infra/errors';
import { openHelperThread } from '../../infra/jobs/helper-thread';
import { SPOOL_WORKER_BUNDLE } from '../../paths';
import { ROWS_WORTH_A_THREAD } from './appenders';
import { unpack, type KeyedRecord } from './packed-record';
import { entryOf, SpoolFile, type SpoolEntry } from './spool-file';

const ROWS_PER_CALL = 2000;

/** A `SpoolFile`, here or on a thread. */
interface Holder {
  add(entries: SpoolEntry[]): Promise<void> | void;
  fingerprint(): Promise<string> | string;
  take(count: number): Promise<string[]> | string[];
  close(): Promise<void> | void;
}

async function holderOnThread(): Promise<Holder> {
  const { call, close } = await openHelperThread(SPOOL_WORKER_BUNDLE);
  return {
    add: (entries) => call('add', entries),
    fingerprint: () => call('fingerprint'),
    take: (count) => call('take', count),
    close,
  };
}

/**
 * Holds a whole file before any of it is stored, so that a file that fails halfway has written nothing. It gives the
 * rows back by city and street, which touches far fewer index pages than the file's own order.
 */
export class Spool {
  rowCount = 0;
  private waiting: SpoolEntry[] = [];
  private holder: Holder | undefined;
  private adding = Promise.resolve();

  async add(records: readonly HomeRecord[]): Promise<void> {
    for (const record of records) this.waiting.push(entryOf(record));
    this.rowCount += records.length;
    if (this.rowCount >= ROWS_WORTH_A_THREAD && this.waiting.length >= ROWS_PER_CALL) await this.handOver();
  }

  /** Ends the adding. It is the same for the same records, whatever the file's name or format. */
  async fingerprint(): Promise<string> {
    const holder = await this.handOver();
    await this.adding;
    return holder.fingerprint();
  }

  /** The rows of one address stay in one batch, so that an ambiguous address is seen as such. */
  async *batches(size: number): AsyncGenerator<KeyedRecord[]> {
    let batch: KeyedRecord[] = [];
    for await (const packedRecords of this.sorted())
      for (const packed of packedRecords) {
        const record = unpack(packed);
        const isSameAddress = record.addressKey !== null && record.addressKey === batch.at(-1)?.addressKey;
        if (batch.length >= (isSameAddress ? 4 * size : size)) {
          yield batch;
          batch = [];
        }
        batch.push(record);
      }
    if (batch.length > 0) yield batch;
  }

  async close(): Promise<void> {
    await this.holder?.close();
  }

  /** The next rows are read while the holder takes these. */
  private async handOver(): Promise<Holder> {
    this.holder ??= this.rowCount >= ROWS_WORTH_A_THREAD ? await holderOnThread() : new SpoolFile();
    await this.adding;
    this.adding = awaitedLater(this.holder.add(this.waiting.splice(0)));
    return this.holder;
  }

  private async *sorted(): AsyncGenerator<string[]> {
    const take = (): Promise<string[]> => awaitedLater(this.holder?.take(ROWS_PER_CALL) ?? []);
    for (let next = take(); ;) {
      const packedRecords = await next;
      if (packedRecords.length === 0) return;
      next = take();
      yield packedRecords;
    }
  }
}
