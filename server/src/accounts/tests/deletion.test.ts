import { readdir } from 'node:fs/promises';
import { extname } from 'node:path';
import * as account from '@flipwright/core/api/account';
import * as auth from '@flipwright/core/api/auth';
import type { Endpoint } from '@flipwright/core/api/endpoint';
import { listApplications } from '@flipwright/core/api/loans';
import { acceptInvitation } from '@flipwright/core/api/staff';
import { isNull, ne, or } from 'drizzle-orm';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { HOUR_MS } from '../../infra/clock';
import { applicationDocuments, applications } from '../../loans/schema';
import { removeDataset } from '../../properties/remove-dataset';
import { datasets } from '../../properties/schema';
import { assembleCast, type Cast } from '../../testing/access-case';
import type { TestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { ALL_ACCESS_CASES } from '../../tests/access-cases';
import { dropExpiredJob } from '../drop-expired';
import { users } from '../schema';
import { startSession } from '../sessions';
import { userColumns } from '../users';
import { enroll, NEWCOMER, password, withSession } from '../../testing/accounts';
import { readEveryTable } from './read-everything';

/** Submitted applications, which lending rules keep. */
const LOAN_FILE_TABLES = [
  'applications',
  'application_conditions',
  'application_documents',
  'application_events',
  'application_messages',
  'application_notes',
  'application_snapshots',
  'application_terms',
  'application_words',
];

/** What may have rows on a server that has one new admin, no other user and no market data. A new table is listed only if it holds nothing of a member's. */
const OTHER_LASTING_TABLES = [
  '__drizzle_migrations',
  'sqlite_sequence',
  'secrets',
  'jobs',
  'audit_log',
  'users',
  'sessions',
  'invitations',
  'lender_details',
  'loan_products',
  'lead_runs',
  'lead_scopes',
];

/** These would end the member's session or change who they are. */
const LEFT_OUT = new Set<Endpoint>([
  auth.signOut,
  auth.resetPassword,
  auth.confirmEmail,
  account.deleteAccount,
  account.turnOnSecondFactor,
  account.turnOffSecondFactor,
  account.renewRecoveryCodes,
  acceptInvitation,
]);

async function useEveryFeature(cast: Cast) {
  const cases = ALL_ACCESS_CASES.filter(
    ({ endpoint }) => !LEFT_OUT.has(endpoint) && !['staff', 'admin'].includes(endpoint.access),
  );
  // Removals go first, so that they leave the rest in place.
  cases.sort((a, b) => Number(b.endpoint.method === 'delete') - Number(a.endpoint.method === 'delete'));
  for (const { endpoint, setUp, upload } of cases)
    await (endpoint.access === 'assignedStaff' ? cast.admin : cast.owner).call(
      endpoint,
      await setUp(cast),
      await upload?.(),
    );
  await enroll(cast.server, cast.owner);
  await cast.server.runJobs();
  // Its mail is still in the outbox when the account goes.
  await cast.owner.call(account.changeEmail, { email: 'zephrine.next@example.com', password });
}

async function tablesHolding(server: TestServer, trace: RegExp) {
  return Object.entries(await readEveryTable(server)).flatMap(([name, rows]) =>
    rows.some((row) => trace.test(row)) ? [name] : [],
  );
}

async function removeEveryoneAndSharedData(server: TestServer) {
  const { services } = server;
  const everyone = await services.db.read.select(userColumns).from(users);
  await server.addUser({ role: 'admin' });
  for (const user of everyone)
    await withSession(server, await startSession(services, user)).call(account.deleteAccount, { password });
  for (const dataset of await services.db.read.select().from(datasets).where(isNull(datasets.ownerId)))
    await services.db.transaction((tx) => removeDataset(services, tx, dataset));
  // By then all delayed work is due, and every count of tries has lapsed.
  server.advanceClock(25 * HOUR_MS);
  await server.runJobs();
  await dropExpiredJob.run(services, null);
}

const besides = (names: string[], ...allowed: string[]) => names.filter((name) => !allowed.includes(name));

test(
  'of a member who has used every feature, only closed applications and bare audit rows are left',
  { timeout: 120_000 },
  async () => {
    const server = await startTestServer();
    const { db, files, settings } = server.services;
    const owner = await server.addUser({ name: 'Zephrine Oddsworth', email: 'zephrine@example.com' });
    await useEveryFeature({ ...(await assembleCast(server, 'owner')), owner });
    const [id, personalDetails] = [new RegExp(owner.user.id), /zephrine|oddsworth|928 555 0177/i];
    expect(await tablesHolding(server, id)).toEqual(
      expect.arrayContaining([
        'deals',
        'buy_boxes',
        'leads',
        'datasets',
        'applications',
        'community_entries',
        'second_factors',
        'outbox',
      ]),
    );
    const submitted = (await owner.call(listApplications, {})).applications.filter(({ status }) => status !== 'draft');
    const filesBefore = await files.keys();
    const archive = unzipSync((await owner.call(account.downloadMyData, {})).bytes);
    expect(new Set(Object.keys(archive).map((path) => extname(path)))).toEqual(new Set(['.json', '.jpg', '.pdf']));

    await owner.call(account.deleteAccount, { password });
    expect((await owner.attempt(auth.getMe, {})).error?.code).toBe('account_deleted');
    await server.runJobs();

    expect(await tablesHolding(server, id)).toEqual(['audit_log']);
    expect(besides(await tablesHolding(server, personalDetails), ...LOAN_FILE_TABLES)).toEqual([]);
    expect(await db.read.$count(applications, isNull(applications.userId))).toBe(submitted.length);
    const isOpen = or(isNull(applications.closedAt), ne(applications.status, 'withdrawn'));
    expect(
      new Set(
        (await db.read.select().from(applications).where(isOpen)).map(({ status, closedAt }) => closedAt && status),
      ),
    ).toEqual(new Set(['declined']));

    const again = await server.stranger.call(auth.signUp, { ...NEWCOMER, email: owner.user.email });
    expect((await withSession(server, again).call(listApplications, {})).applications).toEqual([]);

    // With everyone else gone too, a row that does not name its member has nowhere to hide.
    await removeEveryoneAndSharedData(server);
    expect(besides(await tablesHolding(server, /./), ...LOAN_FILE_TABLES, ...OTHER_LASTING_TABLES)).toEqual([]);
    expect(await tablesHolding(server, /[\da-f]{8}(-[\da-f]{4}){3}/)).not.toContain('jobs');
    const keptKeys = (await db.read.select().from(applicationDocuments)).map(({ fileKey }) => fileKey);
    expect(filesBefore.length).toBeGreaterThan(keptKeys.length);
    expect((await files.keys()).sort()).toEqual(keptKeys.sort());
    const stored = await readdir(settings.DATA_DIR, { recursive: true, withFileTypes: true });
    expect(
      besides(
        stored.filter((entry) => entry.isFile() && !/^flipwright\.db|\.lock$/.test(entry.name)).map(({ name }) => name),
        ...keptKeys,
      ),
    ).toEqual([]);
  },
);

test('a deletion that a feature refuses changes nothing', async () => {
  const server = await startTestServer();
  const onlyAdmin = await server.addUser({ role: 'admin' });
  expect((await onlyAdmin.attempt(account.deleteAccount, { password })).status).toBe(409);
  expect(await onlyAdmin.call(auth.getMe, {})).toEqual(onlyAdmin.user);
});
