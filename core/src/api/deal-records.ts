import { z } from 'zod';
import { timestampSchema } from '../calendar';
import { actualsSchema } from '../deals';
import { byId, defineEndpoint, fileOutput, idSchema, MEGABYTE, noOutput } from './endpoint';

const MAX_NOTES_LENGTH = 5000;
export const MAX_DEAL_PHOTOS = 24;
export const MAX_MEMBER_DEAL_PHOTOS = 1000;

export const recordInputSchema = z.object({
  notes: z.string().max(MAX_NOTES_LENGTH, 'Use 5,000 characters at most.'),
  actuals: actualsSchema,
});
export type RecordInput = z.infer<typeof recordInputSchema>;

export const dealPhotoSchema = z.object({ id: idSchema, addedAt: timestampSchema });
export type DealPhoto = z.infer<typeof dealPhotoSchema>;

export const dealRecordSchema = recordInputSchema.extend({
  /** Rises with every change of the notes or actuals. */
  version: z.int(),
  photos: z.array(dealPhotoSchema),
});
export type DealRecord = z.infer<typeof dealRecordSchema>;

const byPhotoId = byId.extend({ photoId: idSchema });

export const getDealRecord = defineEndpoint({
  method: 'get',
  path: '/deals/{id}/record',
  summary: "A deal's notes, photos and actual figures",
  access: 'owner',
  input: byId,
  output: dealRecordSchema,
});

export const saveDealRecord = defineEndpoint({
  method: 'put',
  path: '/deals/{id}/record',
  summary: "Change a deal's notes and actual figures. An outdated baseVersion gets 409",
  access: 'owner',
  input: byId.extend({ ...recordInputSchema.shape, baseVersion: z.int().min(0).default(0) }),
  output: dealRecordSchema,
});

export const addDealPhoto = defineEndpoint({
  method: 'put',
  path: '/deals/{id}/photos/{photoId}',
  summary: 'Add a JPEG, PNG or WebP photo to a deal. The caller picks its id',
  access: 'owner',
  upload: true,
  maxBytes: 15 * MEGABYTE,
  input: byPhotoId,
  output: dealPhotoSchema,
});

export const getDealPhoto = defineEndpoint({
  method: 'get',
  path: '/deals/{id}/photos/{photoId}',
  summary: "One of a deal's photos, as a JPEG",
  access: 'owner',
  input: byPhotoId.extend({ size: z.enum(['full', 'small']).default('full') }),
  output: fileOutput,
});

export const deleteDealPhoto = defineEndpoint({
  method: 'delete',
  path: '/deals/{id}/photos/{photoId}',
  summary: 'Remove a photo from a deal',
  access: 'owner',
  input: byPhotoId,
  output: noOutput,
});
