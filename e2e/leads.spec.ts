import { listDeals } from '@flipwright/core/api/deals';
import { getBuyBox, listLeads } from '@flipwright/core/api/leads';
import { runLeadsHere, saveTownBox, seedTown } from '@flipwright/server/testing/leads';
import { daysAgo, listedHome, milesNorth, neighbors, seedMarket, TOWN } from '@flipwright/server/testing/market';
import type { Page } from '@playwright/test';
import { button, expectFigures, field } from './support/analyzer';
import { checkScreen, expect, test } from './support/fixtures';

const cards = (page: Page) => page.getByRole('article');

test('acceptance check 1: Empty app', async ({ server, openAs }) => {
  const page = await openAs(await server.addUser());
  await expect(page.getByText('Analyze your first address')).toBeVisible();
  await page.getByRole('tab', { name: 'Leads' }).click();
  await expect(page.getByText('Set up your buy box')).toBeVisible();
  await checkScreen(page, 'leads-first-visit');
});

test('acceptance check 7: Lead job', async ({ server, openAs }) => {
  await seedTown(server);
  const member = await server.addUser();
  const page = await openAs(member, '/leads');
  await button(page, 'Set up buy box').click();
  await button(page, 'Save buy box').click();
  await expect(page.getByText('Enter a ZIP code, or pick a point and a radius.')).toBeVisible();
  await page.getByLabel('ZIP codes').fill(TOWN.zip);
  await field(page, 'Minimum ROI').fill('15');
  await field(page, 'Maximum rehab').fill('40k');
  await expect(page.getByText('leaves out homes over 1,600 sqft')).toBeVisible();
  await expect(page.getByText('2 leads · 1 worth an offer')).toBeVisible();
  await expect(page.getByText('Minimum ROI removes the most: 2 of 4')).toBeVisible();
  await checkScreen(page, 'buy-box');
  await button(page, 'Save buy box').click();

  await expect(cards(page)).toHaveText([/1 Bargain St.*40\.2%/, /2 Enough St.*17\.1%/]);
  await button(page, /^Dismiss, 1 Bargain/).click();
  await button(page, 'Undo').click();
  await expect(cards(page)).toHaveCount(2);
  await button(page, /^Dismiss, 1 Bargain/).click();
  await expect(button(page, 'Undo')).toBeVisible();

  await seedMarket(server, [listedHome({ address: '1 Bargain St', price: 140_000 })]);
  await runLeadsHere(server);
  await page.reload();
  await expect(cards(page)).toHaveText([/2 Enough St/]);
});

test('a member sorts, maps, saves and exports leads, opens an offer in the analyzer, and reads both lists offline', async ({
  server,
  openAs,
}) => {
  const cut = listedHome({
    address: '5 Cut Price Ave',
    price: 170_000,
    originalPrice: 199_000,
    listedOn: daysAgo(45),
    ...milesNorth(0.3),
  });
  await seedTown(server);
  await seedMarket(server, [cut]);
  const member = await server.addUser();
  await saveTownBox(member);
  await runLeadsHere(server);
  const page = await openAs(member, '/leads');
  await expect(cards(page).filter({ hasText: cut.address })).toContainText(/45 days on market.*Price cut \$29,000/);
  await checkScreen(page, 'leads');

  await button(page, /^Sort and filter/).click();
  await page.getByRole('checkbox', { name: 'Price cuts only' }).click();
  await checkScreen(page, 'leads-arrange');
  await button(page, 'Done').click();
  await expect(cards(page)).toHaveText([/5 Cut Price Ave/]);
  await button(page, /^Save, 5 Cut/).click();
  await expect(button(page, /^Open deal, 5 Cut/)).toBeVisible();
  expect((await member.call(listDeals, {})).deals).toMatchObject([{ purchasePrice: 170_000, profit: 54_900 }]);
  const [download] = await Promise.all([page.waitForEvent('download'), button(page, 'Export as CSV').click()]);
  expect(download.suggestedFilename()).toBe('leads.csv');

  await page.reload();
  await button(page, 'Map').click();
  await page.getByTitle(/^5 Cut Price Ave/).click();
  await expect(cards(page)).toHaveText([/5 Cut Price Ave/]);
  await checkScreen(page, 'leads-map');
  await button(page, 'List').click();

  await page.getByRole('tab', { name: 'Worth an offer (1)' }).click();
  await expect(cards(page)).toHaveText([/3 Near Miss St.*\$188,869.*\+\$34,522/]);
  await checkScreen(page, 'leads-offers');
  await button(page, /^Open Analyzer, 3 Near/).click();
  await expectFigures(page, { arv: '$300,000', profit: '$34,522', roi: '15.0%' });

  await page.route('**/api/**', (request) => request.abort());
  await page.goto('/leads');
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(button(page, /^Dismiss, 1 Bargain/)).toBeDisabled();
  await page.getByRole('tab', { name: 'Worth an offer (1)' }).click();
  await expect(cards(page)).toHaveText([/3 Near Miss St/]);
});

test('a radius is placed by a search and moved by a tap on the map', async ({ server, openAs }) => {
  await seedTown(server);
  const member = await server.addUser();
  const page = await openAs(member, '/buy-box');
  await page.getByRole('checkbox', { name: 'Search within a radius' }).click();
  await field(page, 'Center').fill('1 bargain');
  await button(page, /^1 Bargain St/).click();
  await expect(page.getByText('of 4 listings')).toBeVisible();
  await checkScreen(page, 'buy-box-radius');
  await page.getByRole('group', { name: 'Map of the radius' }).click({ position: { x: 180, y: 80 } });
  await button(page, 'Save buy box').click();
  await expect(cards(page).first()).toBeVisible();
  const { buyBox } = await member.call(getBuyBox, {});
  expect(buyBox).toMatchObject({ zips: [], radiusMi: 3 });
  expect(buyBox!.centerLat).toBeGreaterThan(TOWN.lat);
});

test('of 5,000 leads only the visible ones are mounted, and scrolling loads more', async ({ server, openAs }) => {
  const listings = Array.from({ length: 5000 }, (_, index) =>
    listedHome({ address: `${index} Long St`, price: 100_000 + index }),
  );
  await seedMarket(server, [...neighbors(3), ...listings]);
  const member = await server.addUser();
  await saveTownBox(member, { alertsOn: false });
  await expect
    .poll(async () => (await member.call(listLeads, { limit: 1 })).isScanning, { timeout: 30_000 })
    .toBe(false);
  const page = await openAs(member, '/leads');
  await expect(page.getByRole('tab', { name: 'Leads (5,000)' })).toBeVisible();
  await cards(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 20_000);
    await expect(
      cards(page)
        .filter({ hasText: /^\d{3} Long St/ })
        .first(),
    ).toBeVisible({ timeout: 300 });
  }).toPass();
  expect(await cards(page).count()).toBeLessThan(15);
});

test("a digest's link unsubscribes with no sign-in, and an admin sees the run", async ({ server, openAs, page }) => {
  await seedTown(server);
  const member = await server.addUser();
  await saveTownBox(member);
  await expect.poll(() => server.sentMail.length, { timeout: 30_000 }).toBe(1);
  await page.goto(/Unsubscribe: (\S+)/.exec(server.sentMail[0]!.text)![1]!);
  await expect(page.getByText('Stop lead emails?')).toBeVisible();
  await checkScreen(page, 'unsubscribe');
  await button(page, 'Unsubscribe').click();
  await expect(page.getByText('Lead emails are off')).toBeVisible();
  expect((await member.call(getBuyBox, {})).buyBox?.alertsOn).toBe(false);

  await openAs(await server.addUser({ role: 'admin' }), '/staff/lead-runs');
  await button(page, 'Run now').click();
  await expect(page.getByText('By an admin')).toBeVisible();
  await expect(page.getByText('found 2 new leads, queued 1 digest')).toBeVisible();
  await checkScreen(page, 'lead-runs');
});
