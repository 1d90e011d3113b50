import { seedAnalyzerMarket } from '@flipwright/server/testing/analyzer-market';
import { TOWN } from '@flipwright/server/testing/market';
import { button, CHECK_4_DEAL, expectFigures, field, fillIn } from './support/analyzer';
import { checkScreen, expect, test } from './support/fixtures';

test('an unknown address takes typed facts, a pin and a typed comp', async ({ server, openAs }) => {
  await seedAnalyzerMarket(server);
  const page = await openAs(await server.addUser());
  await field(page, 'Address').fill(`500 Unheard Of Rd, ${TOWN.city} ${TOWN.state} ${TOWN.zip}`);
  await button(page, /^Use the address as typed/).click();
  await button(page, 'Analyze').click();
  await expect(page.getByText('Enter a whole number from 1 to 100,000.')).toBeVisible();
  await fillIn(page, { Beds: '3', Baths: '2', 'Square feet': '1,000' });
  await checkScreen(page, 'analyzer-facts');
  await button(page, 'Analyze').click();
  await expectFigures(page, { arv: '$215,000' });
  await expect(page.getByText('distances are approximate')).toBeVisible();

  await button(page, 'Edit the facts').click();
  await page.getByRole('group', { name: 'Map for placing the home' }).click();
  await button(page, 'Use these facts').click();
  await expect(page.getByText('distances are approximate')).toBeHidden();

  await button(page, 'Add a comp').click();
  await fillIn(page, {
    "Comp's address": '2 Dogwood Dr',
    'Sale price': '300k',
    'Sale date': '1/2/2020',
    'Square feet': '1000',
    Distance: '0.2',
  });
  await checkScreen(page, 'analyzer-add-comp');
  await button(page, 'Add comp').click();
  await expectFigures(page, { arv: '$220,000' });
  await expect(page.getByTestId('comp').filter({ hasText: 'Typed' })).toContainText('2 Dogwood Dr');
});

test('a record with no square feet asks for them and keeps its place', async ({ server, openAs }) => {
  await seedAnalyzerMarket(server);
  const page = await openAs(await server.addUser(), '/analyzer?address=9 Cedar Ct');
  await expect(field(page, 'Beds')).toHaveValue('3');
  await fillIn(page, { 'Square feet': '2000' });
  await button(page, 'Analyze').click();
  await expectFigures(page, { arv: '$430,000' });
});

test('when property data fails, values can be entered by hand and the comps tried again', async ({
  server,
  openAs,
}) => {
  const link = await seedAnalyzerMarket(server);
  const page = await openAs(await server.addUser());
  await page.route(/api\/(property|comps)/, (route) => route.fulfill({ status: 502 }));
  await page.goto(link);
  await expect(page.getByText('Property data unavailable, try again')).toBeVisible();
  await checkScreen(page, 'analyzer-unavailable');
  await button(page, 'Enter values by hand').click();
  await fillIn(page, {
    'Street, city and state': '11 Alder Way',
    'ZIP code': TOWN.zip,
    Beds: '3',
    Baths: '2',
    'Square feet': '1500',
  });
  await button(page, 'Analyze').click();
  await fillIn(page, CHECK_4_DEAL);
  await expectFigures(page, { profit: '$42,400' });

  await page.unrouteAll();
  await button(page, 'Try again').click();
  await expect(page.getByRole('heading', { name: '8 comps' })).toBeVisible();
  await expectFigures(page, { profit: '$42,400' });
});

test('when suggestions fail, a full address opens the comps without the map', async ({ server, openAs }) => {
  await seedAnalyzerMarket(server);
  const page = await openAs(await server.addUser());
  await page.route('**/api/geocode*', (route) => route.fulfill({ status: 502 }));
  await field(page, 'Address').fill(`7 Alder Way, ${TOWN.city} ${TOWN.state}`);
  await expect(page.getByText('Suggestions are unavailable.')).toBeVisible();
  await field(page, 'Address').press('Enter');
  await expectFigures(page, { arv: '$322,500' });
  await expect(page.getByTestId('comp').first()).toBeVisible();
  await expect(page.getByRole('group', { name: 'Map of the comps' })).toHaveCount(0);
});
