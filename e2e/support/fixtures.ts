import type { TestUser } from '@flipwright/server/testing/client';
import { openTestServer, type TestServer, type TestServerOptions } from '@flipwright/server/testing/server';
import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

interface Fixtures {
  serverOptions: TestServerOptions;
  /** A fresh, empty server that works its job queue. */
  server: TestServer;
  /** Opens a path as a user. The first call uses `page`; each later one opens a browser of its own. */
  openAs(user: TestUser, path?: string): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  async server({ serverOptions }, use) {
    const server = await openTestServer({ backgroundJobs: true, ...serverOptions });
    await use(server);
    await server.close();
  },
  baseURL: ({ server }, use) => use(server.url),
  async openAs({ page: firstPage, browser }, use) {
    const unused = [firstPage];
    const extraContexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await use(async (user, path = '/') => {
      const page = unused.pop() ?? (await extraContexts[extraContexts.push(await browser.newContext()) - 1]!.newPage());
      page.on('pageerror', (error) => crashes.push(error));
      await page.goto('/api/health');
      await page.evaluate((token) => localStorage.setItem('flipwright.token', token), user.token);
      await page.goto(path);
      return page;
    });
    await Promise.all(extraContexts.map((context) => context.close()));
    expect(crashes).toEqual([]);
  },
});

export { expect };
export { checkScreen } from './check-screen';
