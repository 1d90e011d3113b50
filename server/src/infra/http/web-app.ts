import { existsSync } from 'node:fs';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { WEB_APP_FOLDER } from '../../paths';
import type { Settings } from '../settings';
import type { HttpApp } from './api';
import { appLinkFiles } from './app-links';

const FINGERPRINTED = /^\/(_expo\/static|assets)\//;

export function createWebApp(settings: Settings): HttpApp {
  const { MAP_TILE_URL, PUBLIC_URL } = settings;
  const app: HttpApp = new Hono();
  for (const [path, file] of Object.entries(appLinkFiles(settings)))
    app.get(path, (http) => (file ? http.json(file) : http.notFound()));
  if (!existsSync(WEB_APP_FOLDER))
    return app.all('*', (http) => http.text('The web app is not built. Run npm start.', 404));
  const tileOrigin = /^https?:\/\/[^/]+/.exec(MAP_TILE_URL.replace('{s}', '*')) ?? [];
  app.use(
    secureHeaders({
      // OpenStreetMap's tile servers refuse requests that name no origin.
      referrerPolicy: 'strict-origin',
      strictTransportSecurity: PUBLIC_URL?.startsWith('https:') ? 'max-age=31536000' : false,
      contentSecurityPolicy: {
        defaultSrc: ["'self'"],
        connectSrc: ["'self'", 'blob:', 'data:'],
        imgSrc: ["'self'", 'blob:', 'data:', ...tileOrigin],
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        frameAncestors: ["'none'"],
      },
    }),
  );
  app.use(async (http, next) => {
    await next();
    http.header(
      'cache-control',
      http.res.ok && FINGERPRINTED.test(http.req.path) ? 'public, max-age=31536000, immutable' : 'no-cache',
    );
  });
  app.get('*', serveStatic({ root: WEB_APP_FOLDER, precompressed: true }));
  const serveShell = serveStatic({ root: WEB_APP_FOLDER, path: 'index.html' });
  return app.get('*', (http, next) => (FINGERPRINTED.test(http.req.path) ? next() : serveShell(http, next)));
}
