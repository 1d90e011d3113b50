import { getMe, signUp } from '@flipwright/core/api/auth';
import * as api from '@flipwright/core/api/staff';
import { DAY_MS } from '@flipwright/core/calendar';
import { expect, test } from 'vitest';
import { TestClient } from '../../testing/client';
import { TEST_PASSWORD } from '../../testing/server';
import { startTestServer } from '../../testing/vitest';
import { firstAdminLink } from '../first-admin';
import { invitations } from '../schema';
import { invite, tokenOf } from './invite';

async function withAdmin() {
  const server = await startTestServer();
  return { server, admin: await server.addUser({ role: 'admin' }) };
}

test('a newcomer joins through the emailed link, which then stops working', async () => {
  const { server, admin } = await withAdmin();
  const { link, token } = await invite(admin, 'New.Expert@Example.com');
  await server.runJobs();
  expect(server.sentMail).toMatchObject([{ to: 'new.expert@example.com', text: expect.stringContaining(link) }]);
  expect(await server.stranger.call(api.previewInvitation, { token })).toMatchObject({
    role: 'expert',
    hasAccount: false,
  });

  const profile = {
    email: 'new.expert@example.com',
    password: TEST_PASSWORD,
    name: 'New',
    state: 'AZ',
    flipsCompleted: 0,
  };
  const newcomer = new TestClient(server.url, (await server.stranger.call(signUp, profile)).token);
  await newcomer.call(api.acceptInvitation, { token });
  expect((await newcomer.call(getMe, {})).role).toBe('expert');
  expect((await newcomer.attempt(api.acceptInvitation, { token })).status).toBe(404);
  expect((await admin.call(api.listStaff, {})).invitations).toEqual([]);
});

test('a link works only for the invited account, and a wrong account does not use it up', async () => {
  const { server, admin } = await withAdmin();
  const [invited, other] = [await server.addUser(), await server.addUser()];
  const { token } = await invite(admin, invited.user.email, 'admin');
  expect((await other.attempt(api.acceptInvitation, { token })).status).toBe(403);
  expect((await server.stranger.call(api.previewInvitation, { token })).hasAccount).toBe(true);
  expect(await invited.call(api.acceptInvitation, { token })).toEqual({ role: 'admin' });
  expect((await other.call(getMe, {})).role).toBe('member');
});

test('an expired, replaced or revoked link is refused, and no token is stored', async () => {
  const { server, admin } = await withAdmin();
  const status = async (token: string) => (await server.stranger.attempt(api.previewInvitation, { token })).status;
  const replaced = await invite(admin, 'a@example.com');
  const current = await invite(admin, 'a@example.com');
  const revoked = await invite(admin, 'b@example.com');
  await admin.call(api.revokeInvitation, { id: revoked.id });
  expect(JSON.stringify(await server.services.db.read.select().from(invitations))).not.toContain(current.token);

  server.advanceClock(api.INVITATION_DAYS * DAY_MS - 60_000);
  expect(await Promise.all([replaced, current, revoked].map(({ token }) => status(token)))).toEqual([404, 200, 404]);
  server.advanceClock(60_000);
  expect(await status(current.token)).toBe(404);
});

test('someone who already has the role is not invited to it', async () => {
  const { server, admin } = await withAdmin();
  const expert = await server.addUser({ role: 'expert' });
  for (const { email } of [admin.user, expert.user])
    expect((await admin.attempt(api.inviteStaff, { email, role: 'expert' })).error?.fields?.email).toMatch(/already/);
});

test("a removed admin's open invitations stop working", async () => {
  const { server, admin } = await withAdmin();
  const leaver = await server.addUser({ role: 'admin' });
  const { token } = await invite(leaver, 'friend@example.com', 'admin');
  await admin.call(api.setStaffActive, { id: leaver.user.id, isActive: false });
  expect((await server.stranger.attempt(api.previewInvitation, { token })).status).toBe(404);
});

test('of ten people racing for the first link, one becomes the admin, and no link is offered again', async () => {
  const server = await startTestServer();
  const earlier = tokenOf(await firstAdminLink(server.services));
  const token = tokenOf(await firstAdminLink(server.services));
  const racers = await Promise.all(Array.from({ length: 10 }, () => server.addUser()));
  expect((await racers[0]!.attempt(api.acceptInvitation, { token: earlier })).status).toBe(404);

  const replies = await Promise.all(racers.map((racer) => racer.attempt(api.acceptInvitation, { token })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, ...Array<number>(9).fill(404)]);
  const winner = racers[replies.findIndex(({ status }) => status === 200)]!;
  expect((await winner.call(api.listStaff, {})).people).toMatchObject([{ id: winner.user.id, role: 'admin' }]);
  expect(await firstAdminLink(server.services)).toBeNull();
});
