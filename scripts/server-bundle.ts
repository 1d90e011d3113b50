import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { build, type BuildOptions } from 'esbuild';
import { dependencies } from '../package.json';
import { buildIfStale, ROOT } from './stale';

export const SERVER_BUNDLE: BuildOptions = {
  absWorkingDir: ROOT,
  entryPoints: {
    cli: 'server/src/cli/main.ts',
    worker: 'server/src/worker.ts',
    'append-worker': 'server/src/append-worker.ts',
    'checkpoint-worker': 'server/src/checkpoint-worker.ts',
    'spool-worker': 'server/src/spool-worker.ts',
    'csv-worker': 'server/src/csv-worker.ts',
    'pdf-worker': 'server/src/pdf-worker.ts',
  },
  outdir: 'server/dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // What the installed package depends on has native code or data files. The rest starts faster bundled.
  external: Object.keys(dependencies),
  banner: {
    js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
  },
  logLevel: 'warning',
};

export function buildServer(): Promise<void> {
  const sources = ['core/src', 'server/src', 'scripts/server-bundle.ts', 'package-lock.json'];
  return buildIfStale('server/dist', sources, async () => {
    const { metafile } = await build({ ...SERVER_BUNDLE, metafile: true });
    // Only afterwards, as a development server may be running from this folder.
    const files = (await readdir(join(ROOT, 'server/dist'))).map((name) => `server/dist/${name}`);
    for (const file of files.filter((each) => !(each in metafile.outputs))) await rm(join(ROOT, file), { force: true });
  });
}

// Vitest calls this before the tests, whose worker threads run the bundle.
export const setup = buildServer;
