import type { RecordInput } from '@flipwright/core/api/deal-records';
import { outcomeRows } from '@flipwright/core/deals';
import type { PdfWriter } from '../../infra/pdf';
import { PAGE } from '../../infra/pdf/style';
import type { ReportedDeal } from './reported-deal';

export interface ReportedRecord extends RecordInput {
  /** JPEGs in 4:3. */
  photos: Uint8Array[];
}

const PHOTOS_ACROSS = 3;
const GAP = 6;
const PHOTO_WIDTH = (PAGE.contentWidth + GAP) / PHOTOS_ACROSS - GAP;
const PHOTO_HEIGHT = PHOTO_WIDTH * 0.75;

export function writeRecord(pdf: PdfWriter, { flip }: ReportedDeal, { notes, actuals, photos }: ReportedRecord): void {
  if (Object.values(actuals).some((value) => value !== null))
    pdf.heading('How it turned out', 130).table(
      [{ weight: 1.5 }, ...['Forecast', 'Actual', 'Difference'].map((title) => ({ title, align: 'right' as const }))],
      outcomeRows(flip, actuals).map((row) => ({ cells: [row.label, row.forecast, row.actual, row.difference] })),
    );
  if (notes.trim() !== '') pdf.heading('Notes', 40).paragraph(notes.trim());
  if (photos.length > 0) pdf.heading('Photos', PHOTO_HEIGHT + 2 * GAP).space(GAP / 2);
  for (let first = 0; first < photos.length; first += PHOTOS_ACROSS) {
    pdf.makeRoom(PHOTO_HEIGHT);
    photos.slice(first, first + PHOTOS_ACROSS).forEach((photo, column) => {
      pdf.doc.image(Buffer.from(photo), PAGE.left + column * (PHOTO_WIDTH + GAP), pdf.y, { width: PHOTO_WIDTH });
    });
    pdf.space(PHOTO_HEIGHT + GAP);
  }
}
