import type { Page } from '@playwright/test';
import { button } from './analyzer';

export const FIXTURES = 'server/src/imports/tests/fixtures';

export async function chooseFile(page: Page, file: string | { name: string; mimeType: string; buffer: Buffer }) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles(file);
}
