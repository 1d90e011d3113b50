import { healthFactsSchema } from '../operations';
import { defineEndpoint, noInput } from './endpoint';

export const getServerHealth = defineEndpoint({
  method: 'get',
  path: '/staff/health',
  summary: 'The age of the market data, the last lead run and backup, the mail backlog and failing jobs',
  access: 'admin',
  input: noInput,
  output: healthFactsSchema,
});
