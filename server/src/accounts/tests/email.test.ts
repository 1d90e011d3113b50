import {
  cancelEmailChange,
  changeEmail,
  changePassword,
  getSecurity,
  resendConfirmation,
  setNotification,
} from '@flipwright/core/api/account';
import { confirmEmail, getMe, requestPasswordReset, resetPassword, signIn, signUp } from '@flipwright/core/api/auth';
import { DAY_MS } from '@flipwright/core/calendar';
import { expect, test } from 'vitest';
import type { TestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { notify } from '../notify';
import {
  atOnce,
  countStatuses,
  inbox,
  mailedCode,
  mailedToken,
  NEWCOMER,
  password,
  withSession,
} from '../../testing/accounts';

const NEXT = 'next@example.com';

async function getsLeadMail(server: TestServer, user: { id: string; email: string }) {
  const before = (await inbox(server, user.email)).length;
  await server.services.db.transaction((tx) =>
    notify(server.services, tx, user.id, 'leads', { subject: 'Leads', paragraphs: [] }),
  );
  return (await inbox(server, user.email)).length > before;
}

test('an address gets alerts only once confirmed, and only on topics that are on', async () => {
  const server = await startTestServer({ environment: { PUBLIC_URL: 'https://flips.example.com' } });
  const session = await server.stranger.call(signUp, { ...NEWCOMER, name: 'Visit evil.example' });
  const [mail] = await inbox(server, NEWCOMER.email);
  expect(mail?.text).toContain('https://flips.example.com/account/confirm?token=');
  expect(mail?.html).not.toContain('evil');
  expect(await getsLeadMail(server, session.user)).toBe(false);

  const token = await mailedToken(server, NEWCOMER.email);
  expect(countStatuses(await atOnce(2, () => server.stranger.attempt(confirmEmail, { token })))).toEqual({ 200: 2 });
  expect(await getsLeadMail(server, session.user)).toBe(true);

  const member = withSession(server, session);
  await Promise.all(
    (['leads', 'messages'] as const).map((topic) => member.call(setNotification, { topic, isOn: false })),
  );
  expect(await getsLeadMail(server, session.user)).toBe(false);
  expect((await member.call(setNotification, { topic: 'leads', isOn: true })).mutedTopics).toEqual(['messages']);
});

test('a link expires, is no reset code, and can be sent again a few times an hour', async () => {
  const server = await startTestServer();
  const member = withSession(server, await server.stranger.call(signUp, NEWCOMER));
  const token = await mailedToken(server, NEWCOMER.email);
  expect((await server.stranger.attempt(resetPassword, { ...NEWCOMER, code: token })).status).toBe(400);
  server.advanceClock(7 * DAY_MS);
  expect((await server.stranger.attempt(confirmEmail, { token })).status).toBe(404);
  expect(countStatuses(await atOnce(7, () => member.attempt(resendConfirmation, {})))).toEqual({ 204: 5, 429: 2 });
  await server.stranger.call(confirmEmail, { token: await mailedToken(server, NEWCOMER.email) });
});

test('a confirmed address is told of a change and stays until the new one is confirmed', async () => {
  const server = await startTestServer();
  const member = withSession(server, await server.stranger.call(signUp, NEWCOMER));
  const oldToken = await mailedToken(server, NEWCOMER.email);
  await server.stranger.call(confirmEmail, { token: oldToken });
  expect((await member.call(changeEmail, { email: 'Next@Example.com', password })).email).toBe(NEWCOMER.email);
  expect((await member.call(getSecurity, {})).pendingEmail).toBe(NEXT);
  expect((await inbox(server, NEWCOMER.email)).at(-1)?.subject).toMatch(/change of your Flipwright email/);
  await server.stranger.call(requestPasswordReset, NEWCOMER);

  await server.stranger.call(confirmEmail, { token: await mailedToken(server, NEXT) });
  expect((await server.stranger.call(signIn, { email: NEXT, password })).user.emailConfirmed).toBe(true);
  expect((await member.call(getSecurity, {})).pendingEmail).toBeNull();
  // Nothing that went to the old inbox works any more.
  expect((await server.stranger.attempt(confirmEmail, { token: oldToken })).status).toBe(404);
  const code = await mailedCode(server, NEWCOMER.email);
  expect((await server.stranger.attempt(resetPassword, { email: NEXT, password, code })).status).toBe(400);
});

test('a mistyped address is replaced at once, and its link confirms nothing', async () => {
  const server = await startTestServer();
  const member = withSession(server, await server.stranger.call(signUp, NEWCOMER));
  expect(await member.call(changeEmail, { email: NEXT, password })).toMatchObject({
    email: NEXT,
    emailConfirmed: false,
  });
  expect(
    (await server.stranger.attempt(confirmEmail, { token: await mailedToken(server, NEWCOMER.email) })).status,
  ).toBe(404);
});

test('a pending change ends when it is cancelled, the password changes, or the address is taken', async () => {
  const server = await startTestServer();
  const member = await server.addUser();
  const interruptions = [
    [() => member.call(cancelEmailChange, {}), 404],
    [() => member.call(changePassword, { password, newPassword: password }), 404],
    [() => server.addUser({ email: NEXT }), 409],
  ] as const;
  for (const [interrupt, status] of interruptions) {
    await member.call(changeEmail, { email: NEXT, password });
    const token = await mailedToken(server, NEXT);
    await interrupt();
    expect((await server.stranger.attempt(confirmEmail, { token })).status).toBe(status);
  }
  expect((await member.attempt(changeEmail, { email: NEXT, password })).error?.fields).toHaveProperty('email');
  expect((await member.call(getMe, {})).email).toBe(member.user.email);
});

test('with no mail relay a change is made at once, unconfirmed', async () => {
  const member = await (await startTestServer({ environment: { SMTP_URL: '' } })).addUser();
  expect((await member.attempt(changeEmail, { email: NEXT, password: 'wrong' })).error?.fields).toHaveProperty(
    'password',
  );
  expect(await member.call(changeEmail, { email: NEXT, password })).toMatchObject({
    email: NEXT,
    emailConfirmed: false,
  });
  expect((await member.attempt(resendConfirmation, {})).status).toBe(409);
});
