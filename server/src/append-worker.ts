import { statSync } from 'node:fs';
import { workerData } from 'piscina';
import { openSqlite } from './infra/database/sqlite';
import { sqliteFile } from './infra/database/sqlite-file';
import { awaitedLater } from './infra/errors';
import { openHelperThread } from './infra/jobs/helper-thread';
import { resultOf, type WorkResult } from './infra/jobs/work-result';
import { CHECKPOINT_WORKER_BUNDLE } from './paths';
import { append, type Addition } from './properties/store/append';

const LONG_LOG_BYTES = 160_000_000;

const dataFolder = workerData as string;
const file = sqliteFile(dataFolder);
const db = openSqlite(dataFolder, [
  // These rows are unseen until another connection's write publishes them, and that write syncs all before it.
  'synchronous = NORMAL',
  'wal_autocheckpoint = 0',
  `journal_size_limit = ${LONG_LOG_BYTES}`,
]);
const checkpointer = await openHelperThread(CHECKPOINT_WORKER_BUNDLE, file);
let version = db.othersVersion();

/** Tells whether another connection has written since the addition before. */
export function appendAddition(addition: Addition): Promise<WorkResult<boolean>> {
  return resultOf(async () => {
    await append(db, addition);
    const copying = awaitedLater(checkpointer.call('checkpoint'));
    // The log starts over only when a write finds all of it copied.
    if (statSync(`${file}-wal`).size > LONG_LOG_BYTES) await copying;
    const versionBefore = version;
    version = db.othersVersion();
    return version !== versionBefore;
  });
}
