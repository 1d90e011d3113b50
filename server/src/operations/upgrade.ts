import { SECOND_MS } from '../infra/clock';
import { withDirectConnection, type DatabasePlace } from '../infra/database/direct';
import { holding, tryLock, type Lock } from '../infra/database/locks';
import { migrate, readMigrations, refuseNewer, type Migrations } from '../infra/database/migrations';
import { AppError } from '../infra/errors';
import type { Settings } from '../infra/settings';
import { backUpBefore } from './backup';

const UPGRADE_TRIES = 10;
const TRY_MS = 300;

export async function versionOf(place: DatabasePlace, migrations: Migrations): Promise<number> {
  const version = await withDirectConnection(place, (connection) => connection.version());
  refuseNewer('database', version, migrations);
  return version;
}

export async function shareUse(place: DatabasePlace): Promise<Lock> {
  for (let hasSaid = false; ; hasSaid = true) {
    const lock = await tryLock(place, 'use', 'shared', 5 * SECOND_MS);
    if (lock) return lock;
    if (!hasSaid) console.error('Waiting for an upgrade, restore or move to finish.');
  }
}

export async function useAlone<T>(place: DatabasePlace, work: () => Promise<T>): Promise<T> {
  const lock = await tryLock(place, 'use', 'alone', SECOND_MS);
  if (!lock)
    throw new AppError(
      'conflict',
      'A server or another command is using this data. Stop it first. Nothing was changed.',
    );
  return holding(lock, work);
}

async function upgrade(settings: Settings, migrations: Migrations): Promise<void> {
  const version = await versionOf(settings, migrations);
  if (version > 0 && version < migrations.length) await backUpBefore(settings, 'upgrade');
  await migrate(settings, migrations);
}

/** Brings the data up to this version. While the lock is held, nothing else can upgrade, replace or move it. */
export async function openForUse(settings: Settings, migrations = readMigrations(settings)): Promise<Lock> {
  for (let tries = 0; tries < UPGRADE_TRIES; tries++) {
    const shared = await shareUse(settings);
    let isCurrent = false;
    try {
      isCurrent = (await versionOf(settings, migrations)) === migrations.length;
      if (isCurrent) return shared;
    } finally {
      if (!isCurrent) await shared.release();
    }
    // Of several that start at once, one upgrades, and the others find it done on their next try.
    const alone = await tryLock(settings, 'use', 'alone', TRY_MS);
    if (alone) await holding(alone, () => upgrade(settings, migrations));
  }
  throw new AppError('conflict', 'This data needs an upgrade, but an older version is using it. Stop that one first.');
}
