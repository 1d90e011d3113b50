import { deleteAccount, downloadMyData } from '@flipwright/core/api/account';
import { addNote, changeStatus, getLoanFile, previewPurge, purgeApplications } from '@flipwright/core/api/loan-staff';
import {
  getApplication,
  getDocument,
  listApplications,
  listMessages,
  sendMessage,
  uploadDocument,
} from '@flipwright/core/api/loans';
import { DAY_MS } from '@flipwright/core/calendar';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { preApprove, startDraft, submitInvented, TINY_PDF } from '../../testing/loans';
import { TEST_PASSWORD } from '../../testing/server';
import { applications } from '../schema';
import { startReview } from './lending';

const UPLOAD = { documentId: 'one', kind: 'photo_id', fileName: 'Passport.pdf' } as const;

test('deleting an account removes drafts, and closes and keeps what was submitted', async () => {
  const { server, owner, expert, id } = await startReview();
  const funded = await preApprove(expert, (await submitInvented(owner)).id);
  await expert.call(changeStatus, { id: funded.id, status: 'funded' });
  for (const each of [id, (await startDraft(owner)).id])
    await owner.call(uploadDocument, { ...UPLOAD, id: each }, TINY_PDF);
  await owner.call(sendMessage, { id, body: 'Hello' });
  await owner.call(deleteAccount, { password: TEST_PASSWORD });
  await server.runJobs();

  const closed = { closedAt: expect.any(String), borrowerEmail: null };
  expect(await expert.call(getLoanFile, { id })).toMatchObject({ ...closed, status: 'withdrawn' });
  expect(await expert.call(getLoanFile, { id: funded.id })).toMatchObject({ ...closed, status: 'funded' });
  expect((await expert.call(listMessages, { id })).messages).toMatchObject([{ senderName: owner.user.name }]);
  expect((await expert.call(getDocument, { id, documentId: 'one' })).bytes).toEqual(TINY_PDF);
  expect((await expert.attempt(sendMessage, { id, body: 'Are you there?' })).status).toBe(409);
  expect(await server.services.db.read.$count(applications)).toBe(2);
  expect(await server.services.files.keys()).toHaveLength(1);

  const returned = await server.addUser({ email: owner.user.email });
  expect((await returned.call(listApplications, {})).applications).toEqual([]);
});

test('an expert who deletes their account hands on their files and leaves no name', async () => {
  const { server, owner, expert, id } = await startReview();
  await expert.call(sendMessage, { id, body: 'Hello' });
  const successor = await server.addUser({ role: 'expert' });
  await expert.call(deleteAccount, { password: TEST_PASSWORD });
  expect((await owner.call(getApplication, { id })).expertId).toBe(successor.user.id);
  expect((await owner.call(listMessages, { id })).messages).toMatchObject([{ senderName: 'Former staff' }]);
});

test('a purge takes only closed applications past the period, with their files', async () => {
  const { server, owner, otherMember, id } = await startReview();
  await owner.call(uploadDocument, { ...UPLOAD, id }, TINY_PDF);
  const living = await submitInvented(otherMember);
  await owner.call(deleteAccount, { password: TEST_PASSWORD });
  const adminAfter = (days: number) => {
    server.advanceClock(days * DAY_MS);
    return server.addUser({ role: 'admin' });
  };

  const early = await adminAfter(750);
  expect(await early.call(purgeApplications, {})).toEqual({ purged: 0 });
  expect((await early.attempt(purgeApplications, { months: 11 })).status).toBe(400);
  const admin = await adminAfter(20);
  expect(await admin.call(previewPurge, {})).toMatchObject({ closed: 1, due: 1 });
  expect(await admin.call(purgeApplications, {})).toEqual({ purged: 1 });
  await server.runJobs();
  expect(await server.services.db.read.select().from(applications)).toMatchObject([{ id: living.id }]);
  expect(await server.services.files.keys()).toEqual([]);
});

test("a member's download has their messages and documents, but no private note", async () => {
  const { owner, expert, id } = await startReview();
  await owner.call(uploadDocument, { ...UPLOAD, id }, TINY_PDF);
  await expert.call(sendMessage, { id, body: 'Welcome aboard' });
  await expert.call(addNote, { id, noteId: 'one', body: 'Thin reserves' });
  const archive = Object.values(unzipSync((await owner.call(downloadMyData, {})).bytes))
    .map((file) => strFromU8(file))
    .join();
  expect(archive).toContain('Welcome aboard');
  expect(archive).toContain('%PDF-1.4');
  expect(archive).not.toContain('Thin reserves');
});
