import { existsSync } from 'node:fs';
import { getProperty } from '@flipwright/core/api/properties';
import type { CompSet } from '@flipwright/core/comps';
import { formatMoney } from '@flipwright/core/money';
import { readRecords } from '../server/src/imports/records/read-records';
import { button, expectFigures, field } from './support/analyzer';
import { expect, test } from './support/fixtures';
import { chooseFile, FIXTURES } from './support/imports';

const PALM_SPRINGS = '../shared/data/downloads/homeharvest-2026-palm-springs';
const MARKETS = {
  'Palm Springs': {
    [`${PALM_SPRINGS}-sold.xlsx`]: '223 sales',
    [`${PALM_SPRINGS}-for-sale.xlsx`]: '127 open listings',
  },
  Tarnwick: { [`${FIXTURES}/redfin-sold.csv`]: '4 sales', [`${FIXTURES}/redfin-for-sale.csv`]: '4 open listings' },
};

async function homesIn(files: string[]) {
  const homes = [];
  for (const file of files) for await (const { record } of readRecords(file)) if (record) homes.push(record);
  return homes;
}

for (const [town, files] of Object.entries(MARKETS))
  test(`a member imports ${town} and analyzes a listing, and another member sees none of it`, async ({
    server,
    openAs,
  }) => {
    test.skip(!Object.keys(files).every(existsSync), 'needs the real downloads, which are not part of the project');
    const page = await openAs(await server.addUser(), '/');
    await button(page, 'Import sales from your own market').click();
    for (const [index, [file, contents]] of Object.entries(files).entries()) {
      if (index > 0) await button(page, 'Import another').click();
      await chooseFile(page, file);
      await expect(page.getByText('What is in it')).toBeVisible();
      await button(page, 'Import').click();
      await expect(page.getByText(`Imported ${contents}`)).toBeVisible();
    }

    const homes = await homesIn(Object.keys(files));
    const { address, city, state, sqft } = homes.find((home) => home.listing?.status === 'open' && home.baths)!;
    await button(page, 'Find leads').click();
    await expect(page.getByText('Set up your buy box.')).toBeVisible();
    await page.getByRole('tab', { name: 'Analyze' }).click();
    await field(page, 'Address').fill(address);
    const answer = page.waitForResponse('**/api/comps');
    await button(page, new RegExp(`^${address}`)).click();
    const { comps }: CompSet = await (await answer).json();
    expect(comps.length).toBeGreaterThanOrEqual(3);
    const sales = homes.map((home) => `${home.address} ${home.sale?.date} ${home.sale?.price}`);
    expect(sales).toEqual(
      expect.arrayContaining(comps.map((comp) => `${comp.address} ${comp.saleDate} ${comp.salePrice}`)),
    );
    const rates = comps.map((comp) => comp.salePrice / comp.sqft).sort((a, b) => a - b);
    const median = (rates[(rates.length - 1) >> 1]! + rates[rates.length >> 1]!) / 2;
    await expectFigures(page, { arv: formatMoney(median * sqft!) });

    const other = await server.addUser();
    const otherPage = await openAs(other, page.url());
    await expect(otherPage.getByText('No single record matches')).toBeVisible();
    await expect(otherPage.getByText(address)).toHaveCount(0);
    await otherPage.goto('/data');
    await expect(otherPage.getByText('Bring your own market')).toBeVisible();
    expect((await other.attempt(getProperty, { address: `${address}, ${city} ${state}` })).status).toBe(404);
  });
