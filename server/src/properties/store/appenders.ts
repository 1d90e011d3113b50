import { DIALECT } from '../../infra/database/dialect';
import { openHelperThread } from '../../infra/jobs/helper-thread';
import type { Services } from '../../infra/services';
import { APPEND_WORKER_BUNDLE } from '../../paths';
import { append, TABLES, type Addition, type TableName } from './append';

export const ROWS_WORTH_A_THREAD = 30_000;
/** Other writers wait for as long as a transaction takes: about 20 ms for the first, and 300 ms for the second. */
const ROWS_PER_WRITE = { amongOthers: 500, alone: 10_000 };
const ALONE_AFTER_MS = 10_000;

export interface Appender {
  readonly rowsPerWrite: number;
  append(addition: Addition): Promise<void>;
  close(): Promise<void>;
}

/** SQLite writes on the thread that calls it. With one of its own, the next rows are prepared meanwhile. */
async function threadAppender({ settings }: Services): Promise<Appender> {
  const thread = await openHelperThread(APPEND_WORKER_BUNDLE, settings.DATA_DIR);
  let othersWroteAt = -Infinity;
  return {
    get rowsPerWrite() {
      return ROWS_PER_WRITE[performance.now() - othersWroteAt > ALONE_AFTER_MS ? 'alone' : 'amongOthers'];
    },
    async append(addition) {
      const haveOthersWritten = await thread.call<boolean>('appendAddition', addition);
      if (haveOthersWritten) othersWroteAt = performance.now();
    },
    close: thread.close,
  };
}

/** PostgreSQL would scan the whole table for each batch's homes until it next looked at the table by itself. */
function directAppender({ db }: Services): Appender {
  const batchCounts = new Map<TableName, number>();
  return {
    rowsPerWrite: ROWS_PER_WRITE.amongOthers,
    async append(addition) {
      await append(db, addition);
      for (const [table] of addition.batches) {
        const count = (batchCounts.get(table) ?? 0) + 1;
        batchCounts.set(table, count);
        const hasDoubled = count > 1 && Number.isInteger(Math.log2(count));
        if (hasDoubled) await db.noteGrowth(TABLES[table]);
      }
    },
    close: async () => undefined,
  };
}

export async function openAppender(services: Services, rowCount: number): Promise<Appender> {
  return DIALECT === 'sqlite' && rowCount >= ROWS_WORTH_A_THREAD ? threadAppender(services) : directAppender(services);
}
