import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import type { Options } from 'csv-parse';
import { CSV_WORKER_BUNDLE } from '../../paths';
import { UnsplittableText } from './csv-rows';

const PIECES_AHEAD = 8;

/** `textOf` lets none through. Joined cells take half as long to read back as JSON, whose short texts V8 interns. */
export const BETWEEN_CELLS = '\0';

export type CsvReply = { rows: string[] } | { ending: 'whole' | 'damaged' };

/** `csvRows` on another core: splitting rows takes as long as all that is then done with them. */
export async function* csvRowsInThread(texts: AsyncIterable<string>, options: Options): AsyncGenerator<string[][]> {
  const worker = new Worker(CSV_WORKER_BUNDLE, { workerData: options, execArgv: [] });
  const replies = on(worker, 'message');
  async function nextRows(): Promise<string[][] | null> {
    const [reply] = (await replies.next()).value as [CsvReply];
    if ('rows' in reply) return reply.rows.map((row) => row.split(BETWEEN_CELLS));
    if (reply.ending === 'damaged') throw new UnsplittableText();
    return null;
  }
  try {
    let sent = 0;
    for await (const text of texts) {
      worker.postMessage(text);
      if (++sent > PIECES_AHEAD) yield (await nextRows()) ?? [];
    }
    worker.postMessage(null);
    for (let rows = await nextRows(); rows; rows = await nextRows()) yield rows;
  } finally {
    await worker.terminate();
  }
}
