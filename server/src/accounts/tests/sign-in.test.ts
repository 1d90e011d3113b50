import { updateProfile } from '@flipwright/core/api/account';
import { getMe, signIn, signOut, signUp } from '@flipwright/core/api/auth';
import { DAY_MS } from '@flipwright/core/calendar';
import { decodeJwt, SignJWT, UnsecuredJWT } from 'jose';
import { expect, test, vi } from 'vitest';
import { startTestServer } from '../../testing/vitest';
import { dropExpiredJob } from '../drop-expired';
import { accountCodes, familiarClients, sessions, users } from '../schema';
import { atOnce, countStatuses, NEWCOMER, password, withSession } from '../../testing/accounts';

test('an unknown email is told apart from a wrong password, and letter case never matters', async () => {
  const { stranger } = await startTestServer();
  expect((await stranger.attempt(signIn, NEWCOMER)).error?.code).toBe('unknown_email');
  const { user } = await stranger.call(signUp, { ...NEWCOMER, email: ' New@Example.COM ' });
  expect(user.email).toBe('new@example.com');
  expect((await stranger.call(signIn, { email: 'NEW@example.com', password })).user.id).toBe(user.id);
  expect((await stranger.attempt(signIn, { ...NEWCOMER, password: 'wrong' })).error?.code).toBe('wrong_credentials');
  expect((await stranger.attempt(signUp, { ...NEWCOMER, email: 'nEw@example.com' })).status).toBe(409);
});

test('simultaneous sign-ups with one email make one account', async () => {
  const { stranger } = await startTestServer();
  expect(countStatuses(await atOnce(6, () => stranger.attempt(signUp, NEWCOMER)))).toEqual({ 200: 1, 409: 5 });
});

test('passwords are stored as salted argon2id, and an accent may be typed in either encoding', async () => {
  const { stranger, services } = await startTestServer();
  for (const email of ['a@example.com', 'b@example.com'])
    await stranger.call(signUp, { ...NEWCOMER, email, password: 'caf\u00e9 au lait' });
  const hashes = (await services.db.read.select().from(users)).map(({ passwordHash }) => passwordHash);
  expect(new Set(hashes).size).toBe(2);
  expect(hashes[0]).toMatch(/^\$argon2id\$/);
  expect((await stranger.attempt(signIn, { email: 'a@example.com', password: 'cafe\u0301 au lait' })).status).toBe(200);
});

test('protected fields are ignored at sign-up and in the profile', async () => {
  const server = await startTestServer();
  const grab = { role: 'admin', emailConfirmed: true, id: 'chosen', isActive: false, passwordHash: 'x' };
  const session = await server.stranger.call(signUp, { ...NEWCOMER, ...grab });
  expect(session.user).toMatchObject({
    role: 'member',
    emailConfirmed: false,
    id: expect.not.stringMatching('chosen'),
  });
  const edit = { ...NEWCOMER, ...grab, email: 'other@example.com', name: 'Renamed', phone: null };
  expect(await withSession(server, session).call(updateProfile, edit)).toEqual({ ...session.user, name: 'Renamed' });
  await server.stranger.call(signIn, NEWCOMER);
});

test('a token opens nothing once signed out, or when forged for a live session', async () => {
  const server = await startTestServer();
  const member = await server.addUser();
  const claims = decodeJwt(member.token);
  const forgeries = [
    new UnsecuredJWT(claims).encode(),
    await new SignJWT(claims).setProtectedHeader({ alg: 'HS256' }).sign(Buffer.alloc(32)),
  ];
  for (const token of forgeries) expect((await withSession(server, { token }).attempt(getMe, {})).status).toBe(401);
  await member.call(signOut, {});
  expect((await member.attempt(getMe, {})).error?.code).toBe('unauthenticated');
});

test('a session ends after 30 days without use, and use renews it', async () => {
  const server = await startTestServer();
  const [active, idle] = [await server.addUser(), await server.addUser()];
  server.advanceClock(20 * DAY_MS);
  await active.call(getMe, {});
  await vi.waitFor(async () => {
    const rows = await server.services.db.read.select().from(sessions);
    expect(rows.some(({ createdAt, lastSeenAt }) => lastSeenAt > createdAt)).toBe(true);
  });
  server.advanceClock(11 * DAY_MS);
  expect([(await active.attempt(getMe, {})).status, (await idle.attempt(getMe, {})).status]).toEqual([200, 401]);
});

test('deactivated staff are refused, but only after the right password', async () => {
  const server = await startTestServer();
  const { email } = (await server.addUser({ role: 'expert', isActive: false })).user;
  expect((await server.stranger.attempt(signIn, { email, password: 'wrong' })).status).toBe(401);
  expect((await server.stranger.attempt(signIn, { email, password })).status).toBe(403);
});

test('sessions, codes and remembered clients are dropped once they have expired, and not before', async () => {
  const { stranger, services, advanceClock } = await startTestServer();
  await stranger.call(signUp, NEWCOMER);
  const countsAfterJob = async () => {
    await dropExpiredJob.run(services, null);
    return Promise.all([sessions, accountCodes, familiarClients].map((table) => services.db.read.$count(table)));
  };
  expect(await countsAfterJob()).toEqual([1, 1, 1]);
  advanceClock(181 * DAY_MS);
  expect(await countsAfterJob()).toEqual([0, 0, 0]);
});
