import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { promisify } from 'node:util';
import { button, expectFigures, field, fillIn } from './support/analyzer';
import { checkScreen, expect, test } from './support/fixtures';

const MILWAUKEE = '../shared/data/markets/milwaukee.csv';

test('the app and the command line value a real Milwaukee house alike', async ({ server, openAs }) => {
  test.skip(!existsSync(MILWAUKEE), 'needs the real sales, which are not part of the project');
  const env = { ...process.env, DATA_DIR: server.services.settings.DATA_DIR };
  const flipwright = async (...args: string[]) =>
    (await promisify(execFile)('node', ['server/dist/cli.js', ...args], { env })).stdout;
  await flipwright('import', MILWAUKEE);
  const analysis = JSON.parse(await flipwright('analyze', '3209 south 55th', '--json'));
  expect(analysis).toMatchObject({ arv: 247_955, asOf: '2022-12-30', comps: { length: 95 } });

  const page = await openAs(await server.addUser());
  await field(page, 'Address').pressSequentially('3209 south 55th');
  await button(page, /^3209 S 55TH ST/).click();
  await expectFigures(page, { arv: '$247,955' });
  await expect(page.getByRole('heading', { name: '95 comps' })).toBeVisible();
  await expect(page.getByText('Best', { exact: true })).toHaveCount(3);
  await expect(page.getByText('As of Dec 30, 2022').first()).toBeVisible();
  await fillIn(page, { 'Purchase price': '150k', Rehab: '35k' });
  await expect(button(page, 'Use as ARV')).toBeVisible({ timeout: 90_000 });
  await checkScreen(page, 'analyzer-milwaukee');
});
