import type { Clock } from '../../infra/clock';
import { packRows } from '../../infra/database/bulk-insert';
import { awaitedLater } from '../../infra/errors';
import type { Addition, NewRow, TableName } from './append';
import type { Appender } from './appenders';

class Gathered {
  rowCount = 0;
  readonly batches: Addition['batches'] = [];
  readonly continuedIds: string[] = [];
  /** Of parcels and addresses. */
  readonly keys = new Set<string | null>();
}

/** Gathers the rows of one transaction while those of the one before are being written. */
export class WriteQueue {
  next = new Gathered();
  private sent = new Gathered();
  private writing = Promise.resolve();

  constructor(
    private readonly appender: Appender,
    private readonly clock: Clock,
    private readonly datasetId: number,
  ) {}

  async add<Name extends TableName>(table: Name, rows: readonly NewRow<Name>[]): Promise<void> {
    if (rows.length === 0) return;
    this.next.batches.push([table, packRows(rows)]);
    if ((this.next.rowCount += rows.length) >= this.appender.rowsPerWrite) await this.send();
  }

  isWaiting(key: string | null): boolean {
    return key !== null && (this.next.keys.has(key) || this.sent.keys.has(key));
  }

  async flush(): Promise<void> {
    if (this.next.rowCount > 0) await this.send();
    await this.writing;
    this.sent = new Gathered();
  }

  async close(): Promise<void> {
    await this.writing.catch(() => undefined);
    await this.appender.close();
  }

  private async send(): Promise<void> {
    await this.writing;
    [this.sent, this.next] = [this.next, new Gathered()];
    const { batches, continuedIds } = this.sent;
    const addition = { datasetId: this.datasetId, now: this.clock.now(), batches, continuedIds };
    this.writing = awaitedLater(this.appender.append(addition));
  }
}
