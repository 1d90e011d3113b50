import { deleteAccount } from '@flipwright/core/api/account';
import { getLender, listProducts } from '@flipwright/core/api/loan-products';
import { getQueue } from '@flipwright/core/api/loan-staff';
import { inviteStaff, previewInvitation } from '@flipwright/core/api/staff';
import { DAY_MS } from '@flipwright/core/calendar';
import { submitInvented } from '@flipwright/server/testing/loans';
import { TEST_PASSWORD } from '@flipwright/server/testing/server';
import { firstAdminLink } from '../server/src/staff/first-admin';
import { press, see, type } from './support/actions';
import { checkScreen, expect, test } from './support/fixtures';

test('the first admin signs up by the printed link, invites a member to the staff and deactivates them', async ({
  server,
  page,
  openAs,
}) => {
  const admin = await page.context().browser()!.newPage();
  await admin.goto((await firstAdminLink(server.services))!);
  await see(admin, 'This link makes you the first.');
  await checkScreen(admin, 'join');
  await press(admin, 'Sign in or create an account');
  await type(admin, 'Email', 'owner@example.com');
  await type(admin, 'Password', TEST_PASSWORD);
  await press(admin, 'Continue');
  await type(admin, 'Name', 'Pat Okafor');
  await press(admin, /^State/);
  await press(admin, 'Arizona');
  await press(admin, 'Create account');
  await press(admin, 'Accept invitation');

  await press(admin, /Pat Okafor \(you\)/);
  await press(admin, 'Deactivate');
  await press(admin, 'Deactivate');
  await see(admin, 'This is the last administrator.');
  await press(admin, 'Close');

  const member = await server.addUser({ name: 'Dana Whitlock' });
  await press(admin, 'Invite');
  await type(admin, 'Email', member.user.email);
  await press(admin, 'Create invitation');
  const link = await admin.getByLabel('Invitation link').inputValue();
  await checkScreen(admin, 'staff-invited');
  await press(admin, 'Close');
  await checkScreen(admin, 'staff-people');

  const invited = await openAs(member, '/staff/queue');
  await see(invited, 'This is for staff');
  await invited.goto(link);
  await press(invited, 'Accept invitation');
  await see(invited, 'The queue is clear');
  await invited.goto(link);
  await see(invited, 'This link no longer works');

  await admin.reload();
  await press(admin, /Dana Whitlock/);
  await checkScreen(admin, 'staff-person');
  await press(admin, 'Deactivate');
  await press(admin, 'Deactivate');
  await see(admin, 'Deactivated');
  expect((await member.attempt(listProducts, {})).status).toBe(401);
  await admin.close();
});

test('an admin revokes an invitation, changes a role, and purges what is past retention', async ({
  server,
  openAs,
}) => {
  const applyAndLeave = async () => {
    const member = await server.addUser();
    const { id } = await submitInvented(member, { closingDate: server.services.clock.today() });
    await member.call(deleteAccount, { password: TEST_PASSWORD });
    return id;
  };
  await applyAndLeave();
  server.advanceClock(800 * DAY_MS);
  const keptId = await applyAndLeave();
  const admin = await server.addUser({ role: 'admin' });
  const expert = await server.addUser({ role: 'expert', name: 'Dana Whitlock' });
  const { link } = await admin.call(inviteStaff, { email: 'late@example.com', role: 'expert' });
  const page = await openAs(admin, '/staff/queue');
  await page.setViewportSize({ width: 1280, height: 860 });
  await page.getByRole('tab', { name: 'Admin' }).click();
  await page.getByRole('tab', { name: 'People' }).click();

  await press(page, 'Revoke late@example.com');
  await see(page, 'Invitation revoked.');
  const token = new URL(link).searchParams.get('token')!;
  expect((await admin.attempt(previewInvitation, { token })).status).toBe(404);
  await press(page, /Dana Whitlock/);
  await page.getByRole('radio', { name: 'Administrator' }).click();
  await press(page, 'Change role');
  await see(page, `Administrator · ${expert.user.email}`);
  await press(page, /Dana Whitlock/);
  await press(page, 'Remove from staff');
  await press(page, 'Remove');
  await expect(page.getByText('Dana Whitlock')).toHaveCount(0);
  expect((await expert.attempt(getQueue, {})).status).toBe(403);

  await page.getByRole('tab', { name: 'Lender' }).click();
  await press(page, 'Delete those past retention');
  await see(page, 'Delete 1 application for good?');
  await checkScreen(page, 'staff-purge');
  await press(page, 'Delete');
  await see(page, '1 application deleted.');
  expect((await admin.call(getQueue, { status: 'all' })).applications).toMatchObject([{ id: keptId }]);
});

test.describe('with a relay that is down', () => {
  test.use({
    serverOptions: {
      parts: { mailer: { send: () => Promise.reject(new Error('451 Try again later')) } },
      environment: { LOG_LEVEL: 'silent' },
    },
  });

  test('an admin prices a product, enters the lender, and retries undelivered mail', async ({ server, openAs }) => {
    const admin = await server.addUser({ role: 'admin' });
    await admin.call(inviteStaff, { email: 'expert@example.com', role: 'expert' });
    const page = await openAs(admin, '/staff/products');
    await page.setViewportSize({ width: 1280, height: 860 });
    await press(page, 'Add a product');
    const product = {
      Name: 'Bridge 12',
      Rate: '10.5',
      Points: '2',
      'Max loan to cost': '85',
      'Max loan to ARV': '70',
      'Minimum loan': '100k',
      'Maximum loan': '50k',
    };
    for (const [label, text] of Object.entries(product)) await type(page, label, text);
    await press(page, 'Save product');
    await see(page, 'The maximum loan cannot be below the minimum.');
    await type(page, 'Maximum loan', '1.5m');
    await press(page, /States served/);
    await page.getByRole('checkbox', { name: 'AZ' }).click();
    await checkScreen(page, 'staff-product');
    await press(page, 'Save product');
    await press(page, /^Bridge 12/);
    await type(page, 'Rate', '11');
    await press(page, 'Save product');
    await see(page, '11% · 2 points');
    await checkScreen(page, 'staff-products');
    expect((await admin.call(listProducts, {})).products).toMatchObject([
      { ratePct: 11, maxLoan: 1_500_000, states: ['AZ'] },
    ]);

    await page.getByRole('tab', { name: 'Lender' }).click();
    const lender = {
      'Legal name': 'Quillon Lending LLC',
      'Postal address': '9 Ledger Row, Mesa AZ',
      Phone: '480-555-0100',
      Email: 'loans@example.com',
    };
    for (const [label, text] of Object.entries(lender)) await type(page, label, text);
    await page.getByRole('tab', { name: 'Mail' }).click();
    await press(page, 'Keep editing');
    await press(page, 'Save details');
    await see(page, 'Lender details saved.');
    await checkScreen(page, 'staff-lender');
    expect((await admin.call(getLender, {})).lender?.name).toBe('Quillon Lending LLC');

    await page.getByRole('tab', { name: 'Audit log' }).click();
    await see(page, 'Rate %: 10.5 → 11');
    await checkScreen(page, 'staff-audit-all');

    await page.getByRole('tab', { name: 'Mail' }).click();
    await press(page, /expert@example.com/);
    await see(page, '451 Try again later');
    await checkScreen(page, 'staff-mail');
    server.services.mailer!.send = async () => undefined;
    await press(page, 'Retry now');
    await see(page, 'No delivery problems');
  });
});
