import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { WORKER_BUNDLE } from '../../paths';
import { scratchStorage } from '../../testing/scratch-storage';
import { fixture, fixturePath } from './fixtures';

async function commandLine() {
  const { environment, remove } = await scratchStorage();
  onTestFinished(remove);
  const cli = join(WORKER_BUNDLE, '../cli.js');
  const run = (...args: string[]) =>
    spawnSync(process.execPath, [cli, ...args], { env: { ...process.env, ...environment }, encoding: 'utf8' });
  return { run, folder: environment.DATA_DIR, json: (...args: string[]) => JSON.parse(run(...args, '--json').stdout) };
}

test('import counts the rows of its files, gives each skipped line its reason, and changes nothing the second time', async () => {
  const { json } = await commandLine();
  const files = ['redfin-sold.csv', 'homeharvest.csv'].map(fixturePath);
  const first = json('import', ...files);
  expect(first).toMatchObject({
    rows: 13,
    sales: 7,
    listings: 1,
    underContract: 1,
    files: [{ unchanged: false }, { unchanged: false }],
  });
  expect(first.skipped).toMatchObject([
    { line: 8, reason: 'not a home: 5 or more units' },
    { line: 9 },
    { line: 6 },
    { line: 7 },
  ]);
  expect(json('import', ...files)).toMatchObject({
    rows: 13,
    sales: 7,
    files: [{ unchanged: true }, { unchanged: true }],
  });
  expect(json('datasets', '--remove', String(first.files[0].datasetId)).datasets).toMatchObject([
    { name: 'homeharvest.csv' },
  ]);
});

test('a dry run, a file with no place and a file that breaks off store nothing', async () => {
  const { run, json, folder } = await commandLine();
  const dryRun = run(
    'import',
    '--dry-run',
    '--place',
    'Tarnwick, MA',
    '--map',
    'beds=,yearBuilt=Units',
    fixturePath('county-sales.csv'),
  );
  expect(dryRun.stdout).toMatch(
    /would import 4 sales[^]*no column for beds, latitude, or longitude[^]*yearBuilt="Units"/,
  );
  expect(dryRun.stderr).toMatch(/county-sales.csv: \d+%/);

  const broken = join(folder, 'broken.csv');
  writeFileSync(broken, `${fixture('redfin-sold.csv').repeat(100)}"`);
  const refused = run('import', fixturePath('county-sales.csv'), broken, 'nowhere.csv');
  expect(refused.status).toBe(1);
  expect(refused.stderr).toMatch(/Add --place[^]*From line 901 on[^]*There is no file at nowhere.csv/);
  expect(json('datasets').datasets).toEqual([]);
});
