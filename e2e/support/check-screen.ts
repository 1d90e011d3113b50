import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import { takeScreenshots } from './screenshots';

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
