import { buffer } from 'node:stream/consumers';
import { MAX_DEAL_PHOTOS, MAX_MEMBER_DEAL_PHOTOS, type DealPhoto } from '@flipwright/core/api/deal-records';
import type { FileDownload } from '@flipwright/core/api/endpoint';
import { formatNumber } from '@flipwright/core/money';
import { and, count, eq, type SQL } from 'drizzle-orm';
import type { Reader, Transaction } from '../infra/database/database';
import { AppError, found } from '../infra/errors';
import { cleanUpload } from '../infra/files/clean-upload';
import { discardFile, storeFile } from '../infra/files/stored-files';
import type { SignedInContext, UserContext } from '../infra/http/route';
import type { Services } from '../infra/services';
import { readDealSummary } from './read';
import { dealPhotos, deals } from './schema';

type PhotoRow = typeof dealPhotos.$inferSelect;
interface PhotoAddress {
  id: string;
  photoId: string;
}

const SMALL_PHOTO = { width: 640, height: 480 };
const ofDeal = eq(deals.id, dealPhotos.dealId);

export async function photosOf(db: Reader, dealId: string): Promise<PhotoRow[]> {
  return db.select().from(dealPhotos).where(eq(dealPhotos.dealId, dealId)).orderBy(dealPhotos.addedAt, dealPhotos.id);
}

async function findPhoto(db: Reader, userId: string, { id, photoId }: PhotoAddress): Promise<PhotoRow | undefined> {
  await readDealSummary(db, userId, id);
  return (await photosOf(db, id)).find((photo) => photo.id === photoId);
}

/** The photo, when an earlier try stored it. Otherwise it refuses one that there is no room for. */
async function storedAlready(db: Reader, userId: string, address: PhotoAddress): Promise<DealPhoto | undefined> {
  const stored = await findPhoto(db, userId, address);
  if (stored) return { id: stored.id, addedAt: stored.addedAt };
  if ((await db.$count(dealPhotos, eq(dealPhotos.dealId, address.id))) >= MAX_DEAL_PHOTOS)
    throw new AppError('too_large', `A deal can hold ${MAX_DEAL_PHOTOS} photos. Remove one to add another.`);
  const [all] = await db
    .select({ count: count() })
    .from(dealPhotos)
    .innerJoin(deals, ofDeal)
    .where(eq(deals.userId, userId));
  if ((all?.count ?? 0) >= MAX_MEMBER_DEAL_PHOTOS)
    throw new AppError('too_large', `Your deals can hold ${formatNumber(MAX_MEMBER_DEAL_PHOTOS)} photos in all.`);
  return undefined;
}

export async function addPhoto(context: SignedInContext, address: PhotoAddress): Promise<DealPhoto> {
  const { db, user, clock } = context;
  const earlier = await storedAlready(db.read, user.id, address);
  if (earlier) return earlier;
  const { bytes } = await cleanUpload(await buffer(context.body()), { allowPdf: false });
  return storeFile(context, bytes, async (tx, fileKey) => {
    const rival = await storedAlready(tx, user.id, address);
    const photo = { id: address.photoId, addedAt: clock.now() };
    if (rival) await discardFile(context, tx, fileKey);
    else await tx.insert(dealPhotos).values({ ...photo, dealId: address.id, fileKey });
    return rival ?? photo;
  });
}

/** Cropped to 4:3, for a grid. */
export async function smallPhoto({ files }: Services, { fileKey }: PhotoRow): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  return sharp(await files.get(fileKey))
    .resize(SMALL_PHOTO)
    .jpeg()
    .toBuffer();
}

export async function downloadPhoto(
  context: UserContext,
  { size, ...address }: PhotoAddress & { size: 'full' | 'small' },
): Promise<FileDownload> {
  const photo = found(await findPhoto(context.db.read, context.user.id, address), 'photo');
  const bytes = await (size === 'small' ? smallPhoto(context, photo) : context.files.get(photo.fileKey));
  return { fileName: `${photo.id}.jpg`, contentType: 'image/jpeg', bytes };
}

export function deletePhoto(context: UserContext, address: PhotoAddress): Promise<void> {
  return context.db.transaction(async (tx) => {
    const photo = await findPhoto(tx, context.user.id, address);
    if (!photo) return;
    await tx.delete(dealPhotos).where(and(eq(dealPhotos.dealId, photo.dealId), eq(dealPhotos.id, photo.id)));
    await discardFile(context, tx, photo.fileKey);
  });
}

/** For deals that are about to go: their rows cascade, but their files would stay. */
export async function discardPhotos(services: Services, tx: Transaction, whichDeals: SQL): Promise<void> {
  const photos = await tx
    .select({ key: dealPhotos.fileKey })
    .from(dealPhotos)
    .innerJoin(deals, ofDeal)
    .where(whichDeals);
  for (const { key } of photos) await discardFile(services, tx, key);
}
