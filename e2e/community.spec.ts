import { INVENTED_LOAN, saveInventedDeal } from '@flipwright/server/testing/worksheets';
import type { Page } from '@playwright/test';
import { press, see, type } from './support/actions';
import { checkScreen, expect, test } from './support/fixtures';

async function acceptTerms(page: Page) {
  await page.getByRole('checkbox', { name: 'I accept the posting terms' }).click();
  await press(page, 'Accept and post');
}

test('two members and an admin post, reply, report, block and remove', async ({ server, openAs }) => {
  const ana = await server.addUser({ name: 'Ana Reyes', flipsCompleted: 3 });
  const deal = await saveInventedDeal(ana, { purchasePrice: 203_457, financing: INVENTED_LOAN });
  const reader = await openAs(await server.addUser({ name: 'Tom Marsh' }), '/community');
  await see(reader, 'Be the first in Arizona');
  await checkScreen(reader, 'community-empty');

  const author = await openAs(ana, `/community/new?dealId=${deal.id}`);
  await type(author, 'Your question', 'Is my ARV too hopeful?');
  await type(author, 'Details (optional)', 'It is 48 Larkspur, by the park.');
  await see(author, '3 bd · about 1,500 sqft');
  await checkScreen(author, 'community-new');
  await press(author, 'Post');
  await checkScreen(author, 'community-terms');
  await acceptTerms(author);
  await see(author, 'This gives away the address');
  await type(author, 'Details (optional)', 'Kitchen, baths and floors.');
  await press(author, 'Post');
  await see(author, 'No replies yet');

  await reader.reload();
  await see(reader, 'Roughly: buy $200K · rehab $40K · ARV $320K');
  await checkScreen(reader, 'community-feed');
  await press(reader, /Is my ARV too hopeful/);
  await press(reader, 'Helpful');
  await type(reader, 'Your reply', 'Sell it to me instead.');
  await type(reader, 'My ARV would be (optional)', '295k');
  await press(reader, 'Reply');
  await acceptTerms(reader);
  await expect(reader.getByTestId('arv-median')).toHaveText('$295,000');
  await expect(reader.locator('body')).not.toContainText(/Larkspur|Quillon|203,457|216,000|Reyes/);
  await press(reader, 'More for Tom M.’s reply');
  await press(reader, 'Edit');
  await type(reader, 'Your reply', 'Wire me a deposit today.');
  await press(reader, 'Save');
  await see(reader, 'today · edited');
  await checkScreen(reader, 'community-thread');

  await expect.poll(() => server.sentMail).toMatchObject([{ to: ana.user.email }]);
  await author.goto(/http\S+/.exec(server.sentMail[0]!.text)![0]);
  await see(author, '1 found this helpful');
  await press(author, 'More for Tom M.’s reply');
  await press(author, 'Report');
  await author.getByRole('radio', { name: 'A scam or false claims' }).click();
  await press(author, 'Send report');
  await expect(author.getByRole('dialog')).toHaveCount(0);
  await press(author, 'Block');
  await press(author, 'Block');
  await see(author, 'No replies yet');
  await reader.reload();
  await see(reader, 'This post is gone');

  const admin = await openAs(await server.addUser({ role: 'admin' }), '/staff/moderation');
  await see(admin, 'Wire me a deposit today.');
  await checkScreen(admin, 'community-moderation');
  await press(admin, 'Remove and suspend');
  await press(admin, 'Remove');
  await see(admin, 'Nothing is reported');

  await press(author, 'Back');
  await press(author, 'Community settings');
  await press(author, 'Unblock Tom M.');
  await expect(author.getByText('Blocked')).toHaveCount(0);
  await reader.reload();
  await see(reader, 'No replies yet');
  await see(reader, 'A moderator has stopped this account from posting.');
});
