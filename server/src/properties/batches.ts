import type { Placeholder } from 'drizzle-orm';
import type { Reader } from '../infra/database/database';
import { numberedSlot, prepared } from '../infra/database/prepared';

export function* chunksOf<Item>(items: Iterable<Item>, size: number): Generator<Item[]> {
  let chunk: Item[] = [];
  for (const item of items) {
    if (chunk.push(item) < size) continue;
    yield chunk;
    chunk = [];
  }
  if (chunk.length > 0) yield chunk;
}

export type KeyedQuery<Row> = (
  db: Reader,
  keys: Iterable<string | number>,
  values?: Record<string, unknown>,
) => Promise<Row[]>;

/** A prepared query over any number of keys. A statement has a fixed number of slots, so spare ones hold null. */
export function preparedForKeys<Row>(
  slotCount: number,
  build: (
    db: Reader,
    keys: Placeholder[],
  ) => { prepare(name?: string): { execute(values?: Record<string, unknown>): Promise<Row[]> } },
): KeyedQuery<Row> {
  const select = prepared((db) =>
    build(
      db,
      Array.from({ length: slotCount }, (_, slot) => numberedSlot(slot)),
    ),
  );
  return async (db, keys, values) => {
    const pages: Row[][] = [];
    for (const chunk of chunksOf<string | number | null>(keys, slotCount)) {
      while (chunk.length < slotCount) chunk.push(null);
      pages.push(await select(db, Object.assign(chunk, values)));
    }
    return pages.length === 1 ? (pages[0] ?? []) : pages.flat();
  };
}
