import { z } from 'zod';
import { defineEndpoint, noInput } from './endpoint';

export const getHealth = defineEndpoint({
  method: 'get',
  path: '/health',
  summary: 'Whether the server is answering',
  access: 'public',
  input: noInput,
  output: z.object({ status: z.literal('ok') }),
});

export const getClientSettings = defineEndpoint({
  method: 'get',
  path: '/client-settings',
  summary: 'What the app needs to know about this install',
  access: 'public',
  input: noInput,
  output: z.object({ mapTileUrl: z.string().nullable(), mapCredit: z.string(), sendsMail: z.boolean() }),
});
