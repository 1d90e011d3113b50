import { addDays, calendarDateOf } from '@flipwright/core/calendar';
import { expect, type Page } from '@playwright/test';

const press = (page: Page, name: string) => page.getByRole('button', { name, exact: true }).click();
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

/** From the eligibility screen of a deal to a submitted application. `onStep` runs once each step is filled in. */
export async function applyThroughScreens(page: Page, onStep?: (name: string) => Promise<void>) {
  const next = async (name: string) => {
    await onStep?.(name);
    await press(page, 'Next');
  };
  await choose(page, '680–719');
  await press(page, 'Start application');
  await page.getByLabel('Phone').fill('480-555-0142');
  await page.getByLabel('Cash available').fill('90k');
  await next('applicant');
  await choose(page, 'In my own name');
  await next('entity');
  const [year, month, day] = addDays(calendarDateOf(new Date()), 30).split('-');
  await page.getByLabel('Closing date').fill(`${month}/${day}/${year}`);
  await next('property');
  await choose(page, 'Fix and sell');
  await next('strategy');
  await next('documents');
  await page.getByRole('checkbox', { name: /business purpose/ }).click();
  await onStep?.('review');
  await press(page, 'Submit application');
  await expect(page.getByTestId('application-status')).toBeVisible();
}
