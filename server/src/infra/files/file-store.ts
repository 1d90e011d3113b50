export interface FileStore {
  /** Resolves once the bytes are safely stored. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Uint8Array>;
  /** A missing file is not an error. */
  delete(key: string): Promise<void>;
  keys(): Promise<string[]>;
}
