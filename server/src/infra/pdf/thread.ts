import type { FileDownload } from '@flipwright/core/api/endpoint';
import type { Piscina } from 'piscina';
import { PDF_WORKER_BUNDLE } from '../../paths';
import { MINUTE_MS } from '../clock';
import { outputOf, type WorkResult } from '../jobs/work-result';

/** A kind of PDF. It must be listed in `pdf-worker.ts`, and be drawn from plain data alone. */
export interface Paper<Input extends unknown[]> {
  name: string;
  render(...input: Input): Promise<FileDownload>;
}

export interface PaperOrder {
  name: string;
  input: unknown[];
}

let thread: Promise<Piscina<PaperOrder, WorkResult<FileDownload>>> | undefined;

/** A PDF takes 50 ms or more, which would stall every other request. The thread stays a while, with its fonts read. */
export async function drawOffThread<Input extends unknown[]>(
  { name }: Paper<Input>,
  ...input: Input
): Promise<FileDownload> {
  thread ??= import('piscina').then(
    ({ Piscina }) =>
      new Piscina({
        filename: PDF_WORKER_BUNDLE,
        execArgv: [],
        minThreads: 0,
        maxThreads: 1,
        idleTimeout: 30 * MINUTE_MS,
      }),
  );
  return outputOf(await (await thread).run({ name, input }));
}
