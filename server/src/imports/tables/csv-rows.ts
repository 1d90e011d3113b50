import { CsvError, parse, type Options } from 'csv-parse';
import { parsedBatches } from './parse-stream';

export class UnsplittableText extends Error {}

/** A batch of rows for each piece of text, and one more at the end. The rows before any damage come first. */
export async function* csvRows(texts: AsyncIterable<string>, options: Options): AsyncGenerator<string[][]> {
  try {
    yield* parsedBatches<string[]>(texts, parse(options));
  } catch (error) {
    throw error instanceof CsvError ? new UnsplittableText() : error;
  }
}
