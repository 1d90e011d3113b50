import { hash, verify } from '@node-rs/argon2';

// Phones and desktops can encode one accented letter differently.
const normalized = (password: string): string => password.normalize('NFKC');

/** Argon2id, with a random salt. */
export function hashPassword(password: string): Promise<string> {
  return hash(normalized(password));
}

export function isPassword(passwordHash: string, password: string): Promise<boolean> {
  return verify(passwordHash, normalized(password));
}
