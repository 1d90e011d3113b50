import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const LOOKS = {
  '390': { width: 390, height: 844, colorScheme: 'light' },
  tall: { width: 390, height: 2000, colorScheme: 'light' },
  '320-dark': { width: 320, height: 640, colorScheme: 'dark' },
  zoomed: { width: 195, height: 844, colorScheme: 'light' },
  '1280': { width: 1280, height: 860, colorScheme: 'light' },
} as const;

async function takeScreenshots(page: Page, name: string) {
  const viewport = page.viewportSize()!;
  for (const [look, { colorScheme, ...size }] of Object.entries(LOOKS)) {
    await page.setViewportSize(size);
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(350);
    await page.screenshot({ path: `e2e/screenshots/${name}-${look}.png` });
  }
  await page.setViewportSize(viewport);
  await page.emulateMedia({ colorScheme: 'light' });
  await page.waitForTimeout(200);
}

/** Fails on a serious accessibility violation. With SCREENSHOTS=1 it also saves the screen at several sizes. */
export async function checkScreen(page: Page, name: string) {
  if (process.env.SCREENSHOTS) await takeScreenshots(page, name);
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect
    .soft(
      serious.map(({ id, nodes }) => `${id}: ${nodes[0]?.html.slice(0, 240)} ${nodes[0]?.failureSummary}`),
      name,
    )
    .toEqual([]);
}
