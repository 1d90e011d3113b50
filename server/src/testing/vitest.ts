import { onTestFinished } from 'vitest';
import { openTestServer, type TestServerOptions } from './server';

/** A server that closes when the current test ends. */
export async function startTestServer(options?: TestServerOptions) {
  const server = await openTestServer(options);
  onTestFinished(() => server.close());
  return server;
}
