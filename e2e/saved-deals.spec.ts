import { join } from 'node:path';
import { getDeal, listDeals, saveDeal } from '@flipwright/core/api/deals';
import { neighbors, seedMarket, soldHome, TOWN } from '@flipwright/server/testing/market';
import { INVENTED_SUBJECT, saveInventedDeal } from '@flipwright/server/testing/worksheets';
import SqliteConnection from 'better-sqlite3';
import { storedOnDevice } from './support/actions';
import { button, expectFigures, fillIn } from './support/analyzer';
import { checkScreen, expect, test } from './support/fixtures';

test('a deal is edited, duplicated, archived and deleted', async ({ server, openAs }) => {
  const member = await server.addUser();
  const { label } = await saveInventedDeal(member);
  const page = await openAs(member);
  const rows = button(page, new RegExp(`^${label}`));
  await rows.click();
  await fillIn(page, { Rehab: '50000' });
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save deal').click();
  await expect(button(page, 'Saved')).toBeDisabled();
  await button(page, 'Back').click();
  await expect(rows).toContainText('$32,400');
  await fillIn(page, { Address: label.slice(0, 7).toLowerCase() });
  await button(page, /Saved deal · Buy at/).click();
  await expectFigures(page, { profit: '$32,400' });
  await button(page, 'Back').click();

  const choose = async (action: string) => {
    await button(page, `More for ${label}`).first().click();
    await button(page, action).click();
  };
  await choose('Duplicate');
  await expect(rows).toHaveCount(2);
  await checkScreen(page, 'analyze-deals');
  await choose('Archive');
  await expect(rows).toHaveCount(1);
  const doomed = (await member.call(listDeals, {})).deals.find(({ status }) => status !== 'archived')!;
  await expect.poll(() => storedOnDevice(page)).toContain(doomed.id);
  await rows.click();
  await button(page, 'More').click();
  await checkScreen(page, 'analyzer-menu');
  await button(page, 'Delete').click();
  await button(page, 'Delete deal').click();
  await button(page, 'Show 1 archived deal').click();
  await expect(rows).toHaveCount(1);
  expect((await member.call(listDeals, {})).deals.map(({ status }) => status)).toEqual(['archived']);
  await expect.poll(() => storedOnDevice(page)).not.toContain(doomed.id);
});

test('an edit made elsewhere is never overwritten', async ({ server, openAs }) => {
  const member = await server.addUser();
  const { id, version, worksheet } = await saveInventedDeal(member);
  const page = await openAs(member, `/analyzer?dealId=${id}`);
  await fillIn(page, { Rehab: '50000' });
  await member.call(saveDeal, { id, baseVersion: version, worksheet: { ...worksheet, holdMonths: 9 } });
  await button(page, 'Save deal').click();
  await button(page, 'Save as a new deal').click();
  await expect(page.getByText('Deal saved.')).toBeVisible();
  expect((await member.call(listDeals, {})).deals).toHaveLength(2);
  expect((await member.call(getDeal, { id })).worksheet.holdMonths).toBe(9);
});

test('a locked database gives a toast with Retry, and nothing typed is lost', async ({ server, openAs }) => {
  const member = await server.addUser();
  const page = await openAs(member, `/analyzer?dealId=${(await saveInventedDeal(member)).id}`);
  await fillIn(page, { Rehab: '50000' });
  const otherProgram = new SqliteConnection(join(server.services.settings.DATA_DIR, 'flipwright.db'));
  otherProgram.exec('BEGIN IMMEDIATE');
  await button(page, 'Save deal').click();
  await expect(page.getByText('The server is busy. Try again.')).toBeVisible();
  otherProgram.close();
  await button(page, 'Retry').click();
  await expect(page.getByText('Deal saved.')).toBeVisible();
  await page.reload();
  await expectFigures(page, { profit: '$32,400' });
});

test('a typed home that has since come on record is not its own comp once refreshed', async ({ server, openAs }) => {
  const member = await server.addUser();
  const { id } = await saveInventedDeal(member, { subject: { ...INVENTED_SUBJECT, ...TOWN, propertyId: null } });
  await seedMarket(server, [
    soldHome({ address: INVENTED_SUBJECT.address, price: 90_000 }),
    ...neighbors(3, { price: 330_000 }),
  ]);
  const page = await openAs(member, `/analyzer?dealId=${id}`);
  await expect(page.getByText(/^These comps were found on/)).toBeVisible();
  await button(page, 'Refresh comps').click();
  await expectFigures(page, { arv: '$352,000' });
  await expect(page.getByTestId('comp')).toHaveCount(3);
});
