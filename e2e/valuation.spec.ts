import { API_ROOT } from '@flipwright/core/api/endpoint';
import { getEstimate } from '@flipwright/core/api/valuation';
import { home, neighbors, seedMarket } from '@flipwright/server/testing/market';
import { seedValuedTown } from '@flipwright/server/testing/valuation';
import type { Locator } from '@playwright/test';
import { checkScreen, expect, test } from './support/fixtures';

const dollarsIn = async (figure: Locator) =>
  Number((await figure.innerText()).replace('−', '-').replace(/[^\d-]/g, ''));

test('an investor weighs the second opinion, plans a bath, and uses it as the ARV', async ({ server, openAs }) => {
  const propertyId = await seedValuedTown(server, { flipShare: 0.4 });
  const page = await openAs(await server.addUser(), `/analyzer?propertyId=${encodeURIComponent(propertyId)}`);
  const button = (name: string | RegExp) => page.getByRole('button', { name });
  const renovated = page.getByTestId('renovated-value');
  await expect(button(/How wrong it has been here.*Typically \d/)).toBeVisible({ timeout: 40_000 });
  const [asIs, before] = [await dollarsIn(page.getByTestId('as-is-value')), await dollarsIn(renovated)];
  expect(before).toBeGreaterThan(1.1 * asIs);

  let estimatesAsked = 0;
  page.on('request', (request) => (estimatesAsked += Number(request.url().endsWith(API_ROOT + getEstimate.path))));
  await page.getByRole('textbox', { name: 'Purchase price' }).pressSequentially('200000');
  await expect.poll(() => dollarsIn(page.getByTestId('profit-at-value'))).toBe(Math.round(0.92 * before) - 216_000);
  expect(await dollarsIn(page.getByTestId('profit-at-low'))).toBeLessThan(
    await dollarsIn(page.getByTestId('profit-at-high')),
  );
  expect(estimatesAsked).toBe(0);
  await button('Use as ARV').scrollIntoViewIfNeeded();
  await checkScreen(page, 'second-opinion');

  await page.getByRole('textbox', { name: 'ARV override' }).fill(String(2 * before));
  await expect(page.getByText('ARV looks high', { exact: true })).toBeVisible();
  await button('What to offer').click();
  const useInstead = page.getByRole('dialog').getByRole('button', { name: /^Use \$[\d,]+ as ARV/ });
  await checkScreen(page, 'offer-on-high-arv');
  await useInstead.click();
  await expect.poll(() => dollarsIn(page.getByTestId('rule-offer'))).toBe((7 * before) / 10);
  await button('Close').click();
  await expect(page.getByText('ARV looks high')).toHaveCount(0);

  const bathWorth = await dollarsIn(page.getByText(/^One more bath adds about/));
  await button(/Add a bed, bath or space/).click();
  await page.getByRole('textbox', { name: 'Planned baths' }).fill('3');
  await expect.poll(() => dollarsIn(renovated)).toBe(before + bathWorth);
  await button('Use as ARV').click();
  await expect(page.getByTestId('arv')).toHaveText(await renovated.innerText());

  await button(/Sales behind it/).click();
  await button(/% weight · Flip/)
    .first()
    .click();
  await expect(page.getByText(/^Bought for \$[\d,]+ on .*, resold for \$[\d,]+$/).first()).toBeVisible();
  await expect(page.getByText('Adjusted to this home', { exact: true })).toBeVisible();
  await button(/How wrong it has been here/).click();
  await expect(page.getByText('Comp ARV, median error').first()).toBeVisible();
  await page.getByText('Adjusted to this home', { exact: true }).scrollIntoViewIfNeeded();
  await checkScreen(page, 'second-opinion-detail');
});

test('with too few sales there is a reason and no number', async ({ server, openAs }) => {
  const subject = home();
  const { idOf } = await seedMarket(server, [subject, ...neighbors(8)]);
  const page = await openAs(await server.addUser(), `/analyzer?propertyId=${encodeURIComponent(await idOf(subject))}`);
  await expect(page.getByText('too few similar sales')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Use as ARV' })).toHaveCount(0);
});
