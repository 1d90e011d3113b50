import * as account from '@flipwright/core/api/account';
import { confirmEmail, getMe, requestPasswordReset, resetPassword, signIn, signUp } from '@flipwright/core/api/auth';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { createLogger } from '../../infra/logger';
import { readSettings } from '../../infra/settings';
import { TestClient } from '../../testing/client';
import { startTestServer } from '../../testing/vitest';
import { saveInventedDeal } from '../../testing/worksheets';
import { ExportedFile } from '../own-data/exported-file';
import { enroll, mailedCode, mailedToken, NEWCOMER, password, withSession } from '../../testing/accounts';
import { readEveryTable } from './read-everything';

const { email } = NEWCOMER;
const SAFARI =
  'Mozilla/5.0 (Macintosh; Intel Mac OS X 10_15_7) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/17.4 Safari/605.1.15';

test('devices are named, and can be signed out one by one or all at once', async () => {
  const server = await startTestServer();
  const member = await server.addUser({ email });
  const signInWith = async (agent: string) =>
    withSession(server, await new TestClient(server.url, undefined, { 'user-agent': agent }).call(signIn, NEWCOMER));
  const [laptop, phone] = [await signInWith(SAFARI), await signInWith('okhttp/4.12.0')];
  const { devices } = await laptop.call(account.listDevices, {});
  expect(devices.map(({ name, isCurrent }) => [name, isCurrent])).toEqual([
    ['Safari on macOS', true],
    ['Flipwright on Android', false],
    ['Unknown device', false],
  ]);
  const statuses = () =>
    Promise.all([laptop, phone, member].map(async (client) => (await client.attempt(getMe, {})).status));
  await laptop.call(account.signOutDevice, { id: devices[1]!.id });
  expect(await statuses()).toEqual([200, 401, 200]);
  await laptop.call(account.signOutOtherDevices, {});
  expect(await statuses()).toEqual([200, 401, 401]);
});

test("the download holds the member's records and files, and nobody else's", async () => {
  const server = await startTestServer();
  const [member, other] = [await server.addUser(), await server.addUser()];
  const [deal, othersDeal] = [await saveInventedDeal(member), await saveInventedDeal(other)];
  await server.services.files.put('key', Buffer.from('a deed'));
  const papers = {
    routes: [],
    exportData: async () => ({ papers: [{ file: new ExportedFile('key', '../deed.pdf') }] }),
  };
  server.services.features = [...server.services.features, papers];

  const archive = unzipSync((await member.call(account.downloadMyData, {})).bytes);
  const json = strFromU8(archive['data.json']!);
  expect(JSON.parse(json)).toMatchObject({ account: member.user, papers: [{ file: 'files/1-.._deed.pdf' }] });
  expect(strFromU8(archive['files/1-.._deed.pdf']!)).toBe('a deed');
  expect(json).toContain(deal.id);
  for (const secret of [othersDeal.id, other.user.email, '$argon2']) expect(json).not.toContain(secret);
});

test('no password, token or code reaches the log or stays readable in the database', async () => {
  let logged = '';
  const log = createLogger(readSettings({ LOG_LEVEL: 'debug' }), { write: (line) => void (logged += line) });
  const server = await startTestServer({ parts: { log } });
  const session = await server.stranger.call(signUp, NEWCOMER);
  const token = await mailedToken(server, email);
  await server.stranger.call(confirmEmail, { token });
  const { key, recoveryCodes } = await enroll(server, withSession(server, session));
  await server.stranger.call(requestPasswordReset, { email });
  const code = await mailedCode(server, email);
  await server.stranger.attempt(resetPassword, { email, password, code });

  const stored = JSON.stringify(await readEveryTable(server));
  expect(logged).toContain('/auth/reset-password');
  for (const secret of [password, session.token, token, code, ...recoveryCodes])
    for (const form of [secret, secret.replaceAll('-', '')]) expect(logged + stored).not.toContain(form);
  for (const personal of [key, email]) expect(logged).not.toContain(personal);
});

test('answers are never cached or sniffed, and an oversized body is refused', async () => {
  const { stranger } = await startTestServer();
  const { headers } = await stranger.attempt(signUp, NEWCOMER);
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
    'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
  });
  expect((await stranger.attempt(signIn, { email, password: 'x'.repeat(300_000) })).status).toBe(413);
});
