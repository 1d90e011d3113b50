import { execFileSync, spawnSync } from 'node:child_process';
import { closeSync, mkdtempSync, openSync, readFileSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { getDeal } from '@flipwright/core/api/deals';
import { expect, onTestFinished, test } from 'vitest';
import { DIALECT } from '../infra/database/dialect';
import { advanceTo, applying, Chore, savingADeal } from './chores';
import { startImport, untilUploadIs } from './crash-targets';
import { inspect, prepareInstallation } from './installation';
import { expectEachOnce, listBargains, untilJobsAreDone } from './outcomes';
import { startServerProcess, type ServerProcess } from './server-process';

interface Disk {
  fill(server: ServerProcess): unknown;
  free(server: ServerProcess): unknown;
}

const succeeds = (command: string, ...args: string[]) => spawnSync(command, args).status === 0;

/** Only root can mount one. */
function smallDisk(folder: string): Disk | null {
  if (!succeeds('mount', '-t', 'tmpfs', '-o', 'size=32m', 'tmpfs', folder)) return null;
  onTestFinished(() => void execFileSync('umount', [folder]));
  const filler = join(folder, 'filler');
  return {
    fill() {
      expect(() => writeFileSync(filler, Buffer.alloc(32 * 2 ** 20))).toThrow('ENOSPC');
      expect(statfsSync(folder).bavail).toBe(0);
    },
    free: () => rmSync(filler),
  };
}

/** Any user on Linux can limit the size of their own process's files. */
function fileSizeLimit(): Disk | null {
  const limitTo = (bytes: string) => (server: ServerProcess) =>
    execFileSync('prlimit', [`--pid=${server.child.pid}`, `--fsize=${bytes}:`]);
  return succeeds('prlimit', '--version') ? { fill: limitTo('0'), free: limitTo('unlimited') } : null;
}

test.runIf(DIALECT === 'sqlite').for([
  ['a full disk', smallDisk],
  ['a limit on file size', fileSizeLimit],
] as const)(
  '%s is a clear error, and the server recovers by itself',
  { timeout: 300_000 },
  async ([, open], { skip }) => {
    const folder = mkdtempSync(join(tmpdir(), 'flipwright-disk-'));
    onTestFinished(() => rmSync(folder, { recursive: true }));
    const disk = open(folder) ?? skip('this user or system cannot make one');
    const installation = await prepareInstallation({ boxCount: 3, overrides: { DATA_DIR: folder } });
    const { owner, admin, dealId } = installation;
    const logFile = openSync(join(folder, 'server.log'), 'a');
    const server = await startServerProcess(installation.environment, logFile).finally(() => closeSync(logFile));
    const client = server.as(owner);
    const applicationIds: string[] = [];
    const saving = new Chore(savingADeal());
    const [uploading, submitting] = [1, 2].map(() => new Chore(applying(dealId, applicationIds))) as [Chore, Chore];
    await advanceTo(uploading, 'upload', client);
    await advanceTo(submitting, 'submit', client);
    const importId = await startImport(server.as(admin), 'Alder');
    await inspect(installation, (services) => listBargains(services, 2));

    disk.fill(server);
    const refusal = '507 The server is out of storage, so nothing was saved.';
    // SQLite may still have room in the files that it has.
    const saveUntilRefused = async () => {
      while (await saving.advance(client));
    };
    await expect(saveUntilRefused()).rejects.toThrow(refusal);
    for (const chore of [uploading, submitting]) await expect(chore.advance(client)).rejects.toThrow(refusal);
    // Enough to overrun the last block of the log, which is on the same disk.
    for (let reads = 0; reads < 100; reads++) await client.call(getDeal, { id: dealId });

    disk.free(server);
    expect([await saving.advance(client), await saving.advance(client)]).toEqual([true, true]);
    for (const chore of [uploading, submitting]) await advanceTo(chore, 'draft', client);
    await untilUploadIs(server.as(admin), importId, 'imported');
    await inspect(installation, async (services) => {
      await untilJobsAreDone(services);
      await expectEachOnce(installation, services, client, { bargainCount: 2, applicationIds, crashCount: 0 });
    });
    expect(readFileSync(join(folder, 'server.log'), 'utf8')).toContain(`submit","status":200`);
  },
);
