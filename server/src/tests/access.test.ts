import type { Access } from '@flipwright/core/api/endpoint';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FEATURES } from '../features';
import { withDirectConnection } from '../infra/database/direct';
import { ownTables } from '../operations/own-tables';
import { assembleCast, type AccessCase, type Cast } from '../testing/access-case';
import { openTestServer, type TestServer } from '../testing/server';
import { ALL_ACCESS_CASES, nameOf } from './access-cases';

type Caller = Cast['callerName'];
const CALLERS: Caller[] = ['stranger', 'owner', 'otherMember', 'expert', 'otherExpert', 'admin'];

const REFUSALS: Record<Access, Partial<Record<Caller, number>>> = {
  public: {},
  signedIn: { stranger: 401 },
  owner: { stranger: 401, otherMember: 404, expert: 404, otherExpert: 404, admin: 404 },
  participant: { stranger: 401, otherMember: 404, otherExpert: 404 },
  assignedStaff: { stranger: 401, owner: 403, otherMember: 403, otherExpert: 404 },
  staff: { stranger: 401, owner: 403, otherMember: 403 },
  admin: { stranger: 401, owner: 403, otherMember: 403, expert: 403, otherExpert: 403 },
};

let server: TestServer;
beforeAll(async () => void (server = await openTestServer()));
afterAll(() => server.close());

/** Much quicker than a new server with a new database. */
async function forgetEverything() {
  server.sentMail.length = 0;
  const referredTo = ['datasets', 'users'];
  await withDirectConnection(server.services.settings, async (connection) => {
    const names = (await ownTables(await connection.version())).map(({ name }) => name);
    const inOrder = [...names.filter((name) => name !== 'secrets' && !referredTo.includes(name)), ...referredTo];
    await connection.run(`begin; ${inOrder.map((name) => `delete from "${name}";`).join(' ')} commit`);
  });
}

async function stage({ endpoint, setUp, upload }: AccessCase, callerName: Caller) {
  await forgetEverything();
  const cast = await assembleCast(server, callerName);
  const input = await setUp(cast);
  const callers = { ...cast, stranger: server.stranger, otherExpert: await server.addUser({ role: 'expert' }) };
  return async (caller: Caller) => callers[caller].attempt(endpoint, input, await upload?.());
}

test('every endpoint states its access and has a case', () => {
  const endpoints = FEATURES.flatMap(({ routes }) => routes.map(({ endpoint }) => endpoint));
  expect(endpoints.filter(({ access }) => !(access in REFUSALS)).map(nameOf)).toEqual([]);
  expect([...new Set(ALL_ACCESS_CASES.map(({ endpoint }) => nameOf(endpoint)))].sort()).toEqual(
    endpoints.map(nameOf).sort(),
  );
});

test.for(ALL_ACCESS_CASES.map((each) => [nameOf(each.endpoint), each] as const))(
  '%s answers each kind of caller',
  async ([, each]) => {
    const refusals = REFUSALS[each.endpoint.access];
    const refused = CALLERS.filter((caller) => caller in refusals);
    // A permitted call may use its record up, so each starts from nothing. Refusals change nothing, and share the first.
    for (const permitted of CALLERS.filter((caller) => !(caller in refusals))) {
      const callAs = await stage(each, permitted);
      for (const caller of refused.splice(0)) expect((await callAs(caller)).status, caller).toBe(refusals[caller]);
      const { status, error } = await callAs(permitted);
      expect([200, 204, ...(each.alsoAllowed ?? [])], `${permitted}: ${error?.message}`).toContain(status);
    }
  },
);
