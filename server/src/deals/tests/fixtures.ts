import { rehabPreset } from '@flipwright/core/deals';
import sharp from 'sharp';
import { INVENTED_SUBJECT } from '../../testing/worksheets';

export const ACTUALS = { rehab: 48_000, months: 7, salePrice: 304_000 };

export const TEMPLATE = {
  id: 'my-template',
  name: 'Rental grade',
  sizedFor: { sqft: 1600, baths: 2 },
  ...rehabPreset('cosmetic', INVENTED_SUBJECT),
};

export function inventedPhoto(background = '#88aacc') {
  return sharp({ create: { width: 900, height: 600, channels: 3, background } })
    .withExif({ IFD0: { Artist: 'Somebody private' } })
    .jpeg()
    .toBuffer();
}
