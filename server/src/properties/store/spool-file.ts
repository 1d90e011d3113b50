import { createHash } from 'node:crypto';
import { homeKeys, type HomeRecord } from '@flipwright/core/properties';
import { DiskSorter } from './disk-sorter';
import { packFacts, withKeys } from './packed-record';

/** Only text, which is quick to hand to a thread. */
export type SpoolEntry = [place: string, parcelId: string | null, address: string, facts: string];

export function entryOf(record: HomeRecord): SpoolEntry {
  return [`${record.state} ${record.city?.toLowerCase()}`, record.parcelId, record.address, packFacts(record)];
}

/** Takes all of a file's entries, and then gives them back as packed records, by city and street. */
export class SpoolFile {
  private readonly sorter = new DiskSorter();
  private readonly hash = createHash('sha256');
  private lines: Generator<string> | undefined;

  add(entries: readonly SpoolEntry[]): void {
    const lines = entries.map(([place, parcelId, address, facts]) => {
      const keys = homeKeys({ parcelId, address });
      return `${place}\t${keys.addressKey}\n${withKeys(keys, facts)}`;
    });
    this.hash.update(lines.join(''));
    for (const line of lines) this.sorter.add(line);
  }

  fingerprint(): string {
    return this.hash.copy().digest('hex');
  }

  /** None are left when it gives none. */
  take(count: number): string[] {
    this.lines ??= this.sorter.sorted();
    const packed: string[] = [];
    while (packed.length < count) {
      const { done, value: line } = this.lines.next();
      if (done) break;
      packed.push(line.slice(line.lastIndexOf('\n') + 1));
    }
    return packed;
  }

  close(): void {
    this.lines?.return(undefined);
    this.sorter.close();
  }
}
