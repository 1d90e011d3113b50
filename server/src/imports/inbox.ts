import { mkdir, readdir, rename, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { parsePlace } from '@flipwright/core/imports';
import { SECOND_MS } from '../infra/clock';
import { AppError, asAppError } from '../infra/errors';
import type { Services } from '../infra/services';
import { describeObstacle } from './command/describe';
import { importFile } from './import-file';
import { localFile } from './tables/table';

/** A file that changed this lately may still be being copied. */
const SETTLING_MS = 2 * SECOND_MS;
const UNFINISHED_NAME = /^[.~]|\.(part|partial|filepart|crdownload|download|tmp)$/i;
const PLACE_ADVICE = 'Put it in a folder of the inbox that is named for its place, such as "Milwaukee, WI".';

interface WaitingFile {
  path: string;
  name: string;
  place: string | undefined;
  modifiedMs: number;
}

export const inboxFolder = ({ settings }: Services): string => join(settings.DATA_DIR, 'inbox');

export async function makeInbox(services: Services): Promise<void> {
  await mkdir(inboxFolder(services), { recursive: true });
}

async function filesIn(folder: string, place?: string): Promise<WaitingFile[]> {
  const files: WaitingFile[] = [];
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    const { name } = entry;
    const path = join(folder, name);
    if (entry.isDirectory() && !place && parsePlace(name)) files.push(...(await filesIn(path, name)));
    else if (entry.isFile() && !UNFINISHED_NAME.test(name))
      files.push({ path, name, place, modifiedMs: (await stat(path)).mtimeMs });
  }
  return files;
}

async function hasSettled({ path, modifiedMs }: WaitingFile): Promise<boolean> {
  await sleep(Math.max(0, Math.min(SETTLING_MS, modifiedMs + SETTLING_MS - Date.now())));
  return (await stat(path)).mtimeMs === modifiedMs;
}

/** Why the file was refused, or null. A fault of the server is thrown, so that the file is tried again. */
async function refusalOf(services: Services, { path, place }: WaitingFile): Promise<string | null> {
  try {
    const request = { file: await localFile(path), ownerId: null, choices: { place } };
    const { obstacle } = (await importFile(services, request, { actorId: null })).preview;
    if (obstacle?.choice === 'place') return `${obstacle.message} ${PLACE_ADVICE}`;
    return obstacle && `Run "flipwright import" on it. ${describeObstacle(obstacle)}`;
  } catch (error) {
    if (error instanceof AppError && ['unsupported_file', 'too_large', 'invalid_input'].includes(error.code))
      return error.message;
    throw error;
  }
}

async function importWaitingFile(services: Services, file: WaitingFile): Promise<void> {
  if (!(await hasSettled(file))) return;
  const refusal = await refusalOf(services, file);
  const folder = join(inboxFolder(services), refusal ? 'refused' : 'imported');
  const destination = join(folder, `${services.clock.now().replace(/[-:.]/g, '')}-${file.name.slice(-150)}`);
  await mkdir(folder, { recursive: true });
  if (refusal) await writeFile(`${destination}.why.txt`, `${refusal}\n`);
  await rename(file.path, destination);
  services.log[refusal ? 'warn' : 'info'](
    { file: file.name, refusal },
    `inbox file ${refusal ? 'refused' : 'imported'}`,
  );
}

/** Imports the inbox's files for everyone, oldest first, and moves each aside. Long work: call it in a worker. */
export async function importInbox(services: Services): Promise<void> {
  const warn = (err: unknown): void =>
    services.log.warn({ err }, `the inbox will be tried again. ${asAppError(err).message}`);
  const files = await makeInbox(services)
    .then(() => filesIn(inboxFolder(services)))
    .catch(warn);
  for (const file of files?.sort((a, b) => a.modifiedMs - b.modifiedMs) ?? [])
    await importWaitingFile(services, file).catch(warn);
}
