import { changePassword } from '@flipwright/core/api/account';
import { getMe, requestPasswordReset, resetPassword, signIn } from '@flipwright/core/api/auth';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../infra/clock';
import { startTestServer } from '../../testing/vitest';
import { RESET_MAILS } from '../password/reset-password';
import { atOnce, countStatuses, inbox, mailedCode, password, withSession } from '../../testing/accounts';
import { runCommand } from './run-command';

const email = 'pat@example.com';
const newPassword = 'a brand new password';

async function withMailedCode() {
  const server = await startTestServer();
  const member = await server.addUser({ email, emailConfirmed: false });
  await server.stranger.call(requestPasswordReset, { email });
  return { server, member, reset: { email, password: newPassword, code: await mailedCode(server, email) } };
}

test('a reset ends every session and the old password, and proves the inbox', async () => {
  const { server, member, reset } = await withMailedCode();
  const session = await server.stranger.call(resetPassword, {
    ...reset,
    code: reset.code.toLowerCase().replaceAll('-', ' '),
  });
  expect((await withSession(server, session).call(getMe, {})).emailConfirmed).toBe(true);
  expect((await member.attempt(getMe, {})).status).toBe(401);
  expect((await server.stranger.attempt(signIn, { email, password })).status).toBe(401);
  await server.stranger.call(signIn, { email, password: newPassword });
  expect((await inbox(server, email)).at(-1)?.subject).toBe('Your Flipwright password was changed');
});

test('a code works once, even in a race', async () => {
  const { server, reset } = await withMailedCode();
  expect(countStatuses(await atOnce(6, () => server.stranger.attempt(resetPassword, reset)))).toEqual({
    200: 1,
    400: 5,
  });
});

test('a sign-in that races a reset leaves no session from the old password', async () => {
  const { server, reset } = await withMailedCode();
  const [, replies] = await Promise.all([
    server.stranger.call(resetPassword, reset),
    atOnce(8, () => server.stranger.attempt(signIn, { email, password })),
  ]);
  const afterwards = await Promise.all(
    replies.map((reply) => (reply.output ? withSession(server, reply.output).attempt(getMe, {}) : reply)),
  );
  expect(countStatuses(afterwards)).toEqual({ 401: 8 });
});

test("a code opens nobody else's account, and lasts an hour", async () => {
  const { server, reset } = await withMailedCode();
  const other = await server.addUser();
  expect(
    (await server.stranger.attempt(resetPassword, { ...reset, email: other.user.email })).error?.fields,
  ).toHaveProperty('code');
  server.advanceClock(HOUR_MS);
  expect((await server.stranger.attempt(resetPassword, reset)).error?.fields).toHaveProperty('code');
});

test("a stranger's requests and guesses neither flood the inbox nor spoil the member's code", async () => {
  const { server, reset } = await withMailedCode();
  await atOnce(8, () => server.stranger.call(requestPasswordReset, { email }));
  await atOnce(15, () => server.stranger.attempt(resetPassword, { ...reset, code: 'AAAA-AAAA-AAAA' }));
  expect(await inbox(server, email)).toHaveLength(RESET_MAILS.max);
  const laterCode = await mailedCode(server, email);
  await server.stranger.call(resetPassword, reset);
  expect((await server.stranger.attempt(resetPassword, { ...reset, code: laterCode })).status).toBe(400);
});

test('with no mail relay the command line gives the code, which does not confirm the address', async () => {
  const server = await startTestServer({ environment: { SMTP_URL: '' } });
  await server.addUser({ email, emailConfirmed: false });
  expect((await server.stranger.attempt(requestPasswordReset, { email })).error?.message).toMatch(
    /does not send email/,
  );
  await expect(runCommand(server, 'reset-password', 'nobody@example.com')).rejects.toThrow('No account');
  const code = await runCommand(server, 'reset-password', email.toUpperCase());
  expect((await server.stranger.call(resetPassword, { email, code, password: newPassword })).user.emailConfirmed).toBe(
    false,
  );
});

test('a change needs the old password, keeps this session, and ends the others and any reset code', async () => {
  const { server, member, reset } = await withMailedCode();
  const elsewhere = withSession(server, await server.stranger.call(signIn, { email, password }));
  expect((await member.attempt(changePassword, { password: 'wrong', newPassword })).error?.fields).toHaveProperty(
    'password',
  );
  await member.call(changePassword, { password, newPassword });
  expect([(await member.attempt(getMe, {})).status, (await elsewhere.attempt(getMe, {})).status]).toEqual([200, 401]);
  expect((await server.stranger.attempt(resetPassword, reset)).status).toBe(400);
  await server.stranger.call(signIn, { email, password: newPassword });
});
