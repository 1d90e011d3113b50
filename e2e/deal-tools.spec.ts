import { readFile } from 'node:fs/promises';
import { getAssumptions } from '@flipwright/core/api/deals';
import { rehabAsTotal } from '@flipwright/core/deals';
import { addProduct } from '@flipwright/server/testing/loans';
import { home, neighbors, seedMarket } from '@flipwright/server/testing/market';
import { pdfText } from '@flipwright/server/testing/pdf-pages';
import { INVENTED_LOAN, INVENTED_SUBJECT, saveInventedDeal } from '@flipwright/server/testing/worksheets';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button, field } from './support/analyzer';
import { checkScreen, expect, test } from './support/fixtures';

const tap = (page: Page, name: string | RegExp) => button(page, name).last().click();

async function download(page: Page, name: string | RegExp) {
  const [file] = await Promise.all([page.waitForEvent('download'), tap(page, name)]);
  return readFile(await file.path());
}

test('from an address to an offer to a PDF', async ({ server, openAs }) => {
  await seedMarket(server, [home({ address: '7 Fern St', sqft: 1600 }), ...neighbors(8)]);
  const page = await openAs(await server.addUser({ name: 'Nguyễn Thị Hồng' }));
  await page.getByLabel('Address', { exact: true }).fill('7 fern');
  await page.getByText('7 Fern St').click();
  await field(page, 'Rehab').fill('40k');
  await field(page, 'Hold months').fill('4');

  await tap(page, /^Maximum offer/);
  await expect(page.getByTestId('rule-offer')).toHaveText('$184,000');
  await page.getByRole('radio', { name: 'Profit' }).click();
  await expect(page.getByTestId('max-offer')).toHaveText('$211,698');
  await page.getByRole('radio', { name: 'ROI' }).click();
  await expect(page.getByTestId('max-offer')).toHaveText('$204,781');
  await tap(page, 'Use this price');
  await expect(field(page, 'Purchase price')).toHaveValue('204,781');

  await tap(page, /^Deal report/);
  await checkScreen(page, 'deal-report');
  const report = await pdfText(await download(page, 'Get PDF'));
  for (const part of ['7 Fern St', 'Nguyễn Thị Hồng', '$204,781', '15.0%', 'median of 8 comps'])
    expect(report).toContain(part);
  expect(
    String(await download(page, 'Comps CSV'))
      .trim()
      .split('\n'),
  ).toHaveLength(9);
});

test('the cash, risk, fundable offer and assumptions of a financed deal', async ({ server, openAs }) => {
  await addProduct(await server.addUser({ role: 'admin' }), {
    maxLtcPct: 90,
    maxArvPct: 70,
    ratePct: 11,
    points: 2,
    fixedFees: 1500,
  });
  const member = await server.addUser();
  const { id } = await saveInventedDeal(member, { financing: INVENTED_LOAN });
  const page = await openAs(member, `/analyzer?dealId=${id}`);

  await tap(page, /^Cash needed/);
  await expect(page.getByTestId('cash-total')).toHaveText('$49,740');
  await expect(page.getByTestId('cash-return')).toHaveText('57.6%');
  await checkScreen(page, 'deal-cash');
  await tap(page, 'Close');

  await tap(page, /^Stress test/);
  await expect(page.getByTestId('bad-case')).toHaveText('−$6,000');
  await checkScreen(page, 'deal-stress');
  await tap(page, 'Close');

  await tap(page, /^Maximum offer/);
  await expect(page.getByText('This price earns only $7,286.')).toBeVisible();
  await checkScreen(page, 'deal-offer');
  await page.getByRole('tab', { name: 'With my cash' }).click();
  await field(page, 'Cash on hand').fill('49,740');
  await expect(
    page.getByText('Your cash is the limit, with the loan capped at 90% of purchase and rehab.'),
  ).toBeVisible();
  await expect(page.getByTestId('max-offer')).toHaveText(/^\$200,00\d$/);
  await checkScreen(page, 'deal-funding');
  await page.reload();
  await tap(page, 'What to offer');
  await page.getByRole('tab', { name: 'With my cash' }).click();
  await expect(field(page, 'Cash on hand')).toHaveValue('49,740');
  await tap(page, 'Close');

  await tap(page, /^Assumptions/);
  await field(page, 'Selling').clear();
  await field(page, 'Selling').pressSequentially('50');
  await expect(page.getByText('Enter a number from 0 to 20.')).toBeVisible();
  await expect(field(page, 'Selling')).toHaveValue('50');
  await expect(page.getByTestId('assumptions-profit')).toHaveText('+$28,660');
  await field(page, 'Selling').fill('6');
  await expect(page.getByTestId('assumptions-profit')).toHaveText('+$35,060');
  await checkScreen(page, 'deal-assumptions');
  await tap(page, 'Make them my defaults');
  await expect.poll(async () => (await member.call(getAssumptions, {})).sellingPct).toBe(6);
});

test('a rehab is built from a preset, and its template fits the next home', async ({ server, openAs }) => {
  const member = await server.addUser();
  const first = await saveInventedDeal(member);
  const twiceAsLarge = await saveInventedDeal(member, { subject: { ...INVENTED_SUBJECT, sqft: 3200, baths: 4 } });
  const page = await openAs(member, `/analyzer?dealId=${first.id}`);
  await tap(page, 'Estimate by line items');
  await checkScreen(page, 'rehab-starters');
  await tap(page, /^Cosmetic/);
  await expect(page.getByTestId('rehab-total')).toHaveText('$24,068');
  await tap(page, /^Interior paint/);
  await field(page, 'Unit cost').fill('3.25');
  await expect(page.getByTestId('rehab-total')).toHaveText('$25,828');
  await checkScreen(page, 'rehab-items');
  await tap(page, 'Add item');
  await tap(page, 'Your own item');
  await field(page, 'Work').fill('Dumpster');
  await field(page, 'Cost').fill('520');
  await expect(page.getByTestId('rehab-total')).toHaveText('$26,400');
  await tap(page, 'Save as template');
  await field(page, 'Template name').fill('Rental grade');
  await tap(page, 'Save template');
  await tap(page, 'Done');
  await expect(page.getByRole('button', { name: 'Rehab: $26,400. Edit 7 line items' })).toBeVisible();
  await checkScreen(page, 'rehab-editor');

  const next = await openAs(member, `/analyzer?dealId=${twiceAsLarge.id}`);
  await tap(next, 'Estimate by line items');
  await tap(next, /^Rental grade/);
  await expect(next.getByTestId('rehab-total')).toHaveText('$45,628');
});

test('saved deals are compared and exported, and default assumptions are changed', async ({ server, openAs }) => {
  const member = await server.addUser();
  const at = (address: string) => ({ subject: { ...INVENTED_SUBJECT, address } });
  await saveInventedDeal(member, { ...at('9 Oldest Ln'), purchasePrice: null });
  await saveInventedDeal(member, {
    ...at('12345 Kalanianaʻole Highway Northwest, Unit 1204-B'),
    rehab: rehabAsTotal(95_000),
  });
  await saveInventedDeal(member, { ...at('2 Loan Ct'), financing: INVENTED_LOAN });
  await saveInventedDeal(member, at('1 Cash Ct'));
  const page = await openAs(member, '/compare');
  await expect(page.getByLabel('Profit, 1 Cash Ct, Mesa AZ: +$42,400, best')).toBeVisible();
  await expect(page.getByLabel('Return on all cash, 2 Loan Ct, Mesa AZ: 57.6%, best')).toBeVisible();
  expect(
    String(await download(page, 'These deals as CSV'))
      .trim()
      .split('\n'),
  ).toHaveLength(4);
  await tap(page, 'Choose deals');
  await page.getByRole('checkbox', { name: '9 Oldest Ln' }).click();
  await checkScreen(page, 'compare-picker');
  await tap(page, 'Done');
  await expect(page.getByLabel('Profit, 9 Oldest Ln, Mesa AZ: —')).toBeVisible();
  await checkScreen(page, 'compare');

  await page.goto('/assumptions');
  await field(page, 'Holding').fill('0.5');
  await checkScreen(page, 'assumptions');
  await tap(page, 'Save');
  await expect.poll(async () => (await member.call(getAssumptions, {})).holdingPct).toBe(0.5);
});

test('a finished flip keeps its notes, photo and actual figures', async ({ server, openAs }) => {
  const member = await server.addUser();
  const { id } = await saveInventedDeal(member, { financing: INVENTED_LOAN });
  const page = await openAs(member, `/deal-record/${id}`);
  await field(page, 'Notes').fill('The roof took a month longer.');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Add photo')]);
  const buffer = await sharp({ create: { width: 800, height: 600, channels: 3, background: '#88aacc' } })
    .png()
    .toBuffer();
  await chooser.setFiles({ name: 'front.png', mimeType: 'image/png', buffer });
  await expect(page.getByRole('button', { name: 'Open photo 1' }).locator('img')).toHaveAttribute(
    'src',
    /^data:image\/jpeg/,
  );
  await field(page, 'Actual sale price').fill('304k');
  await field(page, 'Actual rehab').fill('48,000');
  await field(page, 'Months held').fill('7');
  await tap(page, 'Save');
  await expect(page.getByText('Saved.')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('row', { name: /^Profit/ }).getByRole('cell')).toHaveText([
    '+$28,660',
    '−$6,000',
    '−$34,660',
  ]);
  await checkScreen(page, 'deal-record');
  expect(await pdfText(await download(page, /^Full report/))).toContain('The roof took a month longer.');
  await tap(page, 'Open photo 1');
  await tap(page, 'Remove photo');
  await tap(page, 'Remove');
  await expect(page.getByRole('button', { name: 'Open photo 1' })).toHaveCount(0);
});
