import { createHash } from 'node:crypto';
import { homeKeys, type HomeRecord } from '@flipwright/core/properties';
import { DiskSorter } from './disk-sorter';
import { pack, unpack, type KeyedRecord } from './packed-record';

/**
 * Holds a whole file before any of it is stored, so that a file that fails halfway has written nothing. It gives the
 * rows back by city and street, which touches far fewer index pages than the file's own order.
 */
export class Spool {
  rowCount = 0;
  private readonly sorter = new DiskSorter();
  private readonly hash = createHash('sha256');

  add(record: HomeRecord): void {
    const keys = homeKeys(record);
    const line = `${record.state} ${record.city?.toLowerCase()}\t${keys.addressKey}\n${pack(record, keys)}`;
    this.rowCount++;
    this.hash.update(line);
    this.sorter.add(line);
  }

  /** The same for the same records, whatever the file's name or format. */
  fingerprint(): string {
    return this.hash.copy().digest('hex');
  }

  /** The rows of one address stay in one batch, so that an ambiguous address is seen as such. */
  *batches(size: number): Generator<KeyedRecord[]> {
    let batch: KeyedRecord[] = [];
    for (const line of this.sorter.sorted()) {
      const record = unpack(line.slice(line.lastIndexOf('\n') + 1));
      const isSameAddress = record.addressKey !== null && record.addressKey === batch.at(-1)?.addressKey;
      if (batch.length >= (isSameAddress ? 4 * size : size)) {
        yield batch;
        batch = [];
      }
      batch.push(record);
    }
    if (batch.length > 0) yield batch;
  }

  close(): void {
    this.sorter.close();
  }
}
