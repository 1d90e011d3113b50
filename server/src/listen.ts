import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { promisify } from 'node:util';
import { API_ROOT } from '@flipwright/core/api/endpoint';
import { getRequestListener } from '@hono/node-server';
import { createAuthenticator } from './accounts/authenticate';
import { SECOND_MS } from './infra/clock';
import { createApi } from './infra/http/api';
import { createWebApp } from './infra/http/web-app';
import type { Services } from './infra/services';

const SHUTDOWN_GRACE_MS = 10 * SECOND_MS;

interface Listener {
  /** Settles with `prepare`. Requests wait until then, so none meets a half-loaded sample market. */
  prepared: Promise<void>;
  /** Lets requests in progress finish first. */
  close(): Promise<void>;
}

/** Serves the API and the web app on one port. Port 0 is replaced in the settings by the port that was given. */
export async function listen(services: Services, prepare?: () => Promise<void>): Promise<Listener> {
  const { settings } = services;
  const api = getRequestListener(createApi(services, await createAuthenticator(services)).fetch);
  const webApp = getRequestListener(createWebApp(settings).fetch);
  const server = createServer();
  await once(server.listen(settings.PORT, settings.HOST), 'listening');
  settings.PORT = (server.address() as AddressInfo).port;
  const prepared = prepare?.() ?? Promise.resolve();
  server.on('request', (request, response) => {
    const answer = request.url?.startsWith(`${API_ROOT}/`) ? api : webApp;
    prepared.then(() => answer(request, response)).catch(() => response.destroy());
  });
  return {
    prepared,
    async close() {
      const closingIdle = setInterval(() => server.closeIdleConnections(), 20);
      const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE_MS);
      await promisify(server.close.bind(server))();
      clearInterval(closingIdle);
      clearTimeout(deadline);
    },
  };
}
