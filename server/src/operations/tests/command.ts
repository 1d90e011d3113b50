import { execFile } from 'node:child_process';
import { dirname, join } from 'node:path';
import type { Settings } from '../../infra/settings';
import { WORKER_BUNDLE } from '../../paths';

export const CLI = join(dirname(WORKER_BUNDLE), 'cli.js');

export function environmentOf(settings: Partial<Settings>): Record<string, string> {
  const storage = Object.entries(settings).filter(([name, value]) => value && /^(DATA|S3_)/.test(name));
  return { ...Object.fromEntries(storage), PORT: '0', LOG_LEVEL: 'error' };
}

/** Runs the built command line on the storage that the settings name. */
export function flipwright(settings: Partial<Settings>, ...words: string[]) {
  return new Promise<{ code: unknown; stdout: string; stderr: string }>((resolve) =>
    execFile(process.execPath, [CLI, ...words], { env: environmentOf(settings) }, (error, stdout, stderr) =>
      resolve({ code: error ? error.code : 0, stdout, stderr }),
    ),
  );
}
