import { join } from 'node:path';

export const SQLITE_FILE_NAME = 'flipwright.db';
export const sqliteFile = (dataFolder: string): string => join(dataFolder, SQLITE_FILE_NAME);
