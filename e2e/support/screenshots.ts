import type { Page } from '@playwright/test';
import { findLayoutFaults } from './layout-faults';

const FOLDER = 'e2e/screenshots';
const USUAL_TEXT = 16;
const TALLEST = 1900;

interface Look {
  width: number;
  height: number;
  colorScheme: 'light' | 'dark';
  textScale?: number;
  /** The window grows until nothing is left to scroll. */
  isWhole?: boolean;
}

const LOOKS: Record<string, Look> = {
  '390-light': { width: 390, height: 844, colorScheme: 'light', isWhole: true },
  '320-dark': { width: 320, height: 640, colorScheme: 'dark', isWhole: true },
  'large-text': { width: 390, height: 844, colorScheme: 'light', textScale: 1.75, isWhole: true },
  '1280-light': { width: 1280, height: 860, colorScheme: 'light' },
  '1280-dark': { width: 1280, height: 860, colorScheme: 'dark' },
  '320-light': { width: 320, height: 640, colorScheme: 'light' },
  '390-dark': { width: 390, height: 844, colorScheme: 'dark' },
};

function heightLeftToScroll(): number {
  const layer = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const scrollers = [...layer.querySelectorAll('div')].filter(
    (box) => !box.closest('[inert]') && getComputedStyle(box).overflowY === 'auto',
  );
  return Math.max(0, ...scrollers.map((box) => box.scrollHeight - box.clientHeight));
}

async function saveContactSheet(page: Page, name: string, pictures: Buffer[]) {
  const images = pictures.map((png) => `<img src="data:image/png;base64,${png.toString('base64')}">`);
  const sheet = await page
    .context()
    .browser()!
    .newPage({ viewport: { width: 1900, height: 900 } });
  await sheet.setContent(`
    <style>
      body, div { display: flex; align-items: start; gap: 8px; margin: 0; background: gray }
      div { flex-wrap: wrap; width: 776px }
      img { max-width: 100% }
      div img:nth-child(n + 3) { zoom: 0.55 }
    </style>
    ${images.slice(0, 3).join('')}<div>${images.slice(3).join('')}</div>`);
  await sheet.screenshot({ path: `${FOLDER}/${name}.png`, fullPage: true });
  await sheet.close();
}

/** Saves the screen in each look and all of them on one sheet, and prints the text that does not fit. */
export async function takeScreenshots(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  const browser = await page.context().newCDPSession(page);
  const apply = async ({ width, height, colorScheme, textScale = 1 }: Look) => {
    await browser.send('Page.setFontSizes', { fontSizes: { standard: USUAL_TEXT * textScale } });
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(300);
  };
  await page.mouse.move(0, 0);
  const pictures = [];
  for (const [lookName, look] of Object.entries(LOOKS)) {
    await apply(look);
    const hidden = look.isWhole ? await page.evaluate(heightLeftToScroll) : 0;
    if (hidden > 0) await apply({ ...look, height: Math.min(TALLEST, look.height + hidden) });
    pictures.push(await page.screenshot({ path: `${FOLDER}/looks/${name}-${lookName}.png` }));
    for (const fault of await page.evaluate(findLayoutFaults)) console.log(`LAYOUT ${name}, ${lookName}: ${fault}`);
  }
  await apply({ ...viewport, colorScheme: 'light' });
  await saveContactSheet(page, name, pictures);
}
