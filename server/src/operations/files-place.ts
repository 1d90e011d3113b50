import { withDirectConnection } from '../infra/database/direct';
import type { DirectConnection } from '../infra/database/direct-connection';
import { AppError } from '../infra/errors';
import { readIfPresent } from '../infra/files/file-store';
import { filesPlaceOf, openFileStore } from '../infra/files/open-file-store';
import type { Settings } from '../infra/settings';

/** A server that looked elsewhere would miss the others' files, and hide its own from them. */
export async function checkFilesPlace(settings: Settings, connection: DirectConnection): Promise<void> {
  const [kept, wanted] = [await connection.filesPlace(), filesPlaceOf(settings)];
  if (kept === undefined || kept === wanted) return;
  throw new AppError(
    'conflict',
    `This database keeps its files in ${kept}, but the settings name ${wanted}. Give every server the same S3 settings. To change the place, take a backup with the old settings and restore it into a new database with the new ones.`,
  );
}

export async function checkFilesReachable(settings: Settings): Promise<void> {
  await readIfPresent(openFileStore(settings), 'none').catch((error: Error) => {
    throw new AppError('conflict', `Could not read ${filesPlaceOf(settings)}: ${error.message || error.name}`);
  });
}

/** The first server on a database settles where its files are kept. */
export async function settleFilesPlace(settings: Settings): Promise<void> {
  if (!settings.DATABASE_URL) return;
  await checkFilesReachable(settings);
  await withDirectConnection(settings, async (connection) => {
    await connection.setFilesPlace(filesPlaceOf(settings));
    await checkFilesPlace(settings, connection);
  });
}
