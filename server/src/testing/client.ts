import type { User } from '@flipwright/core/accounts';
import {
  API_ROOT,
  fileOutput,
  requestParts,
  type Endpoint,
  type InputOf,
  type OutputOf,
} from '@flipwright/core/api/endpoint';
import { errorBodySchema, type ErrorBody } from '@flipwright/core/api/errors';
import { isDeepStrictEqual } from 'node:util';

interface Reply<Output> {
  status: number;
  headers: Headers;
  output?: Output;
  error?: ErrorBody['error'];
}

async function readOutput(endpoint: Endpoint, response: Response) {
  if (endpoint.output === fileOutput) {
    const fileName = decodeURIComponent(response.headers.get('content-disposition')?.split("''")[1] ?? '');
    return {
      fileName,
      contentType: response.headers.get('content-type'),
      bytes: new Uint8Array(await response.arrayBuffer()),
    };
  }
  const sent: unknown = response.status === 204 ? undefined : await response.json();
  if (!isDeepStrictEqual(endpoint.output.parse(sent), sent))
    throw new Error(`${endpoint.path} sent fields that it does not declare`);
  return sent;
}

/** Calls the API over HTTP, and checks every answer against the endpoint's declaration. */
export class TestClient {
  constructor(
    readonly url: string,
    readonly token?: string,
    readonly headers: Record<string, string> = {},
  ) {}

  async attempt<E extends Endpoint>(
    endpoint: E,
    input: InputOf<E>,
    upload?: Uint8Array | string,
  ): Promise<Reply<OutputOf<E>>> {
    const { url, json } = requestParts(endpoint, input);
    const response = await fetch(this.url + API_ROOT + url, {
      method: endpoint.method.toUpperCase(),
      headers: {
        ...this.headers,
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...(json && { 'content-type': 'application/json' }),
      },
      body: json ? JSON.stringify(json) : upload,
    });
    const { status, headers } = response;
    if (!response.ok) return { status, headers, error: errorBodySchema.parse(await response.json()).error };
    return { status, headers, output: (await readOutput(endpoint, response)) as OutputOf<E> };
  }

  /** Throws unless the call succeeds. */
  async call<E extends Endpoint>(endpoint: E, input: InputOf<E>, upload?: Uint8Array | string): Promise<OutputOf<E>> {
    const { status, output, error } = await this.attempt(endpoint, input, upload);
    if (error) throw new Error(`${endpoint.method} ${endpoint.path}: ${status} ${error.message}`);
    return output as OutputOf<E>;
  }
}

export class TestUser extends TestClient {
  constructor(
    url: string,
    override readonly token: string,
    readonly user: User,
  ) {
    super(url, token);
  }
}
