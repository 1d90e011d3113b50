import { systemCode } from '../errors';

export const FILE_KEY = /^[\w-]{1,128}$/;

export interface FileStore {
  /** Resolves once the bytes are safely stored. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array>;
  /** A missing file is not an error. */
  delete(key: string): Promise<void>;
  keys(): Promise<string[]>;
}

/** Every store fails on a missing file as the disk does. */
export const missingFile = (key: string): Error =>
  Object.assign(new Error(`The stored file ${key} is missing`), { code: 'ENOENT' });

export function readIfPresent(files: FileStore, key: string): Promise<Uint8Array | null> {
  return files.get(key).catch((error: unknown) => {
    if (systemCode(error) !== 'ENOENT') throw error;
    return null;
  });
}
