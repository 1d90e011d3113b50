import { isStaff, type Role } from '@flipwright/core/accounts';
import { API_ROOT, PATH_PARAMETER, type Access, type Endpoint } from '@flipwright/core/api/endpoint';
import type { HttpBindings } from '@hono/node-server';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { AppError, asAppError } from '../errors';
import type { Services } from '../services';
import { gatherArrivals } from './arrivals';
import { clientAddress, limitedBody, readInput, type HttpContext } from './request';
import { errorResponse, outputResponse } from './response';
import type { Identity, PublicContext, Route } from './route';

export type HttpApp = Hono<{ Bindings: HttpBindings }>;

/** Throws when the token does not open this endpoint. */
export type Authenticate = (token: string, endpoint: Endpoint) => Promise<Identity>;

function roleMayCall(role: Role, access: Access): boolean {
  if (access === 'admin') return role === 'admin';
  return access === 'staff' || access === 'assignedStaff' ? isStaff(role) : true;
}

export function createApi(services: Services, authenticate: Authenticate): HttpApp {
  const waitForOthers = gatherArrivals();

  async function identify(http: HttpContext, endpoint: Endpoint): Promise<Identity | undefined> {
    if (endpoint.access === 'public') return undefined;
    const token = /^Bearer (\S+)$/i.exec(http.req.header('authorization') ?? '')?.[1];
    if (!token) throw new AppError('unauthenticated', 'Sign in to continue.');
    const identity = await authenticate(token, endpoint);
    if (!roleMayCall(identity.user.role, endpoint.access))
      throw new AppError('forbidden', 'Your account is not allowed to do that.');
    return identity;
  }

  async function answer(http: HttpContext, { endpoint, handle }: Route): Promise<Response> {
    const request = {
      clientAddress: clientAddress(http, services.settings.TRUSTED_PROXIES),
      header: (name: string) => http.req.header(name),
      body: () => limitedBody(http.env.incoming, endpoint),
    };
    const context: PublicContext = Object.assign(request, services, await identify(http, endpoint));
    return outputResponse(endpoint, await handle(context, await readInput(http, endpoint)));
  }

  async function answerAndLog(http: HttpContext, route: Route): Promise<Response> {
    const startedAt = performance.now();
    if (route.isQuick) await waitForOthers();
    let err: unknown;
    const response = await answer(http, route).catch((error: unknown) => errorResponse(asAppError((err = error))));
    // The route's pattern, not the address as asked for, which can hold a token or a home's address.
    const { method, path, onlyReads = method === 'get' } = route.endpoint;
    const line = { method, path, status: response.status, ms: Math.round(performance.now() - startedAt) };
    if (response.status >= 500) services.log.error({ ...line, err }, 'request failed');
    else services.log[onlyReads && response.status < 400 ? 'debug' : 'info'](line, 'request');
    return response;
  }

  const app: HttpApp = new Hono();
  const routes = services.features.flatMap((feature) => feature.routes);
  let document: object | undefined;
  app.options(`${API_ROOT}/*`, cors({ maxAge: 7200 }));
  app.get(`${API_ROOT}/openapi.json`, async (http) => {
    document ??= (await import('./openapi')).openApiDocument(routes.map((route) => route.endpoint));
    return http.json(document);
  });
  for (const route of routes) {
    app.on(route.endpoint.method, API_ROOT + route.endpoint.path.replace(PATH_PARAMETER, ':$1'), (http) =>
      answerAndLog(http, route),
    );
  }
  app.notFound(() => errorResponse(new AppError('not_found', 'There is nothing at that address.')));
  app.onError((err) => {
    services.log.error({ err }, 'request failed');
    return errorResponse(asAppError(err));
  });
  return app;
}
