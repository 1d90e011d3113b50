import { build, type BuildOptions } from 'esbuild';
import serverPackage from '../server/package.json';
import { buildIfStale, ROOT } from './stale';

export const SERVER_BUNDLE: BuildOptions = {
  absWorkingDir: ROOT,
  entryPoints: { cli: 'server/src/cli/main.ts', worker: 'server/src/worker.ts' },
  outdir: 'server/dist',
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  external: Object.keys(serverPackage.dependencies).filter((name) => name !== '@flipwright/core'),
  logLevel: 'warning',
};

export function buildServer(): Promise<void> {
  const sources = ['core/src', 'server/src', 'scripts/server-bundle.ts', 'package-lock.json'];
  return buildIfStale('server/dist', sources, async () => void (await build(SERVER_BUNDLE)));
}

// Vitest calls this before the tests, whose worker threads run the bundle.
export const setup = buildServer;
