import { getDeal } from '@flipwright/core/api/deals';
import { saveLender } from '@flipwright/core/api/loan-products';
import { changeStatus, getQueue, saveCondition } from '@flipwright/core/api/loan-staff';
import { getApplication, listMessages, saveDraft, sendMessage } from '@flipwright/core/api/loans';
import { COMMON_DECLINE_REASONS } from '@flipwright/core/loans';
import {
  addProduct,
  INVENTED_LENDER,
  preApprove,
  startDraft,
  submitInvented,
  TINY_PDF,
} from '@flipwright/server/testing/loans';
import { saveInventedDeal } from '@flipwright/server/testing/worksheets';
import type { Page } from '@playwright/test';
import { checkScreen, expect, test } from './support/fixtures';
import { applyThroughScreens } from './support/loans';

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('acceptance check 8: Eligibility', async ({ server, openAs }) => {
  const [member, admin] = [await server.addUser({ flipsCompleted: 0 }), await server.addUser({ role: 'admin' })];
  await addProduct(admin, { name: 'Starter' });
  await addProduct(admin, { name: 'Seasoned', minFlips: 2, ratePct: 9.5 });
  const deal = await saveInventedDeal(member);
  const page = await openAs(member, '/loans');
  await expect(page.getByText('Loans on offer')).toBeVisible();
  await checkScreen(page, 'loans-empty');
  await button(page, 'Check eligibility').click();
  await expect(page.getByLabel('Purchase price')).toBeVisible();
  await checkScreen(page, 'eligibility-blank');
  await page.getByRole('button', { name: /Start from a saved deal/ }).click();
  await page.getByRole('button', { name: deal.label }).click();
  await expect(page.getByText('Deal and loan amount')).toBeVisible();
  await page.getByRole('radio', { name: '720+' }).click();

  const [starter, seasoned] = [
    page.getByRole('group', { name: 'Starter' }),
    page.getByRole('group', { name: 'Seasoned' }),
  ];
  await expect(seasoned).toContainText(/Not eligible.*Needs experience of at least 2.*Complete 2 more flips/);
  await expect(starter).toContainText(
    /Eligible.*11% · 2 points · \$1,500 fees.*\$216,000.*\$13,740.*\$33,820.*profit of \$28,660/,
  );
  await starter.getByRole('button', { name: 'How it adds up' }).click();
  await checkScreen(page, 'eligibility');

  await page.getByRole('button', { name: /Deal and loan amount/ }).click();
  await page.getByLabel('Loan amount').fill('220,000');
  await expect(starter).toContainText('Borrow $4,000 less.');
  await starter.getByRole('button', { name: 'Ask for $216,000' }).click();
  await button(page, 'Use in my deal').click();
  await expect(page.getByText('Its profit is now $28,660.')).toBeVisible();
  expect((await member.call(getDeal, { id: deal.id })).profit).toBe(28_660);
});

test('acceptance check 9: Submitting an application', async ({ server, openAs }) => {
  const member = await server.addUser();
  const expert = await server.addUser({ role: 'expert', name: 'Dana Whitlock', phone: '480-555-0177' });
  await addProduct(await server.addUser({ role: 'admin' }));
  const page = await openAs(member, `/eligibility?dealId=${(await saveInventedDeal(member)).id}`);
  await applyThroughScreens(page, (step) => checkScreen(page, `application-${step}`));
  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(/Submitted.*In review.*Dana Whitlock/);
  await expect(button(page, 'Message Dana Whitlock')).toBeVisible();

  const { id } = (await expert.call(getQueue, {})).applications[0]!;
  await expert.call(sendMessage, { id, body: 'Welcome. When do you hope to start the work?' });
  await page.getByRole('tab', { name: 'Messages (1)' }).click();
  await expect(page.getByRole('log')).toContainText('When do you hope to start the work?');
  await page.getByRole('textbox', { name: 'Message' }).fill('The day after closing.');
  await button(page, 'Send').click();
  await expect(page.getByRole('log')).toContainText('The day after closing.');
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
  await checkScreen(page, 'application-messages');
  expect((await expert.call(listMessages, { id })).messages).toHaveLength(2);
  expect((await member.call(getApplication, { id })).unread).toBe(0);
});

test('acceptance check 10: Staff permissions', async ({ server, openAs }) => {
  const member = await server.addUser();
  await server.addUser({ role: 'expert' });
  const { id } = await submitInvented(member);
  const page = await openAs(member, `/application/${id}`);
  const reply = await page.request.put(`/api/applications/${id}/status`, {
    headers: { authorization: `Bearer ${member.token}` },
    data: { status: 'funded' },
  });
  expect([reply.status(), (await reply.json()).error.code]).toEqual([403, 'forbidden']);
  await expect(page.getByTestId('application-status')).toHaveText('In review');
});

test('a draft saves itself through a lost connection, and resumes with what another device typed', async ({
  server,
  openAs,
}) => {
  const member = await server.addUser();
  const { id } = await startDraft(member, { phone: '', borrowerType: null });
  const page = await openAs(member, `/application/${id}`);
  await button(page, 'Next').click();
  await expect(page.getByText('Enter a phone number with its area code.')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByLabel('Phone').fill('480-555-0199');
  await expect(page.getByText('Not saved yet')).toBeVisible();
  await button(page, 'Step 6: Review').click();
  await expect(button(page, 'Submit application')).toBeDisabled();
  await member.call(saveDraft, { id, answers: { plan: 'A new roof' } });
  await page.context().setOffline(false);
  await expect(page.getByText('Draft saved')).toBeVisible();
  await expect(page.getByText('A new roof')).toBeVisible();

  await page.reload();
  await expect(page.getByText('Step 2 of 6')).toBeVisible();
  expect((await member.call(getApplication, { id })).answers.phone).toBe('480-555-0199');
  await page.getByRole('radio', { name: 'LLC' }).click();
  await button(page, 'Back').click();
  await expect.poll(async () => (await member.call(getApplication, { id })).answers.borrowerType).toBe('llc');
  await page.getByRole('button', { name: /48 Larkspur Way/ }).click();
  await button(page, 'Delete draft').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Finance your next flip')).toBeVisible();
});

test('a pre-approval with no home gets terms, takes a document on the second try, and gives a letter', async ({
  server,
  openAs,
}) => {
  const [member, expert] = [await server.addUser(), await server.addUser({ role: 'expert', name: 'Dana Whitlock' })];
  await addProduct(await server.addUser({ role: 'admin' }));
  const page = await openAs(member, '/eligibility');
  await page.getByRole('radio', { name: '720+' }).click();
  for (const [label, text] of [
    ['Purchase price', '200k'],
    ['Rehab', '40k'],
    ['ARV', '320k'],
  ] as const)
    await page.getByLabel(label).fill(text);
  await button(page, 'Get pre-approved').click();
  await page.getByLabel('Phone').fill('480-555-0142');
  await page.getByLabel('Cash available').fill('30k');
  await expect(page.getByText('Closing takes $3,820 more')).toBeVisible();
  await page.getByRole('checkbox', { name: /business purpose/ }).click();
  await checkScreen(page, 'pre-approval');
  await button(page, 'Request pre-approval').click();
  await expect(page.getByTestId('application-status')).toHaveText('In review');

  const { id } = (await expert.call(getQueue, {})).applications[0]!;
  await expert.call(saveCondition, {
    id,
    conditionId: 'cash',
    text: 'Two months of statements',
    documentKind: 'bank_statement',
  });
  await preApprove(expert, id);
  await expect(page.getByTestId('application-status')).toHaveText('Pre-approved');
  await page.route('**/documents/*', (route) => route.abort(), { times: 1 });
  await button(page, 'Add: Two months of statements').click();
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a PDF').click()]);
  await chooser.setFiles({ name: 'March.pdf', mimeType: 'application/pdf', buffer: Buffer.from(TINY_PDF) });
  await expect(button(page, 'Retry March.pdf')).toBeVisible();
  await checkScreen(page, 'application-approved');
  await button(page, 'Retry March.pdf').click();
  await expect(page.getByText('Sent. Your expert will check it.')).toBeVisible();
  const [letter] = await Promise.all([page.waitForEvent('download'), button(page, 'Pre-approval letter').click()]);
  expect(letter.suggestedFilename()).toMatch(/^Pre-approval letter \w+\.pdf$/);

  await page.getByRole('tab', { name: 'Documents' }).click();
  await button(page, 'Add a document').click();
  await page.getByRole('radio', { name: 'Photo of the home' }).click();
  await checkScreen(page, 'application-add-document');
  const buffer = await page.screenshot();
  const [photoChooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a photo').click()]);
  await photoChooser.setFiles({ name: 'Porch.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Open Porch.jpg')).toBeVisible();
  await checkScreen(page, 'application-files');
  await button(page, 'Open Porch.jpg').click();
  await expect(page.getByRole('dialog').locator('img')).toHaveAttribute('src', /^data:image\/jpeg/);
  await checkScreen(page, 'application-photo');
  await button(page, 'Close').click();

  await button(page, 'Add a document').click();
  const [lateChooser] = await Promise.all([page.waitForEvent('filechooser'), button(page, 'Choose a PDF').click()]);
  await page.context().setOffline(true);
  await lateChooser.setFiles({ name: 'April.pdf', mimeType: 'application/pdf', buffer: Buffer.from(TINY_PDF) });
  await expect(page.getByText('It will be sent when you are back online.')).toBeVisible();
  await page.context().setOffline(false);
  await expect(button(page, 'Open April.pdf')).toBeVisible();
});

test('the Loans tab counts unread messages, and a decline keeps its reasons through a withdrawal', async ({
  server,
  openAs,
}) => {
  const [member, expert] = [await server.addUser(), await server.addUser({ role: 'expert' })];
  await (await server.addUser({ role: 'admin' })).call(saveLender, INVENTED_LENDER);
  await startDraft(member, { address: '7 Quillon St, Mesa AZ' });
  const { id } = await submitInvented(member);
  await expert.call(changeStatus, { id, status: 'declined', reasons: COMMON_DECLINE_REASONS.slice(4, 6) });
  await expert.call(sendMessage, { id, body: 'A smaller loan could work.' });
  const page = await openAs(member, '/loans');
  await expect(page.getByRole('tab', { name: 'Loans, 1 unread' })).toBeVisible();
  await checkScreen(page, 'loans');
  await page.getByRole('button', { name: /48 Larkspur Way.*1 new message/ }).click();
  await expect(page.getByText(COMMON_DECLINE_REASONS[5])).toBeVisible();
  await checkScreen(page, 'application-declined');
  await button(page, 'Withdraw application').click();
  await button(page, 'Withdraw').click();
  await expect(page.getByTestId('application-status')).toHaveText('Withdrawn');
  await expect(button(page, 'Decline notice')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: /Messages/ }).click();
  await expect(page.getByRole('status').getByText("You're offline.")).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Message' })).not.toBeEditable();
  await button(page, 'Back').click();
  await page.getByRole('button', { name: /7 Quillon St/ }).click();
  await expect(page.getByText('Step 6 of 6')).toBeVisible();
});
