import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { chromium, type Page } from 'playwright-core';
import sharp from 'sharp';
import { findChromium } from './chromium';
import { buildServer } from './server-bundle';
import { ROOT } from './stale';
import { buildWeb } from './web-build';

// Makes the README's picture from the demo.

const PHONE = { width: 390, height: 800 };
const SCALE = 1.5;
const GAP = 24;
const MEMBER = 'member@example.com';

async function readSignIn(output: Readable): Promise<{ url: string; password: string }> {
  let [url, password]: (string | undefined)[] = [];
  for await (const line of createInterface(output)) {
    url ??= /ready at (\S+)/.exec(line)?.[1];
    password ??= line.split(MEMBER)[1]?.trim();
    if (url && password) return { url, password };
  }
  throw new Error('The demo did not start.');
}

async function takeShots(page: Page): Promise<Buffer[]> {
  const shots: Buffer[] = [];
  const shoot = async (): Promise<void> => {
    await page.mouse.move(0, 0);
    await page.waitForTimeout(1000);
    shots.push(await page.screenshot());
  };
  const scrollTo = (heading: string | RegExp): Promise<void> =>
    page.getByRole('heading', { name: heading }).evaluate((element) => {
      element.style.scrollMarginTop = '16px';
      element.scrollIntoView();
    });

  await page.getByRole('textbox', { name: 'Address' }).fill('12 elm ct');
  await page
    .getByRole('button', { name: /^12 Elm Ct/ })
    .filter({ hasNotText: 'Saved deal' })
    .click();
  await page.getByLabel('Purchase price').fill('200000');
  await page.getByLabel('Rehab', { exact: true }).fill('40000');
  await page.getByLabel('Rehab', { exact: true }).blur();
  await scrollTo(/comps$/);
  await shoot();
  await page.getByRole('button', { name: 'Use as ARV' }).waitFor();
  await scrollTo('Second opinion');
  await shoot();
  await page.getByRole('button', { name: 'Finance this deal' }).click();
  await page.getByRole('radio', { name: '720+' }).click();
  await scrollTo('Your loans');
  await shoot();
  await page.goto('/leads');
  await page.getByRole('article').first().waitFor();
  await shoot();
  return shots;
}

async function joinSideBySide(shots: Buffer[]): Promise<void> {
  const [width, height] = [PHONE.width * SCALE, PHONE.height * SCALE];
  const canvas = {
    width: shots.length * (width + GAP) + GAP,
    height: height + 2 * GAP,
    channels: 3,
    background: '#1A2238',
  } as const;
  await sharp({ create: canvas })
    .composite(shots.map((input, index) => ({ input, left: GAP + index * (width + GAP), top: GAP })))
    .png({ palette: true })
    .toFile(join(ROOT, 'docs/screens.png'));
}

await buildServer();
await buildWeb();
const folder = mkdtempSync(join(tmpdir(), 'flipwright-screenshots-'));
const server = spawn(process.execPath, [join(ROOT, 'server/dist/cli.js'), 'serve', '--demo', folder], {
  env: { ...process.env, PORT: '0', MAP_TILE_URL: 'none', LOG_LEVEL: 'error' },
  stdio: ['ignore', 'pipe', 'inherit'],
});
const browser = await chromium.launch({ executablePath: findChromium() });
try {
  const { url, password } = await readSignIn(server.stdout);
  const page = await browser.newPage({ baseURL: url, viewport: PHONE, deviceScaleFactor: SCALE });
  page.setDefaultTimeout(120_000);
  await page.goto('/');
  await page.getByLabel('Email').fill(MEMBER);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.keyboard.press('Enter');
  await joinSideBySide(await takeShots(page));
} finally {
  await browser.close();
  if (server.kill()) await once(server, 'exit');
  rmSync(folder, { recursive: true, force: true });
}
