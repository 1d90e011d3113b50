import { once } from 'node:events';
import { request, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';
import { API_ROOT, requestParts, sendsJson, type Endpoint } from '@flipwright/core/api/endpoint';
import type { TestClient } from '../testing/client';

export interface RawRequest {
  path: string;
  body?: string | Uint8Array;
  headers?: Record<string, string>;
}

/** As a client would send it, whatever the values are. */
export function rawRequestOf(endpoint: Endpoint, input: Record<string, unknown>, upload?: RawRequest['body']) {
  const asText = (value: unknown) =>
    typeof value === 'string' ? Buffer.from(value).toString() : JSON.stringify(value);
  const isInUrl = (name: string) => !sendsJson(endpoint) || endpoint.path.includes(`{${name}}`);
  const fields = Object.entries(input).map(([name, value]) => [name, isInUrl(name) ? asText(value) : value]);
  const { url, json } = requestParts(endpoint, Object.fromEntries(fields));
  return { path: url, body: json ? JSON.stringify(json) : upload };
}

/** Unlike fetch, this tidies no address and can lie about a length. The caller writes the body. */
export function openRequest({ url, token }: TestClient, { method }: Endpoint, { path, body, headers }: RawRequest) {
  const length = body !== undefined && !headers?.['transfer-encoding'] && { 'content-length': Buffer.byteLength(body) };
  return request(url, {
    method,
    path: API_ROOT + path,
    headers: { ...length, ...(token && { authorization: `Bearer ${token}` }), ...headers },
    agent: false,
  }).on('error', () => undefined);
}

export async function sendRaw(client: TestClient, endpoint: Endpoint, raw: RawRequest) {
  const sending = openRequest(client, endpoint, raw).end(raw.body);
  const [response] = (await once(sending, 'response')) as [IncomingMessage];
  return { status: response.statusCode!, body: await text(response) };
}
