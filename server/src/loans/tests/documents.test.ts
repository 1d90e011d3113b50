import { MEGABYTE } from '@flipwright/core/api/endpoint';
import { deleteDocument, deleteDraft, getApplication, getDocument, uploadDocument } from '@flipwright/core/api/loans';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { auditLog } from '../../infra/schema';
import { startDraft, submitInvented, TINY_PDF } from '../../testing/loans';
import { startLender, startReview } from './lending';

const UPLOAD = { documentId: 'one', kind: 'property_photo' } as const;

test("a photo loses its location, and only staff's views are audited", async () => {
  const { server, owner, expert, id } = await startReview();
  const photo = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '33/1 24/1 36/1' } })
    .jpeg()
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  await owner.call(uploadDocument, { ...UPLOAD, id, fileName: 'photos/Front porch.pdf' }, photo);
  await owner.call(getDocument, { id, documentId: 'one' });
  const file = await expert.call(getDocument, { id, documentId: 'one' });
  expect(file).toMatchObject({ fileName: 'Front porch.jpg', contentType: 'image/jpeg' });
  expect((await sharp(file.bytes).metadata()).exif).toBeUndefined();
  const views = await server.services.db.read.select().from(auditLog).where(eq(auditLog.action, 'document.viewed'));
  expect(views).toMatchObject([{ actorId: expert.user.id, subjectId: id }]);
});

test('a file is judged by its bytes and its size', async () => {
  const { server, owner, id } = await startReview();
  const upload = async (bytes: Uint8Array | string) =>
    (await owner.attempt(uploadDocument, { ...UPLOAD, id, fileName: 'a.pdf' }, bytes)).status;
  expect(await upload('<html>not a PDF</html>')).toBe(415);
  expect(await upload('')).toBe(415);
  expect(await upload(new Uint8Array(20 * MEGABYTE + 1))).toBe(413);
  expect(await server.services.files.keys()).toEqual([]);
});

test('a repeated upload is stored once, and cannot be removed or reached through another application', async () => {
  const { server, owner, otherMember, id } = await startReview();
  await Promise.all([1, 2].map(() => owner.call(uploadDocument, { ...UPLOAD, id }, TINY_PDF)));
  expect((await owner.attempt(deleteDocument, { id, documentId: 'one' })).status).toBe(409);
  await server.runJobs();
  expect((await owner.call(getApplication, { id })).documents).toHaveLength(1);
  expect(await server.services.files.keys()).toHaveLength(1);
  const theirs = await submitInvented(otherMember);
  expect((await otherMember.attempt(getDocument, { id: theirs.id, documentId: 'one' })).status).toBe(404);
});

test('files go with their document or their draft', async () => {
  const { server, owner } = await startLender();
  const { id } = await startDraft(owner);
  for (const documentId of ['one', 'two']) await owner.call(uploadDocument, { ...UPLOAD, id, documentId }, TINY_PDF);
  await owner.call(deleteDocument, { id, documentId: 'one' });
  await server.runJobs();
  expect(await server.services.files.keys()).toHaveLength(1);
  await owner.call(deleteDraft, { id });
  await server.runJobs();
  expect(await server.services.files.keys()).toEqual([]);
});
