import { join } from 'node:path';
import { getMe, signOut } from '@flipwright/core/api/auth';
import SqliteConnection from 'better-sqlite3';
import { expect, test } from 'vitest';
import { FEATURES } from '../../features';
import { startTestServer } from '../../testing/vitest';
import { DIALECT } from '../database/dialect';
import { SQLITE_FILE_NAME } from '../database/sqlite';
import { readSettings } from '../settings';

test('the OpenAPI document describes every endpoint', async () => {
  const { url } = await startTestServer();
  const { paths } = JSON.parse(await (await fetch(`${url}/api/openapi.json`)).text());
  for (const { endpoint } of FEATURES.flatMap(({ routes }) => routes))
    expect(paths[`/api${endpoint.path}`][endpoint.method]).toMatchObject({
      summary: endpoint.summary,
      'x-access': endpoint.access,
    });
});

test.for([
  ['/api/nothing', '{}', 404, 'not_found'],
  ['/api/auth/sign-in', '{"email":', 400, 'invalid_input'],
  ['/api/auth/sign-in', '{"email":"a\\u0000@example.com","password":"x"}', 400, 'invalid_input'],
  ['/api/auth/sign-in', '{"__proto__":{"email":"a@example.com","password":"x"}}', 400, 'invalid_input'],
  ['/api/auth/sign-in', ' '.repeat(300_000), 413, 'too_large'],
] as const)('an error at %s has the one shape (%#)', async ([path, body, status, code]) => {
  const { url } = await startTestServer();
  const response = await fetch(url + path, { method: 'POST', body });
  expect([response.status, await response.json()]).toMatchObject([
    status,
    { error: { code, message: expect.any(String) } },
  ]);
});

test.runIf(DIALECT === 'sqlite')(
  'a locked database gives 503 to writes, still answers reads, and recovers',
  async () => {
    const server = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
    const member = await server.addUser();
    const otherProgram = new SqliteConnection(join(server.services.settings.DATA_DIR, SQLITE_FILE_NAME));
    otherProgram.exec('BEGIN IMMEDIATE');
    const write = member.attempt(signOut, {});
    expect(await member.call(getMe, {})).toEqual(member.user);
    expect(await write).toMatchObject({ status: 503, error: { code: 'busy' } });
    otherProgram.close();
    expect((await member.attempt(signOut, {})).status).toBe(204);
  },
);

test('settings default to loopback, and a wrong one is named without its value', () => {
  expect(readSettings({ PORT: '' })).toMatchObject({ HOST: '127.0.0.1', PORT: 4400, TRUSTED_PROXIES: 0 });
  const read = () => readSettings({ PORT: 'eighty', SMTP_URL: 'http://user:secret@relay' });
  expect(read).toThrow(/PORT.*SMTP_URL/);
  expect(read).not.toThrow(/secret/);
});
