import * as api from '@flipwright/core/api/community';
import { listAuditEntries } from '@flipwright/core/api/staff';
import { expect, test } from 'vitest';
import { startTestServer } from '../../testing/vitest';
import { joined, newComment, newPost, post, reply } from './actions';

async function community() {
  const server = await startTestServer();
  const [pest, member] = [await joined(await server.addUser(), 'Pest'), await joined(await server.addUser())];
  return { server, pest, member, admin: await server.addUser({ role: 'admin' }) };
}

test('a block hides each from the other, and can be undone', async () => {
  const { pest, member, admin } = await community();
  const [own, pests] = [await post(member), await post(pest)];
  await reply(pest, own);
  const { blocked } = await member.call(api.setBlocked, { id: pest.user.id, isBlocked: true });

  expect(blocked).toEqual([{ id: pest.user.id, displayName: 'Pest' }]);
  expect((await member.call(api.listPosts, {})).posts).toMatchObject([{ id: own, commentCount: 0 }]);
  expect((await member.call(api.getThread, { id: own })).comments).toEqual([]);
  expect((await pest.call(api.listPosts, {})).posts).toMatchObject([{ id: pests }]);
  expect((await pest.attempt(api.addComment, newComment(own))).status).toBe(404);
  expect((await admin.call(api.getThread, { id: own })).comments).toHaveLength(1);

  await member.call(api.setBlocked, { id: pest.user.id, isBlocked: false });
  expect((await member.call(api.getThread, { id: own })).comments).toHaveLength(1);
});

test('a report keeps the reported words, and once closed opens again only for new ones', async () => {
  const { server, pest, member, admin } = await community();
  const draft = newPost({ title: 'Rude' });
  const { id } = draft;
  const report = () => member.call(api.reportEntry, { id, reason: 'abuse', note: 'See the title' });
  const queue = async () => (await admin.call(api.getModerationQueue, {})).reported;
  await pest.call(api.createPost, draft);
  await report();
  await pest.call(api.editPost, { ...draft, title: 'Polite' });
  await report();
  expect(await queue()).toMatchObject([{ id, text: 'Polite', reports: [{ reason: 'abuse', earlierText: 'Rude' }] }]);
  await server.runJobs();
  expect(server.sentMail).toMatchObject([{ to: admin.user.email }]);

  await admin.call(api.moderateEntry, { id, decision: 'keep' });
  await report();
  expect(await queue()).toMatchObject([{ reports: [{ earlierText: null }] }]);
  await admin.call(api.moderateEntry, { id, decision: 'keep' });
  await report();
  expect(await queue()).toEqual([]);
});

test('removal tells the author and is logged, and a suspension stops posting until it is lifted', async () => {
  const { server, pest, member, admin } = await community();
  const id = await post(pest);
  await admin.call(api.moderateEntry, { id, decision: 'suspend' });
  await admin.call(api.moderateEntry, { id, decision: 'suspend' });
  await server.runJobs();

  expect((await member.attempt(api.getThread, { id })).status).toBe(404);
  expect(server.sentMail).toMatchObject([{ to: pest.user.email, subject: 'Your post was removed' }]);
  expect((await admin.call(listAuditEntries, { subjectId: id })).entries).toMatchObject([
    { action: 'community.removed' },
  ]);
  expect((await pest.attempt(api.createPost, newPost())).status).toBe(403);
  expect((await pest.attempt(api.saveMembership, { displayName: 'Anew', acceptsTerms: true })).status).toBe(403);
  expect((await admin.call(api.getModerationQueue, {})).suspended).toEqual([{ id: pest.user.id, displayName: 'Pest' }]);

  await admin.call(api.liftSuspension, { id: pest.user.id });
  expect((await pest.attempt(api.createPost, newPost())).status).toBe(200);
});
