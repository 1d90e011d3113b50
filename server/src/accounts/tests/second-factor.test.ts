import * as account from '@flipwright/core/api/account';
import { getMe, requestPasswordReset, resetPassword, signIn } from '@flipwright/core/api/auth';
import { expect, test } from 'vitest';
import type { TestClient } from '../../testing/client';
import { startTestServer } from '../../testing/vitest';
import { AUTHENTICATOR_MISSES } from '../second-factor/check';
import { startSession } from '../sessions';
import { updateUser } from '../users';
import { atOnce, countStatuses, enroll, mailedCode, nextCode, password, withSession } from '../../testing/accounts';
import { runCommand } from './run-command';

const email = 'pat@example.com';

async function enrolledMember() {
  const server = await startTestServer();
  const member = await server.addUser({ email });
  const trySignIn = (secondFactorCode?: string) =>
    server.stranger.attempt(signIn, { email, password, secondFactorCode });
  return { server, member, trySignIn, ...(await enroll(server, member)) };
}

const gateOf = async (client: TestClient) => (await client.attempt(account.listDevices, {})).error?.code;

test('nothing changes until the session that gave the password gives a right code; then other sessions end', async () => {
  const server = await startTestServer();
  const member = await server.addUser({ email });
  const { key, uri } = await member.call(account.beginSecondFactor, { password });
  expect(uri).toMatch(new RegExp(`^otpauth://totp/Flipwright:pat%40example.com\\?.*secret=${key}`));
  const elsewhere = withSession(server, await server.stranger.call(signIn, { email, password }));
  expect((await member.attempt(account.turnOnSecondFactor, { secondFactorCode: '000000' })).status).toBe(400);
  const secondFactorCode = nextCode(server, key);
  expect((await elsewhere.attempt(account.turnOnSecondFactor, { secondFactorCode })).status).toBe(409);
  await member.call(account.turnOnSecondFactor, { secondFactorCode });
  expect([await gateOf(member), await gateOf(elsewhere)]).toEqual([undefined, 'unauthenticated']);
  expect((await member.attempt(account.beginSecondFactor, { password })).status).toBe(409);
});

test('sign-in asks for a code after the password, and each code works once, even in a race', async () => {
  const { server, member, key, recoveryCodes, trySignIn } = await enrolledMember();
  expect((await trySignIn()).error?.code).toBe('second_factor_needed');
  for (const code of [nextCode(server, key), recoveryCodes[3]!.toLowerCase()]) {
    expect(
      (await server.stranger.attempt(signIn, { email, password: 'wrong', secondFactorCode: code })).error?.code,
    ).toBe('wrong_credentials');
    expect(countStatuses(await atOnce(3, () => trySignIn(code)))).toEqual({ 200: 1, 400: 2 });
  }
  expect(await member.call(account.getSecurity, {})).toMatchObject({ secondFactorOn: true, recoveryCodesLeft: 9 });
});

test('a code is good for one step after its own, and no longer', async () => {
  const { server, key, trySignIn } = await enrolledMember();
  server.advanceClock(30_000 - (server.services.clock.date().getTime() % 30_000));
  const [stale, late] = [nextCode(server, key), nextCode(server, key)];
  server.advanceClock(30_000);
  expect([(await trySignIn(stale)).status, (await trySignIn(late)).status]).toEqual([400, 200]);
});

test('guessing codes stops, and a recovery code still works', async () => {
  const { server, key, recoveryCodes, trySignIn } = await enrolledMember();
  expect(countStatuses(await atOnce(AUTHENTICATOR_MISSES.max + 2, () => trySignIn('000000')))).toEqual({
    400: 10,
    429: 2,
  });
  expect((await trySignIn(nextCode(server, key))).status).toBe(429);
  expect((await trySignIn(recoveryCodes[0])).status).toBe(200);
});

test('neither a password reset nor a session made some other way gets around it', async () => {
  const { server, member, key, trySignIn } = await enrolledMember();
  expect(await gateOf(withSession(server, await startSession(server.services, member.user)))).toBe('unauthenticated');
  await server.stranger.call(requestPasswordReset, { email });
  const reset = { email, password: 'a brand new password', code: await mailedCode(server, email) };
  expect((await server.stranger.attempt(resetPassword, reset)).error?.code).toBe('second_factor_needed');
  expect((await server.stranger.attempt(resetPassword, { ...reset, secondFactorCode: '000000' })).status).toBe(400);
  expect((await trySignIn()).error?.code).toBe('second_factor_needed');
  const session = await server.stranger.call(resetPassword, { ...reset, secondFactorCode: nextCode(server, key) });
  expect((await withSession(server, session).call(account.getSecurity, {})).secondFactorOn).toBe(true);
});

test('new recovery codes and turning off both need a code', async () => {
  const { server, member, key, recoveryCodes: old, trySignIn } = await enrolledMember();
  const { recoveryCodes } = await member.call(account.renewRecoveryCodes, {
    password,
    secondFactorCode: nextCode(server, key),
  });
  expect((await member.attempt(account.turnOffSecondFactor, { password, secondFactorCode: old[0]! })).status).toBe(400);
  await member.call(account.turnOffSecondFactor, { password, secondFactorCode: recoveryCodes[0]! });
  expect((await trySignIn()).status).toBe(200);
});

test('the operator can remove a lost one, which ends every session', async () => {
  const { server, member, trySignIn } = await enrolledMember();
  await runCommand(server, 'reset-second-factor', email);
  expect([await gateOf(member), (await trySignIn()).status]).toEqual(['unauthenticated', 200]);
});

test('a stranger cannot hold an address that is not theirs behind a second factor', async () => {
  const squatter = await (await startTestServer()).addUser({ emailConfirmed: false });
  expect((await squatter.attempt(account.beginSecondFactor, { password })).error?.message).toMatch(
    /Confirm your email/,
  );
});

test('once required, staff can only set one up: in sessions that exist, after a promotion, and after turning it off', async () => {
  const server = await startTestServer();
  const [admin, expert, member] = [
    await server.addUser({ role: 'admin' }),
    await server.addUser({ role: 'expert' }),
    await server.addUser(),
  ];
  expect((await admin.attempt(account.setSecondFactorPolicy, { requiredOfStaff: true })).status).toBe(409);
  await enroll(server, admin);
  await admin.call(account.setSecondFactorPolicy, { requiredOfStaff: true });
  expect(await admin.call(account.getSecondFactorPolicy, {})).toEqual({ requiredOfStaff: true, staffWithout: 1 });
  expect([await gateOf(expert), await gateOf(member)]).toEqual(['second_factor_setup_needed', undefined]);
  await expert.call(getMe, {});

  await server.services.db.transaction((tx) => updateUser(tx, member.user.id, { role: 'expert' }));
  expect(await gateOf(member)).toBe('second_factor_setup_needed');

  const { key } = await enroll(server, expert);
  expect(await gateOf(expert)).toBeUndefined();
  await expert.call(account.turnOffSecondFactor, { password, secondFactorCode: nextCode(server, key) });
  expect(await gateOf(expert)).toBe('second_factor_setup_needed');
  await admin.call(account.setSecondFactorPolicy, { requiredOfStaff: false });
  expect(await gateOf(expert)).toBeUndefined();
});
