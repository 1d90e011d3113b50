import { MEGABYTE, type FileDownload } from '@flipwright/core/api/endpoint';
import { Zip, ZipPassThrough } from 'fflate';
import { HOUR_MS } from '../../infra/clock';
import type { UserContext } from '../../infra/http/route';
import { spend, type RateLimit } from '../../infra/throttle';
import { ExportedFile } from './exported-file';

const DOWNLOADS: RateLimit = { name: 'data-downloads', max: 10, windowMs: HOUR_MS };
/** The archive is built in memory. */
const MAX_FILE_BYTES = 200 * MEGABYTE;
const LEFT_OUT_NOTE = `The archive holds ${MAX_FILE_BYTES / MEGABYTE} MB of files at most. Open these in Flipwright to save them:`;

async function collect(context: UserContext): Promise<{ json: string; fileKeys: Map<string, string> }> {
  const data: Record<string, unknown> = { exportedAt: context.clock.now() };
  for (const feature of context.features) Object.assign(data, await feature.exportData?.(context, context.user.id));
  const fileKeys = new Map<string, string>();
  const pathInPlaceOfFile = (_name: string, value: unknown): unknown => {
    if (!(value instanceof ExportedFile)) return value;
    const path = `files/${fileKeys.size + 1}-${value.fileName.replace(/[^\p{L}\p{N} ._-]/gu, '_')}`;
    fileKeys.set(path, value.fileKey);
    return path;
  };
  return { json: JSON.stringify(data, pathInPlaceOfFile, 2), fileKeys };
}

export async function downloadMyData(context: UserContext): Promise<FileDownload> {
  await context.db.transaction((tx) => spend(context, tx, DOWNLOADS, context.user.id));
  const { json, fileKeys } = await collect(context);
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  // Not compressed: photos and PDFs already are, and compressing would hold up other requests.
  const add = (path: string, bytes: Uint8Array): void => {
    const entry = new ZipPassThrough(path);
    archive.add(entry);
    entry.push(bytes, true);
  };
  add('data.json', Buffer.from(json));
  const leftOut: string[] = [];
  let room = MAX_FILE_BYTES;
  for (const [path, key] of fileKeys) {
    const bytes = room > 0 ? await context.files.get(key) : undefined;
    room -= bytes?.length ?? 0;
    if (bytes && room >= 0) add(path, bytes);
    else leftOut.push(path);
  }
  if (leftOut.length > 0) add('files-left-out.txt', Buffer.from([LEFT_OUT_NOTE, ...leftOut].join('\n')));
  archive.end();
  return {
    fileName: `flipwright-data-${context.clock.today()}.zip`,
    contentType: 'application/zip',
    bytes: Buffer.concat(chunks),
  };
}
