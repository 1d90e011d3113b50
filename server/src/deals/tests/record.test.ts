import * as api from '@flipwright/core/api/deal-records';
import { deleteDeal } from '@flipwright/core/api/deals';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { dealsFeature } from '..';
import { announce } from '../../infra/feature';
import { startTestServer } from '../../testing/vitest';
import { saveInventedDeal } from '../../testing/worksheets';
import { dealPhotos } from '../schema';
import { ACTUALS, inventedPhoto } from './fixtures';

async function aDeal() {
  const server = await startTestServer();
  const member = await server.addUser();
  const { id } = await saveInventedDeal(member);
  const addPhoto = async (photoId: string, bytes?: string) =>
    member.attempt(api.addDealPhoto, { id, photoId }, bytes ?? (await inventedPhoto()));
  async function storedFileCount() {
    await server.runJobs();
    return (await server.services.files.keys()).length;
  }
  return { services: server.services, member, id, addPhoto, storedFileCount };
}

test('notes and actuals are kept, exported, and never overwritten from an outdated copy', async () => {
  const { services, member, id } = await aDeal();
  const record = { notes: 'Seller wants 10 days.\nHỏi lại về mái nhà.', actuals: ACTUALS };
  for (let tries = 0; tries < 2; tries++) await member.call(api.saveDealRecord, { id, ...record });
  expect((await member.attempt(api.saveDealRecord, { id, ...record, notes: 'Other' })).status).toBe(409);
  expect(await member.call(api.getDealRecord, { id })).toEqual({ ...record, version: 1, photos: [] });
  expect(await dealsFeature.exportData?.(services, member.user.id)).toMatchObject({ deals: [{ id, record }] });
});

test('a photo sent twice at once is stored once, without its metadata', async () => {
  const { member, id, addPhoto, storedFileCount } = await aDeal();
  const replies = await Promise.all([addPhoto('front'), addPhoto('front')]);
  expect(replies.map(({ status }) => status)).toEqual([200, 200]);
  expect(await storedFileCount()).toBe(1);
  const metadata = async (size: 'full' | 'small') =>
    sharp((await member.call(api.getDealPhoto, { id, photoId: 'front', size })).bytes).metadata();
  expect(await metadata('full')).not.toHaveProperty('exif');
  expect(await metadata('small')).toMatchObject({ width: 640, height: 480 });
});

test('what is no photo, or one too many, is refused and leaves no file', async () => {
  const { services, id, addPhoto, storedFileCount } = await aDeal();
  expect((await addPhoto('text', 'not a photo')).status).toBe(415);
  const rows = Array.from({ length: api.MAX_DEAL_PHOTOS }, (_, n) => ({
    dealId: id,
    id: `p${n}`,
    fileKey: '',
    addedAt: '',
  }));
  await services.db.transaction(async (tx) => tx.insert(dealPhotos).values(rows));
  expect((await addPhoto('extra')).error?.message).toContain('24 photos');
  expect(await storedFileCount()).toBe(0);
});

test.for(['photo', 'deal', 'account'] as const)('the file goes with its %s', async (what) => {
  const { services, member, id, addPhoto, storedFileCount } = await aDeal();
  await addPhoto('front');
  expect(await storedFileCount()).toBe(1);
  await {
    photo: () => member.call(api.deleteDealPhoto, { id, photoId: 'front' }),
    deal: () => member.call(deleteDeal, { id }),
    account: () =>
      services.db.transaction((tx) => announce(services, tx, 'accountDeleting', { userId: member.user.id })),
  }[what]();
  expect(await storedFileCount()).toBe(0);
});
