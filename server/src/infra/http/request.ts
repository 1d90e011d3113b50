import type { IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { DEFAULT_MAX_BODY_BYTES, MEGABYTE, sendsJson, type Endpoint } from '@flipwright/core/api/endpoint';
import { fieldErrors } from '@flipwright/core/api/errors';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import { AppError } from '../errors';

export type HttpContext = Context<{ Bindings: HttpBindings }>;

function refuseOverLimit({ maxBytes = DEFAULT_MAX_BODY_BYTES }: Endpoint, size: number): void {
  if (size > maxBytes) throw new AppError('too_large', `That is too large. The limit is ${maxBytes / MEGABYTE} MB.`);
}

const cutOff = (): AppError => new AppError('invalid_input', 'The request was cut off. Try again.');

export async function* limitedBody(incoming: IncomingMessage, endpoint: Endpoint): AsyncIterable<Uint8Array> {
  refuseOverLimit(endpoint, Number(incoming.headers['content-length'] ?? 0));
  let size = 0;
  try {
    for await (const chunk of incoming.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      refuseOverLimit(endpoint, (size += chunk.length));
      yield chunk;
    }
  } catch (error) {
    throw error instanceof AppError ? error : cutOff();
  }
}

/** A body that states its length cannot run past it, so it need not be counted as it comes. */
function limitedText({ req, env: { incoming } }: HttpContext, endpoint: Endpoint): Promise<string> {
  const length = incoming.headers['content-length'];
  if (length === undefined) return text(limitedBody(incoming, endpoint));
  refuseOverLimit(endpoint, Number(length));
  return req.text().catch(() => Promise.reject(cutOff()));
}

// PostgreSQL cannot store it, and nobody types it.
function refuseNul(encoded: string, nul: RegExp): void {
  if (nul.test(encoded)) throw new AppError('invalid_input', 'Text cannot hold a NUL character.');
}

async function readJson(http: HttpContext, endpoint: Endpoint): Promise<object> {
  // A mail provider's one-click unsubscribe posts a form, with all that matters in the query.
  if (
    /^(application\/x-www-form-urlencoded|multipart\/form-data)/.test(http.req.header('content-type') ?? '') &&
    http.req.url.includes('?')
  )
    return {};
  const body = await limitedText(http, endpoint);
  refuseNul(body, /(?<!\\)(?:\\\\)*\\u0000/);
  try {
    return Object(JSON.parse(body || '{}')) as object;
  } catch {
    throw new AppError('invalid_input', 'The request body is not valid JSON.');
  }
}

export async function readInput(http: HttpContext, endpoint: Endpoint): Promise<Record<string, unknown>> {
  refuseNul(http.req.url, /%00/);
  const body = sendsJson(endpoint) ? await readJson(http, endpoint) : {};
  // The query has no prototype: that makes it slow to spread, and safe to assign any key to.
  const parsed = endpoint.input.safeParse(Object.assign(http.req.query(), body, http.req.param()));
  if (parsed.success) return parsed.data;
  const fields = Object.fromEntries(Object.entries(fieldErrors(parsed.error)).slice(-50));
  const [first] = parsed.error.issues;
  throw new AppError('invalid_input', `Check ${first?.path.join('.') || 'the request'}: ${first?.message}`, { fields });
}

/** Each trusted proxy appends the address that it saw; entries before those are the client's own claim. */
export function clientAddress({ req, env }: HttpContext, trustedProxies: number): string {
  const forwarded = trustedProxies > 0 ? req.header('x-forwarded-for')?.split(',').at(-trustedProxies) : undefined;
  return forwarded?.trim() ?? env.incoming.socket.remoteAddress ?? '';
}
