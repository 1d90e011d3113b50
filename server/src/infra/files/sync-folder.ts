import { open } from 'node:fs/promises';

/** A new file's name survives a power cut only once its folder is flushed too. Windows cannot open a folder. */
export async function syncFolder(folder: string): Promise<void> {
  if (process.platform === 'win32') return;
  const handle = await open(folder);
  await handle.sync().finally(() => handle.close());
}
