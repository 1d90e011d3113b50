import { changeStatus, getQueue } from '@flipwright/core/api/loan-staff';
import { getApplication, listMessages, markMessagesRead, sendMessage } from '@flipwright/core/api/loans';
import { expect, test } from 'vitest';
import { preApprove } from '../../testing/loans';
import { startReview } from './lending';

test('simultaneous messages are numbered without gaps, and a repeated one is sent once', async () => {
  const { owner, expert, id } = await startReview();
  await Promise.all(
    ['a', 'a', 'b', 'c'].map((messageId) => owner.call(sendMessage, { id, messageId, body: messageId })),
  );
  expect((await expert.call(listMessages, { id })).messages.map(({ number }) => number)).toEqual([1, 2, 3]);
  expect((await expert.call(listMessages, { id, after: 2 })).messages).toHaveLength(1);
  expect((await owner.attempt(sendMessage, { id, body: '  ' })).status).toBe(400);
});

test("each side has its own unread count, which an admin's look leaves alone", async () => {
  const { owner, expert, admin, id } = await startReview();
  const unread = () =>
    Promise.all([owner, expert].map(async (side) => (await side.call(getApplication, { id })).unread));
  for (const sender of [owner, owner, expert]) await sender.call(sendMessage, { id, body: 'Hello' });
  await admin.call(markMessagesRead, { id, through: 3 });
  expect(await unread()).toEqual([1, 2]);
  expect(await expert.call(getQueue, { show: 'unread' })).toMatchObject({
    applications: [{ unread: 2 }],
    counts: { unread: 1 },
  });
  await expert.call(markMessagesRead, { id, through: 1 });
  await owner.call(markMessagesRead, { id, through: 3 });
  await owner.call(markMessagesRead, { id, through: 0 });
  expect(await unread()).toEqual([0, 1]);
});

test('each status change and message is emailed, with no message text or financial detail', async () => {
  const { server, owner, expert, id } = await startReview();
  await expert.call(sendMessage, { id, body: 'Your bank statement is thin' });
  await owner.call(sendMessage, { id, body: 'I have another account' });
  await preApprove(expert, id);
  const { reference } = await expert.call(changeStatus, { id, status: 'funded' });
  await server.runJobs();
  const subjectsFor = (email: string) =>
    server.sentMail
      .filter(({ to }) => to === email)
      .map(({ subject }) => subject?.replace(` (${reference})`, ''))
      .sort();
  expect(subjectsFor(owner.user.email)).toEqual([
    'We have your application',
    'You have a new message',
    'Your application is funded',
    'Your application is pre-approved',
  ]);
  expect(subjectsFor(expert.user.email)).toEqual(['An application was assigned to you', 'You have a new message']);
  expect(server.sentMail.find(({ subject }) => subject?.startsWith('We have'))?.text).toContain('right to a copy');
  for (const { text, html } of server.sentMail)
    expect(text + html).not.toMatch(/statement|another account|\$|216,?000|Larkspur/);
});
