// The command line in a checkout: installs and builds what is missing, then becomes the built program.
import './install.mjs';
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const build = fileURLToPath(new URL('build.ts', import.meta.url));
execFileSync(process.execPath, ['--import', 'tsx', build, process.argv[2] ?? 'help'], { stdio: ['ignore', 2, 2] });
await import('../server/dist/cli.js');
