import { seedAnalyzerMarket } from '@flipwright/server/testing/analyzer-market';
import type { Locator, Page } from '@playwright/test';
import { button, expectFigures, field } from './support/analyzer';
import { expect, test } from './support/fixtures';

const MOST_TABS = 60;

async function tabTo(page: Page, control: Locator) {
  await expect(control).toBeVisible();
  for (let step = 0; step < MOST_TABS; step++) {
    await page.keyboard.press('Tab');
    await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0, { timeout: 1 });
    if (await control.evaluate((element) => element.matches(':focus'))) break;
  }
  await expect(control).toBeFocused();
}

async function activate(page: Page, control: Locator) {
  await tabTo(page, control);
  await expect(control).not.toHaveCSS('outline-style', 'none');
  await page.keyboard.press('Enter');
}

test('a deal is analyzed and saved by keyboard alone', async ({ server, openAs }) => {
  await seedAnalyzerMarket(server);
  const page = await openAs(await server.addUser(), '/profile');
  await expect(page.getByText('Contact details')).toBeVisible();
  await activate(page, page.getByRole('tab', { name: 'Analyze' }));
  await tabTo(page, field(page, 'Address'));
  await page.keyboard.type('7 alder');
  await activate(page, button(page, /7 Alder Way/));

  // 70% of $322,500, less 1,500 sqft at $25.
  await activate(page, button(page, 'Try the 70% rule'));
  await expect(field(page, 'Purchase price')).toHaveValue('188,250');
  await expect(field(page, 'Rehab')).toHaveValue('37,500');
  await expectFigures(page, { profit: '$55,890' });
  await tabTo(page, page.getByRole('checkbox', { name: 'Include 1 Birch Ln' }));
  await page.keyboard.press('Space');
  await expectFigures(page, { arv: '$330,000' });

  await activate(page, button(page, /^Maximum offer/));
  await expect(page.getByRole('dialog').locator(':focus')).toHaveCount(1);
  await page.keyboard.press('Escape');
  await expect(button(page, /^Maximum offer/)).toBeFocused();

  await activate(page, button(page, 'Save deal'));
  await expect(page.getByText('Deal saved.')).toBeVisible();
  await activate(page, button(page, 'Back'));
  await activate(page, button(page, /^7 Alder Way/));
  await activate(page, button(page, 'Back'));
  await expect(button(page, /^7 Alder Way/)).toBeFocused();
});
