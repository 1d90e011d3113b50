import { mkdir } from 'node:fs/promises';
import { FEATURES } from './features';
import { Clock } from './infra/clock';
import type { Database } from './infra/database/database';
import { openSqlite } from './infra/database/sqlite';
import { openFileStore } from './infra/files/open-file-store';
import { createLogger, type Logger } from './infra/logger';
import { smtpMailer } from './infra/mail/mailer';
import type { Services } from './infra/services';
import type { Settings } from './infra/settings';

async function openDatabase({ DATABASE_URL, DATA_DIR }: Settings, log: Logger): Promise<Database> {
  if (!DATABASE_URL) return openSqlite(DATA_DIR);
  const { openPostgres } = await import('./infra/database/postgres');
  return openPostgres(DATABASE_URL, log);
}

export async function openServices(settings: Settings, parts: Partial<Services> = {}): Promise<Services> {
  await mkdir(settings.DATA_DIR, { recursive: true, mode: 0o700 });
  const log = parts.log ?? createLogger(settings);
  return {
    settings,
    log,
    db: await openDatabase(settings, log),
    clock: new Clock(),
    files: openFileStore(settings),
    mailer: settings.SMTP_URL ? await smtpMailer(settings.SMTP_URL) : null,
    features: FEATURES,
    ...parts,
  };
}
