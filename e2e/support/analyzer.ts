import { expect, type Page } from '@playwright/test';

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });

export async function fillIn(page: Page, values: Record<string, string>) {
  for (const [name, text] of Object.entries(values)) await field(page, name).fill(text);
}

export async function expectFigures(page: Page, figures: Partial<Record<'profit' | 'roi' | 'arv', string>>) {
  for (const [name, text] of Object.entries(figures)) await expect(page.getByTestId(name)).toHaveText(text);
}

export const CHECK_4_DEAL = {
  'Purchase price': '200,000',
  Rehab: '40k',
  'ARV override': '$320,000.00',
  'Hold months': '4',
};
