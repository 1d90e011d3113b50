import type { FileDownload } from '@flipwright/core/api/endpoint';
import type { PdfOptions, PdfWriter } from './writer';

export type { PdfWriter } from './writer';

/** pdfkit and the fonts load on first use, so they cost nothing at start. */
export async function renderPdf(options: PdfOptions, write: (pdf: PdfWriter) => void): Promise<FileDownload> {
  const { PdfWriter } = await import('./writer');
  const pdf = new PdfWriter(options);
  write(pdf);
  const fileName = `${[...options.title].slice(0, 80).join('').trim()}.pdf`;
  return { fileName, contentType: 'application/pdf', bytes: await pdf.finish() };
}
