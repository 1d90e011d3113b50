import type { Transform } from 'node:stream';
import { finished } from 'node:stream/promises';
import { awaitedLater } from '../../infra/errors';

/** What a streaming parser makes of each piece of text, a batch at a time: awaiting each row would double the cost. */
export async function* parsedBatches<Item>(texts: AsyncIterable<string>, parser: Transform): AsyncGenerator<Item[]> {
  const items: Item[] = [];
  parser.on('data', (item: Item) => items.push(item));
  const done = awaitedLater(finished(parser));
  try {
    for await (const text of texts) {
      await new Promise<void>((resolve, reject) => parser.write(text, (error) => (error ? reject(error) : resolve())));
      yield items.splice(0);
    }
    parser.end();
    await done;
    yield items;
  } catch (error) {
    // So that the caller can tell where the damage begins.
    yield items;
    throw error;
  } finally {
    parser.destroy();
  }
}
