import { expect, type Page } from '@playwright/test';
import { button } from './analyzer';

// Of several matches, the last is the one in the topmost screen or sheet.
export const press = (page: Page, name: string | RegExp) => button(page, name).last().click();
export const type = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).last().fill(text);
export const see = (page: Page, text: string) => expect(page.getByText(text).last()).toBeVisible();

/** Everything that the browser keeps for the app. */
export async function storedOnDevice(page: Page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
