import { networkInterfaces } from 'node:os';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { context } from 'esbuild';
import { readSettings } from '../server/src/infra/settings';
import { SERVER_BUNDLE } from './server-bundle';
import { ROOT } from './stale';
import { EXPO_ENVIRONMENT } from './web-build';

const WEB_PORT = 8081;
const { PORT, HOST } = readSettings({ HOST: '0.0.0.0', ...process.env });
const lanAddress = Object.values(networkInterfaces())
  .flat()
  .find((each) => each?.family === 'IPv4' && !each.internal)?.address;
const host = HOST === '0.0.0.0' ? (lanAddress ?? 'localhost') : HOST;

const bundler = await context(SERVER_BUNDLE);
await bundler.rebuild();
await bundler.watch();

console.log(`The API is at http://${host}:${PORT}, for this computer and for phones on its network.`);
const server = spawn(process.execPath, ['--watch', '--watch-preserve-output', 'server/dist/cli.js', 'serve'], {
  cwd: ROOT,
  env: { PUBLIC_URL: `http://${host}:${WEB_PORT}`, ...process.env, HOST },
  stdio: ['ignore', 'inherit', 'inherit'],
});
// Metro's cache would keep an earlier server address.
const metro = spawn(
  process.execPath,
  [join(ROOT, 'node_modules/expo/bin/cli'), 'start', '--clear', '--port', String(WEB_PORT)],
  {
    cwd: join(ROOT, 'app'),
    env: { ...EXPO_ENVIRONMENT, APP_VARIANT: 'development', EXPO_PUBLIC_SERVER_URL: `http://${host}:${PORT}` },
    stdio: 'inherit',
  },
);

await Promise.race([once(server, 'exit'), once(metro, 'exit'), once(process, 'SIGINT'), once(process, 'SIGTERM')]);
server.kill();
metro.kill();
await bundler.dispose();
