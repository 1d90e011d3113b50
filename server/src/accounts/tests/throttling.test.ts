import { changePassword, deleteAccount } from '@flipwright/core/api/account';
import { getMe, requestPasswordReset, resetPassword, signIn, signUp } from '@flipwright/core/api/auth';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { networkOf, spend, type RateLimit } from '../../infra/throttle';
import type { TestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { ATTEMPTS, MISSES_AT_ACCOUNT, MISSES_BY_STRANGERS, MISSES_FROM_NETWORK } from '../guesses';
import { SIGN_UPS } from '../sign-up';
import { atOnce, countStatuses, from, mailedCode, NEWCOMER, password } from '../../testing/accounts';

const BEHIND_PROXY = { environment: { TRUSTED_PROXIES: '1' } };
const { email } = NEWCOMER;
const right = { email, password };
const wrong = { email, password: 'a wrong guess' };
const deviceKey = 'the-phone-of-the-member-1';
const HOME = '198.51.100.7';

function useUp({ services }: TestServer, limit: RateLimit, address: string, count = limit.max) {
  return services.db.transaction(async (tx) => {
    for (let used = 0; used < count; used++) await spend(services, tx, limit, networkOf(address));
  });
}

test('simultaneous guesses get no more answers than the limit, whatever proxy header they claim', async () => {
  const server = await startTestServer();
  await server.addUser({ email });
  const replies = await atOnce(25, (index) => from(server, `203.0.113.${index}`).attempt(signIn, wrong));
  expect(countStatuses(replies)).toEqual({ 401: MISSES_AT_ACCOUNT.max, 429: 25 - MISSES_AT_ACCOUNT.max });
  const blocked = await server.stranger.attempt(signIn, { ...right, email: email.toUpperCase(), deviceKey });
  expect(blocked.status).toBe(429);
  expect(Number(blocked.headers.get('retry-after'))).toBeGreaterThan(0);
  server.advanceClock(MISSES_AT_ACCOUNT.windowMs);
  await server.stranger.call(signIn, right);
});

test.for([
  ['addresses put before the one that the proxy saw', (index: number) => `10.0.0.${index}, 203.0.113.9`],
  ['addresses within one IPv6 prefix', (index: number) => `2001:db8:1:2${index + 10}::${index}`],
] as const)('%s are one guesser', async ([, address]) => {
  const server = await startTestServer(BEHIND_PROXY);
  await server.addUser({ email });
  expect(countStatuses(await atOnce(12, (index) => from(server, address(index)).attempt(signIn, wrong)))).toEqual({
    401: 10,
    429: 2,
  });
  await from(server, HOME).call(signIn, right);
});

test('guesses spread over many addresses stop, and the member still gets in', async () => {
  const server = await startTestServer(BEHIND_PROXY);
  await from(server, HOME).call(signUp, { ...NEWCOMER, deviceKey });
  const replies = await atOnce(MISSES_BY_STRANGERS.max + 4, (index) =>
    from(server, `203.0.113.${index}`).attempt(signIn, wrong),
  );
  expect(countStatuses(replies)).toEqual({ 401: MISSES_BY_STRANGERS.max, 429: 4 });
  expect((await from(server, '192.0.2.1').attempt(signIn, right)).status).toBe(429);

  await from(server, HOME).call(signIn, right);
  await from(server, '192.0.2.2').call(signIn, { ...right, deviceKey });
  await from(server, '192.0.2.3').call(requestPasswordReset, { email });
  await from(server, '192.0.2.3').call(resetPassword, { ...right, code: await mailedCode(server, email) });
});

test("a stranger on the member's own network does not lock out the member's device", async () => {
  const server = await startTestServer();
  await server.stranger.call(signUp, { ...NEWCOMER, deviceKey });
  await atOnce(MISSES_AT_ACCOUNT.max, () => server.stranger.attempt(signIn, wrong));
  await server.stranger.call(signIn, { ...right, deviceKey });
  // The member's success gives the stranger no fresh tries.
  expect((await server.stranger.attempt(signIn, wrong)).status).toBe(429);
});

test('devices that knew the old password get no tries of their own at the new one', async () => {
  const server = await startTestServer();
  const member = await server.addUser({ email });
  const thief = { ...right, deviceKey: 'the-laptop-of-a-thief-01' };
  await server.stranger.call(signIn, thief);
  await member.call(changePassword, { password, newPassword: 'a brand new password', deviceKey });
  await atOnce(MISSES_AT_ACCOUNT.max, () => server.stranger.attempt(signIn, wrong));
  expect((await server.stranger.attempt(signIn, thief)).status).toBe(429);
  await server.stranger.call(signIn, { email, password: 'a brand new password', deviceKey });
});

test('one network cannot try a password on account after account', async () => {
  const server = await startTestServer(BEHIND_PROXY);
  await useUp(server, MISSES_FROM_NETWORK, HOME, MISSES_FROM_NETWORK.max - 1);
  const statuses = [];
  for (const { user } of [await server.addUser(), await server.addUser()])
    statuses.push((await from(server, HOME).attempt(signIn, { ...wrong, email: user.email })).status);
  expect(statuses).toEqual([401, 429]);
});

test('an office that has made hundreds of accounts and signs in all at once is not held up', async () => {
  const server = await startTestServer(BEHIND_PROXY);
  await useUp(server, SIGN_UPS, HOME, 500);
  await useUp(server, ATTEMPTS, HOME, 500);
  await from(server, HOME).call(signUp, NEWCOMER);
  expect(countStatuses(await atOnce(15, () => from(server, HOME).attempt(signIn, right)))).toEqual({ 200: 15 });
});

test('a stolen session cannot be used to guess the password', async () => {
  const member = await (await startTestServer()).addUser();
  expect(countStatuses(await atOnce(12, () => member.attempt(deleteAccount, wrong)))).toEqual({ 400: 10, 429: 2 });
  expect((await member.attempt(deleteAccount, right)).status).toBe(429);
  await member.call(getMe, {});
});

test('an address is one network however it is written, and no text is an error', () => {
  fc.assert(
    fc.property(fc.ipV4(), (address) =>
      [`::ffff:${address}`, `${address}:5123`].every((form) => networkOf(form) === networkOf(address)),
    ),
  );
  fc.assert(fc.property(fc.ipV6(), (address) => networkOf(`[${address}]:443`) === networkOf(address)));
  fc.assert(fc.property(fc.string(), (text) => networkOf(text) !== ''));
  expect(networkOf('2001:db8:1:200::1')).not.toBe(networkOf('2001:db8:1:300::1'));
  expect(networkOf('::ffff:10.0.0.1')).not.toBe(networkOf('::ffff:10.0.0.2'));
});
