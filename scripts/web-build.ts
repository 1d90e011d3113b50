import { execSync } from 'node:child_process';
import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { buildIfStale, ROOT } from './stale';

const OUTPUT = 'app/dist';
const SOURCES = [
  'core/src',
  'app/src',
  'app/public',
  'app/assets',
  'app/app.config.ts',
  'app/metro.config.js',
  'app/babel.config.js',
  'scripts/web-build.ts',
  'package-lock.json',
];

export const EXPO_ENVIRONMENT = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

async function writeServiceWorker(folder: string): Promise<void> {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{js,css,html,woff2,png,ico}'],
    // The default skips paths with node_modules in them, where Expo puts fonts.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 1024 * 1024,
    swDest: join(folder, 'service-worker.js'),
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    inlineWorkboxRuntime: true,
    clientsClaim: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

async function precompress(folder: string): Promise<void> {
  const files = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|css)$/.test(name));
  await Promise.all(
    files.map(async (name) => {
      const bytes = await readFile(join(folder, name));
      await writeFile(
        join(folder, `${name}.br`),
        await promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } }),
      );
      await writeFile(join(folder, `${name}.gz`), await promisify(gzip)(bytes, { level: 9 }));
    }),
  );
}

export function buildWeb(): Promise<void> {
  return buildIfStale(OUTPUT, SOURCES, async () => {
    console.error('Building the web app.');
    execSync('npx expo export --platform web', {
      cwd: join(ROOT, 'app'),
      env: EXPO_ENVIRONMENT,
      stdio: ['ignore', 'pipe', 2],
    });
    await writeServiceWorker(join(ROOT, OUTPUT));
    await precompress(join(ROOT, OUTPUT));
  });
}
