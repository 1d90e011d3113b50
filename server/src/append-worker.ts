import { workerData } from 'piscina';
import { openSqlite } from './infra/database/sqlite';
import { resultOf } from './infra/jobs/work-result';
import { append, type Addition } from './properties/store/append';
import type { AppendReply } from './properties/store/appenders';

const db = openSqlite(workerData as string);
let version = db.othersVersion();

export default function appendInThread(addition: Addition): Promise<AppendReply> {
  return resultOf(async () => {
    await append(db, addition);
    const versionBefore = version;
    version = db.othersVersion();
    return version !== versionBefore;
  });
}
