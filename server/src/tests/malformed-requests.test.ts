import { DEFAULT_MAX_BODY_BYTES, PATH_PARAMETER, sendsJson, type Endpoint } from '@flipwright/core/api/endpoint';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FEATURES } from '../features';
import { throttles } from '../infra/schema';
import { assembleCast, type AccessCase, type Cast } from '../testing/access-case';
import { openTestServer, type TestServer } from '../testing/server';
import { ALL_ACCESS_CASES, nameOf } from './access-cases';
import { corruptionsOf, mutationsOf, oddQueriesOf, type Input } from './odd-inputs';
import { BROKEN_BODIES, BROKEN_ESCAPES, DEEP_JSON } from './odd-values';
import { rawRequestOf, sendRaw, type RawRequest } from './raw-request';
import { withoutWorkers } from './without-workers';

/** Raise it, with another TEST_SEED, for a deeper search. */
const ROUNDS = Number(process.env.TEST_ROUNDS ?? 4);
const ENDPOINTS = ALL_ACCESS_CASES.map(({ endpoint }) => endpoint);

// One server for all, so that the odd values that one endpoint stores are there for the others to read.
let server: TestServer;
beforeAll(async () => void (server = await openTestServer({ parts: { features: withoutWorkers(FEATURES) } })));
afterAll(() => server.close());

const callerNameOf = ({ access }: Endpoint) => (/admin|staff/i.test(access) ? 'admin' : 'owner');

async function stage({ endpoint, setUp }: AccessCase) {
  const cast = await assembleCast(server, callerNameOf(endpoint));
  return { cast, valid: await setUp(cast) };
}

async function send(cast: Cast, endpoint: Endpoint, raw: RawRequest): Promise<number> {
  const { status, body } = await sendRaw(cast[callerNameOf(endpoint)], endpoint, raw);
  const sent = `${endpoint.method} ${raw.path.slice(0, 500)} ${String(raw.body).slice(0, 3000)}`;
  expect.soft(status, `${sent} gave ${body.slice(0, 200)}`).toBeLessThan(500);
  // A rate limit would hide the handler from the requests that follow.
  if (status === 429) await server.services.db.transaction(async (tx) => void (await tx.delete(throttles)));
  return status;
}

function brokenRequests(endpoint: Endpoint, valid: Input, upload?: RawRequest['body']): RawRequest[] {
  const { path, body } = rawRequestOf(endpoint, valid, upload);
  const names = Object.keys(endpoint.input.shape);
  const inQuery = (escape: string) => `${path.split('?')[0]}?${names.map((name) => `${name}=${escape}`).join('&')}`;
  const inPath = (escape: string) => endpoint.path.replace(PATH_PARAMETER, escape);
  const deepField = JSON.stringify({ ...valid, [names.at(-1) ?? 'a']: '<deep>' }).replace('"<deep>"', DEEP_JSON);
  const paths = names.length > 0 ? BROKEN_ESCAPES.map(endpoint.path.includes('{') ? inPath : inQuery) : [];
  return [
    ...paths.map((broken) => ({ path: broken, body })),
    ...(sendsJson(endpoint) ? [...BROKEN_BODIES, deepField] : []).map((broken) => ({ path, body: broken })),
    { path, body, headers: { authorization: 'Bearer a.b.c' } },
    { path, body, headers: { 'user-agent': 'ÿ('.repeat(2000), 'content-type': 'multipart/form-data' } },
  ];
}

function oversizedRequests(endpoint: Endpoint, { path }: RawRequest): RawRequest[] {
  if (!sendsJson(endpoint) && !endpoint.upload) return [];
  const tooMany = (endpoint.maxBytes ?? DEFAULT_MAX_BODY_BYTES) + 1;
  const announced = { path, headers: { 'content-length': String(tooMany) } };
  const unannounced = {
    path,
    body: Buffer.alloc(Math.min(tooMany, 1e7), ' '),
    headers: { 'transfer-encoding': 'chunked' },
  };
  return tooMany > 1e7 ? [announced] : [announced, unannounced];
}

/** Reads back what was stored, through the same part of the API: as lists, PDFs and spreadsheets. */
async function readBack(cast: Cast, written: Endpoint, input: Input) {
  const partOf = ({ path }: Endpoint) => path.replace('/staff', '').split('/')[1];
  for (const endpoint of ENDPOINTS)
    if (endpoint.method === 'get' && partOf(endpoint) === partOf(written) && endpoint.input.safeParse(input).success)
      await send(cast, endpoint, rawRequestOf(endpoint, endpoint.path.includes('{') ? { id: input.id } : {}));
}

test.for(ALL_ACCESS_CASES.map((each) => [nameOf(each.endpoint), each] as const))(
  '%s answers no malformed or oversized request with a server error',
  async ([, each]) => {
    const { endpoint } = each;
    const upload = await each.upload?.();
    let { cast, valid } = await stage(each);
    for (const raw of oversizedRequests(endpoint, rawRequestOf(endpoint, valid)))
      expect(await send(cast, endpoint, raw)).toBe(413);

    const files = upload ? corruptionsOf(Buffer.from(upload), 2 * ROUNDS) : [];
    const tries = [
      ...[...mutationsOf(endpoint, valid, ROUNDS), ...oddQueriesOf(endpoint, valid)].map((mutate) => ({
        mutate,
        file: upload,
      })),
      ...files.map((file) => ({ mutate: (input: Input) => input, file })),
    ];
    let isUsed = false;
    for (const { mutate, file } of tries) {
      const attempt = () => send(cast, endpoint, rawRequestOf(endpoint, mutate(valid), file));
      let status = await attempt();
      // An earlier success may have used the record up, or made this a repeat.
      if (isUsed && (file || [401, 404, 409].includes(status))) {
        ({ cast, valid } = await stage(each));
        [status, isUsed] = [await attempt(), false];
      }
      if (status >= 300 || endpoint.method === 'get') continue;
      isUsed = true;
      if (endpoint.method !== 'delete') await readBack(cast, endpoint, mutate(valid));
    }
    for (const raw of brokenRequests(endpoint, valid, upload)) await send(cast, endpoint, raw);
    expect(Object.prototype).not.toHaveProperty('polluted');
  },
);

test('the jobs that those requests left behind all finish', { timeout: 300_000 }, async () => {
  await expect(server.runJobs()).resolves.toBeUndefined();
});
