import { z } from 'zod';
import { rehabTemplateSchema } from '../deals';
import { byId, defineEndpoint, idSchema, noInput, noOutput } from './endpoint';

export const savedTemplateSchema = rehabTemplateSchema.extend({ id: idSchema });
export type SavedTemplate = z.infer<typeof savedTemplateSchema>;

export const listRehabTemplates = defineEndpoint({
  method: 'get',
  path: '/rehab-templates',
  summary: 'Your rehab templates, by name',
  access: 'signedIn',
  input: noInput,
  output: z.object({ templates: z.array(savedTemplateSchema) }),
});

export const saveRehabTemplate = defineEndpoint({
  method: 'put',
  path: '/rehab-templates/{id}',
  summary: 'Create or replace a rehab template. The caller picks the id; a name already in use gets 400',
  access: 'owner',
  input: savedTemplateSchema,
  output: savedTemplateSchema,
});

export const deleteRehabTemplate = defineEndpoint({
  method: 'delete',
  path: '/rehab-templates/{id}',
  summary: 'Delete a rehab template',
  access: 'owner',
  input: byId,
  output: noOutput,
});
