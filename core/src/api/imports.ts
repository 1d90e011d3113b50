import { z } from 'zod';
import { IMPORT_LIMITS, importChoicesSchema, uploadSchema } from '../imports';
import { datasetSchema } from '../properties';
import { byId, defineEndpoint, noInput, noOutput } from './endpoint';

export const getMarketData = defineEndpoint({
  method: 'get',
  path: '/datasets',
  summary: "The shared datasets and the caller's own, newest first, and the caller's unfinished uploads",
  access: 'signedIn',
  input: noInput,
  output: z.object({ datasets: z.array(datasetSchema), uploads: z.array(uploadSchema.omit({ preview: true })) }),
});

const byDatasetId = z.object({ id: z.coerce.number().int().min(1) });

export const removeOwnDataset = defineEndpoint({
  method: 'delete',
  path: '/datasets/{id}',
  summary: 'Remove a private dataset. Saved deals keep their comps',
  access: 'owner',
  input: byDatasetId,
  output: noOutput,
});

export const removeSharedDataset = defineEndpoint({
  method: 'delete',
  path: '/shared-datasets/{id}',
  summary: 'Remove a dataset that serves everyone. Saved deals keep their comps',
  access: 'admin',
  input: byDatasetId,
  output: noOutput,
});

export const uploadFile = defineEndpoint({
  method: 'post',
  path: '/uploads',
  summary: 'Upload a CSV, TSV, XLSX or JSON file for a preview. Nothing is imported until it is confirmed',
  access: 'signedIn',
  upload: true,
  maxBytes: IMPORT_LIMITS.uploadBytes,
  input: z.object({ fileName: z.string().trim().min(1).max(255) }),
  output: uploadSchema,
});

export const getUpload = defineEndpoint({
  method: 'get',
  path: '/uploads/{id}',
  summary: "An upload's preview and progress",
  access: 'owner',
  input: byId,
  output: uploadSchema,
});

export const chooseForUpload = defineEndpoint({
  method: 'put',
  path: '/uploads/{id}/choices',
  summary: 'Map columns, or give a place, date order or home type, and preview the file again',
  access: 'owner',
  input: byId.extend({ choices: importChoicesSchema }),
  output: uploadSchema,
});

export const confirmUpload = defineEndpoint({
  method: 'post',
  path: '/uploads/{id}/confirm',
  summary: 'Import the file as previewed: for everyone if the caller is an admin, otherwise for the caller alone',
  access: 'owner',
  input: byId,
  output: uploadSchema,
});

export const discardUpload = defineEndpoint({
  method: 'delete',
  path: '/uploads/{id}',
  summary: 'Delete an upload, and stop its import if that has not finished',
  access: 'owner',
  input: byId,
  output: noOutput,
});
