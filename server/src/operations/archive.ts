import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { MEGABYTE } from '@flipwright/core/api/endpoint';
import { extract, pack } from 'tar-stream';
import { AppError, awaitedLater } from '../infra/errors';
import { countPiece, pieceSchema, type Piece, type Tally } from './pieces';

const HEADER_NAME = 'flipwright.json';
const FILES_FOLDER = 'files/';
const CHECKSUM_NAME = 'sha256';
const MAX_ENTRY_BYTES = 256 * MEGABYTE;

function entryOf(piece: Piece, place: number): [name: string, bytes: Buffer] {
  if (piece.kind === 'file') return [FILES_FOLDER + piece.key, Buffer.from(piece.bytes)];
  const name = piece.kind === 'header' ? HEADER_NAME : `tables/${piece.table.name}/${place}.json`;
  return [name, Buffer.from(JSON.stringify(piece))];
}

function pieceOf(name: string, bytes: Buffer): Piece {
  const isFile = name.startsWith(FILES_FOLDER);
  const parsed = pieceSchema.safeParse(
    isFile ? { kind: 'file', key: name.slice(FILES_FOLDER.length), bytes } : JSON.parse(bytes.toString()),
  );
  if (!parsed.success) throw new Error('it holds something that a backup never does');
  return parsed.data;
}

/** A gzipped tar file with an entry for each piece, and last a checksum of them all. */
export async function writeArchive(path: string, pieces: AsyncIterable<Piece>): Promise<Tally> {
  const [tar, checksum, tally] = [pack(), createHash('sha256'), { rows: 0, files: 0 }];
  const add = (name: string, bytes: Buffer): Promise<void> =>
    new Promise((resolve, reject) => {
      const entry = tar.entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve()));
      entry.on('error', reject);
    });
  async function addAll(): Promise<void> {
    let place = 0;
    for await (const piece of pieces) {
      const [name, bytes] = entryOf(piece, place++);
      checksum.update(name).update(bytes);
      countPiece(tally, piece);
      await add(name, bytes);
    }
    await add(CHECKSUM_NAME, Buffer.from(checksum.digest('hex')));
    tar.finalize();
  }
  const file = createWriteStream(path, { flags: 'wx', mode: 0o600, flush: true });
  const adding = addAll().catch((error: Error) => tar.destroy(error));
  await pipeline(tar, createGzip({ level: 1, chunkSize: MEGABYTE }), file).finally(() => adding);
  return tally;
}

/** Only the end shows that the whole was sound. No name in the archive is ever used as a path. */
export async function* readArchive(path: string): AsyncGenerator<Piece> {
  const [tar, checksum] = [extract(), createHash('sha256')];
  const reading = awaitedLater(pipeline(createReadStream(path), createGunzip({ chunkSize: MEGABYTE }), tar));
  let [isFirst, isComplete] = [true, false];
  try {
    for await (const entry of tar) {
      const { name, type, size = 0 } = entry.header;
      if (isComplete || type !== 'file' || size > MAX_ENTRY_BYTES || isFirst !== (name === HEADER_NAME))
        throw new Error('it is not laid out as one');
      const bytes = await buffer(entry);
      if (name === CHECKSUM_NAME) {
        if (bytes.toString() !== checksum.digest('hex')) throw new Error('its checksum is wrong');
        isComplete = true;
        continue;
      }
      const piece = pieceOf(name, bytes);
      if (isFirst !== (piece.kind === 'header')) throw new Error('it is not laid out as one');
      checksum.update(name).update(bytes);
      isFirst = false;
      yield piece;
    }
    await reading;
    if (!isComplete) throw new Error('its end is missing');
  } catch (error) {
    const cause = error instanceof SyntaxError ? 'part of it is unreadable' : (error as Error).message;
    throw new AppError('unsupported_file', `${path} is not a sound Flipwright backup: ${cause}. Nothing was changed.`);
  }
}
