import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { signIn } from '@flipwright/core/api/auth';
import { getClientSettings } from '@flipwright/core/api/health';
import * as api from '@flipwright/core/api/staff';
import { expect, onTestFinished, test } from 'vitest';
import { claimDemoFolder } from '../../cli/demo-folder';
import { WORKER_BUNDLE } from '../../paths';
import { TestClient } from '../../testing/client';
import { startTestServer } from '../../testing/vitest';
import { tokenOf } from './invite';

const CLI = join(dirname(WORKER_BUNDLE), 'cli.js');

async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'flipwright-demo-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

async function startDemo(cwd: string, environment: Record<string, string>) {
  const env = { PORT: '0', LOG_LEVEL: 'error', ...environment };
  const child = spawn(process.execPath, [CLI, 'serve', '--demo'], { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit');
  const stop = async () => (child.kill(), (await exited)[0]);
  onTestFinished(async () => void (await stop()));
  const signIns = [];
  for await (const line of createInterface(child.stdout)) {
    const [, role, email, password] = /^ +(\w+) +(\S+@\S+) +(\S+)$/.exec(line) ?? [];
    if (email && password) signIns.push({ role, email, password });
    const url = /ready at (\S+)/.exec(line)?.[1];
    if (url) return { client: new TestClient(url), signIns, stop };
  }
  throw new Error('The demo did not start');
}

test('create-admin prints a link that makes that address an admin', async () => {
  const server = await startTestServer();
  const member = await server.addUser();
  const { DATA_DIR, DATABASE_URL } = server.services.settings;
  const run = (email: string) =>
    promisify(execFile)(process.execPath, [CLI, 'create-admin', email], { env: { DATA_DIR, DATABASE_URL } });

  const { stdout } = await run(member.user.email.toUpperCase());
  expect(await member.call(api.acceptInvitation, { token: tokenOf(stdout.trim()) })).toEqual({ role: 'admin' });
  await expect(run('nobody')).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('not an email') });
});

test(
  'the demo is filled once, prints new sign-ins at each start, and leaves real data and mail alone',
  { timeout: 180_000 },
  async () => {
    const cwd = await scratchFolder();
    const real = await startTestServer();
    const { DATA_DIR, DATABASE_URL = '' } = real.services.settings;
    const environment = { DATA_DIR, DATABASE_URL, SMTP_URL: real.url.replace('http', 'smtp') };
    const auditLogOf = async ({ client, signIns }: Awaited<ReturnType<typeof startDemo>>) =>
      new TestClient(client.url, (await client.call(signIn, signIns[2]!)).token).call(api.listAuditEntries, {});

    const first = await startDemo(cwd, environment);
    const filled = await auditLogOf(first);
    expect(await first.stop()).toBe(0);
    const second = await startDemo(cwd, environment);

    const sessions = await Promise.all(second.signIns.map((each) => second.client.call(signIn, each)));
    expect(sessions.map(({ user }) => user.role)).toEqual(['member', 'expert', 'admin']);
    expect((await second.client.attempt(signIn, first.signIns[2]!)).status).toBe(401);
    expect(await auditLogOf(second)).toEqual(filled);
    expect((await second.client.call(getClientSettings, {})).sendsMail).toBe(false);
    expect((await real.stranger.attempt(signIn, second.signIns[2]!)).error?.code).toBe('unknown_email');
    expect(await readdir(cwd)).toEqual(['demo-data']);
  },
);

test('the demo refuses a folder that is not its own, and starts over in one that it left half filled', async () => {
  const root = await scratchFolder();
  const [real, other, demo] = [join(root, 'data'), join(root, 'other'), join(root, 'demo')];
  await mkdir(other);
  await writeFile(join(other, 'flipwright.db'), '');
  for (const folder of [real, root, other])
    await expect(claimDemoFolder(folder, real)).rejects.toThrow('not a demo folder');
  expect(await readdir(other)).toEqual(['flipwright.db']);

  await claimDemoFolder(demo, real);
  await writeFile(join(demo, 'flipwright.db'), '');
  expect(await claimDemoFolder(demo, real)).toEqual({ isFilled: false });
  expect(await readdir(demo)).not.toContain('flipwright.db');
});
