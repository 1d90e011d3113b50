import { readFile } from 'node:fs/promises';
import { setSecondFactorPolicy, signOutOtherDevices } from '@flipwright/core/api/account';
import { signIn } from '@flipwright/core/api/auth';
import {
  enroll,
  inbox,
  mailedCode,
  mailedToken,
  nextCode,
  password,
  saveDealAndBuyBox,
  withSession,
} from '@flipwright/server/testing/accounts';
import type { Page } from '@playwright/test';
import { storedOnDevice } from './support/actions';
import { checkScreen, expect, test } from './support/fixtures';

const email = 'pat@example.com';
const tap = (page: Page, name: string) =>
  page
    .getByRole('button', { name: new RegExp(`^${name}`) })
    .last()
    .click();
const type = (page: Page, label: string, text: string) => page.getByLabel(label, { exact: true }).last().fill(text);
const see = (page: Page, text: string) => expect(page.getByText(text).last()).toBeVisible();

async function enterCredentials(page: Page, secret = password) {
  await type(page, 'Email', email);
  await type(page, 'Password', secret);
  await tap(page, 'Continue');
}

async function completeProfile(page: Page) {
  await type(page, 'Name', 'Pat Okafor');
  await tap(page, 'State');
  await tap(page, 'Arizona');
  await tap(page, 'Create account');
}

async function addAuthenticator(page: Page, server: Parameters<typeof nextCode>[0]) {
  await type(page, 'Password', password);
  await tap(page, 'Set it up');
  const key = (await page.getByTestId('authenticator-key').innerText()).replace(/\s/g, '');
  await checkScreen(page, 'two-step-key');
  await type(page, '6-digit code', nextCode(server, key));
  await tap(page, 'Turn on');
  return (await page.getByTestId('recovery-codes').innerText()).split('\n');
}

test('acceptance check 12: Account deletion', async ({ server, openAs }) => {
  const member = await server.addUser({ email });
  const dealId = await saveDealAndBuyBox(server, member.token);
  const page = await openAs(member, '/profile');
  await expect.poll(() => storedOnDevice(page)).toContain(dealId);
  await tap(page, 'Delete account');
  await see(page, 'What is kept, and why');
  await checkScreen(page, 'delete-account');
  await type(page, 'Password', password);
  await tap(page, 'Delete my account');
  await tap(page, 'Delete for good');
  await tap(page, 'Done');
  await expect.poll(() => storedOnDevice(page)).not.toContain(member.user.id);

  await enterCredentials(page);
  await completeProfile(page);
  await see(page, 'Analyze your first address');
  await page.getByRole('tab', { name: 'Leads' }).click();
  await see(page, 'Set up your buy box');
});

test('a newcomer joins, confirms their email and looks after their account', async ({ server, page }) => {
  await page.goto('/profile');
  await see(page, 'Sign in or join');
  await checkScreen(page, 'sign-in');
  await enterCredentials(page);
  await see(page, 'Create your account');
  await checkScreen(page, 'sign-up');
  await completeProfile(page);
  await see(page, 'Confirm your email to get alerts');
  await checkScreen(page, 'profile');

  await expect.poll(() => inbox(server, email)).toHaveLength(1);
  await page.goto(`/account/confirm?token=${await mailedToken(server, email)}`);
  await tap(page, 'Confirm my email');
  await see(page, 'Email confirmed');
  await checkScreen(page, 'confirm-email');
  await tap(page, 'Open Flipwright');
  await page.getByRole('tab', { name: 'Profile' }).click();

  await tap(page, 'Notifications');
  const saved = page.waitForResponse(/notifications\/leads/);
  await page.getByRole('checkbox', { name: 'New leads' }).click();
  await saved;
  await page.reload();
  await expect(page.getByRole('checkbox', { name: 'New leads' })).not.toBeChecked();
  await checkScreen(page, 'notifications');
  await tap(page, 'Back');

  await tap(page, 'Email');
  await type(page, 'New email', 'pat.okafor@example.com');
  await type(page, 'Password', password);
  await tap(page, 'Change email');
  await see(page, 'Check your new inbox');
  await checkScreen(page, 'email');
  await tap(page, 'Back');

  await tap(page, 'Password');
  await type(page, 'Current password', 'not it');
  await type(page, 'New password', 'a brand new password');
  await tap(page, 'Change password');
  await see(page, 'That password is not right.');
  await checkScreen(page, 'password');
  await type(page, 'Current password', password);
  await tap(page, 'Change password');
  await see(page, 'Password changed.');

  await server.stranger.call(signIn, { email, password: 'a brand new password' });
  await tap(page, 'Signed-in devices');
  await see(page, 'Unknown device');
  await checkScreen(page, 'devices');
  await tap(page, 'Sign out Unknown device');
  await see(page, 'You are signed in nowhere else.');
  await tap(page, 'Back');

  const download = page.waitForEvent('download');
  await tap(page, 'Download my data');
  expect(await readFile(await (await download).path(), 'latin1')).toContain('"name": "Pat Okafor"');
});

test('an ended session returns to the same screen with the input intact', async ({ server, openAs }) => {
  const page = await openAs(await server.addUser({ email }), '/account/details');
  await type(page, 'Phone (optional)', '480 555 0142');
  await checkScreen(page, 'contact-details');
  await withSession(server, await server.stranger.call(signIn, { email, password })).call(signOutOtherDevices, {});
  await tap(page, 'Save');
  await see(page, 'Sign in again');
  await checkScreen(page, 'session-ended');
  await enterCredentials(page);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(page.getByLabel('Phone (optional)')).toHaveValue('480 555 0142');
  await tap(page, 'Save');
  await see(page, 'Contact details saved.');
});

test('two-step sign-in guards a password reset, and signing out leaves nothing for the next person', async ({
  server,
  openAs,
}) => {
  const member = await server.addUser({ email });
  const page = await openAs(member, '/account/two-step');
  const [recoveryCode] = await addAuthenticator(page, server);
  await checkScreen(page, 'recovery-codes');
  await tap(page, 'I have saved them');
  await see(page, 'Two-step sign-in is on');
  await checkScreen(page, 'two-step-on');
  await tap(page, 'Back');
  await tap(page, 'Sign out');

  await type(page, 'Email', email);
  await expect.poll(() => storedOnDevice(page)).not.toContain(member.user.id);
  await tap(page, 'Forgot your password');
  await tap(page, 'Email me a code');
  await expect.poll(() => mailedCode(server, email)).toBeDefined();
  await type(page, 'Reset code', await mailedCode(server, email));
  await type(page, 'New password', 'a brand new password');
  await checkScreen(page, 'reset-password');
  await tap(page, 'Save and sign in');
  await tap(page, 'Use a recovery code');
  await type(page, 'Recovery code', recoveryCode!);
  await checkScreen(page, 'second-factor');
  await tap(page, 'Sign in');
  await see(page, 'Analyze your first address');
});

test('staff who are already signed in must set up two-step sign-in once it is required', async ({ server, openAs }) => {
  const admin = await server.addUser({ role: 'admin' });
  await enroll(server, admin);
  const page = await openAs(await server.addUser({ role: 'admin' }), '/profile');
  await see(page, 'Off');
  await checkScreen(page, 'profile-admin');
  await admin.call(setSecondFactorPolicy, { requiredOfStaff: true });
  await tap(page, 'Signed-in devices');
  await see(page, 'An administrator requires this');
  await checkScreen(page, 'two-step-required');
  await addAuthenticator(page, server);
  await tap(page, 'I have saved them');
  await see(page, 'This device');
});

test('the deletion page explains itself to a stranger, and a sign-in link leads nowhere else', async ({
  server,
  page,
}) => {
  await server.addUser({ email });
  await page.goto('/account/delete');
  await see(page, 'What is kept, and why');
  await tap(page, 'Sign in to delete your account');
  await page.route('**/api/auth/sign-in', (route) => route.abort(), { times: 1 });
  await enterCredentials(page);
  await see(page, 'Sign-in unavailable');
  await tap(page, 'Continue');
  await see(page, `For ${email}`);

  await page.goto(`/sign-in?next=${encodeURIComponent(`//${new URL(server.url).host}/api/health`)}`);
  await see(page, 'Analyze your first address');
});
