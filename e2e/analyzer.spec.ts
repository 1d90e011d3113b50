import { seedAnalyzerMarket } from '@flipwright/server/testing/analyzer-market';
import { daysAgo, home, neighbors, seedMarket } from '@flipwright/server/testing/market';
import { button, CHECK_4_DEAL, expectFigures, field, fillIn } from './support/analyzer';
import { checkScreen, expect, test } from './support/fixtures';

test('acceptance check 2: Best comps', async ({ server, openAs }) => {
  await seedAnalyzerMarket(server);
  const page = await openAs(await server.addUser());
  await expect(page.getByText('Analyze your first address.')).toBeVisible();
  await checkScreen(page, 'analyze-empty');
  await field(page, 'Address').fill('7 alder');
  await expect(button(page, /7 Alder Way/)).toBeVisible();
  await checkScreen(page, 'analyze-suggestions');
  await button(page, /7 Alder Way/).click();

  await expectFigures(page, { arv: '$322,500' });
  await expect(page.getByText('Last sold for $150,000 on May 17, 2019')).toBeVisible();
  await button(page, 'Show all 8 comps').click();
  await expect(page.getByTestId('comp')).toHaveCount(8);
  await expect(page.getByText('Best', { exact: true })).toHaveCount(3);
  const pin = page.getByTitle(/Birch Ln, \$/).first();
  const [address] = (await pin.getAttribute('title'))!.split(',');
  await pin.dispatchEvent('click');
  await expect(page.getByTestId('comp').filter({ hasText: 'of 100' })).toContainText(address!);
  await checkScreen(page, 'analyzer-all-comps');
});

test('acceptance check 3: Excluding a comp', async ({ server, openAs }) => {
  const page = await openAs(await server.addUser(), await seedAnalyzerMarket(server));
  await fillIn(page, { 'Purchase price': '200000', Rehab: '40000' });
  await expectFigures(page, { arv: '$322,500', profit: '$40,700', roi: '16.7%' });
  await expect(page.getByTestId('comp').first()).toContainText('+$6,900 if excluded');

  await page.route('**/api/comps', (route) => route.abort());
  await page.getByRole('checkbox', { name: 'Include 1 Birch Ln' }).click();
  await expectFigures(page, { arv: '$330,000', profit: '$47,600', roi: '19.5%' });
  await expect(page.getByTestId('comp').filter({ hasText: 'Best' })).toHaveText([/2 Birch/, /3 Birch/, /4 Birch/]);
});

test('acceptance check 4: Profit calculation', async ({ server, openAs }) => {
  const page = await openAs(await server.addUser(), await seedAnalyzerMarket(server));
  await fillIn(page, CHECK_4_DEAL);
  await expectFigures(page, { profit: '$42,400', roi: '17.4%', arv: '$320,000' });
  await expect(page.getByTestId('total-costs')).toHaveText('$277,600');

  await button(page, /^Loan/).click();
  await fillIn(page, { 'Loan amount': '216000', Rate: '11', Points: '2', Fees: '1500' });
  await expectFigures(page, { profit: '$28,660', roi: '102.4%' });
  await expect(page.getByText('57.6% on all $49,740 of cash needed')).toBeVisible();
  await fillIn(page, { 'Hold months': '12' });
  await expectFigures(page, { profit: '−$3,180', roi: '−11.4%' });
  await checkScreen(page, 'analyzer-loss');
  await fillIn(page, { 'Loan amount': '244000' });
  await expectFigures(page, { roi: 'n/a' });
});

test('acceptance check 5: Filter widening', async ({ server, openAs }) => {
  const page = await openAs(await server.addUser(), await seedAnalyzerMarket(server));
  await page.getByRole('checkbox', { name: 'Include 1 Birch Ln' }).click();
  await button(page, 'Filters').click();
  await fillIn(page, { 'Sold within': '1', Distance: '0.1' });
  await expect(page.getByRole('dialog').getByText('widened to 12 months and 2 miles')).toBeVisible();
  await checkScreen(page, 'analyzer-filters');
  await button(page, 'Done').click();
  await expect(page.getByText('widened to 12 months and 2 miles')).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Include 1 Birch Ln' })).not.toBeChecked();

  await button(page, 'Filters').click();
  await expect(field(page, 'Distance')).toHaveValue('0.1');
  await fillIn(page, { 'Lowest per sqft': '5000' });
  await button(page, 'Done').click();
  await expect(page.getByText('Select at least one comp.')).toBeVisible();
  await expectFigures(page, { arv: '—' });
});

test('the size filter leaves out larger homes, which the best comps had already put in doubt', async ({
  server,
  openAs,
}) => {
  const subject = home();
  const larger = neighbors(4, { sqft: 2000, price: 600_000, date: daysAgo(150) });
  const { idOf } = await seedMarket(server, [subject, ...neighbors(3, { price: 300_000 }), ...larger]);
  const page = await openAs(await server.addUser(), `/analyzer?propertyId=${await idOf(subject)}`);
  await expectFigures(page, { arv: '$450,000' });
  await expect(page.getByText('The 3 best alone give $300,000, 33% less.')).toBeVisible();
  await button(page, 'Filters').click();
  await fillIn(page, { 'Size ±': '20' });
  await expect(page.getByText('1,200 to 1,800 sqft')).toBeVisible();
  await expectFigures(page, { arv: '$300,000' });
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('acceptance check 6: Saving a deal', async ({ server, openAs, context }) => {
    const page = await openAs(await server.addUser(), await seedAnalyzerMarket(server));
    await fillIn(page, CHECK_4_DEAL);
    await button(page, 'Save deal').click();
    await expect(page.getByText('Deal saved.')).toBeVisible();
    await page.evaluate(() => navigator.serviceWorker.ready.then(() => undefined));

    await page.close();
    await context.setOffline(true);
    const restarted = await context.newPage();
    await restarted.goto('/');
    await expect(restarted.getByText("You're offline.")).toBeVisible();
    await expect(field(restarted, 'Address')).not.toBeEditable();
    await expect(button(restarted, /^7 Alder Way/)).toContainText('$42,400');
    await checkScreen(restarted, 'analyze-offline');
    await button(restarted, /^7 Alder Way/).click();
    await expectFigures(restarted, { profit: '$42,400', roi: '17.4%', arv: '$320,000' });
    await expect(field(restarted, 'Purchase price')).toHaveValue('200,000');
    await expect(button(restarted, 'Filters')).toBeDisabled();
  });
});

test('a mistyped amount gets a message, and a digit typed in the middle keeps the caret', async ({
  server,
  openAs,
}) => {
  const page = await openAs(await server.addUser(), await seedAnalyzerMarket(server));
  const price = field(page, 'Purchase price');
  await price.pressSequentially('25o000');
  await expect(page.getByText('Enter an amount like 250,000 or 250k.')).toBeVisible();
  await expectFigures(page, { profit: '—' });

  await price.fill('2000');
  await price.press('Home');
  await price.press('ArrowRight');
  await price.pressSequentially('15');
  await expect(price).toHaveValue('215000');
});
