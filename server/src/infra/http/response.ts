import { fileOutput, type Endpoint, type FileDownload } from '@flipwright/core/api/endpoint';
import { ERROR_STATUSES, type ErrorBody } from '@flipwright/core/api/errors';
import type { AppError } from '../errors';

const API_HEADERS = {
  'cache-control': 'no-store',
  'x-content-type-options': 'nosniff',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  // Safe for any origin, as the API takes a bearer token and no cookies.
  'access-control-allow-origin': '*',
  'access-control-expose-headers': 'content-disposition',
};
const JSON_HEADERS = { ...API_HEADERS, 'content-type': 'application/json' };

function fileResponse({ bytes, contentType, fileName }: FileDownload): Response {
  const safeName = encodeURIComponent(fileName.replace(/[^\p{L}\p{N} ._-]/gu, '_'));
  const headers = {
    ...API_HEADERS,
    'content-type': contentType,
    'content-disposition': `attachment; filename*=UTF-8''${safeName}`,
  };
  return new Response(bytes as Uint8Array<ArrayBuffer>, { headers });
}

export function outputResponse(endpoint: Endpoint, output: unknown): Response {
  if (endpoint.output === fileOutput) return fileResponse(output as FileDownload);
  if (output === undefined) return new Response(null, { status: 204, headers: { ...API_HEADERS } });
  return new Response(JSON.stringify(output), { headers: { ...JSON_HEADERS } });
}

export function errorResponse({ code, message, details }: AppError): Response {
  const body: ErrorBody = { error: { code, message, fields: details.fields } };
  const retry =
    details.retryAfterSeconds === undefined ? undefined : { 'retry-after': String(details.retryAfterSeconds) };
  return new Response(JSON.stringify(body), { status: ERROR_STATUSES[code], headers: { ...JSON_HEADERS, ...retry } });
}
