import {
  API_ROOT,
  fileOutput,
  noOutput,
  PATH_PARAMETER,
  sendsJson,
  type Endpoint,
} from '@flipwright/core/api/endpoint';
import { errorBodySchema } from '@flipwright/core/api/errors';
import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';
import { z } from 'zod';

const BYTES = { 'application/octet-stream': { schema: { type: 'string', format: 'binary' } } } as const;
const asJson = (schema: z.ZodType): { 'application/json': { schema: z.ZodType } } => ({
  'application/json': { schema },
});

function describeRequest(endpoint: Endpoint): RouteConfig['request'] {
  const inPath = [...endpoint.path.matchAll(PATH_PARAMETER)].map(([, name]) => name);
  const fields = Object.entries(endpoint.input.shape);
  const params = z.object(Object.fromEntries(fields.filter(([name]) => inPath.includes(name))));
  const rest = z.object(Object.fromEntries(fields.filter(([name]) => !inPath.includes(name))));
  if (sendsJson(endpoint)) return { params, body: { content: asJson(rest) } };
  return { params, query: rest, ...(endpoint.upload && { body: { content: BYTES } }) };
}

function describeSuccess({ output }: Endpoint): RouteConfig['responses'] {
  if (output === noOutput) return { 204: { description: 'Done' } };
  return { 200: { description: 'The result', content: output === fileOutput ? BYTES : asJson(output) } };
}

export function openApiDocument(endpoints: readonly Endpoint[]): object {
  const api = new OpenAPIHono();
  api.openAPIRegistry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });
  for (const endpoint of endpoints) {
    api.openAPIRegistry.registerPath({
      method: endpoint.method,
      path: API_ROOT + endpoint.path,
      summary: endpoint.summary,
      'x-access': endpoint.access,
      security: endpoint.access === 'public' ? [] : [{ session: [] }],
      request: describeRequest(endpoint),
      responses: {
        ...describeSuccess(endpoint),
        default: { description: 'An error', content: asJson(errorBodySchema) },
      },
    });
  }
  return api.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Flipwright', version: '1' } });
}
