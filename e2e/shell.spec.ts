import { checkScreen, expect, test } from './support/fixtures';

test('a link to no page leads back to Analyze', async ({ server, openAs }) => {
  const page = await openAs(await server.addUser(), '/no-such-page');
  await expect(page.getByText('There is no such page')).toBeVisible();
  await checkScreen(page, 'not-found');
  await page.getByRole('button', { name: 'Go to Analyze' }).click();
  await expect(page.getByRole('tab')).toHaveText(['Analyze', 'Leads', 'Loans', 'Profile']);
});

test('a screen first opened offline says so, and opens once the connection is back', async ({ server, openAs }) => {
  const page = await openAs(await server.addUser());
  await expect(page.getByText('Analyze your first address.')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('This needs a connection')).toBeVisible();
  await checkScreen(page, 'not-fetched');
  await page.context().setOffline(false);
  await page.getByRole('button', { name: 'Reload' }).click();
  await expect(page.getByText('Contact details')).toBeVisible();
});
