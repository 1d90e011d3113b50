import { createHash } from 'node:crypto';
import { homeKeys, type HomeKeys, type HomeRecord } from '@flipwright/core/properties';
import SqliteConnection from 'better-sqlite3';

export type KeyedRecord = HomeRecord & HomeKeys;

/** Arrays are half the size of objects, and do not depend on the order in which a reader set the fields. */
export function pack(record: HomeRecord, { parcelKey, addressKey }: HomeKeys): string {
  const {
    address,
    city,
    state,
    zip,
    lat,
    lng,
    beds,
    baths,
    sqft,
    lotSqft,
    yearBuilt,
    homeType,
    source,
    sale,
    listing,
  } = record;
  // prettier-ignore
  return JSON.stringify([
    parcelKey, addressKey, address, city, state, zip, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, source,
    sale && [sale.price, sale.date, sale.isNonMarket],
    listing && [listing.price, listing.status, listing.listedOn, listing.originalPrice],
  ]);
}

function unpack(packed: string): KeyedRecord {
  // prettier-ignore
  const [
    parcelKey, addressKey, address, city, state, zip, lat, lng, beds, baths, sqft, lotSqft, yearBuilt, homeType, source,
    sale, listing,
  ] = JSON.parse(packed);
  // prettier-ignore
  return {
    parcelId: parcelKey, parcelKey, addressKey, address, city, state, zip, lat, lng, beds, baths, sqft, lotSqft,
    yearBuilt, homeType, source,
    sale: sale && { price: sale[0], date: sale[1], isNonMarket: sale[2] },
    listing: listing && { price: listing[0], status: listing[1], listedOn: listing[2], originalPrice: listing[3] },
  };
}

/**
 * Sorts lines of text on disk, in a nameless file that goes when it is closed or the process dies. Rows that reach
 * the database in order touch far fewer index pages, and memory stays flat.
 */
export class DiskSorter {
  private readonly file = new SqliteConnection('');
  private readonly insert: SqliteConnection.Statement<[string]>;

  constructor() {
    this.file.exec('pragma journal_mode = off; pragma temp_store = file; create table lines (line text); begin');
    this.insert = this.file.prepare('insert into lines values (?)');
  }

  add(line: string): void {
    this.insert.run(line);
  }

  /** Equal lines come once. */
  *sorted(): Generator<string> {
    let last: string | undefined;
    for (const line of this.file.prepare<[], string>('select line from lines order by line').pluck().iterate()) {
      if (line !== last) yield line;
      last = line;
    }
  }

  close(): void {
    this.file.close();
  }
}

/** Holds a whole file before any of it is stored, so that a file that fails halfway has written nothing. */
export class Spool {
  private readonly sorter = new DiskSorter();
  private readonly hash = createHash('sha256');

  add(record: HomeRecord): void {
    const keys = homeKeys(record);
    const order = `${record.state} ${record.city?.toLowerCase()}\t${keys.addressKey}`;
    const line = `${order}\n${pack(record, keys)}`;
    this.hash.update(line);
    this.sorter.add(line);
  }

  /** The same for the same records, whatever the file's name or format. */
  fingerprint(): string {
    return this.hash.copy().digest('hex');
  }

  /** By city and street. The rows of one address stay in one batch, so that an ambiguous address is seen as such. */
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
