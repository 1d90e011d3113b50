import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

export const SQLITE_FILE_NAME = 'flipwright.db';
export const sqliteFile = (dataFolder: string): string => join(dataFolder, SQLITE_FILE_NAME);

/** SQLite would make the file, which holds the server's keys, readable by every user of the machine. */
export function privateSqliteFile(dataFolder: string): string {
  const file = sqliteFile(dataFolder);
  if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 });
  return file;
}
