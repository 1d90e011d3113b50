import { fileTypeFromBuffer } from 'file-type';
import { AppError } from '../errors';

interface CleanUpload {
  contentType: 'image/jpeg' | 'application/pdf';
  bytes: Uint8Array;
}

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];
const MAX_PHOTO_PIXELS = 110_000_000;
const STORED_PHOTO_EDGE = 3000;

/** Drawing the photo again drops all of its metadata, the location included. */
async function redrawPhoto(bytes: Uint8Array): Promise<Uint8Array> {
  const { default: sharp } = await import('sharp');
  try {
    return await sharp(bytes, { limitInputPixels: MAX_PHOTO_PIXELS, autoOrient: true })
      .resize(STORED_PHOTO_EDGE, STORED_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 85 })
      .toBuffer();
  } catch {
    throw new AppError('unsupported_file', 'That photo is damaged or larger than 110 megapixels. Choose another.');
  }
}

/** Judges a file by its bytes, never by its name. */
export async function cleanUpload(bytes: Uint8Array, { allowPdf }: { allowPdf: boolean }): Promise<CleanUpload> {
  const type = (await fileTypeFromBuffer(bytes))?.mime ?? '';
  if (allowPdf && type === 'application/pdf') return { contentType: type, bytes };
  if (PHOTO_TYPES.includes(type)) return { contentType: 'image/jpeg', bytes: await redrawPhoto(bytes) };
  throw new AppError('unsupported_file', `Choose a JPEG, PNG or WebP photo${allowPdf ? ', or a PDF' : ''}.`);
}
