import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { findChromium } from './chromium';
import { ROOT } from './stale';

// An argument selects tests by name, in every runner.
const [namePattern] = process.argv.slice(2);
const named = (option: string): string => (namePattern ? `${option} "${namePattern}"` : '');

function passes(title: string, command: string, folder = '.'): boolean {
  console.log(`\n=== ${title}\n`);
  return spawnSync(command, { cwd: join(ROOT, folder), shell: true, stdio: 'inherit' }).status === 0;
}

function browserJourneysPass(): boolean {
  if (findChromium()) return passes('Browser journeys', `playwright test ${named('--grep')}`);
  console.log('\nThe browser journeys were NOT run: no Chrome or Chromium was found. Install one, or set CHROME_PATH.');
  return !process.env.CI;
}

const verbosity = namePattern ? '--verbose' : '';
const outcomes = {
  'rules and server': passes('Rules and server', `vitest run ${named('--testNamePattern')}`),
  'iOS and Android presets': passes(
    'The app under the iOS and Android presets',
    `jest ${verbosity} ${named('--testNamePattern')}`,
    'app',
  ),
  'browser journeys': browserJourneysPass(),
};
const failed = Object.entries(outcomes).flatMap(([name, passed]) => (passed ? [] : [name]));
console.log(failed.length === 0 ? '\nAll the tests that ran passed.' : `\nFailed: ${failed.join(', ')}.`);
process.exitCode = failed.length === 0 ? 0 : 1;
