import { mkdir } from 'node:fs/promises';
import sharp from 'sharp';

const [NAVY, IVORY, PALE_BLUE] = ['#1F3A78', '#FAF7F0', '#A9C1F5'];

interface Drawing {
  size: number;
  ink: string;
  ground?: string;
  /** How much of the square the mark's own square takes. */
  scale: number;
}

/** An F between a roof and the double rule of a ledger's total, in a square of 100. */
function mark(ink: string): string {
  return `<g fill="none" stroke="${ink}">
    <path d="M12 43 50 14 88 43" stroke-width="7.5"/>
    <path d="M40 71V42H65M40 56H59" stroke-width="7.5"/>
    <path d="M22 77H78M22 83.5H78" stroke-width="3"/>
  </g>`;
}

const DRAWINGS: Record<string, Drawing> = {
  icon: { size: 1024, ink: IVORY, ground: NAVY, scale: 0.8 },
  // Android crops an adaptive icon to a shape of its choice, and shows only the middle 61% for certain.
  'adaptive-icon': { size: 1024, ink: IVORY, scale: 0.6 },
  splash: { size: 1024, ink: NAVY, scale: 0.8 },
  'splash-dark': { size: 1024, ink: PALE_BLUE, scale: 0.8 },
  favicon: { size: 96, ink: IVORY, ground: NAVY, scale: 1 },
};

await mkdir('app/assets', { recursive: true });
for (const [name, { size, ink, ground, scale }] of Object.entries(DRAWINGS)) {
  const margin = 50 / scale - 50;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${-margin} ${-margin} ${100 / scale} ${100 / scale}">${mark(ink)}</svg>`;
  // The App Store refuses an icon that has an alpha channel.
  await sharp(Buffer.from(svg))
    .flatten(ground ? { background: ground } : false)
    .png({ compressionLevel: 9 })
    .toFile(`app/assets/${name}.png`);
}
