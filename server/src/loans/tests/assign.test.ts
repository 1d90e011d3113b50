import {
  assignApplications,
  changeStatus,
  getLoanFile,
  getQueue,
  listAssignees,
} from '@flipwright/core/api/loan-staff';
import { getApplication, sendMessage, submitApplication, withdrawApplication } from '@flipwright/core/api/loans';
import { setStaffActive, setStaffRole } from '@flipwright/core/api/staff';
import { OPEN_STATUSES } from '@flipwright/core/loans';
import { sum } from '@flipwright/core/money';
import { expect, test } from 'vitest';
import { preApprove, startDraft, submitInvented } from '../../testing/loans';
import { addManyApplications } from '../../testing/many-applications';
import { readWorkloads } from '../review/assign';
import { HANDED_ON_AT_ONCE } from '../review/share-out';
import { startLender, startReview } from './lending';

test('50 simultaneous submits spread evenly over the experts', async () => {
  const { server, admin } = await startLender();
  for (let count = 0; count < 4; count++) await server.addUser({ role: 'expert' });
  const drafts = [];
  for (let count = 0; count < 50; count++) {
    const member = await server.addUser();
    drafts.push({ member, id: (await startDraft(member)).id });
  }
  await Promise.all(drafts.map(({ member, id }) => member.call(submitApplication, { id })));
  const { assignees } = await admin.call(listAssignees, {});
  expect(assignees.map(({ role, openCount }) => `${role} ${openCount}`).sort()).toEqual([
    'admin 0',
    ...Array(5).fill('expert 10'),
  ]);
});

test('a tie goes to the expert assigned least recently, and ended applications do not count', async () => {
  const { server, owner } = await startLender();
  await server.addUser({ role: 'expert' });
  const experts = [];
  for (let count = 0; count < 4; count++) {
    const { id, expertId } = await submitInvented(owner);
    await owner.call(withdrawApplication, { id });
    experts.push(expertId);
  }
  expect(experts[0]).not.toBe(experts[1]);
  expect(experts.slice(2)).toEqual(experts.slice(0, 2));
});

test('with no active expert it waits, admins are told, and it is assigned when one returns', async () => {
  const { server, owner, expert, admin } = await startLender();
  await admin.call(setStaffActive, { id: expert.user.id, isActive: false });
  const { id, status } = await submitInvented(owner);
  expect(status).toBe('submitted');
  await server.runJobs();
  expect(server.sentMail.find(({ to }) => to === admin.user.email)?.subject).toContain('waiting for an expert');
  expect((await admin.call(getQueue, { expertId: 'none' })).applications).toMatchObject([{ id }]);

  await admin.call(setStaffActive, { id: expert.user.id, isActive: true });
  expect(await owner.call(getApplication, { id })).toMatchObject({ status: 'in_review', expertId: expert.user.id });
});

test("a departing expert's open applications move on with their status", async () => {
  const { server, owner, expert, admin, id } = await startReview();
  await preApprove(expert, id);
  const successor = await server.addUser({ role: 'expert' });
  await admin.call(setStaffRole, { id: expert.user.id, role: 'member' });
  const application = await owner.call(getApplication, { id });
  expect(application).toMatchObject({ status: 'pre_approved', expertId: successor.user.id });
  expect(application.timeline.at(-1)).toMatchObject({ kind: 'assigned', personName: successor.user.name });
  expect((await expert.attempt(getApplication, { id })).status).toBe(404);
});

test('an admin can take an application, and the earlier expert loses it', async () => {
  const { expert, otherMember, admin, id } = await startReview();
  expect((await admin.attempt(assignApplications, { ids: [id], expertId: otherMember.user.id })).status).toBe(400);
  await admin.call(assignApplications, { ids: [id], expertId: admin.user.id });
  expect((await expert.attempt(getLoanFile, { id })).status).toBe(404);
});

test('nobody handles their own file', async () => {
  const { expert, admin } = await startLender();
  const experts = await submitInvented(expert);
  expect(experts).toMatchObject({ status: 'submitted', expertId: null });
  expect((await admin.attempt(assignApplications, { ids: [experts.id], expertId: expert.user.id })).status).toBe(400);

  const { id } = await submitInvented(admin);
  expect((await admin.attempt(getLoanFile, { id })).status).toBe(403);
  expect((await admin.attempt(changeStatus, { id, status: 'funded' })).status).toBe(403);
  expect((await admin.attempt(assignApplications, { ids: [id], expertId: admin.user.id })).status).toBe(403);
  expect((await admin.call(getQueue, {})).applications).toMatchObject([{ id: experts.id }]);
});

test("a message on a departed expert's funded loan reaches the admins", async () => {
  const { server, owner, expert, admin, id } = await startReview();
  await preApprove(expert, id);
  await expert.call(changeStatus, { id, status: 'funded' });
  await admin.call(setStaffActive, { id: expert.user.id, isActive: false });
  await owner.call(sendMessage, { id, body: 'The first draw is due' });
  await server.runJobs();
  expect((await owner.call(getApplication, { id })).expert).toBeNull();
  expect(server.sentMail.find(({ to }) => to === admin.user.email)?.subject).toContain('new message');
  await admin.call(assignApplications, { ids: [id], expertId: admin.user.id });
  expect(await owner.call(getApplication, { id })).toMatchObject({ status: 'funded', expertId: admin.user.id });
});

test("a leaver's many applications are all handed on: the first at once, the rest by a job", async () => {
  const { server, admin } = await startLender();
  const leaver = await server.addUser({ role: 'expert' });
  const rows = await addManyApplications(server.services, 100, (await server.addUser()).user.id, [leaver.user.id]);
  const open = rows.filter(({ status }) => (OPEN_STATUSES as readonly string[]).includes(status));
  const workload = async () => sum((await readWorkloads(server.services.db.read)).map(({ openCount }) => openCount));
  await admin.call(setStaffActive, { id: leaver.user.id, isActive: false });
  expect(await workload()).toBe(HANDED_ON_AT_ONCE);
  await server.runJobs();
  expect(await workload()).toBe(open.length);
});

test('an admin shares one expert’s applications among the others, who each get one email', async () => {
  const { server, owner, expert, admin } = await startLender();
  const rows = await addManyApplications(server.services, 21, owner.user.id, [expert.user.id]);
  const ids = rows.filter(({ status }) => status === 'in_review' || status === 'pre_approved').map(({ id }) => id);
  expect((await admin.attempt(assignApplications, { ids, expertId: null })).status).toBe(409);
  const others = [await server.addUser({ role: 'expert' }), await server.addUser({ role: 'expert' })];
  await admin.call(assignApplications, { ids: [...ids, ...ids], expertId: null });
  await server.runJobs();
  for (const other of others) {
    const { applications } = await other.call(getQueue, {});
    expect(applications.filter(({ id }) => ids.includes(id))).toHaveLength(3);
    const subjects = server.sentMail.filter(({ to }) => to === other.user.email).map(({ subject }) => subject);
    expect(subjects.filter((subject) => subject?.includes('assigned'))).toEqual([
      '3 applications were assigned to you',
    ]);
  }
});

test('when one of several applications cannot be assigned, none is', async () => {
  const { server, expert, admin, id } = await startReview();
  const other = await server.addUser({ role: 'expert' });
  const ids = [id, (await submitInvented(other)).id];
  expect((await admin.attempt(assignApplications, { ids, expertId: other.user.id })).status).toBe(400);
  expect((await expert.call(getLoanFile, { id })).expertId).toBe(expert.user.id);
});

test('handing on a withdrawn application sends its borrower no word of a new expert', async () => {
  const { server, owner, admin, id } = await startReview();
  await owner.call(withdrawApplication, { id });
  await server.runJobs();
  server.sentMail.length = 0;
  await admin.call(assignApplications, { ids: [id], expertId: admin.user.id });
  await server.runJobs();
  expect(server.sentMail).toEqual([]);
});
