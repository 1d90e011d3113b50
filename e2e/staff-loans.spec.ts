import { saveLender } from '@flipwright/core/api/loan-products';
import { getLoanFile, getQueue } from '@flipwright/core/api/loan-staff';
import { getApplication, sendMessage } from '@flipwright/core/api/loans';
import { addProduct, INVENTED_LENDER, submitInvented, TINY_PDF } from '@flipwright/server/testing/loans';
import { addManyApplications } from '@flipwright/server/testing/many-applications';
import { home, seedMarket, soldHome } from '@flipwright/server/testing/market';
import { saveInventedDeal } from '@flipwright/server/testing/worksheets';
import type { Page } from '@playwright/test';
import { press, see } from './support/actions';
import { button } from './support/analyzer';
import { checkScreen, expect, test } from './support/fixtures';
import { applyThroughScreens } from './support/loans';

const DESK = { width: 1280, height: 860 };
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).last().click();
const heading = (page: Page) => page.getByTestId('file-heading').last();

test('a loan goes from a saved deal to funded, with the member and the expert in two browsers', async ({
  server,
  openAs,
}) => {
  const member = await server.addUser({ name: 'Ana Reyes' });
  const expert = await server.addUser({ role: 'expert', name: 'Dana Whitlock' });
  await addProduct(await server.addUser({ role: 'admin' }));
  const deal = await saveInventedDeal(member, { excludedCompIds: ['invented-comp-0'], arvOverride: 345_000 });
  const { subject, compSet } = deal.worksheet;
  const sales = compSet.comps.map(({ address, lat, lng, salePrice: price, saleDate: date }) =>
    soldHome({ ...subject, listing: null, address, lat, lng, price, date }),
  );
  await seedMarket(server, [home({ ...subject, listing: null }), ...sales]);
  const phone = await openAs(member);
  await phone.getByText(deal.label).click();
  await press(phone, 'Finance this deal');
  const status = phone.getByTestId('application-status');
  await applyThroughScreens(phone);

  const desk = await openAs(expert, '/staff/queue');
  await desk.setViewportSize(DESK);
  await press(desk, 'Open the next application');
  await expect(heading(desk)).toContainText('Ana ReyesIn review');
  await expect(desk.getByTestId('Loan to cost')).toHaveText('90.0%');
  await expect(desk.getByTestId('Loan to ARV')).toHaveText('62.6%');
  await see(desk, 'The ARV is 7.8% above the $320,000 from the shared records.');
  await openTab(desk, 'Value');
  await expect(desk.getByRole('main').last()).toContainText(
    /\$345,000.*\$328,000.*7\.8% higher.*\$320,000.*Comps they excluded \(1\)100 Quillon St/s,
  );
  await checkScreen(desk, 'staff-value');

  await openTab(desk, 'Notes');
  await desk.getByLabel('Private note').fill('The ARV is on the hopeful side.');
  await openTab(desk, 'Messages');
  await desk.getByRole('textbox', { name: 'Message' }).fill('Please send proof of insurance.');
  await desk.keyboard.press('Control+Enter');
  await openTab(desk, 'Notes');
  await press(desk, 'Add note');
  await expect(desk.getByRole('tab', { name: 'Notes (1)' })).toBeVisible();
  await openTab(desk, 'Documents');
  await press(desk, 'Add a condition');
  await press(desk, /Document that answers it/);
  await press(desk, 'Insurance');
  await press(desk, 'Save condition');
  await press(desk, 'Issue terms');
  await desk.getByLabel('Loan amount').fill('210k');
  await desk.getByRole('radio', { name: 'Approve with conditions' }).click();
  await checkScreen(desk, 'staff-terms');
  await press(desk, 'Issue terms');
  await expect(heading(desk)).toContainText('Conditionally approved');

  await expect(status).toHaveText('Conditionally approved');
  await expect(phone.getByText('$210,000').first()).toBeVisible();
  await expect(phone.getByText('hopeful side')).toHaveCount(0);
  await press(phone, /Insurance/);
  const chooser = phone.waitForEvent('filechooser');
  await press(phone, 'Choose a PDF');
  await (await chooser).setFiles({ name: 'policy.pdf', mimeType: 'application/pdf', buffer: Buffer.from(TINY_PDF) });

  const download = desk.waitForEvent('download');
  await press(desk, 'Open policy.pdf');
  expect((await download).suggestedFilename()).toBe('policy.pdf');
  await checkScreen(desk, 'staff-documents');
  await desk.getByRole('checkbox', { name: 'Insurance' }).click();
  await expect(desk.getByRole('checkbox', { name: 'Insurance' })).toBeChecked();

  await openTab(phone, 'Messages (1)');
  await expect(phone.getByRole('log')).toContainText('Please send proof of insurance.');
  await phone.getByRole('textbox', { name: 'Message' }).fill('It is uploaded.');
  await press(phone, 'Send');
  await openTab(desk, 'Messages (1)');
  await expect(desk.getByRole('log')).toContainText('It is uploaded.');
  await checkScreen(desk, 'staff-messages');

  await openTab(desk, 'Overview');
  await checkScreen(desk, 'staff-overview');
  await press(desk, 'Mark funded');
  await expect(desk.getByText('Still outstanding')).toBeVisible();
  await desk.getByRole('checkbox', { name: 'The money has gone out' }).click();
  await press(desk, 'Mark funded');
  await expect(heading(desk)).toContainText('Funded');
  await expect(desk.getByText('The queue is clear')).toBeVisible();
  await phone
    .getByRole('tab')
    .filter({ hasNotText: /Messages|Documents/ })
    .first()
    .click();
  await expect(status).toHaveText('Funded');
});

test('an expert works through a long queue by keyboard, and declines with specific reasons', async ({
  server,
  openAs,
}) => {
  const [member, expert] = [await server.addUser(), await server.addUser({ role: 'expert' })];
  await (await server.addUser({ role: 'admin' })).call(saveLender, INVENTED_LENDER);
  await addManyApplications(server.services, 140, member.user.id, [expert.user.id]);
  const page = await openAs(expert, '/staff/queue');
  await page.setViewportSize(DESK);
  const expectOpen = (reference: string) =>
    expect(page.getByText(new RegExp(`application ${reference}$`))).toBeVisible();
  await expect(page.getByRole('button', { name: 'Status: Open (60)' })).toBeVisible();
  await checkScreen(page, 'staff-queue');

  await page.keyboard.press('j');
  await expectOpen('R1');
  await press(page, 'Change status');
  await page.getByRole('radio', { name: 'Declined' }).click();
  await press(page, 'Decline');
  await expect(page.getByText('Give at least one specific reason.')).toBeVisible();
  await page.getByLabel('Another specific reason').fill('Fails our internal standards');
  await expect(page.getByText('"Internal standards" is not one.')).toBeVisible();
  await checkScreen(page, 'staff-decline');
  await page.getByLabel('Another specific reason').fill('The foundation needs work that the budget omits');
  await page.getByRole('checkbox', { name: 'The application is incomplete' }).click();
  await press(page, 'Decline');
  await expect(page.getByRole('button', { name: 'Status: Open (59)' })).toBeVisible();
  expect((await expert.call(getLoanFile, { id: 'invented-1' })).decline?.reasons).toHaveLength(2);

  await page.keyboard.press('j');
  await expectOpen('R2');
  for (let step = 0; step < 58; step++) {
    const before = page.url();
    await expect(page.getByLabel('Next application', { exact: true })).toBeEnabled();
    await page.keyboard.press('j');
    await expect.poll(() => page.url(), { intervals: [10] }).not.toBe(before);
  }
  await expectOpen('R136');
  await expect(page.getByRole('button', { name: /1136 Quillon St/ })).toBeInViewport();

  await page.keyboard.press('/');
  await page.keyboard.type('nunez 1002');
  await expect(page.getByRole('button', { name: /Mesa AZ/ })).toHaveCount(1);
  await page.keyboard.press('Enter');
  await expectOpen('R2');
});

test('on a phone, an admin finds an unread file, reassigns it and sees that in the audit log', async ({
  server,
  openAs,
}) => {
  const [member, admin] = [await server.addUser({ name: 'Ana Reyes' }), await server.addUser({ role: 'admin' })];
  await server.addUser({ role: 'expert', name: 'Dana Whitlock' });
  await submitInvented(await server.addUser({ name: 'Mei Chen' }));
  const { id } = await submitInvented(member);
  await member.call(sendMessage, { id, body: 'Any news?' });
  await server.addUser({ role: 'expert', name: 'Lee Marsh' });
  const page = await openAs(admin, '/staff/queue');
  await page.getByRole('checkbox', { name: 'Unread (1)' }).click();
  await expect(page.getByText('Mei Chen')).toHaveCount(0);
  await press(page, /Ana Reyes/);
  await press(page, 'Reassign');
  await press(page, /Lee Marsh/);
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText('Lee Marsh');
  expect((await member.call(getApplication, { id })).expertName).toBe('Lee Marsh');

  await press(page, 'Audit log');
  await expect(page.getByText('Dana Whitlock → Lee Marsh')).toBeVisible();
  await checkScreen(page, 'staff-audit');
  await press(page, 'Back');
  await press(page, 'Back');
  await expect(page.getByRole('checkbox', { name: 'Unread (1)' })).toBeChecked();
});

test('an admin shares out the applications whose decision is due, and can only read while offline', async ({
  server,
  openAs,
}) => {
  const [member, admin] = [await server.addUser(), await server.addUser({ role: 'admin' })];
  const away = await server.addUser({ role: 'expert', name: 'Dana Whitlock' });
  const cover = await server.addUser({ role: 'expert', name: 'Lee Marsh' });
  await addManyApplications(server.services, 87, member.user.id, [away.user.id]);
  const page = await openAs(admin, '/staff/queue');
  await page.setViewportSize(DESK);
  await expect(page.getByRole('button', { name: 'Status: Open (51)' })).toBeVisible();
  await page.getByRole('checkbox', { name: 'Decision due (26)' }).click();
  await expect(page.getByText('Pre-approved')).toHaveCount(0);
  await press(page, 'Assign several');
  await press(page, 'Select these 26');
  await page.getByRole('checkbox', { name: /1001 Quillon St/ }).click();
  await checkScreen(page, 'staff-selecting');
  await press(page, 'Assign 25');
  await checkScreen(page, 'staff-assign');
  await press(page, /Share them out/);
  await see(page, 'Shared out.');
  expect((await cover.call(getQueue, {})).counts).toMatchObject({ submitted: 0, in_review: 25 });

  await press(page, /1001 Quillon St.*Dana Whitlock/);
  await see(page, 'must hear of a decision within 30 days');
  await page.context().setOffline(true);
  await expect(button(page, 'Issue terms')).toBeDisabled();
  await expect(page.getByTestId('Loan to cost')).toHaveText('90.0%');
  await checkScreen(page, 'staff-offline');
  await page.context().setOffline(false);
  await expect(button(page, 'Issue terms')).toBeEnabled();
});
