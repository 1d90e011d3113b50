import { hash, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database, Reader } from './database/database';
import { secrets } from './schema';

async function readSecret(reader: Reader, name: string): Promise<string | undefined> {
  const [row] = await reader.select().from(secrets).where(eq(secrets.name, name));
  return row?.value;
}

/** A random key, made on first use and shared by every server on the database. Not for use inside a transaction. */
export async function secretKey(db: Database, name: string): Promise<Buffer> {
  const value =
    (await readSecret(db.read, name)) ??
    (await db.transaction(async (tx) => {
      const fresh = randomBytes(32).toString('base64url');
      await tx.insert(secrets).values({ name, value: fresh }).onConflictDoNothing();
      return (await readSecret(tx, name)) ?? fresh;
    }));
  return Buffer.from(value, 'base64url');
}

/** What is stored in place of a token, or of anything else that must be recognized but not read. */
export const digestOf = (text: string): string => hash('sha256', text, 'base64url');
