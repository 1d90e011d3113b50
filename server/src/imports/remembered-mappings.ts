import type { ColumnMapping } from '@flipwright/core/imports';
import { inArray } from 'drizzle-orm';
import type { Reader, Transaction } from '../infra/database/database';
import { digestOf } from '../infra/secrets';
import { headerKey } from './records/synonyms';
import { rememberedMappings } from './schema';

function keyOf(ownerId: string | null, columns: string[]): string {
  return digestOf(JSON.stringify([ownerId, columns.map(headerKey).sort()]));
}

/** The owner's own mapping for files with these columns, or else the shared one. */
export async function recallMapping(db: Reader, ownerId: string | null, columns: string[]): Promise<ColumnMapping> {
  const rows = await db
    .select()
    .from(rememberedMappings)
    .where(inArray(rememberedMappings.key, [keyOf(ownerId, columns), keyOf(null, columns)]));
  return (rows.find((row) => row.ownerId === ownerId) ?? rows[0])?.mapping ?? {};
}

export async function rememberMapping(
  tx: Transaction,
  ownerId: string | null,
  columns: string[],
  mapping: ColumnMapping,
): Promise<void> {
  await tx
    .insert(rememberedMappings)
    .values({ key: keyOf(ownerId, columns), ownerId, mapping })
    .onConflictDoUpdate({ target: rememberedMappings.key, set: { mapping } });
}
