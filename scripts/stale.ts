import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

function filesUnder(path: string): string[] {
  if (!existsSync(path)) return [];
  return statSync(path).isFile() ? [path] : readdirSync(path).flatMap((name) => filesUnder(join(path, name)));
}

/** Runs `build` unless `outputFolder` was made from the sources as they are now. Paths are from the project's root. */
export async function buildIfStale(outputFolder: string, sources: string[], build: () => Promise<void>): Promise<void> {
  const hash = createHash('sha256');
  for (const file of sources.flatMap((source) => filesUnder(join(ROOT, source))))
    hash.update(file).update(readFileSync(file));
  const fingerprint = hash.digest('hex');
  const stamp = join(ROOT, outputFolder, '.built-from');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === fingerprint) return;
  await build();
  writeFileSync(stamp, fingerprint);
}
