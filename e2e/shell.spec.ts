import { checkScreen, expect, test } from './support/fixtures';

test('a link to no page leads back to Analyze', async ({ server, openAs }) => {
  const page = await openAs(await server.addUser(), '/no-such-page');
  await expect(page.getByText('There is no such page')).toBeVisible();
  await checkScreen(page, 'not-found');
  await page.getByRole('button', { name: 'Go to Analyze' }).click();
  await expect(page.getByRole('tab')).toHaveText(['Analyze', 'Leads', 'Loans', 'Profile']);
});
