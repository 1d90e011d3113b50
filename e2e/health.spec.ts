import { join } from 'node:path';
import { runLeadsHere, seedTown } from '@flipwright/server/testing/leads';
import { flipwright } from '../server/src/operations/tests/command';
import { press, see } from './support/actions';
import { checkScreen, expect, test } from './support/fixtures';

test('the health screen says what a new server lacks, and clears once that is done', async ({ server, openAs }) => {
  const page = await openAs(await server.addUser({ role: 'admin' }), '/profile');
  await press(page, 'Server health');
  await see(page, 'Members share only the sample market.');
  await see(page, 'flipwright backup FILE');
  await checkScreen(page, 'health');
  await press(page, 'Import data');
  await expect(page).toHaveURL(/\/data\/import/);

  const { settings } = server.services;
  await seedTown(server);
  await runLeadsHere(server);
  expect(await flipwright(settings, 'backup', join(settings.DATA_DIR, 'today.tar.gz'))).toMatchObject({ code: 0 });
  await page.goto('/staff/health');
  await see(page, 'Last taken');
  await expect(page.getByText(/sample market|flipwright backup|Never/)).toHaveCount(0);
  await checkScreen(page, 'health-well');
});
