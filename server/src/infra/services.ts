import type { Clock } from './clock';
import type { Database } from './database/database';
import type { FileStore } from './files/file-store';
import type { Logger } from './logger';
import type { Mailer } from './mail/mailer';
import type { Settings } from './settings';

/** The parts that the product is built from. Tests pass in their own. `feature.ts` adds `features`. */
export interface Services {
  settings: Settings;
  db: Database;
  clock: Clock;
  log: Logger;
  files: FileStore;
  /** Null on a server with no mail relay. */
  mailer: Mailer | null;
}
