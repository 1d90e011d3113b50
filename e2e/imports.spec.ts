import type { Page } from '@playwright/test';
import { button } from './support/analyzer';
import { checkScreen, expect, test } from './support/fixtures';
import { chooseFile, FIXTURES } from './support/imports';

const press = (page: Page, name: string | RegExp) => button(page, name).click();
const csv = (name: string, text: string) => ({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });

test('a member previews, imports and removes a Redfin download', async ({ server, openAs }) => {
  const page = await openAs(await server.addUser(), '/data');
  await expect(page.getByText('Bring your own market')).toBeVisible();
  await checkScreen(page, 'data-empty');
  await press(page, 'Import a file');
  await expect(page.getByText('Where to get one')).toBeVisible();
  await checkScreen(page, 'import-choose');

  await chooseFile(page, `${FIXTURES}/redfin-sold.csv`);
  await press(page, /^Why rows are skipped/);
  await expect(page.getByText('Not a home: 5 or more units')).toBeVisible();
  await expect(page.getByText('Feb 9, 2026 – May 21, 2026')).toBeVisible();
  await checkScreen(page, 'import-preview');
  await press(page, 'Import');
  await expect(page.getByText('Imported 4 sales')).toBeVisible();
  await checkScreen(page, 'import-done');

  await press(page, 'Back');
  await expect(page.getByText('Only yours')).toBeVisible();
  await checkScreen(page, 'data');
  await press(page, /^redfin-sold.csv/);
  await checkScreen(page, 'dataset');
  await press(page, 'Remove dataset');
  await press(page, 'Remove');
  await expect(page.getByText('Bring your own market')).toBeVisible();
});

test('a file with unknown columns, ambiguous dates and no place is asked about, through a reload', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.addUser({ role: 'admin' }), '/data/import');
  await chooseFile(page, csv('page.csv', '<html>'));
  await expect(page.getByText('This is a web page or XML')).toBeVisible();
  await press(page, 'Choose another file');

  await chooseFile(page, csv('deeds.csv', 'Where;Paid;When\n5 Quill Ct;300000;3/4/2024\n'));
  await press(page, 'Match columns');
  for (const [field, column] of Object.entries({ Address: 'Where', 'Sale price': 'Paid', 'Sale date': 'When' })) {
    await press(page, `${field}: Not in this file`);
    await press(page, new RegExp(`^${column} `));
  }
  await checkScreen(page, 'import-columns');
  await press(page, 'Use these columns');
  await expect(page.getByText('could be Mar 4, 2024 or Apr 3, 2024')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import for everyone' })).toBeDisabled();
  await page.reload();
  await page.getByRole('radio', { name: 'Day first' }).click();
  await page.getByLabel('City or county, and state').fill('Tarnwick, AZ');
  await checkScreen(page, 'import-questions');
  await press(page, 'Use this place');
  await expect(page.getByText('5 Quill Ct, Tarnwick AZ')).toBeVisible();
  await expect(page.getByText('Sold Apr 3, 2024')).toBeVisible();
  await press(page, 'Import for everyone');
  await expect(page.getByText('Everyone can now find these homes.')).toBeVisible();
});
