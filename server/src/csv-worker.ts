import { on } from 'node:events';
import { parentPort, workerData, type MessagePort } from 'node:worker_threads';
import type { Options } from 'csv-parse';
import { csvRows, UnsplittableText } from './imports/tables/csv-rows';
import { BETWEEN_CELLS, type CsvReply } from './imports/tables/csv-thread';

const port = parentPort as MessagePort;
const reply = (message: CsvReply): void => port.postMessage(message);

async function* texts(): AsyncGenerator<string> {
  for await (const [text] of on(port, 'message')) {
    if (text === null) return;
    yield text as string;
  }
}

try {
  for await (const rows of csvRows(texts(), workerData as Options))
    reply({ rows: rows.map((cells) => cells.join(BETWEEN_CELLS)) });
  reply({ ending: 'whole' });
} catch (error) {
  if (!(error instanceof UnsplittableText)) throw error;
  reply({ ending: 'damaged' });
}
