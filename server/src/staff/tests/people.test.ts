import { getMe, signIn } from '@flipwright/core/api/auth';
import * as api from '@flipwright/core/api/staff';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { users } from '../../accounts/schema';
import { activeAdminIds } from '../../accounts/users';
import { FEATURES } from '../../features';
import { audit } from '../../infra/audit';
import { announce } from '../../infra/feature';
import { TEST_PASSWORD, type TestServer } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';

const deleteUser = ({ services }: TestServer, userId: string) =>
  services.db.transaction(async (tx) => {
    await announce(services, tx, 'accountDeleting', { userId });
    await tx.delete(users).where(eq(users.id, userId));
  });

test('deactivating ends sessions for good, and is announced and logged once however often it is sent', async () => {
  const announced: string[] = [];
  const listener = {
    routes: [],
    on: {
      staffChanged: async (_: unknown, __: unknown, { userId }: { userId: string }) => void announced.push(userId),
    },
  };
  const server = await startTestServer({ parts: { features: [...FEATURES, listener] } });
  const [admin, expert] = [await server.addUser({ role: 'admin' }), await server.addUser({ role: 'expert' })];
  const { id, email } = expert.user;
  const trySignIn = async () => (await server.stranger.attempt(signIn, { email, password: TEST_PASSWORD })).status;

  await admin.call(api.setStaffActive, { id, isActive: false });
  await admin.call(api.setStaffActive, { id, isActive: false });
  expect(await trySignIn()).toBe(403);
  await admin.call(api.setStaffActive, { id, isActive: true });
  expect((await expert.attempt(getMe, {})).status).toBe(401);
  expect(await trySignIn()).toBe(200);

  expect(announced).toEqual([id, id]);
  const { entries } = await admin.call(api.listAuditEntries, { subjectId: id });
  const staffActions = entries.map(({ action }) => action).filter((action) => action.startsWith('staff.'));
  expect(staffActions).toEqual(['staff.reactivated', 'staff.deactivated']);
});

test('a change of role holds from the next request, and members are out of reach', async () => {
  const server = await startTestServer();
  const [admin, other] = [await server.addUser({ role: 'admin' }), await server.addUser({ role: 'admin' })];
  const { id } = other.user;
  await admin.call(api.setStaffRole, { id, role: 'member' });
  expect((await other.attempt(api.listStaff, {})).status).toBe(403);
  expect((await admin.attempt(api.setStaffRole, { id, role: 'admin' })).status).toBe(404);
  expect((await admin.attempt(api.setStaffActive, { id, isActive: false })).status).toBe(404);
  expect(await admin.call(api.listAuditEntries, { action: 'staff.role_changed' })).toMatchObject({
    entries: [{ actorId: admin.user.id, subjectId: id, details: { from: 'admin', to: 'member' } }],
    names: { [id]: other.user.name, [admin.user.id]: admin.user.name },
  });
});

test('the last active admin cannot be demoted, deactivated or deleted', async () => {
  const server = await startTestServer();
  const admin = await server.addUser({ role: 'admin' });
  await server.addUser({ role: 'admin', isActive: false });
  const { id } = admin.user;
  expect((await admin.attempt(api.setStaffRole, { id, role: 'expert' })).status).toBe(409);
  expect((await admin.attempt(api.setStaffActive, { id, isActive: false })).status).toBe(409);
  await expect(deleteUser(server, id)).rejects.toMatchObject({ code: 'conflict' });
  expect((await admin.call(api.listAuditEntries, { subjectId: id })).entries).toEqual([]);
});

test('when nine admins leave at once, in every way, one remains', async () => {
  const server = await startTestServer();
  const admins = await Promise.all(Array.from({ length: 9 }, () => server.addUser({ role: 'admin' })));
  await Promise.allSettled(
    admins.map((admin, index) => {
      const { id } = admin.user;
      if (index % 3 === 0) return admin.call(api.setStaffRole, { id, role: 'member' });
      return index % 3 === 1 ? admin.call(api.setStaffActive, { id, isActive: false }) : deleteUser(server, id);
    }),
  );
  expect(await activeAdminIds(server.services.db.read)).toHaveLength(1);
});

test('the audit log pages without gaps or repeats while it grows', async () => {
  const server = await startTestServer();
  const admin = await server.addUser({ role: 'admin' });
  const log = (action: string, count: number) =>
    server.services.db.transaction(async (tx) => {
      for (let n = 0; n < count; n++)
        await audit(server.services, tx, { actorId: 'gone', action, subjectId: null, details: { n } });
    });
  await log('test.paged', 100);
  await log('test.other', 1);
  const first = await admin.call(api.listAuditEntries, { action: 'test.paged' });
  await log('test.paged', 1);
  const second = await admin.call(api.listAuditEntries, { action: 'test.paged', before: first.next! });

  expect([...first.entries, ...second.entries].map(({ details }) => details.n)).toEqual(
    [...Array(100).keys()].reverse(),
  );
  expect(second).toMatchObject({ next: null, names: {} });
  expect((await admin.call(api.listAuditActions, {})).actions).toEqual(['test.other', 'test.paged']);
});
