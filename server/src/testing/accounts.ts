import * as account from '@flipwright/core/api/account';
import { Secret, TOTP } from 'otpauth';
import { TestClient } from './client';
import { saveTownBox } from './leads';
import { TEST_PASSWORD, type TestServer } from './server';
import { saveInventedDeal } from './worksheets';

export const password = TEST_PASSWORD;
export const NEWCOMER = { email: 'new@example.com', password, name: 'New', state: 'AZ', flipsCompleted: 0 };

/** Delivers what is queued, and gives the mail to one address. */
export async function inbox(server: TestServer, email: string) {
  await server.runJobs();
  return server.sentMail.filter(({ to }) => to === email);
}

async function lastMatch(server: TestServer, email: string, pattern: RegExp) {
  return (await inbox(server, email)).flatMap(({ text }) => pattern.exec(text)?.[1] ?? []).at(-1)!;
}

export const mailedToken = (server: TestServer, email: string) => lastMatch(server, email, /confirm\?token=(\S+)/);
export const mailedCode = (server: TestServer, email: string) => lastMatch(server, email, /^(\w{4}-\w{4}-\w{4})$/m);

/** Waits for the authenticator's next code, by moving the server's clock. */
export function nextCode(server: TestServer, key: string) {
  server.advanceClock(30_000);
  return TOTP.generate({ secret: Secret.fromBase32(key), timestamp: server.services.clock.epochMs() });
}

export async function enroll(server: TestServer, user: TestClient) {
  const { key } = await user.call(account.beginSecondFactor, { password });
  return { key, ...(await user.call(account.turnOnSecondFactor, { secondFactorCode: nextCode(server, key) })) };
}

export const withSession = (server: TestServer, { token }: { token: string }) => new TestClient(server.url, token);
export const from = (server: TestServer, address: string) =>
  new TestClient(server.url, undefined, { 'x-forwarded-for': address });

export function countStatuses(replies: { status: number }[]) {
  const counts: Record<number, number> = {};
  for (const { status } of replies) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export const atOnce = <T>(count: number, call: (index: number) => Promise<T>) =>
  Promise.all(Array.from({ length: count }, (_, index) => call(index)));

/** Gives the deal's id. */
export async function saveDealAndBuyBox(server: TestServer, token: string) {
  const member = withSession(server, { token });
  await saveTownBox(member);
  return (await saveInventedDeal(member)).id;
}
