import { formatCount } from '@flipwright/core/money';
import type { Command } from 'commander';
import { audit } from '../infra/audit';
import { holding } from '../infra/database/locks';
import { readMigrations } from '../infra/database/migrations';
import { asAppError } from '../infra/errors';
import type { WithServices } from '../infra/feature';
import { filesPlaceOf } from '../infra/files/open-file-store';
import { readSettings } from '../infra/settings';
import { writeBackup } from './backup';
import { BACKUP_TAKEN } from './health';
import { moveToPostgres } from './move';
import type { Tally } from './pieces';
import { requireData } from './require-data';
import { shareUse } from './upgrade';

interface Options {
  force?: boolean;
  check?: boolean;
}

const REPLACES_DATA = 'replace the data that is there, after backing it up';
const describe = ({ rows, files }: Tally): string => `${formatCount(rows, 'row')} and ${formatCount(files, 'file')}`;

async function backUp(withServices: WithServices, path: string, options: Options): Promise<void> {
  const settings = readSettings(process.env);
  const { isCurrent } = await requireData(settings);
  const tally = await holding(await shareUse(settings), () => writeBackup(settings, path, options));
  console.log(`Backed up ${describe(tally)} to ${path}. It holds the server's keys, so keep it private.`);
  // Taking a backup never upgrades the data, and a backup of a full disk is still a good one.
  if (!isCurrent) return;
  const entry = { actorId: null, action: BACKUP_TAKEN, subjectId: null, details: { ...tally } };
  await withServices((services) => services.db.transaction((tx) => audit(services, tx, entry))).catch(
    (error: unknown) =>
      console.error(`The backup is good, but the health screen will not show it. ${asAppError(error).message}`),
  );
}

async function restore(path: string, options: Options): Promise<void> {
  const settings = readSettings(process.env);
  const { restoreBackup, verifyBackup } = await import('./restore');
  const summary = await (options.check
    ? verifyBackup(path, readMigrations(settings))
    : restoreBackup(settings, path, options));
  console.log(`${options.check ? 'The backup is sound:' : 'Restored'} ${describe(summary)}, as of ${summary.takenAt}.`);
}

async function move(options: Options): Promise<void> {
  const settings = readSettings(process.env);
  const tally = await moveToPostgres(settings, options);
  console.log(`Moved ${describe(tally)} to PostgreSQL, with the files in ${filesPlaceOf(settings)}.`);
  console.log(`Start every server with these settings. The old copy is still in ${settings.DATA_DIR}.`);
}

export function addOperationsCommands(program: Command, withServices: WithServices): void {
  program
    .command('backup <file>')
    .description('copy the database, files and keys to one file; the server can keep running')
    .option('--force', 'replace the file if it exists')
    .action((path: string, options: Options) => backUp(withServices, path, options));
  program
    .command('restore <file>')
    .description('verify a backup and load it; stop every server first')
    .option('--check', 'only verify it')
    .option('--force', REPLACES_DATA)
    .action(restore);
  program
    .command('move-to-postgres')
    .description('copy the SQLite install in DATA_DIR to DATABASE_URL and the bucket; stop the server first')
    .option('--force', REPLACES_DATA)
    .action(move);
}
